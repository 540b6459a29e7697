import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const BATCH_TYPES = [
  'pull',
  'add',
  'replace',
  'move',
  'archive',
  'unarchive',
  'import',
  'count',
] as const;
export type BatchType = (typeof BATCH_TYPES)[number];

/** One action on several reels, which is undone as a whole. */
export const batches = sqliteTable('batches', {
  id: integer('id').primaryKey(),
  type: text('type', { enum: BATCH_TYPES }).notNull(),
  /** The location that the action is limited to. */
  locationId: integer('location_id'),
  createdAt: integer('created_at').notNull(),
  /** Null while the action can still gain movements. */
  finishedAt: integer('finished_at'),
  undoneAt: integer('undone_at'),
});

/** The reel columns that a batch can set outside the ledger. */
export const RESTORABLE_FIELDS = [
  'name',
  'reference',
  'cableTypeId',
  'locationId',
  'color',
  'note',
  'archivedAt',
] as const;
export type RestorableField = (typeof RESTORABLE_FIELDS)[number];

export const reelChanges = sqliteTable('reel_changes', {
  id: integer('id').primaryKey(),
  batchId: integer('batch_id').notNull(),
  reelId: text('reel_id').notNull(),
  field: text('field', { enum: RESTORABLE_FIELDS }).notNull(),
  oldValue: text('old_value', { mode: 'json' }).$type<string | number>(),
  newValue: text('new_value', { mode: 'json' }).$type<string | number>(),
  /** For a change of cable type, the movements that followed it. */
  retypedSequences: text('retyped_sequences', { mode: 'json' }).$type<number[]>(),
});
