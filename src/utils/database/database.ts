import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from './connection';
import { migrateDatabase, type MigrationListener, readSchemaVersion } from './migrate';
import { runTransaction } from './run-transaction';

/** Drizzle's query builder plus raw `execute`. Valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase & SqlConnection;

/** A session inside an open transaction. Every function that writes requires one. */
export type Transaction = Session & { readonly isTransaction: true };

export interface WriteOptions {
  /** The write changes nothing that is in view, so only hidden screens need to query again. */
  isBackground?: boolean;
}

type CommitListener = (options: WriteOptions) => void;

export interface Database {
  read: <Result>(query: (session: Session) => Promise<Result>) => Promise<Result>;
  /** Runs `mutation` in one transaction. Calling `read` or `write` inside it deadlocks. */
  write: <Result>(
    mutation: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ) => Promise<Result>;
  /** Runs `operation` alone and outside a transaction, as `DETACH` requires. */
  runExclusive: <Result>(operation: (session: Session) => Promise<Result>) => Promise<Result>;
  /** Registers a listener for committed transactions and returns its unsubscribe function. */
  subscribeToCommits: (listener: CommitListener) => () => void;
}

const MAX_CONCURRENT_READ_COUNT = 8;

const PRAGMAS = [
  // Large pages and a cache of up to 64 MiB keep a restore from rewriting index pages many times.
  // The page size must be set before the journal mode.
  'page_size = 32768',
  'cache_size = -65536',
  'temp_store = MEMORY',
  'journal_mode = WAL',
  'synchronous = FULL',
];

function createSession(connection: SqlConnection): Session {
  const queryBuilder = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.execute(sql, parameters);
    // For `get`, Drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return Object.assign(queryBuilder, { execute: connection.execute });
}

/**
 * All access goes through one queue. A write runs alone, because overlapping transactions on one
 * connection are not atomic. Consecutive reads overlap, because each waits for several native calls.
 */
function createDatabase(connection: SqlConnection): Database {
  const queue = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  const commitListeners = new Set<CommitListener>();
  const session = createSession(connection);
  const transaction = Object.assign(createSession(connection), { isTransaction: true as const });

  function runExclusive<Result>(operation: (session: Session) => Promise<Result>): Promise<Result> {
    return queue.runExclusive(() => operation(session), MAX_CONCURRENT_READ_COUNT);
  }

  return {
    runExclusive,
    read: (query) => queue.runExclusive(() => query(session)),
    async write(mutation, options = {}) {
      const result = await runExclusive(() =>
        runTransaction(connection, () => mutation(transaction)),
      );
      commitListeners.forEach((listener) => listener(options));
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}

/** Configures and migrates the database. A database from a newer release is left untouched. */
export async function openDatabase(
  connection: SqlConnection,
  onProgress?: MigrationListener,
): Promise<Database> {
  await readSchemaVersion(connection);
  for (const pragma of PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
  await migrateDatabase(connection, { onProgress });
  await connection.execute('PRAGMA foreign_keys = ON');
  return createDatabase(connection);
}
