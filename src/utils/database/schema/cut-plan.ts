import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The open plan. Holds at most one row, with `id` 1. */
export const cutPlans = sqliteTable('cut_plans', {
  id: integer('id').primaryKey(),
  /** Empty until a cable type is chosen. */
  cableType: text('cable_type').notNull(),
  /** Restricts the plan to the reels at one location. */
  location: text('location'),
  job: text('job'),
  slackPercent: real('slack_percent').notNull(),
  slackMm: real('slack_mm').notNull(),
  /** Null while the runs are still being listed. */
  plannedAt: integer('planned_at'),
});

export const cutRuns = sqliteTable('cut_runs', {
  id: integer('id').primaryKey(),
  label: text('label').notNull(),
  lengthMm: real('length_mm').notNull(),
  quantity: integer('quantity').notNull(),
});

/** Each reel at planning time, to detect later changes. */
export const plannedReels = sqliteTable('planned_reels', {
  reelId: text('reel_id').primaryKey(),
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
