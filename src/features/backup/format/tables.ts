import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import { batches, reelChanges } from '@/utils/database/schema/batches';
import { cableTypes, jobs, locations } from '@/utils/database/schema/catalog';
import { cutRuns, plannedCuts } from '@/utils/database/schema/cut-plan';
import { movements } from '@/utils/database/schema/movements';
import { reels } from '@/utils/database/schema/reels';
import { settings } from '@/utils/database/schema/settings';
import { templates } from '@/utils/database/schema/templates';

export interface BackupTable {
  name: string;
  definition: SQLiteTable;
  columns: SQLiteColumn[];
}

function describeTable(definition: SQLiteTable): BackupTable {
  const { name, columns } = getTableConfig(definition);
  return { name, definition, columns: columns as SQLiteColumn[] };
}

/** Every table but `device_state`. A table precedes those that hold a foreign key to it. */
export const BACKUP_TABLES = [
  cableTypes,
  locations,
  jobs,
  batches,
  reels,
  reelChanges,
  movements,
  templates,
  settings,
  cutRuns,
  plannedCuts,
].map(describeTable);
