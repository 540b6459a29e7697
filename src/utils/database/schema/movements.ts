import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LENGTH_UNITS, type LengthUnit } from '@/utils/units';

import { type JacketMark, type LedgerState, MEASURE_METHODS, type ReelProperties } from './reels';

export const MOVEMENT_TYPES = [
  'created',
  'used',
  'corrected',
  'remeasured',
  'duplicated',
  'moved',
  'counted',
  'missing',
  'archived',
  'unarchived',
] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

/** The jacket marks at the free end before and after a use. */
export interface UseMarks {
  start: number;
  end: number;
  unit: LengthUnit;
  direction: NonNullable<JacketMark['direction']>;
}

/** What a measurement found, beside the length and the reel's properties. */
export interface MeasurementDetails extends Pick<
  LedgerState,
  'marginBelowMm' | 'marginAboveMm' | 'readings' | 'jacketMark' | 'innerMark'
> {
  /** The starting length is the full length of a replaced reel, so it lacks no earlier use. */
  isFullLength?: boolean;
  /** For a copy, the state that it takes from its original. */
  inheritedState?: Pick<
    LedgerState,
    'fullLengthMm' | 'measuredLengthMm' | 'measuredAt' | 'isOuterDiameterCurrent'
  >;
}

/** The first value of each input that has been edited. */
export interface OriginalInputs {
  enteredMm?: number | null;
  marks?: UseMarks | null;
  occurredAt?: number;
  job?: string | null;
  note?: string | null;
}

export const movements = sqliteTable('movements', {
  /** The order of writing. */
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull(),
  /** Not a foreign key: movements outlive their reel. */
  reelId: text('reel_id').notNull(),
  /**
   * The order of history, unique within a reel. It is the time of the movement, raised where
   * necessary to follow the previous one, so it also orders the movements of different reels.
   */
  position: integer('position').notNull(),
  batchId: integer('batch_id'),

  // Snapshots of the reel at the time of writing.
  reelName: text('reel_name').notNull(),
  reelNumber: integer('reel_number'),
  reelReference: text('reel_reference'),
  cableTypeId: integer('cable_type_id'),

  type: text('type', { enum: MOVEMENT_TYPES }).notNull(),
  /** Null when the movement measured nothing: a typed use, a duplicate or a dimension edit. */
  method: text('method', { enum: MEASURE_METHODS }),
  /** The length used, before clamping, or the length measured. Usage totals count this. */
  enteredMm: real('entered_mm'),
  /** For a use, the unit in which the user read the reel's length. */
  lengthUnit: text('length_unit', { enum: LENGTH_UNITS }),
  marks: text('marks', { mode: 'json' }).$type<UseMarks>(),
  measurement: text('measurement', { mode: 'json' }).$type<MeasurementDetails>(),
  properties: text('properties', { mode: 'json' }).$type<Partial<ReelProperties>>(),
  /** The use took place before the reel's starting length was entered. */
  precedesCreation: integer('precedes_creation', { mode: 'boolean' }).notNull(),
  /** The use neither reads nor advances the reel's mark, as under schema version 1. */
  ignoresReelMark: integer('ignores_reel_mark', { mode: 'boolean' }).notNull(),
  jobId: integer('job_id'),
  note: text('note'),
  fromLocationId: integer('from_location_id'),
  toLocationId: integer('to_location_id'),
  /** For the creation of an offcut, the use that it came from. */
  sourceSequence: integer('source_sequence'),

  /** Equals `createdAt` unless the user chose a day. It is then noon of that day. */
  occurredAt: integer('occurred_at').notNull(),
  createdAt: integer('created_at').notNull(),
  original: text('original', { mode: 'json' }).$type<OriginalInputs>(),
  removedAt: integer('removed_at'),

  // A cache of the replay. A removed movement keeps its last values.
  /** Excludes cable that a use's marks show to have gone unlogged before it. */
  deltaMm: real('delta_mm').notNull(),
  lengthBeforeMm: real('length_before_mm').notNull(),
  lengthAfterMm: real('length_after_mm').notNull(),
});

export type Movement = typeof movements.$inferSelect;
