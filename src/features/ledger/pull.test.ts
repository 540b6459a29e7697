import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertKnownReel, readMovements, reloadReel } from '@test/reels';

import { recordPull } from './pull';

let database;
let longReel;
let shortReel;
beforeEach(async () => {
  database = await createTestDatabase();
  longReel = await insertKnownReel(database, 305);
  shortReel = await insertKnownReel(database, 30);
});

/** Returns the latest movement of each reel. */
async function savePull(reelIds, lengthM) {
  const use = { lengthMm: lengthM * 1000, lengthUnit: 'm', job: 'Mill Lane', note: 'Riser' };
  await database.write((transaction) => recordPull(transaction, reelIds, use));
  database.connection.failAfter(null);
  return Promise.all(reelIds.map(async (id) => (await readMovements(database, { id }))[0]));
}

test('each reel gets a use with the same length, job and note', async () => {
  const expectedUse = { type: 'used', deltaMm: -20_000, job: 'Mill Lane', note: 'Riser' };
  expect(await savePull([longReel.id, shortReel.id], 20)).toMatchObject([
    { ...expectedUse, reelId: longReel.id, lengthAfterMm: 285_000 },
    { ...expectedUse, reelId: shortReel.id, lengthAfterMm: 10_000 },
  ]);
});

test('only the reel that is too short is clamped', async () => {
  expect(await savePull([longReel.id, shortReel.id], 45)).toMatchObject([
    { deltaMm: -45_000, enteredMm: 45_000 },
    { deltaMm: -30_000, enteredMm: 45_000 },
  ]);
});

test('a missing reel leaves the other reels unchanged', async () => {
  await expect(savePull([longReel.id, 'missing'], 20)).rejects.toThrow('missing');
  expect(await reloadReel(database, longReel)).toEqual(longReel);
});

test('a pull is atomic', async () => {
  await expectAtomic(database, () => savePull([longReel.id, shortReel.id], 20));
});
