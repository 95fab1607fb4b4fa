import { hash } from 'node:crypto';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Database } from './database.ts';

/** The name for `prepare` of a statement that PostgreSQL plans on each call, with the call's values. */
export const UNNAMED_STATEMENT = '';

/** Builds a query once per pool or connection. Building SQL costs more than running it. */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
  const queryBySession = new WeakMap<object, Query>();
  return (database) => {
    const { session } = database._;
    const query = queryBySession.get(session) ?? prepareQuery(database);
    queryBySession.set(session, query);
    return query;
  };
}

interface PreparableQuery<Query> {
  toSQL(): { sql: string };
  prepare(statementName: string): Query;
}

/** Prepares one statement for each `variant`: a small set of flags that choose clauses, never a user's values. */
export function definePreparedQueryVariants<Variant, Query>(
  buildQuery: (database: Database, variant: Variant) => PreparableQuery<Query>,
): (database: Database, variant: Variant) => Query {
  const getQueryCache = definePreparedQuery(() => new Map<string, Query>());
  return (database, variant) => {
    const queryByVariant = getQueryCache(database);
    const variantKey = JSON.stringify(variant);
    let query = queryByVariant.get(variantKey);
    if (!query) {
      const builder = buildQuery(database, variant);
      query = builder.prepare(hash('sha1', builder.toSQL().sql));
      queryByVariant.set(variantKey, query);
    }
    return query;
  };
}

/** `column = any(values)` for a prepared query. The subquery hides the array's length, which would replan each call. */
export function matchAnyOf(column: PgColumn, values: Placeholder): SQL {
  return sql`${column} = any(array(select unnest(${values}::${sql.raw(column.getSQLType())}[])))`;
}

/** Returns the row of a statement that always yields one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly 1 row, received ${rows.length}`);
  }
  return row;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.constraint === constraintName;
}

/** Equals `{ ...row, ...fields }`, which Node 20 runs several times slower. For code that runs once per row of a list. */
export function extendRow<Row extends object, Fields extends object>(
  row: Row,
  fields: Fields,
): Omit<Row, keyof Fields> & Fields {
  return Object.assign({}, row, fields);
}
