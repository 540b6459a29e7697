import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CABLE_SIZE_COLUMNS } from './cable-size';

const NAME_COLUMNS = {
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  /** Unique. All spellings of the name fold to it. */
  key: text('key').notNull(),
  searchKey: text('search_key').notNull(),
  /** When the name was last changed, or another was merged into it. */
  renamedAt: integer('renamed_at'),
};

export const cableTypes = sqliteTable('cable_types', {
  ...NAME_COLUMNS,
  ...CABLE_SIZE_COLUMNS,
  cableWeightKgPerKm: real('cable_weight_kg_per_km'),
  /** Stock is low when the total in all locations is under this. */
  minimumMm: real('minimum_mm'),
});

export const locations = sqliteTable('locations', NAME_COLUMNS);

export const jobs = sqliteTable('jobs', {
  ...NAME_COLUMNS,
  finishedAt: integer('finished_at'),
  /** Restricts the job's plan to the reels at one location. */
  locationId: integer('location_id'),
  /** Added to each run. Null is no slack. */
  slackPercent: real('slack_percent'),
  slackMm: real('slack_mm'),
});
