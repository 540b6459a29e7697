import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LANGUAGE_PREFERENCES } from '@/utils/i18n/locale';
import { LENGTH_UNITS, type Unit, UNITS } from '@/utils/units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Holds at most one row, with `id` 1. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  defaultFillCoefficient: real('default_fill_coefficient').notNull(),
  defaultUnit: text('default_unit', { enum: UNITS }).notNull(),
  lengthUnit: text('length_unit', { enum: LENGTH_UNITS }).notNull(),
  theme: text('theme', { enum: THEME_PREFERENCES }).notNull(),
  language: text('language', { enum: LANGUAGE_PREFERENCES }).notNull(),
  /** The last unit selected for each dimension field. It overrides `defaultUnit`. */
  lastUnits: text('last_units', { mode: 'json' }).$type<Partial<Record<string, Unit>>>().notNull(),
});

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;
