import { idSchema } from '@sonbit/contract/common';
import { timestampSchema } from '@sonbit/contract/dates';
import type { Page } from '@sonbit/contract/pagination';
import { type Column, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import { commonErrors } from './common-errors';

type SortKey = (string | number | boolean | Date | null)[];

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  sortKeySchema: Schema,
): z.output<Schema> {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonErrors.create('invalid_cursor');
  }
}

interface KeysetOptions {
  /** The sort column, then the id column that breaks ties. */
  columns: [Column | SQL, Column];
  direction: 'asc' | 'desc';
  /** The type of the sort column. Defaults to a timestamp. */
  valueSchema?: z.ZodType;
}

/** Returns the condition that selects the rows after `cursor`, or none for the first page. */
export function buildCursorCondition(
  cursor: string | undefined,
  { columns: [sortColumn, idColumn], direction, valueSchema = timestampSchema }: KeysetOptions,
): SQL | undefined {
  if (!cursor) return undefined;
  const [value, id] = decodeCursor(cursor, z.tuple([valueSchema, idSchema]));
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sortColumn}, ${idColumn}) ${operator} (${value}, ${id})`;
}

interface PageOptions<Row, Item> {
  limit: number;
  getSortKey(row: Row): SortKey;
  toItem(row: Row): Item;
}

/** `rows` must come from a query limited to `limit + 1`: the extra row signals a next page. */
export function buildPage<Row, Item>(
  rows: Row[],
  { limit, getSortKey, toItem }: PageOptions<Row, Item>,
): Page<Item> {
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    nextCursor: cursorRow ? Buffer.from(JSON.stringify(getSortKey(cursorRow))).toString('base64url') : null,
  };
}
