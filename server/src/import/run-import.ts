import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { AppContext } from '../context';
import { ADVISORY_LOCKS } from '../database/connection';
import { MODULES } from '../modules';
import { parseImportFiles } from './parse-files';
import type { ImportOutcome, ImportRun } from './section';

export interface ImportReport {
  errors: string[];
  counts: Record<string, Record<ImportOutcome, number>>;
  /** Temporary passwords of new accounts, by login name. */
  passwords: Record<string, string>;
}

/** Writes all files in one transaction. With any error, or with `isDryRun`, nothing is written. */
export async function runImport(
  context: AppContext,
  filePaths: string[],
  { isDryRun = false }: { isDryRun?: boolean } = {},
): Promise<ImportReport> {
  const sections = MODULES.flatMap((module) => module.importSections ?? []);
  const { rowsBySection, errors } = await parseImportFiles(filePaths, sections);
  const report: ImportReport = { errors, counts: {}, passwords: {} };
  const rollbackCallbacks: (() => Promise<void>)[] = [];
  const commitCallbacks: (() => Promise<void>)[] = [];

  try {
    await context.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.import})`);
      const run: ImportRun = {
        tx,
        settings: context.settings,
        now: context.clock.now(),
        isDryRun,
        reportError: (source, fieldPath, message) =>
          errors.push(`${source.describeLocation(fieldPath)}: ${message}`),
        countOutcome(label, outcome) {
          report.counts[label] ??= { added: 0, changed: 0, unchanged: 0 };
          report.counts[label][outcome] += 1;
        },
        reportPassword(authSubject, password) {
          report.passwords[authSubject] = password;
        },
        onRollback: (callback) => rollbackCallbacks.push(callback),
        onCommit: (callback) => commitCallbacks.push(callback),
      };
      for (const [section, rows] of rowsBySection) {
        if (rows.length > 0) await section.importRows(run, rows);
      }
      if (isDryRun || errors.length > 0) tx.rollback();
    });
  } catch (error) {
    for (const callback of rollbackCallbacks) await callback();
    if (error instanceof TransactionRollbackError) return { ...report, passwords: {} };
    throw error;
  }
  for (const callback of commitCallbacks) await callback();
  return report;
}
