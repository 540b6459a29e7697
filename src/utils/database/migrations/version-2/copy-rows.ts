// Copies the rows of version 1 into the rebuilt tables.
import { createSearchKey, createSortKey } from '@/utils/text';

import type { SqlConnection } from '../../connection';
import { buildNameIdSql, parseOldText } from './names';

const MOVEMENTS_PER_STATEMENT = 10_000;

const UNCHANGED_REEL_COLUMNS = `id, name, reference, photo_file_name, template_id, name_key,
  search_key, core_diameter_mm, outer_diameter_mm, width_mm, cable_diameter_mm, cable_width_mm,
  cable_thickness_mm, flange_diameter_mm, fill_coefficient, is_calibrated, empty_weight_kg,
  cable_weight_kg_per_km, is_outer_diameter_current, current_length_mm, full_length_mm,
  measured_length_mm, method, measured_at, margin_below_mm, margin_above_mm, jacket_mark,
  archived_at, last_viewed_at, created_at, updated_at`;

/**
 * Numbers the reels in the order of their creations, because the clock can go backwards. Deleted
 * reels count, so a reel gets the same number from the database and from each of its backups.
 */
const NUMBER_STATEMENTS = [
  'CREATE TABLE reel_numbers (number INTEGER PRIMARY KEY, reel_id TEXT NOT NULL UNIQUE)',
  `INSERT OR IGNORE INTO reel_numbers (reel_id)
  SELECT reel_id FROM movements WHERE type = 'created' ORDER BY sequence`,
  'INSERT OR IGNORE INTO reel_numbers (reel_id) SELECT id FROM reels',
];

const COPY_REELS_SQL = `
  INSERT INTO new_reels (${UNCHANGED_REEL_COLUMNS}, number, cable_type_id, location_id, readings)
  SELECT ${UNCHANGED_REEL_COLUMNS},
    (SELECT number FROM reel_numbers WHERE reel_id = reels.id),
    ${buildNameIdSql('cable_types', 'cable_type')}, ${buildNameIdSql('locations', 'location')}, '{}'
  FROM reels`;

/** `position` is the greater of `created_at` and the previous position plus 1. */
const COPY_MOVEMENTS_SQL = `
  INSERT INTO new_movements (
    sequence, id, reel_id, position, reel_name, reel_number, reel_reference, cable_type_id, type,
    method, entered_mm, length_unit, precedes_creation, ignores_reel_mark, job_id, note,
    occurred_at, created_at, removed_at, delta_mm, length_before_mm, length_after_mm
  )
  SELECT sequence, old.id, reel_id,
    sequence + max(?, max(old.created_at - sequence) OVER (ORDER BY sequence)),
    reel_name, reel_numbers.number, reel.reference, ${buildNameIdSql('cable_types', 'cable_type')},
    type, old.method,
    CASE WHEN type = 'used' THEN entered_mm WHEN old.method IS NOT NULL THEN length_after_mm END,
    CASE type WHEN 'used' THEN 'm' END, 0, type = 'used', ${buildNameIdSql('jobs', 'job')},
    nullif(old.note, ''), old.created_at, old.created_at, undone_at,
    delta_mm, length_before_mm, length_after_mm
  FROM (SELECT * FROM movements WHERE sequence > ? ORDER BY sequence LIMIT ?) AS old
  LEFT JOIN reel_numbers USING (reel_id)
  LEFT JOIN new_reels AS reel USING (number)`;

export async function copyReels(connection: SqlConnection): Promise<void> {
  for (const statement of NUMBER_STATEMENTS) await connection.execute(statement);
  await connection.execute(COPY_REELS_SQL);
  const rows = await connection.execute(
    'SELECT number, json_quote(name), json_quote(reference) FROM new_reels',
  );
  const texts = rows.map(([number, oldName, oldReference]) => {
    // Version 1 accepted a name that consists of control characters.
    const name = parseOldText(oldName) ?? String(number);
    const reference = parseOldText(oldReference);
    const searchKey = [name, reference ?? '', ''].map(createSearchKey).join('\n');
    return [number, name, reference, createSortKey(name), searchKey];
  });
  await connection.execute(
    `UPDATE new_reels SET name = value ->> 1, reference = value ->> 2, name_key = value ->> 3,
      search_key = value ->> 4
    FROM json_each(?) WHERE number = value ->> 0`,
    [JSON.stringify(texts)],
  );
}

/** With max(), SQLite takes the bare columns from the row that holds the maximum. */
function buildNewestValuesSql(columnNames: string[], condition: string): string {
  return `
    UPDATE cable_types SET ${columnNames.map((name) => `${name} = newest.${name}`).join(',')}
    FROM (
      SELECT cable_type_id, ${columnNames.join(',')}, max(number) FROM new_reels
      WHERE ${condition} GROUP BY cable_type_id
    ) AS newest
    WHERE newest.cable_type_id = cable_types.id`;
}

/** Gives each cable type the size, and the weight, of its newest reel that has one. */
export async function copyCableSizes(connection: SqlConnection): Promise<void> {
  await connection.execute(
    buildNewestValuesSql(
      ['cable_diameter_mm', 'cable_width_mm', 'cable_thickness_mm'],
      'cable_diameter_mm NOT NULL OR (cable_width_mm NOT NULL AND cable_thickness_mm NOT NULL)',
    ),
  );
  await connection.execute(
    buildNewestValuesSql(['cable_weight_kg_per_km'], 'cable_weight_kg_per_km NOT NULL'),
  );
}

export async function copyMovements(
  connection: SqlConnection,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const rowCount = Number((await connection.execute('SELECT count(*) FROM movements'))[0]?.[0]);
  for (let copiedCount = 0; copiedCount < rowCount; copiedCount += MOVEMENTS_PER_STATEMENT) {
    onProgress(copiedCount / rowCount);
    const [[positionOffset = 0, lastSequence = -1] = []] = await connection.execute(
      'SELECT position - sequence, sequence FROM new_movements ORDER BY sequence DESC LIMIT 1',
    );
    await connection.execute(COPY_MOVEMENTS_SQL, [
      positionOffset,
      lastSequence,
      MOVEMENTS_PER_STATEMENT,
    ]);
  }
}
