import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { createDelivery } from '@test/delivery';
import { insertKnownReel, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  doubleTapButton,
  enterJob,
  fillFields,
  getField,
  openPath,
  pressButton,
  pressControl,
} from '@test/screen-actions';
import { expectAlert, getButton, getListIndex } from '@test/screen-queries';

test('a failed pull keeps its input, and a second try records it once', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const database = await createTestDatabase();
  const reel = await insertKnownReel(database, 305, { name: 'Box 1' });
  await insertKnownReel(database, 100, { name: 'Box 2' });
  await renderApp({ database, url: '/pull' });
  for (const name of [/Box 1/, /Box 2/])
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pressButton('Next: 2 reels');
  await fillFields({ 'Length per reel': '30' });
  await screen.findByText(/leaves 70\.0/);

  // BEGIN and the three statements of the first reel succeed.
  database.connection.failAfter(4);
  await pressButton('Confirm');
  await screen.findByText('Could not save, try again');
  await pressButton('Confirm');

  await waitFor(async () =>
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(275_000),
  );
});

test('a free user gets the locked screen', async () => {
  const { database } = await createDelivery();
  await renderApp({ database, url: '/pull', plan: 'free' });
  expect(screen.getByText('This needs Premium')).toBeOnTheScreen();
  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

test('a selected reel is at the top after the search is cleared', async () => {
  const { database } = await createDelivery();
  await renderApp({ database, url: '/pull' });
  await fillFields({ Search: 'nym' });
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await pressControl('checkbox', /^Lighting/);
  await pressButton('Clear search');
  const getIndex = (name) => getListIndex(screen.getByRole('checkbox', { name }));
  expect(getIndex(/^Lighting/)).toBeLessThan(getIndex(/^Box 1/));
});

describe('a pull from the 305 m of Box 1 and the 40 m of Box 3', () => {
  function expectBoxLengths(lengthsM) {
    for (const [index, lengthM] of lengthsM.entries()) {
      const name = new RegExp(`^Box ${index + 1}, ${lengthM}\\.0 m`);
      expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
    }
  }

  beforeEach(async () => {
    const { database } = await createDelivery();
    await renderApp({ database, url: '/pull' });
    for (const name of [/^Box 1/, /^Box 3/]) await pressControl('checkbox', name);
    await pressButton('Next: 2 reels');
    await fillFields({ 'Length per reel': '30' });
  });

  test('shows what each reel will have left', () => {
    expect(screen.getByText('leaves 275.0 m')).toBeOnTheScreen();
    expect(screen.getByText('leaves 10.0 m')).toBeOnTheScreen();
  });

  test('is recorded once for a double tap', async () => {
    await doubleTapButton('Confirm');
    expectBoxLengths([275, 305, 10]);
  });

  test('is undone as a whole from the toast', async () => {
    await pressButton('Confirm');
    await pressButton('Undo');
    expectBoxLengths([305, 305, 40]);
  });

  test('empties only the short reel after over-use is confirmed', async () => {
    await fillFields({ 'Length per reel': '50' });
    await pressButton('Confirm');
    expectAlert(/Box 3 has less than 50\.0 m and will be empty\./);
    await pressButton('Confirm');
    expectBoxLengths([255, 305, 0]);
    await openPath('/movements');
    expect(getButton(/^Used, Box 3, .*50\.0 m entered, −40\.0/)).toBeOnTheScreen();
  });

  test('writes nothing after over-use is cancelled', async () => {
    await fillFields({ 'Length per reel': '50' });
    for (const name of ['Confirm', 'Cancel', 'Close']) await pressButton(name);
    expectBoxLengths([305, 305, 40]);
  });

  test('keeps the typed length while the reels are changed', async () => {
    await pressButton('Close');
    await pressControl('checkbox', /^Box 2/);
    await pressButton('Next: 3 reels');
    expect(getField('Length per reel')).toHaveDisplayValue('30');
  });

  test('is followed by one with the same reels and job, and no length', async () => {
    await enterJob('Mill Lane');
    await pressButton('Confirm');
    await pressButton('Next: 2 reels');
    expect(screen.getByRole('button', { name: 'Job: Mill Lane' })).toBeOnTheScreen();
    expect(getField('Length per reel')).toHaveDisplayValue('');
  });
});
