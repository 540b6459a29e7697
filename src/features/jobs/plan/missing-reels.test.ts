import { NO_NAME_ID } from '@/features/catalog/names';
import { undoBatch } from '@/features/ledger/batches';
import { recordCountAnswer } from '@/features/ledger/count-answers';
import { readCableType } from '@/features/stock/cable-type/cable-type-records';
import { startCount } from '@/features/stock/count/count-records';
import {
  insertPlan,
  insertStockReel,
  planAgain,
  readCutReelIds,
  readPlan,
  readPlanStatus,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertUse, updateReelDetails } from '@test/reels';

import { hasStock } from './job-plan';

const UNKNOWN_LOCATION_ID = 99;

describe('a planned reel that a count did not find', () => {
  let database;
  let reel;
  let countId;
  beforeEach(async () => {
    database = await createTestDatabase();
    reel = await insertStockReel(database, 67);
    await insertPlan(database, [{ lengthM: 60 }]);
    countId = await database.write((transaction) => startCount(transaction, NO_NAME_ID));
    await database.write((transaction) =>
      recordCountAnswer(transaction, countId, reel.id, 'missing'),
    );
  });

  test('outdates the plan', async () => {
    expect(await readPlanStatus(database)).toMatchObject({
      isOutdated: true,
      sections: [{ reels: [{ change: 'missing' }] }],
    });
  });

  test('loses its cut to another reel', async () => {
    const otherReel = await insertStockReel(database, 500);
    await planAgain(database);
    expect(await readCutReelIds(database)).toEqual([otherReel.id]);
  });

  test('does not reduce the order', async () => {
    await planAgain(database);
    expect((await readPlanStatus(database)).orders).toMatchObject([
      { missingMm: 60_000, fitsNow: false },
    ]);
  });

  test('does not count as stock for its run', async () => {
    const plan = await readPlan(database);
    expect(hasStock(plan, plan.runs[0])).toBe(false);
  });

  test.each([null, NO_NAME_ID, UNKNOWN_LOCATION_ID])(
    "is listed as missing in its cable type's details for locationId %s",
    async (locationId) => {
      const details = await database.read((session) =>
        readCableType(session, reel.cableTypeId, locationId),
      );
      expect(details.missingReels).toEqual([{ id: reel.id, lengthMm: 67_000 }]);
    },
  );

  test.each([
    ['a use', () => insertUse(database, reel, 1)],
    [
      'a move',
      () =>
        database.write((transaction) =>
          updateReelDetails(transaction, reel.id, { location: 'Yard' }),
        ),
    ],
    ['undoing the count', () => database.write((transaction) => undoBatch(transaction, countId))],
  ])('is available again after %s', async (_, changeReel) => {
    await changeReel();
    expect((await readPlanStatus(database)).isOutdated).toBe(false);
  });
});
