import { isNotNull } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';
import type { FileStore, ReadableFile } from '@/utils/files/file-service';

import { type ProgressListener, trackProgress } from '../progress';
import { assertArchiveSize, sumSizes } from '../zip/limits';
import { createZipWriter } from '../zip/zip-writer';
import {
  CURRENT_VERSIONS,
  getBatchEntryName,
  getPhotoEntryName,
  getTotalRowCount,
  type Manifest,
  MANIFEST_ENTRY_NAME,
} from './manifest';
import { selectBatches } from './row-batches';
import { BACKUP_TABLES } from './tables';

interface WriteOptions {
  photoStore: FileStore;
  outputStore: FileStore;
  fileName: string;
  onProgress: ProgressListener;
}

interface ReelPhotos {
  filesByReelId: Map<string, ReadableFile>;
  /** The number of reels whose photo file does not exist. They are backed up without a photo. */
  missingCount: number;
}

async function openReelPhotos(session: Session, photoStore: FileStore): Promise<ReelPhotos> {
  const storedNames = new Set(await photoStore.list());
  const references = await session
    .select({ reelId: reels.id, fileName: reels.photoFileName })
    .from(reels)
    .where(isNotNull(reels.photoFileName));
  const filesByReelId = new Map<string, ReadableFile>();
  for (const { reelId, fileName } of references) {
    if (fileName !== null && storedNames.has(fileName)) {
      filesByReelId.set(reelId, await photoStore.open(fileName));
    }
  }
  return { filesByReelId, missingCount: references.length - filesByReelId.size };
}

async function buildManifest(session: Session, photoReelIds: string[]): Promise<Manifest> {
  const tables: Manifest['tables'] = {};
  for (const { name, definition, columns } of BACKUP_TABLES) {
    tables[name] = {
      columns: columns.map((column) => column.name),
      rowCount: await session.$count(definition),
    };
  }
  return { ...CURRENT_VERSIONS, createdAt: Date.now(), tables, photoReelIds };
}

/**
 * Streams every table and photo into an archive, and returns the photos that it holds.
 * The session excludes every write, so the archive is one consistent state.
 */
export async function writeBackup(
  session: Session,
  { photoStore, outputStore, fileName, onProgress }: WriteOptions,
): Promise<ReelPhotos> {
  const photos = await openReelPhotos(session, photoStore);
  const photoFiles = [...photos.filesByReelId.values()];
  const photoByteCount = sumSizes(photoFiles);
  assertArchiveSize(photoByteCount);
  const manifest = await buildManifest(session, [...photos.filesByReelId.keys()]);
  const workload = { rowCount: getTotalRowCount(manifest), photoByteCount };
  const advanceProgress = trackProgress(workload, onProgress);

  const output = await outputStore.create(fileName);
  try {
    const zip = createZipWriter(output);
    await zip.addText(MANIFEST_ENTRY_NAME, JSON.stringify(manifest));
    for (const table of BACKUP_TABLES) {
      await selectBatches(session, table, async ({ json, rowCount }, batchIndex) => {
        await zip.addText(getBatchEntryName(table.name, batchIndex), json);
        await advanceProgress({ rowCount });
      });
    }
    for (const [photoIndex, file] of photoFiles.entries()) {
      await zip.addFile(getPhotoEntryName(photoIndex), file, (chunk) =>
        advanceProgress({ photoByteCount: chunk.length }),
      );
    }
    await zip.finalizeArchive();
  } finally {
    await output.close();
  }
  return photos;
}
