import type { RecordSegment } from '@sonbit/contract/records';
import * as z from 'zod';
import { type RowUpdate, updateInBatches } from '../../import/bulk-update';
import { keySchema, staffReferenceShape } from '../../import/field-schemas';
import { resolveStaff } from '../../import/references';
import type { ImportRow, ImportRun, ImportSection } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import type { AlertKind } from '../alerts/kinds';
import { alerts } from '../alerts/tables';
import type { RecordTable } from './tables';

const MAX_EXCERPT_LENGTH = 60;
// Bounded, because Chinese and Japanese have no spaces between words.
const TRAILING_WORD = / \S{0,15}$/u;

/** The fields that every kind of record has in an import. */
export const recordRowSchema = z.strictObject({
  key: keySchema,
  ...staffReferenceShape,
  archived: z.boolean().optional(),
});

type RecordColumns<Table extends RecordTable> = Omit<UpsertRecord<Table>, 'source'>;

interface RecordKind<Table extends RecordTable, Value> {
  name: string;
  /** The name of the rows in the import summary. Defaults to `name`. */
  label?: string;
  table: Table;
  rowSchema: z.ZodType<Value>;
  /** Returns the kind's own columns, or `undefined` after reporting an error. */
  buildColumns(run: ImportRun, row: ImportRow<Value>): Promise<RecordColumns<Table> | undefined>;
  alertKind: AlertKind;
  /** The segment that the alert opens. */
  segment: RecordSegment;
  getAlertText(value: Value): string;
}

function createExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(TRAILING_WORD, '')}…` : excerpt;
}

/** An import section that upserts one kind of record by key, and alerts the staff member of each new row. */
export function createRecordSection<Table extends RecordTable, Value extends z.infer<typeof recordRowSchema>>(
  kind: RecordKind<Table, Value>,
): ImportSection<Value> {
  async function importRows(run: ImportRun, rows: ImportRow<Value>[]): Promise<void> {
    const records: (UpsertRecord<Table> & { source: ImportRow<Value> & { accountId: string } })[] = [];
    for (const row of await resolveStaff(run, rows)) {
      const columns = await kind.buildColumns(run, row);
      if (!columns) continue;
      const { key, archived } = row.value;
      const values = { ...columns.values, key, archived, orgId: row.orgId, accountId: row.accountId };
      records.push({ ...columns, source: row, values });
    }
    const results = await upsertRecords(run, kind.table, {
      label: kind.label ?? kind.name,
      keyColumns: ['key', 'orgId'],
      records,
    });

    // An alert has its record's id, so that a corrected or archived text also leaves the inbox.
    const newAlerts: NewAlert[] = [];
    const alertUpdates: RowUpdate[] = [];
    const targetRoute = `/records?segment=${kind.segment}`;
    for (const { id, outcome, source, previous } of results) {
      const { accountId, value } = source;
      // Reusing a key by mistake would otherwise take a record, or a done mission, from its owner.
      if (previous && previous.accountId !== accountId) {
        run.reportError(source, ['key'], `"${value.key}" belongs to another staff member. Use a new key.`);
      }
      const isArchived = value.archived ?? previous?.archived;
      const body = isArchived ? '' : createExcerpt(kind.getAlertText(value));
      if (outcome === 'changed') alertUpdates.push({ id, body });
      if (outcome === 'added' && !isArchived)
        newAlerts.push({ id, accountId, kind: kind.alertKind, body, targetRoute });
    }
    await createAlerts(run.tx, run.now, newAlerts);
    await updateInBatches(run.tx, alerts, alertUpdates);
  }

  return { name: kind.name, roles: ['organization'], rowSchema: kind.rowSchema, importRows };
}
