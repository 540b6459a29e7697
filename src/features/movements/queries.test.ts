import fc from 'fast-check';

import { NO_NAME_ID } from '@/features/catalog/names';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { PAGE_SIZE } from '@/utils/database/paging';
import { movements } from '@/utils/database/schema/movements';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse, updateReelDetails } from '@test/reels';

import { listLoggedReels, listMovements } from './queries';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 1000, { name: 'Feeder' });
});
afterEach(() => jest.restoreAllMocks());

async function readAllPages(filter, lastRow = null) {
  const page = await database.read((session) => listMovements(session, filter, lastRow));
  return page.length < PAGE_SIZE ? page : [...page, ...(await readAllPages(filter, page.at(-1)))];
}

test('every filter combination pages by sequence, in any clock order', async () => {
  const otherReel = await insertKnownReel(database, 1000);
  for (let index = 0; index < 3 * PAGE_SIZE; index += 1) {
    jest.spyOn(Date, 'now').mockReturnValue((index * 37) % 100);
    await insertUse(database, index % 4 ? reel : otherReel, 1, {
      job: ['a', 'b', null][index % 3],
    });
  }
  const allMovements = (
    await database.read((session) => session.select().from(movements))
  ).reverse();
  const filterArbitrary = fc.record({
    reelId: fc.constantFrom(null, reel.id, otherReel.id),
    type: fc.constantFrom(null, 'used', 'created'),
    jobId: fc.constantFrom(null, NO_NAME_ID, 1),
    dateRange: fc.constantFrom(
      null,
      { from: 5, to: 95 },
      { from: 40, to: 41 },
      { from: 200, to: 300 },
    ),
  });
  const property = fc.asyncProperty(filterArbitrary, async (filter) => {
    const { reelId, type, jobId, dateRange } = filter;
    const expectedIds = allMovements
      .filter((row) => reelId === null || row.reelId === reelId)
      .filter((row) => type === null || row.type === type)
      .filter(
        (row) => jobId === null || ((row.jobId ?? NO_NAME_ID) === jobId && row.type === 'used'),
      )
      .filter(
        (row) => !dateRange || (row.createdAt >= dateRange.from && row.createdAt < dateRange.to),
      )
      .map(({ id }) => id);
    expect((await readAllPages(filter)).map(({ id }) => id)).toEqual(expectedIds);
  });
  await fc.assert(property, { numRuns: 200 });
});

test.each([
  [{ reelId: 'id', jobId: NO_NAME_ID, type: 'used' }, 'INDEX movements_by_reel'],
  [{ jobId: 1, type: 'used' }, 'INDEX movements_by_job'],
  [{ type: 'duplicated' }, 'INDEX movements_by_type'],
  [{}, 'INDEX movements_by_position'],
])('filter %j with dates seeks %s and does not sort', async (filter, expectedIndex) => {
  const execute = jest.spyOn(database.connection, 'execute');
  await readAllPages({ ...filter, dateRange: { from: 0, to: 1 } });
  const [sql, parameters] = execute.mock.lastCall;
  const plan = String(await database.connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters));
  expect(plan).toContain(`SEARCH movements USING ${expectedIndex}`);
  expect(plan).not.toContain('TEMP B-TREE');
});

test('a removed movement stays listed', async () => {
  const movement = await insertUse(database, reel, 10);
  await database.write((transaction) => setMovementRemoved(transaction, movement, true));
  expect(await readAllPages({ type: 'used' })).toMatchObject([{ removedAt: expect.any(Number) }]);
});

test('the movements of a deleted reel keep its name', async () => {
  await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  expect(await readAllPages({})).toMatchObject([{ reelName: 'Feeder', isReelDeleted: true }]);
});

test('the reel filter lists archived reels, then deleted ones by their last name', async () => {
  const archivedReel = await insertKnownReel(database, 10, {
    name: 'Yard spare',
    reference: 'DR-1',
  });
  await database.write((transaction) => setReelArchived(transaction, archivedReel.id, true));
  await database.write((transaction) =>
    updateReelDetails(transaction, reel.id, { name: 'Renamed' }),
  );
  await insertUse(database, reel, 10);
  await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  expect(await database.read(listLoggedReels)).toEqual([
    { id: archivedReel.id, name: 'Yard spare', number: 2, details: ['DR-1'], isDeleted: false },
    { id: reel.id, name: 'Renamed', number: 1, details: [], isDeleted: true },
  ]);
});
