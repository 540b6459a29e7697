import { validateData } from '@/features/backup/validation/validate-data';
import { setMovementRemoved } from '@/features/ledger/corrections';
import { readHistory } from '@/features/ledger/history-records';
import { replayHistory } from '@/features/ledger/replay';
import { openDatabase } from '@/utils/database/database';
import { migrateDatabase } from '@/utils/database/migrate';
import { reels } from '@/utils/database/schema/reels';

import { createBackupBytes, getRejectionReason, ignoreProgress } from './backup';
import { readPlan } from './cut-plan';
import { createTestConnection, createTestDatabase, dumpDatabase } from './database';
import { expectAtomic } from './expect-atomic';
import { createMemoryFileService } from './memory-file-service';
import { readJobTotals, reloadReel } from './reels';
import { createVersion1Connection, readFixture } from './version-1';

/** Migrates the fixture, after `statements` have edited it. */
async function migrateFixture(...statements) {
  const oldConnection = await createVersion1Connection();
  for (const statement of statements) await oldConnection.execute(statement);
  const database = await createTestDatabase(oldConnection.exportBytes().slice());
  return { database, queryOld: oldConnection.execute, queryNew: database.connection.execute };
}

describe('a history with every kind of movement', () => {
  let database;
  let queryOld;
  let queryNew;

  beforeAll(async () => {
    ({ database, queryOld, queryNew } = await migrateFixture());
  });

  test('keeps the order of its movements', async () => {
    expect(await queryNew('SELECT id FROM movements ORDER BY position, id')).toEqual(
      await queryOld('SELECT id FROM movements ORDER BY sequence'),
    );
  });

  test('keeps the dates and the lengths of its movements', async () => {
    const lengthsSql =
      "delta_mm, length_after_mm FROM movements WHERE type != 'duplicated' ORDER BY sequence";

    expect(await queryNew(`SELECT occurred_at, removed_at, ${lengthsSql}`)).toEqual(
      await queryOld(`SELECT created_at, undone_at, ${lengthsSql}`),
    );
  });

  test('keeps the length, the range and the mark of each reel', async () => {
    const sql = `SELECT id, current_length_mm, margin_below_mm, margin_above_mm, jacket_mark
      FROM reels ORDER BY id`;

    expect(await queryNew(sql)).toEqual(await queryOld(sql));
  });

  test('replays to the stored state of each reel', async () => {
    for (const reel of await database.read((session) => session.select().from(reels))) {
      const history = await database.read((session) => readHistory(session, reel.id));

      expect({ ...reel, ...replayHistory(history).state }).toEqual(reel);
    }
  });

  test('replays to the stored lengths of each movement, also on deleted reels', async () => {
    for (const [reelId] of await queryOld('SELECT DISTINCT reel_id FROM movements')) {
      const history = await database.read((session) => readHistory(session, reelId));

      expect(replayHistory(history).entries).toEqual(history);
    }
  });

  test.each(['St Mary_s', 'Mill_Lane'])('adds up the spellings of job %s', async (pattern) => {
    const [[spelling, expectedTotalM]] = await queryOld(
      `SELECT job, total(entered_mm) FILTER (WHERE undone_at IS NULL) / 1000, max(sequence)
      FROM movements WHERE job LIKE '${pattern}'`,
    );

    const totals = await readJobTotals(database);

    expect(totals[spelling.replace(/\s/, ' ')]).toBeCloseTo(expectedTotalM, 5);
  });

  test('keeps the larger minimum of two merged cable types', async () => {
    expect(await queryNew("SELECT minimum_mm FROM cable_types WHERE name LIKE 'T&E%'")).toEqual(
      await queryOld("SELECT max(minimum_mm) FROM stock_minimums WHERE cable_type LIKE 'T&E%'"),
    );
  });
});

test('removing the last entry of a reel gives what Undo gave in version 1', async () => {
  const { database, queryOld } = await migrateFixture();
  const lastEntries = await queryOld(
    `SELECT reel_id, max(sequence), length_before_mm, previous_state FROM movements
    WHERE undone_at IS NULL AND type != 'duplicated' AND reel_id IN (SELECT id FROM reels)
    GROUP BY reel_id HAVING type = 'used' OR (type != 'created' AND method IS NOT NULL)`,
  );
  expect(lastEntries.length).toBeGreaterThan(10);

  for (const [reelId, sequence, currentLengthMm, previousState] of lastEntries) {
    await database.write((transaction) =>
      setMovementRemoved(transaction, { reelId, sequence }, true),
    );

    expect(await reloadReel(database, { id: reelId })).toMatchObject({
      ...JSON.parse(previousState),
      currentLengthMm,
    });
  }
});

test('the number of a reel does not depend on which others were deleted', async () => {
  const sql = 'SELECT id, number FROM reels ORDER BY number DESC LIMIT 1';
  const { queryNew } = await migrateFixture();

  const later = await migrateFixture('DELETE FROM reels WHERE rowid < 5');

  expect(await later.queryNew(sql)).toEqual(await queryNew(sql));
});

test('a cable type gets the size and the weight of its newest reel that has one', async () => {
  const buildUpdateSql = (index, values) => `
    UPDATE reels
    SET (cable_type, cable_diameter_mm, cable_width_mm, cable_thickness_mm, cable_weight_kg_per_km)
      = ('Sized', ${values})
    WHERE id = (
      SELECT reel_id FROM movements WHERE type = 'created' AND reel_id IN (SELECT id FROM reels)
      ORDER BY sequence LIMIT 1 OFFSET ${index}
    )`;

  const { queryNew } = await migrateFixture(
    buildUpdateSql(0, '9, NULL, NULL, 120'),
    buildUpdateSql(1, 'NULL, 10, 5, NULL'),
    buildUpdateSql(2, 'NULL, NULL, NULL, NULL'),
  );

  expect(
    await queryNew(
      `SELECT cable_diameter_mm, cable_width_mm, cable_thickness_mm, cable_weight_kg_per_km
      FROM cable_types WHERE name = 'Sized'`,
    ),
  ).toEqual([[null, 10, 5, 120]]);
});

test('the text after a NUL in a name is kept', async () => {
  const { queryNew } = await migrateFixture(
    "UPDATE reels SET name = char(0) || 'Feeder', location = 'Van' || char(0) || ' 2'",
  );

  expect(
    await queryNew('SELECT DISTINCT reels.name, locations.name FROM reels, locations'),
  ).toEqual([['Feeder', 'Van 2']]);
});

test.each(["''", 'char(0)', 'char(1, 11, 127)'])(
  'the text %s can be backed up and restored',
  async (text) => {
    const { database } = await migrateFixture(
      `UPDATE reels SET name = ${text}, reference = ${text}, cable_type = ${text}`,
      `UPDATE movements SET reel_name = ${text}, job = ${text}, note = ${text}`,
      `UPDATE templates SET name = ${text}`,
    );

    const bytes = await createBackupBytes({ database, files: createMemoryFileService() });

    expect(await getRejectionReason(bytes)).toBeNull();
  },
);

test('interleaved histories of over 10,000 movements replay to their stored lengths', async () => {
  const copyCount = 50;
  const { database, queryOld, queryNew } = await migrateFixture(
    `CREATE TEMP TABLE copies AS SELECT sequence AS copy FROM movements ORDER BY 1 LIMIT ${copyCount}`,
    'CREATE TEMP TABLE copied_reels AS SELECT * FROM reels, copies',
    'CREATE TEMP TABLE copied_movements AS SELECT * FROM movements, copies',
    'UPDATE copied_reels SET id = id || copy',
    `UPDATE copied_movements
    SET reel_id = reel_id || copy, sequence = 1000 + sequence * ${copyCount} + copy`,
    ...['reels', 'movements'].flatMap((tableName) => [
      `ALTER TABLE copied_${tableName} DROP COLUMN copy`,
      `INSERT INTO ${tableName} SELECT * FROM copied_${tableName}`,
    ]),
  );
  const [[movementCount]] = await queryOld('SELECT count(*) FROM movements');

  await validateData(database.connection, ignoreProgress);

  expect(movementCount).toBeGreaterThan(10_000);
  expect(await queryNew('SELECT count(DISTINCT position) FROM movements')).toEqual([
    [movementCount],
  ]);
});

test('a failure at any statement leaves version 1 intact', async () => {
  const connection = await createTestConnection(readFixture('database-v1.sqlite'));
  const readState = async () => ({
    version: await connection.execute('PRAGMA user_version'),
    schema: await connection.execute('SELECT sql FROM sqlite_schema'),
    tables: await dumpDatabase({ read: (query) => query(connection) }),
  });

  await expectAtomic({ connection }, () => migrateDatabase(connection), readState);
});

test('progress rises from 0 to 1', async () => {
  const fractions = [];

  await openDatabase(await createVersion1Connection(), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('a new database reports no progress', async () => {
  const onProgress = jest.fn();

  await openDatabase(await createTestConnection(), onProgress);

  expect(onProgress).not.toHaveBeenCalled();
});

describe('a draft plan without a job', () => {
  const CLEAR_PLAN = ['planned_cuts', 'cut_runs', 'cut_plans'].map((name) => `DELETE FROM ${name}`);
  const INSERT_RUN = [
    "INSERT INTO cut_runs VALUES (1, 'Gate', 55000, 1)",
    'INSERT INTO planned_cuts VALUES (1, 1, 1, 57000, NULL, NULL)',
  ];

  test('joins a job named after its cable type, and is still to be planned', async () => {
    const insertPlan = "INSERT INTO cut_plans VALUES (1, 'SWA 3x4', 'Shed', NULL, 0, 2000, NULL)";
    const { database } = await migrateFixture(...CLEAR_PLAN, insertPlan, ...INSERT_RUN);

    expect(await readPlan(database, 'SWA 3x4')).toMatchObject({
      job: { location: 'Shed', slackMm: 2000 },
      runs: [{ label: 'Gate', cableType: 'SWA 3x4' }],
      cuts: [{ id: null, isPlanned: false }],
    });
  });

  test('keeps its runs when it has no cable type either', async () => {
    const { database } = await migrateFixture(...CLEAR_PLAN, ...INSERT_RUN);
    expect((await readPlan(database, 'Cut plan')).runs).toMatchObject([{ label: 'Gate' }]);
  });
});

test('cable types that differ by a dot before a number become one', async () => {
  const rows = "('cat.8', 'Cat.8', 1000), ('cat 8', 'Cat 8', 2000)";
  const { queryNew } = await migrateFixture(`INSERT INTO stock_minimums VALUES ${rows}`);
  expect(await queryNew("SELECT id FROM cable_types WHERE name LIKE 'Cat_8'")).toHaveLength(1);
});
