import { undoBatch } from '@/features/ledger/batches';
import { countPastUses } from '@/features/ledger/past-uses';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertUse, updateReelDetails } from '@test/reels';
import { importContent } from '@test/spreadsheets';

const CAT6_CSV = 'Reference,Cable type,Length (m)\nR-1,Cat6,90\n';

let database;
let reel;

function setCableType(cableType) {
  return database.write((transaction) => updateReelDetails(transaction, reel.id, { cableType }));
}

async function readUseTypes() {
  const rows = await database.connection.execute(
    `SELECT name FROM movements JOIN cable_types ON cable_types.id = cable_type_id
    WHERE type = 'used' ORDER BY sequence`,
  );
  return rows.flat();
}

describe('a Cat5e reel with one use as Cat6, one as Cat7 and one as Cat5e', () => {
  beforeEach(async () => {
    database = await createTestDatabase();
    reel = await insertKnownReel(database, 120, { reference: 'R-1' });
    for (const cableType of ['Cat6', 'Cat7', 'Cat5e']) {
      await setCableType(cableType);
      await insertUse(database, reel, 10);
    }
  });

  test('has one use that can follow a new cable type', async () => {
    expect(await database.read((session) => countPastUses(session, [reel.id]))).toBe(1);
  });

  test.each([
    [false, ['Cat6', 'Cat7', 'Cat5e']],
    [true, ['Cat6', 'Cat7', 'Cat6']],
  ])(
    'imported as Cat6 with updatesPastUses %p has uses of %j',
    async (updatesPastUses, expected) => {
      await importContent(database, CAT6_CSV, { updatesPastUses });
      expect(await readUseTypes()).toEqual(expected);
    },
  );

  test('has its uses as they were when that import is undone', async () => {
    const batchId = await importContent(database, CAT6_CSV, { updatesPastUses: true });
    await database.write((transaction) => undoBatch(transaction, batchId));
    expect(await readUseTypes()).toEqual(['Cat6', 'Cat7', 'Cat5e']);
  });
});
