import { mergeNames } from '@/features/catalog/name-changes';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase } from '@test/database';
import { expectAtomic } from '@test/expect-atomic';
import {
  insertKnownReel,
  insertUse,
  readMovements,
  readNameId,
  reloadReel,
  updateReelDetails,
} from '@test/reels';

import { createBatch, planUndo, undoBatch } from './batches';
import { findReel } from './reel-records';
import { createReels, updateReels } from './reel-writes';
import { listUndoOveruses } from './undo-overuses';

let database;
let savedReel;
let newReel;
let batchId;

beforeEach(async () => {
  database = await createTestDatabase();
  savedReel = await insertKnownReel(database, 100, { name: 'Riser', location: 'Yard' });
  await database.write(async (transaction) => {
    batchId = await createBatch(transaction, 'import');
    const measurement = createKnownMeasurement(80_000);
    [newReel] = await createReels(
      transaction,
      [{ details: { name: 'New' }, measurement }],
      batchId,
    );
    const update = {
      reelId: savedReel.id,
      details: { name: 'Renamed', location: 'Van 1' },
      isArchived: true,
      lengthChange: { type: 'corrected', measurement },
    };
    await updateReels(transaction, [update], batchId);
  });
});

const runUndo = () => database.write((transaction) => undoBatch(transaction, batchId));
const readKeptChanges = async () =>
  (await database.read((session) => planUndo(session, batchId))).keptChanges;

test('an import that moves, archives and corrects a reel writes an entry for each', async () => {
  expect(await readMovements(database, savedReel)).toMatchObject([
    { type: 'corrected', batchId },
    { type: 'archived', batchId },
    { type: 'moved', batchId, fromLocation: 'Yard', toLocation: 'Van 1' },
    { type: 'created' },
  ]);
});

test('undo deletes a reel that the batch created, with its history', async () => {
  await runUndo();
  expect(await database.read((session) => findReel(session, newReel.id))).toBeNull();
  expect(await readMovements(database, newReel)).toEqual([]);
});

test('undo restores the fields and the length of a saved reel', async () => {
  await runUndo();
  expect(await reloadReel(database, savedReel)).toEqual({
    ...savedReel,
    updatedAt: expect.any(Number),
  });
});

test('undo keeps a later use', async () => {
  await insertUse(database, savedReel, 30);
  await runUndo();
  expect((await reloadReel(database, savedReel)).currentLengthMm).toBe(70_000);
});

test('undo frees no reel number', async () => {
  await runUndo();
  expect((await insertKnownReel(database, 1)).number).toBe(newReel.number + 1);
});

describe('a field that has changed since', () => {
  beforeEach(() =>
    database.write((transaction) =>
      updateReelDetails(transaction, savedReel.id, { name: 'Later' }),
    ),
  );

  test('is listed', async () => {
    expect(await readKeptChanges()).toEqual([{ reelName: 'Later', field: 'name' }]);
  });

  test('is kept, while the others are restored', async () => {
    await runUndo();
    expect(await reloadReel(database, savedReel)).toMatchObject({
      name: 'Later',
      location: 'Yard',
    });
  });
});

describe('a created reel that has been used since', () => {
  beforeEach(() => insertUse(database, newReel, 30));

  test('is listed', async () => {
    expect(await readKeptChanges()).toEqual([{ reelName: 'New', field: null }]);
  });

  test('is kept', async () => {
    await runUndo();
    expect((await reloadReel(database, newReel)).currentLengthMm).toBe(50_000);
  });
});

test('undo follows a merge of the former location', async () => {
  await insertKnownReel(database, 1, { location: 'Depot' });
  const depotId = await readNameId(database, 'location', 'Depot');
  await database.write((transaction) =>
    mergeNames(transaction, 'location', savedReel.locationId, depotId),
  );
  await runUndo();
  expect((await reloadReel(database, savedReel)).location).toBe('Depot');
});

test('undo is atomic', () => expectAtomic(database, runUndo));

describe('listUndoOveruses, for a batch that corrected a reel from 80 m to 200 m,', () => {
  async function listOverusesAfterUse(usedM) {
    const correctionBatchId = await database.write(async (transaction) => {
      const id = await createBatch(transaction, 'import');
      const lengthChange = { type: 'corrected', measurement: createKnownMeasurement(200_000) };
      await updateReels(transaction, [{ reelId: newReel.id, lengthChange }], id);
      return id;
    });
    await insertUse(database, newReel, usedM);
    return database.read(async (session) =>
      listUndoOveruses(session, await planUndo(session, correctionBatchId)),
    );
  }

  test('lists a later use of 150 m', async () => {
    expect(await listOverusesAfterUse(150)).toMatchObject([
      { reelName: 'New', usedMm: 150_000, availableMm: 80_000 },
    ]);
  });

  test('omits a later use of 80 m', async () => {
    expect(await listOverusesAfterUse(80)).toEqual([]);
  });
});
