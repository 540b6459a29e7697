import type { SqlConnection } from '@/utils/database/connection';

/**
 * Drops the non-unique indexes but `retainedName`, and returns the statements that create them.
 * Building an index once is faster than updating it for each inserted row.
 */
export async function dropIndexes(connection: SqlConnection, retainedName = ''): Promise<string[]> {
  const indexes = await connection.execute(
    "SELECT name, sql FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX%' AND name != ? ORDER BY rowid",
    [retainedName],
  );
  for (const [name] of indexes) await connection.execute(`DROP INDEX "${name}"`);
  return indexes.map(([, sql]) => String(sql));
}
