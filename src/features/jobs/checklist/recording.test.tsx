import { screen } from 'expo-router/testing-library';

import { insertPlan, insertStockReel, planAgain } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertUse, readJobTotals, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import { pressButton, pressButtons, pressControl } from '@test/screen-actions';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 50);
  await insertPlan(database, [{ lengthM: 40 }]);
});

test("a cut's Undo removes its use", async () => {
  await renderApp({ url: '/jobs/1', database });
  await pressControl('checkbox', /^Run 1/);
  await pressButton('Undo');
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(50_000);
});

describe('a cut that is already recorded as a use', () => {
  beforeEach(() => insertUse(database, reel, 40, { job: 'Mill Lane' }));

  test('is done without a second use', async () => {
    await renderApp({ url: '/jobs/1', database });
    await pressControl('checkbox', /^Run 1/);
    await pressButton(/^Yes, it is this use/);
    expect(screen.getByRole('checkbox', { name: /^Run 1/ })).toBeChecked();
    expect(await readJobTotals(database)).toEqual({ 'Mill Lane': 40 });
  });

  test('can be linked to it after planning has left the cut without a reel', async () => {
    await planAgain(database);
    await renderApp({ url: '/jobs/1', database });
    await pressButtons(/^Run 1, Does not fit/, /^Yes, it is this use/);
    expect(screen.getByRole('checkbox', { name: /^Run 1/ })).toBeChecked();
  });
});
