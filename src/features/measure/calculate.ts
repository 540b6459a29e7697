import type { LedgerState } from '@/utils/database/schema/reels';
import type { LengthUnit } from '@/utils/units';

import { inferToleranceMm } from './cable-tolerance';
import { keepsCalibration } from './calibration';
import { getWinding } from './conflicts';
import type { MeasureDraft } from './draft-schema';
import {
  type CableTolerances,
  convertToProperties,
  type FieldValues,
  getRequiredFields,
} from './fields';
import { calculateTurnsLengthMm, calculateWeighedLengthMm } from './formulas';
import { getCapacityMm, listMarkSpans, type MarkSpan, selectMarkSpan } from './jacket-marks';
import { createKnownMeasurement, type Measurement } from './measurement';
import { calculateMargins, convertRangeToMargins } from './range';
import { estimateWinding, type WindingInput } from './winding-estimate';

export interface MeasureInput extends Pick<
  MeasureDraft,
  'method' | 'isFlat' | 'markUnit' | 'markDirection'
> {
  values: FieldValues;
  tolerances?: CableTolerances;
  topLayerFraction?: number | null;
  lengthUnit: LengthUnit;
  /** The saved reel that is being measured. */
  reel?: LedgerState;
}

/** `values` must be complete for the Tape or the Rim method. */
export function getWindingInput({
  values,
  tolerances = {},
  topLayerFraction = null,
  isFlat,
  reel,
}: MeasureInput): WindingInput {
  const winding = getWinding(values);
  return {
    ...winding,
    fillCoefficient: values.fillCoefficient ?? NaN,
    isCalibrated:
      reel !== undefined && keepsCalibration(reel, convertToProperties(values, tolerances)),
    isFlat,
    cableWidthToleranceMm:
      tolerances.cableWidth ?? tolerances.cableDiameter ?? inferToleranceMm(winding.cableWidthMm),
    cableThicknessToleranceMm:
      tolerances.cableThickness ??
      tolerances.cableDiameter ??
      inferToleranceMm(winding.cableThicknessMm),
    topLayerFraction,
  };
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
  const { method, isFlat, lengthUnit, tolerances = {} } = input;
  if (getRequiredFields(method, isFlat).some((field) => input.values[field] === undefined))
    return null;
  const values = input.values as Required<FieldValues>;
  const winding = getWinding(values);
  const properties = convertToProperties(values, tolerances);

  function createEstimate(
    lengthMm: number,
    margins = calculateMargins(lengthMm, lengthUnit),
  ): Measurement {
    return {
      method,
      lengthMm,
      ...margins,
      properties,
      readings: {
        rimGapMm: values.rimGap,
        turnCount: values.turnCount,
        grossWeightKg: values.grossWeight,
        topLayerFraction: input.topLayerFraction ?? undefined,
      },
      jacketMark: null,
      innerMark: null,
    };
  }

  switch (method) {
    case 'dimensions':
    case 'rim': {
      const { lengthMm, ...range } = estimateWinding(getWindingInput(input));
      return {
        ...createEstimate(lengthMm, convertRangeToMargins(lengthMm, range, lengthUnit)),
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
