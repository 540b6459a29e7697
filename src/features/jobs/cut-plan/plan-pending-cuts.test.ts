import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import {
  CABLE_TYPE,
  insertDraft,
  insertPlan,
  insertStockReel,
  readCuts,
  readPlanStatus,
  runPlanner,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase, dumpDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertReelA, insertUse } from '@test/reels';

import { deleteRun } from './draft-records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('planning', () => {
  test('changes no reel and writes no movement', async () => {
    await insertStockReel(database, 100);
    const { reels, movements } = await dumpDatabase(database);
    await insertPlan(database, [{ lengthM: 40 }]);
    expect(await dumpDatabase(database)).toMatchObject({ reels, movements });
  });

  test('adds the percentage and the extra length to each piece', async () => {
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }], { slackPercent: 10, slackMm: 1500 });
    expect(await readCuts(database)).toMatchObject([{ lengthMm: 45_500 }, { lengthMm: 45_500 }]);
  });

  test('counts 471 m estimated, less 300 m used, as 100 m', async () => {
    const reel = await insertReelA(database, { cableType: CABLE_TYPE });
    await insertUse(database, reel, 300);
    await insertPlan(database, [{ lengthM: 100.1 }, { lengthM: 100 }]);
    expect(await readCuts(database)).toMatchObject([{ reelId: null }, { reelId: reel.id }]);
  });

  test('uses a reel with another spelling of the cable type', async () => {
    const reel = await insertStockReel(database, 100, { cableType: 'nym-j 3×1,5' });
    await insertPlan(database, [{ lengthM: 40 }]);
    expect(await readCuts(database)).toMatchObject([{ reelId: reel.id }]);
  });

  test.each([
    ['cable type', { cableType: 'Cat6A', location: 'Van 1' }],
    ['location', { location: 'Yard' }],
  ])('ignores a reel with another %s', async (_, details) => {
    await insertStockReel(database, 100, details);
    await insertPlan(database, [{ lengthM: 40 }], { location: 'Van 1' });
    expect(await readCuts(database)).toMatchObject([{ reelId: null }]);
  });

  test('ignores an archived reel', async () => {
    const reel = await insertStockReel(database, 100);
    await database.write((transaction) => setReelArchived(transaction, reel.id, true));
    await insertPlan(database, [{ lengthM: 40 }]);
    expect(await readCuts(database)).toMatchObject([{ reelId: null }]);
  });

  test('rejects its result when the runs changed during the search', async () => {
    await insertDraft(database, [{ lengthM: 40 }, { lengthM: 50 }]);
    const planning = runPlanner(database);
    await database.write((transaction) => deleteRun(transaction, 1));
    await expect(planning).rejects.toThrow('The pending cuts changed');
  });

  test('is outdated when a reel changed during the search', async () => {
    const reel = await insertStockReel(database, 100);
    await insertDraft(database, [{ lengthM: 40 }]);
    await Promise.all([runPlanner(database), insertUse(database, reel, 70)]);
    expect((await readPlanStatus(database)).isOutdated).toBe(true);
  });

  test('is atomic', async () => {
    await insertStockReel(database, 100);
    await insertDraft(database, [{ lengthM: 40, quantity: 3 }]);
    await expectAtomic(database, () => runPlanner(database));
  });
});

describe('planning again', () => {
  let shortReel;
  let longReel;
  beforeEach(async () => {
    shortReel = await insertStockReel(database, 100, { name: 'Short' });
    longReel = await insertStockReel(database, 500, { name: 'Long' });
    await insertPlan(database, [{ lengthM: 30, quantity: 3 }]);
    await tickCut(database, 1);
  });

  test('moves the pending cuts and keeps the done one', async () => {
    await insertUse(database, shortReel, 50);
    await runPlanner(database);
    expect(await readCuts(database)).toMatchObject([
      { pieceNumber: 1, reelId: longReel.id, isDone: false },
      { pieceNumber: 2, reelId: shortReel.id, isDone: true },
      { pieceNumber: 3, reelId: longReel.id, isDone: false },
    ]);
  });

  test('accepts the new length of a reel that has a done cut', async () => {
    await insertUse(database, shortReel, 5);
    await runPlanner(database);
    expect((await readPlanStatus(database)).reels).toMatchObject([
      { change: null, remnantMm: 5000 },
    ]);
  });

  test('keeps the name of a deleted reel for its done cut', async () => {
    await database.write((transaction) => deleteReelRecord(transaction, shortReel.id));
    await runPlanner(database);
    expect((await readPlanStatus(database)).reels).toMatchObject([
      { name: 'Short', change: null, cuts: [{ isDone: true }] },
      { name: 'Long', change: null },
    ]);
  });

  test('adds no cut when the quantity is reduced to the done cuts', async () => {
    await insertPlan(database, [{ lengthM: 30, quantity: 1 }]);
    expect(await readCuts(database)).toMatchObject([{ isDone: true }]);
  });
});
