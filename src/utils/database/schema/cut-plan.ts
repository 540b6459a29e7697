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
  /** The run's length plus slack. */
  lengthMm: real('length_mm').notNull(),
  /** Null when the cut fits on no reel. */
  reelId: text('reel_id'),
  /** The cut is done while this movement is not removed. */
  movementSequence: integer('movement_sequence'),
});
