import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { keySchema, staffReferenceShape } from '../../import/field-schemas';
import { resolveStaff } from '../../import/references';
import type { ImportRow, ImportRun, ImportSection } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import {
  type AlertReference,
  createRecordAlerts,
  type RecordAlertOptions,
  updateRecordAlerts,
} from './record-alerts';
import type { RecordTable } from './tables';

/** The fields that every kind of record has in an import. */
export const recordRowSchema = z.strictObject({
  key: keySchema,
  ...staffReferenceShape,
  archived: z.boolean().optional(),
});

type RecordColumns<Table extends RecordTable> = Omit<UpsertRecord<Table>, 'source'>;

interface RecordKind<Table extends RecordTable, Value> extends RecordAlertOptions<Table> {
  name: string;
  /** The name of the rows in the import summary. Defaults to `name`. */
  label?: string;
  rowSchema: z.ZodType<Value>;
  /** Returns the kind's own columns, or `undefined` after reporting an error. */
  buildColumns(run: ImportRun, row: ImportRow<Value>): Promise<RecordColumns<Table> | undefined>;
}

/** An import section that upserts one kind of record by key. A staff member's new rows share one alert. */
export function createRecordSection<Table extends RecordTable, Value extends z.infer<typeof recordRowSchema>>(
  kind: RecordKind<Table, Value>,
): ImportSection<Value> {
  async function importRows(run: ImportRun, rows: ImportRow<Value>[]): Promise<void> {
    const records: (UpsertRecord<Table> & { source: ImportRow<Value> & { accountId: string } })[] = [];
    const newAlertsByAccountId = new Map<string, AlertReference>();
    for (const row of await resolveStaff(run, rows)) {
      const columns = await kind.buildColumns(run, row);
      if (!columns) continue;
      const { key, archived } = row.value;
      const { orgId, accountId } = row;
      const alert = newAlertsByAccountId.get(accountId) ?? { id: randomUUID(), accountId };
      newAlertsByAccountId.set(accountId, alert);
      const values = { ...columns.values, key, archived, orgId, accountId };
      const initialValues = { ...columns.initialValues, alertId: alert.id };
      records.push({ source: row, values, initialValues });
    }
    const results = await upsertRecords(run, kind.table, {
      label: kind.label ?? kind.name,
      keyColumns: ['key', 'orgId'],
      records,
    });

    const changedAlertsById = new Map<string, AlertReference>();
    for (const { outcome, source, previous } of results) {
      const { accountId, value } = source;
      // Reusing a key by mistake would otherwise take a record, or a done mission, from its owner.
      if (previous && previous.accountId !== accountId) {
        run.reportError(source, ['key'], `"${value.key}" belongs to another staff member. Use a new key.`);
      }
      if (outcome === 'changed' && previous?.alertId) {
        const id = String(previous.alertId);
        changedAlertsById.set(id, { id, accountId });
      }
    }
    await createRecordAlerts(run, kind, [...newAlertsByAccountId.values()]);
    await updateRecordAlerts(run, kind, [...changedAlertsById.values()]);
  }

  return { name: kind.name, roles: ['organization'], rowSchema: kind.rowSchema, importRows };
}
