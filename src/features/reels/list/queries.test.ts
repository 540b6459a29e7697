import { markReelViewed } from '@/features/ledger/reel-records';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse } from '@test/reels';

import { listRecentReels, listReels, REEL_SORTS } from './queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
});
afterEach(() => jest.restoreAllMocks());

const readPage = (filter, lastRow = null) =>
  database.read((session) => listReels(session, { search: '', sort: 'name', ...filter }, lastRow));
const getNames = (reels) => reels.map(({ name }) => name);

test.each([
  ['cable', ['Câble']],
  ['3x1.5', ['Câble']],
  ['3 x 1,', ['Câble']],
  ['nym CABLE', ['Câble']],
  ['0731', ['a_b']],
  ['%', ['50% left']],
  ['_', ['a_b']],
  ["' OR 1=1 --", []],
])('searching "%s" finds %j', async (search, expectedNames) => {
  await insertKnownReel(database, 1, { name: 'Câble', cableType: 'NYM-J 3×1,5' });
  await insertKnownReel(database, 1, { name: '50% left' });
  await insertKnownReel(database, 1, { name: 'a_b', reference: '00731' });
  expect(getNames(await readPage({ search }))).toEqual(expectedNames);
});

test.each([
  ['name', ['Écran', 'reel 2', 'Reel 10']],
  ['length', ['Reel 10', 'Écran', 'reel 2']],
  ['updated', ['reel 2', 'Écran', 'Reel 10']],
])('sorting by %s gives %j', async (sort, expectedNames) => {
  const firstReel = await insertKnownReel(database, 10, { name: 'reel 2' });
  await insertKnownReel(database, 30, { name: 'Reel 10' });
  await insertKnownReel(database, 20, { name: 'Écran' });
  await insertUse(database, firstReel, 1);
  expect(getNames(await readPage({ sort }))).toEqual(expectedNames);
});

test.each(REEL_SORTS)('paging by %s returns each of 70 identical reels once', async (sort) => {
  const expectedIds = [];
  for (let index = 0; index < 70; index += 1)
    expectedIds.push((await insertKnownReel(database, 1)).id);
  const firstPage = await readPage({ sort });
  const secondPage = await readPage({ sort }, firstPage.at(-1));
  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

test('the recent reels are the last five viewed', async () => {
  const reels = [];
  for (const name of 'ABCDEFG') reels.push(await insertKnownReel(database, 1, { name }));
  for (const index of [5, 4, 0, 3, 1, 2])
    await database.write((transaction) => markReelViewed(transaction, reels[index].id));
  expect(getNames(await database.read(listRecentReels))).toEqual([...'CBDAE']);
});
