import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse } from '@test/reels';

import { readHistory } from './history-records';
import { recordLength } from './ledger';
import { getEntryContext, getNewUseContext, previewEntry, previewUse } from './preview';

const [MONDAY, TUESDAY, WEDNESDAY] = [11, 12, 13].map((day) =>
  new Date(2027, 0, day, 10).getTime(),
);

let database;
let reel;

function createAmount(lengthM) {
  return { lengthMm: lengthM * 1000, lengthUnit: 'm' };
}

function readEntries() {
  return database.read((session) => readHistory(session, reel.id));
}

async function readContext(entryIndex, date) {
  const history = await readEntries();
  return getEntryContext(history, history[entryIndex], date);
}

afterEach(() => jest.restoreAllMocks());

describe('100 m corrected to 300 m, with uses of 50 m on Monday and 200 m on Tuesday', () => {
  const [CORRECTION_INDEX, FIRST_USE_INDEX] = [1, 2];
  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(MONDAY);
    database = await createTestDatabase();
    reel = await insertKnownReel(database, 100);
    const correction = { type: 'corrected', measurement: createKnownMeasurement(300_000) };
    await database.write((transaction) => recordLength(transaction, reel.id, correction));
    await insertUse(database, reel, 50);
    Date.now.mockReturnValue(TUESDAY);
    await insertUse(database, reel, 200);
  });

  test.each([
    [100, null],
    [120, { usedMm: 200_000, availableMm: 180_000, occurredAt: TUESDAY }],
  ])('editing the first use to %i m causes the overuse %j', async (lengthM, expected) => {
    const effect = previewUse(await readContext(FIRST_USE_INDEX), createAmount(lengthM));
    expect(effect.causedOveruse).toEqual(expected);
  });

  test('an edit does not cause an overuse that is already recorded', async () => {
    await insertUse(database, reel, 60);
    const effect = previewUse(await readContext(FIRST_USE_INDEX), createAmount(70));
    expect(effect.causedOveruse).toBeNull();
  });

  test('a new use of 60 m on Monday causes an overuse', async () => {
    const context = getNewUseContext(reel, await readEntries(), { day: MONDAY });
    expect(previewUse(context, createAmount(60)).causedOveruse.availableMm).toBe(190_000);
  });

  test('removing the correction causes an overuse', async () => {
    const effect = previewEntry(await readContext(CORRECTION_INDEX), null);
    expect(effect.causedOveruse.availableMm).toBe(50_000);
  });

  test('moving the correction to Wednesday causes an overuse', async () => {
    const context = await readContext(CORRECTION_INDEX, { day: WEDNESDAY });
    expect(previewEntry(context, context.entry).causedOveruse.availableMm).toBe(50_000);
  });
});
