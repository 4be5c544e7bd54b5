import { resolve } from 'node:path';
import type { Command } from 'commander';
import { runImport } from '../import/run-import';
import { type CommandContext, CommandError } from './command-context';

export function addImportCommand(
  program: Command,
  { getAppContext, console, workingDirectory }: CommandContext,
): void {
  program
    .command('import')
    .description('check YAML files, then write them in one transaction')
    .argument('<file...>')
    .option('--dry-run', 'check and report, but write nothing')
    .action(async (files: string[], { dryRun }: { dryRun?: boolean }) => {
      const filePaths = files.map((file) => resolve(workingDirectory, file));
      const { errors, counts, passwords } = await runImport(await getAppContext(), filePaths, {
        isDryRun: dryRun,
      });
      if (errors.length > 0)
        throw new CommandError(`${errors.join('\n')}\nErrors: ${errors.length}. Nothing was written.`);

      for (const [label, { added, changed, unchanged }] of Object.entries(counts)) {
        console.log(`${label}: ${added} added, ${changed} changed, ${unchanged} unchanged`);
      }
      if (dryRun) console.log('Dry run. Nothing was written.');
      const passwordLines = Object.entries(passwords).map(
        ([authSubject, password]) => `${authSubject}\t${password}`,
      );
      if (passwordLines.length > 0)
        console.log(`Temporary passwords, shown once:\n${passwordLines.join('\n')}`);
    });
}
