import { basename } from 'node:path';
import { TransactionRollbackError } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { UnconfirmedCommitError } from '../../database/errors';
import type { FileSource } from '../../import/file-source';
import { parseImportFiles } from '../../import/parse-files';
import type {
  ImportDiagnostics,
  ImportOutcome,
  ImportRun,
  ImportSection,
  TransactionAction,
} from '../../import/section';
import { runImportTransaction } from '../../import/transaction';
import { MODULES } from '../../modules';
import { writeAuditEntries, writeAuditEntry } from '../../modules/audit/audit';
import type { Actor } from '../../modules/auth/actor';
import { stageMedia } from '../../modules/files/import-file';
import { MediaStaging } from '../../modules/files/media-staging';

// An import that waits here holds no connection and no parsed rows.
const enqueueImport = pLimit(1);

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

/** Drops a repeated message, such as that of an invalid default, which every row reports. */
function createMessageCollector(messages: string[]): ImportDiagnostics['reportError'] {
  const seenMessages = new Set<string>();
  return (source, fieldPath, cause) => {
    const message = `${source.describeLocation(fieldPath)}: ${cause}`;
    if (!seenMessages.has(message)) messages.push(message);
    seenMessages.add(message);
  };
}

function listAllowedSections({ role }: Actor): ImportSection[] {
  const sections = MODULES.flatMap((module) => module.importSections ?? []);
  return sections.filter(({ roles }) => role === 'system' || roles.includes(role));
}

/** Never rejects, because the report of a committed import holds the only copy of its temporary passwords. */
async function runPostCommitAction(
  { db, clock, logger }: AppContext,
  action: TransactionAction,
): Promise<void> {
  try {
    await runImportTransaction(db, (tx) => action(tx, clock.now()));
  } catch (error) {
    logger.error({ err: error }, 'post-commit action of an import failed');
  }
}

/** An entry has only section names, because the file names and counts can concern other organizations. */
function writeOrganizationAuditEntries(
  tx: Executor,
  actor: Actor,
  sectionNamesByOrgId: Map<string, Set<string>>,
  createdAt: Date,
): Promise<void> {
  const entries = Array.from(sectionNamesByOrgId, ([orgId, sectionNames]) => ({
    action: 'import' as const,
    orgId,
    details: { sections: [...sectionNames] },
    createdAt,
  }));
  return writeAuditEntries(tx, actor, entries);
}

async function importFiles(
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
  const media = new MediaStaging(context, { isDryRun });
  const postCommitActions: TransactionAction[] = [];
  const sectionNamesByOrgId = new Map<string, Set<string>>();

  const createRun = (tx: Executor, now: Date, sectionName?: string): ImportRun => ({
    ...diagnostics,
    tx,
    actor,
    settings: context.settings,
    media,
    now,
    isDryRun,
    reportMissingReference(row, fieldPath, message, target) {
      if (!rejectedRows.includes(target)) diagnostics.reportError(row, fieldPath, message);
      if (sectionName) rejectedRows.addRow(sectionName, row.value);
    },
    countOutcome(label, outcome) {
      report.counts[label] ??= { added: 0, changed: 0, unchanged: 0 };
      report.counts[label][outcome] += 1;
    },
    reportEffect(label, count) {
      if (count > 0) report.effects[label] = (report.effects[label] ?? 0) + count;
    },
    reportOrganization(orgId) {
      if (!sectionName) return;
      const sectionNames = sectionNamesByOrgId.get(orgId) ?? new Set<string>();
      sectionNamesByOrgId.set(orgId, sectionNames.add(sectionName));
    },
    reportPassword(authSubject, password) {
      report.passwords[authSubject] = password;
    },
    runAfterCommit(action) {
      postCommitActions.push(action);
    },
  });

  async function writeRows(tx: Executor): Promise<void> {
    const now = context.clock.now();
    for (const [section, rows] of rowsBySection) {
      if (rows.length > 0) await section.importRows(createRun(tx, now, section.name), rows);
    }
    for (const module of MODULES) await module.afterImport?.(createRun(tx, now));
    if (isDryRun || report.errors.length > 0) throw new TransactionRollbackError();
    await writeAuditEntry(tx, actor, {
      action: 'import',
      orgId: actor.role === 'organization' ? actor.orgId : null,
      details: { files: filePaths.map((path) => basename(path)), counts: report.counts },
      createdAt: now,
    });
    if (actor.role === 'system') await writeOrganizationAuditEntries(tx, actor, sectionNamesByOrgId, now);
  }

  try {
    await stageMedia(context.db, { media, reportProgress }, rowsBySection);
    await runImportTransaction(context.db, writeRows);
  } catch (error) {
    await media.removeUnusedFiles({ isRolledBack: !(error instanceof UnconfirmedCommitError) });
    if (error instanceof TransactionRollbackError) return { ...report, passwords: {} };
    throw error;
  }
  for (const action of postCommitActions) await runPostCommitAction(context, action);
  await media.removeUnusedFiles({ isRolledBack: false });
  return report;
}

/** Writes all files in one transaction. With any error, or with `isDryRun`, nothing is written. */
export function runImport(context: AppContext, actor: Actor, input: ImportInput): Promise<ImportReport> {
  return enqueueImport(() => importFiles(context, actor, input));
}
