import { addNetworkStateListener } from 'expo-network';
import { act, screen } from 'expo-router/testing-library';

import { templates } from '@/utils/database/schema/templates';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, REEL_A_MEASUREMENT } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, pressAsyncButton, pressButton } from '@test/screen-actions';

const findPaywall = () => screen.findByRole('heading', { name: 'Cabletally Premium' });

describe('a free user', () => {
  let database;
  beforeEach(async () => {
    database = await createTestDatabase();
  });

  async function pressOnReel(buttonNames) {
    const reel = await insertReelA(database);
    await insertUse(database, reel, 71);
    await renderApp({ database, url: `/reels/${reel.id}`, plan: 'free' });
    for (const name of buttonNames) await pressButton(name);
  }

  test.each([
    [['Correct length']],
    [['Re-measure']],
    [['Duplicate']],
    [['Edit']],
    [[/^Used, /]],
    [['More', 'Archive']],
    [['More', 'Move']],
  ])('gets the paywall for %p', async (buttonNames) => {
    await pressOnReel(buttonNames);
    expect(await findPaywall()).toBeOnTheScreen();
  });

  test('can delete a reel', async () => {
    await pressOnReel(['More', 'Delete', 'Delete']);
    expect(await screen.findByText('Deleted Reel A')).toBeTruthy();
  });

  test('sees a lock on the button that deletes a template', async () => {
    const template = { ...REEL_A_MEASUREMENT.properties, id: '1', name: 'Std', createdAt: 0 };
    await database.write((transaction) => transaction.insert(templates).values(template));
    await renderApp({ database, url: '/templates', plan: 'free' });
    expect(await screen.findByRole('button', { name: 'Delete Std' })).toHaveProp(
      'accessibilityHint',
      'Needs Premium',
    );
  });
});

test('saving a template after an expiry opens the paywall', async () => {
  const { billing } = await renderApp({ url: '/templates/new' });
  await fillFields({ Name: 'Std', 'Core diameter': '400', Width: '500', 'Cable diameter': '20' });
  billing.setPlan('expired');
  const [networkListener] = addNetworkStateListener.mock.lastCall;
  await act(async () => networkListener({ isInternetReachable: true }));
  await pressAsyncButton('Save');
  expect(await findPaywall()).toBeOnTheScreen();
});
