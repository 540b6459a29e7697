import type { SqlConnection } from './connection';

/** The caller must have exclusive use of `connection`. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  mutation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN IMMEDIATE');
    const result = await mutation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors (SQLITE_FULL), and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
