import { isNotNull } from 'drizzle-orm';

import type { Database } from '@/utils/database/database';
import { type Reel, reels } from '@/utils/database/schema/reels';
import { type FileStore, removeFiles } from '@/utils/files/file-service';
import { createId } from '@/utils/ids';

/** A photo in the photo store, or one that was picked and is still in the cache directory. */
export type Photo = { fileName: string } | { uri: string };

export function createPhotoFileName(): string {
  return `${createId()}.jpg`;
}

export function getStoredPhoto({ photoFileName }: Pick<Reel, 'photoFileName'>): Photo | null {
  return photoFileName === null ? null : { fileName: photoFileName };
}

export function getPhotoUri(photos: FileStore, photo: Photo): string {
  return 'uri' in photo ? photo.uri : photos.getUri(photo.fileName);
}

/** Stores `copyCount` copies of `source` for `write` to reference, and removes them on failure. */
export async function writeWithPhotoCopies<Result>(
  photos: FileStore,
  source: Photo | null,
  copyCount: number,
  write: (fileNames: string[]) => Promise<Result>,
): Promise<Result> {
  if (!source) return write([]);
  const sourceUri = getPhotoUri(photos, source);
  const fileNames = Array.from({ length: copyCount }, createPhotoFileName);
  try {
    for (const fileName of fileNames) await photos.copyFrom(sourceUri, fileName);
    return await write(fileNames);
  } catch (error) {
    await removeFiles(photos, fileNames);
    throw error;
  }
}

/** Removes the files that an interrupted write left. No write with a photo may be in progress. */
export async function removeUnreferencedPhotos(
  database: Database,
  photos: FileStore,
): Promise<void> {
  const fileNames = await photos.list();
  if (fileNames.length === 0) return;
  const rows = await database.read((session) =>
    session
      .select({ fileName: reels.photoFileName })
      .from(reels)
      .where(isNotNull(reels.photoFileName)),
  );
  const referencedNames = new Set(rows.map(({ fileName }) => fileName));
  await removeFiles(
    photos,
    fileNames.filter((fileName) => !referencedNames.has(fileName)),
  );
}
