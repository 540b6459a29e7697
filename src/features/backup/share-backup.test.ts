import { strFromU8, unzipSync } from 'fflate';

import { entitlementCache } from '@/features/premium/entitlement';
import { lastBackupTime } from '@/features/settings/last-backup';
import { writeFile } from '@/utils/files/file-service';
import {
  createBackupBytes,
  createPopulatedDevice,
  ignoreProgress,
  insertPhotoReel,
  stageBytes,
} from '@test/backup';
import { insertUse } from '@test/reels';

import { countBackupContents } from './contents';
import { shareBackup } from './share-backup';

const BACKUP_TIME = new Date(2027, 0, 31, 23, 30).getTime();

let device;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(BACKUP_TIME);
  device = await createPopulatedDevice();
});

afterEach(() => jest.restoreAllMocks());

async function countContents(bytes) {
  return countBackupContents((await stageBytes(bytes)).manifest);
}

test('the shared file is named after the local time', async () => {
  await createBackupBytes(device);

  expect(device.files.sharedFiles[0].name).toBe('cabletally-backup-2027-01-31-2330.zip');
});

test('the time of the backup is recorded', async () => {
  await createBackupBytes(device);

  expect(await device.database.read(lastBackupTime.read)).toBe(BACKUP_TIME);
});

test('no time is recorded when sharing fails', async () => {
  jest.spyOn(device.files, 'shareExport').mockRejectedValue(new Error('Sharing is unavailable'));

  await expect(createBackupBytes(device)).rejects.toThrow('Sharing is unavailable');
  expect(await device.database.read(lastBackupTime.read)).toBeNull();
});

test('the entitlement is not in the backup', async () => {
  await device.database.write((transaction) =>
    entitlementCache.write(transaction, { isPremium: true, productId: 'annual' }),
  );

  const entries = Object.values(unzipSync(await createBackupBytes(device)));

  expect(entries.map((entry) => strFromU8(entry)).join()).not.toMatch(/premium|annual/i);
});

test('a reel whose photo file is missing is backed up without it', async () => {
  await insertPhotoReel(device, 'Reel B');
  await device.files.photos.remove('Reel A.jpg');
  const onSent = jest.fn();

  await shareBackup(device.database, device.files, ignoreProgress, { onSent });

  expect(onSent).toHaveBeenCalledWith(1);
  expect(await countContents(device.files.sharedFiles[0].bytes)).toMatchObject({
    reels: 2,
    photos: 1,
  });
});

test('a write that starts during a backup is not part of it', async () => {
  const reel = await insertPhotoReel(device, 'Reel B');
  const { create } = device.files.exports;
  let pendingUse;
  device.files.exports.create = (name) => {
    pendingUse = insertUse(device.database, reel, 10);
    return create(name);
  };

  const bytes = await createBackupBytes(device);

  expect(await pendingUse).toMatchObject({ sequence: 5 });
  expect(await countContents(bytes)).toMatchObject({ movements: 4 });
});

test('a backup that a restore would reject is neither shared nor kept', async () => {
  await device.database.connection.execute('UPDATE reels SET current_length_mm = 1');

  await expect(createBackupBytes(device)).rejects.toMatchObject({ reason: 'invalidData' });
  expect(device.files.sharedFiles).toEqual([]);
  expect(await device.files.exports.list()).toEqual([]);
});

test('over 2 GB of photos is rejected before any is read', async () => {
  const photo = { name: 'Reel A.jpg', size: 2_000_000_001, read: jest.fn() };
  jest.spyOn(device.files.photos, 'open').mockResolvedValue(photo);

  await expect(createBackupBytes(device)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(photo.read).not.toHaveBeenCalled();
});

test('a backup removes earlier exports', async () => {
  await writeFile(device.files.exports, 'earlier.zip', Uint8Array.of(1));

  await createBackupBytes(device);

  expect(await device.files.exports.list()).toEqual([device.files.sharedFiles[0].name]);
});

test('a clock that has reset to 1970 does not prevent a backup', async () => {
  Date.now.mockReturnValue(0);

  expect(await countContents(await createBackupBytes(device))).toMatchObject({ reels: 1 });
});
