import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { Clock } from '../../context';
import { createDiskFileSource } from '../../import/file-source';
import type { ImportDiagnostics } from '../../import/section';
import { SYSTEM_ACTOR } from '../../modules/auth/actor';
import { type ImportReport, runImport } from '../services/imports';
import { type CommandContext, CommandError } from './command-context';

const PROGRESS_INTERVAL_MS = 1000;

/** Prints at most one line per interval, so a short import prints none. */
function createProgressReporter(console: Console, clock: Clock): ImportDiagnostics['reportProgress'] {
  let lastPrintedMs = clock.now().getTime();
  return (message) => {
    const nowMs = clock.now().getTime();
    if (nowMs - lastPrintedMs < PROGRESS_INTERVAL_MS) return;
    lastPrintedMs = nowMs;
    console.error(message);
  };
}

function printSummary(console: Console, { counts, effects, passwords }: ImportReport): void {
  if (Object.keys(counts).length === 0) console.log('The files have no rows.');
  for (const [label, { added, changed, unchanged }] of Object.entries(counts)) {
    console.log(`${label}: ${added} added, ${changed} changed, ${unchanged} unchanged`);
  }
  for (const [label, count] of Object.entries(effects)) console.log(`${label}: ${count}`);
  const passwordLines = Object.entries(passwords).map(
    ([authSubject, password]) => `${authSubject}\t${password}`,
  );
  if (passwordLines.length > 0) console.log(`Temporary passwords, shown once:\n${passwordLines.join('\n')}`);
}

export function addImportCommand(
  program: Command,
  { getAppContext, console, workingDirectory }: CommandContext,
): void {
  program
    .command('import')
    .description('check YAML files and the spreadsheets that they name, then write them in one transaction')
    .argument('<file...>')
    .option('--dry-run', 'check and report, but write nothing')
    .action(async (files: string[], { dryRun: isDryRun = false }: { dryRun?: boolean }) => {
      const context = await getAppContext();
      const filePaths = new Set(files.map((file) => resolve(workingDirectory, file)));
      const reportProgress = createProgressReporter(console, context.clock);
      const report = await runImport(context, SYSTEM_ACTOR, {
        files: createDiskFileSource(workingDirectory),
        filePaths: [...filePaths],
        isDryRun,
        reportProgress,
      });

      const { errors, warnings } = report;
      for (const warning of warnings) console.error(`Warning: ${warning}`);
      if (errors.length > 0)
        throw new CommandError(`${errors.join('\n')}\nErrors: ${errors.length}. Nothing was written.`);
      printSummary(console, report);
      if (isDryRun) console.log('Dry run. Nothing was written.');
    });
}
