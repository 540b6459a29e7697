import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { insertKnownReel, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, pressButton } from '@test/screen-actions';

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
