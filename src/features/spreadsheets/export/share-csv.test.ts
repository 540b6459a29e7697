import Papa from 'papaparse';

import { editMovement, setMovementRemoved } from '@/features/ledger/corrections';
import { createReels } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createMonthRange } from '@/features/movements/filters/date-range';
import { createTestDatabase } from '@test/database';
import { createMemoryFileService } from '@test/memory-file-service';
import { insertKnownReel, insertOffcut, insertUse, updateReelDetails } from '@test/reels';
import { exportCsv } from '@test/spreadsheets';

const JANUARY_31 = new Date(2027, 0, 31, 23, 30).getTime();
const FEBRUARY_1 = new Date(2027, 1, 1).getTime();

let database;
let reel;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(JANUARY_31);
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 100, { name: 'Riser', cableType: 'Cat6' });
});

afterEach(() => jest.restoreAllMocks());

async function exportRecords(kind, request) {
  const { text } = await exportCsv(database, kind, request);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('a German export has a byte-order mark, semicolons and decimal commas', async () => {
  await insertUse(database, reel, 12.5);
  const { text } = await exportCsv(database, 'reels', { language: 'de' });
  expect(text).toMatch(
    /^\ufeffName;Referenz;Kabeltyp;Lagerort;Länge \(m\);.*\r\nRiser;;Cat6;;87,5;/,
  );
});

test('lengths follow the length unit', async () => {
  expect(await exportRecords('reels', { lengthUnit: 'ft' })).toMatchObject([
    { 'Length (ft)': '328.08' },
  ]);
});

test('a clamped use has its delta and its entered length', async () => {
  await insertUse(database, reel, 120, { job: 'Depot', note: '-1 floor' });
  expect((await exportRecords('movements'))[1]).toMatchObject({
    Date: '2027-01-31 23:30:00',
    Movement: 'Used',
    'Change (m)': '-100',
    'Length after (m)': '0',
    'Used (m)': '120',
    Job: 'Depot',
    Note: "'-1 floor",
  });
});

test('a move has both locations', async () => {
  for (const location of ['Yard', 'Van 1'])
    await database.write((transaction) => updateReelDetails(transaction, reel.id, { location }));
  expect((await exportRecords('movements'))[2]).toMatchObject({
    Movement: 'Moved',
    'Moved from': 'Yard',
    'Moved to': 'Van 1',
  });
});

test('an undone use is marked and has no used length', async () => {
  const movement = await insertUse(database, reel, 10);
  await database.write((transaction) => setMovementRemoved(transaction, movement, true));
  expect((await exportRecords('movements'))[1]).toMatchObject({ Undone: 'Yes', 'Used (m)': '' });
});

describe('after a use of 100 m and a return of 40 m on the next day', () => {
  let use;
  beforeEach(async () => {
    use = await insertUse(database, reel, 100, { job: 'Depot' });
    Date.now.mockReturnValue(FEBRUARY_1);
    await insertOffcut(database, use, 40);
  });

  test('the used lengths of the movements add up to 60 m', async () => {
    const records = await exportRecords('movements');
    expect(records.map((record) => record['Used (m)'])).toEqual(['', '100', '-40']);
  });

  test('the return has the present job and the date of its use', async () => {
    await database.write((transaction) => editMovement(transaction, use.sequence, { job: 'Mill' }));
    expect((await exportRecords('movements'))[2]).toMatchObject({
      Date: '2027-01-31 23:30:00',
      Movement: 'Returned offcut',
      Job: 'Mill',
    });
  });

  test('the usage has 60 m', async () => {
    expect(await exportRecords('usage')).toMatchObject([{ 'Used (m)': '60', Uses: '1' }]);
  });
});

describe('with several pages of movements', () => {
  const names = Array.from({ length: 4000 }, (_, index) => `Reel ${index}`);

  beforeEach(() => {
    const measurement = createKnownMeasurement(1000);
    const newReels = names.map((name) => ({ details: { name }, measurement }));
    return database.write((transaction) => createReels(transaction, newReels));
  });

  test('every movement is written once, in order', async () => {
    expect((await exportRecords('movements')).map(({ Reel }) => Reel)).toEqual(['Riser', ...names]);
  });

  test('progress is reported after each page', async () => {
    const onProgress = jest.fn();
    await exportCsv(database, 'movements', { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  });
});

describe('usage', () => {
  const dateRange = createMonthRange(JANUARY_31);

  test('counts only the uses in the date range', async () => {
    await insertUse(database, reel, 10, { job: 'Depot' });
    await insertUse(database, reel, 2.5, { job: 'Depot' });
    Date.now.mockReturnValue(FEBRUARY_1);
    await insertUse(database, reel, 40, { job: 'Depot' });
    expect(await exportRecords('usage', { dateRange })).toMatchObject([
      { Job: 'Depot', 'Cable type': 'Cat6', 'Used (m)': '12.5', Uses: '2' },
    ]);
  });

  test('has the date range in its file name', async () => {
    await insertUse(database, reel, 10);
    const { name } = await exportCsv(database, 'usage', { dateRange });
    expect(name).toBe('cabletally-usage-2027-01-01_2027-01-31.csv');
  });

  test('is not shared when it has no rows', async () => {
    expect(await exportCsv(database, 'usage', { dateRange })).toBeNull();
  });
});

test('an export replaces the earlier file of its kind', async () => {
  const files = createMemoryFileService();
  await exportCsv(database, 'reels', { files });
  Date.now.mockReturnValue(FEBRUARY_1);
  await exportCsv(database, 'reels', { files });
  expect(await files.exports.list()).toEqual(['cabletally-reels-2027-02-01.csv']);
});
