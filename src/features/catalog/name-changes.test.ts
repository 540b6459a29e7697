import { eq } from 'drizzle-orm';

import { isDone } from '@/features/jobs/plan/job-plan';
import { finishJob } from '@/features/jobs/plan/job-records';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { listUsage } from '@/features/movements/usage';
import { listReels } from '@/features/reels/list/queries';
import { listReelReservations } from '@/features/reservations/reservations';
import { listMinimums, setMinimum } from '@/features/stock/minimums';
import { cableTypes } from '@/utils/database/schema/catalog';
import { insertPlan, readCuts, readPlanStatus, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import {
  insertKnownReel,
  insertUse,
  readJobTotals,
  readNameId,
  reloadReel,
  updateReelDetails,
} from '@test/reels';

import { deleteName, mergeNames, readNameUsage, renameName } from './name-changes';
import { listNames } from './names';

let database;
let reel;
let otherReel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 100, { cableType: 'Cta6', location: 'Van 1' });
  otherReel = await insertKnownReel(database, 300, { cableType: 'Cat6', location: 'Yard' });
  await insertUse(database, reel, 10, { job: 'Mil Lane' });
  await insertUse(database, otherReel, 5, { job: 'Mill Lane' });
});

async function runRename(kind, oldName, newName) {
  const id = await readNameId(database, kind, oldName);
  await database.write((transaction) => renameName(transaction, kind, id, newName));
}

async function runMerge(kind, sourceName, targetName) {
  const sourceId = await readNameId(database, kind, sourceName);
  const targetId = await readNameId(database, kind, targetName);
  await database.write((transaction) => mergeNames(transaction, kind, sourceId, targetId));
}

async function readNames(kind) {
  return (await database.read((session) => listNames(session, kind))).map(({ name }) => name);
}

const readUsage = () =>
  database.read((session) => listUsage(session, { dateRange: null, jobId: null }));

describe('renaming', () => {
  test('a location renames it on its reels', async () => {
    await runRename('location', 'Van 1', 'Transit');
    expect((await reloadReel(database, reel)).location).toBe('Transit');
  });

  test('a location makes its reels match the new name', async () => {
    await runRename('location', 'Van 1', 'Transit');
    const filter = { search: 'trans', sort: 'name' };
    expect(await database.read((session) => listReels(session, filter, null))).toMatchObject([
      { id: reel.id },
    ]);
  });

  test('a cable type renames it in past uses', async () => {
    await runRename('cableType', 'Cta6', 'Cat6A');
    expect((await readUsage())[1].cableTypes).toMatchObject([{ cableType: 'Cat6A' }]);
  });

  test('can change only the spelling', async () => {
    await runRename('job', 'Mill Lane', 'MILL LANE');
    expect(await readNames('job')).toEqual(['MILL LANE', 'Mil Lane']);
  });

  test.each(['mill lane', ' '])('to %j is rejected', async (newName) => {
    await expect(runRename('job', 'Mil Lane', newName)).rejects.toThrow();
  });
});

describe('merging', () => {
  test('two jobs gives one bill', async () => {
    await runMerge('job', 'Mil Lane', 'Mill Lane');
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 15 });
  });

  test('two locations leaves only the target', async () => {
    await runMerge('location', 'Van 1', 'Yard');
    expect(await readNames('location')).toEqual(['Yard']);
  });

  test('two cable types compares their whole stock with the larger minimum', async () => {
    await database.write(async (transaction) => {
      await setMinimum(transaction, 'Cta6', 350_000);
      await setMinimum(transaction, 'Cat6', 50_000);
    });
    await runMerge('cableType', 'Cta6', 'Cat6');
    expect(await database.read(listMinimums)).toMatchObject([
      { cableType: 'Cat6', minimumMm: 350_000, totalMm: 385_000, isLow: false },
    ]);
  });

  test.each([
    [6.2, 6.2],
    [null, 7],
  ])('a cable type of 7 mm into one of %p mm leaves %d mm', async (targetMm, expectedMm) => {
    await database.write(async (transaction) => {
      await transaction.update(cableTypes).set({ cableDiameterMm: 7 });
      await transaction
        .update(cableTypes)
        .set({ cableDiameterMm: targetMm })
        .where(eq(cableTypes.name, 'Cat6'));
    });
    await runMerge('cableType', 'Cta6', 'Cat6');
    expect(await database.read((session) => session.select().from(cableTypes))).toMatchObject([
      { name: 'Cat6', cableDiameterMm: expectedMm },
    ]);
  });

  test('the cable type of a half-cut plan keeps the plan valid', async () => {
    await insertPlan(database, [{ lengthM: 20, quantity: 2, cableType: 'Cta6' }]);
    const use = await tickCut(database, 0);
    await runMerge('cableType', 'Cta6', 'Cat6');
    expect(await readCuts(database)).toMatchObject([
      { useSequence: use.sequence, flaw: null },
      { useSequence: null, reelId: reel.id },
    ]);
    expect((await readPlanStatus(database)).isOutdated).toBe(false);
  });

  describe('a finished job with an uncut run into an open job', () => {
    beforeEach(async () => {
      const runs = [{ cableType: 'Cat6', lengthM: 100, quantity: 2 }];
      const jobId = await insertPlan(database, runs, { job: 'Mil Lane' });
      await tickCut(database, 0, 'Mil Lane');
      await database.write((transaction) => finishJob(transaction, jobId));
      await insertPlan(database, [{ cableType: 'Cat6', lengthM: 150 }], { job: 'Oak Street' });
      await runMerge('job', 'Mil Lane', 'Mill Lane');
    });

    test('reserves no cable that another job has taken since', async () => {
      expect(
        await database.read((session) => listReelReservations(session, otherReel.id)),
      ).toMatchObject([{ job: 'Oak Street' }]);
    });

    test('keeps its done cut', async () => {
      expect((await readCuts(database)).map(isDone)).toEqual([true, false]);
    });
  });

  test('is atomic', () =>
    expectAtomic(database, () =>
      database.write((transaction) =>
        mergeNames(transaction, 'cableType', reel.cableTypeId, otherReel.cableTypeId),
      ),
    ));
});

describe('after its only reel has changed', () => {
  const runDelete = (kind) =>
    database.write((transaction) => deleteName(transaction, kind, reel[`${kind}Id`]));
  const readUsageOf = (kind) =>
    database.read((session) => readNameUsage(session, kind, reel[`${kind}Id`]));

  beforeEach(() =>
    database.write((transaction) =>
      updateReelDetails(transaction, reel.id, { cableType: 'Cat6', location: 'Yard' }),
    ),
  );

  test('a location is still referenced by the move', async () => {
    expect((await readUsageOf('location')).isReferenced).toBe(true);
  });

  test('a cable type is still referenced by its past use', async () => {
    expect(await readUsageOf('cableType')).toEqual({
      reelCount: 0,
      useCount: 1,
      isReferenced: true,
    });
  });

  test('a cable type cannot be deleted', async () => {
    await expect(runDelete('cableType')).rejects.toThrow();
  });
});

describe('a location whose only reel is deleted', () => {
  beforeEach(() => database.write((transaction) => deleteReelRecord(transaction, reel.id)));

  test('is not referenced', async () => {
    const usage = await database.read((session) =>
      readNameUsage(session, 'location', reel.locationId),
    );
    expect(usage.isReferenced).toBe(false);
  });

  test('can be deleted', async () => {
    await database.write((transaction) => deleteName(transaction, 'location', reel.locationId));
    expect(await readNames('location')).toEqual(['Yard']);
  });
});

describe('a reel that is named after its cable type', () => {
  let namedReel;
  beforeEach(async () => {
    namedReel = await insertKnownReel(database, 50, { name: 'CTA6', cableType: 'Cta6' });
  });

  test('follows a rename of the type', async () => {
    await runRename('cableType', 'Cta6', 'Data');
    expect(await reloadReel(database, namedReel)).toMatchObject({ name: 'Data', nameKey: 'data' });
  });

  test('follows a merge of the type', async () => {
    await runMerge('cableType', 'Cta6', 'Cat6');
    expect((await reloadReel(database, namedReel)).name).toBe('Cat6');
  });
});

test('a reel with a name of its own keeps it when its cable type is renamed', async () => {
  await runRename('cableType', 'Cta6', 'Data');
  expect((await reloadReel(database, reel)).name).toBe('Known reel');
});
