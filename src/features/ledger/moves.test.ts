import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertReelA, readMovements, reloadReel, updateReelDetails } from '@test/reels';

import { createBatch, undoBatch } from './batches';
import { moveReels } from './reel-writes';

let database;
let reel;

beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertReelA(database, { location: 'Yard' });
});

function runMove(location, reelIds = [reel.id]) {
  return database.write(async (transaction) => {
    const batchId = await createBatch(transaction, 'move');
    await moveReels(transaction, reelIds, location, batchId);
    return batchId;
  });
}

const runUndo = (batchId) => database.write((transaction) => undoBatch(transaction, batchId));

async function readStandingMoves() {
  return (await readMovements(database, reel))
    .filter(({ type, removedAt }) => type === 'moved' && removedAt === null)
    .map(({ fromLocation, toLocation }) => [fromLocation, toLocation])
    .reverse();
}

test('a move skips a reel that was deleted after it was selected', async () => {
  await runMove('Van 1', ['deleted-reel-id', reel.id]);
  expect((await reloadReel(database, reel)).location).toBe('Van 1');
});

test('a move records both locations', async () => {
  await runMove('Van 1');
  expect(await readStandingMoves()).toEqual([['Yard', 'Van 1']]);
});

test('a move changes only the location of the reel', async () => {
  await runMove('Van 1');
  expect(await reloadReel(database, reel)).toEqual({
    ...reel,
    location: 'Van 1',
    locationId: expect.any(Number),
    updatedAt: expect.any(Number),
  });
});

test('another spelling of the present location records no move', async () => {
  await runMove('YARD');
  expect(await readStandingMoves()).toEqual([]);
});

test('an edit of the location is a move', async () => {
  await database.write((transaction) => updateReelDetails(transaction, reel.id, { location: '' }));
  expect(await readStandingMoves()).toEqual([['Yard', null]]);
});

test('a move of several reels is atomic', async () => {
  const otherReel = await insertReelA(database);
  await expectAtomic(database, () => runMove('Van 1', [reel.id, otherReel.id]));
});

test('undo restores the location and removes the move', async () => {
  await runUndo(await runMove('Van 1'));
  expect((await reloadReel(database, reel)).location).toBe('Yard');
  expect(await readStandingMoves()).toEqual([]);
});

test('undo keeps a move that later moves follow, even if they end at the same location', async () => {
  const batchId = await runMove('Van 1');
  await runMove('Van 2');
  await runMove('Van 1');
  await runUndo(batchId);
  expect((await reloadReel(database, reel)).location).toBe('Van 1');
  expect(await readStandingMoves()).toHaveLength(3);
});
