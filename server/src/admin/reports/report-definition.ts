import type { ReportFilters, ReportRow } from '@sonbit/contract/admin-reports';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import type { AppContext } from '../../context';
import type { ReportScope } from './scope';

export type Cell = string | number | boolean | null;

/** One kind of report. `admin/services/reports.ts` resolves its scope and writes its files. */
export interface ReportDefinition<Row extends ReportRow = ReportRow> {
  filterNames: (keyof ReportFilters)[];
  listRows(context: AppContext, scope: ReportScope, page: PageQuery): Promise<Page<Row>>;
  /** Flattens a row for a spreadsheet or a terminal, with its times in Seoul. */
  toCells(row: Row): Record<string, Cell>;
}
