import { basename } from 'node:path';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { ADVISORY_LOCKS, type Executor } from '../../database/connection';
import type { FileSource } from '../../import/file-source';
import { parseImportFiles } from '../../import/parse-files';
import type { ImportDiagnostics, ImportOutcome, ImportRun, ImportSection } from '../../import/section';
import { MODULES } from '../../modules';
import { writeAuditEntry } from '../../modules/audit/audit';
import type { Actor } from '../../modules/auth/actor';

export interface ImportReport {
  errors: string[];
  warnings: string[];
  counts: Record<string, Record<ImportOutcome, number>>;
  /** Consequences for people, by label. No count is zero. */
  effects: Record<string, number>;
  /** Temporary passwords of new accounts, by login name. */
  passwords: Record<string, string>;
}

interface ImportInput {
  files: FileSource;
  /** The YAML files, as `files` names them. */
  filePaths: string[];
  isDryRun: boolean;
  reportProgress: ImportDiagnostics['reportProgress'];
}

function createMessageCollector(messages: string[]): ImportDiagnostics['reportError'] {
  return (source, fieldPath, message) => messages.push(`${source.describeLocation(fieldPath)}: ${message}`);
}

function listAllowedSections({ role }: Actor): ImportSection[] {
  const sections = MODULES.flatMap((module) => module.importSections ?? []);
  return sections.filter(({ roles }) => role === 'system' || roles.includes(role));
}

/** Writes all files in one transaction. With any error, or with `isDryRun`, nothing is written. */
export async function runImport(
  context: AppContext,
  actor: Actor,
  { files, filePaths, isDryRun, reportProgress }: ImportInput,
): Promise<ImportReport> {
  const report: ImportReport = { errors: [], warnings: [], counts: {}, effects: {}, passwords: {} };
  const diagnostics: ImportDiagnostics = {
    reportError: createMessageCollector(report.errors),
    reportWarning: createMessageCollector(report.warnings),
    reportProgress,
  };
  const sections = listAllowedSections(actor);
  const { rowsBySection, rejectedRows } = await parseImportFiles(diagnostics, { files, filePaths }, sections);
  const rollbackCallbacks: (() => Promise<void>)[] = [];
  const now = context.clock.now();

  const createRun = (tx: Executor, sectionName: string): ImportRun => ({
    ...diagnostics,
    tx,
    actor,
    settings: context.settings,
    now,
    isDryRun,
    reportMissingReference(row, fieldPath, message, target) {
      if (!rejectedRows.includes(target)) diagnostics.reportError(row, fieldPath, message);
      rejectedRows.addRow(sectionName, row.value);
    },
    countOutcome(label, outcome) {
      report.counts[label] ??= { added: 0, changed: 0, unchanged: 0 };
      report.counts[label][outcome] += 1;
    },
    reportEffect(label, count) {
      if (count > 0) report.effects[label] = (report.effects[label] ?? 0) + count;
    },
    reportPassword(authSubject, password) {
      report.passwords[authSubject] = password;
    },
    onRollback: (callback) => rollbackCallbacks.push(callback),
  });

  try {
    await context.db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.import})`);
      for (const [section, rows] of rowsBySection) {
        if (rows.length > 0) await section.importRows(createRun(tx, section.name), rows);
      }
      if (isDryRun || report.errors.length > 0) tx.rollback();
      await writeAuditEntry(tx, actor, {
        action: 'import',
        orgId: actor.role === 'organization' ? actor.orgId : null,
        details: { files: filePaths.map((path) => basename(path)), counts: report.counts },
        createdAt: now,
      });
    });
  } catch (error) {
    for (const callback of rollbackCallbacks) await callback();
    if (error instanceof TransactionRollbackError) return { ...report, passwords: {} };
    throw error;
  }
  return report;
}
