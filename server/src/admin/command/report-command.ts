import { rename, rm, writeFile } from 'node:fs/promises';
import { extname, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import {
  REPORT_FILE_FORMATS,
  REPORT_KINDS,
  type ReportFileFormat,
  type ReportFilters,
  type ReportKind,
  type ReportRow,
  reportFiltersSchema,
} from '@sonbit/contract/admin-reports';
import { Argument, type Command, Option } from 'commander';
import { SYSTEM_ACTOR } from '../../modules/auth/actor';
import { exportReport, REPORTS, readReport } from '../services/reports';
import { type CommandContext, CommandError } from './command-context';
import { parseArgument } from './parse-argument';

interface OutputFile {
  path: string;
  format: ReportFileFormat;
}

type ReportOptions = ReportFilters & { json?: boolean; output?: OutputFile };

function createFilterOption(name: keyof ReportFilters, valueName: string, description: string): Option {
  return new Option(`--${name} <${valueName}>`, description).argParser((argument) =>
    parseArgument(name, reportFiltersSchema.shape[name], argument),
  );
}

function parseOutputFile(path: string): OutputFile {
  const format = REPORT_FILE_FORMATS.find((name) => extname(path).toLowerCase() === `.${name}`);
  if (!format) throw new CommandError('Invalid output: The file name must end in .csv or .xlsx');
  return { path, format };
}

/** Writes beside `path` and then renames, so that a failure leaves no partial report and keeps an earlier one. */
async function writeOutputFile(path: string, content: Readable): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw syscall ? new CommandError(`Cannot write ${path} (${code})`, { cause: error }) : error;
  }
}

/** Prints one array with a row on each line, without holding the report in memory. */
async function printJson(console: Console, batches: AsyncIterable<ReportRow[]>): Promise<void> {
  let pendingLine: string | undefined;
  console.log('[');
  for await (const rows of batches) {
    for (const row of rows) {
      if (pendingLine) console.log(`${pendingLine},`);
      pendingLine = `  ${JSON.stringify(row)}`;
    }
  }
  if (pendingLine) console.log(pendingLine);
  console.log(']');
}

async function printTables(
  console: Console,
  kind: ReportKind,
  batches: AsyncIterable<ReportRow[]>,
): Promise<void> {
  for await (const rows of batches) {
    if (rows.length === 0) console.log('No rows.');
    else console.table(rows.map(REPORTS[kind].toCells));
  }
}

export function addReportCommand(
  program: Command,
  { getAppContext, console, workingDirectory }: CommandContext,
): void {
  program
    .command('report')
    .description('print a report, or save it for a spreadsheet')
    .addArgument(new Argument('<kind>', 'the report').choices(REPORT_KINDS))
    .addOption(createFilterOption('organization', 'code', 'only this organization'))
    .addOption(createFilterOption('group', 'name', 'only this group of staff'))
    .addOption(createFilterOption('course', 'key', 'only this course'))
    .addOption(createFilterOption('program', 'key', 'only this program'))
    .addOption(new Option('--json', 'print one JSON array').conflicts('output'))
    .option('--output <file>', 'write a .csv or .xlsx file', parseOutputFile)
    .action(async (kind: ReportKind, { json, output, ...filters }: ReportOptions) => {
      const context = await getAppContext();
      if (output) {
        const content = await exportReport(context, SYSTEM_ACTOR, { kind, filters, format: output.format });
        await writeOutputFile(resolve(workingDirectory, output.path), content);
        console.log(`${output.path}: written`);
        return;
      }
      const batches = await readReport(context, SYSTEM_ACTOR, { kind, filters });
      await (json ? printJson(console, batches) : printTables(console, kind, batches));
    });
}
