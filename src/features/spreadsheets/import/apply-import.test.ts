import { setReelArchived } from '@/features/ledger/reel-writes';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertKnownReel, insertUse, readMovements, reloadReel } from '@test/reels';
import { importContent, listAllReels, planContent } from '@test/spreadsheets';

const HEADER = 'Name,Reference,Location,Length (m)\n';

let database;
let reel;

beforeEach(async () => {
  database = await createTestDatabase();
  const details = { name: 'Riser', reference: 'R-1', cableType: 'Cat6', location: 'Van 4' };
  reel = await insertKnownReel(database, 100, details);
});

function createCsv(rowCount, location) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Reel ${index},N-${index},${location},5`,
  );
  return HEADER + rows.join('\n');
}

test('importing the same 200 rows twice gives 200 reels', async () => {
  const emptyDatabase = await createTestDatabase();
  await importContent(emptyDatabase, createCsv(200, 'Store'));
  await importContent(emptyDatabase, createCsv(200, 'Store'));
  expect(await listAllReels(emptyDatabase)).toHaveLength(200);
});

test('adds and updates more rows than one chunk holds', async () => {
  await importContent(database, createCsv(1001, 'Store'));
  await importContent(database, createCsv(1001, 'Site'));
  const reels = await listAllReels(database);
  expect(reels.filter(({ location }) => location === 'Site')).toHaveLength(1001);
});

test('an old sheet does not bring used cable back', async () => {
  await insertUse(database, reel, 30);
  await importContent(database, `${HEADER}Riser,R-1,Store,100`);
  expect(await reloadReel(database, reel)).toMatchObject({
    location: 'Store',
    currentLengthMm: 70_000,
  });
});

test('an old sheet does not bring an archived reel back', async () => {
  await database.write((transaction) => setReelArchived(transaction, reel.id, true));
  await importContent(database, `${HEADER}Riser,R-1,Store,100`);
  expect(await listAllReels(database)).toMatchObject([{ archivedAt: expect.any(Number) }]);
});

test('a selected length is a correction', async () => {
  await importContent(database, `${HEADER}Riser,R-1,Van 4,80`, { selectsAll: true });
  expect((await readMovements(database, reel))[0]).toMatchObject({
    type: 'corrected',
    method: 'import',
    deltaMm: -20_000,
  });
});

test('one row changes both details and a selected length', async () => {
  await importContent(database, `${HEADER}Spur,R-1,Van 4,80`, { selectsAll: true });
  expect(await reloadReel(database, reel)).toMatchObject({ name: 'Spur', currentLengthMm: 80_000 });
});

test('blank cells and missing columns erase nothing', async () => {
  const plan = await planContent(database, `${HEADER},R-1,,`);
  expect(plan).toMatchObject({ matchCount: 1, changes: [] });
});

test('a length that is displayed like the saved one is unchanged', async () => {
  const plan = await planContent(database, `${HEADER}Riser,R-1,Van 4,100.02`);
  expect(plan).toMatchObject({ additions: [], changes: [], problems: [] });
});

test.each([
  ['name', ',,Store,5'],
  ['length', 'Spur,R-2,Store,'],
])('a new reel needs a %s', async (field, row) => {
  const { problems } = await planContent(database, HEADER + row);
  expect(problems).toMatchObject([{ line: 2, code: 'missingValue', field }]);
});

test.each([
  ['cable type', 'D-7,OS2,40', 'OS2'],
  ['reference', 'D-7,,40', 'D-7'],
])('a new reel without a name is named after its %s', async (_, row, name) => {
  const { additions } = await planContent(database, `Drum no,Cable,Length (m)\n${row}`);
  expect(additions).toMatchObject([{ details: { name } }]);
});

test('a row without a name does not rename its reel', async () => {
  expect((await planContent(database, 'Ref,Cable,Length (m)\nR-1,Cat6,100')).changes).toEqual([]);
});

test('both marks are saved', async () => {
  await importContent(database, 'Name,Inner mark (m),Outer mark (m)\nFeeder,20,820');
  expect((await listAllReels(database))[0]).toMatchObject({
    currentLengthMm: 800_000,
    jacketMark: { value: 820, direction: 'descending' },
    innerMark: { value: 20 },
  });
});

describe('reels that share an article number', () => {
  const CONTENT = 'Artikel-Nr.;Bezeichnung;Länge (m)\nA-1;NYM;100\nA-1;NYM;100\nA-1;NYM;40';

  beforeEach(() => importContent(database, CONTENT));

  test('are all added', async () => {
    expect(await listAllReels(database)).toHaveLength(4);
  });

  test('do not change when they are imported again as the same reels', async () => {
    const plan = await planContent(database, CONTENT, 'sameReels');
    expect(plan).toMatchObject({ additions: [], changes: [], problems: [], matchCount: 3 });
  });
});

test('an import is atomic', async () => {
  const content = `${HEADER}Riser,R-1,Store,80\nSpur,R-2,Store,5`;
  await expectAtomic(database, () => importContent(database, content, { selectsAll: true }));
});

test.each(['-', 'n/a'])('the reference %j identifies no reel', async (reference) => {
  await importContent(database, `Name,Reference,Length (m)\nSpur,${reference},120`);
  await importContent(database, `Name,Reference,Length (m)\nTrunk,${reference},80`);
  expect(await listAllReels(database)).toMatchObject([
    { name: 'Riser' },
    { name: 'Spur' },
    { name: 'Trunk' },
  ]);
});
