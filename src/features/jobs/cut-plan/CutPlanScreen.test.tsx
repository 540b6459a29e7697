import { fireEvent, screen } from 'expo-router/testing-library';

import { insertDraft, insertStockReel } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';

let database;
let reel;
beforeEach(async () => {
  database = await createTestDatabase();
  reel = await insertStockReel(database, 100);
  await insertDraft(database, [{ lengthM: 30 }]);
  await renderApp({ url: '/cut-plan', database });
});
afterEach(() => jest.restoreAllMocks());

test('a double tap on a cut records one use', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Plan the cuts' }));
  const checkbox = await screen.findByRole('checkbox');
  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await screen.findByRole('checkbox', { checked: true });
  expect((await reloadReel(database, reel)).currentLengthMm).toBe(70_000);
});

test('a failed save keeps the typed run', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  fireEvent.press(await screen.findByRole('button', { name: 'Add runs' }));
  fireEvent.changeText(await screen.findByLabelText('Length'), '25');
  database.connection.failAfter(0);
  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  await screen.findByText('Could not save, try again');
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('25');
});
