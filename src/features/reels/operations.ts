// The changes to a reel that span the database and the photo files.
import { rememberCable } from '@/features/catalog/cable-sizes/own-cables';
import { createBatch } from '@/features/ledger/batches';
import { replaceLastMeasurement } from '@/features/ledger/corrections';
import { readHistory } from '@/features/ledger/history-records';
import { recordLength, recordProperties } from '@/features/ledger/ledger';
import type { ReelDetails } from '@/features/ledger/reel-details';
import { deleteReelRecord, getReel } from '@/features/ledger/reel-records';
import {
  createReels,
  duplicateReel,
  type NewReel,
  setReelArchived,
  updateReels,
} from '@/features/ledger/reel-writes';
import type { Database, Transaction } from '@/utils/database/database';
import type { Reel, ReelProperties } from '@/utils/database/schema/reels';
import { type FileStore, removeFiles } from '@/utils/files/file-service';

import type { Recalculation } from './form/dimension-edit';
import { wasLastLengthKnown } from './form/form-draft';
import { buildIdenticalReels, buildSuccessor } from './new-reels';
import { getStoredPhoto, type Photo, writeWithPhotoCopies } from './photos/photo-files';

interface ReelStorage {
  database: Database;
  photos: FileStore;
}

export interface ReelEdit {
  details: ReelDetails;
  photo: Photo | null;
  properties: Partial<ReelProperties>;
  /** Null keeps the tracked length. */
  recalculation: Recalculation | null;
  /** The reel's past uses get its new cable type. */
  updatesPastUses: boolean;
}

interface ReelAddition extends NewReel {
  photo: Photo | null;
  reelCount: number;
  /** The user chose Known length, with which the next form then opens. */
  isLengthKnown: boolean;
}

export interface AddedReels {
  reels: Reel[];
  /** Null for a single reel. */
  batchId: number | null;
}

/** Adds `reelCount` reels with the same details, each with its own number and photo file. */
export function addReels(
  { database, photos }: ReelStorage,
  { photo, reelCount, isLengthKnown, ...newReel }: ReelAddition,
): Promise<AddedReels> {
  return writeWithPhotoCopies(photos, photo, reelCount, (photoFileNames) =>
    database.write(async (transaction) => {
      const batchId = reelCount > 1 ? await createBatch(transaction, 'add') : null;
      const newReels = buildIdenticalReels(newReel, reelCount, photoFileNames);
      const reels = await createReels(transaction, newReels, batchId);
      await rememberCable(transaction, reels[0] as Reel);
      await wasLastLengthKnown.write(transaction, isLengthKnown);
      return { reels, batchId };
    }),
  );
}

/** Adds a full reel like `reel` and archives `reel`. A null `lengthMm` keeps its full length. */
export function replaceReel(
  { database, photos }: ReelStorage,
  reel: Reel,
  lengthMm: number | null,
): Promise<{ successor: Reel; batchId: number }> {
  return writeWithPhotoCopies(photos, getStoredPhoto(reel), 1, ([photoFileName = null]) =>
    database.write(async (transaction) => {
      const history = await readHistory(transaction, reel.id);
      const newReel = buildSuccessor({ ...reel, photoFileName }, history, lengthMm);
      const batchId = await createBatch(transaction, 'replace');
      const [successor] = await createReels(transaction, [newReel], batchId);
      await setReelArchived(transaction, reel.id, true, batchId);
      return { successor: successor as Reel, batchId };
    }),
  );
}

async function writeDimensions(
  transaction: Transaction,
  reelId: string,
  properties: Partial<ReelProperties>,
  recalculation: Recalculation | null,
): Promise<void> {
  if (recalculation?.isRemeasure) {
    const { measurement } = recalculation;
    await recordLength(transaction, reelId, {
      type: 'remeasured',
      measurement: { ...measurement, properties: { ...properties, ...measurement.properties } },
    });
    return;
  }
  await recordProperties(transaction, reelId, properties);
  if (recalculation) await replaceLastMeasurement(transaction, reelId, recalculation.measurement);
}

export async function editReel(
  { database, photos }: ReelStorage,
  reel: Reel,
  { details, photo, properties, recalculation, updatesPastUses }: ReelEdit,
): Promise<void> {
  const keepsPhoto = photo !== null && 'fileName' in photo;
  await writeWithPhotoCopies(photos, keepsPhoto ? null : photo, 1, ([photoFileName = null]) =>
    database.write(async (transaction) => {
      await updateReels(transaction, [
        {
          reelId: reel.id,
          details: keepsPhoto ? details : { ...details, photoFileName },
          updatesPastUses,
        },
      ]);
      await writeDimensions(transaction, reel.id, properties, recalculation);
      await rememberCable(transaction, await getReel(transaction, reel.id), reel);
    }),
  );
  if (!keepsPhoto) await removeFiles(photos, [reel.photoFileName]);
}

export function copyReel(
  { database, photos }: ReelStorage,
  reel: Pick<Reel, 'id' | 'photoFileName'>,
  name: string,
): Promise<Reel> {
  return writeWithPhotoCopies(photos, getStoredPhoto(reel), 1, ([photoFileName = null]) =>
    database.write((transaction) => duplicateReel(transaction, reel.id, { name, photoFileName })),
  );
}

export async function deleteReel({ database, photos }: ReelStorage, reel: Reel): Promise<void> {
  await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  await removeFiles(photos, [reel.photoFileName]);
}
