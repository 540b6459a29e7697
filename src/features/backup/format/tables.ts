import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { cutPlans, cutRuns, plannedCuts, plannedReels } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { settings } from '@/utils/database/schema/settings';
import { stockMinimums } from '@/utils/database/schema/stock-minimums';
import { templates } from '@/utils/database/schema/templates';

/** A row in Drizzle's form: keyed by property name, with booleans and JSON decoded. */
export type Row = Record<string, unknown>;

export interface BackupTable {
  name: string;
  definition: SQLiteTable;
  /** Each column with its property name. */
  fields: { key: string; column: SQLiteColumn }[];
}

function describeTable(definition: SQLiteTable): BackupTable {
  return {
    name: getTableName(definition),
    definition,
    fields: Object.entries(getTableColumns(definition)).map(([key, column]) => ({ key, column })),
  };
}

/** Every table but `device_state`. A table precedes those that hold a foreign key to it. */
export const BACKUP_TABLES = [
  reels,
  movements,
  templates,
  settings,
  stockMinimums,
  cutPlans,
  cutRuns,
  plannedReels,
  plannedCuts,
].map(describeTable);
