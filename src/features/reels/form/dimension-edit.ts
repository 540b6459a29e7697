// What the edit form's dimensions change on a reel, and the length that they would give.
import {
  EMPTY_DIMENSIONS,
  type Entry,
  getChangedProperties,
  setsLength,
} from '@/features/ledger/entries';
import { replayHistory } from '@/features/ledger/replay';
import { redoLastMeasurement, replaceEntry } from '@/features/ledger/revisions';
import { inferToleranceMm } from '@/features/measure/cable-tolerance';
import { keepsCalibration } from '@/features/measure/calibration';
import { hasEntry } from '@/features/measure/draft-changes';
import type { MeasureDraft } from '@/features/measure/draft-schema';
import {
  CABLE_FIELDS,
  getRequiredFields,
  isCableField,
  isWindingMethod,
  type MeasureField,
} from '@/features/measure/fields';
import { calculateOuterDiameterMm } from '@/features/measure/formulas';
import type { Measurement } from '@/features/measure/measurement';
import { recalculateMeasurement } from '@/features/measure/recalculate';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import type { Reel, ReelProperties } from '@/utils/database/schema/reels';
import { removeFloatNoise, roundHalfUp } from '@/utils/rounding';
import { type LengthUnit, MAX_LENGTH_MM } from '@/utils/units';

/** Removes the floating-point noise of a difference, and keeps every size that can be typed. */
const GAP_FRACTION_DIGITS = 8;

export interface DimensionEdit {
  changes: Partial<ReelProperties>;
  /** The user changed the outer diameter or the gap. */
  hasNewReading: boolean;
  rimGapMm: number | undefined;
}

export interface Recalculation {
  measurement: Measurement;
  /** `measurement` describes the reel as it is now. Otherwise it replaces the last measurement. */
  isRemeasure: boolean;
  /** The reel's length afterwards. */
  lengthMm: number;
}

/** Returns the gap that the form shows for a reel that was measured from its rim. */
export function getRimGapMm(reel: Reel): number | undefined {
  const { flangeDiameterMm, outerDiameterMm, isOuterDiameterCurrent, readings } = reel;
  if (!isOuterDiameterCurrent || flangeDiameterMm === null || outerDiameterMm === null)
    return readings.rimGapMm;
  return roundHalfUp((flangeDiameterMm - outerDiameterMm) / 2, GAP_FRACTION_DIGITS);
}

/** Requires the values on which the length or a calibration rests, and a whole cable size or none. */
export function getRequiredEditFields(
  { method, isCalibrated }: Reel,
  draft: MeasureDraft,
): MeasureField[] {
  const windingFields = getRequiredFields(draft.method, draft.isFlat);
  if (isWindingMethod(method) || isCalibrated) return windingFields;
  const cableFields = windingFields.filter(isCableField);
  if (method === 'turns') return ['coreDiameter', ...cableFields];
  return CABLE_FIELDS.some((field) => hasEntry(draft, field)) ? cableFields : [];
}

/** Adds the values that the app assumes for a missing coefficient or tolerance. */
function addAssumedValues(
  properties: ReelProperties,
  defaultFillCoefficient: number,
): ReelProperties {
  const result = {
    ...properties,
    fillCoefficient: properties.fillCoefficient ?? defaultFillCoefficient,
  };
  for (const field of CABLE_FIELDS) {
    const sizeMm = properties[`${field}Mm`];
    if (sizeMm !== null) result[`${field}ToleranceMm`] ??= inferToleranceMm(sizeMm);
  }
  return result;
}

/** Returns null when no dimension differs from the reel's. */
export function getDimensionEdit(
  reel: Reel,
  { properties, values }: Pick<MeasureForm, 'properties' | 'values'>,
  defaultFillCoefficient: number,
): DimensionEdit | null {
  const { rimGap, flangeDiameter = NaN } = values;
  // An emptied field clears its column.
  const edited: ReelProperties = { ...reel, ...EMPTY_DIMENSIONS, ...properties };
  const hasNewReading =
    rimGap === undefined
      ? edited.outerDiameterMm !== reel.outerDiameterMm
      : rimGap !== getRimGapMm(reel);
  if (rimGap !== undefined) {
    // The ledger takes a changed outer diameter for today's, so an outdated gap must not change it.
    edited.outerDiameterMm =
      hasNewReading || reel.isOuterDiameterCurrent
        ? removeFloatNoise(calculateOuterDiameterMm(flangeDiameter, rimGap))
        : reel.outerDiameterMm;
  }
  const effectiveChanges = getChangedProperties(
    addAssumedValues(reel, defaultFillCoefficient),
    addAssumedValues(edited, defaultFillCoefficient),
  );
  if (Object.keys(effectiveChanges).length === 0) return null;
  return { changes: getChangedProperties(reel, edited), hasNewReading, rimGapMm: rimGap };
}

/** Returns null when the reel's length rests on none of the changed values. */
export function planRecalculation(
  reel: Reel,
  history: Entry[],
  { changes, hasNewReading, rimGapMm }: DimensionEdit,
  lengthUnit: LengthUnit,
): Recalculation | null {
  const edited = {
    ...reel,
    ...changes,
    isCalibrated: keepsCalibration(reel, changes),
    readings: { ...reel.readings, rimGapMm },
  };
  const isReadingCurrent = hasNewReading || reel.isOuterDiameterCurrent;
  if (hasNewReading) edited.readings.topLayerFraction = undefined;
  if (!isReadingCurrent) {
    // The uses come off the diameter that preceded them, even if an edit has replaced it since.
    edited.outerDiameterMm =
      history.findLast(setsLength)?.properties?.outerDiameterMm ?? reel.outerDiameterMm;
  }
  const measurement = recalculateMeasurement(edited, lengthUnit);
  if (!measurement || !Object.keys(changes).some((key) => key in measurement.properties))
    return null;
  // The form has validated only the outer diameter that it shows.
  if (measurement.lengthMm <= 0 || measurement.lengthMm > MAX_LENGTH_MM) return null;

  const isUsedSince = reel.currentLengthMm !== reel.measuredLengthMm;
  if (isUsedSince && isReadingCurrent && reel.method !== 'turns') {
    return { measurement, isRemeasure: true, lengthMm: measurement.lengthMm };
  }
  const { state } = replayHistory(
    replaceEntry(history, redoLastMeasurement(history, measurement, edited)),
  );
  return { measurement, isRemeasure: false, lengthMm: state.currentLengthMm };
}
