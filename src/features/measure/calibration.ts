import type { ReelProperties } from '@/utils/database/schema/reels';
import { removeFloatNoise } from '@/utils/rounding';

import { isFillCoefficientInRange } from './formulas';
import { createKnownMeasurement, type Measurement } from './measurement';

/** A calibrated coefficient is valid only for the values that it was derived from. */
const CALIBRATION_INPUTS = [
  'coreDiameterMm',
  'widthMm',
  'cableDiameterMm',
  'cableWidthMm',
  'cableThicknessMm',
  'fillCoefficient',
] as const;

export interface Calibration {
  fillCoefficient: number;
  /** The true length with the learned coefficient. Null when the coefficient is out of range. */
  measurement: Measurement | null;
}

/** Returns the coefficient with which a winding estimate equals `trueLengthMm`. */
export function calibrateEstimate(estimate: Measurement, trueLengthMm: number): Calibration {
  const estimateCoefficient = estimate.properties.fillCoefficient;
  if (!estimateCoefficient)
    throw new Error(`A "${estimate.method}" measurement has no fill coefficient`);
  // The winding formula is linear in the coefficient.
  const fillCoefficient = removeFloatNoise(
    (estimateCoefficient * trueLengthMm) / estimate.lengthMm,
  );
  if (!isFillCoefficientInRange(fillCoefficient)) return { fillCoefficient, measurement: null };
  const properties = { ...estimate.properties, fillCoefficient, isCalibrated: true };
  return { fillCoefficient, measurement: { ...createKnownMeasurement(trueLengthMm), properties } };
}

/** True when `reel` is calibrated and `changes` alters none of the calibration's inputs. */
export function keepsCalibration(reel: ReelProperties, changes: Partial<ReelProperties>): boolean {
  return (
    reel.isCalibrated &&
    CALIBRATION_INPUTS.every((key) => changes[key] === undefined || changes[key] === reel[key])
  );
}
