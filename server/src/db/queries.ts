import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from './client.js';

/** A literal, a column or a placeholder. */
export type SqlValue<Literal> = Literal | SQLWrapper;

export interface PreparedQuery<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

export const viewerIdPlaceholder = sql.placeholder('viewerId');
export const nowPlaceholder = sql.placeholder('now');

/** Builds a prepared statement once per executor, so a request skips SQL generation and planning. */
export function definePreparedQuery<Query>(prepareQuery: (db: Executor) => Query): (db: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/**
 * Wraps a correlated subquery for a select list. Drizzle omits the table name of top-level columns
 * in a single-table select; nesting keeps the references to the outer table qualified.
 */
export function buildSubquery<Result>(query: SQL): SQL<Result> {
  return sql<Result>`(${query})`;
}

/** Returns the row of a statement that always produces one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
