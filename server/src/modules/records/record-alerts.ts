import type { RecordSegment } from '@sonbit/contract/records';
import { and, not, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { equalsAny } from '../../database/queries';
import { updateInBatches } from '../../import/bulk-update';
import { groupBy } from '../../import/group-by';
import type { ImportRun } from '../../import/section';
import { createAlerts } from '../alerts/alerts';
import type { AlertKind } from '../alerts/kinds';
import { alerts } from '../alerts/tables';
import type { RecordTable } from './tables';

const MAX_EXCERPT_LENGTH = 60;
const MAX_QUOTED_ROW_COUNT = 3;
// Bounded, because Chinese and Japanese have no spaces between words.
const TRAILING_WORD = / \S{0,15}$/u;

export interface RecordAlertOptions<Table extends RecordTable> {
  table: Table;
  alertKind: AlertKind;
  /** The segment that the alert opens. */
  segment: RecordSegment;
  /** Selects the rows that an alert may announce, besides their not being archived. */
  alertCondition?: SQL;
  getAlertText(row: Table['$inferSelect']): string;
}

export interface AlertReference {
  id: string;
  accountId: string;
}

type AlertContent = AlertReference & { body: string; itemCount: number };

function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(TRAILING_WORD, '')}…` : excerpt;
}

/** Derives each alert's text and count from the stored rows that it announces. */
async function buildAlertContents<Table extends RecordTable>(
  { tx }: ImportRun,
  { table, alertCondition, getAlertText }: RecordAlertOptions<Table>,
  references: AlertReference[],
): Promise<AlertContent[]> {
  const accountIds = references.map(({ accountId }) => accountId);
  const alertIds = references.map(({ id }) => id);
  const isAnnounced = and(equalsAny(table.alertId, alertIds), not(table.archived), alertCondition);
  const rows = await tx
    .select()
    .from<PgTable>(table)
    .where(and(equalsAny(table.accountId, accountIds), isAnnounced))
    .orderBy(table.key);
  const rowsByAlertId = groupBy(rows, (row) => String(row.alertId));
  return references.map((reference) => {
    const announcedRows = rowsByAlertId.get(reference.id) ?? [];
    const texts = announcedRows.slice(0, MAX_QUOTED_ROW_COUNT).map(getAlertText);
    return { ...reference, body: createExcerpt(texts.join(' · ')), itemCount: announcedRows.length };
  });
}

/** Creates those of the alerts that have a row to announce. */
export async function createRecordAlerts<Table extends RecordTable>(
  run: ImportRun,
  options: RecordAlertOptions<Table>,
  references: AlertReference[],
): Promise<void> {
  const targetRoute = `/records?segment=${options.segment}`;
  const newAlerts = (await buildAlertContents(run, options, references))
    .filter(({ itemCount }) => itemCount > 0)
    .map((content) => ({ ...content, kind: options.alertKind, targetRoute }));
  await createAlerts(run.tx, run.now, newAlerts);
}

/** Rewrites the alerts of changed rows, and deletes those that have no row left to announce. */
export async function updateRecordAlerts<Table extends RecordTable>(
  run: ImportRun,
  options: RecordAlertOptions<Table>,
  references: AlertReference[],
): Promise<void> {
  const contents = await buildAlertContents(run, options, references);
  const emptyAlertIds = contents.filter(({ itemCount }) => itemCount === 0).map(({ id }) => id);
  await run.tx.delete(alerts).where(equalsAny(alerts.id, emptyAlertIds));
  const updates = contents.map(({ id, body, itemCount }) => ({ id, body, itemCount }));
  await updateInBatches(run.tx, alerts, updates);
}
