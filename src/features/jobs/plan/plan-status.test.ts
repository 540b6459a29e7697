import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { CABLE_TYPE, insertPlan, insertStockReel, readPlanStatus, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, updateReelDetails } from '@test/reels';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a 500 m reel with two 40 m cuts', () => {
  let reel;
  beforeEach(async () => {
    reel = await insertStockReel(database, 500, { location: 'Van 1' });
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }], { location: 'Van 1' });
  });

  async function expectStatus(change, remnantMm) {
    expect(await readPlanStatus(database)).toMatchObject({
      isOutdated: change !== null,
      sections: [{ reels: [{ change, remnantMm }] }],
    });
  }

  // oxfmt-ignore
  test.each([
    ['retyped', null, (transaction) => updateReelDetails(transaction, reel.id, { cableType: 'Cat6A' })],
    ['moved', 420_000, (transaction) => updateReelDetails(transaction, reel.id, { location: 'Yard' })],
    ['archived', null, (transaction) => setReelArchived(transaction, reel.id, true)],
    ['deleted', null, (transaction) => deleteReelRecord(transaction, reel.id)],
  ])('outdates the plan when it is %s, with the remnant %p', async (change, remnantMm, mutation) => {
    await database.write(mutation);
    await expectStatus(change, remnantMm);
  });

  test('keeps its remnant when a cut is made', async () => {
    await tickCut(database, 0);
    await expectStatus(null, 420_000);
  });

  test('can be used elsewhere while its cuts still fit', async () => {
    await insertUse(database, reel, 420);
    await expectStatus(null, 0);
  });

  test('is short when its cuts no longer fit beside those of another job', async () => {
    await insertPlan(database, [{ lengthM: 50 }], { job: 'Oak Street' });
    await insertUse(database, reel, 400);
    await expectStatus('short', -30_000);
  });

  test('cannot outdate the plan after its last cut', async () => {
    await tickCut(database, 0);
    await tickCut(database, 1);
    await database.write((transaction) => setReelArchived(transaction, reel.id, true));
    await expectStatus(null, null);
  });
});

describe('the order list', () => {
  async function readOrders() {
    return (await readPlanStatus(database)).orders;
  }

  test('has the missing length and the longest run of each cable type', async () => {
    await insertStockReel(database, 100);
    await insertPlan(database, [
      { lengthM: 60, quantity: 2 },
      { lengthM: 120 },
      { lengthM: 55, cableType: 'SWA 3x4' },
    ]);
    expect(await readOrders()).toMatchObject([
      { cableType: CABLE_TYPE, missingMm: 180_000, longestMm: 120_000, cutCount: 2 },
      { cableType: 'SWA 3x4', missingMm: 55_000, longestMm: 55_000, cutCount: 1 },
    ]);
  });

  test('keeps colors apart', async () => {
    await insertPlan(database, [{ lengthM: 60, color: 'red' }, { lengthM: 20 }]);
    expect(await readOrders()).toMatchObject([{ color: 'red' }, { color: null }]);
  });

  test('names the other locations that hold a run in one piece', async () => {
    await insertStockReel(database, 305, { location: 'Yard' });
    await insertStockReel(database, 59, { location: 'Van 2' });
    await insertPlan(database, [{ lengthM: 60 }], { location: 'Van 1' });
    expect(await readOrders()).toMatchObject([
      { otherLocations: [{ name: 'Yard', lengthMm: 305_000 }] },
    ]);
  });

  test('names the job that has reserved the cable', async () => {
    await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 70 }], { job: 'Oak Street' });
    await insertPlan(database, [{ lengthM: 60 }]);
    expect(await readOrders()).toMatchObject([
      { otherJobs: [{ name: 'Oak Street', lengthMm: 70_000 }] },
    ]);
  });

  test('names an estimated reel whose high end would hold a run', async () => {
    await insertReelA(database, { cableType: CABLE_TYPE });
    await insertPlan(database, [{ lengthM: 450 }]);
    expect(await readOrders()).toMatchObject([{ possibleReelName: 'Reel A' }]);
  });

  test('outdates the plan when the cable arrives', async () => {
    await insertPlan(database, [{ lengthM: 60 }]);
    await insertStockReel(database, 60);
    expect((await readPlanStatus(database)).isOutdated).toBe(true);
  });
});
