import { Column, type GetColumnData, is, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { type PgColumn, type PgSelectBuilder, QueryBuilder } from 'drizzle-orm/pg-core';
import { formatIsoTimestamp } from './timestamps';

// Parts for reading nested rows in one round trip, with their types inferred from the columns.

type Field = PgColumn | SQL;
type Serialized<Value> = Value extends Date ? string : Value;

/** The row that selecting `Fields` as JSON gives. */
export type JsonRow<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends PgColumn
    ? Serialized<GetColumnData<Fields[Name]>>
    : Fields[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** A query that began with `selectValue`. */
type ValueQuery<Value> = SQLWrapper & { _: { result: { value: Value }[] } };

export const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

export function buildJsonObject<Fields extends Record<string, Field>>(fields: Fields): SQL<JsonRow<Fields>> {
  const entries = Object.entries(fields).map(([name, field]) => {
    const value = is(field, Column) && field.dataType === 'date' ? formatIsoTimestamp(field) : field;
    return sql`'${sql.raw(name)}', ${value}`;
  });
  return sql`json_build_object(${sql.join(entries, sql`, `)})`;
}

/** Begins a subquery of one column. */
export function selectValue<Value extends Field>(value: Value): PgSelectBuilder<{ value: Value }, 'qb'> {
  return queryBuilder.select({ value });
}

/** The value in the only row of `query`, or null if it has no row. */
export function toScalar<Value>(query: ValueQuery<Value>): SQL<Value | null> {
  return sql`${query}`;
}

/** Like `toScalar`, for an aggregate without `groupBy`, which always has a row. */
export function toAggregate<Value>(query: ValueQuery<Value>): SQL<Value> {
  return sql`${query}`;
}

/** The values in the rows of `query`, in its order. */
export function toJsonArray<Value>(query: ValueQuery<Value>): SQL<Value[]> {
  return sql`to_json(array${query})`;
}
