import { screen } from 'expo-router/testing-library';

import { recordLength } from '@/features/ledger/ledger';
import { recordPull } from '@/features/ledger/pull';
import { calibrateEstimate } from '@/features/measure/calibration';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { createTestDatabase } from '@test/database';
import {
  insertKnownReel,
  insertMarkedReel,
  insertOffcut,
  insertReelA,
  insertUse,
  insertUseByMarks,
  readJobTotals,
  REEL_A_MEASUREMENT,
  reloadReel,
} from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  enterJob,
  fillFields,
  openPath,
  pressButton,
  pressButtons,
  pressControl,
  pressKeys,
  submitSheet,
} from '@test/screen-actions';
import {
  expectAlert,
  expectLength,
  getButton,
  getHistoryLabels,
  queryButtons,
} from '@test/screen-queries';

const [MONDAY, WEDNESDAY, FRIDAY] = [11, 13, 15].map((day) => new Date(2027, 0, day, 10));
const JOB = { job: 'Mill Lane' };

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  jest.setSystemTime(MONDAY);
});

function renderReel(options) {
  jest.setSystemTime(FRIDAY);
  return renderApp({ database, url: `/reels/${reel.id}`, ...options });
}

function insertMeasurement(type, measurement) {
  return database.write((transaction) => recordLength(transaction, reel.id, { type, measurement }));
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

async function selectDay(name) {
  await pressButton(/^Date: /);
  await pressControl('radio', name);
}

describe('after uses of 210 and 50 m from 500 m on Monday', () => {
  beforeEach(async () => {
    reel = await insertKnownReel(database, 500, { name: 'Feeder' });
    await insertUse(database, reel, 210, JOB);
    await insertUse(database, reel, 50, JOB);
    await renderReel();
  });

  test('an edit previews the new length', async () => {
    await pressButton(/^Used, .*−210/);
    await fillFields({ 'Length used': '120' });
    expectText('Feeder goes from 240.0 to 330.0 m');
  });

  test('an edited use shows what it was', async () => {
    await submitSheet(/^Used, .*−210/, { 'Length used': '120' });
    expectLength('330.0 metres');
    expect(getHistoryLabels()[1]).toMatch(/Edited, was 210\.0\sm, −120\.0\sm, 380\.0\sm left/);
  });

  test('an edit above the length of that moment is questioned', async () => {
    await submitSheet(/^Used, .*−50/, { 'Length used': '300' });
    expectAlert(/Feeder has 290\.0/);
  });

  test('an edit that leaves too little for a later use is questioned', async () => {
    await submitSheet(/^Created, /, { 'Starting length': '250' });
    expectAlert(/Feeder would have had 40\.0\sm for the 50\.0\sm/);
  });

  test('a removal previews the new length', async () => {
    await pressButton(/^Used, .*−210/);
    expectText('Without it, Feeder has 450.0 m.');
  });

  test('a new date moves a use in the history', async () => {
    await pressButton(/^Used, .*−210/);
    await selectDay('Yesterday');
    await pressButton('Confirm');
    expect(getHistoryLabels()[0]).toMatch(/−210\.0\sm, 240\.0\sm left, Yesterday$/);
  });

  test('the starting length can be edited', async () => {
    await submitSheet(/^Created, /, { 'Starting length': '305' });
    expectLength('45.0 metres');
  });

  test('the use sheet shows the last use', async () => {
    await pressButton('I used cable');
    expectText(/^Last use: 50\.0\sm · Mon .* · Mill Lane$/);
  });

  test("the use sheet does not preselect Monday's job", async () => {
    await pressButton('I used cable');
    expect(getButton('Job: No job')).toBeOnTheScreen();
  });

  test('the job picker offers an earlier job', async () => {
    await pressButton('I used cable');
    await pressButton('Job: No job');
    await submitSheet('Mill Lane', { 'Length used': '5' });
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 265 });
  });

  test('the calendar offers no future day', async () => {
    await pressButton('I used cable');
    await pressButton('Date: Today');
    await pressButton('An earlier day');
    expect(queryButtons(/^\w+ (Jan \d+|\d+ Jan)$/)).toHaveLength(15);
    expect(getButton('Next month')).toBeDisabled();
  });

  describe('the removed first use', () => {
    beforeEach(async () => {
      await pressButton(/^Used, .*−210/);
      await pressButton('Remove this use');
    });

    test('stays in the history', () => {
      expectLength('450.0 metres');
      expect(getHistoryLabels()[1]).toMatch(/−210\.0\sm, Removed/);
    });

    test('returns with Undo', async () => {
      await pressButton('Undo');
      expectLength('240.0 metres');
    });

    test('can be put back later', async () => {
      await pressButton(/^Used, .*Removed/);
      await pressButton('Put back');
      expectLength('240.0 metres');
    });
  });
});

describe("today's last job", () => {
  beforeEach(async () => {
    reel = await insertKnownReel(database, 500);
    jest.setSystemTime(FRIDAY);
    await insertUse(database, await insertKnownReel(database, 100), 10, JOB);
    await renderReel();
    await pressButton('I used cable');
    await pressKeys('5');
  });

  test('is billed without a further tap', async () => {
    await pressButton('Confirm');
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 15 });
  });

  test('is cleared with one tap', async () => {
    await pressButton('Clear job');
    await pressButton('Confirm');
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 10, null: 5 });
  });
});

describe('on a reel re-measured to 200 m on Wednesday', () => {
  beforeEach(async () => {
    reel = await insertReelA(database);
    jest.setSystemTime(WEDNESDAY);
    await insertMeasurement('remeasured', { ...REEL_A_MEASUREMENT, lengthMm: 200_000 });
    await renderReel();
  });

  async function enterUseOn(dayName) {
    await pressButton('I used cable');
    await fillFields({ 'Length used': '30' });
    await selectDay(dayName);
  }

  test("the sheet says that Tuesday's use leaves 200 m", async () => {
    await enterUseOn(/^Tue/);
    expectText('Leaves 200.0 m on Reel A');
  });

  test.each([
    [/^Before/, '200.0 metres'],
    [/^After/, '170.0 metres'],
  ])("answering %s for Wednesday's use of 30 m leaves %s", async (answer, expectedLength) => {
    await enterUseOn(/^Wed/);
    await pressButton(answer);
    await pressButton('Confirm');
    expectLength(expectedLength);
  });

  test('the measurement can be removed', async () => {
    await pressButton(/^Re-measured, /);
    await pressButton('Remove this entry');
    expectLength('471.0 metres');
  });
});

describe('on a reel with marks 500 and 0', () => {
  beforeEach(async () => {
    reel = await insertMarkedReel(database, 500, 0);
  });

  test('typing 460 in the use sheet uses 40 m', async () => {
    await renderReel();
    await pressButton('I used cable');
    await pressKeys('460');
    await pressButton('Confirm');
    expect(getHistoryLabels()[0]).toMatch(/Marks 500 to 460\sm, −40\.0\sm, 460\.0\sm left/);
  });

  test('the preview of a use from 440 shows 60 m as not logged', async () => {
    await renderReel();
    await pressButton('I used cable');
    await fillFields({ 'Mark before': '440', 'Mark now': '400' });
    expectText('60.0 m before it not logged');
  });

  test('swapped marks are refused', async () => {
    await renderReel();
    await submitSheet('I used cable', { 'Mark before': '400', 'Mark now': '440' });
    expectAlert(/count down/);
  });

  test('the history of a use from 440 shows 60 m as not logged', async () => {
    await insertUseByMarks(database, reel, 440, 400);
    await renderReel();
    expect(getHistoryLabels()[0]).toMatch(
      /60\.0\sm before it not logged, −40\.0\sm, 400\.0\sm left/,
    );
  });

  test('the unlogged 60 m can be logged on the same day without coming off twice', async () => {
    jest.setSystemTime(FRIDAY);
    await insertUseByMarks(database, reel, 440, 400);
    await renderReel();
    await pressButton('I used cable');
    await pressButton('By length');
    await fillFields({ 'Length used': '60' });
    await pressButton('This is the unlogged cable');
    await pressButton('Confirm');
    expectLength('400.0 metres');
  });

  test('the marks of a use can be edited', async () => {
    await insertUseByMarks(database, reel, 500, 400);
    await renderReel();
    await submitSheet(/^Used, /, { 'Mark now': '460' });
    expectLength('460.0 metres');
  });
});

test('editing the job of a use of the displayed length, in feet, leaves exactly 0', async () => {
  reel = await insertKnownReel(database, 196.24);
  await insertUse(database, reel, 196.2);
  await renderReel({ settings: { lengthUnit: 'ft' } });
  await pressButton(/^Used, /);
  await enterJob('Dock road');
  await pressButton('Confirm');
  expect(await readJobTotals(database)).toEqual({ 'Dock road': 196.2 });
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(0);
});

test('the row of a use of 12.25 m adds up, and shows what was entered', async () => {
  reel = await insertKnownReel(database, 100);
  await insertUse(database, reel, 12.25);
  await renderReel();
  expect(getHistoryLabels()[0]).toMatch(/12\.25\sm entered, −12\.2\sm, 87\.8\sm left/);
});

test('editing a calibration previews the new coefficient', async () => {
  reel = await insertReelA(database);
  await insertMeasurement('corrected', calibrateEstimate(REEL_A_MEASUREMENT, 450_000).measurement);
  await renderReel();
  await pressButton(/^Corrected, /);
  await fillFields({ 'Real length': '480' });
  expectText(/coefficient.* 0\.8\b/);
});

test('editing a correction to far more than the reel has held is questioned', async () => {
  reel = await insertKnownReel(database, 305);
  await insertMeasurement('corrected', createKnownMeasurement(300_000));
  await renderReel();
  await submitSheet(/^Corrected, /, { 'Real length': '30500' });
  expectAlert(/More than this reel has ever held/);
});

describe('a pull of 20 m from reels of 100 m and 50 m', () => {
  let otherReel;
  beforeEach(async () => {
    reel = await insertKnownReel(database, 100);
    otherReel = await insertKnownReel(database, 50);
    const use = { lengthMm: 20_000, lengthUnit: 'm' };
    await database.write((transaction) => recordPull(transaction, [reel.id, otherReel.id], use));
    await insertUse(database, otherReel, 5);
    await renderReel();
  });

  const readOtherLengthMm = async () => (await reloadReel(database, otherReel)).currentLengthMm;

  test('is undone on all its reels from the history of one', async () => {
    await pressButtons(/^Used, /, 'Undo the whole pull', 'Undo');
    expectLength('100.0 metres');
    expect(await readOtherLengthMm()).toBe(45_000);
  });

  test.each([
    ['The whole pull', 35_000],
    ['Only this reel', 25_000],
  ])('is edited on "%s"', async (answer, expectedMm) => {
    await submitSheet(/^Used, /, { 'Length used': '10' });
    await pressButton(answer);
    expectLength('90.0 metres');
    expect(await readOtherLengthMm()).toBe(expectedMm);
  });

  test('asks before an edit takes more than the other reel has', async () => {
    await submitSheet(/^Used, /, { 'Length used': '60' });
    await pressButton('The whole pull');
    expectAlert(/has 50\.0 m\. Using 60\.0 m leaves it empty/);
  });
});

test('archiving several reels is undone from the history of one', async () => {
  reel = await insertKnownReel(database, 100);
  const otherReel = await insertKnownReel(database, 200);
  await renderReel({ url: '/reels' });
  await pressButtons('Select', 'All', 'More', 'Archive', 'Archive');
  await openPath(`/reels/${reel.id}`);
  await pressButtons(/^Archived, /, 'Undo the archiving', 'Undo');
  expect(getButton('I used cable')).toBeOnTheScreen();
  expect((await reloadReel(database, otherReel)).archivedAt).toBeNull();
});

test('an entry opens the paywall after the subscription has expired', async () => {
  reel = await insertKnownReel(database, 100);
  await renderReel({ plan: 'expired' });
  await pressButton(/^Created, /);
  expect(getButton('Subscribe')).toBeOnTheScreen();
});

describe('the offcuts of a use of 100 m from 500 m', () => {
  let use;
  beforeEach(async () => {
    reel = await insertKnownReel(database, 500, { name: 'Feeder' });
    use = await insertUse(database, reel, 100, JOB);
  });

  test('a return of 40 m shows on the use, and its toast undoes it', async () => {
    await renderReel();
    await pressButton(/^Used, /);
    await submitSheet('Return offcut', { 'Length returned': '40' });
    expect(getHistoryLabels()[0]).toMatch(/40\.0\sm returned/);
    await pressButton('Undo');
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 100 });
  });

  test('a return is limited to the displayed length of the use, which returns all of it', async () => {
    await renderReel({ settings: { lengthUnit: 'ft' } });
    await pressButton(/^Used, /);
    await submitSheet('Return offcut', { 'Length returned': '328.2' });
    expectAlert(/^At most 328\.1\sft/);
    await fillFields({ 'Length returned': '328.1' });
    await pressButton('Confirm');
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 0 });
  });

  test('the use refuses a length below its return', async () => {
    await insertOffcut(database, use, 40);
    await renderReel();
    await submitSheet(/^Used, /, { 'Length used': '30' });
    expectAlert(/^40\.0\sm of this use was returned/);
  });

  test('the use offers its removal only once its return is undone', async () => {
    await insertOffcut(database, use, 40);
    await renderReel();
    await pressButton(/^Used, /);
    expect(queryButtons('Remove this use')).toEqual([]);
    await pressButton(/^Undo the return of 40/);
    await pressButton('Undo');
    expect(getButton('Remove this use')).toBeOnTheScreen();
  });

  test('the first entry of the offcut edits the length returned', async () => {
    reel = await insertOffcut(database, use, 40);
    await renderReel();
    await submitSheet(/^Created, .*Returned offcut/, { 'Length returned': '25' });
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 75 });
  });
});
