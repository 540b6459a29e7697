import type { Transaction } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';

import { getTableManifest } from './format/manifest';
import type { Backup } from './format/open-backup';
import { insertBatch } from './format/row-batches';
import { BACKUP_TABLES } from './format/tables';
import type { AdvanceProgress } from './progress';

/** Drops the secondary indexes and returns the statements that create them again. */
async function dropIndexes(transaction: Transaction): Promise<string[]> {
  const indexes = await transaction.execute(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL ORDER BY rowid",
  );
  for (const [name] of indexes) await transaction.execute(`DROP INDEX "${name}"`);
  return indexes.map(([, sql]) => String(sql));
}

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

export async function replaceRows(
  transaction: Transaction,
  backup: Backup,
  photoNamesByReelId: Map<string, string>,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  // Building an index once is faster than updating it for each row.
  const indexStatements = await dropIndexes(transaction);
  for (const { definition } of [...BACKUP_TABLES].reverse()) await transaction.delete(definition);
  for (const table of BACKUP_TABLES) {
    const { columns } = getTableManifest(backup.manifest, table.name);
    await backup.readBatches(table.name, async (batch) => {
      await insertBatch(transaction, table, columns, batch);
      await advanceProgress({ rowCount: batch.rowCount });
    });
  }
  await replacePhotoNames(transaction, photoNamesByReelId);
  for (const statement of indexStatements) await transaction.execute(statement);
}
