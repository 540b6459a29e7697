import { markReelViewed } from '@/features/ledger/reel-records';
import { createReels } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { PAGE_SIZE } from '@/utils/database/paging';
import { en } from '@/utils/i18n/locales/en';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse } from '@test/reels';

import { listRecentReels, listReelIds, listReels, REEL_SORTS } from './queries';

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

test.each([
  ['red', ['Live']],
  ['ROUGE', ['Live']],
  ['gray', ['Neutral']],
  ['green yel', ['Earth']],
  ['thhn red', ['Live']],
  ['cracked', ['Earth']],
])('searching the color or note "%s" finds %j', async (search, expectedNames) => {
  await insertKnownReel(database, 1, { name: 'Live', cableType: 'THHN 12', color: 'red' });
  await insertKnownReel(database, 1, { name: 'Neutral', cableType: 'THHN 12', color: 'grey' });
  await insertKnownReel(database, 1, { name: 'Earth', color: 'greenYellow', note: 'Cracked' });
  expect(getNames(await readPage({ search, colorNames: en.reels.colors }))).toEqual(expectedNames);
});

describe('with 120 reels of one length and time, named "B 17" and "A 17" in turn', () => {
  const NUMBERS = Array.from({ length: 120 }, (_, index) => index + 1);
  const isEven = (number) => number % 2 === 0;
  const NUMBERS_BY_NAME = [
    ...NUMBERS.filter(isEven),
    ...NUMBERS.filter((number) => !isEven(number)),
  ];

  beforeEach(() => {
    const newReels = NUMBERS.map((number) => ({
      details: { name: isEven(number) ? 'A 17' : 'B 17' },
      measurement: createKnownMeasurement(1000),
    }));
    return database.write((transaction) => createReels(transaction, newReels));
  });

  async function readAllNumbers(filter, lastRow = null) {
    const page = await readPage(filter, lastRow);
    const laterNumbers = page.length < PAGE_SIZE ? [] : await readAllNumbers(filter, page.at(-1));
    return [...page.map(({ number }) => number), ...laterNumbers];
  }

  test.each(REEL_SORTS)('ties by %s fall back on name and number, across pages', async (sort) => {
    expect(await readAllNumbers({ sort })).toEqual(NUMBERS_BY_NAME);
  });

  test('searching 17 puts reel 17 first, and lists it once', async () => {
    expect(await readAllNumbers({ search: '17' })).toEqual([
      17,
      ...NUMBERS_BY_NAME.filter((number) => number !== 17),
    ]);
  });

  test('searching #17 finds only reel 17', async () => {
    expect(await readAllNumbers({ search: '#17' })).toEqual([17]);
  });

  test('the ids of a search cover all its pages', async () => {
    expect(await database.read((session) => listReelIds(session, { search: 'a' }))).toHaveLength(
      60,
    );
  });
});

test('the recent reels are the last five viewed', async () => {
  const reels = [];
  for (const name of 'ABCDEFG') reels.push(await insertKnownReel(database, 1, { name }));
  for (const index of [5, 4, 0, 3, 1, 2])
    await database.write((transaction) => markReelViewed(transaction, reels[index].id));
  expect(getNames(await database.read(listRecentReels))).toEqual([...'CBDAE']);
});
