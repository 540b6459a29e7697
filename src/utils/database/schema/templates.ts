import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  coreDiameterMm: real('core_diameter_mm').notNull(),
  widthMm: real('width_mm').notNull(),
  cableDiameterMm: real('cable_diameter_mm'),
  cableWidthMm: real('cable_width_mm'),
  cableThicknessMm: real('cable_thickness_mm'),
  flangeDiameterMm: real('flange_diameter_mm'),
  fillCoefficient: real('fill_coefficient').notNull(),
  createdAt: integer('created_at').notNull(),
});

export type Template = typeof templates.$inferSelect;
