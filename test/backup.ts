import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { restoreBackup } from '@/features/backup/restore-backup';
import { shareBackup } from '@/features/backup/share-backup';
import { stageBackup } from '@/features/backup/stage-backup';
import { createBatch } from '@/features/ledger/batches';
import { updateReels } from '@/features/ledger/reel-writes';
import { currentSnapshot } from '@/features/settings/restore-snapshot';
import { updateSettings } from '@/features/settings/settings';
import { setMinimum } from '@/features/stock/minimums';
import { saveTemplate } from '@/features/templates/templates';
import { writeFile } from '@/utils/files/file-service';

import { CABLE_TYPE, insertPlan } from './cut-plan';
import { createTestDatabase, createTestScratchDatabase, dumpDatabase } from './database';
import { createMemoryFile, createMemoryFileService } from './memory-file-service';
import { insertReelA, insertUse, REEL_A_MEASUREMENT } from './reels';

export const MANIFEST_NAME = 'cabletally-backup.json';
export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);

const sharedScratchDatabase = createTestScratchDatabase();

export function ignoreProgress() {}

export async function createDevice() {
  return { database: await createTestDatabase(), files: createMemoryFileService() };
}

export async function insertPhotoReel({ database, files }, name, photoBytes = PHOTO_BYTES) {
  const photoFileName = `${name}.jpg`;
  await writeFile(files.photos, photoFileName, photoBytes);
  return insertReelA(database, { name, cableType: CABLE_TYPE, photoFileName });
}

/** Returns a device with a row in every table. Its one reel has a photo and 400 m left. */
export async function createPopulatedDevice(reelName = 'Reel A', photoBytes = PHOTO_BYTES) {
  const device = await createDevice();
  const { database } = device;
  const reel = await insertPhotoReel(device, reelName, photoBytes);
  await insertPlan(database, [{ lengthM: 20 }]);
  await database.write(async (transaction) => {
    await saveTemplate(transaction, { name: 'Std 500', properties: REEL_A_MEASUREMENT.properties });
    const update = { reelId: reel.id, details: { location: 'Van 1', reference: 'DR-1' } };
    await updateReels(transaction, [update], await createBatch(transaction, 'import'));
    await setMinimum(transaction, CABLE_TYPE, 100_000);
    await updateSettings(transaction, { theme: 'dark', lastUnits: { width: 'cm' } });
  });
  await insertUse(database, reel, 71, { job: 'Mill Lane' });
  return device;
}

export async function createBackupBytes({ database, files }) {
  await shareBackup(database, files, ignoreProgress);
  return files.sharedFiles.at(-1).bytes;
}

/** The result is valid until the next file is staged. */
export function stageBytes(bytes, scratchDatabase = sharedScratchDatabase) {
  const file = createMemoryFile('backup.zip', bytes);
  return stageBackup(scratchDatabase, file, { validatesRows: true, onProgress: ignoreProgress });
}

/** Returns the reason of the `BackupError`, or null for a valid backup. */
export async function getRejectionReason(bytes) {
  try {
    await stageBytes(bytes);
    return null;
  } catch (error) {
    if (!error.reason) throw error;
    return error.reason;
  }
}

export function restoreStagedBackup({ database, files }, backup) {
  return restoreBackup(database, files, backup, ignoreProgress);
}

export async function restoreBytes(device, bytes) {
  await restoreStagedBackup(device, await stageBytes(bytes));
}

export async function restoreSnapshot({ database, files }) {
  const { fileName } = await database.read(currentSnapshot.read);
  const backup = await stageBackup(sharedScratchDatabase, await files.snapshots.open(fileName), {
    validatesRows: false,
    onProgress: ignoreProgress,
  });
  await restoreBackup(database, files, backup, ignoreProgress);
}

/** Returns every table but `device_state`, with each photo's bytes in place of its file name. */
export async function readUserData({ database, files }) {
  const tables = await dumpDatabase(database);
  delete tables.device_state;
  const resolvePhoto = (value) => {
    const bytes = files.bytesByUri.get(`memory://photos/${value}`);
    return bytes ? Buffer.from(bytes).toString('base64') : value;
  };
  return { ...tables, reels: tables.reels.map((row) => row.map(resolvePhoto)) };
}

/** Repacks an archive, with valid checksums, after `editEntries` has mutated its entries. */
export function editArchive(bytes, editEntries) {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

export function editJsonEntry(bytes, entryName, editValue) {
  return editArchive(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[entryName]));
    editValue(value);
    entries[entryName] = strToU8(JSON.stringify(value));
  });
}

/** Sets one value in the last row of a table. */
export function editLastRow(bytes, tableName, columnName, value) {
  const { tables } = JSON.parse(strFromU8(unzipSync(bytes)[MANIFEST_NAME]));
  const valueIndex = tables[tableName].columns.indexOf(columnName);
  return editJsonEntry(bytes, `tables/${tableName}/0.json`, (rows) => {
    rows.at(-1)[valueIndex] = value;
  });
}
