import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { JACKET_COLORS } from './reels';

export const cutPlans = sqliteTable('cut_plans', {
  id: integer('id').primaryKey(),
  jobId: integer('job_id'),
  /** The cable type of a new run. Null until one is chosen. */
  cableTypeId: integer('cable_type_id'),
  /** Restricts the plan to the reels at one location. */
  locationId: integer('location_id'),
  slackPercent: real('slack_percent').notNull(),
  slackMm: real('slack_mm').notNull(),
  /** Null while the runs are still being listed. */
  plannedAt: integer('planned_at'),
});

export const cutRuns = sqliteTable('cut_runs', {
  id: integer('id').primaryKey(),
  planId: integer('plan_id').notNull(),
  cableTypeId: integer('cable_type_id'),
  /** Null accepts any color. */
  color: text('color', { enum: JACKET_COLORS }),
  label: text('label').notNull(),
  origin: text('origin'),
  destination: text('destination'),
  lengthMm: real('length_mm').notNull(),
  quantity: integer('quantity').notNull(),
});

/** Each reel at planning time, to detect later changes. */
export const plannedReels = sqliteTable('planned_reels', {
  id: integer('id').primaryKey(),
  planId: integer('plan_id').notNull(),
  reelId: text('reel_id').notNull(),
  reelName: text('reel_name').notNull(),
  /** The low end of the reel's range at planning, plus the plan's cuts that were done by then. */
  usableLengthMm: real('usable_length_mm').notNull(),
});

export const plannedCuts = sqliteTable('planned_cuts', {
  id: integer('id').primaryKey(),
  runId: integer('run_id').notNull(),
  /** One-based position within the run's quantity. */
  pieceNumber: integer('piece_number').notNull(),
  /** The run's length plus slack. */
  lengthMm: real('length_mm').notNull(),
  /** Null when the cut fits on no reel. */
  reelId: text('reel_id'),
  /** The cut is done while this movement is not undone. */
  movementSequence: integer('movement_sequence'),
});
