import type { Transaction } from '@/utils/database/database';
import { insertRows } from '@/utils/database/insert-rows';
import { reels } from '@/utils/database/schema/reels';

import type { Backup } from './format/open-backup';
import { BACKUP_TABLES, type Row } from './format/tables';
import type { AdvanceProgress } from './progress';

/** Drops the secondary indexes and returns the statements that create them again. */
async function dropIndexes(transaction: Transaction): Promise<string[]> {
  const indexes = await transaction.execute(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL ORDER BY rowid",
  );
  for (const [name] of indexes) await transaction.execute(`DROP INDEX "${name}"`);
  return indexes.map(([, sql]) => String(sql));
}

/** Replaces the rows of every table. The photo file names in the archive are discarded. */
export async function replaceRows(
  transaction: Transaction,
  backup: Backup,
  photoNamesByReelId: Map<string, string>,
  advanceProgress: AdvanceProgress,
): Promise<void> {
  function attachPhoto(reel: Row): Row {
    return { ...reel, photoFileName: photoNamesByReelId.get(String(reel.id)) ?? null };
  }

  // Building an index once is faster than updating it for each row.
  const indexStatements = await dropIndexes(transaction);
  for (const { definition } of [...BACKUP_TABLES].reverse()) await transaction.delete(definition);
  for (const table of BACKUP_TABLES) {
    const { definition } = table;
    await backup.readRows(table, async (rows) => {
      await insertRows(
        transaction,
        definition,
        definition === reels ? rows.map(attachPhoto) : rows,
      );
      await advanceProgress({ rowCount: rows.length });
    });
  }
  for (const statement of indexStatements) await transaction.execute(statement);
}
