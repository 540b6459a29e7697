import { screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, getField, pressButton } from '@test/screen-actions';
import { expectLength, getHistoryLabels } from '@test/screen-queries';

test('leaving a form with input asks first', async () => {
  await renderApp();
  await pressButton('Create a reel');
  await fillFields({ Name: 'Unfinished' });
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(getField('Name')).toHaveDisplayValue('Unfinished');
});

test('a link to the edit form is locked after an expiry', async () => {
  const database = await createTestDatabase();
  const reel = await insertReelA(database);
  await renderApp({ database, url: `/reels/${reel.id}/edit`, plan: 'expired' });
  expect(screen.getByText('This needs Premium')).toBeOnTheScreen();
});

describe('editing a reel after a use of 71 m', () => {
  beforeEach(async () => {
    const database = await createTestDatabase();
    const reel = await insertReelA(database);
    await insertUse(database, reel, 71);
    await renderApp({ database, url: `/reels/${reel.id}` });
    await pressButton('Edit');
  });

  test('a rename keeps the length and writes no movement', async () => {
    await fillFields({ Name: 'Feeder' });
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Feeder' })).toBeOnTheScreen();
    expectLength('400.0 metres');
    expect(getHistoryLabels()).toHaveLength(2);
  });

  test('a new width can keep the length', async () => {
    await fillFields({ Width: '600' });
    await pressButton('Save');
    await pressButton(/^Keep 400\.0/);
    expect(getHistoryLabels()[0]).toMatch(/^Re-measured, .*, 0\.0/);
    expectLength('400.0 metres');
  });
});
