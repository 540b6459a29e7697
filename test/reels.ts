import { findName } from '@/features/catalog/names';
import { recordUse } from '@/features/ledger/ledger';
import { returnOffcut } from '@/features/ledger/offcuts';
import { getReel } from '@/features/ledger/reel-records';
import { createReel, updateReels } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { listMovements } from '@/features/movements/queries';
import { listUsage } from '@/features/movements/usage';

/** D = 800, d = 400, W = 500 and c = 20 mm, with k = 0.785: 471 m, likely 400 to 500 m. */
export const REEL_A_MEASUREMENT = {
  method: 'dimensions',
  lengthMm: 471_000,
  marginBelowMm: 71_000,
  marginAboveMm: 29_000,
  properties: {
    outerDiameterMm: 800,
    coreDiameterMm: 400,
    widthMm: 500,
    cableDiameterMm: 20,
    fillCoefficient: 0.785,
  },
  readings: {},
  jacketMark: null,
  innerMark: null,
};

export function insertReelA(database, details = {}) {
  return database.write((transaction) =>
    createReel(transaction, {
      details: { name: 'Reel A', ...details },
      measurement: REEL_A_MEASUREMENT,
    }),
  );
}

export function insertKnownReel(database, lengthM, details = {}) {
  return database.write((transaction) =>
    createReel(transaction, {
      details: { name: 'Known reel', ...details },
      measurement: createKnownMeasurement(lengthM * 1000),
    }),
  );
}

export function insertUse(database, reel, lengthM, fields = {}) {
  return database.write((transaction) =>
    recordUse(transaction, reel.id, { lengthMm: lengthM * 1000, lengthUnit: 'm', ...fields }),
  );
}

export function insertOffcut(database, use, lengthM) {
  return database.write((transaction) =>
    returnOffcut(transaction, use.sequence, { name: 'Offcut', lengthMm: lengthM * 1000 }),
  );
}

export function updateReelDetails(transaction, reelId, details) {
  return updateReels(transaction, [{ reelId, details }]);
}

export function reloadReel(database, reel) {
  return database.read((session) => getReel(session, reel.id));
}

/** Inserts a reel that was measured by its jacket marks, in metres. */
export function insertMarkedReel(database, outerMark, innerMark, details = {}) {
  const direction = outerMark > innerMark ? 'descending' : 'ascending';
  const measurement = {
    ...createKnownMeasurement(Math.abs(outerMark - innerMark) * 1000, 'marks'),
    jacketMark: { value: outerMark, unit: 'm', direction },
    innerMark: { value: innerMark, unit: 'm' },
  };
  return database.write((transaction) =>
    createReel(transaction, { details: { name: 'Marked reel', ...details }, measurement }),
  );
}

export function insertUseByMarks(database, reel, start, end, fields = {}) {
  const marks = { start, end, unit: 'm', direction: start > end ? 'descending' : 'ascending' };
  return insertUse(database, reel, Math.abs(start - end), { marks, ...fields });
}

/** Returns the first page of the reel's history, newest first. */
export function readMovements(database, reel) {
  return database.read((session) => listMovements(session, { reelId: reel.id }, null));
}

/** Returns the metres used on each job. The uses without a job have the key `null`. */
export async function readJobTotals(database, dateRange = null) {
  const jobs = await database.read((session) => listUsage(session, { dateRange, jobId: null }));
  return Object.fromEntries(jobs.map(({ job, usedMm }) => [job, usedMm / 1000]));
}

export async function readNameId(database, kind, text) {
  return (await database.read((session) => findName(session, kind, text))).id;
}
