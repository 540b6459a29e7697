import { fireEvent, screen } from 'expo-router/testing-library';

import { CABLE_TYPE, insertDraft, insertPlan, insertStockReel, tickCut } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  doubleTapButton,
  fillFields,
  getField,
  openPath,
  pressButton,
  pressControl,
  pressKeys,
  submitSheet,
  waitForIdle,
} from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function renderPlan(options = {}) {
  return renderApp({ url: '/cut-plan', database, ...options });
}

function getCut(name) {
  return screen.getByRole('checkbox', { name });
}

test('ticked cuts are billed to the job, with their slack', async () => {
  await insertStockReel(database, 305);
  await renderApp({ database });
  await openPath('/cut-plan');
  await pressButton('Choose a cable type');
  await pressControl('radio', CABLE_TYPE);
  await pressButton('Add slack');
  await pressKeys('10');
  await pressButton('Save');
  await pressButton('Add job');
  await fillFields({ Job: 'Mill Lane' });
  await pressButton('Save');
  await pressButton('Add runs');
  await fillFields({ Length: '40', Quantity: '2' });
  await pressButton('Done');
  await pressButton('Plan the cuts');
  await pressControl('checkbox', /1 of 2/);
  await pressControl('checkbox', /2 of 2/);
  await pressButton('Finish plan');
  expect(screen.getByText('No runs yet')).toBeOnTheScreen();

  await openPath('/usage');
  expect(getButton('Mill Lane, 2 uses, 88.0 m')).toBeOnTheScreen();
});

test('three 60 m runs on two 100 m reels leave one unplaced', async () => {
  for (const name of ['Box 1', 'Box 2']) await insertStockReel(database, 100, { name });
  await insertDraft(database, [{ lengthM: 60, quantity: 3 }]);
  await renderPlan();
  await pressButton('Plan the cuts');
  expectAlert(/1 run does not fit\./);
  expect(screen.getByText(/the longest piece left is 40\.0 m/)).toBeOnTheScreen();
});

test('an estimated reel says that it counts at its low end', async () => {
  await insertUse(database, await insertReelA(database, { cableType: CABLE_TYPE }), 300);
  await insertPlan(database, [{ lengthM: 90 }]);
  await renderPlan();
  expect(screen.getByText(/Estimated, so counted at its low end: 100\.0 m/)).toBeOnTheScreen();
});

test('cuts in feet use a reel up exactly', async () => {
  await insertStockReel(database, 304.8);
  await insertDraft(database, []);
  await renderPlan({ settings: { lengthUnit: 'ft' } });
  await pressButton('Add runs');
  await fillFields({ Length: '2', Quantity: '500' });
  await pressButton('Done');
  await pressButton('Plan the cuts');
  expect(screen.getByText(/Every run fits\./)).toBeOnTheScreen();
  expect(screen.getByText(/Leaves 0\.0 ft/)).toBeOnTheScreen();
});

describe('the run sheet with a typed length', () => {
  beforeEach(async () => {
    await insertDraft(database, []);
    await renderPlan();
    await pressButton('Add runs');
    await fillFields({ Length: '25' });
  });

  test('adds one run for a double tap', async () => {
    await doubleTapButton('Add');
    expect(getField('Length')).toHaveDisplayValue('');
    await pressButton('Done');
    expect(screen.getByText('1 run · 25.0 m to cut')).toBeOnTheScreen();
  });

  test('keeps the run after a failed save', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    database.connection.failAfter(0);
    await pressButton('Add');
    expectAlert('Could not save, try again');
    expect(getField('Length')).toHaveDisplayValue('25');
  });

  test('asks before Close discards the run', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(getField('Length')).toHaveDisplayValue('25');
  });

  test('refuses more than 500 runs', async () => {
    await fillFields({ Quantity: '501' });
    await pressButton('Add');
    expectAlert(/A plan holds up to 500 runs\./);
  });
});

describe('a plan of two 40 m cuts from a 100 m reel', () => {
  let reel;
  beforeEach(async () => {
    reel = await insertStockReel(database, 100, { name: 'Box 1' });
    await insertStockReel(database, 305, { name: 'Box 2' });
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }]);
  });

  test('a double tap on a cut records one use', async () => {
    await renderPlan();
    const checkbox = getCut(/1 of 2/);
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await waitForIdle();
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(60_000);
  });

  test('planning again moves the cut that no longer fits and keeps the done one', async () => {
    await tickCut(database, 0);
    await renderPlan();
    await pressButton(/^Box 1/);
    await submitSheet('I used cable', { 'Length used': '35' });
    await pressButton('Back');
    expect(screen.getByText(/Short by 15\.0 m/)).toBeOnTheScreen();
    expect(getCut(/2 of 2/)).toBeDisabled();

    await pressButton('Plan again');
    expect(getCut(/2 of 2, 40\.0 m from Box 2/)).toBeEnabled();
    expect(getCut(/1 of 2, 40\.0 m from Box 1/)).toBeChecked();
  });

  test('unticking a cut returns its length to the reel', async () => {
    await tickCut(database, 0);
    await renderPlan();
    await pressControl('checkbox', /1 of 2/);
    await pressButton('Undo cut');
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(100_000);
  });

  test('a free user plans, and the tick goes on after a purchase', async () => {
    await renderPlan({ plan: 'expired' });
    await pressButton('Edit runs');
    await pressButton('Plan the cuts');
    await pressControl('checkbox', /1 of 2/);
    await pressButton('Subscribe');
    expect(getCut(/1 of 2/)).toBeChecked();
  });

  test('a link with another cable type replaces it only on request', async () => {
    await renderPlan({ url: '/cut-plan?cableType=FP200' });
    expect(screen.getByText(/Your plan for NYM-J 3x1\.5 is still open\./)).toBeOnTheScreen();
    await pressButton('Start a plan for FP200');
    await pressButton('Discard plan');
    expect(getButton(/^FP200, /)).toBeOnTheScreen();
  });

  test('the cable type is fixed once a cut is made', async () => {
    await tickCut(database, 0);
    await renderPlan();
    await pressButton('Edit runs');
    expect(getButton(/^NYM-J 3x1\.5, /)).toBeDisabled();
  });
});
