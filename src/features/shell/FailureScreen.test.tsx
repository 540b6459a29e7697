import { createTestDatabase } from '@test/database';
import { renderApp } from '@test/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

import { NewerDatabaseError } from '@/utils/database/migrate';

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
