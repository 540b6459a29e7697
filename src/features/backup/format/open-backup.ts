import type { ReadableFile } from '@/utils/files/file-service';

import { BackupError } from '../backup-error';
import type { Workload } from '../progress';
import type { ChunkListener } from '../zip/chunks';
import { assertArchiveSize, sumSizes } from '../zip/limits';
import { readZipDirectory, startsWithEntry, type ZipEntry } from '../zip/zip-directory';
import { readEntry, readTextEntry } from '../zip/zip-reader';
import {
  getBatchEntryName,
  getPhotoEntryName,
  getTableManifest,
  getTotalRowCount,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from './manifest';
import { type BatchListener, type RowBatch, ROWS_PER_BATCH } from './row-batches';

export interface BackupPhoto {
  reelId: string;
  size: number;
  readChunks: (onChunk: ChunkListener) => Promise<void>;
}

/** An open archive. Each read verifies the size and CRC of the entries that it touches. */
export interface Backup {
  manifest: Manifest;
  workload: Workload;
  photos: BackupPhoto[];
  readBatches: (tableName: string, onBatch: BatchListener) => Promise<void>;
}

/**
 * Returns the entries beside the manifest, named relative to it, or null without a single manifest.
 * A backup that was unpacked and zipped again has them inside a directory.
 */
function findBackupEntries(entries: ZipEntry[]): ZipEntry[] | null {
  if (entries.some(({ name }) => name === MANIFEST_ENTRY_NAME)) return entries;
  const [manifestEntry, ...otherEntries] = entries.filter(({ name }) =>
    name.endsWith(`/${MANIFEST_ENTRY_NAME}`),
  );
  if (!manifestEntry || otherEntries.length > 0) return null;
  const prefix = manifestEntry.name.slice(0, -MANIFEST_ENTRY_NAME.length);
  return entries
    .filter(({ name }) => name.startsWith(prefix))
    .map((entry) => ({ ...entry, name: entry.name.slice(prefix.length) }));
}

/** The manifest is the first entry, which identifies a backup even when the rest is unreadable. */
async function listBackupEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const entries = await readZipDirectory(file);
  const backupEntries = entries && findBackupEntries(entries);
  if (backupEntries) return backupEntries;
  if (!(await startsWithEntry(file, MANIFEST_ENTRY_NAME))) {
    throw new BackupError('foreign', `File "${file.name}" has no ${MANIFEST_ENTRY_NAME}`);
  }
  throw entries
    ? new BackupError('corrupt', `Central directory omits ${MANIFEST_ENTRY_NAME}`)
    : new BackupError('truncated', `File "${file.name}" has no end record`);
}

/** Reads only the central directory and the manifest. `stageBackup` checks the rest. */
export async function openBackup(file: ReadableFile): Promise<Backup> {
  assertArchiveSize(file.size);
  const entries = await listBackupEntries(file);
  assertArchiveSize(sumSizes(entries));
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(name);
    if (!entry) throw new BackupError('corrupt', `Entry "${name}" does not exist`);
    return entry;
  }

  const manifest = parseManifest(await readTextEntry(file, getEntry(MANIFEST_ENTRY_NAME)));
  const photos = manifest.photoReelIds.map((reelId, photoIndex): BackupPhoto => {
    const entry = getEntry(getPhotoEntryName(photoIndex));
    return { reelId, size: entry.size, readChunks: (onChunk) => readEntry(file, entry, onChunk) };
  });

  async function readBatch(tableName: string, batchIndex: number): Promise<RowBatch | null> {
    const remainingCount =
      getTableManifest(manifest, tableName).rowCount - batchIndex * ROWS_PER_BATCH;
    if (remainingCount <= 0) return null;
    const json = await readTextEntry(file, getEntry(getBatchEntryName(tableName, batchIndex)));
    return { json, rowCount: Math.min(ROWS_PER_BATCH, remainingCount) };
  }

  return {
    manifest,
    photos,
    workload: { rowCount: getTotalRowCount(manifest), photoByteCount: sumSizes(photos) },
    async readBatches(tableName, onBatch) {
      let batch = await readBatch(tableName, 0);
      for (let batchIndex = 0; batch !== null; batchIndex += 1) {
        // The next batch is inflated while SQLite, on its own thread, inserts this one.
        const processing = onBatch(batch, batchIndex);
        const nextBatch = readBatch(tableName, batchIndex + 1);
        // Both must settle before a rejection, or the rollback could run before the insert.
        await Promise.allSettled([processing, nextBatch]);
        await processing;
        batch = await nextBatch;
      }
    },
  };
}
