import { createKnownMeasurement } from '@/features/measure/measurement';
import { listRecentReels } from '@/features/reels/list/queries';
import { createTestDatabase } from '@test/database';
import {
  insertKnownReel,
  insertReelA,
  insertUse,
  insertUseByMarks,
  readMovements,
  REEL_A_MEASUREMENT,
  reloadReel,
  updateReelDetails,
} from '@test/reels';

import { recordLength, recordProperties } from './ledger';
import { deleteReelRecord } from './reel-records';
import { duplicateReel } from './reel-writes';
import { getUseOutcome } from './remaining-length';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertReelA(database, { cableType: 'NYY-J 5x10' });
});
afterEach(() => jest.restoreAllMocks());

const runWrite = (write, ...parameters) =>
  database.write((transaction) => write(transaction, reel.id, ...parameters));
const readLengthMm = async () => (await reloadReel(database, reel)).currentLengthMm;
const readHistory = (target = reel) => readMovements(database, target);
const createCopy = () => runWrite(duplicateReel, { name: 'Copy', photoFileName: null });

describe('a use', () => {
  test('subtracts its length', async () => {
    expect(await insertUse(database, reel, 71)).toMatchObject({
      deltaMm: -71_000,
      lengthAfterMm: 400_000,
    });
  });

  test('of more than is left records the applied delta and the entered length', async () => {
    await insertUse(database, reel, 71);
    expect(await insertUse(database, reel, 500)).toMatchObject({
      deltaMm: -400_000,
      enteredMm: 500_000,
      lengthAfterMm: 0,
    });
  });

  test.each([
    [196_250, 196_300, 'm'],
    [196_240, 196_200, 'm'],
    [471_000, 471_007.44, 'ft'],
  ])(
    'of the displayed length empties a reel of %d mm without a question',
    (currentMm, usedMm, unit) => {
      expect(getUseOutcome(currentMm, usedMm, unit)).toEqual({
        remainingMm: 0,
        exceedsLength: false,
      });
    },
  );

  test('of 1 ft, a thousand times, takes exactly 1000 ft', async () => {
    reel = await insertKnownReel(database, 304.8);
    for (let index = 0; index < 999; index += 1)
      await insertUse(database, reel, 0.3048, { lengthUnit: 'ft' });
    expect(await insertUse(database, reel, 0.3048, { lengthUnit: 'ft' })).toMatchObject({
      lengthBeforeMm: 304.8,
      lengthAfterMm: 0,
    });
  });

  test.each([0, -1, NaN, Infinity])('of %d m is rejected', async (lengthM) => {
    await expect(insertUse(database, reel, lengthM)).rejects.toThrow(RangeError);
  });

  test('outdates the outer diameter', async () => {
    await insertUse(database, reel, 1);
    expect((await reloadReel(database, reel)).isOuterDiameterCurrent).toBe(false);
  });

  test('makes its reel the most recent one', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(reel.createdAt + 1000);
    await insertKnownReel(database, 100);
    await insertUse(database, reel, 1);
    expect((await database.read(listRecentReels))[0].id).toBe(reel.id);
  });

  test('reads none of the earlier movements', async () => {
    for (let index = 0; index < 5; index += 1) await insertUse(database, reel, 1);
    const execute = jest.spyOn(database.connection, 'execute');
    await insertUse(database, reel, 1);
    const results = await Promise.all(execute.mock.results.map(({ value }) => value));
    expect(Math.max(...results.map((rows) => rows.length))).toBe(1);
  });

  test('that overlaps another one loses neither', async () => {
    await Promise.all([insertUse(database, reel, 70), insertUse(database, reel, 1)]);
    expect(await readLengthMm()).toBe(400_000);
  });
});

describe('a correction', () => {
  const correctLength = (lengthMm) =>
    runWrite(recordLength, { type: 'corrected', measurement: createKnownMeasurement(lengthMm) });

  test('may exceed the estimate, and removes its margins', async () => {
    await correctLength(500_000);
    expect(await reloadReel(database, reel)).toMatchObject({
      currentLengthMm: 500_000,
      marginBelowMm: 0,
      marginAboveMm: 0,
    });
  });

  test('above 100,000 m is rejected', async () => {
    await expect(correctLength(100_000_001)).rejects.toThrow(RangeError);
  });

  test('outdates the jacket mark', async () => {
    await insertUseByMarks(database, reel, 30, 110);
    await correctLength(300_000);
    expect((await reloadReel(database, reel)).jacketMark).toBeNull();
  });
});

describe('editing', () => {
  test('a dimension writes a remeasured movement and keeps the length', async () => {
    await insertUse(database, reel, 71);
    await runWrite(recordProperties, { widthMm: 600 });
    expect((await readHistory())[0]).toMatchObject({
      type: 'remeasured',
      deltaMm: 0,
      lengthAfterMm: 400_000,
    });
  });

  test('with unchanged dimensions writes no movement', async () => {
    await runWrite(recordProperties, REEL_A_MEASUREMENT.properties);
    expect(await readHistory()).toHaveLength(1);
  });

  test('or deleting a reel rewrites no past movement', async () => {
    await runWrite(updateReelDetails, { name: 'Renamed', cableType: 'Cat6A' });
    await runWrite(deleteReelRecord);
    expect(await readHistory()).toMatchObject([
      { reelName: 'Reel A', cableTypeId: reel.cableTypeId },
    ]);
  });
});

describe('a duplicate', () => {
  test('writes created for the copy and duplicated for the original', async () => {
    const copy = await createCopy();
    expect(await readHistory(copy)).toMatchObject([{ type: 'created', deltaMm: 471_000 }]);
    expect((await readHistory())[0]).toMatchObject({ type: 'duplicated', deltaMm: 0 });
  });

  test('keeps the margins and drops the jacket mark', async () => {
    await insertUseByMarks(database, reel, 30, 110);
    expect(await createCopy()).toMatchObject({
      currentLengthMm: 391_000,
      marginBelowMm: 71_000,
      jacketMark: null,
    });
  });

  test('has fresh timestamps', async () => {
    const now = reel.createdAt + 5000;
    jest.spyOn(Date, 'now').mockReturnValue(now);
    expect(await createCopy()).toMatchObject({
      createdAt: now,
      updatedAt: now,
      lastViewedAt: null,
    });
  });
});

test('the number of a deleted reel is not reused', async () => {
  await runWrite(deleteReelRecord);
  expect((await insertKnownReel(database, 100)).number).toBe(2);
});

test('history keeps the order of writing when the clock goes back', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(0);
  await insertUse(database, reel, 1);
  expect((await readHistory()).map(({ type }) => type)).toEqual(['used', 'created']);
});
