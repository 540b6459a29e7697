// The entries of a reel's history: the part of each movement that replay reads.
import { keepsCalibration } from '@/features/measure/calibration';
import type { Measurement } from '@/features/measure/measurement';
import type { MeasurementDetails, Movement, UseMarks } from '@/utils/database/schema/movements';
import type { LedgerState, MeasureMethod, ReelProperties } from '@/utils/database/schema/reels';
import { type LengthUnit, MAX_LENGTH_MM, roundLengthMm } from '@/utils/units';

/** What the user typed or measured. */
export type EntryInputs = Pick<
  Movement,
  | 'type'
  | 'method'
  | 'enteredMm'
  | 'lengthUnit'
  | 'marks'
  | 'measurement'
  | 'properties'
  | 'ignoresReelMark'
>;

export type EntryLengths = Pick<Movement, 'deltaMm' | 'lengthBeforeMm' | 'lengthAfterMm'>;

export type Entry = EntryInputs &
  EntryLengths &
  Pick<Movement, 'sequence' | 'position' | 'occurredAt' | 'precedesCreation' | 'removedAt'>;

export type EntryMeasurement = Measurement & Pick<MeasurementDetails, 'isFullLength'>;

export interface UseAmount {
  lengthMm: number;
  /** The unit in which the user reads the reel's length. */
  lengthUnit: LengthUnit;
  /** The marks from which `lengthMm` was derived. */
  marks?: UseMarks | null;
}

const NO_INPUTS = {
  method: null,
  enteredMm: null,
  lengthUnit: null,
  marks: null,
  measurement: null,
  properties: null,
  ignoresReelMark: false,
};

export const DUPLICATION_INPUTS: EntryInputs = { ...NO_INPUTS, type: 'duplicated' };
export const MOVE_INPUTS: EntryInputs = { ...NO_INPUTS, type: 'moved' };

export function validateLengthMm(lengthMm: number): number {
  if (!(lengthMm >= 0 && lengthMm <= MAX_LENGTH_MM)) {
    throw new RangeError(`lengthMm must be from 0 to ${MAX_LENGTH_MM}, got ${lengthMm}`);
  }
  return roundLengthMm(lengthMm);
}

export function buildUseInputs({ lengthMm, lengthUnit, marks = null }: UseAmount): EntryInputs {
  const enteredMm = validateLengthMm(lengthMm);
  if (enteredMm === 0) throw new RangeError('lengthMm of a use must be greater than 0');
  return { ...NO_INPUTS, type: 'used', method: marks && 'marks', enteredMm, lengthUnit, marks };
}

/** `reel` is the reel that was measured, or null for a new one. */
export function buildMeasurementInputs(
  type: 'created' | 'corrected' | 'remeasured',
  { method, lengthMm, properties, ...details }: EntryMeasurement,
  reel: ReelProperties | null,
): EntryInputs {
  const { marginBelowMm, marginAboveMm, readings, jacketMark, innerMark, isFullLength } = details;
  const usesCalibration =
    reel !== null && properties.fillCoefficient !== undefined && keepsCalibration(reel, properties);
  return {
    ...NO_INPUTS,
    type,
    method,
    enteredMm: validateLengthMm(lengthMm),
    measurement: { marginBelowMm, marginAboveMm, readings, jacketMark, innerMark, isFullLength },
    properties: usesCalibration ? { isCalibrated: true, ...properties } : properties,
  };
}

/** Edited dimensions that keep the tracked length. */
export function buildPropertyInputs(properties: Partial<ReelProperties>): EntryInputs {
  return { ...NO_INPUTS, type: 'remeasured', properties };
}

/** A count found the reel as recorded, or did not find it. */
export function buildPresenceInputs(type: 'counted' | 'missing'): EntryInputs {
  return { ...NO_INPUTS, type };
}

export function buildArchiveInputs(isArchived: boolean): EntryInputs {
  return { ...NO_INPUTS, type: isArchived ? 'archived' : 'unarchived' };
}

export const EMPTY_DIMENSIONS = {
  coreDiameterMm: null,
  outerDiameterMm: null,
  widthMm: null,
  cableDiameterMm: null,
  cableWidthMm: null,
  cableThicknessMm: null,
  cableDiameterToleranceMm: null,
  cableWidthToleranceMm: null,
  cableThicknessToleranceMm: null,
  flangeDiameterMm: null,
  fillCoefficient: null,
};

export const EMPTY_PROPERTIES: ReelProperties = {
  ...EMPTY_DIMENSIONS,
  isCalibrated: false,
  emptyWeightKg: null,
  cableWeightKgPerKm: null,
};

/** Returns the entries of `properties` that differ from those of `reel`. */
export function getChangedProperties(
  reel: ReelProperties,
  properties: Partial<ReelProperties>,
): Partial<ReelProperties> {
  const changedKeys = (Object.keys(EMPTY_PROPERTIES) as (keyof ReelProperties)[]).filter(
    (key) => properties[key] !== undefined && properties[key] !== reel[key],
  );
  return Object.fromEntries(changedKeys.map((key) => [key, properties[key]]));
}

/** The copy keeps the margins of an estimate. Jacket marks belong to one drum. */
export function buildCopyInputs(source: LedgerState): EntryInputs {
  const { marginBelowMm, marginAboveMm, readings } = source;
  const { fullLengthMm, measuredLengthMm, measuredAt, isOuterDiameterCurrent } = source;
  return {
    ...NO_INPUTS,
    type: 'created',
    method: source.method,
    enteredMm: source.currentLengthMm,
    properties: getChangedProperties(EMPTY_PROPERTIES, source),
    measurement: {
      marginBelowMm,
      marginAboveMm,
      readings,
      jacketMark: null,
      innerMark: null,
      inheritedState: { fullLengthMm, measuredLengthMm, measuredAt, isOuterDiameterCurrent },
    },
  };
}

/** True for a length that the user or a spreadsheet stated, and nobody measured in the app. */
export function isTypedMethod(method: MeasureMethod | null): boolean {
  return method === 'known' || method === 'import';
}

/** True for a measurement or a correction that counts in the replay. */
export function setsLength({ measurement, removedAt, precedesCreation }: Entry): boolean {
  return measurement !== null && removedAt === null && !precedesCreation;
}

export function isRemovable({ type, enteredMm }: EntryInputs): boolean {
  return type !== 'created' && enteredMm !== null;
}

/** Returns the cable that a use's marks show to have gone before it, or to have been over-logged. */
export function getUnloggedMm({ lengthBeforeMm, deltaMm, lengthAfterMm }: EntryLengths): number {
  return roundLengthMm(lengthBeforeMm + deltaMm - lengthAfterMm);
}
