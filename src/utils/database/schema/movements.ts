import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type LedgerState, MEASURE_METHODS } from './reels';

export const MOVEMENT_TYPES = ['created', 'used', 'corrected', 'remeasured', 'duplicated'] as const;
export type MovementType = (typeof MOVEMENT_TYPES)[number];

export const movements = sqliteTable('movements', {
  /** The order of writing, which is the order of history. */
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull(),
  /** Not a foreign key: movements outlive their reel. */
  reelId: text('reel_id').notNull(),

  // Snapshots of the reel at the time of writing.
  reelName: text('reel_name').notNull(),
  cableType: text('cable_type'),
  cableTypeKey: text('cable_type_key').notNull(),

  type: text('type', { enum: MOVEMENT_TYPES }).notNull(),
  /** Null when the movement measured nothing: a typed use, a duplicate or a dimension edit. */
  method: text('method', { enum: MEASURE_METHODS }),
  deltaMm: real('delta_mm').notNull(),
  /** For a use, the length entered before clamping. Usage totals count this. */
  enteredMm: real('entered_mm'),
  lengthBeforeMm: real('length_before_mm').notNull(),
  lengthAfterMm: real('length_after_mm').notNull(),
  outerDiameterMm: real('outer_diameter_mm'),
  job: text('job'),
  jobKey: text('job_key').notNull(),
  note: text('note'),
  /** The former values of the columns that the movement changed, other than the length. */
  previousState: text('previous_state', { mode: 'json' }).$type<Partial<LedgerState>>(),
  undoneAt: integer('undone_at'),
  createdAt: integer('created_at').notNull(),
});

export type Movement = typeof movements.$inferSelect;
