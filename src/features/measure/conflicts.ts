import { removeFloatNoise } from '@/utils/rounding';

import type { FieldValues, MeasureField } from './fields';
import { calculateOuterDiameterMm, type Winding } from './formulas';

/** A partly wound second layer can still be counted. */
const MAX_COUNTED_LAYERS = 2;
/** When a cable up to this size does not fit its reel, the reel's dimension is the likely error. */
const MAX_COMMON_CABLE_SIZE_MM = 70;

/** Values that are valid one by one and impossible together. */
export interface Conflict {
  code:
    | 'flangeNotAboveCore'
    | 'gapPastCore'
    | 'outerNotAboveCore'
    | 'outerAboveFlange'
    | 'widthTooSmall'
    | 'cableWiderThanReel'
    | 'coreTooSmall'
    | 'cableThickerThanCore'
    | 'flangeTooSmall'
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
export function findConflict(values: FieldValues): Conflict | null {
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
    return cableWidthMm <= MAX_COMMON_CABLE_SIZE_MM
      ? { code: 'widthTooSmall', fields: ['width'] }
      : { code: 'cableWiderThanReel', fields: ['cableDiameter', 'cableWidth', 'width'] };
  }
  if (cableThicknessMm >= coreDiameterMm) {
    return cableThicknessMm <= MAX_COMMON_CABLE_SIZE_MM
      ? { code: 'coreTooSmall', fields: ['coreDiameter', 'cableDiameter', 'cableThickness'] }
      : {
          code: 'cableThickerThanCore',
          fields: ['cableDiameter', 'cableThickness', 'coreDiameter'],
        };
  }
  const firstLayerDiameterMm = removeFloatNoise(coreDiameterMm + 2 * cableThicknessMm);
  if (firstLayerDiameterMm >= flangeDiameter) {
    return {
      code: 'flangeTooSmall',
      fields: ['flangeDiameter', 'cableDiameter', 'cableThickness', 'coreDiameter'],
    };
  }
  if (firstLayerDiameterMm >= outerDiameterMm) {
    return {
      code: 'lastLayer',
      fields: ['cableDiameter', 'cableThickness', 'outerDiameter', 'rimGap', 'coreDiameter'],
    };
  }
  if (turnCount * cableWidthMm > MAX_COUNTED_LAYERS * widthMm) {
    return { code: 'tooManyTurns', fields: ['turnCount', 'cableDiameter', 'cableWidth', 'width'] };
  }
  if (emptyWeight > grossWeight) {
    return { code: 'emptyAboveGross', fields: ['emptyWeight', 'grossWeight'] };
  }
  return null;
}
