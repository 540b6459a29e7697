import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const stockMinimums = sqliteTable('stock_minimums', {
  cableTypeKey: text('cable_type_key').primaryKey(),
  cableType: text('cable_type').notNull(),
  minimumMm: real('minimum_mm').notNull(),
});
