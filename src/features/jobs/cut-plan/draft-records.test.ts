import {
  CABLE_TYPE,
  insertDraft,
  insertPlan,
  insertStockReel,
  readCuts,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { reloadReel } from '@test/reels';

import { clearPlan, deleteRun, saveRun, updatePlan } from './draft-records';
import { readCutPlan } from './plan-queries';

const RUN = { id: 2, label: 'Kitchen', lengthMm: 25_000, quantity: 1 };

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
});

function writeRun(run) {
  return database.write((transaction) => saveRun(transaction, run));
}

test('updatePlan keeps the settings that it is not given', async () => {
  await insertDraft(database, [], { slackPercent: 5 });
  await database.write((transaction) => updatePlan(transaction, { job: 'Mill Lane' }));
  expect((await database.read(readCutPlan)).settings).toMatchObject({
    slackPercent: 5,
    job: 'Mill Lane',
  });
});

test('saveRun stores a repeated run once', async () => {
  await writeRun(RUN);
  await writeRun(RUN);
  expect((await database.read(readCutPlan)).runs).toEqual([RUN]);
});

test('saveRun rejects the 501st piece', async () => {
  await insertDraft(database, [{ lengthM: 1, quantity: 498 }]);
  await expect(writeRun({ ...RUN, quantity: 3 })).rejects.toThrow(
    'quantity must be from 1 to 2, got 3',
  );
});

test('saveRun rejects a quantity below the done cuts', async () => {
  await insertPlan(database, [{ lengthM: 10, quantity: 3 }]);
  await tickCut(database, 0);
  await tickCut(database, 1);
  await expect(writeRun({ ...RUN, id: 1 })).rejects.toThrow(
    'quantity must be from 2 to 500, got 1',
  );
});

test('deleteRun deletes the cuts of the run', async () => {
  await insertPlan(database, [{ lengthM: 10 }, { lengthM: 20 }]);
  await database.write((transaction) => deleteRun(transaction, 1));
  expect(await readCuts(database)).toMatchObject([{ runId: 2 }]);
});

test('clearPlan leaves an empty draft with the cable type and slack', async () => {
  await insertPlan(database, [{ lengthM: 10 }], { slackPercent: 5, job: 'Mill Lane' });
  await database.write(clearPlan);
  expect(await database.read(readCutPlan)).toMatchObject({
    settings: { cableType: CABLE_TYPE, slackPercent: 5, job: null },
    isPlanned: false,
    runs: [],
    cuts: [],
    plannedReels: [],
  });
});

test('clearPlan keeps the uses of done cuts', async () => {
  await insertPlan(database, [{ lengthM: 10 }]);
  await tickCut(database, 0);
  await database.write(clearPlan);
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(90_000);
});

test.each([
  ['updatePlan', (transaction) => updatePlan(transaction, { job: 'Mill Lane' })],
  ['saveRun', (transaction) => saveRun(transaction, RUN)],
  ['deleteRun', (transaction) => deleteRun(transaction, 1)],
  ['clearPlan', clearPlan],
])('%s is atomic', async (_, mutation) => {
  await insertPlan(database, [{ lengthM: 10 }]);
  await expectAtomic(database, () => database.write(mutation));
});
