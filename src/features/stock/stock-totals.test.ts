import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertKnownReel, insertReelA, insertUse, readNameId } from '@test/reels';

import { listMinimums, setMinimum } from './minimums';
import { listLocations, readStock } from './stock-totals';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function readSummary(location = null) {
  const locationId = location && (await readNameId(database, 'location', location));
  return (await database.read((session) => readStock(session, { locationId }))).cableTypes;
}

function saveMinimum(cableType, minimumM) {
  return database.write((transaction) => setMinimum(transaction, cableType, minimumM * 1000));
}

describe('totals', () => {
  test('spellings of one cable type share a total, a reel count and a longest piece', async () => {
    await insertKnownReel(database, 100, { cableType: 'NYM-J 3x1.5' });
    await insertKnownReel(database, 40, { cableType: 'nym-j 3×1,5' });
    expect(await readSummary()).toMatchObject([
      { totalMm: 140_000, lowEndMm: 140_000, longestMm: 100_000, reelCount: 2 },
    ]);
  });

  test('the location filter limits the totals', async () => {
    await insertKnownReel(database, 100, { cableType: 'Cat6A', location: 'Yard' });
    await insertKnownReel(database, 40, { cableType: 'Cat6A', location: 'Van 1' });
    await insertKnownReel(database, 70, { cableType: 'Fibre', location: 'Yard' });
    expect(await readSummary('van 1')).toMatchObject([
      { name: 'Cat6A', totalMm: 40_000, longestMm: 40_000, reelCount: 1 },
    ]);
  });

  test('a location without reels selects all locations', async () => {
    await insertKnownReel(database, 100, { location: 'Yard' });
    const stock = await database.read((session) => readStock(session, { locationId: 99 }));
    expect(stock).toMatchObject({ location: null, cableTypes: [{ totalMm: 100_000 }] });
  });

  test('an archived reel is excluded', async () => {
    const reel = await insertKnownReel(database, 100, { cableType: 'Cat6A' });
    await database.write((transaction) => setReelArchived(transaction, reel.id, true));
    expect(await readSummary()).toEqual([]);
  });

  test.each([
    [300, 100_000],
    [450, 0],
  ])('471 m estimated less %i m used has a low end of %i mm', async (usedM, lowEndMm) => {
    await insertUse(database, await insertReelA(database), usedM);
    expect(await readSummary()).toMatchObject([{ lowEndMm }]);
  });

  test('low types are first, then natural order, then the reels without a type', async () => {
    for (const cableType of [null, 'NYY 5x10', 'NYY 5x6', 'Speaker']) {
      await insertKnownReel(database, 10, { cableType });
    }
    await saveMinimum('Speaker', 50);
    const cableTypes = (await readSummary()).map(({ name }) => name);
    expect(cableTypes).toEqual(['Speaker', 'NYY 5x6', 'NYY 5x10', null]);
  });

  test('locations are listed once, in natural order', async () => {
    for (const [index, location] of [null, 'Van 10', 'Van 2', 'Van 2'].entries()) {
      await insertKnownReel(database, 10, { location, cableType: `Type ${index}` });
    }
    const locations = await database.read(listLocations);
    expect(locations.map(({ name }) => name)).toEqual(['Van 2', 'Van 10', null]);
  });
});

describe('segments', () => {
  test('each reel that has cable is one segment, longest first', async () => {
    await insertKnownReel(database, 40, { color: 'red' });
    await insertKnownReel(database, 0);
    await insertKnownReel(database, 100);
    expect((await readSummary())[0].segments).toEqual([
      [100_000, null],
      [40_000, 'red'],
    ]);
  });

  test('25 reels are merged by color', async () => {
    for (let index = 0; index < 25; index += 1) {
      await insertKnownReel(database, 10, { color: index < 5 ? 'red' : 'blue' });
    }
    expect((await readSummary())[0].segments).toEqual([
      [200_000, 'blue'],
      [50_000, 'red'],
    ]);
  });
});

describe('minimums', () => {
  test.each([
    [99.9, true],
    [100, false],
  ])('%d m against a minimum of 100 m gives isLow %s', async (lengthM, isLow) => {
    await insertKnownReel(database, lengthM, { cableType: 'Cat6A' });
    await saveMinimum('cat6a', 100);
    expect(await database.read(listMinimums)).toMatchObject([{ isLow }]);
  });

  test('a minimum covers all locations under a location filter', async () => {
    await insertKnownReel(database, 500, { cableType: 'Cat6A', location: 'Yard' });
    await insertKnownReel(database, 40, { cableType: 'Cat6A', location: 'Van' });
    await saveMinimum('Cat6A', 100);
    expect(await readSummary('van')).toMatchObject([
      { totalMm: 40_000, minimum: { isLow: false } },
    ]);
  });

  test.each([
    ['deleted', (transaction, reelId) => deleteReelRecord(transaction, reelId)],
    ['archived', (transaction, reelId) => setReelArchived(transaction, reelId, true)],
  ])('a type with a minimum is listed as low after its last reel is %s', async (_, removeReel) => {
    const reel = await insertKnownReel(database, 500, { cableType: 'Cat6A' });
    await saveMinimum('Cat6A', 100);
    await database.write((transaction) => removeReel(transaction, reel.id));
    expect(await readSummary()).toMatchObject([
      { name: 'Cat6A', totalMm: 0, reelCount: 0, minimum: { isLow: true } },
    ]);
  });

  test('a second minimum replaces the first', async () => {
    await saveMinimum('NYM-J 3x1.5', 100);
    await saveMinimum('nym-j 3×1,5', 250);
    expect(await database.read(listMinimums)).toMatchObject([{ minimumMm: 250_000 }]);
  });

  test.each([
    [' ', 100],
    ['Cat6A', 0],
    ['Cat6A', NaN],
    ['Cat6A', 100_001],
  ])('cable type "%s" with a minimum of %d m is rejected', async (cableType, minimumM) => {
    await expect(saveMinimum(cableType, minimumM)).rejects.toThrow(RangeError);
  });

  test('setting a minimum is atomic', async () => {
    await expectAtomic(database, () => saveMinimum('Cat6A', 100));
  });

  test('removing a minimum is atomic', async () => {
    await saveMinimum('Cat6A', 100);
    await expectAtomic(database, () =>
      database.write((transaction) => setMinimum(transaction, 'cat6a', null)),
    );
  });
});

describe('a type with an empty green reel, and an empty and a full red one', () => {
  beforeEach(async () => {
    await insertKnownReel(database, 100, { cableType: 'THHN 12', color: 'red' });
    for (const color of ['green', 'red']) {
      const reel = await insertKnownReel(database, 50, { cableType: 'THHN 12', color });
      await insertUse(database, reel, 50);
    }
  });

  test('counts its empty reels', async () => {
    expect(await readSummary()).toMatchObject([{ reelCount: 3, emptyReelCount: 2 }]);
  });

  test('has only green as a depleted color', async () => {
    expect(await readSummary()).toMatchObject([{ depletedColors: ['green'] }]);
  });
});
