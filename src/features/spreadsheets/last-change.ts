import { sql } from 'drizzle-orm';

/** When a reel's row last changed. Renaming its cable type or its location changes the row too. */
export const REEL_CHANGED_AT = sql<number>`max(
  reels.updated_at,
  coalesce((SELECT renamed_at FROM cable_types WHERE id = reels.cable_type_id), 0),
  coalesce((SELECT renamed_at FROM locations WHERE id = reels.location_id), 0)
)`;
