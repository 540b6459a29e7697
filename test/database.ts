import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/utils/database/connection';
import { type Database, openDatabase } from '@/utils/database/database';

export interface TestConnection extends SqlConnection {
  /** Makes one statement fail, after `statementCount` more have succeeded. Null disarms it. */
  failAfter: (statementCount: number | null) => void;
  getStatementCount: () => number;
  exportBytes: () => Uint8Array;
  close: () => void;
}

/** An in-memory SQLite connection, optionally loaded from the bytes of a database file. */
export async function createTestConnection(bytes?: Uint8Array): Promise<TestConnection> {
  const sqlite = new (await initSqlJs()).Database(bytes);
  let remainingCount: number | null = null;
  let executedCount = 0;
  return {
    async execute(sql, parameters = []) {
      executedCount += 1;
      if (remainingCount === 0) {
        remainingCount = null;
        throw new Error(`Injected failure at: ${sql.slice(0, 60)}`);
      }
      if (remainingCount !== null) remainingCount -= 1;
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    failAfter(statementCount) {
      remainingCount = statementCount;
    },
    getStatementCount: () => executedCount,
    exportBytes: () => sqlite.export(),
    close: () => sqlite.close(),
  };
}

/** All sql.js databases are files of one in-memory file system, so one can attach another. */
export function createTestScratchDatabase() {
  const scratchDatabase = {
    /** Null while no scratch database exists. */
    connection: null as TestConnection | null,
    async create() {
      await scratchDatabase.remove();
      scratchDatabase.connection = await createTestConnection();
      return scratchDatabase.connection;
    },
    async remove() {
      scratchDatabase.connection?.close();
      scratchDatabase.connection = null;
    },
  };
  return scratchDatabase;
}

export type TestDatabase = Database & { connection: TestConnection };

export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const connection = await createTestConnection(bytes ?? (await copyEmptyDatabase()));
  return { ...(await openDatabase(connection)), connection };
}

let emptyDatabaseBytes: Uint8Array | undefined;

/** The app's 32 KB pages would make an empty database 1.5 MB. WAL mode fixes the page size. */
async function createEmptyDatabaseBytes() {
  const connection = await createTestConnection();
  await connection.execute('PRAGMA page_size = 4096');
  await connection.execute('PRAGMA journal_mode = WAL');
  await openDatabase(connection);
  return connection.exportBytes();
}

/** Runs the migrations once per test file. A property test opens hundreds of databases. */
async function copyEmptyDatabase() {
  emptyDatabaseBytes ??= await createEmptyDatabaseBytes();
  return emptyDatabaseBytes.slice();
}

/** Returns every row of every table, by table name. */
export function dumpDatabase(database: Database) {
  return database.read(async (session) => {
    const tables: Record<string, SqlValue[][]> = {};
    for (const [name] of await session.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    )) {
      tables[String(name)] = await session.execute(`SELECT * FROM "${name}" ORDER BY 1`);
    }
    return tables;
  });
}
