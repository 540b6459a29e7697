// The changes to a reel that span the database and the photo files.
import { recordLength, recordProperties } from '@/features/ledger/ledger';
import type { ReelDetails } from '@/features/ledger/reel-details';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import {
  createReel,
  duplicateReel,
  type NewReel,
  updateReelDetails,
} from '@/features/ledger/reel-writes';
import type { Measurement } from '@/features/measure/measurement';
import type { Database } from '@/utils/database/database';
import type { Reel, ReelProperties } from '@/utils/database/schema/reels';
import { type FileStore, removeFiles } from '@/utils/files/file-service';

import { type Photo, writeWithPhotoCopies } from './photos/photo-files';

interface ReelStorage {
  database: Database;
  photos: FileStore;
}

interface ReelEdit {
  details: ReelDetails;
  photo: Photo | null;
  properties: Partial<ReelProperties>;
  /** Replaces the tracked length. Null keeps it. */
  estimate: Measurement | null;
}

export function addReel(
  { database, photos }: ReelStorage,
  { details, measurement }: NewReel,
  photo: Photo | null,
): Promise<Reel> {
  return writeWithPhotoCopies(photos, photo, 1, ([photoFileName]) =>
    database.write((transaction) =>
      createReel(transaction, { details: { ...details, photoFileName }, measurement }),
    ),
  );
}

export async function editReel(
  { database, photos }: ReelStorage,
  reel: Reel,
  { details, photo, properties, estimate }: ReelEdit,
): Promise<void> {
  const keepsPhoto = photo !== null && 'fileName' in photo;
  await writeWithPhotoCopies(photos, keepsPhoto ? null : photo, 1, ([photoFileName = null]) =>
    database.write(async (transaction) => {
      await updateReelDetails(
        transaction,
        reel.id,
        keepsPhoto ? details : { ...details, photoFileName },
      );
      if (estimate) {
        const measurement = { ...estimate, properties };
        await recordLength(transaction, reel.id, { type: 'remeasured', measurement });
      } else {
        await recordProperties(transaction, reel.id, properties);
      }
    }),
  );
  if (!keepsPhoto) await removeFiles(photos, [reel.photoFileName]);
}

export function copyReel(
  { database, photos }: ReelStorage,
  reel: Reel,
  names: string[],
): Promise<Reel[]> {
  const photo = reel.photoFileName ? { fileName: reel.photoFileName } : null;
  return writeWithPhotoCopies(photos, photo, names.length, (fileNames) => {
    const copies = names.map((name, index) => ({ name, photoFileName: fileNames[index] ?? null }));
    return database.write((transaction) => duplicateReel(transaction, reel.id, copies));
  });
}

export async function deleteReel({ database, photos }: ReelStorage, reel: Reel): Promise<void> {
  await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  await removeFiles(photos, [reel.photoFileName]);
}
