import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LengthUnit } from '@/utils/units';

/** How a length was obtained. `known` is a typed length, and `import` comes from a spreadsheet. */
export const MEASURE_METHODS = [
  'dimensions',
  'rim',
  'turns',
  'weight',
  'marks',
  'known',
  'empty',
  'import',
] as const;
export type MeasureMethod = (typeof MEASURE_METHODS)[number];

/** The sequential length mark printed on the jacket at the cable's free end. */
export interface JacketMark {
  value: number;
  unit: LengthUnit;
  /** Whether the mark at the free end rises or falls as cable is used. Null when unknown. */
  direction: 'ascending' | 'descending' | null;
}

/** The mark at the end of the cable that is fixed to the core. */
export type InnerMark = Pick<JacketMark, 'value' | 'unit'>;

/** The inputs of a measurement that hold only for its moment, beside the outer diameter. */
export interface Readings {
  rimGapMm?: number;
  turnCount?: number;
  grossWeightKg?: number;
  /** How full the top layer is, above 0 and up to 1. Absent when the user did not say. */
  topLayerFraction?: number;
}

export const reels = sqliteTable('reels', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  reference: text('reference'),
  cableType: text('cable_type'),
  location: text('location'),
  photoFileName: text('photo_file_name'),
  templateId: text('template_id'),

  // Derived from the text columns above, for sorting, grouping and searching in SQL.
  nameKey: text('name_key').notNull(),
  cableTypeKey: text('cable_type_key').notNull(),
  locationKey: text('location_key').notNull(),
  searchKey: text('search_key').notNull(),

  coreDiameterMm: real('core_diameter_mm'),
  outerDiameterMm: real('outer_diameter_mm'),
  widthMm: real('width_mm'),
  /** Set for round cable. Flat cable has `cableWidthMm` and `cableThicknessMm` instead. */
  cableDiameterMm: real('cable_diameter_mm'),
  cableWidthMm: real('cable_width_mm'),
  cableThicknessMm: real('cable_thickness_mm'),
  flangeDiameterMm: real('flange_diameter_mm'),
  fillCoefficient: real('fill_coefficient'),
  /** True when `fillCoefficient` was derived from a known length of this reel. */
  isCalibrated: integer('is_calibrated', { mode: 'boolean' }).notNull(),
  emptyWeightKg: real('empty_weight_kg'),
  cableWeightKgPerKm: real('cable_weight_kg_per_km'),

  /** True while the length has not changed since `outerDiameterMm` was entered. */
  isOuterDiameterCurrent: integer('is_outer_diameter_current', { mode: 'boolean' }).notNull(),
  currentLengthMm: real('current_length_mm').notNull(),
  /** The greatest length that the reel has held. It scales the gauge. */
  fullLengthMm: real('full_length_mm').notNull(),
  /** The result of the last measurement or correction, before later uses. */
  measuredLengthMm: real('measured_length_mm').notNull(),
  method: text('method', { enum: MEASURE_METHODS }).notNull(),
  measuredAt: integer('measured_at').notNull(),
  /** The uncertainty of the last measurement. Uses do not reduce it. Zero for a known length. */
  marginBelowMm: real('margin_below_mm').notNull(),
  marginAboveMm: real('margin_above_mm').notNull(),
  jacketMark: text('jacket_mark', { mode: 'json' }).$type<JacketMark>(),

  archivedAt: integer('archived_at'),
  lastViewedAt: integer('last_viewed_at'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export type Reel = typeof reels.$inferSelect;

/** The physical properties that a measurement stores on a reel, for the next measurement. */
export type ReelProperties = Pick<
  Reel,
  | 'coreDiameterMm'
  | 'outerDiameterMm'
  | 'widthMm'
  | 'cableDiameterMm'
  | 'cableWidthMm'
  | 'cableThicknessMm'
  | 'flangeDiameterMm'
  | 'fillCoefficient'
  | 'isCalibrated'
  | 'emptyWeightKg'
  | 'cableWeightKgPerKm'
>;

/** The columns that change only through a movement, and that undo restores. */
export type LedgerState = ReelProperties &
  Pick<
    Reel,
    | 'isOuterDiameterCurrent'
    | 'currentLengthMm'
    | 'fullLengthMm'
    | 'measuredLengthMm'
    | 'method'
    | 'measuredAt'
    | 'marginBelowMm'
    | 'marginAboveMm'
    | 'jacketMark'
  >;
