// What enters and leaves a job as a file: its schedule and its reports.
import { getStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import {
  CABLE_TYPE,
  insertPlan,
  insertRuns,
  insertStockReel,
  readPlan,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { createMemoryFile } from '@test/memory-file-service';
import { insertMarkedReel, insertOffcut, insertUse, insertUseByMarks } from '@test/reels';
import { renderApp } from '@test/render-app';
import { readReportRows } from '@test/reports';
import { pressButton, pressControl } from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let database;
let files;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function renderJob(query = '') {
  ({ files } = await renderApp({ url: `/jobs/1${query}`, database, plan: 'free' }));
}

async function chooseSchedule(...rows) {
  const content = ['Label,Type,Length (m),Qty', ...rows].join('\n');
  files.fileToPick = createMemoryFile('list.csv', new Uint8Array(Buffer.from(content)));
  await pressButton('Import list');
  await pressButton('Choose a file');
}

async function shareFile(optionName) {
  await pressButton('Share');
  await pressButton(optionName);
  return files.sharedFiles.at(-1);
}

describe('a schedule for a job without runs', () => {
  beforeEach(async () => {
    await insertStockReel(database, 100);
    await insertRuns(database, []);
    await renderJob();
  });

  test('becomes the checklist when it is pasted', async () => {
    getStringAsync.mockResolvedValue(`A\t${CABLE_TYPE}\t40\nB\t${CABLE_TYPE}\t12,5`);
    await pressButton('Import list');
    await pressButton('Paste rows');
    await pressButton('Confirm');
    expect(screen.getByRole('checkbox', { name: /^B, .*12\.5\sm/ })).toBeOnTheScreen();
  });

  test('keeps the match of an unknown type for the next list', async () => {
    await chooseSchedule('A,Lighting cable,40,1');
    await pressButton(/^Lighting cable/);
    await pressControl('radio', CABLE_TYPE);
    await pressButton('Confirm');
    await chooseSchedule('A,Lighting cable,45,1');
    await pressButton('Confirm');
    expect((await readPlan(database)).runs).toMatchObject([
      { cableType: CABLE_TYPE, lengthMm: 45_000 },
    ]);
  });

  test('is refused with 501 runs of one type', async () => {
    await chooseSchedule('A,Cat6,1,500', 'B,Cat6,1,1');
    expectAlert(/up to 500 runs of Cat6/);
    expect(getButton('Confirm')).toBeDisabled();
  });
});

describe('with runs A, B and C, of which A is cut and C does not fit', () => {
  beforeEach(async () => {
    await insertStockReel(database, 100, { name: 'Drum' });
    const runs = Object.entries({ A: 40, B: 30, C: 200 });
    await insertPlan(
      database,
      runs.map(([label, lengthM]) => ({ label, lengthM })),
    );
    await tickCut(database, 0);
    await renderJob();
  });

  test('a list of only a longer A asks about the others, and flags the cut', async () => {
    await chooseSchedule(`A,${CABLE_TYPE},45,1`);
    expect(getButton('Confirm')).toBeDisabled();
    await pressControl('radio', 'Remove');
    await pressButton('Confirm');
    expect((await readPlan(database)).cuts).toMatchObject([
      { lengthMm: 40_000, flaw: 'tooShort' },
      { lengthMm: 45_000, useSequence: null },
    ]);
  });

  test('the order list shares the cut list', async () => {
    await pressButton(/^Order 200/);
    await pressButton('Share');
    expect(files.sharedFiles[0].name).toMatch(/^cabletally-cut-list-/);
  });

  test('the cut list has the order, then each run with its reel', async () => {
    expect(readReportRows(await shareFile(/^Cut list/))).toEqual([
      `${CABLE_TYPE} | 1 | 200.0 m | 200.0 m`,
      'A | 1 · Drum | 40.0 m',
      'B | 1 · Drum | 30.0 m',
      'C | To order | 200.0 m',
      'Total | 270.0 m',
    ]);
  });
});

describe('with a use of 100 m by marks, a return of 40 m and an earlier use of 2.25 m', () => {
  const [from, to] = [new Date(2026, 11), new Date(2027, 0)].map(Number);

  beforeEach(async () => {
    const job = 'Mill Lane';
    const reel = await insertMarkedReel(database, 500, 0, { cableType: 'Cat6', reference: 'DR-1' });
    await insertOffcut(database, await insertUseByMarks(database, reel, 500, 400, { job }), 40);
    await insertUse(database, reel, 2.25, { job, date: { day: from } });
  });

  test('the usage report has the totals, then rows that add up to them', async () => {
    await renderJob();
    expect(readReportRows(await shareFile(/^Usage report/))).toEqual([
      'Cat6 | 2 | 62.25 m',
      'Total | 2 | 62.25 m',
      'Dec 1, 2026 | 1 | Cat6 | DR-1 | 2.25 m',
      'Jan 15, 2027 | 1 | Cat6 | DR-1 | 500 m | 400 m | 100.00 m',
      'Returned offcut | −40.00 m',
    ]);
  });

  test('the usage report covers only the chosen dates', async () => {
    await renderJob(`?from=${from}&to=${to}`);
    expect(readReportRows(await shareFile(/^Usage report/)).slice(1)).toEqual([
      'Total | 1 | 2.25 m',
      'Dec 1, 2026 | 1 | Cat6 | DR-1 | 2.25 m',
    ]);
  });

  test('the report and the CSV carry the job in their file name', async () => {
    await renderJob();
    await shareFile(/^Usage report/);
    await shareFile(/^Spreadsheet/);
    expect(files.sharedFiles.map(({ name }) => name)).toEqual([
      'cabletally-usage-Mill-Lane-2027-01-15.html',
      'cabletally-usage-Mill-Lane-2027-01-15.csv',
    ]);
  });
});
