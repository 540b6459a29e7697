import { entitlementCache } from '@/features/premium/entitlement';
import { removeUnreferencedPhotos } from '@/features/reels/photos/photo-files';
import {
  createBackupBytes,
  createPopulatedDevice,
  editArchive,
  editLastRow,
  insertPhotoReel,
  PHOTO_BYTES,
  readUserData,
  restoreBytes,
  restoreSnapshot,
  restoreStagedBackup,
  stageBytes,
} from '@test/backup';
import { dumpDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';

import { removeStaleFiles } from './cleanup';

const GENERATED_PHOTO_NAME = expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/);

let source;
let bytes;
let target;

beforeAll(async () => {
  source = await createPopulatedDevice('Source reel');
  await insertPhotoReel(source, 'Second source reel');
  bytes = await createBackupBytes(source);
});

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  target = await createPopulatedDevice('Target reel', Uint8Array.of(9, 9, 9));
});

afterEach(() => jest.restoreAllMocks());

function readSchema() {
  return target.database.connection.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

async function readTargetState() {
  return {
    schema: await readSchema(),
    tables: await dumpDatabase(target.database),
    // Jest compares strings much faster than byte arrays.
    files: [...target.files.bytesByUri].map(([uri, content]) => [
      uri,
      Buffer.from(content).toString('base64'),
    ]),
  };
}

async function readPhotoNames() {
  const sql = 'SELECT photo_file_name FROM reels ORDER BY rowid';
  return (await target.database.connection.execute(sql)).flat();
}

/** Returns the target with a file service whose create, write or close call at `callIndex` fails. */
function injectFileFailure(callIndex) {
  let callCount = 0;
  function countCall() {
    callCount += 1;
    if (callCount === callIndex + 1) throw new Error('Injected file failure');
  }
  const wrapStore = (store) => ({
    ...store,
    async create(name) {
      const file = await store.create(name);
      countCall();
      return {
        write: (chunk) => file.write(chunk).then(countCall),
        close: () => file.close().then(countCall),
      };
    },
  });
  const { database, files } = target;
  return {
    database,
    files: { ...files, photos: wrapStore(files.photos), snapshots: wrapStore(files.snapshots) },
  };
}

/** Returns the target with a file service that cannot remove files, as if the process had ended. */
function disableCleanup() {
  const remove = () => Promise.reject(new Error('Injected removal failure'));
  const { database, files } = target;
  return {
    database,
    files: {
      ...files,
      photos: { ...files.photos, remove },
      snapshots: { ...files.snapshots, remove },
    },
  };
}

async function runStartupCleanup() {
  await removeStaleFiles(target.database, target.files);
  await removeUnreferencedPhotos(target.database, target.files.photos);
}

describe('a failure', () => {
  beforeEach(async () => {
    await restoreBytes(target, await createBackupBytes(target));
    await runStartupCleanup();
  });

  test('of any SQL statement leaves the rows, the photos and the snapshot unchanged', async () => {
    const backup = await stageBytes(bytes);

    await expectAtomic(target.database, () => restoreStagedBackup(target, backup), readTargetState);
  });

  test('of any file operation leaves the rows, the photos and the snapshot unchanged', async () => {
    const initialState = await readTargetState();
    const backup = await stageBytes(bytes);

    for (let callIndex = 0; ; callIndex += 1) {
      const error = await restoreStagedBackup(injectFileFailure(callIndex), backup).catch(
        (reason) => reason,
      );
      if (!error) break;
      expect(error.message).toBe('Injected file failure');
      expect(await readTargetState()).toEqual(initialState);
    }

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  test('caused by a file that changed after validation leaves everything unchanged', async () => {
    const initialState = await readTargetState();
    const changingBytes = bytes.slice();
    const backup = await stageBytes(changingBytes);
    changingBytes[Buffer.from(bytes).lastIndexOf(PHOTO_BYTES)] ^= 0xff;

    const restore = restoreStagedBackup(target, backup);

    await expect(restore).rejects.toMatchObject({ reason: 'corrupt' });
    expect(await readTargetState()).toEqual(initialState);
  });

  test('that ends the process before the commit is cleaned up at startup', async () => {
    const initialState = await readTargetState();
    const backup = { ...(await stageBytes(bytes)), databasePath: ':memory:' };
    await expect(restoreStagedBackup(disableCleanup(), backup)).rejects.toThrow('no such table');
    expect(await target.files.photos.list()).toHaveLength(3);

    await runStartupCleanup();

    expect(await readTargetState()).toEqual(initialState);
  });

  test('that ends the process after the commit is cleaned up at startup', async () => {
    await restoreBytes(disableCleanup(), bytes);

    await runStartupCleanup();

    expect(await target.files.photos.list()).toEqual(await readPhotoNames());
    expect(await target.files.snapshots.list()).toHaveLength(1);
  });
});

test('a restore keeps the indexes', async () => {
  const expectedSchema = await readSchema();

  await restoreBytes(target, bytes);

  expect(await readSchema()).toEqual(expectedSchema);
});

test("a restore keeps the device's entitlement", async () => {
  const entitlement = { isPremium: true, productId: 'annual' };
  await target.database.write((transaction) => entitlementCache.write(transaction, entitlement));

  await restoreBytes(target, bytes);

  expect(await target.database.read(entitlementCache.read)).toEqual(entitlement);
});

test('a restore removes the replaced photos and the previous snapshot', async () => {
  await restoreBytes(target, bytes);
  await restoreBytes(target, bytes);

  expect(await target.files.photos.list()).toEqual(await readPhotoNames());
  expect(await target.files.snapshots.list()).toHaveLength(1);
});

test('an entry with a path in its name is not written', async () => {
  const editedBytes = editArchive(bytes, (entries) => {
    entries['photos/../../SQLite/cabletally.db'] = Uint8Array.of(1);
  });

  await restoreBytes(target, editedBytes);

  expect(await target.files.photos.list()).toEqual([GENERATED_PHOTO_NAME, GENERATED_PHOTO_NAME]);
});

test('a photo file name in a row is replaced by a generated name', async () => {
  await restoreBytes(target, editLastRow(bytes, 'reels', 'photo_file_name', '../cabletally.db'));

  expect(await readPhotoNames()).toEqual([GENERATED_PHOTO_NAME, GENERATED_PHOTO_NAME]);
});

test('a photo file name without a photo in the archive is cleared', async () => {
  await insertPhotoReel(target, 'Second target reel');
  await target.files.photos.remove('Target reel.jpg');

  await restoreBytes(target, await createBackupBytes(target));

  expect(await readPhotoNames()).toEqual([null, GENERATED_PHOTO_NAME]);
});

describe('restoring the snapshot', () => {
  test('returns the replaced data', async () => {
    const expectedData = await readUserData(target);
    await restoreBytes(target, bytes);

    await restoreSnapshot(target);

    expect(await readUserData(target)).toEqual(expectedData);
  });

  test('keeps what it replaces, including changes made since the restore', async () => {
    await restoreBytes(target, bytes);
    await insertPhotoReel(target, 'Later reel');
    const expectedData = await readUserData(target);
    await restoreSnapshot(target);

    await restoreSnapshot(target);

    expect(await readUserData(target)).toEqual(expectedData);
  });

  test('returns replaced data that would fail validation', async () => {
    await target.database.connection.execute('UPDATE reels SET current_length_mm = 1');
    const expectedData = await readUserData(target);
    await restoreBytes(target, bytes);

    await restoreSnapshot(target);

    expect(await readUserData(target)).toEqual(expectedData);
  });
});
