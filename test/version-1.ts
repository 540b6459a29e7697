import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { insertBatch } from '@/features/backup/format/row-batches';
import { migrateDatabase } from '@/utils/database/migrate';

import { MANIFEST_NAME } from './backup';
import { createTestConnection } from './database';

export function readFixture(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/${fileName}`));
}

/**
 * Returns an unmigrated database with the rows of `history-v1.zip`. Version 1 wrote that file after
 * 250 random actions of every kind, with control characters and a clock that often went backwards.
 */
export async function createVersion1Connection() {
  const connection = await createTestConnection();
  await migrateDatabase(connection, { targetVersion: 1 });
  const entries = unzipSync(readFixture('history-v1.zip'));
  const { tables } = JSON.parse(strFromU8(entries[MANIFEST_NAME]));
  for (const [name, { columns }] of Object.entries(tables)) {
    const batch = entries[`tables/${name}/0.json`];
    if (batch) await insertBatch(connection, name, columns, strFromU8(batch));
  }
  return connection;
}
