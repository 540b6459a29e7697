import { screen } from 'expo-router/testing-library';

import { createDelivery } from '@test/delivery';
import { insertUse } from '@test/reels';
import { renderApp } from '@test/render-app';
import { pressButton, setFilter } from '@test/screen-actions';
import { expectLength, getButton, getHistoryLabels } from '@test/screen-queries';

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-04T08:00'));
  const { database, reels } = await createDelivery();
  jest.setSystemTime(new Date('2027-01-12T14:20'));
  for (const reel of reels.slice(0, 2)) await insertUse(database, reel, 71, { job: 'Mill Lane' });
  await renderApp({ database, url: '/movements' });
});

test('the first row is the newest movement', () => {
  expect(getHistoryLabels()[0]).toMatch(
    /^Used, Box 2, No\.\s2 · Mill Lane, .*:20.*, −71\.0\sm, 234\.0\sm left, Today$/,
  );
});

test('a row opens its reel', async () => {
  await pressButton(/^Used, Box 2, /);
  expectLength('234.0 metres');
});

test('the type, reel and job filters combine', async () => {
  await setFilter('Job', 'Mill Lane');
  expect(getHistoryLabels()).toHaveLength(2);
  await setFilter('Reel', 'Box 1');
  expect(getHistoryLabels()).toEqual([expect.stringMatching(/^Used, Box 1/)]);
  await setFilter('Type', 'Created');
  expect(screen.getByText(/No movements match these filters/)).toBeOnTheScreen();
  await pressButton('Clear filters');
  expect(getHistoryLabels()).toHaveLength(6);
});

test('custom dates include their last day and step by their own length', async () => {
  await pressButton(/^Dates: /);
  await pressButton('Choose dates');
  await pressButton('Tue Jan 5');
  await pressButton('Tue Jan 12');
  await pressButton('Confirm');
  expect(getHistoryLabels()).toHaveLength(2);
  await pressButton('Earlier dates');
  expect(getButton('Dates: Dec 28, 2026 to Jan 4')).toBeOnTheScreen();
  expect(getHistoryLabels()).toHaveLength(4);
});

test('a removed movement stays listed and is marked', async () => {
  await pressButton(/^Used, Box 1, /);
  await pressButton(/^Used, Mill Lane/);
  await pressButton('Remove this use');
  await pressButton('Back');
  expect(getButton(/^Used, Box 1, .*Removed/)).toBeOnTheScreen();
});

test('a row of a deleted reel says so and offers its history', async () => {
  await pressButton(/^Used, Box 1, /);
  for (const name of ['More', 'Delete', 'Delete']) await pressButton(name);
  await pressButton(/^Used, Box 1 \(deleted reel\)/);
  await pressButton('History');
  expect(getHistoryLabels()).toEqual(Array(2).fill(expect.stringContaining('deleted reel')));
});
