import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from './connection';
import { type Database, openDatabase } from './database';
import { createConnection } from './device-connection';
import type { MigrationListener } from './migrate';
import type { ScratchDatabase } from './scratch-database';

const DATABASE_NAME = 'cabletally.db';
const SCRATCH_DATABASE_NAME = 'cabletally-scratch.db';

let connection: SqlConnection | null = null;
let databasePromise: Promise<Database> | null = null;
let latestListener: MigrationListener | undefined;
let scratchHandle: SQLiteDatabase | null = null;

async function initializeDatabase(): Promise<Database> {
  connection ??= createConnection(await openDatabaseAsync(DATABASE_NAME));
  return openDatabase(connection, (fraction) => latestListener?.(fraction));
}

/**
 * Returns the one database of the process. A call after a failure retries on the same connection.
 * On Android all wrappers of a file share a native connection, which closes when any is collected.
 */
export function openDeviceDatabase(onProgress?: MigrationListener): Promise<Database> {
  latestListener = onProgress;
  databasePromise ??= initializeDatabase().catch((error: unknown) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}

function openScratchHandle(): Promise<SQLiteDatabase> {
  return openDatabaseAsync(SCRATCH_DATABASE_NAME, { useNewConnection: true });
}

export const deviceScratchDatabase: ScratchDatabase = {
  async create() {
    await deviceScratchDatabase.remove();
    scratchHandle = await openScratchHandle();
    return createConnection(scratchHandle);
  },
  async remove() {
    // deleteDatabaseAsync rejects unless the file exists and is closed. Opening creates it.
    const handle = scratchHandle ?? (await openScratchHandle());
    scratchHandle = null;
    await handle.closeAsync();
    await deleteDatabaseAsync(SCRATCH_DATABASE_NAME);
  },
};
