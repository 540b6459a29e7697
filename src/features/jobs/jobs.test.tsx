import { fireEvent, screen } from 'expo-router/testing-library';

import { deleteReelRecord } from '@/features/ledger/reel-records';
import { setReelArchived } from '@/features/ledger/reel-writes';
import {
  CABLE_TYPE,
  insertPlan,
  insertRuns,
  insertStockReel,
  readPlan,
  tickCut,
} from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, readJobTotals, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  doubleTapButton,
  fillFields,
  getField,
  pressButton,
  pressButtons,
  pressControl,
  setFilter,
  submitSheet,
  waitForIdle,
} from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

function renderJob(options = {}) {
  return renderApp({ url: '/jobs/1', database, ...options });
}

function getCut(name) {
  return screen.getByRole('checkbox', { name });
}

test('a new job is planned, cut with its slack, billed and finished', async () => {
  await insertStockReel(database, 305);
  await renderApp({ url: '/jobs', database });
  await pressButton('Start a job');
  await fillFields({ Job: 'Mill Lane' });
  fireEvent(getField('Job'), 'submitEditing');
  await waitForIdle();
  await pressButton('Add slack');
  await fillFields({ Percentage: '10' });
  await pressButton('Save');
  await pressButton('Add runs');
  await setFilter('Cable type', /^NYM-J/);
  await fillFields({ Length: '40', Quantity: '2' });
  await pressButton('Done');
  await pressControl('checkbox', /1 of 2/);
  await pressControl('checkbox', /2 of 2/);
  await pressButton('Finish job');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  expect(getButton('Mill Lane, 2 of 2 cuts made, 88.0 m')).toBeOnTheScreen();
});

describe("last month's jobs, with uses on each side of midnight", () => {
  let files;
  beforeEach(async () => {
    jest.setSystemTime(new Date('2026-12-31T23:30'));
    const reel = await insertStockReel(database, 305);
    await insertUse(database, reel, 55);
    jest.setSystemTime(new Date('2027-01-01T08:00'));
    await insertUse(database, reel, 10);
    ({ files } = await renderApp({ url: '/jobs', database }));
    await setFilter('Dates', /^Last month/);
  });

  test("lead to last month's uses", async () => {
    await pressButton('No job, 1 use, 55.0 m');
    expect(getButton(/^Used, /)).toHaveAccessibleName(/−55\.0/);
  });

  test("export only last month's uses", async () => {
    await pressButton('Export CSV');
    await pressButton('Export usage');
    expect(Buffer.from(files.sharedFiles[0].bytes).toString()).toMatch(/3x1\.5,55(\.0+)?,1,/);
  });
});

test('a use from a deleted reel is edited from Used', async () => {
  const reel = await insertStockReel(database, 305);
  await insertUse(database, reel, 52, { job: 'Mill Lane' });
  await database.write((transaction) => deleteReelRecord(transaction, reel.id));
  await renderJob();
  await submitSheet(/^Used, .*deleted reel/, { 'Length used': '25' });
  expect(screen.getByRole('radio', { name: 'Used · 25.0 m' })).toBeChecked();
});

test('the order list leads to the location that has the cable', async () => {
  await insertStockReel(database, 305, { name: 'Box', location: 'Yard' });
  await insertPlan(database, [{ lengthM: 68, quantity: 2 }], { location: 'Van 1' });
  await renderJob();
  await pressButton(/^Order 136\.0 m of NYM-J 3x1\.5, .*longest 68\.0 m Yard has 305\.0 m/);
  await pressButton('Plan from all locations');
  expect(getCut(/2 of 2, 68\.0 m from Box/)).toBeEnabled();
});

test('an estimated reel says that it counts at its low end', async () => {
  await insertUse(database, await insertReelA(database, { cableType: CABLE_TYPE }), 300);
  await insertRuns(database, [{ lengthM: 90 }]);
  await renderJob();
  expect(getButton(/^Reel A, .*counts as 100\.0 m, 171\.0 m, Leaves 10\.0 m/)).toBeOnTheScreen();
});

describe('the run sheet with a typed length', () => {
  beforeEach(async () => {
    await insertStockReel(database, 100, { name: 'Black', color: 'black' });
    await insertStockReel(database, 500, { name: 'Red', color: 'red' });
    await insertPlan(database, [{ lengthM: 10 }]);
    await renderJob();
    await pressButton('Add runs');
    await fillFields({ Length: '25' });
  });

  test('adds one run for a double tap', async () => {
    await doubleTapButton('Add');
    expect((await readPlan(database)).runs).toHaveLength(2);
  });

  test('plans the run on a reel of the chosen color', async () => {
    await setFilter('Colour', 'Red');
    await pressButton('Done');
    expect(getCut('Run 2, 25.0 m from Red')).toBeOnTheScreen();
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

  test('refuses more than 500 runs of the cable type', async () => {
    await fillFields({ Quantity: '500' });
    await pressButton('Add');
    expectAlert(/up to 500 runs of NYM-J 3x1\.5, and this would make 501\./);
  });
});

describe('a plan of two 40 m cuts from a 100 m reel', () => {
  let reel;
  beforeEach(async () => {
    reel = await insertStockReel(database, 100, { name: 'Box 1', location: 'Van 1' });
    await insertStockReel(database, 305, { name: 'Box 2', location: 'Van 1' });
    await insertStockReel(database, 50, { name: 'Box 3', location: 'Yard' });
    await insertPlan(database, [{ lengthM: 40, quantity: 2 }], { location: 'Van 1' });
  });

  test('a double tap on a cut records one use', async () => {
    await renderJob();
    const checkbox = getCut(/1 of 2/);
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await waitForIdle();
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(60_000);
  });

  test('planning again moves the cut that no longer fits and keeps the done one', async () => {
    await tickCut(database, 0);
    await insertUse(database, reel, 35);
    await renderJob();
    expect(getButton(/Short by 15\.0 m/)).toBeOnTheScreen();
    expect(getCut(/2 of 2, Needs another reel/)).toBeOnTheScreen();

    await pressButton('Plan again');
    expect(getCut(/2 of 2, 40\.0 m from Box 2/)).toBeEnabled();
    expect(getCut(/1 of 2, 40\.0 m from Box 1/)).toBeChecked();
  });

  test('an archived reel shows no remnant', async () => {
    await database.write((transaction) => setReelArchived(transaction, reel.id, true));
    await renderJob();
    expect(getButton(/^Box 1, .*Archived/)).toBeOnTheScreen();
    expect(screen.queryByText(/Leaves|Short by/)).toBeNull();
  });

  test('leaving the run editor unchanged returns to the checklist', async () => {
    await renderJob();
    await pressButtons('More actions', 'Edit runs', /^Run 1, .*2 × 40\.0 m/, 'Close', 'Close');
    await pressControl('checkbox', /1 of 2, 40\.0 m from Box 1/);
    expect(getCut(/1 of 2/)).toBeChecked();
  });

  describe('Plan cuts in Stock', () => {
    async function addRunFromStock(locationName, ...answers) {
      await renderApp({ url: '/stock', database });
      await setFilter('Location', locationName);
      await pressButtons(/^NYM-J 3x1\.5, /, 'Plan cuts', 'Mill Lane', ...answers);
      await fillFields({ Length: '10' });
      await pressButton('Done');
    }

    test('carries its location, after a question', async () => {
      await addRunFromStock(/^Yard/, 'Only Yard');
      expect(getCut('Run 2, 10.0 m from Box 3')).toBeOnTheScreen();
    });

    test("clears the job's old location", async () => {
      await addRunFromStock(/^All locations/);
      expect((await readPlan(database)).job.locationId).toBeNull();
    });
  });

  describe('a done cut under a later one', () => {
    beforeEach(async () => {
      await tickCut(database, 0);
      await tickCut(database, 1);
      await renderJob();
      await pressControl('checkbox', /1 of 2/);
    });

    test('takes its real length, and is not flagged for it', async () => {
      await fillFields({ 'Length used': '38' });
      await pressButton('Confirm');
      expect(getCut('Run 1, 1 of 2, 38.0 m from Box 1')).toBeChecked();
    });

    test('can be removed', async () => {
      await pressButton('Remove this use');
      expect(getCut(/1 of 2/)).not.toBeChecked();
      expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 40 });
    });
  });

  test("a free user's tick goes on after a purchase", async () => {
    await renderJob({ plan: 'expired' });
    await pressControl('checkbox', /1 of 2/);
    await pressButton('Subscribe');
    expect(getCut(/1 of 2/)).toBeChecked();
  });
});
