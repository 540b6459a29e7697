import { renameName } from '@/features/catalog/name-changes';
import { undoBatch } from '@/features/ledger/batches';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { createTestDatabase } from '@test/database';
import {
  insertKnownReel,
  insertReelA,
  insertUse,
  reloadReel,
  updateReelDetails,
} from '@test/reels';
import { exportCsv, importContent, listAllReels, planContent } from '@test/spreadsheets';

import { listPastImports } from './past-imports';

let database;
let riser;
let trunk;

/** Exports the reels, then lets a minute pass. */
async function exportReels() {
  const { text } = await exportCsv(database, 'reels');
  Date.now.mockReturnValue(Date.now() + 60_000);
  return text;
}

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 2, 4, 14, 5, 30).getTime());
  database = await createTestDatabase();
  riser = await insertReelA(database, { name: 'Riser', location: 'Yard' });
  trunk = await insertKnownReel(database, 100, { name: 'Trunk', location: 'Van 4' });
});

afterEach(() => jest.restoreAllMocks());

describe('after a rename in the app', () => {
  let text;
  beforeEach(async () => {
    text = (await exportReels()).replace('Van 4', 'Store');
    await database.write((transaction) =>
      updateReelDetails(transaction, riser.id, { name: 'Spur' }),
    );
  });

  test('the rename stays and the edit in the file applies', async () => {
    await importContent(database, text);
    expect(await listAllReels(database)).toMatchObject([{ name: 'Spur' }, { location: 'Store' }]);
  });

  test('the old name can be selected', async () => {
    await importContent(database, text, { selectsAll: true });
    expect((await reloadReel(database, riser)).name).toBe('Riser');
  });
});

test('a location that was renamed after the export keeps its new name', async () => {
  const text = await exportReels();
  await database.write((transaction) =>
    renameName(transaction, 'location', trunk.locationId, 'Transit'),
  );
  await importContent(database, text);
  expect((await reloadReel(database, trunk)).location).toBe('Transit');
});

test('an edited length is a known length', async () => {
  await importContent(database, (await exportReels()).replace(',471,', ',40,'), {
    selectsAll: true,
  });
  expect(await reloadReel(database, riser)).toMatchObject({
    currentLengthMm: 40_000,
    marginBelowMm: 0,
    marginAboveMm: 0,
  });
});

describe('on a device that lacks the reel', () => {
  async function importRiserLength(lengthText) {
    const otherDatabase = await createTestDatabase();
    await importContent(
      otherDatabase,
      (await exportReels()).replace(',470.75,', `,${lengthText},`),
    );
    return reloadReel(otherDatabase, riser);
  }

  beforeEach(() => insertUse(database, riser, 0.25));

  test('an edited length is a known length', async () => {
    expect(await importRiserLength('40')).toMatchObject({ marginBelowMm: 0, marginAboveMm: 0 });
  });

  test('a rounded length keeps its margins', async () => {
    expect(await importRiserLength('471')).toMatchObject({
      currentLengthMm: 471_000,
      marginBelowMm: 71_000,
    });
  });
});

test('a newer estimate from another device keeps its margins', async () => {
  const text = (await exportReels())
    .replace('471,71,29,2027-03-04', '200,30,12,2027-03-09')
    .replace(/,471$/m, ',200');
  await importContent(database, text, { selectsAll: true });
  expect(await reloadReel(database, riser)).toMatchObject({
    marginBelowMm: 30_000,
    marginAboveMm: 12_000,
  });
});

test('a filled Archived cell archives the reel', async () => {
  await importContent(database, (await exportReels()).replace(`,,${trunk.id}`, `,x,${trunk.id}`));
  expect((await reloadReel(database, trunk)).archivedAt).not.toBeNull();
});

test('a cleared Archived cell restores the reel', async () => {
  await database.write((transaction) => setReelArchived(transaction, trunk.id, true));
  await importContent(database, (await exportReels()).replace(',Yes,', ',,'));
  expect((await reloadReel(database, trunk)).archivedAt).toBeNull();
});

test('a reel that was archived after the export stays archived', async () => {
  const text = await exportReels();
  await database.write((transaction) => setReelArchived(transaction, trunk.id, true));
  await importContent(database, text);
  expect((await reloadReel(database, trunk)).archivedAt).not.toBeNull();
});

test('another spelling of a location is no change', async () => {
  const plan = await planContent(database, (await exportReels()).replace('Van 4', 'VAN 4'));
  expect(plan.changes).toEqual([]);
});

describe('an import that adds one reel and changes another', () => {
  let batchId;
  beforeEach(async () => {
    const text = `${(await exportReels()).replace('Trunk,,,Van 4,100', 'Tail,,,Store,60')}Spur,,,,5`;
    batchId = await importContent(database, text, { selectsAll: true });
  });

  test('is listed with its number of reels', async () => {
    expect(await database.read(listPastImports)).toMatchObject([{ batchId, reelCount: 2 }]);
  });

  test('is undone as a whole', async () => {
    await database.write((transaction) => undoBatch(transaction, batchId));
    expect(await listAllReels(database)).toMatchObject([
      { name: 'Riser' },
      { name: 'Trunk', location: 'Van 4', currentLengthMm: 100_000 },
    ]);
  });

  test('is no longer listed once it is undone', async () => {
    await database.write((transaction) => undoBatch(transaction, batchId));
    expect(await database.read(listPastImports)).toEqual([]);
  });
});
