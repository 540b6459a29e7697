import { calibrateEstimate } from '@/features/measure/calibration';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { recalculateMeasurement } from '@/features/measure/recalculate';
import { createDayRange } from '@/features/movements/filters/date-range';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import {
  insertKnownReel,
  insertMarkedReel,
  insertReelA,
  insertUse,
  insertUseByMarks,
  readJobTotals,
  readMovements,
  REEL_A_MEASUREMENT,
  reloadReel,
} from '@test/reels';

import { editMovement, replaceLastMeasurement, setMovementRemoved } from './corrections';
import { getUnloggedMm } from './entries';
import { recordLength, recordProperties } from './ledger';
import { duplicateReel, updateReels } from './reel-writes';
import { getRemainingFraction } from './remaining-length';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [4, 5, 6, 7].map((day) =>
  new Date(2027, 0, day, 9).getTime(),
);
const JOB = { job: 'Mill Lane' };

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  setClock(MONDAY);
});
afterEach(() => jest.restoreAllMocks());

function setClock(timestamp) {
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
}

const readReel = () => reloadReel(database, reel);
const readLengthM = async () => (await readReel()).currentLengthMm / 1000;
const readHistory = () => readMovements(database, reel);
const readEnteredLengthsM = async () =>
  (await readHistory()).map(({ enteredMm }) => enteredMm / 1000).reverse();
const runEdit = ({ sequence }, edit) =>
  database.write((transaction) => editMovement(transaction, sequence, edit));
const editLength = (movement, lengthM) =>
  runEdit(movement, { amount: { lengthMm: lengthM * 1000, lengthUnit: 'm' } });
const setRemoved = (movement, isRemoved) =>
  database.write((transaction) => setMovementRemoved(transaction, movement, isRemoved));
const insertMeasurement = (type, measurement) =>
  database.write((transaction) => recordLength(transaction, reel.id, { type, measurement }));
const insertCorrection = (lengthM) =>
  insertMeasurement('corrected', createKnownMeasurement(lengthM * 1000));
const insertDatedUse = (lengthM, date) => insertUse(database, reel, lengthM, { ...JOB, date });

describe('editing the first of two uses from 210 to 120 m', () => {
  let use;
  beforeEach(async () => {
    reel = await insertKnownReel(database, 500);
    use = await insertUse(database, reel, 210, JOB);
    await insertUse(database, reel, 50, JOB);
  });

  test('leaves 330 m', async () => {
    await editLength(use, 120);
    expect(await readLengthM()).toBe(330);
  });

  test('bills 170 m', async () => {
    await editLength(use, 120);
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 170 });
  });

  test('updates the lengths of the later use', async () => {
    await editLength(use, 120);
    expect((await readHistory())[0]).toMatchObject({
      lengthBeforeMm: 380_000,
      lengthAfterMm: 330_000,
    });
  });

  test('under a correction changes only the bill', async () => {
    await insertCorrection(330);
    await editLength(use, 120);
    expect(await readLengthM()).toBe(330);
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 170 });
  });

  test('keeps the first value through a second edit', async () => {
    await editLength(use, 120);
    await editLength(use, 125);
    expect((await readHistory())[1].original).toEqual({ enteredMm: 210_000 });
  });

  test('and back again leaves it unedited', async () => {
    await editLength(use, 120);
    await editLength(use, 210);
    expect((await readHistory())[1].original).toBeNull();
  });
});

test('editing the job of a use of the displayed length leaves exactly 0', async () => {
  reel = await insertKnownReel(database, 196.24);
  const use = await insertUse(database, reel, 196.2);
  await runEdit(use, { ...JOB, date: { day: MONDAY } });
  expect(await readLengthM()).toBe(0);
});

test('editing a starting length from 3050 to 305 m leaves a full gauge', async () => {
  reel = await insertKnownReel(database, 3050);
  await editLength((await readHistory())[0], 305);
  expect(await readLengthM()).toBe(305);
  expect(getRemainingFraction(await readReel())).toBe(1);
});

test('a measured length cannot be edited', async () => {
  reel = await insertReelA(database);
  await expect(editLength((await readHistory())[0], 305)).rejects.toThrow('no typed length');
});

describe('removing', () => {
  test.each([
    [400, 350, 50],
    [200, 100, 100],
  ])(
    'a use of 100 m from %d m, before a use of %d m, leaves %d m',
    async (startM, usedM, expectedM) => {
      reel = await insertKnownReel(database, startM);
      const use = await insertUse(database, reel, 100);
      await insertUse(database, reel, usedM);
      await setRemoved(use, true);
      expect(await readLengthM()).toBe(expectedM);
    },
  );

  test('a correction restores the range of the estimate', async () => {
    reel = await insertReelA(database);
    await setRemoved(await insertCorrection(450), true);
    expect(await readReel()).toEqual(reel);
  });

  test('a use and putting it back changes nothing', async () => {
    reel = await insertReelA(database);
    const use = await insertUse(database, reel, 71);
    const expectedHistory = await readHistory();
    await setRemoved(use, true);
    await setRemoved(use, false);
    expect(await readHistory()).toEqual(expectedHistory);
  });

  test('the creation is rejected', async () => {
    reel = await insertReelA(database);
    await expect(setRemoved((await readHistory())[0], true)).rejects.toThrow('not removable');
  });
});

describe('a back-dated use of 30 m', () => {
  describe('on a reel re-measured to 200 m on Wednesday', () => {
    beforeEach(async () => {
      reel = await insertReelA(database);
      setClock(WEDNESDAY);
      await insertMeasurement('remeasured', { ...REEL_A_MEASUREMENT, lengthMm: 200_000 });
      setClock(THURSDAY);
    });

    test.each([
      ['Tuesday', 200, { day: TUESDAY }],
      ['Wednesday before the measurement', 200, { day: WEDNESDAY, precedesMeasurement: true }],
      ['Wednesday after the measurement', 170, { day: WEDNESDAY }],
    ])('dated %s leaves %d m', async (_, expectedM, date) => {
      await insertDatedUse(30, date);
      expect(await readLengthM()).toBe(expectedM);
    });

    test('is billed on its date', async () => {
      await insertDatedUse(30, { day: TUESDAY });
      expect(await readJobTotals(database, createDayRange(TUESDAY))).toEqual({ 'Mill Lane': 30 });
    });
  });

  describe('before the creation', () => {
    beforeEach(() => setClock(THURSDAY));

    test('comes off a typed starting length', async () => {
      reel = await insertKnownReel(database, 305);
      await insertDatedUse(30, { day: TUESDAY });
      expect(await readLengthM()).toBe(275);
    });

    test('does not come off a measured one', async () => {
      reel = await insertReelA(database);
      await insertDatedUse(30, { day: TUESDAY });
      expect(await readLengthM()).toBe(471);
    });

    test('comes off once it is moved after the measurement', async () => {
      reel = await insertReelA(database);
      await insertDatedUse(5, { day: WEDNESDAY });
      await runEdit(await insertDatedUse(30, { day: TUESDAY }), { date: { day: THURSDAY } });
      expect(await readLengthM()).toBe(441);
    });

    test('leaves the creation first', async () => {
      reel = await insertKnownReel(database, 305);
      await insertDatedUse(30, { day: WEDNESDAY });
      await insertDatedUse(20, { day: TUESDAY });
      expect(await readEnteredLengthsM()).toEqual([305, 20, 30]);
    });
  });

  test('goes at the end of its day', async () => {
    reel = await insertKnownReel(database, 305);
    await insertUse(database, reel, 1);
    setClock(TUESDAY);
    await insertUse(database, reel, 2);
    await insertDatedUse(30, { day: MONDAY });
    await insertDatedUse(31, { day: MONDAY });
    expect(await readEnteredLengthsM()).toEqual([305, 1, 30, 31, 2]);
  });

  test('cannot be in the future', async () => {
    reel = await insertKnownReel(database, 305);
    await expect(insertDatedUse(30, { day: TUESDAY })).rejects.toThrow(RangeError);
  });
});

test('a correction dated before the creation leaves the starting length', async () => {
  setClock(THURSDAY);
  reel = await insertReelA(database);
  await runEdit(await insertCorrection(300), { date: { day: TUESDAY } });
  expect(await readLengthM()).toBe(471);
});

test('a use comes off a measured reel although the clock has gone back', async () => {
  setClock(THURSDAY);
  reel = await insertReelA(database);
  setClock(MONDAY);
  await editLength(await insertUse(database, reel, 70), 71);
  expect(await readLengthM()).toBe(400);
});

describe('on a reel with marks 500 and 0', () => {
  beforeEach(async () => {
    reel = await insertMarkedReel(database, 500, 0);
    setClock(THURSDAY);
  });

  test('a use from 440 to 400 leaves 400 m, with 60 m not logged', async () => {
    const use = await insertUseByMarks(database, reel, 440, 400);
    expect([use.lengthAfterMm, getUnloggedMm(use)]).toEqual([400_000, 60_000]);
  });

  test('the gap is not billed', async () => {
    await insertUseByMarks(database, reel, 440, 400, JOB);
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 40 });
  });

  test('logging the forgotten 60 m closes the gap', async () => {
    await insertUseByMarks(database, reel, 440, 400);
    await insertDatedUse(60, { day: TUESDAY });
    const [use] = await readHistory();
    expect([use.lengthAfterMm, getUnloggedMm(use)]).toEqual([400_000, 0]);
  });

  test('an over-logged use gives a negative gap', async () => {
    await insertUse(database, reel, 70);
    const use = await insertUseByMarks(database, reel, 440, 400);
    expect([use.lengthAfterMm, getUnloggedMm(use)]).toEqual([400_000, -10_000]);
  });

  test('a use of 3 m by length moves the mark to 497', async () => {
    await insertUse(database, reel, 3);
    expect((await readReel()).jacketMark.value).toBe(497);
  });

  test('marks that cannot be on the reel only subtract their difference', async () => {
    await insertUseByMarks(database, reel, 4400, 4360);
    expect(await readLengthM()).toBe(460);
  });

  test('a correction keeps the inner mark', async () => {
    await insertCorrection(450);
    expect((await readReel()).innerMark).toEqual({ value: 0, unit: 'm' });
  });
});

describe('a four-digit mark', () => {
  beforeEach(async () => {
    reel = await insertKnownReel(database, 500);
  });

  test('counts down past zero', async () => {
    await insertUseByMarks(database, reel, 30, 20);
    await insertUse(database, reel, 50);
    expect((await readReel()).jacketMark.value).toBe(9970);
  });

  test('gives the short gap across its restart', async () => {
    await insertUseByMarks(database, reel, 9980, 9990);
    expect(getUnloggedMm(await insertUseByMarks(database, reel, 15, 25))).toBe(25_000);
  });
});

describe('a reel calibrated to 450 m and re-measured at 600 mm', () => {
  let calibration;
  beforeEach(async () => {
    reel = await insertReelA(database);
    const { measurement } = calibrateEstimate(REEL_A_MEASUREMENT, 450_000);
    calibration = await insertMeasurement('corrected', measurement);
    const estimate = recalculateMeasurement(
      { ...(await readReel()), method: 'dimensions', outerDiameterMm: 600 },
      'm',
    );
    await insertMeasurement('remeasured', estimate);
  });

  test('follows an edit of the calibration', async () => {
    await editLength(calibration, 480);
    expect(await readReel()).toMatchObject({ fillCoefficient: 0.8, currentLengthMm: 200_000 });
  });

  test('returns to its earlier coefficient when the calibration is removed', async () => {
    await setRemoved(calibration, true);
    expect(await readReel()).toMatchObject({ isCalibrated: false, currentLengthMm: 196_250 });
  });

  test('rejects a length that needs a coefficient above 1', async () => {
    await expect(editLength(calibration, 4500)).rejects.toThrow(RangeError);
  });
});

describe('recalculating with a 25 mm cable after a use of 235.5 m', () => {
  function recalculateLength() {
    return database.write(async (transaction) => {
      await recordProperties(transaction, reel.id, { cableDiameterMm: 25 });
      const measurement = recalculateMeasurement({ ...reel, cableDiameterMm: 25 }, 'm');
      await replaceLastMeasurement(transaction, reel.id, measurement);
    });
  }

  beforeEach(async () => {
    reel = await insertReelA(database);
    await insertUse(database, reel, 235.5);
  });

  test('leaves 65.94 m', async () => {
    await recalculateLength();
    expect(await readLengthM()).toBe(65.94);
  });

  test('leaves the same on a copy', async () => {
    reel = await database.write((transaction) =>
      duplicateReel(transaction, reel.id, { name: 'Copy', photoFileName: null }),
    );
    await recalculateLength();
    expect(await readLengthM()).toBe(65.94);
  });

  test('is atomic', () => expectAtomic(database, recalculateLength));
});

test('a copy does not follow an edit of its original', async () => {
  reel = await insertKnownReel(database, 500);
  const use = await insertUse(database, reel, 210);
  reel = await database.write((transaction) =>
    duplicateReel(transaction, reel.id, { name: 'Copy', photoFileName: null }),
  );
  await editLength(use, 120);
  expect(await readLengthM()).toBe(290);
});

test("past uses can follow a reel's new cable type", async () => {
  reel = await insertKnownReel(database, 500, { cableType: 'Cat5e' });
  await insertUse(database, reel, 10);
  await database.write((transaction) =>
    updateReels(transaction, [
      { reelId: reel.id, details: { cableType: 'Cat6' }, updatesPastUses: true },
    ]),
  );
  expect((await readHistory())[0].cableTypeId).toBe((await readReel()).cableTypeId);
});

test.each([
  ['an edit', (use) => runEdit(use, { ...JOB, amount: { lengthMm: 5, lengthUnit: 'm' } })],
  ['a removal', (use) => setRemoved(use, true)],
  ['a back-dated use', () => insertDatedUse(30, { day: MONDAY })],
])('%s is atomic', async (_, runOperation) => {
  reel = await insertKnownReel(database, 500);
  setClock(TUESDAY);
  const use = await insertUse(database, reel, 210);
  await insertUse(database, reel, 50);
  await expectAtomic(database, () => runOperation(use));
});
