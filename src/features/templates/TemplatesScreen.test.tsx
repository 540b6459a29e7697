import { screen } from 'expo-router/testing-library';

import { createTestDatabase } from '@test/database';
import { REEL_A_MEASUREMENT } from '@test/reels';
import { renderApp } from '@test/render-app';
import { fillFields, getField, pressButton, selectRadio } from '@test/screen-actions';
import { getButton } from '@test/screen-queries';

import { saveTemplate } from './templates';

async function renderWithTemplate(options) {
  const database = await createTestDatabase();
  await database.write((transaction) =>
    saveTemplate(transaction, { name: 'Std 500', properties: REEL_A_MEASUREMENT.properties }),
  );
  await renderApp({ database, url: '/templates', ...options });
}

test('a new template appears in the list', async () => {
  await renderApp({ url: '/templates' });
  await pressButton('New template');
  await fillFields({
    Name: 'Std 500',
    'Core diameter': '400',
    Width: '500',
    'Cable diameter': '20',
  });
  await pressButton('Save');
  expect(getButton(/^Std 500, Core 400/)).toBeOnTheScreen();
});

test('tapping a unit converts a value from a template', async () => {
  await renderWithTemplate({ url: '/calculator', plan: 'free' });
  await pressButton('Apply template');
  await pressButton(/^Std 500/);
  await selectRadio('Core diameter unit', 'cm');
  expect(getField('Core diameter')).toHaveDisplayValue('40');
});

test('an edited template shows its new value in the list', async () => {
  await renderWithTemplate();
  await pressButton(/^Std 500/);
  await fillFields({ 'Flange diameter': '1000' });
  await pressButton('Save');
  expect(getButton(/^Std 500.*Flange 1000/)).toBeOnTheScreen();
});

test('deleting the last template shows the empty state', async () => {
  await renderWithTemplate();
  await pressButton('Delete Std 500');
  await pressButton('Delete');
  expect(screen.getByText('No templates')).toBeOnTheScreen();
});
