import fc from 'fast-check';

import { setReelArchived } from '@/features/ledger/reel-writes';
import { listReelReservations, sumLengthsMm } from '@/features/reservations/reservations';
import { updateSettings } from '@/features/settings/settings';
import {
  CABLE_TYPE,
  changeJob,
  insertPlan,
  insertRuns,
  insertStockReel,
  planAgain,
  readCutReelIds,
  readCuts,
  readPlanStatus,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase, dumpDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertReelA, insertUse } from '@test/reels';

import { finishJob, reopenJob } from './job-records';
import { planJob, releasePendingCuts } from './plan-records';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function insertReelIds(...lengthsM) {
  const reelIds = [];
  for (const lengthM of lengthsM) reelIds.push((await insertStockReel(database, lengthM)).id);
  return reelIds;
}

function buildRuns(...lengthsM) {
  return lengthsM.map((lengthM) => ({ lengthM }));
}

describe('planning', () => {
  test('changes no reel and writes no movement', async () => {
    await insertStockReel(database, 100);
    const { reels, movements } = await dumpDatabase(database);
    await insertPlan(database, buildRuns(40));
    expect(await dumpDatabase(database)).toMatchObject({ reels, movements });
  });

  test('adds the percentage and the extra length to each piece', async () => {
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }], { slackPercent: 10, slackMm: 1500 });
    expect(await readCuts(database)).toMatchObject([{ lengthMm: 45_500 }, { lengthMm: 45_500 }]);
  });

  test('fits only three of four 25 m runs with 5% slack on 105 m', async () => {
    const [reelId] = await insertReelIds(105);
    await insertPlan(database, [{ lengthM: 25, quantity: 4 }], { slackPercent: 5 });
    expect(await readCuts(database)).toMatchObject(
      [reelId, reelId, reelId, null].map((id) => ({ reelId: id, lengthMm: 26_300 })),
    );
  });

  test('rounds a cut up to a tenth of a foot when lengths are in feet', async () => {
    await database.write((transaction) => updateSettings(transaction, { lengthUnit: 'ft' }));
    await insertPlan(database, buildRuns(7.62), { slackPercent: 5 });
    expect(await readCuts(database)).toMatchObject([{ lengthMm: 8016.24 }]);
  });

  test('fits 500 cuts of 2 ft on 1000 ft exactly', async () => {
    await database.write((transaction) => updateSettings(transaction, { lengthUnit: 'ft' }));
    await insertStockReel(database, 304.8);
    await insertPlan(database, [{ lengthM: 0.6096, quantity: 500 }]);
    expect((await readPlanStatus(database)).sections).toMatchObject([
      { reels: [{ remnantMm: 0 }], unplacedCuts: [] },
    ]);
  });

  test('counts 471 m estimated, less 300 m used, as 100 m', async () => {
    const reel = await insertReelA(database, { cableType: CABLE_TYPE });
    await insertUse(database, reel, 300);
    await insertPlan(database, buildRuns(100.1, 100));
    expect(await readCutReelIds(database)).toEqual([null, reel.id]);
  });

  test('takes each run from a reel of its own cable type, in any spelling', async () => {
    const reel = await insertStockReel(database, 100, { cableType: 'nym-j 3×1,5' });
    const box = await insertStockReel(database, 100, { cableType: 'Cat6A' });
    await insertPlan(database, [{ lengthM: 40, cableType: 'Cat6A' }, { lengthM: 40 }]);
    expect(await readCutReelIds(database)).toEqual([box.id, reel.id]);
  });

  test('gives a reel to the run that needs its color before one that takes any', async () => {
    const red = await insertStockReel(database, 50, { color: 'red' });
    const black = await insertStockReel(database, 100, { color: 'black' });
    await insertPlan(database, [{ lengthM: 45 }, { lengthM: 40, color: 'red' }]);
    expect(await readCutReelIds(database)).toEqual([black.id, red.id]);
  });

  test.each([
    ['color', { color: 'black', location: 'Van 1' }],
    ['location', { color: 'red', location: 'Yard' }],
  ])('ignores a reel with another %s', async (_, details) => {
    await insertStockReel(database, 100, details);
    await insertPlan(database, [{ lengthM: 40, color: 'red' }], { location: 'Van 1' });
    expect(await readCutReelIds(database)).toEqual([null]);
  });

  test('ignores an archived reel', async () => {
    const [reelId] = await insertReelIds(100);
    await database.write((transaction) => setReelArchived(transaction, reelId, true));
    await insertPlan(database, buildRuns(40));
    expect(await readCutReelIds(database)).toEqual([null]);
  });

  test('starts again when a reel changed during the search', async () => {
    const reel = await insertStockReel(database, 100);
    const jobId = await insertRuns(database, buildRuns(40));
    await Promise.all([planJob(database, jobId), insertUse(database, reel, 70)]);
    expect(await readCuts(database)).toMatchObject([{ isPlanned: true, reelId: null }]);
  });

  test('is atomic', async () => {
    await insertStockReel(database, 100);
    const jobId = await insertRuns(database, [{ lengthM: 40, quantity: 3 }]);
    await expectAtomic(database, () => planJob(database, jobId));
  });
});

describe('runs of 45, 35, 30, 28, 25 and 20 on reels of 100, 90, 80, 70 and 60', () => {
  const CUT_INDEXES = [0, 1, 2, 3, 4, 5];
  let reelIds;
  beforeEach(async () => {
    await insertReelIds(100, 90, 80, 70, 60);
    await insertPlan(database, buildRuns(45, 35, 30, 28, 25, 20));
    reelIds = await readCutReelIds(database);
  });

  test('take two reels', () => {
    expect(new Set(reelIds).size).toBe(2);
  });

  test.each(CUT_INDEXES)('stay as planned when planned again after cut %i', async (cutIndex) => {
    await tickCut(database, cutIndex);
    await planAgain(database);
    expect(await readCutReelIds(database)).toEqual(reelIds);
  });

  test.each(CUT_INDEXES)(
    'take two reels when planned from scratch after cut %i',
    async (cutIndex) => {
      await tickCut(database, cutIndex);
      await changeJob(database, releasePendingCuts);
      expect(new Set(await readCutReelIds(database)).size).toBe(2);
    },
  );
});

describe('a further run', () => {
  test('goes on a started reel, although a shorter one would hold it', async () => {
    const [longId] = await insertReelIds(100, 20);
    await insertPlan(database, buildRuns(60));
    await tickCut(database, 0);
    await insertPlan(database, buildRuns(15));
    expect(await readCutReelIds(database)).toEqual([longId, longId]);
  });

  test('moves other cuts when only that makes all of them fit', async () => {
    const [longId, middleId, shortId] = await insertReelIds(100, 50, 40);
    await insertPlan(database, buildRuns(45, 35));
    await insertPlan(database, buildRuns(90));
    expect(await readCutReelIds(database)).toEqual([middleId, shortId, longId]);
  });

  test('leaves no placed cut without a reel', async () => {
    const [reelId] = await insertReelIds(100);
    await insertPlan(database, buildRuns(45));
    await insertPlan(database, buildRuns(90));
    expect(await readCutReelIds(database)).toEqual([reelId, null]);
  });
});

test('planning again moves only the cut that no longer fits', async () => {
  const [shortId, longId] = await insertReelIds(100, 500);
  await insertPlan(database, [{ lengthM: 30, quantity: 3 }]);
  await tickCut(database, 1);
  await insertUse(database, { id: shortId }, 35);
  await planAgain(database);
  expect(await readCutReelIds(database)).toEqual([shortId, shortId, longId]);
});

describe('60 m of a 100 m reel that one job has planned', () => {
  const OTHER_JOB = { job: 'Oak Street' };
  let reel;
  beforeEach(async () => {
    reel = await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 30, quantity: 2 }]);
  });

  function readReservations() {
    return database.read((session) => listReelReservations(session, reel.id));
  }

  test('is reserved', async () => {
    expect(await readReservations()).toMatchObject([{ job: 'Mill Lane', lengthMm: 60_000 }]);
  });

  test('is reserved only until it is cut', async () => {
    await tickCut(database, 0);
    expect(await readReservations()).toMatchObject([{ lengthMm: 30_000 }]);
  });

  test('is not planned for another job', async () => {
    await insertPlan(database, buildRuns(50, 40), OTHER_JOB);
    expect(await readCutReelIds(database, OTHER_JOB.job)).toEqual([null, reel.id]);
  });

  test('blocks no use', async () => {
    expect((await insertUse(database, reel, 90)).lengthAfterMm).toBe(10_000);
  });

  test('is free once the job is finished', async () => {
    await changeJob(database, finishJob);
    expect(await readReservations()).toEqual([]);
  });

  test('is reserved again on reopening, except what another job has taken', async () => {
    await changeJob(database, finishJob);
    await insertPlan(database, buildRuns(50), OTHER_JOB);
    await changeJob(database, reopenJob);
    expect(await readCutReelIds(database)).toEqual([reel.id, null]);
  });
});

test('jobs that are planned in turn overbook no reel and leave no plan outdated', async () => {
  const color = fc.constantFrom(null, 'red', 'black');
  const reelArbitrary = fc.record({ lengthM: fc.integer({ min: 10, max: 150 }), color });
  const runArbitrary = fc.record({
    lengthM: fc.integer({ min: 1, max: 90 }),
    quantity: fc.integer({ min: 1, max: 2 }),
    color,
  });
  const stepArbitrary = fc.record({
    job: fc.constantFrom('A', 'B'),
    slackPercent: fc.constantFrom(0, 3.3),
    runs: fc.array(runArbitrary, { maxLength: 2 }),
  });
  const property = fc.asyncProperty(
    fc.array(reelArbitrary, { maxLength: 4 }),
    fc.array(stepArbitrary, { maxLength: 4 }),
    async (stock, steps) => {
      database = await createTestDatabase();
      const reels = [];
      for (const { lengthM, ...details } of stock)
        reels.push(await insertStockReel(database, lengthM, details));
      for (const { runs, ...settings } of steps) {
        await insertPlan(database, runs, settings);
        expect((await readPlanStatus(database, settings.job)).isOutdated).toBe(false);
      }
      for (const { id, currentLengthMm } of reels) {
        const reservations = await database.read((session) => listReelReservations(session, id));
        expect(sumLengthsMm(reservations)).toBeLessThanOrEqual(currentLengthMm);
      }
    },
  );
  await fc.assert(property, { numRuns: 30 });
});
