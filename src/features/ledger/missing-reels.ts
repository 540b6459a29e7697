import { sql } from 'drizzle-orm';

/** True for a row of `reels` that a count did not find, until a later entry shows that it exists. */
export const IS_REEL_MISSING = sql`reels.id IN (
  SELECT answer.reel_id FROM movements AS answer
  WHERE answer.type = 'missing' AND answer.removed_at IS NULL AND NOT EXISTS (
    SELECT 1 FROM movements AS later
    WHERE later.reel_id = answer.reel_id AND later.position > answer.position
      AND later.type != 'duplicated' AND later.removed_at IS NULL
  )
)`.mapWith(Boolean);
