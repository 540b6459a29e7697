// The length and likely range of a winding, for the Tape and Rim methods.
import { calculateWoundLengthMm, DEFAULT_FILL_COEFFICIENT, type Winding } from './formulas';
import { type LengthRange, WINDING_ERROR } from './range';

const OUTER_DIAMETER_ERROR_MM = 4;
/** Half of the step between two answers about the top layer, as a fraction of that layer. */
const STATED_TOP_LAYER_ERROR = 1 / 8;
/** A step is offered when it removes at least this fraction of the range's width. */
const MIN_NARROWING = 1 / 8;

export interface WindingInput extends Winding {
  fillCoefficient: number;
  /** `fillCoefficient` was derived from a known length, which cancels the cable's tolerances. */
  isCalibrated: boolean;
  isFlat: boolean;
  cableWidthToleranceMm: number;
  cableThicknessToleranceMm: number;
  /** Null when the user has not said how full the top layer is. */
  topLayerFraction: number | null;
}

export type NarrowingStep = 'topLayer' | 'acrossTurns';

/** Returns the factor on the length for a cable at the upper (1) or lower (-1) end of its tolerances. */
function getCableSizeFactor(input: WindingInput, sign: 1 | -1): number {
  if (input.isCalibrated) return 1;
  const getRatio = (sizeMm: number, toleranceMm: number): number =>
    sizeMm / (sizeMm + sign * Math.min(toleranceMm, sizeMm / 2));
  return (
    getRatio(input.cableWidthMm, input.cableWidthToleranceMm) *
    getRatio(input.cableThicknessMm, input.cableThicknessToleranceMm)
  );
}

/** The errors are independent, so each side of the range is their root sum of squares. */
export function estimateWinding(input: WindingInput): LengthRange & { lengthMm: number } {
  const { fillCoefficient, topLayerFraction } = input;
  const formulaLengthMm = calculateWoundLengthMm(input, fillCoefficient);
  const getOuterLengthMm = (diameterDifferenceMm: number): number =>
    calculateWoundLengthMm(
      { ...input, coreDiameterMm: input.outerDiameterMm - diameterDifferenceMm },
      fillCoefficient,
    );
  const topLayerMm = getOuterLengthMm(2 * input.cableThicknessMm);
  const readingErrorMm = getOuterLengthMm(OUTER_DIAMETER_ERROR_MM);
  const lengthMm = formulaLengthMm - (1 - (topLayerFraction ?? 1)) * topLayerMm;

  const errorBelowMm = Math.hypot(
    lengthMm * WINDING_ERROR.below,
    readingErrorMm,
    lengthMm * (1 - getCableSizeFactor(input, 1)),
    topLayerMm * (topLayerFraction === null ? 1 : STATED_TOP_LAYER_ERROR),
  );
  const errorAboveMm = Math.hypot(
    lengthMm * WINDING_ERROR.above,
    readingErrorMm,
    lengthMm * (getCableSizeFactor(input, -1) - 1),
    topLayerMm * (topLayerFraction === null ? 0 : STATED_TOP_LAYER_ERROR),
  );
  // A typed coefficient above the default does not raise the low end.
  const lowFactor = input.isCalibrated
    ? 1
    : Math.min(1, DEFAULT_FILL_COEFFICIENT / fillCoefficient);
  return {
    lengthMm,
    lowMm: Math.max(0, lengthMm - errorBelowMm) * lowFactor,
    highMm: lengthMm + errorAboveMm,
  };
}

function getRangeWidthMm(input: WindingInput): number {
  const { lowMm, highMm } = estimateWinding(input);
  return highMm - lowMm;
}

/** Returns the step that would narrow the range most, or null when none would narrow it much. */
export function findNarrowingStep(
  input: WindingInput,
  acrossTurnsToleranceMm: number,
): NarrowingStep | null {
  const topLayerWidthMm = getRangeWidthMm({
    ...input,
    topLayerFraction: input.topLayerFraction ?? 1,
  });
  const acrossTurnsWidthMm = getRangeWidthMm({
    ...input,
    cableWidthToleranceMm: acrossTurnsToleranceMm,
    // Adjacent turns of flat cable give only its width.
    cableThicknessToleranceMm: input.isFlat
      ? input.cableThicknessToleranceMm
      : acrossTurnsToleranceMm,
  });
  const maxWidthMm = (1 - MIN_NARROWING) * getRangeWidthMm(input);
  if (Math.min(topLayerWidthMm, acrossTurnsWidthMm) > maxWidthMm) return null;
  return topLayerWidthMm <= acrossTurnsWidthMm ? 'topLayer' : 'acrossTurns';
}
