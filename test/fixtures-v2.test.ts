// The fixtures stand for data on users' devices. Never regenerate one of a released version.
import { createDevice, restoreBytes } from './backup';
import { readCuts } from './cut-plan';
import { createTestDatabase } from './database';
import expectedTables from './fixtures/expected-rows-v2.json';
import { readJobTotals } from './reels';
import { readFixture } from './version-1';

async function restoreBackupFixture() {
  const device = await createDevice();
  await restoreBytes(device, readFixture('backup-v2.zip'));
  return device;
}

describe.each([
  ['database', () => createTestDatabase(readFixture('database-v2.sqlite'))],
  ['backup', async () => (await restoreBackupFixture()).database],
])('the version 2 %s', (_, openFixture) => {
  let database;

  beforeAll(async () => {
    database = await openFixture();
  });

  test.each(Object.entries(expectedTables))(
    'holds every row of %s',
    async (tableName, { columns, rows }) => {
      // A restore renames photos.
      const isCompared = (_value, index) => columns[index] !== 'photo_file_name';

      const actualRows = await database.connection.execute(
        `SELECT ${columns.filter(isCompared).join()} FROM ${tableName} ORDER BY 1`,
      );

      expect(actualRows).toEqual(rows.map((row) => row.filter(isCompared)));
    },
  );

  test('has the totals of its jobs, without the removed use and the returned offcut', async () => {
    expect(await readJobTotals(database)).toEqual({ 'Pump house': 140, 'Mill Lane': 46.3 });
  });

  test('has a done cut, a pending cut and a cut without a reel', async () => {
    expect(await readCuts(database)).toMatchObject([
      { lengthMm: 26_300, useSequence: expect.any(Number) },
      { lengthMm: 26_300, useSequence: null, reelId: expect.any(String) },
      { lengthMm: 157_500, useSequence: null, reelId: null },
    ]);
  });
});

test('the version 2 backup restores the photo', async () => {
  const { database, files } = await restoreBackupFixture();
  const [[fileName]] = await database.connection.execute(
    'SELECT photo_file_name FROM reels WHERE number = 1',
  );

  const photo = await files.photos.open(fileName);

  expect(await photo.read(0, photo.size)).toEqual(readFixture('photo.jpg'));
});
