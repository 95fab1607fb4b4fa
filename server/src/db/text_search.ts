import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/**
 * True when `searchText`, a column generated with `to_search_text`, holds the words of `query` in order.
 * Case, accents and apostrophes are ignored, and LIKE wildcards in `query` are literal.
 */
export function matchSearchText(searchText: SQLWrapper, query: SQLWrapper | string): SQL {
  // As a subquery the pattern is built once, instead of once for every row.
  return sql`${searchText} like (select to_search_pattern(${query}))`;
}

/** The same condition for a statement that is planned on each call, whose plan then depends on how common `query` is. */
export function matchPlannedSearchText(searchText: SQLWrapper, query: SQLWrapper): SQL {
  return sql`${searchText} like to_search_pattern(${query})`;
}
