import type { ReadableFile } from '@/utils/files/file-service';

import { BackupError } from '../backup-error';
import type { Workload } from '../progress';
import type { ChunkListener } from '../zip/chunks';
import { assertArchiveSize, sumSizes } from '../zip/limits';
import { readZipDirectory, startsWithEntry, type ZipEntry } from '../zip/zip-directory';
import { readEntry, readJsonEntry } from '../zip/zip-reader';
import {
  getBatchEntryName,
  getPhotoEntryName,
  getTableManifest,
  getTotalRowCount,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  ROWS_PER_BATCH,
} from './manifest';
import type { BackupTable, Row } from './tables';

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
  readRows: (table: BackupTable, onBatch: (rows: Row[]) => Promise<void>) => Promise<void>;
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

function isArrayOfLength(value: unknown, length: number): value is unknown[] {
  return Array.isArray(value) && value.length === length;
}

/** Returns a function that converts an array of values, ordered as `columnNames`, to a row. */
function createRowDecoder(table: BackupTable, columnNames: string[]): (values: unknown) => Row {
  const fields = table.fields.map(({ key, column }) => ({
    key,
    valueIndex: columnNames.indexOf(column.name),
  }));
  if (columnNames.length !== fields.length || fields.some(({ valueIndex }) => valueIndex < 0)) {
    throw new BackupError('corrupt', `Columns of table "${table.name}" differ from the schema`);
  }
  return (values) => {
    if (!isArrayOfLength(values, fields.length)) {
      throw new BackupError(
        'corrupt',
        `A row of "${table.name}" must hold ${fields.length} values`,
      );
    }
    const row: Row = {};
    for (const { key, valueIndex } of fields) row[key] = values[valueIndex];
    return row;
  };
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

  const manifest = parseManifest(await readJsonEntry(file, getEntry(MANIFEST_ENTRY_NAME)));
  const photos = manifest.photoReelIds.map((reelId, photoIndex): BackupPhoto => {
    const entry = getEntry(getPhotoEntryName(photoIndex));
    return { reelId, size: entry.size, readChunks: (onChunk) => readEntry(file, entry, onChunk) };
  });

  return {
    manifest,
    photos,
    workload: { rowCount: getTotalRowCount(manifest), photoByteCount: sumSizes(photos) },
    async readRows(table, onBatch) {
      const { columns, rowCount } = getTableManifest(manifest, table.name);
      const decodeRow = createRowDecoder(table, columns);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex += ROWS_PER_BATCH) {
        const entry = getEntry(getBatchEntryName(table.name, rowIndex / ROWS_PER_BATCH));
        const batch = await readJsonEntry(file, entry);
        const expectedCount = Math.min(ROWS_PER_BATCH, rowCount - rowIndex);
        if (!isArrayOfLength(batch, expectedCount)) {
          throw new BackupError('corrupt', `Entry "${entry.name}" must hold ${expectedCount} rows`);
        }
        await onBatch(batch.map(decodeRow));
      }
    },
  };
}
