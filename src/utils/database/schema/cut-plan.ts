import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { JACKET_COLORS } from './reels';

export const cutRuns = sqliteTable('cut_runs', {
  id: integer('id').primaryKey(),
  jobId: integer('job_id').notNull(),
  cableTypeId: integer('cable_type_id'),
  /** Null accepts any color. */
  color: text('color', { enum: JACKET_COLORS }),
  label: text('label').notNull(),
  origin: text('origin'),
  destination: text('destination'),
  lengthMm: real('length_mm').notNull(),
  quantity: integer('quantity').notNull(),
});

/** A piece of a run has a row once it has been planned. */
export const plannedCuts = sqliteTable('planned_cuts', {
  id: integer('id').primaryKey(),
  runId: integer('run_id').notNull(),
  /** One-based position within the run's quantity. */
  pieceNumber: integer('piece_number').notNull(),
  /** The run's length plus slack, at the time of planning. */
  lengthMm: real('length_mm').notNull(),
  /** Null when the cut fits on no reel. */
  reelId: text('reel_id'),
  /** The use that recorded the cut. */
  movementSequence: integer('movement_sequence'),
  /** The run's length when that use was recorded. */
  runLengthMm: real('run_length_mm'),
});

/**
 * Joins `planned_cuts` and `cut_runs` to `movements`. A cut is done until its use is removed or
 * edited to another job. Under schema version 1, a use could lack the run's job from the start.
 */
export const IS_USE_OF_CUT_SQL = `movements.sequence = planned_cuts.movement_sequence
  AND movements.removed_at IS NULL
  AND (movements.job_id = cut_runs.job_id OR json_type(movements.original, '$.job') IS NULL)`;
