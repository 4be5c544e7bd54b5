import type { Readable } from 'node:stream';
import {
  REPORT_ROW_SCHEMAS,
  type ReportFileFormat,
  type ReportFilters,
  type ReportKind,
  type ReportRow,
  reportFiltersSchema,
} from '@sonbit/contract/admin-reports';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { AppContext } from '../../context';
import { yieldToEventLoop } from '../../import/event-loop';
import type { Actor } from '../../modules/auth/actor';
import { auditReport } from '../reports/audit';
import { bookingsReport } from '../reports/bookings';
import { completionsReport } from '../reports/completions';
import { createCsvStream } from '../reports/csv';
import { reportErrors } from '../reports/errors';
import { leaveReport } from '../reports/leave';
import { missionsReport } from '../reports/missions';
import { questionsReport } from '../reports/questions';
import type { Cell, ReportDefinition } from '../reports/report-definition';
import { resolveReportScope } from '../reports/scope';
import { createXlsxStream } from '../reports/xlsx';

// Other requests wait while a batch is read or converted, so each step is kept to about a millisecond of work.
const BATCH_SIZE = 50;

export const REPORTS: Record<ReportKind, ReportDefinition> = {
  completions: completionsReport,
  questions: questionsReport,
  bookings: bookingsReport,
  leave: leaveReport,
  missions: missionsReport,
  audit: auditReport,
};

interface ReportInput {
  kind: ReportKind;
  filters: ReportFilters;
}

function assertSupportedFilters({ kind, filters }: ReportInput): void {
  const { filterNames } = REPORTS[kind];
  const givenNames = reportFiltersSchema.keyof().options.filter((name) => filters[name] !== undefined);
  if (!givenNames.every((name) => filterNames.includes(name)))
    throw reportErrors.create('report_filter_unsupported', { kind, filterNames: filterNames.join(', ') });
}

export async function getReportPage(
  context: AppContext,
  actor: Actor,
  { kind, filters, cursor, limit }: ReportInput & PageQuery,
): Promise<Page<ReportRow>> {
  assertSupportedFilters({ kind, filters });
  const scope = await resolveReportScope(context.db, actor, filters);
  return REPORTS[kind].listRows(context, scope, { cursor, limit });
}

/** Returns all rows in batches. The first is read at once, so that a refusal comes before any output. */
export async function readReport(
  context: AppContext,
  actor: Actor,
  input: ReportInput,
): Promise<AsyncIterable<ReportRow[]>> {
  const getPage = (cursor?: string): Promise<Page<ReportRow>> =>
    getReportPage(context, actor, { ...input, cursor, limit: BATCH_SIZE });

  async function* generateBatches(firstPage: Page<ReportRow>): AsyncGenerator<ReportRow[]> {
    let page = firstPage;
    yield page.items;
    while (page.nextCursor) {
      page = await getPage(page.nextCursor);
      yield page.items;
    }
  }
  return generateBatches(await getPage());
}

async function* generateTable(
  kind: ReportKind,
  batches: AsyncIterable<ReportRow[]>,
): AsyncGenerator<Cell[][]> {
  const columnNames = Object.keys(REPORT_ROW_SCHEMAS[kind].shape);
  yield [columnNames];
  for await (const rows of batches) {
    await yieldToEventLoop();
    yield rows.map(REPORTS[kind].toCells).map((cells) => columnNames.map((name) => cells[name] ?? null));
  }
}

/** Returns the whole report as the bytes of a file. */
export async function exportReport(
  context: AppContext,
  actor: Actor,
  { format, ...input }: ReportInput & { format: ReportFileFormat },
): Promise<Readable> {
  const table = generateTable(input.kind, await readReport(context, actor, input));
  return format === 'csv' ? createCsvStream(table) : createXlsxStream(table);
}
