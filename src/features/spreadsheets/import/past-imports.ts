import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { batches } from '@/utils/database/schema/batches';

const MAX_LISTED_IMPORT_COUNT = 20;

export interface PastImport {
  batchId: number;
  createdAt: number;
  /** The number of reels that it added or changed. */
  reelCount: number;
}

/** Lists the latest imports that have not been undone, newest first. */
export function listPastImports(session: Session): Promise<PastImport[]> {
  const reelCount = sql<number>`(SELECT count(*) FROM (
    SELECT reel_id FROM movements WHERE batch_id = batches.id
    UNION SELECT reel_id FROM reel_changes WHERE batch_id = batches.id
  ))`;
  return session
    .select({ batchId: batches.id, createdAt: batches.createdAt, reelCount })
    .from(batches)
    .where(and(eq(batches.type, 'import'), isNull(batches.undoneAt)))
    .orderBy(desc(batches.id))
    .limit(MAX_LISTED_IMPORT_COUNT);
}
