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
import { type BatchListener, ROWS_PER_BATCH } from './row-batches';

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

/** The manifest is the first entry, which identifies a backup even when the rest is unreadable. */
async function listBackupEntries(file: ReadableFile): Promise<ZipEntry[]> {
  const entries = await readZipDirectory(file);
  if (entries?.some(({ name }) => name === MANIFEST_ENTRY_NAME)) return entries;
  if (!(await startsWithEntry(file, MANIFEST_ENTRY_NAME))) {
    throw new BackupError('foreign', `File "${file.name}" has no ${MANIFEST_ENTRY_NAME}`);
  }
  throw entries
    ? new BackupError('corrupt', `Central directory omits ${MANIFEST_ENTRY_NAME}`)
    : new BackupError('truncated', `File "${file.name}" has no end record`);
}

/** Reads only the central directory and the manifest. `validateBackup` checks the rest. */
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

  return {
    manifest,
    photos,
    workload: { rowCount: getTotalRowCount(manifest), photoByteCount: sumSizes(photos) },
    async readBatches(tableName, onBatch) {
      const totalCount = getTableManifest(manifest, tableName).rowCount;
      for (let batchIndex = 0; batchIndex * ROWS_PER_BATCH < totalCount; batchIndex += 1) {
        const json = await readTextEntry(file, getEntry(getBatchEntryName(tableName, batchIndex)));
        const rowCount = Math.min(ROWS_PER_BATCH, totalCount - batchIndex * ROWS_PER_BATCH);
        await onBatch({ json, rowCount }, batchIndex);
      }
    },
  };
}
