import type { SqlConnection } from './connection';
import { migrateToVersion1 } from './migrations/version-1';
import { migrateToVersion2 } from './migrations/version-2/migrate';
import { runTransaction } from './run-transaction';

/** Receives a fraction from 0 to 1. */
export type MigrationListener = (fraction: number) => void;
type Migration = (connection: SqlConnection, onProgress: MigrationListener) => Promise<void>;

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry is never edited. */
const MIGRATIONS: readonly Migration[] = [migrateToVersion1, migrateToVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Schema version ${schemaVersion} exceeds the supported version ${SCHEMA_VERSION}`);
  }
}

/** Returns the number of applied migrations, or throws `NewerDatabaseError`. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version');
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > SCHEMA_VERSION) throw new NewerDatabaseError(schemaVersion);
  return schemaVersion;
}

/** Describes the first row that refers to a missing row, or returns null. */
export async function findForeignKeyViolation(connection: SqlConnection): Promise<string | null> {
  const [violation] = await connection.execute('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  if (!violation) return null;
  const [tableName, rowId, parentName] = violation;
  return `FOREIGN KEY constraint failed: row ${rowId} of ${tableName} has no row in ${parentName}`;
}

interface MigrationOptions {
  targetVersion?: number;
  /** Never called for a new database. */
  onProgress?: MigrationListener;
}

/**
 * Applies the pending migrations in one transaction. It turns foreign keys off and leaves them
 * off, because dropping a table in order to rebuild it would otherwise cascade to its children.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  { targetVersion = SCHEMA_VERSION, onProgress }: MigrationOptions = {},
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  const pendingMigrations = MIGRATIONS.slice(schemaVersion, targetVersion);
  if (pendingMigrations.length === 0) return;

  function reportProgress(fraction: number): void {
    if (schemaVersion > 0) onProgress?.(fraction);
  }

  await connection.execute('PRAGMA foreign_keys = OFF');
  await runTransaction(connection, async () => {
    for (const runMigration of pendingMigrations) await runMigration(connection, reportProgress);
    const violation = await findForeignKeyViolation(connection);
    if (violation) throw new Error(violation);
    await connection.execute(`PRAGMA user_version = ${targetVersion}`);
  });
}
