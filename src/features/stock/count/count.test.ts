import { validateData } from '@/features/backup/validation/validate-data';
import { mergeNames } from '@/features/catalog/name-changes';
import { NO_NAME_ID } from '@/features/catalog/names';
import { undoBatch } from '@/features/ledger/batches';
import { setMovementRemoved, undoMovement } from '@/features/ledger/corrections';
import { recordCountAnswer, removeCountAnswer } from '@/features/ledger/count-answers';
import { deleteReelRecord } from '@/features/ledger/reel-records';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createDelivery } from '@test/delivery';
import { expectAtomic } from '@test/expect-atomic';
import { insertKnownReel, insertReelA, insertUse, readNameId, reloadReel } from '@test/reels';

import { listDifferences } from './count-lines';
import { findLastFinishedCount, readCount, readOpenCountProgress } from './count-queries';
import { addFoundReel, finishCount, startCount } from './count-records';

let database;
let vanBox;
let yardBox;
let lighting;
let yardId;
let countId;

beforeEach(async () => {
  const delivery = await createDelivery();
  database = delivery.database;
  [vanBox, , yardBox, lighting] = delivery.reels;
  yardId = await readNameId(database, 'location', 'Yard');
  countId = await database.write((transaction) => startCount(transaction, yardId));
});

/** A numeric `answer` is a new length in metres. */
function saveAnswer(reel, answer) {
  const input =
    typeof answer === 'number'
      ? { type: 'corrected', measurement: createKnownMeasurement(answer * 1000) }
      : answer;
  return database.write((transaction) => recordCountAnswer(transaction, countId, reel.id, input));
}

function loadCount(batchId = countId) {
  return database.read((session) => readCount(session, batchId));
}

async function readLine(reel) {
  return (await loadCount()).lines.find(({ reelId }) => reelId === reel.id);
}

async function readNames(batchId = countId) {
  return (await loadCount(batchId)).lines.map(({ name }) => name);
}

async function readLengthM(reel) {
  return (await reloadReel(database, reel)).currentLengthMm / 1000;
}

async function saveFoundReel(reel) {
  const count = await loadCount();
  await database.write((transaction) => addFoundReel(transaction, count, reel.id));
}

function saveFinish(unansweredPolicy = 'omitted') {
  return database.write((transaction) => finishCount(transaction, countId, unansweredPolicy));
}

describe('an open count', () => {
  test('lists the reels of its location', async () => {
    expect(await readNames()).toEqual(['Box 3', 'Lighting']);
  });

  test('of NO_NAME_ID lists the reels without a location', async () => {
    await insertKnownReel(database, 10, { name: 'Spare' });
    const batchId = await database.write((transaction) => startCount(transaction, NO_NAME_ID));
    expect(await readNames(batchId)).toEqual(['Spare']);
  });

  test('is resumed by startCount', async () => {
    expect(await database.write((transaction) => startCount(transaction, yardId))).toBe(countId);
  });

  test('has no progress before its first answer', async () => {
    expect(await database.read(readOpenCountProgress)).toBeNull();
  });

  test('reports its progress', async () => {
    await saveAnswer(yardBox, 'counted');
    expect(await database.read(readOpenCountProgress)).toMatchObject({
      location: 'Yard',
      answeredCount: 1,
      reelCount: 2,
    });
  });
});

describe('answers', () => {
  test('Same keeps the method and the margins of an estimate', async () => {
    const reel = await insertReelA(database, { location: 'Yard' });
    await saveAnswer(reel, 'counted');
    expect(await reloadReel(database, reel)).toEqual({ ...reel, updatedAt: expect.any(Number) });
  });

  test.each(['counted', 'missing'])(
    '%s does not hide the removal of an earlier use',
    async (answer) => {
      const use = await insertUse(database, lighting, 30);
      await saveAnswer(lighting, answer);
      await database.write((transaction) => setMovementRemoved(transaction, use, true));
      expect(await readLengthM(lighting)).toBe(100);
    },
  );

  test('a new length is stored before the count is finished', async () => {
    await saveAnswer(lighting, 86);
    expect(await readLengthM(lighting)).toBe(86);
  });

  test.each([
    ['counted', 90],
    [86, 76],
  ])('finishing keeps a use of 10 m made after the answer %s', async (answer, expectedM) => {
    await saveAnswer(lighting, answer);
    await insertUse(database, lighting, 10);
    await saveFinish();
    expect(await readLengthM(lighting)).toBe(expectedM);
  });

  test('a later use is not part of the difference', async () => {
    await saveAnswer(lighting, 86);
    await insertUse(database, lighting, 10);
    expect(await readLine(lighting)).toMatchObject({ expectedMm: 100_000, foundMm: 86_000 });
  });

  test('a second answer replaces the first', async () => {
    await saveAnswer(lighting, 860);
    await saveAnswer(lighting, 86);
    expect(await reloadReel(database, lighting)).toMatchObject({
      currentLengthMm: 86_000,
      fullLengthMm: 100_000,
    });
  });

  test('undoing a second answer restores the first', async () => {
    await saveAnswer(lighting, 86);
    const answer = await saveAnswer(lighting, 8);
    await database.write((transaction) => undoMovement(transaction, answer));
    expect(await readLengthM(lighting)).toBe(86);
  });

  test('a removed answer leaves the line unanswered, with its earlier length', async () => {
    await saveAnswer(lighting, 86);
    await database.write((transaction) => removeCountAnswer(transaction, countId, lighting.id));
    expect(await readLine(lighting)).toMatchObject({ status: 'unanswered', expectedMm: 100_000 });
  });

  test('replacing an answer is atomic', async () => {
    await saveAnswer(lighting, 86);
    await expectAtomic(database, () => saveAnswer(lighting, 80));
  });

  test('pass the validation of a backup', async () => {
    await saveAnswer(lighting, 'counted');
    await saveAnswer(yardBox, 'missing');
    await saveAnswer(yardBox, 30);
    await expect(
      database.read((session) => validateData(session, jest.fn())),
    ).resolves.toBeUndefined();
  });
});

test('merging two locations gives one open count with the answers of both', async () => {
  await saveAnswer(yardBox, 'counted');
  countId = await database.write((transaction) => startCount(transaction, vanBox.locationId));
  await saveAnswer(vanBox, 'counted');
  await database.write((transaction) =>
    mergeNames(transaction, 'location', vanBox.locationId, yardId),
  );
  expect(await database.read(readOpenCountProgress)).toMatchObject({ answeredCount: 2 });
});

describe('a reel found from elsewhere', () => {
  beforeEach(() => saveFoundReel(vanBox));

  test('moves to the location of the count', async () => {
    expect((await reloadReel(database, vanBox)).location).toBe('Yard');
  });

  test('is listed last', async () => {
    expect(await readNames()).toEqual(['Box 3', 'Lighting', 'Box 1']);
  });
});

describe('finishing', () => {
  beforeEach(() => saveAnswer(lighting, 86));

  test.each([
    ['missing', ['missing', 'changed']],
    ['omitted', ['changed']],
  ])('with unanswered reels %s gives the statuses %j', async (unansweredPolicy, expected) => {
    await saveFinish(unansweredPolicy);
    expect((await loadCount()).lines.map(({ status }) => status)).toEqual(expected);
  });

  test('gives the differences by cable type, with a missing reel as zero', async () => {
    await saveAnswer(await insertKnownReel(database, 5, { location: 'Yard' }), 'counted');
    await saveFinish('missing');
    expect(listDifferences((await loadCount()).lines, 'm')).toEqual([
      { name: 'Cat6A', expectedMm: 40_000, foundMm: 0, differenceMm: -40_000 },
      { name: 'NYM-J 3x1.5', expectedMm: 100_000, foundMm: 86_000, differenceMm: -14_000 },
    ]);
  });

  test('keeps the line of a reel that is deleted later', async () => {
    await saveFinish('missing');
    await database.write((transaction) => deleteReelRecord(transaction, yardBox.id));
    expect(await readLine(yardBox)).toMatchObject({ name: 'Box 3', reel: null, status: 'missing' });
  });

  test('makes it the last count of its location', async () => {
    await saveFinish();
    const lastCount = await database.read((session) => findLastFinishedCount(session, yardId));
    expect(lastCount.id).toBe(countId);
  });

  test('rejects further answers', async () => {
    await saveFinish();
    await expect(saveAnswer(yardBox, 'counted')).rejects.toThrow(/not an open count/);
  });

  test('is atomic', () => expectAtomic(database, () => saveFinish('missing')));
});

describe('undo', () => {
  beforeEach(async () => {
    await saveAnswer(lighting, 86);
    await saveFoundReel(vanBox);
    await saveFinish('missing');
    await insertUse(database, lighting, 10);
    await database.write((transaction) => undoBatch(transaction, countId));
  });

  test('restores the length and keeps the later use', async () => {
    expect(await readLengthM(lighting)).toBe(90);
  });

  test('restores the location of a found reel', async () => {
    expect((await reloadReel(database, vanBox)).location).toBe('Van 1');
  });

  test('leaves no count to read', async () => {
    expect(await loadCount()).toBeNull();
  });
});
