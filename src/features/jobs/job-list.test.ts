import { listSuggestedNames } from '@/features/catalog/names';
import { findTodaysJob } from '@/features/movements/editing/recent-uses';
import { changeJob, insertPlan, insertStockReel, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertUse } from '@test/reels';

import { findOpenJob, JOB_PAGE_SIZE, listJobPage } from './job-list';
import { finishJob, reopenJob } from './plan/job-records';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 500);
  await insertPlan(database, [{ lengthM: 40, quantity: 3 }]);
  await tickCut(database, 0);
  for (const job of ['Oak Street', null, 'Harbour']) await insertUse(database, reel, 5, { job });
  await changeJob(database, finishJob, 'Harbour');
});

function readPage(filter = {}, lastRow = null) {
  return database.read((session) =>
    listJobPage(session, { dateRange: null, search: '', ...filter }, lastRow),
  );
}

function getNames(jobs) {
  return jobs.map(({ name }) => name);
}

function readSuggestions() {
  return database.read((session) => listSuggestedNames(session, 'job'));
}

test('jobs with cuts to make precede other open jobs, no job and finished jobs', async () => {
  expect(getNames(await readPage())).toEqual(['Mill Lane', 'Oak Street', '', 'Harbour']);
});

test('a job has its progress and its usage', async () => {
  expect((await readPage())[0]).toMatchObject({
    doneCount: 1,
    cutCount: 3,
    usedMm: 40_000,
    useCount: 1,
  });
});

test('dates without a use list only the job with cuts to make', async () => {
  expect(await readPage({ dateRange: { from: 0, to: 1 } })).toMatchObject([
    { name: 'Mill Lane', usedMm: 0 },
  ]);
});

test('a search matches words in any order', async () => {
  expect(getNames(await readPage({ search: 'street oak' }))).toEqual(['Oak Street']);
});

test('consecutive pages list every job once', async () => {
  for (let index = 0; index < JOB_PAGE_SIZE; index += 1) {
    await insertUse(database, reel, 1, { job: `Job ${index}` });
  }
  const firstPage = await readPage();
  const names = getNames([...firstPage, ...(await readPage({}, firstPage.at(-1)))]);
  expect([names.length, new Set(names).size]).toEqual([JOB_PAGE_SIZE + 4, JOB_PAGE_SIZE + 4]);
});

test('the open job is the one with cuts to make', async () => {
  expect(await database.read(findOpenJob)).toMatchObject({ name: 'Mill Lane' });
});

describe('a finished job', () => {
  test('is not suggested', async () => {
    expect(getNames(await readSuggestions())).toEqual(['Oak Street', 'Mill Lane']);
  });

  test("is not today's job", async () => {
    expect(await database.read(findTodaysJob)).toBe('Oak Street');
  });

  test('is suggested again once it is reopened', async () => {
    await changeJob(database, reopenJob, 'Harbour');
    expect(getNames(await readSuggestions())).toContain('Harbour');
  });
});
