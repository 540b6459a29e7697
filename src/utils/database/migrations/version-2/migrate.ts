import type { SqlConnection } from '../../connection';
import { convertHistory, updateDuplicationLengths } from './convert-history';
import { copyCutPlan } from './copy-cut-plan';
import { copyCableSizes, copyMovements, copyReels } from './copy-rows';
import { createNames, dropSpellings } from './names';
import { DROPPED_TABLES, INDEX_STATEMENTS, REBUILT_TABLES, TABLE_STATEMENTS } from './schema';

/** The share of the migration's time that passes before the indexes are built. */
const COPY_FRACTION = 0.6;

/** Makes names records, numbers the reels, and gives each movement the inputs for its replay. */
export async function migrateToVersion2(
  connection: SqlConnection,
  onProgress: (fraction: number) => void,
): Promise<void> {
  onProgress(0);
  for (const statement of TABLE_STATEMENTS) await connection.execute(statement);
  await createNames(connection);
  await copyReels(connection);
  await copyCableSizes(connection);
  await copyMovements(connection, (fraction) => onProgress(fraction * COPY_FRACTION));
  await convertHistory(connection);
  await copyCutPlan(connection);

  await dropSpellings(connection);
  await connection.execute('DROP TABLE reel_numbers');
  for (const table of DROPPED_TABLES) await connection.execute(`DROP TABLE ${table}`);
  for (const table of REBUILT_TABLES) {
    await connection.execute(`DROP TABLE ${table}`);
    await connection.execute(`ALTER TABLE new_${table} RENAME TO ${table}`);
  }
  for (const [index, statement] of INDEX_STATEMENTS.entries()) {
    await connection.execute(statement);
    onProgress(COPY_FRACTION + ((1 - COPY_FRACTION) * (index + 1)) / INDEX_STATEMENTS.length);
  }
  await updateDuplicationLengths(connection);
}
