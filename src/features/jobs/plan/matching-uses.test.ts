import { setMovementRemoved } from '@/features/ledger/corrections';
import {
  insertPlan,
  insertStockReel,
  planAgain,
  readCuts,
  readPlanStatus,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertUse, readJobTotals } from '@test/reels';

import { findMatchingUse, linkCutToUse, unlinkCutFromUse } from './cut-records';

const job = 'Mill Lane';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 50, { color: 'red' });
  await insertPlan(database, [{ lengthM: 40, color: 'red' }], { slackPercent: 5 });
});

async function findUseOfLastCut() {
  const cut = (await readCuts(database)).at(-1);
  return database.read((session) => findMatchingUse(session, cut));
}

async function linkFirstCut({ sequence }) {
  const [cut] = await readCuts(database);
  await database.write((transaction) => linkCutToUse(transaction, cut, sequence));
}

describe('findMatchingUse for a 40 m run that is cut at 42 m', () => {
  test.each([40, 42])('finds a use of %d m', async (lengthM) => {
    const { sequence } = await insertUse(database, reel, lengthM, { job });
    expect(await findUseOfLastCut()).toMatchObject({ sequence });
  });

  test.each([39.9, 42.1])('ignores a use of %d m', async (lengthM) => {
    await insertUse(database, reel, lengthM, { job });
    expect(await findUseOfLastCut()).toBeNull();
  });

  test('finds the use after planning has moved the cut to another reel', async () => {
    const { sequence } = await insertUse(database, reel, 42, { job });
    await insertStockReel(database, 500, { color: 'red' });
    await planAgain(database);
    expect(await findUseOfLastCut()).toMatchObject({ sequence });
  });

  test('ignores a use of another job', async () => {
    await insertUse(database, reel, 42, { job: 'Oak Street' });
    expect(await findUseOfLastCut()).toBeNull();
  });

  test.each([{ color: 'blue' }, { color: 'red', cableType: 'Cat6' }])(
    'ignores a use from a reel with %j',
    async (details) => {
      await insertUse(database, await insertStockReel(database, 50, details), 42, { job });
      expect(await findUseOfLastCut()).toBeNull();
    },
  );

  test('ignores a removed use', async () => {
    const use = await insertUse(database, reel, 42, { job });
    await database.write((transaction) => setMovementRemoved(transaction, use, true));
    expect(await findUseOfLastCut()).toBeNull();
  });

  test('ignores the use of another cut', async () => {
    await tickCut(database, 0);
    await insertPlan(database, [{ lengthM: 40 }]);
    expect(await findUseOfLastCut()).toBeNull();
  });
});

describe('linking a cut to the use that made its reel short', () => {
  let use;
  beforeEach(async () => {
    use = await insertUse(database, reel, 42, { job });
    await linkFirstCut(use);
  });

  test('bills the cable once', async () => {
    expect(await readJobTotals(database)).toEqual({ [job]: 42 });
  });

  test('makes the plan current', async () => {
    expect((await readPlanStatus(database)).isOutdated).toBe(false);
  });

  test('is rejected a second time', async () => {
    await expect(linkFirstCut(use)).rejects.toThrow('is not a pending cut');
  });

  test('is reverted without removing the use', async () => {
    await database.write((transaction) => unlinkCutFromUse(transaction, use.sequence));
    expect(await readCuts(database)).toMatchObject([{ useSequence: null }]);
    expect(await readJobTotals(database)).toEqual({ [job]: 42 });
  });
});
