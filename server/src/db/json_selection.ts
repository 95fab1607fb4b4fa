import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects `fields` as one JSON cell. The driver and Drizzle convert a row cell by cell, which takes several times as
 * long as one `JSON.parse`, so wide rows of frequent lists are read this way.
 */
export function selectAsJson<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const entries = Object.entries(fields);
  const instantKeys = entries.filter(([, field]) => is(field, Column) && field.dataType === 'date').map(([key]) => key);
  const selection = sql.join(
    entries.map(([key, field]) => sql`${field} as ${sql.identifier(key)}`),
    sql`, `,
  );
  return sql`(select to_json(selection) from (select ${selection}) as selection)`.mapWith(
    (row: Record<string, unknown>) => {
      for (const key of instantKeys) row[key] &&= new Date(row[key] as string);
      return row as SelectResultFields<Fields>;
    },
  );
}
