import { count, desc, max, ne, sql } from 'drizzle-orm';

import type { Session } from '@/utils/database/database';
import { reels } from '@/utils/database/schema/reels';

export type KnownValueField = 'cableType' | 'location' | 'job';

/** One group of spellings, labelled with the most recent spelling. */
export interface KnownValue {
  key: string;
  label: string;
}

const REEL_COLUMNS = {
  cableType: { key: reels.cableTypeKey, label: reels.cableType },
  location: { key: reels.locationKey, label: reels.location },
};

/** Skips through the job index from key to key, so the cost grows with jobs and not movements. */
const LIST_JOBS_SQL = `
  WITH RECURSIVE job_keys(key) AS (
    SELECT min(job_key) FROM movements WHERE job_key > ''
    UNION ALL
    SELECT (SELECT min(job_key) FROM movements WHERE job_key > key) FROM job_keys WHERE key NOT NULL
  )
  SELECT job_key, job FROM movements
  WHERE sequence IN (SELECT (SELECT max(sequence) FROM movements WHERE job_key = key) FROM job_keys)
  ORDER BY sequence DESC`;

/** Lists the values entered earlier: jobs by recency, cable types and locations by reel count. */
export async function listKnownValues(
  session: Session,
  field: KnownValueField,
): Promise<KnownValue[]> {
  if (field === 'job') {
    const rows = await session.execute(LIST_JOBS_SQL);
    return rows.map(([key, label]) => ({ key: String(key), label: String(label) }));
  }
  const columns = REEL_COLUMNS[field];
  // With max(), SQLite takes the bare label column from the row that holds the maximum.
  const rows = await session
    .select({
      key: columns.key,
      label: sql<string>`${columns.label}`,
      latest: max(reels.createdAt),
    })
    .from(reels)
    .where(ne(columns.key, ''))
    .groupBy(columns.key)
    .orderBy(desc(count()), columns.key);
  return rows.map(({ key, label }) => ({ key, label }));
}
