import type { SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`Schema version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

/** Returns the number of applied migrations, or throws `NewerDatabaseError`. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute('PRAGMA user_version');
  const schemaVersion = Number(row?.[0]);
  if (schemaVersion > MIGRATIONS.length) throw new NewerDatabaseError(schemaVersion);
  return schemaVersion;
}

/** Applies the migrations after `schemaVersion`. The caller provides the transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  schemaVersion: number,
): Promise<void> {
  if (schemaVersion === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
    await connection.execute(statement);
  }
  await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
