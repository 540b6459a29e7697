import { createContext } from 'react';

import { useRequiredContext } from '@/utils/required-context';

import type { SqlConnection } from './connection';

/** A temporary database file that an entry point provides. The main connection can attach it. */
export interface ScratchDatabase {
  /** Replaces the file with an empty database, and returns a connection of its own. */
  create: () => Promise<SqlConnection>;
  /** Closes the connection and deletes the file, including one that an earlier process left. */
  remove: () => Promise<void>;
}

export const ScratchDatabaseContext = createContext<ScratchDatabase | null>(null);

export function useScratchDatabase(): ScratchDatabase {
  return useRequiredContext(ScratchDatabaseContext, 'ScratchDatabaseContext');
}
