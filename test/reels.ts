import { createReel, recordUse } from '@/features/ledger/ledger';
import { getReel } from '@/features/ledger/reel-records';
import { createKnownMeasurement } from '@/features/measure/measurement';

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

export function reloadReel(database, reel) {
  return database.read((session) => getReel(session, reel.id));
}
