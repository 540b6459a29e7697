// The changes to a reel that span the database and the photo files.
import { rememberCable } from '@/features/catalog/cable-sizes/own-cables';
import { replaceLastMeasurement, updatePastCableType } from '@/features/ledger/corrections';
import { recordLength, recordProperties } from '@/features/ledger/ledger';
import type { ReelDetails } from '@/features/ledger/reel-details';
import { deleteReelRecord, getReel } from '@/features/ledger/reel-records';
import {
  createReel,
  duplicateReel,
  type NewReel,
  updateReelDetails,
} from '@/features/ledger/reel-writes';
import type { Database, Transaction } from '@/utils/database/database';
import type { Reel, ReelProperties } from '@/utils/database/schema/reels';
import { type FileStore, removeFiles } from '@/utils/files/file-service';

import type { Recalculation } from './form/dimension-edit';
import { type Photo, writeWithPhotoCopies } from './photos/photo-files';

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

export function addReel(
  { database, photos }: ReelStorage,
  { details, measurement }: NewReel,
  photo: Photo | null,
): Promise<Reel> {
  return writeWithPhotoCopies(photos, photo, 1, ([photoFileName]) =>
    database.write(async (transaction) => {
      const reel = await createReel(transaction, {
        details: { ...details, photoFileName },
        measurement,
      });
      await rememberCable(transaction, reel);
      return reel;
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
      await updateReelDetails(
        transaction,
        reel.id,
        keepsPhoto ? details : { ...details, photoFileName },
      );
      if (updatesPastUses) await updatePastCableType(transaction, reel.id, reel.cableTypeId);
      await writeDimensions(transaction, reel.id, properties, recalculation);
      await rememberCable(transaction, await getReel(transaction, reel.id), reel);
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
