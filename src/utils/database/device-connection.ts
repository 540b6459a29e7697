import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './connection';

export const MAX_CACHED_STATEMENT_COUNT = 48;

/** sqlite3_finalize fails only to repeat the statement's own error. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/**
 * Reuses prepared statements, which saves two native calls for each. Closing `database` finalizes
 * the statements that remain.
 */
export function createConnection(database: SQLiteDatabase): SqlConnection {
  // The idle statements, least recently used first. A running statement is not shared.
  const cache: { sql: string; statement: SQLiteStatement }[] = [];

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const index = cache.findIndex((entry) => entry.sql === sql);
    return index === -1 ? undefined : cache.splice(index, 1)[0]?.statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    cache.push({ sql, statement });
    const evicted = cache.length > MAX_CACHED_STATEMENT_COUNT ? cache.shift() : undefined;
    if (evicted) await finalizeStatement(evicted.statement);
  }

  return {
    async execute(sql, parameters = []) {
      const statement = takeStatement(sql) ?? (await database.prepareAsync(sql));
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        const rows = await result.getAllAsync();
        await releaseStatement(sql, statement);
        return rows;
      } catch (error) {
        await finalizeStatement(statement);
        throw error;
      }
    },
  };
}
