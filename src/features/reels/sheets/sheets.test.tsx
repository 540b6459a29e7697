import { screen } from 'expo-router/testing-library';

import { recordUse } from '@/features/ledger/ledger';
import { insertPlan, insertStockReel } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertKnownReel, insertReelA, insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, pressButton } from '@test/screen-actions';
import { expectAlert } from '@test/screen-queries';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});

const renderReel = ({ id }) => renderApp({ database, url: `/reels/${id}` });
const createMarks = (start, end) => ({ start, end, unit: 'm', direction: 'ascending' });

test('a sheet starts from the stored jacket mark while the screen shows an older one', async () => {
  const reel = await insertKnownReel(database, 500);
  await insertUse(database, reel, 10, { marks: createMarks(100, 110) });
  await renderReel(reel);
  await screen.findByText(/Jacket mark at the end: 110/);
  // `read` notifies no commit listener, which leaves the screen as it is during a slow refetch.
  await database.read((session) =>
    recordUse(session, reel.id, {
      lengthMm: 40_000,
      lengthUnit: 'm',
      marks: createMarks(110, 150),
    }),
  );
  await pressButton('I used cable');
  expect(await screen.findByLabelText('Mark before')).toHaveDisplayValue('150');
});

test('a shortfall under the displayed precision is not shown as zero', async () => {
  await renderReel(await insertKnownReel(database, 196.26));
  await pressButton('Is it enough?');
  await fillFields({ 'Length needed': '196.3' });
  expect(await screen.findByText(/missing/)).toHaveTextContent('0.1 m missing');
});

describe('a 100 m reel of which a job has reserved 60 m', () => {
  beforeEach(async () => {
    const reel = await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 60 }]);
    await renderReel(reel);
  });

  test('shows the reservation', () => {
    expect(screen.getByText('60.0 m reserved for Mill Lane')).toBeOnTheScreen();
  });

  test('warns in Is it enough? only above 40 m', async () => {
    await pressButton('Is it enough?');
    await fillFields({ 'Length needed': '40' });
    expect(screen.queryByRole('alert')).toBeNull();
    await fillFields({ 'Length needed': '41' });
    expectAlert('Takes from the 60.0 m reserved for Mill Lane');
  });
});

test.each([
  [['I used cable', 'Add note'], { 'Length used': '71' }],
  [['Re-measure'], { 'Outer diameter': '600' }],
])('a note typed after %j appears in the history', async (buttonNames, fields) => {
  await renderReel(await insertReelA(database));
  for (const name of buttonNames) await pressButton(name);
  await fillFields({ ...fields, Note: 'Second floor' });
  await pressButton('Confirm');
  expect(await screen.findByText(/Second floor/)).toBeOnTheScreen();
});
