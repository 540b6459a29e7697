import { undoBatch } from '@/features/ledger/batches';
import { recordPull } from '@/features/ledger/pull';
import { updateReels } from '@/features/ledger/reel-writes';
import { replaceReel } from '@/features/reels/operations';
import { createDelivery } from '@test/delivery';
import { createMemoryFileService } from '@test/memory-file-service';
import { insertUse } from '@test/reels';

import { findTodaysPullReels } from './recent-uses';

let database;
let reels;
let lastBatchId;

function insertPull(reelCount) {
  const reelIds = reels.slice(0, reelCount).map(({ id }) => id);
  return database.write((transaction) =>
    recordPull(transaction, reelIds, { lengthMm: 1000, lengthUnit: 'm' }),
  );
}

const readNumbers = async () =>
  (await database.read(findTodaysPullReels)).map(({ number }) => number);

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 15, 23, 30).getTime());
  ({ database, reels } = await createDelivery());
  await insertPull(2);
  lastBatchId = await insertPull(3);
});
afterEach(() => jest.restoreAllMocks());

describe('the reels of today’s last pull', () => {
  test('outlast a later use of one reel', async () => {
    await insertUse(database, reels[3], 1);
    expect(await readNumbers()).toEqual([1, 2, 3]);
  });

  test('exclude an archived reel', async () => {
    await database.write((transaction) =>
      updateReels(transaction, [{ reelId: reels[0].id, isArchived: true }]),
    );
    expect(await readNumbers()).toEqual([2, 3]);
  });

  test('include the reel that replaced one of them', async () => {
    await replaceReel({ database, photos: createMemoryFileService().photos }, reels[0], null);
    expect(await readNumbers()).toEqual([2, 3, reels.length + 1]);
  });

  test('are those of the previous pull after an undo', async () => {
    await database.write((transaction) => undoBatch(transaction, lastBatchId));
    expect(await readNumbers()).toEqual([1, 2]);
  });

  test('are none after midnight', async () => {
    Date.now.mockReturnValue(new Date(2027, 0, 16).getTime());
    expect(await readNumbers()).toEqual([]);
  });
});
