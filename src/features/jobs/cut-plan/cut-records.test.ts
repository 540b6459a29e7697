import { setMovementRemoved } from '@/features/ledger/corrections';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived, updateReelDetails } from '@/features/ledger/reel-writes';
import {
  insertPlan,
  insertStockReel,
  readCuts,
  readPlanStatus,
  runPlanner,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertUse, readMovements, reloadReel } from '@test/reels';

import { recordCut, undoCut } from './cut-records';

const REJECTION = 'is not a pending cut that fits its reel';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
  await insertPlan(database, [{ label: 'Kitchen', lengthM: 40, quantity: 3 }], {
    job: 'Mill Lane',
    slackPercent: 5,
  });
});

async function untickCut(cutIndex) {
  const cuts = await readCuts(database);
  return database.write((transaction) => undoCut(transaction, cuts[cutIndex]));
}

async function readDoneFlags() {
  return (await readCuts(database)).map((cut) => cut.isDone);
}

describe('recordCut', () => {
  test('records the length with slack as a use under the job', async () => {
    await tickCut(database, 0);
    expect((await readMovements(database, reel))[0]).toMatchObject({
      type: 'used',
      enteredMm: 42_000,
      lengthAfterMm: 58_000,
      job: 'Mill Lane',
      note: 'Kitchen',
    });
  });

  test('marks only that cut as done', async () => {
    await tickCut(database, 1);
    expect(await readDoneFlags()).toEqual([false, true, false]);
  });

  test('leaves the cut pending again when its movement is undone', async () => {
    const movement = await tickCut(database, 0);
    await database.write((transaction) => setMovementRemoved(transaction, movement, true));
    expect(await readDoneFlags()).toEqual([false, false, false]);
  });

  test('rejects a done cut', async () => {
    await tickCut(database, 0);
    await expect(tickCut(database, 0)).rejects.toThrow(REJECTION);
  });

  test('rejects an unplaced cut', async () => {
    await expect(tickCut(database, 2)).rejects.toThrow(REJECTION);
  });

  test('accepts a cut that still fits a shortened reel', async () => {
    await insertUse(database, reel, 58);
    expect((await tickCut(database, 0)).lengthAfterMm).toBe(0);
  });

  test('rejects a cut that no longer fits', async () => {
    await insertUse(database, reel, 58.01);
    await expect(tickCut(database, 0)).rejects.toThrow(REJECTION);
  });

  test.each([
    ['archived', (transaction) => setReelArchived(transaction, reel.id, true)],
    ['retyped', (transaction) => updateReelDetails(transaction, reel.id, { cableType: 'Cat6A' })],
    ['deleted', (transaction) => deleteReelRecord(transaction, reel.id)],
  ])('rejects a cut whose reel is %s', async (_, mutation) => {
    await database.write(mutation);
    await expect(tickCut(database, 0)).rejects.toThrow(REJECTION);
  });

  test('rejects a cut that was read before planning moved it to another reel', async () => {
    const [staleCut] = await readCuts(database);
    await insertStockReel(database, 500);
    await runPlanner(database);
    await expect(
      database.write((transaction) => recordCut(transaction, staleCut, 'm')),
    ).rejects.toThrow(REJECTION);
  });

  test('is atomic', async () => {
    await expectAtomic(database, () => tickCut(database, 0));
  });
});

describe('undoCut', () => {
  beforeEach(() => tickCut(database, 0));

  test('returns the length to the reel', async () => {
    await untickCut(0);
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(100_000);
  });

  test('leaves a later cut from the same reel done', async () => {
    await tickCut(database, 1);
    await untickCut(0);
    expect(await readDoneFlags()).toEqual([false, true, false]);
  });

  test('is atomic', async () => {
    await expectAtomic(database, () => untickCut(0));
  });
});

describe('a cut that is undone after its run was edited', () => {
  async function untickAfterEdit(lengthM, settings = {}) {
    await tickCut(database, 0);
    await insertPlan(database, [{ lengthM }], settings);
    await untickCut(0);
  }

  test.each([
    ['length', 60, {}, 63_000],
    ['slack', 40, { slackPercent: 20 }, 48_000],
  ])('is recorded with the new %s', async (_, lengthM, settings, expectedMm) => {
    await untickAfterEdit(lengthM, settings);
    expect((await tickCut(database, 0)).enteredMm).toBe(expectedMm);
  });

  test('keeps the new length once it is done', async () => {
    await untickAfterEdit(60);
    await tickCut(database, 0);
    expect(await readCuts(database)).toMatchObject([{ isDone: true, lengthMm: 63_000 }]);
  });

  test('outdates the plan when the new length exceeds its reel', async () => {
    await untickAfterEdit(120);
    expect((await readPlanStatus(database)).isOutdated).toBe(true);
  });
});
