import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from './connection';
import { type Database, openDatabase } from './database';

const DATABASE_NAME = 'cabletally.db';

async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only to repeat the statement's error, and would mask it.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

export async function openDeviceDatabase(): Promise<Database> {
  return openDatabase(await openExpoConnection());
}
