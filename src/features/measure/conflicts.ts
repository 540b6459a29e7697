import { removeFloatNoise } from '@/utils/rounding';

import type { FieldValues, MeasureField } from './fields';
import { calculateOuterDiameterMm, type Winding } from './formulas';

/** A partly wound second layer can still be counted. */
const MAX_COUNTED_LAYERS = 2;

/** Values that are valid one by one and impossible together. */
export interface Conflict {
  code:
    | 'flangeNotAboveCore'
    | 'gapPastCore'
    | 'outerNotAboveCore'
    | 'outerAboveFlange'
    | 'cableWiderThanReel'
    | 'lastLayer'
    | 'tooManyTurns'
    | 'emptyAboveGross';
  /** The fields involved, the most likely cause first. */
  fields: MeasureField[];
}

/** A missing value becomes NaN, for which every comparison is false. */
export function getWinding(values: FieldValues): Winding {
  const {
    coreDiameter = NaN,
    width = NaN,
    cableDiameter = NaN,
    flangeDiameter = NaN,
    rimGap = NaN,
  } = values;
  return {
    coreDiameterMm: coreDiameter,
    outerDiameterMm:
      values.outerDiameter ?? removeFloatNoise(calculateOuterDiameterMm(flangeDiameter, rimGap)),
    widthMm: width,
    cableWidthMm: values.cableWidth ?? cableDiameter,
    cableThicknessMm: values.cableThickness ?? cableDiameter,
  };
}

/** Checks each rule as soon as the values that it involves are present. */
export function findConflict(values: FieldValues, storedWidthMm = NaN): Conflict | null {
  const { coreDiameterMm, outerDiameterMm, widthMm, cableWidthMm, cableThicknessMm } =
    getWinding(values);
  const { flangeDiameter = NaN, turnCount = NaN, grossWeight = NaN, emptyWeight = NaN } = values;

  if (outerDiameterMm <= coreDiameterMm && values.rimGap === undefined) {
    return { code: 'outerNotAboveCore', fields: ['outerDiameter', 'coreDiameter'] };
  }
  if (flangeDiameter <= coreDiameterMm) {
    return { code: 'flangeNotAboveCore', fields: ['flangeDiameter', 'coreDiameter'] };
  }
  if (outerDiameterMm <= coreDiameterMm) {
    return { code: 'gapPastCore', fields: ['rimGap', 'flangeDiameter', 'coreDiameter'] };
  }
  if (outerDiameterMm > flangeDiameter) {
    return { code: 'outerAboveFlange', fields: ['outerDiameter', 'flangeDiameter'] };
  }
  if (cableWidthMm >= widthMm) {
    return { code: 'cableWiderThanReel', fields: ['cableDiameter', 'cableWidth', 'width'] };
  }
  if (removeFloatNoise(coreDiameterMm + 2 * cableThicknessMm) >= outerDiameterMm) {
    return {
      code: 'lastLayer',
      fields: ['cableDiameter', 'cableThickness', 'outerDiameter', 'rimGap', 'coreDiameter'],
    };
  }
  if (turnCount * cableWidthMm > MAX_COUNTED_LAYERS * storedWidthMm) {
    return { code: 'tooManyTurns', fields: ['turnCount'] };
  }
  if (emptyWeight > grossWeight) {
    return { code: 'emptyAboveGross', fields: ['emptyWeight', 'grossWeight'] };
  }
  return null;
}
