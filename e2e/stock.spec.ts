import {
  confirmSheet,
  expect,
  getText,
  openApp,
  pressButton,
  pressKeys,
  test,
} from './support/app';
import { importDelivery } from './support/delivery';
import { getRows, pressRow, setFilter } from './support/filters';

async function enterMinimum(page, length) {
  await pressRow(page, 'Cat6A');
  await pressButton(page, 'Set a minimum');
  await pressKeys(page, length);
}

test.beforeEach(async ({ page }) => {
  await importDelivery(page);
  await openApp(page, '/stock');
});

test('a cable type shows its total, reel count and longest piece', async ({ page }) => {
  await expect(getRows(page, 'Cat6A')).toHaveAccessibleName(
    'Cat6A, 650.0 m, 3 reels · longest 305.0 m',
  );
});

test('the location filter applies to the totals and to the linked reels', async ({ page }) => {
  await setFilter(page, 'Location', 'Yard');
  await expect(getRows(page, 'Cat6A')).toContainText('1 reel · longest 40.0 m');
  await pressRow(page, 'Cat6A');
  await pressButton(page, 'Show reels');
  await expect(getRows(page, '(Box \\d|Lighting)')).toHaveText([/Box 3/]);
});

test('a type under its minimum is low, by its total in all locations', async ({ page }) => {
  await enterMinimum(page, '700');
  await confirmSheet(page, 'Save');
  await expect(getText(page, 'Low: under the minimum of 700.0 m')).toBeVisible();
  await setFilter(page, 'Location', 'Yard');
  await expect(getText(page, 'Low: 650.0 m in all locations, minimum 700.0 m')).toBeVisible();
});

test('removing the minimum clears the low flag', async ({ page }) => {
  await enterMinimum(page, '700');
  await confirmSheet(page, 'Save');
  await pressRow(page, 'Cat6A');
  await pressButton(page, 'Minimum 700.0 m');
  await confirmSheet(page, 'Remove the minimum');
  await expect(getRows(page, 'Cat6A')).not.toContainText('Low');
});

test('a minimum of zero is refused', async ({ page }) => {
  await enterMinimum(page, '0');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Must be more than 0')).toBeVisible();
});
