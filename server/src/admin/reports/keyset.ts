import type { Page } from '@sonbit/contract/pagination';
import { createUntrimmedTextSchema } from '@sonbit/contract/text';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { buildPage, decodeCursor } from '../../http/pagination';

type SortValue = string | number;
/** A column, and the schema of its value in a cursor. */
type SortColumn = [PgColumn, z.ZodType<SortValue>];

interface Keyset {
  orderBy: PgColumn[];
  /** Select this as `sortKey` for `buildKeysetPage`. */
  sortKey: SQL<SortValue[]>;
  /** Selects the rows after `cursor`, or all rows for the first page. */
  buildCondition(cursor: string | undefined): SQL | undefined;
}

export const sortTextSchema = createUntrimmedTextSchema({ max: 300 });

/** An ascending order over columns of joined tables, which together must identify a row. */
export function defineKeyset([firstColumn, firstSchema]: SortColumn, ...otherColumns: SortColumn[]): Keyset {
  const orderBy = [firstColumn, ...otherColumns.map(([column]) => column)];
  const sortKeySchema = z.tuple([firstSchema, ...otherColumns.map(([, schema]) => schema)]);
  const columnList = sql.join(orderBy, sql`, `);
  return {
    orderBy,
    sortKey: sql`json_build_array(${columnList})`,
    buildCondition(cursor) {
      if (!cursor) return undefined;
      const values: SortValue[] = decodeCursor(cursor, sortKeySchema);
      // A row comparison across tables uses no index, so the first column gets a bound of its own.
      return sql`${firstColumn} >= ${values[0]} and (${columnList}) > ${values}`;
    },
  };
}

/** `rows` must come from a query limited to `limit + 1`. */
export function buildKeysetPage<Row extends { sortKey: SortValue[] }, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Omit<Row, 'sortKey'>) => Item,
): Page<Item> {
  return buildPage(rows, {
    limit,
    getSortKey: ({ sortKey }) => sortKey,
    toItem: ({ sortKey, ...row }) => toItem(row),
  });
}
