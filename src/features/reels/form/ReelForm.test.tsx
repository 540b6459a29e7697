import { screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { REEL_A_FIELDS } from '@test/reel-fields';
import { insertReelA, insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, getField, openPath, pressButton, pressControl } from '@test/screen-actions';
import { expectAlert, expectLength, getHistoryLabels, queryButtons } from '@test/screen-queries';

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

describe('a new reel with only a cable type and a known length', () => {
  beforeEach(async () => {
    await renderApp({ url: '/reels' });
    await openPath('/reels/new');
    await pressControl('radio', 'Known length');
    await fillFields({ 'Cable type': 'THHN #12', 'Known length': '150' });
  });

  test('is named after its cable type', async () => {
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'THHN #12' })).toBeOnTheScreen();
  });

  test('takes a color and a note', async () => {
    await pressButton('Colour');
    await pressControl('radio', 'Red');
    await pressButton('Add note');
    await fillFields({ Note: 'Cracked flange' });
    await pressButton('Save');
    expect(screen.getByText('of 150.0 m · Red')).toBeOnTheScreen();
    expect(screen.getByText('Cracked flange')).toBeOnTheScreen();
  });

  test('makes the next form open with Known length', async () => {
    await pressButton('Save');
    await openPath('/reels/new');
    expect(screen.getByRole('radio', { name: 'Known length' })).toBeChecked();
  });

  test('leaves Save as reel with the calculator’s measurement', async () => {
    await pressButton('Save');
    await openPath('/calculator');
    await fillFields(REEL_A_FIELDS);
    await pressButton('Save as reel');
    expectLength('471.0 metres');
    expect(screen.getByRole('radio', { name: 'Measure it' })).toBeChecked();
  });

  test('is added three times with How many, which Undo takes back', async () => {
    await fillFields({ 'How many': '3' });
    await pressButton('Save');
    expectAlert('Added 3 reels, numbered 1–3');
    expect(queryButtons(/^THHN #12, [123],/)).toHaveLength(3);
    await pressButton('Undo');
    expect(screen.getByText('No reels yet')).toBeOnTheScreen();
  });

  test('is not added 201 times', async () => {
    await fillFields({ 'How many': '201' });
    await pressButton('Save');
    expectAlert('Enter a whole number from 1 to 200');
  });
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
    expect(getHistoryLabels()[0]).toMatch(/^Re-measured, .*Dimensions edited/);
    expectLength('400.0 metres');
  });
});
