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

let connection: SqlConnection | null = null;
let databasePromise: Promise<Database> | null = null;

async function initializeDatabase(): Promise<Database> {
  connection ??= await openExpoConnection();
  return openDatabase(connection);
}

/**
 * Returns the one database of the process. A call after a failure retries on the same connection.
 * On Android all wrappers of a file share a native connection, which closes when any is collected.
 */
export function openDeviceDatabase(): Promise<Database> {
  databasePromise ??= initializeDatabase().catch((error: unknown) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}
