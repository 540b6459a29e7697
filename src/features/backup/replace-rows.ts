import { reserveReelNumbers } from '@/features/ledger/reel-numbers';
import type { Database, Transaction } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';

import { BACKUP_TABLES } from './format/tables';
import { dropIndexes } from './indexes';
import type { ProgressListener } from './progress';

/** Discards the photo file names that came from the archive, so that none is used as a path. */
async function replacePhotoNames(
  transaction: Transaction,
  photoNamesByReelId: Map<string, string>,
): Promise<void> {
  await transaction.update(reels).set({ photoFileName: null });
  await transaction.execute(
    `UPDATE reels SET photo_file_name = pair.value ->> 1
    FROM json_each(?) AS pair WHERE reels.id = pair.value ->> 0`,
    [JSON.stringify([...photoNamesByReelId])],
  );
}

/** Copies every table from the database at `sourcePath`. Call `detachSource` after the transaction. */
export async function replaceRows(
  transaction: Transaction,
  sourcePath: string,
  photoNamesByReelId: Map<string, string>,
  onProgress: ProgressListener,
): Promise<void> {
  // Stores the highest number of the replaced reels on the device, so that no new reel gets one.
  await reserveReelNumbers(transaction, 0);
  const indexStatements = await dropIndexes(transaction);
  await transaction.execute('ATTACH ? AS source', [sourcePath]);
  for (const { definition } of [...BACKUP_TABLES].reverse()) await transaction.delete(definition);
  for (const { name, columns } of BACKUP_TABLES) {
    const columnList = columns.map((column) => `"${column.name}"`).join(',');
    await transaction.execute(
      `INSERT INTO main."${name}" (${columnList})
      SELECT ${columnList} FROM source."${name}" ORDER BY rowid`,
    );
  }
  await replacePhotoNames(transaction, photoNamesByReelId);
  for (const [index, statement] of indexStatements.entries()) {
    await transaction.execute(statement);
    onProgress((index + 1) / indexStatements.length);
  }
}

/** SQLite cannot detach a database inside the transaction that read it. */
export async function detachSource(database: Database): Promise<void> {
  // The statement fails when the transaction ended before it attached the source.
  await database.runExclusive((session) => session.execute('DETACH source')).catch(() => undefined);
}
