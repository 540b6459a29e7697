import { CABLE_TYPE, insertPlan, insertStockReel, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { readNameId } from '@test/reels';

import { listStockChoices, readCutPlan } from './plan-queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  await insertStockReel(database, 100, { location: 'Van 1' });
});

test('a new install has a draft whose stock excludes reels without a cable type', async () => {
  await insertStockReel(database, 100, { cableType: null });
  expect(await database.read(readCutPlan)).toMatchObject({ isPlanned: false, runs: [], stock: [] });
});

test('the open plan is the same after the database is reopened', async () => {
  await insertPlan(database, [{ lengthM: 40, quantity: 3 }], { job: 'Mill Lane' });
  await tickCut(database, 1);
  const expectedPlan = await database.read(readCutPlan);
  const reopenedDatabase = await createTestDatabase(database.connection.exportBytes());
  expect(await reopenedDatabase.read(readCutPlan)).toEqual(expectedPlan);
});

test('a cable type whose reels are empty is not a choice', async () => {
  await insertStockReel(database, 0, { cableType: 'Cat6A' });
  expect(await database.read((session) => listStockChoices(session, null))).toMatchObject([
    { name: CABLE_TYPE, reelCount: 1 },
  ]);
});

test('a location without the cable type is not a choice', async () => {
  await insertStockReel(database, 100, { cableType: 'Cat6A', location: 'Yard' });
  const cableTypeId = await readNameId(database, 'cableType', CABLE_TYPE);
  expect(await database.read((session) => listStockChoices(session, cableTypeId))).toMatchObject([
    { name: 'Van 1', reelCount: 1 },
  ]);
});
