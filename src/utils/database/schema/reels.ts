import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LengthUnit } from '@/utils/units';

import { CABLE_SIZE_COLUMNS, type CableSize } from './cable-size';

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

export const JACKET_COLORS = [
  'black',
  'white',
  'grey',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'greenYellow',
  'blue',
  'purple',
  'pink',
] as const;
export type JacketColor = (typeof JACKET_COLORS)[number];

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
  /** A short number to write on the flange. It is never reused. */
  number: integer('number').notNull(),
  name: text('name').notNull(),
  reference: text('reference'),
  cableTypeId: integer('cable_type_id'),
  locationId: integer('location_id'),
  color: text('color', { enum: JACKET_COLORS }),
  note: text('note'),
  photoFileName: text('photo_file_name'),
  templateId: text('template_id'),

  // Derived from the text columns above, for sorting and searching in SQL.
  nameKey: text('name_key').notNull(),
  searchKey: text('search_key').notNull(),

  // From here to `innerMark`, the columns are a cache of the replay of the reel's history.
  coreDiameterMm: real('core_diameter_mm'),
  outerDiameterMm: real('outer_diameter_mm'),
  widthMm: real('width_mm'),
  ...CABLE_SIZE_COLUMNS,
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
  readings: text('readings', { mode: 'json' }).$type<Readings>().notNull(),
  measuredAt: integer('measured_at').notNull(),
  /** The uncertainty of the last measurement. Uses do not reduce it. Zero for a known length. */
  marginBelowMm: real('margin_below_mm').notNull(),
  marginAboveMm: real('margin_above_mm').notNull(),
  jacketMark: text('jacket_mark', { mode: 'json' }).$type<JacketMark>(),
  innerMark: text('inner_mark', { mode: 'json' }).$type<InnerMark>(),

  archivedAt: integer('archived_at'),
  lastViewedAt: integer('last_viewed_at'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export type ReelRecord = typeof reels.$inferSelect;

/** A reel with the present names of its cable type and its location. */
export type Reel = ReelRecord & { cableType: string | null; location: string | null };

/** The physical properties that a measurement stores on a reel, for the next measurement. */
export type ReelProperties = Pick<
  Reel,
  | 'coreDiameterMm'
  | 'outerDiameterMm'
  | 'widthMm'
  | keyof CableSize
  | 'flangeDiameterMm'
  | 'fillCoefficient'
  | 'isCalibrated'
  | 'emptyWeightKg'
  | 'cableWeightKgPerKm'
>;

/** The result of replaying a reel's history. */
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
    | 'readings'
    | 'jacketMark'
    | 'innerMark'
  >;
