// Turns the names that version 1 copied into each row into records.
import { createGroupKey, createSearchKey, trimToNull } from '@/utils/text';

import type { SqlConnection, SqlValue } from '../../connection';

/** Each query lists spellings by priority: the first of a name is the one that version 1 showed. */
const SPELLING_QUERIES = {
  cable_types: [
    'SELECT cable_type FROM reels GROUP BY 1 ORDER BY max(created_at) DESC',
    'SELECT cable_type FROM stock_minimums',
    'SELECT cable_type FROM movements GROUP BY 1 ORDER BY max(sequence) DESC',
    'SELECT cable_type FROM cut_plans',
  ],
  locations: [
    'SELECT location FROM reels GROUP BY 1 ORDER BY max(created_at) DESC',
    'SELECT location FROM cut_plans',
  ],
  jobs: [
    'SELECT job FROM movements GROUP BY 1 ORDER BY max(sequence) DESC',
    'SELECT job FROM cut_plans',
  ],
};
type NameTable = keyof typeof SPELLING_QUERIES;
const NAME_TABLES = Object.keys(SPELLING_QUERIES) as NameTable[];

/** Takes the result of `json_quote()`, because drivers truncate plain text at a NUL. */
export function parseOldText(json: SqlValue | undefined): string | null {
  return trimToNull(JSON.parse(String(json)) as string | null);
}

async function fillNameTable(connection: SqlConnection, table: NameTable): Promise<void> {
  await connection.execute(
    `CREATE TABLE ${table}_spellings (spelling TEXT NOT NULL UNIQUE, name_id INTEGER)`,
  );
  for (const query of SPELLING_QUERIES[table]) {
    await connection.execute(`INSERT OR IGNORE INTO ${table}_spellings (spelling) ${query}`);
  }

  const recordsByKey = new Map<string, { id: number; name: string }>();
  const links: [rowId: number, nameId: number][] = [];
  const rows = await connection.execute(
    `SELECT rowid, json_quote(spelling) FROM ${table}_spellings ORDER BY rowid`,
  );
  for (const [rowId, spelling] of rows) {
    const name = parseOldText(spelling);
    const key = createGroupKey(name);
    if (name === null || key === '') continue;
    const record = recordsByKey.get(key) ?? { id: recordsByKey.size + 1, name };
    recordsByKey.set(key, record);
    links.push([Number(rowId), record.id]);
  }

  const records = [...recordsByKey].map(([key, { id, name }]) => [
    id,
    name,
    key,
    createSearchKey(name),
  ]);
  await connection.execute(
    `INSERT INTO ${table} (id, name, key, search_key)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(records)],
  );
  await connection.execute(
    `UPDATE ${table}_spellings AS target SET name_id = link.value ->> 1
    FROM json_each(?) AS link WHERE target.rowid = link.value ->> 0`,
    [JSON.stringify(links)],
  );
}

/** Fills the name tables, and the spelling tables that `buildNameIdSql` reads. */
export async function createNames(connection: SqlConnection): Promise<void> {
  for (const table of NAME_TABLES) await fillNameTable(connection, table);
  await connection.execute(
    `UPDATE cable_types SET minimum_mm = merged.minimum_mm
    FROM (
      SELECT ${buildNameIdSql('cable_types', 'cable_type')} AS id, max(minimum_mm) AS minimum_mm
      FROM stock_minimums GROUP BY 1
    ) AS merged
    WHERE merged.id = cable_types.id`,
  );
}

/** Returns an SQL expression for the id of the record that `spellingColumn` names. */
export function buildNameIdSql(table: NameTable, spellingColumn: string): string {
  return `(SELECT name_id FROM ${table}_spellings WHERE spelling = ${spellingColumn})`;
}

export async function dropSpellings(connection: SqlConnection): Promise<void> {
  for (const table of NAME_TABLES) await connection.execute(`DROP TABLE ${table}_spellings`);
}
