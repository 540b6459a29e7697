import { act, fireEvent, screen } from 'expo-router/testing-library';

import { NewerDatabaseError } from '@/utils/database/migrate';
import { waitForTimeout } from '@/utils/delay';
import { createTestDatabase, createTestScratchDatabase } from '@test/database';
import { renderApp } from '@test/render-app';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a database that fails at startup opens on retry', async () => {
  const database = await createTestDatabase();
  database.connection.failAfter(0);
  await renderApp({ url: '/settings', database });
  expect(screen.getByText('Your reels could not be opened')).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a database from a newer release asks for an update and offers no retry', async () => {
  await renderApp({ database: { read: () => Promise.reject(new NewerDatabaseError(99)) } });
  expect(screen.getByText('Update Cabletally')).toBeVisible();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a long migration shows its progress, and then the app', async () => {
  const database = await createTestDatabase();
  async function openDatabase(onProgress) {
    onProgress(0);
    await waitForTimeout(600);
    onProgress(0.5);
    await waitForTimeout(10_000);
    return database;
  }
  await renderApp({ url: '/settings', openDatabase });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a quick migration shows no progress', async () => {
  const database = await createTestDatabase();
  let progressBar;
  async function openDatabase(onProgress) {
    onProgress(0);
    await waitForTimeout(100);
    onProgress(0.5);
    await waitForTimeout(200);
    progressBar = screen.queryByRole('progressbar');
    return database;
  }

  await renderApp({ url: '/settings', openDatabase });

  expect(progressBar).toBeNull();
});

test('startup removes the scratch database of an interrupted restore', async () => {
  const scratchDatabase = createTestScratchDatabase();
  await scratchDatabase.create();

  await renderApp({ url: '/settings', scratchDatabase });

  expect(scratchDatabase.connection).toBeNull();
});
