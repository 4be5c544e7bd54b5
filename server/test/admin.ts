import { Console } from 'node:console';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { stringify as stringifyYaml } from 'yaml';
import { runAdminCommand } from '../src/admin/command/program';
import type { TestServer } from './test-server';

interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** File contents by file name, written beside the import file. */
export type ImportFiles = Record<string, string | Uint8Array>;

export async function runAdmin(
  { context, directory }: Pick<TestServer, 'context' | 'directory'>,
  args: string[],
): Promise<CommandResult> {
  const stdout = new PassThrough();
  const stderr = new PassThrough();
  const exitCode = await runAdminCommand(args, {
    getAppContext: async () => context,
    console: new Console(stdout, stderr),
    workingDirectory: directory,
  });
  return { exitCode, stdout: await text(stdout.end()), stderr: await text(stderr.end()) };
}

/** Returns what the command printed, and throws if it failed. */
export function requireSuccess({ exitCode, stdout, stderr }: CommandResult): string {
  if (exitCode !== 0) throw new Error(stderr);
  return stdout;
}

/** Runs `admin import` on `content`, which is YAML text or an object to serialize. */
export async function tryImport(
  server: TestServer,
  content: string | object,
  files: ImportFiles = {},
  options: string[] = [],
): Promise<CommandResult> {
  const yaml =
    typeof content === 'string' ? content : stringifyYaml(content, { aliasDuplicateObjects: false });
  for (const [name, data] of Object.entries({ ...files, 'import.yaml': yaml })) {
    await writeFile(join(server.directory, name), data);
  }
  return runAdmin(server, ['import', 'import.yaml', ...options]);
}

/** Like `tryImport`, but throws if the import fails. Returns what the command printed. */
export async function importContent(
  server: TestServer,
  content: string | object,
  files?: ImportFiles,
): Promise<string> {
  return requireSuccess(await tryImport(server, content, files));
}
