import fc from 'fast-check';

import { NO_NAME_ID } from '@/features/catalog/names';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { recordLength } from '@/features/ledger/ledger';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse, updateReelDetails } from '@test/reels';

import { createMonthRange } from './filters/date-range';
import { listUsage } from './usage';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 400, { cableType: 'NYM-J 3x1.5' });
});
afterEach(() => jest.restoreAllMocks());

function readUsage(dateRange = null, jobId = null) {
  return database.read((session) => listUsage(session, { dateRange, jobId }));
}

function setClock(localTime) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(localTime).getTime());
}

test('spellings of a job and of a cable type are grouped under the first one', async () => {
  const otherReel = await insertKnownReel(database, 100, { cableType: 'nym-j 3×1,5' });
  await insertUse(database, reel, 10, { job: 'mill lane' });
  await insertUse(database, otherReel, 5.5, { job: 'Mill Lane' });
  expect(await readUsage()).toMatchObject([
    {
      job: 'mill lane',
      usedMm: 15_500,
      useCount: 2,
      cableTypes: [{ cableType: 'NYM-J 3x1.5', usedMm: 15_500, useCount: 2 }],
    },
  ]);
});

test('a clamped use counts the entered length', async () => {
  await insertUse(database, reel, 500);
  expect(await readUsage()).toMatchObject([{ usedMm: 500_000 }]);
});

test('a correction does not count', async () => {
  const change = { type: 'corrected', measurement: createKnownMeasurement(300_000) };
  await database.write((transaction) => recordLength(transaction, reel.id, change));
  expect(await readUsage()).toEqual([]);
});

test('a removed use does not count', async () => {
  const movement = await insertUse(database, reel, 10, { job: 'Mill Lane' });
  await database.write((transaction) => setMovementRemoved(transaction, movement, true));
  expect(await readUsage()).toEqual([]);
});

test.each([
  ['editing', (transaction) => updateReelDetails(transaction, reel.id, { cableType: 'Cat6A' })],
  ['deleting', (transaction) => deleteReelRecord(transaction, reel.id)],
])('%s a reel leaves its past usage unchanged', async (_, changeReel) => {
  await insertUse(database, reel, 10);
  await database.write(changeReel);
  expect(await readUsage()).toMatchObject([
    { cableTypes: [{ cableType: 'NYM-J 3x1.5', usedMm: 10_000 }] },
  ]);
});

test('a use at 23:30 on 31 January in New York stays in January', async () => {
  setClock('2027-01-31T23:30');
  await insertUse(database, reel, 10);
  setClock('2027-02-01T00:00');
  await insertUse(database, reel, 7);
  expect(await readUsage(createMonthRange(Date.parse('2027-01-15')))).toMatchObject([
    { usedMm: 10_000 },
  ]);
  expect(await readUsage(createMonthRange(Date.parse('2027-02-15')))).toMatchObject([
    { usedMm: 7000 },
  ]);
});

test('the latest job is first and the uses without a job are last', async () => {
  for (const job of ['Harbour', 'Mill Lane', null]) await insertUse(database, reel, 1, { job });
  expect((await readUsage()).map(({ job }) => job)).toEqual(['Mill Lane', 'Harbour', null]);
});

test('NO_NAME_ID selects the uses without a job', async () => {
  await insertUse(database, reel, 10, { job: 'Mill Lane' });
  await insertUse(database, reel, 3);
  expect(await readUsage(null, NO_NAME_ID)).toMatchObject([{ job: null, usedMm: 3000 }]);
});

test('job totals equal the standing uses in the range, in any clock order', async () => {
  const useArbitrary = fc.record({
    job: fc.constantFrom('', 'a', 'b'),
    lengthM: fc.integer({ min: 1, max: 200 }),
    timestamp: fc.integer({ min: 0, max: 9 }),
    isRemoved: fc.boolean(),
  });
  const dateRange = { from: 3, to: 7 };
  const property = fc.asyncProperty(fc.array(useArbitrary, { maxLength: 15 }), async (uses) => {
    database = await createTestDatabase();
    reel = await insertKnownReel(database, 400);
    const expectedTotals = {};
    for (const { job, lengthM, timestamp, isRemoved } of uses) {
      setClock(timestamp);
      const movement = await insertUse(database, reel, lengthM, { job });
      if (isRemoved)
        await database.write((transaction) => setMovementRemoved(transaction, movement, true));
      else if (timestamp >= dateRange.from && timestamp < dateRange.to) {
        expectedTotals[job] = (expectedTotals[job] ?? 0) + lengthM * 1000;
      }
    }
    const totals = (await readUsage(dateRange)).map(({ job, usedMm }) => [job ?? '', usedMm]);
    expect(Object.fromEntries(totals)).toEqual(expectedTotals);
  });
  await fc.assert(property, { numRuns: 30 });
});
