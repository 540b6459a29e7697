import { mergeNames } from '@/features/catalog/name-changes';
import { setMovementRemoved } from '@/features/ledger/corrections';
import {
  buildRunDraft,
  CABLE_TYPE,
  changeJob,
  editFirstRun,
  insertPlan,
  insertRuns,
  insertStockReel,
  planAgain,
  readCutReelIds,
  readCuts,
  readPlan,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import { readJobTotals, readNameId } from '@test/reels';

import { isDone, isPending } from './job-plan';
import { saveRuns } from './run-records';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
});

async function deleteFirstRun() {
  const [run] = (await readPlan(database)).runs;
  await changeJob(database, (transaction, jobId) => saveRuns(transaction, jobId, [], [run.id]));
}

async function runMerge(kind, sourceName, targetName) {
  const sourceId = await readNameId(database, kind, sourceName);
  const targetId = await readNameId(database, kind, targetName);
  await database.write((transaction) => mergeNames(transaction, kind, sourceId, targetId));
}

test('the 501st run of a cable type is rejected, in any spelling', async () => {
  await insertRuns(database, [{ lengthM: 1, quantity: 500 }]);
  await expect(insertRuns(database, [{ lengthM: 1, cableType: 'nym-j 3×1,5' }])).rejects.toThrow(
    'A cableType may have 500 cuts, got 501',
  );
});

test('the 2,001st run of a job is rejected', async () => {
  await insertRuns(
    database,
    [...'ABCD'].map((cableType) => ({ lengthM: 1, quantity: 500, cableType })),
  );
  await expect(insertRuns(database, [{ lengthM: 1 }])).rejects.toThrow(
    'A job may have 2000 cuts, got 2001',
  );
});

test('a run that grows past its reel displaces no other', async () => {
  await insertPlan(database, [{ lengthM: 40 }, { lengthM: 50 }]);
  await editFirstRun(database, { lengthMm: 70_000 });
  expect(await readCutReelIds(database)).toEqual([null, reel.id]);
});

test('deleting a run places one that did not fit', async () => {
  await insertPlan(database, [{ lengthM: 80 }, { lengthM: 50 }]);
  await deleteFirstRun();
  expect(await readCutReelIds(database)).toEqual([reel.id]);
});

test('saveRuns is atomic', async () => {
  const jobId = await insertPlan(database, [{ lengthM: 10 }, { lengthM: 20 }]);
  const drafts = [
    { id: 1, lengthM: 15 },
    { lengthM: 5, cableType: 'Cat6A' },
  ].map(buildRunDraft);
  await expectAtomic(database, () =>
    database.write((transaction) => saveRuns(transaction, jobId, drafts, [2])),
  );
});

describe('a run of 3 × 20 m with two cuts made', () => {
  let use;
  beforeEach(async () => {
    await insertPlan(database, [{ lengthM: 20, quantity: 3 }], { slackPercent: 5 });
    use = await tickCut(database, 0);
    await tickCut(database, 2);
  });

  test('rejects a quantity of 1', async () => {
    await expect(editFirstRun(database, { quantity: 1 })).rejects.toThrow(
      'quantity must be an integer of at least 2, got 1',
    );
  });

  test('has one cut to make when it becomes 1 × 30 m', async () => {
    await editFirstRun(database, { lengthMm: 30_000, quantity: 1 });
    expect((await readCuts(database)).filter(isPending)).toMatchObject([{ lengthMm: 31_500 }]);
  });

  test('is complete at a quantity of 2', async () => {
    await editFirstRun(database, { quantity: 2 });
    expect((await readCuts(database)).map(isDone)).toEqual([true, true]);
  });

  test.each([
    [{ lengthMm: 21_000 }, null],
    [{ lengthMm: 21_100 }, 'tooShort'],
    [{ cableType: 'Cat6A' }, 'otherType'],
  ])('keeps those cuts after the edit %j, with the flaw %s', async (fields, flaw) => {
    await editFirstRun(database, fields);
    const doneCut = { lengthMm: 21_000, flaw };
    expect((await readCuts(database)).filter(isDone)).toMatchObject([doneCut, doneCut]);
  });

  test('gives a cut the edited length once its use is removed', async () => {
    await editFirstRun(database, { lengthMm: 30_000 });
    await changeJob(database, (transaction) => setMovementRemoved(transaction, use, true));
    expect((await tickCut(database, 0)).enteredMm).toBe(31_500);
  });

  test('stays on the bill when it is deleted', async () => {
    await deleteFirstRun();
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 42 });
  });
});

describe('merging', () => {
  test('two jobs keeps all runs and cuts, and the larger slack', async () => {
    await insertPlan(database, [{ lengthM: 10 }]);
    await insertPlan(database, [{ lengthM: 20, quantity: 2 }], { job: 'Mil Lane', slackMm: 1000 });
    const use = await tickCut(database, 0, 'Mil Lane');
    await runMerge('job', 'Mil Lane', 'Mill Lane');
    expect(await readCuts(database)).toMatchObject([
      { lengthMm: 11_000, reelId: reel.id, useSequence: null },
      { lengthMm: 21_000, reelId: reel.id, useSequence: use.sequence },
      { lengthMm: 21_000, reelId: reel.id, useSequence: null },
    ]);
  });

  describe('two cable types of 300 runs each', () => {
    beforeEach(async () => {
      const run = { lengthM: 0.1, quantity: 300 };
      await insertRuns(database, [run, { ...run, cableType: 'NYM' }]);
      await runMerge('cableType', 'NYM', CABLE_TYPE);
    });

    test('leaves all 600 to be planned', async () => {
      await planAgain(database);
      expect(await readCutReelIds(database)).toEqual(Array(600).fill(reel.id));
    });

    test('rejects one run of 600 in their place', async () => {
      const [run, otherRun] = (await readPlan(database)).runs;
      const mutation = (transaction, jobId) =>
        saveRuns(transaction, jobId, [{ ...run, quantity: 600 }], [otherRun.id]);
      await expect(changeJob(database, mutation)).rejects.toThrow('may have 500 cuts');
    });

    test('leaves the runs editable', async () => {
      await editFirstRun(database, { quantity: 299 });
      expect(await readCuts(database)).toHaveLength(599);
    });
  });
});
