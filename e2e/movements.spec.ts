import {
  confirmSheet,
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  test,
} from './support/app';
import { importDelivery, recordPull, setLocalTime } from './support/delivery';
import { getRows, openFilter, pressRow, setFilter } from './support/filters';
import { expectLength } from './support/reels';

const ANY_TYPE = '(Created|Used)';

test.beforeEach(async ({ page }) => {
  await setLocalTime(page, '2027-01-04T08:00');
  await importDelivery(page);
  await setLocalTime(page, '2027-01-12T14:20');
  await recordPull(page, ['Box 1', 'Box 2'], '71', 'Mill Lane');
  await openApp(page, '/movements');
  await expect(getRows(page, ANY_TYPE)).toHaveCount(6);
});

test('the first row is the newest movement, and opens its reel', async ({ page }) => {
  await expect(getRows(page, ANY_TYPE).first()).toHaveAccessibleName(
    /^Used, Box 2, Today 14:2\d · Mill Lane, −71\.0\sm, 234\.0\sm left$/,
  );
  await pressRow(page, ANY_TYPE);
  await expectLength(page, '234.0 metres');
});

test('the type, reel and job filters combine', async ({ page }) => {
  await setFilter(page, 'Job', 'Mill Lane');
  await expect(getRows(page, ANY_TYPE)).toHaveCount(2);
  await setFilter(page, 'Reel', 'Box 1');
  await expect(getRows(page, ANY_TYPE)).toHaveText([/Used · Box 1/]);
  await setFilter(page, 'Type', 'Created');
  await expect(getText(page, 'No movements match these filters')).toBeVisible();
  await pressButton(page, 'Clear filters');
  await expect(getRows(page, ANY_TYPE)).toHaveCount(6);
});

test('custom dates include their last day and step by their own length', async ({ page }) => {
  await openFilter(page, 'Dates');
  await pressButton(page, 'Choose dates');
  await pressButton(page, 'Tue 5 Jan');
  await pressButton(page, 'Tue 12 Jan');
  await confirmSheet(page);
  await expect(getRows(page, ANY_TYPE)).toHaveCount(2);
  await pressButton(page, 'Earlier dates');
  await expect(getButton(page, 'Dates: 28 Dec 2026 to 4 Jan')).toBeVisible();
  await expect(getRows(page, ANY_TYPE)).toHaveCount(4);
});

test('an undone movement stays listed and is marked', async ({ page }) => {
  await pressRow(page, 'Used, Box 1');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Back');
  await expect(getRows(page, 'Used, Box 1')).toContainText('Undone');
});

test('a row of a deleted reel says so and offers its history', async ({ page }) => {
  await pressRow(page, 'Used, Box 1');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Delete Box 1?')).toBeVisible();
  await confirmSheet(page, 'Delete');
  await pressButton(page, /^Used, Box 1 \(deleted reel\)/);
  await pressButton(page, 'History');
  await expect(getRows(page, ANY_TYPE)).toHaveText([/deleted reel/, /deleted reel/]);
});
