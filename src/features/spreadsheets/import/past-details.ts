// The details that saved reels have had. A row without a date that repeats one is an old row.
import type { Session } from '@/utils/database/database';
import { groupByKey } from '@/utils/group-by-key';
import { createGroupKey } from '@/utils/text';

const PAST_DETAILS_SQL = `
  SELECT reel_id, replace(field, 'Id', ''), CASE field
    WHEN 'cableTypeId' THEN (SELECT name FROM cable_types WHERE id = value)
    WHEN 'locationId' THEN (SELECT name FROM locations WHERE id = value)
    ELSE value END
  FROM (
    SELECT reel_id, field, old_value ->> '$' AS value FROM reel_changes
    UNION SELECT reel_id, field, new_value ->> '$' FROM reel_changes
    UNION SELECT reel_id, 'name', reel_name FROM movements JOIN reels ON reels.id = reel_id
      WHERE type = 'created' AND reel_name != name
    UNION SELECT reel_id, 'cableTypeId', cable_type_id FROM movements WHERE type = 'created'
    UNION SELECT reel_id, 'locationId', from_location_id FROM movements
      WHERE type = 'moved' AND removed_at IS NULL
  )
  WHERE value IS NOT NULL`;

const RENAMED_DETAILS_SQL = `
  SELECT reels.id, 'cableType', NULL FROM reels
    JOIN cable_types ON cable_types.id = cable_type_id WHERE renamed_at >= created_at
  UNION ALL SELECT reels.id, 'location', NULL FROM reels
    JOIN locations ON locations.id = location_id WHERE renamed_at >= created_at`;

export interface PastDetail {
  field: string;
  /** Null for a name that a rename or a merge has replaced, which is no longer stored. */
  text: string | null;
}

/** Returns the past details of each reel, by its id. */
export async function readPastDetails(session: Session): Promise<Map<string, PastDetail[]>> {
  const rows = await session.execute(`${PAST_DETAILS_SQL} UNION ALL ${RENAMED_DETAILS_SQL}`);
  const details = rows.map(([reelId, field, text]) => ({
    reelId: String(reelId),
    field: String(field),
    text: text === null ? null : String(text),
  }));
  return groupByKey(details, ({ reelId }) => reelId);
}

/** Returns the group keys of all cable types and locations. */
export async function listNameKeys(session: Session): Promise<string[]> {
  const rows = await session.execute('SELECT key FROM cable_types UNION SELECT key FROM locations');
  return rows.map(([key]) => String(key));
}

/** A `text` that is not among `nameKeys` counts as the name that a rename or a merge replaced. */
export function isPastDetail(
  pastDetails: readonly PastDetail[],
  field: string,
  text: string,
  nameKeys: readonly string[],
): boolean {
  const key = createGroupKey(text);
  return pastDetails
    .filter((detail) => detail.field === field)
    .some((detail) =>
      detail.text === null ? !nameKeys.includes(key) : createGroupKey(detail.text) === key,
    );
}
