import { keepsCalibration } from '@/features/measure/calibration';
import type { Measurement } from '@/features/measure/measurement';
import type { MovementType } from '@/utils/database/schema/movements';
import type { JacketMark, LedgerState, Reel, ReelProperties } from '@/utils/database/schema/reels';
import { createId } from '@/utils/ids';
import { type LengthUnit, roundLengthMm } from '@/utils/units';

import {
  applyChanges,
  assertLengthInRange,
  getReplacedValues,
  type Transition,
} from './apply-changes';
import { buildDetailColumns, type ReelDetails } from './reel-details';
import { getUseOutcome } from './remaining-length';

export interface NewReel {
  /** Defaults to a new id. No movement may refer to it yet. */
  id?: string;
  details: ReelDetails;
  measurement: Measurement;
  isArchived?: boolean;
}

export interface Use {
  lengthMm: number;
  /** The unit in which the user reads the reel's length. */
  lengthUnit: LengthUnit;
  /** The mark now at the free end, when the length was derived from marks. */
  jacketMark?: JacketMark | null;
  job?: string | null;
  note?: string | null;
}

export interface LengthChange {
  type: 'corrected' | 'remeasured';
  measurement: Measurement;
  note?: string | null;
}

export const EMPTY_DIMENSIONS = {
  coreDiameterMm: null,
  outerDiameterMm: null,
  widthMm: null,
  cableDiameterMm: null,
  cableWidthMm: null,
  cableThicknessMm: null,
  flangeDiameterMm: null,
  fillCoefficient: null,
};

const EMPTY_STATE: LedgerState = {
  ...EMPTY_DIMENSIONS,
  isCalibrated: false,
  emptyWeightKg: null,
  cableWeightKgPerKm: null,
  isOuterDiameterCurrent: false,
  currentLengthMm: 0,
  fullLengthMm: 0,
  measuredLengthMm: 0,
  method: 'known',
  measuredAt: 0,
  marginBelowMm: 0,
  marginAboveMm: 0,
  jacketMark: null,
};

function getPropertyChanges(
  reel: Reel,
  properties: Partial<ReelProperties>,
): Partial<ReelProperties> {
  return { isCalibrated: keepsCalibration(reel, properties), ...properties };
}

export function applyMeasurement(
  reel: Reel,
  { type, measurement, note }: Omit<LengthChange, 'type'> & { type: MovementType },
  now: number,
): Transition {
  const { method, marginBelowMm, marginAboveMm, properties, jacketMark } = measurement;
  const lengthMm = roundLengthMm(measurement.lengthMm);
  const outerDiameterMm = properties.outerDiameterMm ?? null;
  const changes = {
    ...getPropertyChanges(reel, properties),
    isOuterDiameterCurrent:
      outerDiameterMm !== null ||
      (reel.isOuterDiameterCurrent && lengthMm === reel.currentLengthMm),
    currentLengthMm: lengthMm,
    measuredLengthMm: lengthMm,
    method,
    measuredAt: now,
    marginBelowMm,
    marginAboveMm,
    jacketMark,
  };
  return applyChanges(reel, changes, { type, method, outerDiameterMm, note }, now);
}

export function applyCreation(
  { id = createId(), details, measurement, isArchived }: NewReel,
  now: number,
): Transition {
  const emptyReel = {
    ...EMPTY_STATE,
    ...buildIdentity(id, details, now),
    archivedAt: isArchived ? now : null,
  };
  return applyMeasurement(emptyReel, { type: 'created', measurement }, now);
}

function buildIdentity(
  id: string,
  details: ReelDetails,
  now: number,
): Omit<Reel, keyof LedgerState> {
  return {
    id,
    ...buildDetailColumns(details),
    archivedAt: null,
    lastViewedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** The copy keeps the margins of an estimate. A jacket mark belongs to one drum. */
export function applyCopy(source: Reel, details: ReelDetails, now: number): Transition {
  const emptyCopy = {
    ...source,
    ...buildIdentity(createId(), { ...source, ...details }, now),
    currentLengthMm: 0,
    jacketMark: null,
  };
  return applyChanges(
    emptyCopy,
    { currentLengthMm: source.currentLengthMm },
    { type: 'created', method: source.method },
    now,
  );
}

export function applyDuplication(source: Reel, now: number): Transition {
  return applyChanges(source, {}, { type: 'duplicated' }, now);
}

/** Stores edited dimensions and keeps the tracked length. */
export function applyProperties(
  reel: Reel,
  properties: Partial<ReelProperties>,
  now: number,
): Transition {
  const changes: Partial<LedgerState> = getPropertyChanges(reel, properties);
  const hasNewDiameter = 'outerDiameterMm' in getReplacedValues(reel, properties);
  if (hasNewDiameter) changes.isOuterDiameterCurrent = properties.outerDiameterMm !== null;
  const outerDiameterMm = hasNewDiameter ? properties.outerDiameterMm : null;
  return applyChanges(reel, changes, { type: 'remeasured', outerDiameterMm }, now);
}

export function applyUse(reel: Reel, use: Use, now: number): Transition {
  const { lengthUnit, jacketMark = null, job, note } = use;
  const enteredMm = roundLengthMm(use.lengthMm);
  assertLengthInRange('lengthMm', enteredMm);
  if (enteredMm === 0) throw new RangeError('lengthMm of a use must be greater than 0');
  const { remainingMm } = getUseOutcome(reel.currentLengthMm, enteredMm, lengthUnit);
  return applyChanges(
    reel,
    { currentLengthMm: remainingMm, isOuterDiameterCurrent: false, jacketMark },
    { type: 'used', method: jacketMark ? 'marks' : null, enteredMm, job, note },
    now,
  );
}
