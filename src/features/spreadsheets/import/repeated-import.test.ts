import { mergeNames, renameName } from '@/features/catalog/name-changes';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { createTestDatabase } from '@test/database';
import { updateReelDetails } from '@test/reels';
import { importContent, listAllReels, planContent } from '@test/spreadsheets';

const SHEET = [
  'Reference,Cable type,Location,Length (m),Archived',
  'T-1,Cat6,Yard,100,',
  'T-2,Cta6,Van 1,50,',
].join('\n');

let database;
let firstReel;
let secondReel;
beforeEach(async () => {
  database = await createTestDatabase();
  await importContent(database, SHEET);
  [firstReel, secondReel] = await listAllReels(database);
});

function editFirstReel(details) {
  return database.write((transaction) => updateReelDetails(transaction, firstReel.id, details));
}

function mergeCableTypes() {
  return database.write((transaction) =>
    mergeNames(transaction, 'cableType', secondReel.cableTypeId, firstReel.cableTypeId),
  );
}

function renameYard() {
  return database.write((transaction) =>
    renameName(transaction, 'location', firstReel.locationId, 'Depot'),
  );
}

function archiveFirstReel() {
  return database.write((transaction) => setReelArchived(transaction, firstReel.id, true));
}

test.each([
  ['a move', () => editFirstReel({ location: 'Van 1' }), 'location'],
  ['a change of cable type', () => editFirstReel({ cableType: 'Cat7' }), 'cableType'],
  ['a merge of cable types', mergeCableTypes, 'cableType'],
  ['a rename of a location', renameYard, 'location'],
  ['archiving', archiveFirstReel, 'archived'],
])('a change by an undated sheet that reverts %s is outdated', async (_, changeStock, field) => {
  await changeStock();
  const { changes } = await planContent(database, SHEET);
  expect(changes).toMatchObject([{ field, isOutdated: true }]);
});

describe('the note of an undated row', () => {
  const sheet = 'Reference,Note,Length (m)\nT-1,New,100';

  test('is outdated if it would replace a saved one', async () => {
    await editFirstReel({ note: 'Damaged at 40 m' });
    const { changes } = await planContent(database, sheet);
    expect(changes).toMatchObject([{ field: 'note', isOutdated: true }]);
  });

  test('is not outdated if the reel has none', async () => {
    const { changes } = await planContent(database, sheet);
    expect(changes).toMatchObject([{ field: 'note', isOutdated: false }]);
  });
});

test('a location that the reel never had is not outdated', async () => {
  await editFirstReel({ location: 'Van 1' });
  const { changes } = await planContent(database, SHEET.replace('Yard', 'Van 2'));
  expect(changes).toMatchObject([{ field: 'location', isOutdated: false }]);
});

test('a move from a renamed location to an existing one is not outdated', async () => {
  await renameYard();
  const { changes } = await planContent(database, SHEET.replace('Yard', 'Van 1'));
  expect(changes).toMatchObject([{ field: 'location', isOutdated: false }]);
});

test('a row without a reference matches the reel that a merge renamed', async () => {
  await mergeCableTypes();
  const plan = await planContent(database, 'Cable type,Length (m)\nCta6,50', 'sameReels');
  expect(plan).toMatchObject({ additions: [], matchCount: 1 });
});
