import { mergeNames } from '@/features/catalog/name-changes';
import { editMovement, setMovementRemoved } from '@/features/ledger/corrections';
import { listReelReservations, sumLengthsMm } from '@/features/reservations/reservations';
import { updateSettings } from '@/features/settings/settings';
import {
  changeJob,
  editFirstRun,
  insertPlan,
  insertStockReel,
  readCuts,
  readPlanStatus,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertOffcut } from '@test/reels';

import { findOpenJob } from '../job-list';
import { updateJob } from './job-records';

let database;
let reel;
let jobId;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
  jobId = await insertPlan(database, [{ lengthM: 40 }], { slackMm: 2000 });
});

async function readReservedMm() {
  return sumLengthsMm(await database.read((session) => listReelReservations(session, reel.id)));
}

function setSlackMm(slackMm) {
  return changeJob(database, (transaction) => updateJob(transaction, jobId, { slackMm }));
}

describe('a pending cut of 40 m plus 2 m, in a job that is not planned again', () => {
  test('reserves the larger slack of a merged job', async () => {
    const runs = [{ lengthM: 1, cableType: 'Cat6A' }];
    const sourceId = await insertPlan(database, runs, { job: 'Mil Lane', slackMm: 5000 });
    await database.write((transaction) => mergeNames(transaction, 'job', sourceId, jobId));
    expect(await readReservedMm()).toBe(45_000);
  });

  test('reserves 137.8 ft once lengths are in feet', async () => {
    await database.write((transaction) => updateSettings(transaction, { lengthUnit: 'ft' }));
    expect(await readReservedMm()).toBe(42_001.44);
  });
});

describe('a done cut of 40 m plus 2 m', () => {
  let use;
  beforeEach(async () => {
    use = await tickCut(database, 0);
  });

  function editUse(edit) {
    return database.write((transaction) => editMovement(transaction, use.sequence, edit));
  }

  function setUseLength(lengthM) {
    return editUse({ amount: { lengthMm: lengthM * 1000, lengthUnit: 'm' } });
  }

  function setUseRemoved(isRemoved) {
    return database.write((transaction) => setMovementRemoved(transaction, use, isRemoved));
  }

  async function readFlaws() {
    return (await readCuts(database)).map((cut) => cut.flaw);
  }

  test('reserves the present slack when its use is removed', async () => {
    await setSlackMm(5000);
    await setUseRemoved(true);
    expect(await readReservedMm()).toBe(45_000);
  });

  test('is not too short at a real length of 38 m when only the slack grows', async () => {
    await setUseLength(38);
    await setSlackMm(5000);
    expect(await readFlaws()).toEqual([null]);
  });

  test('is too short for 41 m when an offcut of 5 m was returned', async () => {
    await insertOffcut(database, use, 5);
    await editFirstRun(database, { lengthMm: 41_000 });
    expect(await readFlaws()).toEqual(['tooShort', null]);
  });

  test.each([
    [{ lengthMm: 70_000 }, { missingMm: 72_000 }],
    [{ cableType: 'Cat6A' }, { cableType: 'Cat6A', missingMm: 42_000 }],
  ])('has a replacement on the order list after the edit %j', async (fields, order) => {
    await editFirstRun(database, fields);
    expect((await readPlanStatus(database)).orders).toMatchObject([order]);
  });

  describe.each(['Oak Street', null])('whose use gets the job %p', (job) => {
    beforeEach(() => editUse({ job }));

    test('is pending', async () => {
      expect(await readCuts(database)).toMatchObject([{ useSequence: null }]);
    });

    test('is pending in the job list', async () => {
      expect(await database.read(findOpenJob)).toMatchObject({ doneCount: 0, cutCount: 1 });
    });

    test('is done again when the use gets its first job back', async () => {
      await editUse({ job: 'Mill Lane' });
      expect(await readCuts(database)).toMatchObject([{ useSequence: use.sequence }]);
    });
  });

  describe('whose run grows to 50 m', () => {
    beforeEach(() => editFirstRun(database, { lengthMm: 50_000 }));

    test('has a replacement that reserves its cable', async () => {
      expect(await readReservedMm()).toBe(52_000);
    });

    test('has a replacement that counts in the job list', async () => {
      expect(await database.read(findOpenJob)).toMatchObject({ doneCount: 1, cutCount: 2 });
    });

    test('leaves no cut to make once its replacement is done', async () => {
      await tickCut(database, 1);
      expect(await database.read(findOpenJob)).toBeNull();
    });

    test('needs no replacement at a real length of 50 m', async () => {
      await setUseLength(50);
      expect(await readReservedMm()).toBe(0);
    });

    test('reserves one piece when its use is removed', async () => {
      await setUseRemoved(true);
      expect(await readReservedMm()).toBe(52_000);
    });

    test('is too short again when its use is put back after planning', async () => {
      await changeJob(database, (transaction) => setMovementRemoved(transaction, use, true));
      await setUseRemoved(false);
      expect(await readFlaws()).toEqual(['tooShort', null]);
    });
  });
});
