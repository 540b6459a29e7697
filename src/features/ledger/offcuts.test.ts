import { createMonthRange } from '@/features/movements/filters/date-range';
import { createTestDatabase } from '@test/database';
import {
  insertKnownReel,
  insertOffcut,
  insertUse,
  readJobTotals,
  readMovements,
  reloadReel,
  updateReelDetails,
} from '@test/reels';

import { planUndo, undoBatch } from './batches';
import { editMovement, setMovementRemoved } from './corrections';
import { undoReturn } from './offcuts';
import { recordPull } from './pull';
import { deleteReelRecord, findReel } from './reel-records';
import { duplicateReel } from './reel-writes';

const DECEMBER = new Date(2026, 11, 15).getTime();
const JANUARY = new Date(2027, 0, 15).getTime();
const FEBRUARY = new Date(2027, 1, 15).getTime();
const DETAILS = { cableType: 'Cat6', color: 'blue', location: 'Van 1' };

let database;
let reel;
let use;
let offcut;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(JANUARY);
  database = await createTestDatabase();
  reel = await insertKnownReel(database, 500, { name: 'Riser', reference: 'DR-1', ...DETAILS });
  use = await insertUse(database, reel, 100, { job: 'Mill' });
  Date.now.mockReturnValue(FEBRUARY);
  offcut = await insertOffcut(database, use, 40);
});

afterEach(() => jest.restoreAllMocks());

const edit = ({ sequence }, changes) =>
  database.write((transaction) => editMovement(transaction, sequence, changes));
const editLength = (movement, lengthM) =>
  edit(movement, { amount: { lengthMm: lengthM * 1000, lengthUnit: 'm' } });
const removeUse = () => database.write((transaction) => setMovementRemoved(transaction, use, true));
const deleteReel = ({ id }) => database.write((transaction) => deleteReelRecord(transaction, id));
const runUndo = () => database.write((transaction) => undoReturn(transaction, offcut.id));
const findOffcut = () => database.read((session) => findReel(session, offcut.id));

test('the piece becomes a reel of the same cable, with its own number and no reference', () => {
  expect(offcut).toMatchObject({ ...DETAILS, number: 2, reference: null, currentLengthMm: 40_000 });
});

test('100 m used and 40 m returned bill 60 m', async () => {
  expect(await readJobTotals(database)).toEqual({ Mill: 60 });
});

test('the first reel does not change', async () => {
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(400_000);
});

test('a use of a deleted reel takes a return', async () => {
  await deleteReel(reel);
  expect(await insertOffcut(database, use, 10)).toMatchObject({ cableType: 'Cat6' });
});

test('returns can add up to the whole use', async () => {
  await insertOffcut(database, use, 59.9);
  await insertOffcut(database, use, 0.1);
  expect(await readJobTotals(database)).toEqual({ Mill: 0 });
});

test('returns cannot exceed the use', async () => {
  await expect(insertOffcut(database, use, 60.1)).rejects.toThrow(RangeError);
  expect(await readJobTotals(database)).toEqual({ Mill: 60 });
});

test('a return follows the job of its use', async () => {
  await edit(use, { job: 'Oak' });
  expect(await readJobTotals(database)).toEqual({ Oak: 60 });
});

test('a return counts in the month of its use', async () => {
  expect(await readJobTotals(database, createMonthRange(JANUARY))).toEqual({ Mill: 60 });
  expect(await readJobTotals(database, createMonthRange(FEBRUARY))).toEqual({});
});

test('a return follows its use to another date', async () => {
  await edit(use, { date: { day: DECEMBER } });
  expect(await readJobTotals(database, createMonthRange(DECEMBER))).toEqual({ Mill: 60 });
});

test('a use with a return cannot be removed', async () => {
  await expect(removeUse()).rejects.toThrow(RangeError);
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(400_000);
});

test('a use cannot be edited below its returns', async () => {
  await expect(editLength(use, 39.9)).rejects.toThrow(RangeError);
});

test('a use can be edited down to its returns', async () => {
  await editLength(use, 40);
  expect(await readJobTotals(database)).toEqual({ Mill: 0 });
});

test('the bill follows an edit of the length returned', async () => {
  const [creation] = await readMovements(database, offcut);
  await editLength(creation, 25);
  expect(await readJobTotals(database)).toEqual({ Mill: 75 });
});

test('the length returned cannot be edited above the use', async () => {
  const [creation] = await readMovements(database, offcut);
  await expect(editLength(creation, 101)).rejects.toThrow(RangeError);
});

test('deleting the reel of an offcut changes no bill', async () => {
  await deleteReel(offcut);
  expect(await readJobTotals(database)).toEqual({ Mill: 60 });
});

test('duplicating an offcut changes no bill', async () => {
  const copy = { name: 'Copy', photoFileName: null };
  await database.write((transaction) => duplicateReel(transaction, offcut.id, copy));
  expect(await readJobTotals(database)).toEqual({ Mill: 60 });
});

describe('undoing a return', () => {
  test('bills the whole use again', async () => {
    await runUndo();
    expect(await readJobTotals(database)).toEqual({ Mill: 100 });
  });

  test('deletes an unused reel with its history, even after a rename', async () => {
    await database.write((transaction) => updateReelDetails(transaction, offcut.id, { name: 'B' }));
    await runUndo();
    expect(await findOffcut()).toBeNull();
    expect(await readMovements(database, offcut)).toEqual([]);
  });

  test('keeps a used reel and its use', async () => {
    await insertUse(database, offcut, 15, { job: 'Oak' });
    await runUndo();
    expect((await findOffcut()).currentLengthMm).toBe(25_000);
    expect(await readJobTotals(database)).toEqual({ Mill: 100, Oak: 15 });
  });

  test('works after the reel was deleted', async () => {
    await deleteReel(offcut);
    await runUndo();
    expect(await readJobTotals(database)).toEqual({ Mill: 100 });
  });

  test('lets the use be removed', async () => {
    await runUndo();
    await removeUse();
    expect(await readJobTotals(database)).toEqual({});
  });
});

describe('undoing a pull of 30 m from two reels, of which one has a return of 10 m', () => {
  let batchId;
  beforeEach(async () => {
    const otherReel = await insertKnownReel(database, 500);
    const amount = { lengthMm: 30_000, lengthUnit: 'm', job: 'Oak' };
    batchId = await database.write((transaction) =>
      recordPull(transaction, [otherReel.id, reel.id], amount),
    );
    const [pulledUse] = await readMovements(database, reel);
    await insertOffcut(database, pulledUse, 10);
  });

  test('lists the use with the return first', async () => {
    const { keptChanges } = await database.read((session) => planUndo(session, batchId));
    expect(keptChanges).toEqual([{ reelName: 'Riser', field: 'offcut' }]);
  });

  test('removes only the other use', async () => {
    await database.write((transaction) => undoBatch(transaction, batchId));
    expect(await readJobTotals(database)).toEqual({ Mill: 60, Oak: 20 });
  });
});
