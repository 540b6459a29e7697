import type { MeasureMethod, ReelProperties } from '@/utils/database/schema/reels';

export const CABLE_FIELDS = ['cableDiameter', 'cableWidth', 'cableThickness'] as const;

export const DIMENSION_FIELDS = [
  'coreDiameter',
  'outerDiameter',
  'width',
  ...CABLE_FIELDS,
  'flangeDiameter',
  'rimGap',
] as const;

export const MEASURE_FIELDS = [
  ...DIMENSION_FIELDS,
  'fillCoefficient',
  'turnCount',
  'outerMark',
  'innerMark',
  'grossWeight',
  'emptyWeight',
  'cableWeight',
  'knownLength',
] as const;

/** The methods that take input from a form. */
export const INPUT_METHODS = ['dimensions', 'rim', 'turns', 'marks', 'weight', 'known'] as const;

export type CableField = (typeof CABLE_FIELDS)[number];
export type DimensionField = (typeof DIMENSION_FIELDS)[number];
export type MeasureField = (typeof MEASURE_FIELDS)[number];
export type InputMethod = (typeof INPUT_METHODS)[number];

/** The valid fields of a form, in base units: mm, kg and kg/km. */
export type FieldValues = Partial<Record<MeasureField, number>>;

/** The tolerance of each cable size in millimetres. Absent when it was not recorded. */
export type CableTolerances = Partial<Record<CableField, number>>;

/** The fields that a reel or a template stores, and the column of each. */
export const STORED_FIELDS = [
  ['coreDiameter', 'coreDiameterMm'],
  ['outerDiameter', 'outerDiameterMm'],
  ['width', 'widthMm'],
  ['cableDiameter', 'cableDiameterMm'],
  ['cableWidth', 'cableWidthMm'],
  ['cableThickness', 'cableThicknessMm'],
  ['flangeDiameter', 'flangeDiameterMm'],
  ['fillCoefficient', 'fillCoefficient'],
  ['emptyWeight', 'emptyWeightKg'],
  ['cableWeight', 'cableWeightKgPerKm'],
] as const satisfies readonly (readonly [MeasureField, keyof ReelProperties])[];

export function isCableField(field: MeasureField): field is CableField {
  return CABLE_FIELDS.some((cableField) => cableField === field);
}

export function isDimensionField(field: MeasureField): field is DimensionField {
  return DIMENSION_FIELDS.some((dimensionField) => dimensionField === field);
}

/** True for the methods that use the winding formula, and therefore a fill coefficient. */
export function isWindingMethod(method: MeasureMethod): boolean {
  return method === 'dimensions' || method === 'rim';
}

export function usesCableSize(method: MeasureMethod): method is 'dimensions' | 'rim' | 'turns' {
  return isWindingMethod(method) || method === 'turns';
}

/** Returns the cable's size along the reel's axis, which adjacent turns add up. */
export function getAxialCableField(isFlat: boolean): CableField {
  return isFlat ? 'cableWidth' : 'cableDiameter';
}

/** Returns the fields that a method needs, in display order. */
export function getRequiredFields(method: InputMethod, isFlat: boolean): MeasureField[] {
  const cableFields: MeasureField[] = isFlat ? ['cableWidth', 'cableThickness'] : ['cableDiameter'];
  switch (method) {
    case 'dimensions':
      return ['coreDiameter', 'outerDiameter', 'width', ...cableFields, 'fillCoefficient'];
    case 'rim':
      return [
        'coreDiameter',
        'flangeDiameter',
        'rimGap',
        'width',
        ...cableFields,
        'fillCoefficient',
      ];
    case 'turns':
      return ['turnCount', 'coreDiameter', ...cableFields];
    case 'marks':
      return ['outerMark', 'innerMark'];
    case 'weight':
      return ['grossWeight', 'emptyWeight', 'cableWeight'];
    case 'known':
      return ['knownLength'];
  }
}

/** Maps field values to reel columns. The size of one cable shape clears that of the other. */
export function convertToProperties(
  values: FieldValues,
  tolerances: CableTolerances,
): Partial<ReelProperties> {
  const properties: Partial<ReelProperties> = {};
  if (CABLE_FIELDS.some((field) => values[field] !== undefined)) {
    for (const field of CABLE_FIELDS) {
      properties[`${field}Mm`] = null;
      properties[`${field}ToleranceMm`] = tolerances[field] ?? null;
    }
  }
  for (const [field, column] of STORED_FIELDS) {
    if (values[field] !== undefined) properties[column] = values[field];
  }
  return properties;
}

export function getStoredTolerances(properties: Partial<ReelProperties>): CableTolerances {
  const tolerances: CableTolerances = {};
  for (const field of CABLE_FIELDS) {
    const toleranceMm = properties[`${field}ToleranceMm`];
    if (typeof toleranceMm === 'number') tolerances[field] = toleranceMm;
  }
  return tolerances;
}

export const TOP_LAYER_FRACTIONS = [1, 0.75, 0.5, 0.25] as const;
export type TopLayerFraction = (typeof TOP_LAYER_FRACTIONS)[number];
