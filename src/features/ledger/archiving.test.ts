import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, readMovements, reloadReel } from '@test/reels';

import { createBatch, undoBatch } from './batches';
import { updateReels } from './reel-writes';

let database;
let reels;

beforeEach(async () => {
  database = await createTestDatabase();
  reels = [await insertReelA(database), await insertReelA(database, { name: 'Reel B' })];
});

function setArchived(isArchived, selectedReels = reels) {
  return database.write(async (transaction) => {
    const batchId = await createBatch(transaction, isArchived ? 'archive' : 'unarchive');
    const updates = selectedReels.map(({ id }) => ({ reelId: id, isArchived }));
    await updateReels(transaction, updates, batchId);
    return batchId;
  });
}

const runUndo = (batchId) => database.write((transaction) => undoBatch(transaction, batchId));

function readArchivedStates() {
  return Promise.all(
    reels.map(async (reel) => (await reloadReel(database, reel)).archivedAt !== null),
  );
}

async function readStandingTypes(reel) {
  return (await readMovements(database, reel))
    .filter(({ removedAt }) => removedAt === null)
    .map(({ type }) => type)
    .reverse();
}

test('archiving and unarchiving each add a history entry', async () => {
  await setArchived(true);
  await setArchived(false);
  expect(await readStandingTypes(reels[0])).toEqual(['created', 'archived', 'unarchived']);
});

test('archiving an archived reel adds no entry', async () => {
  await setArchived(true);
  await setArchived(true);
  expect(await readStandingTypes(reels[0])).toEqual(['created', 'archived']);
});

test('undo unarchives every reel of the batch after later actions on other reels', async () => {
  const batchId = await setArchived(true);
  await insertUse(database, await insertReelA(database), 5);
  await runUndo(batchId);
  expect(await readArchivedStates()).toEqual([false, false]);
  expect(await readStandingTypes(reels[0])).toEqual(['created']);
});

test('undo keeps a reel that was archived and unarchived since', async () => {
  await setArchived(true);
  const batchId = await setArchived(false);
  await setArchived(true, [reels[1]]);
  await setArchived(false, [reels[1]]);
  const { keptChanges } = await runUndo(batchId);
  expect(keptChanges).toEqual([{ reelName: 'Reel B', field: 'archivedAt' }]);
  expect(await readArchivedStates()).toEqual([true, false]);
  expect(await readStandingTypes(reels[1])).toHaveLength(5);
});
