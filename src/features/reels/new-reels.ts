// What a new reel takes from another. A reference and jacket marks belong to one drum.
import {
  EMPTY_PROPERTIES,
  type Entry,
  getChangedProperties,
  setsLength,
} from '@/features/ledger/entries';
import type { NewReel } from '@/features/ledger/reel-writes';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { isEstimate } from '@/features/measure/range';
import type { Reel } from '@/utils/database/schema/reels';

export const MAX_NEW_REEL_COUNT = 200;

export function isValidReelCount(reelCount: number): boolean {
  return Number.isInteger(reelCount) && reelCount >= 1 && reelCount <= MAX_NEW_REEL_COUNT;
}

/** Only the first reel keeps the reference and the marks. */
export function buildIdenticalReels(
  { details, measurement }: NewReel,
  reelCount: number,
  photoFileNames: string[],
): NewReel[] {
  if (!isValidReelCount(reelCount)) {
    throw new RangeError(
      `reelCount must be an integer from 1 to ${MAX_NEW_REEL_COUNT}, got ${reelCount}`,
    );
  }
  return Array.from({ length: reelCount }, (_, index) => ({
    details: {
      ...details,
      reference: index === 0 ? details.reference : null,
      photoFileName: photoFileNames[index],
    },
    measurement: index === 0 ? measurement : { ...measurement, jacketMark: null, innerMark: null },
  }));
}

/** Returns the reel's full length. If that was an estimate, it keeps its method and its margins. */
function findFullMeasurement({ fullLengthMm }: Reel, history: Entry[]): Measurement {
  const knownMeasurement = createKnownMeasurement(fullLengthMm);
  const entry = history
    .filter(setsLength)
    .findLast(
      ({ measurement, lengthAfterMm }) =>
        (measurement?.inheritedState?.measuredLengthMm ?? lengthAfterMm) === fullLengthMm,
    );
  if (!entry?.method || !entry.measurement || !isEstimate(entry.measurement))
    return knownMeasurement;
  const { marginBelowMm, marginAboveMm, readings } = entry.measurement;
  return {
    ...knownMeasurement,
    method: entry.method,
    marginBelowMm,
    marginAboveMm,
    readings,
    properties: { outerDiameterMm: entry.properties?.outerDiameterMm ?? null },
  };
}

/** Returns a full reel like `reel`, without its calibration. A null `lengthMm` keeps its full length. */
export function buildSuccessor(reel: Reel, history: Entry[], lengthMm: number | null): NewReel {
  const measurement =
    lengthMm === null ? findFullMeasurement(reel, history) : createKnownMeasurement(lengthMm);
  const properties = getChangedProperties(EMPTY_PROPERTIES, {
    ...reel,
    outerDiameterMm: measurement.properties.outerDiameterMm,
    fillCoefficient: reel.isCalibrated ? null : reel.fillCoefficient,
    isCalibrated: false,
  });
  return {
    details: { ...reel, reference: null },
    measurement: { ...measurement, properties, isFullLength: true },
  };
}
