// The fixtures stand for data on users' devices. Never regenerate one of a released version.
import { unzipSync, zipSync } from 'fflate';

import { setMovementRemoved } from '@/features/ledger/corrections';
import { entitlementCache } from '@/features/premium/entitlement';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import { readSettings } from '@/features/settings/settings';
import { writeFile } from '@/utils/files/file-service';

import {
  createBackupBytes,
  createDevice,
  editLastRow,
  getRejectionReason,
  MANIFEST_NAME,
  readUserData,
  restoreBytes,
  restoreSnapshot,
} from './backup';
import { readCuts } from './cut-plan';
import { createTestDatabase } from './database';
import expectedRows from './fixtures/expected-rows-v1.json';
import { createMemoryFileService } from './memory-file-service';
import { insertReelA, reloadReel } from './reels';
import { readFixture } from './version-1';

const FEEDER_REEL = { id: '00000000-0000-4000-8000-000000000002' };

// Where the current schema holds the values of version 1.
const COLUMN_EXPRESSIONS = {
  cable_type: '(SELECT name FROM cable_types WHERE id = cable_type_id)',
  location: '(SELECT name FROM locations WHERE id = location_id)',
  job: '(SELECT name FROM jobs WHERE id = job_id)',
  undone_at: 'removed_at',
  entered_mm: "CASE type WHEN 'used' THEN entered_mm END",
};
const TABLE_EXPRESSIONS = {
  stock_minimums: '(SELECT id AS cable_type_id, minimum_mm FROM cable_types WHERE minimum_mm)',
  cut_plans: `(SELECT DISTINCT 1 AS id, job_id, cable_type_id, location_id, slack_percent, slack_mm
    FROM cut_runs JOIN jobs ON jobs.id = job_id)`,
};
/** `planned_reels` held copies of the reels' names and lengths. */
const USER_TABLES = Object.entries(expectedRows).filter(([name]) => name !== 'planned_reels');

/** Keys, undo data and the state of a plan are derived, and a restore renames photos. */
function isReplacedColumn(tableName, columnName) {
  if (tableName === 'movements' && columnName === 'outer_diameter_mm') return true;
  return /_key$|^previous_state$|^planned_at$|^photo_file_name$/.test(columnName);
}

function openDatabaseFixture() {
  return createTestDatabase(readFixture('database-v1.sqlite'));
}

async function restoreBackupFixture() {
  const device = await createDevice();
  await restoreBytes(device, readFixture('backup-v1.zip'));
  return device;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', async () => (await restoreBackupFixture()).database],
])('the version 1 %s', (_, openFixture) => {
  let database;

  beforeEach(async () => {
    database = await openFixture();
  });

  test.each(USER_TABLES)('holds every row of %s', async (tableName, rows) => {
    const columnNames = Object.keys(rows[0]).filter((name) => !isReplacedColumn(tableName, name));
    const expressions = columnNames.map((name) => COLUMN_EXPRESSIONS[name] ?? name);

    const actualRows = await database.connection.execute(
      `SELECT ${expressions.join()} FROM ${TABLE_EXPRESSIONS[tableName] ?? tableName} ORDER BY 1`,
    );

    expect(actualRows).toEqual(rows.map((row) => columnNames.map((name) => row[name])));
  });

  test('has readable settings', async () => {
    expect(await database.read(readSettings)).toEqual({
      defaultFillCoefficient: 0.8,
      defaultUnit: 'in',
      lengthUnit: 'ft',
      theme: 'dark',
      language: 'fr',
      lastUnits: { width: 'cm' },
    });
  });

  test("has its plan on the plan's job, with the pending cuts rounded up to 362.6 ft", async () => {
    expect(await readCuts(database, 'Pump house')).toMatchObject([
      { lengthMm: 110_500, reelId: FEEDER_REEL.id, useSequence: 9, flaw: null },
      { lengthMm: 110_520.48, reelId: FEEDER_REEL.id, useSequence: null },
      { lengthMm: 110_520.48, reelId: null, useSequence: null },
    ]);
  });

  test('can undo its last use', async () => {
    await database.write((transaction) =>
      setMovementRemoved(transaction, { reelId: FEEDER_REEL.id, sequence: 9 }, true),
    );

    expect(await reloadReel(database, FEEDER_REEL)).toMatchObject({
      name: 'Câble feeder',
      currentLengthMm: 400_000,
      jacketMark: { value: 1071, unit: 'm', direction: 'ascending' },
    });
  });
});

test('the version 1 database names the photo file', async () => {
  const reel = await reloadReel(await openDatabaseFixture(), FEEDER_REEL);

  expect(reel.photoFileName).toBe('feeder.jpg');
});

test('the version 1 database holds the cached entitlement', async () => {
  const database = await openDatabaseFixture();

  expect(await database.read(entitlementCache.read)).toEqual({
    isPremium: true,
    productId: 'annual',
    expiresAt: 1_830_000_000_000,
    inTrial: false,
    checkedAt: 1_799_401_500_000,
  });
});

test('the version 1 backup restores the photo', async () => {
  const { database, files } = await restoreBackupFixture();

  const photo = await files.photos.open((await reloadReel(database, FEEDER_REEL)).photoFileName);

  expect(await photo.read(0, photo.size)).toEqual(readFixture('photo.jpg'));
});

test('the version 1 backup restores after it was zipped again inside a directory', async () => {
  const device = await createDevice();
  const bytes = zipSync({
    __MACOSX: { Sauvegardé: { [`._${MANIFEST_NAME}`]: Uint8Array.of(0) } },
    Sauvegardé: unzipSync(readFixture('backup-v1.zip')),
  });

  await restoreBytes(device, bytes);

  expect(await readUserData(device)).toEqual(await readUserData(await restoreBackupFixture()));
});

test('a restore that was made in version 1 can be taken back', async () => {
  const device = await createDevice();
  const snapshot = { fileName: 'snapshot.zip', createdAt: 0 };
  await writeFile(device.files.snapshots, snapshot.fileName, readFixture('backup-v1.zip'));
  await device.database.write((transaction) => currentSnapshot.write(transaction, snapshot));

  await restoreSnapshot(device);

  expect(await readUserData(device)).toEqual(await readUserData(await restoreBackupFixture()));
});

test('a version 1 backup with every kind of movement is valid', async () => {
  expect(await getRejectionReason(readFixture('history-v1.zip'))).toBeNull();
});

test.each([
  ['reels', 'current_length_mm', 1],
  ['reels', 'jacket_mark', { value: 'ten' }],
  ['planned_cuts', 'run_id', 99],
])('a version 1 backup whose %s.%s is %j is rejected', async (tableName, columnName, value) => {
  const bytes = editLastRow(readFixture('backup-v1.zip'), tableName, columnName, value);

  expect(await getRejectionReason(bytes)).toBe('invalidData');
});

test('a number that the migration gave is not reused after a restore', async () => {
  const device = { database: await openDatabaseFixture(), files: createMemoryFileService() };
  const [[lastNumber]] = await device.database.connection.execute('SELECT max(number) FROM reels');
  await restoreBytes(device, await createBackupBytes(await createDevice()));

  const reel = await insertReelA(device.database);

  expect(reel.number).toBeGreaterThan(lastNumber);
});
