import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CABLE_SIZE_COLUMNS } from './cable-size';

export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  coreDiameterMm: real('core_diameter_mm').notNull(),
  widthMm: real('width_mm').notNull(),
  ...CABLE_SIZE_COLUMNS,
  flangeDiameterMm: real('flange_diameter_mm'),
  fillCoefficient: real('fill_coefficient').notNull(),
  createdAt: integer('created_at').notNull(),
});

export type Template = typeof templates.$inferSelect;
