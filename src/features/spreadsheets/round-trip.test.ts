import fc from 'fast-check';

import { deleteReelRecord } from '@/features/ledger/reel-records';
import { createReel, setReelArchived } from '@/features/ledger/reel-writes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { JACKET_COLORS } from '@/utils/database/schema/reels';
import { roundHalfUp } from '@/utils/rounding';
import { trimToNull } from '@/utils/text';
import { convertFromMm } from '@/utils/units';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertReelA, insertUse } from '@test/reels';
import { exportCsv, importContent, listAllReels, planContent } from '@test/spreadsheets';

const NO_CHANGES = { additions: [], changes: [], nameMatches: [], problems: [] };
const FORMATS = ['en', 'fr', 'de'].flatMap((language) =>
  ['m', 'ft'].map((lengthUnit) => ({ language, lengthUnit })),
);

/** Few values, so that reels often share a name and a reference. */
const specialText = fc.constantFrom(
  '=1+1',
  "'=A1",
  '-5',
  '@van',
  '00731',
  '3-4',
  'Total',
  'TRUE',
  'ft',
  'Name',
  'a;b,"c"',
  'Câble 电缆',
);
const anyText = fc.oneof(
  specialText,
  fc.string({ unit: 'binary-ascii', maxLength: 20 }).filter((text) => trimToNull(text) !== null),
);
const lengthMm = fc.oneof(
  fc.integer({ min: 0, max: 10_000_000_000 }).map((hundredths) => hundredths / 100),
  fc.constantFrom(0, 1125, 12_149, 12_345),
);

function createReelSpecs(text) {
  const optionalText = fc.option(text);
  return fc.array(
    fc.record({
      details: fc.record({
        name: text,
        reference: optionalText,
        cableType: optionalText,
        location: optionalText,
        note: optionalText,
        color: fc.option(fc.constantFrom(...JACKET_COLORS)),
      }),
      lengths: fc.record({ lengthMm, marginBelowMm: lengthMm, marginAboveMm: lengthMm }),
      isArchived: fc.boolean(),
    }),
    { minLength: 1 },
  );
}

async function createDatabaseWithReels(reelSpecs) {
  const database = await createTestDatabase();
  await database.write(async (transaction) => {
    for (const { details, lengths, isArchived } of reelSpecs) {
      const measurement = { ...createKnownMeasurement(0), ...lengths };
      const reel = await createReel(transaction, { details, measurement });
      await setReelArchived(transaction, reel.id, isArchived);
    }
  });
  return database;
}

async function listExportedValues(database, { lengthUnit }) {
  return (await listAllReels(database)).map((reel) => [
    [reel.id, reel.name, reel.reference, reel.cableType, reel.location, reel.color, reel.note],
    [reel.currentLengthMm, reel.marginBelowMm, reel.marginAboveMm].map((valueMm) =>
      roundHalfUp(convertFromMm(valueMm, lengthUnit), 2),
    ),
    reel.archivedAt !== null,
  ]);
}

describe.each(FORMATS)('an export in $language and $lengthUnit', (format) => {
  test('changes nothing when it is imported again', () =>
    fc.assert(
      fc.asyncProperty(createReelSpecs(anyText), async (reelSpecs) => {
        const database = await createDatabaseWithReels(reelSpecs);
        const { text } = await exportCsv(database, 'reels', format);
        expect(await planContent(database, text)).toMatchObject(NO_CHANGES);
      }),
      { numRuns: 25 },
    ));

  test('gives the same reels on another device', () =>
    fc.assert(
      fc.asyncProperty(createReelSpecs(specialText), async (reelSpecs) => {
        const source = await createDatabaseWithReels(reelSpecs);
        const target = await createTestDatabase();
        await importContent(target, (await exportCsv(source, 'reels', format)).text);
        expect(await listExportedValues(target, format)).toEqual(
          await listExportedValues(source, format),
        );
      }),
      { numRuns: 25 },
    ));
});

test('a partly used estimate keeps its margins on another device', async () => {
  const [source, target] = [await createTestDatabase(), await createTestDatabase()];
  await insertUse(source, await insertReelA(source), 300);
  await importContent(target, (await exportCsv(source, 'reels')).text);
  expect(await listAllReels(target)).toMatchObject([
    { method: 'import', currentLengthMm: 171_000, marginBelowMm: 71_000, marginAboveMm: 29_000 },
  ]);
});

test('a reference that lost its zeros in a spreadsheet program changes nothing', async () => {
  const database = await createTestDatabase();
  await insertKnownReel(database, 100, { reference: '00731' });
  const editedText = (await exportCsv(database, 'reels')).text.replace('"\t00731"', '731');
  expect(editedText).toContain(',731,');
  expect(await planContent(database, editedText)).toMatchObject(NO_CHANGES);
});

describe('an export that lists a reel which was deleted since', () => {
  let database;
  let text;
  beforeEach(async () => {
    database = await createTestDatabase();
    const reel = await insertKnownReel(database, 100, { reference: 'R-1' });
    ({ text } = await exportCsv(database, 'reels'));
    await insertUse(database, reel, 100);
    await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  });

  test('does not bring its used cable back', async () => {
    await importContent(database, text);
    expect(await listAllReels(database)).toEqual([]);
  });

  test('does not match its row to another reel with the same reference', async () => {
    await insertKnownReel(database, 40, { name: 'Copy', reference: 'R-1' });
    expect(await planContent(database, text)).toMatchObject({
      ...NO_CHANGES,
      problems: [{ line: 2, code: 'deletedReel' }],
    });
  });
});
