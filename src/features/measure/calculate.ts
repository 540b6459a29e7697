import type { LedgerState } from '@/utils/database/schema/reels';
import type { LengthUnit } from '@/utils/units';

import { keepsCalibration } from './calibration';
import { getWinding } from './conflicts';
import type { MeasureDraft } from './draft';
import { convertToProperties, type FieldValues, getRequiredFields } from './fields';
import {
  calculateTurnsLengthMm,
  calculateWeighedLengthMm,
  calculateWoundLengthMm,
} from './formulas';
import { getCapacityMm, listMarkSpans, type MarkSpan, selectMarkSpan } from './jacket-marks';
import { createKnownMeasurement, type Measurement } from './measurement';
import { calculateMargins } from './range';

export interface MeasureInput extends Pick<
  MeasureDraft,
  'method' | 'isFlat' | 'markUnit' | 'markDirection'
> {
  values: FieldValues;
  lengthUnit: LengthUnit;
  /** The saved reel that is being measured. */
  reel?: LedgerState;
}

/** Lists the possible readings of the cable between the outer and the inner mark. */
export function listRemainingSpans({
  values: { outerMark, innerMark },
  markUnit,
  reel,
}: MeasureInput): MarkSpan[] {
  if (outerMark === undefined || innerMark === undefined) return [];
  return listMarkSpans(
    { value: outerMark, unit: markUnit, direction: null },
    innerMark,
    reel ? getCapacityMm(reel) : null,
  );
}

/** Returns null while a value or the choice between two mark readings is missing. */
export function calculateMeasurement(input: MeasureInput): Measurement | null {
  const { method, isFlat, lengthUnit, reel } = input;
  if (getRequiredFields(method, isFlat).some((field) => input.values[field] === undefined))
    return null;
  const values = input.values as Required<FieldValues>;
  const winding = getWinding(values);
  const properties = convertToProperties(values);

  function createEstimate(lengthMm: number, typedFillCoefficient?: number): Measurement {
    return {
      method,
      lengthMm,
      ...calculateMargins(lengthMm, lengthUnit, typedFillCoefficient),
      properties,
      readings: {
        rimGapMm: values.rimGap,
        turnCount: values.turnCount,
        grossWeightKg: values.grossWeight,
      },
      jacketMark: null,
      innerMark: null,
    };
  }

  switch (method) {
    case 'dimensions':
    case 'rim': {
      const isCalibrated = reel !== undefined && keepsCalibration(reel, properties);
      const lengthMm = calculateWoundLengthMm(winding, values.fillCoefficient);
      return {
        ...createEstimate(lengthMm, isCalibrated ? undefined : values.fillCoefficient),
        properties: { ...properties, outerDiameterMm: winding.outerDiameterMm },
      };
    }
    case 'turns':
      return createEstimate(
        calculateTurnsLengthMm(values.turnCount, values.coreDiameter, winding.cableThicknessMm),
      );
    case 'weight':
      return createEstimate(
        calculateWeighedLengthMm(values.grossWeight, values.emptyWeight, values.cableWeight),
      );
    case 'known':
      return createKnownMeasurement(values.knownLength);
    case 'marks': {
      const span = selectMarkSpan(listRemainingSpans(input), input.markDirection);
      if (!span) return null;
      const direction = span.lengthMm > 0 ? span.direction : null;
      return {
        ...createKnownMeasurement(span.lengthMm, method),
        jacketMark: { value: values.outerMark, unit: input.markUnit, direction },
        innerMark: { value: values.innerMark, unit: input.markUnit },
      };
    }
  }
}
