import { setMovementRemoved } from '@/features/ledger/corrections';
import { recordLength, recordUse } from '@/features/ledger/ledger';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived, updateReelDetails } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import {
  CABLE_TYPE,
  insertPlan,
  insertStockReel,
  readPlanStatus,
  runPlanner,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, REEL_A_MEASUREMENT } from '@test/reels';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a planned reel', () => {
  const CORRECTION = { type: 'corrected', measurement: createKnownMeasurement(480_000) };
  // The length stays 471 m, and only the low end changes.
  const REMEASUREMENT = { type: 'remeasured', measurement: REEL_A_MEASUREMENT };
  let reel;
  let earlierUse;
  beforeEach(async () => {
    reel = await insertStockReel(database, 500, { location: 'Van 1' });
    earlierUse = await insertUse(database, reel, 29);
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }], { location: 'Van 1' });
  });

  // prettier-ignore
  test.each([
    ['used elsewhere', 'length', (transaction) => recordUse(transaction, reel.id, { lengthMm: 1000, lengthUnit: 'm' })],
    ['corrected', 'length', (transaction) => recordLength(transaction, reel.id, CORRECTION)],
    ['re-measured', 'length', (transaction) => recordLength(transaction, reel.id, REMEASUREMENT)],
    ['refilled by an undo', 'length', (transaction) => setMovementRemoved(transaction, earlierUse, true)],
    ['retyped', 'retyped', (transaction) => updateReelDetails(transaction, reel.id, { cableType: 'Cat6A' })],
    ['moved', 'moved', (transaction) => updateReelDetails(transaction, reel.id, { location: 'Yard' })],
    ['archived', 'archived', (transaction) => setReelArchived(transaction, reel.id, true)],
    ['deleted', 'deleted', (transaction) => deleteReelRecord(transaction, reel.id)],
  ])('outdates the plan when it is %s', async (_, change, mutation) => {
    await database.write(mutation);
    expect(await readPlanStatus(database)).toMatchObject({ isOutdated: true, reels: [{ change }] });
  });

  test('can be renamed without outdating the plan', async () => {
    await database.write((transaction) =>
      updateReelDetails(transaction, reel.id, { name: 'Blue' }),
    );
    expect(await readPlanStatus(database)).toMatchObject({
      isOutdated: false,
      reels: [{ name: 'Blue' }],
    });
  });

  test('keeps its remnant when a cut is ticked', async () => {
    await tickCut(database, 0);
    expect((await readPlanStatus(database)).reels).toMatchObject([
      { change: null, remnantMm: 391_000 },
    ]);
  });

  test('is unchanged when a cut from before the last planning is undone', async () => {
    const movement = await tickCut(database, 0);
    await runPlanner(database);
    await database.write((transaction) => setMovementRemoved(transaction, movement, true));
    expect((await readPlanStatus(database)).reels).toMatchObject([
      { change: null, remnantMm: 391_000 },
    ]);
  });

  test('is as planned again when a use elsewhere is undone', async () => {
    const movement = await insertUse(database, reel, 450);
    await database.write((transaction) => setMovementRemoved(transaction, movement, true));
    expect((await readPlanStatus(database)).isOutdated).toBe(false);
  });

  test('has a negative remnant when its cuts no longer fit', async () => {
    await insertUse(database, reel, 421);
    expect((await readPlanStatus(database)).reels).toMatchObject([{ remnantMm: -30_000 }]);
  });

  test('cannot outdate the plan after its last cut', async () => {
    await tickCut(database, 0);
    await tickCut(database, 1);
    await insertUse(database, reel, 10);
    expect((await readPlanStatus(database)).isOutdated).toBe(false);
  });
});

describe('an unplaced run', () => {
  test('has the reason noStock without reels', async () => {
    await insertPlan(database, [{ lengthM: 60, quantity: 2 }]);
    expect((await readPlanStatus(database)).unplacedRuns).toMatchObject([
      { reason: 'noStock', pieceCount: 2 },
    ]);
  });

  test('has the reason tooLong when it exceeds every reel', async () => {
    await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 120 }]);
    expect(await readPlanStatus(database)).toMatchObject({
      unplacedRuns: [{ reason: 'tooLong', possibleReelName: null }],
      longestReelMm: 100_000,
    });
  });

  test('has the reason noRoom when it would need a splice', async () => {
    await insertStockReel(database, 100);
    await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 60, quantity: 3 }]);
    expect(await readPlanStatus(database)).toMatchObject({
      unplacedRuns: [{ reason: 'noRoom', pieceCount: 1 }],
      longestRemnantMm: 40_000,
    });
  });

  test('names an estimated reel whose high end would hold it', async () => {
    await insertReelA(database, { cableType: CABLE_TYPE });
    await insertPlan(database, [{ lengthM: 450 }]);
    expect((await readPlanStatus(database)).unplacedRuns).toMatchObject([
      { possibleReelName: 'Reel A' },
    ]);
  });

  test('outdates the plan when a new reel can hold it', async () => {
    await insertPlan(database, [{ lengthM: 60 }]);
    await insertStockReel(database, 60);
    expect(await readPlanStatus(database)).toMatchObject({
      unplacedRuns: [{ reason: 'fitsNow' }],
      isOutdated: true,
    });
  });
});
