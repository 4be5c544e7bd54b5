import { isDeepStrictEqual } from 'node:util';
import type { ImportRow, ImportRun } from '../../import/section';

/** A session, question or notice, with the id of its program and its index in that program's list. */
export type ChildRow<Value> = ImportRow<Value> & { programId: string; position: number };

/** Returns a lookup of `storedRows` by program id and key. */
export function createChildLookup<Row extends { programId: string; key: string }>(
  storedRows: Row[],
): (programId: string, key: string) => Row | undefined {
  const rowsByScopedKey = new Map(storedRows.map((row) => [`${row.programId}/${row.key}`, row]));
  return (programId, key) => rowsByScopedKey.get(`${programId}/${key}`);
}

/** An `undefined` value is an omitted field, which changes nothing. */
export function hasChangedValue<Row extends Record<string, unknown>>(
  stored: Row,
  values: Partial<Row>,
): boolean {
  return Object.entries(values).some(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, stored[name]),
  );
}

/** Reports each of `fields` that a new row omits, and returns whether it has them all. */
export function checkRequiredFields<Value>(
  run: ImportRun,
  row: ImportRow<Value>,
  fields: (keyof Value)[],
): boolean {
  const missingFields = fields.filter((field) => row.value[field] === undefined);
  for (const field of missingFields) run.reportError(row, [field], 'This is required for a new key');
  return missingFields.length === 0;
}
