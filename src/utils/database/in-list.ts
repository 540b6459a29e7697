import { type Column, type SQL, sql } from 'drizzle-orm';

/** Like Drizzle's `inArray`, with one parameter, so SQLite's parameter limit does not apply. */
export function isInList(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
