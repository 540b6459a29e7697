import { setMovementRemoved } from '@/features/ledger/corrections';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import { changeJob, insertPlan, insertStockReel, readCuts, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { insertUse, readMovements, updateReelDetails } from '@test/reels';

import { recordCut } from './cut-records';
import { isDone } from './job-plan';
import { releasePendingCuts } from './plan-records';

const REJECTION = 'is not a pending cut that fits its reel';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
  await insertPlan(database, [{ label: 'Kitchen', lengthM: 40, quantity: 3 }], { slackPercent: 5 });
});

async function readDoneFlags() {
  return (await readCuts(database)).map(isDone);
}

function setRemoved(movement, isRemoved) {
  return database.write((transaction) => setMovementRemoved(transaction, movement, isRemoved));
}

describe('recordCut', () => {
  test('records the length with slack as a use on the job', async () => {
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

  test('rejects a done cut', async () => {
    await tickCut(database, 0);
    await expect(tickCut(database, 0)).rejects.toThrow(REJECTION);
  });

  test('rejects an unplaced cut', async () => {
    await expect(tickCut(database, 2)).rejects.toThrow(REJECTION);
  });

  test('accepts a cut that fits a shortened reel, whatever another job has reserved', async () => {
    await insertPlan(database, [{ lengthM: 16 }], { job: 'Oak Street' });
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
    await changeJob(database, releasePendingCuts);
    await expect(database.write((transaction) => recordCut(transaction, staleCut))).rejects.toThrow(
      REJECTION,
    );
  });

  test('is atomic', async () => {
    await expectAtomic(database, () => tickCut(database, 0));
  });
});

describe('the use of a cut', () => {
  let use;
  beforeEach(async () => {
    use = await tickCut(database, 0);
    await tickCut(database, 1);
    await setRemoved(use, true);
  });

  test('leaves only its own cut pending when it is removed', async () => {
    expect(await readDoneFlags()).toEqual([false, true, false]);
  });

  test('makes its cut done again when it is put back', async () => {
    await setRemoved(use, false);
    expect(await readDoneFlags()).toEqual([true, true, false]);
  });
});
