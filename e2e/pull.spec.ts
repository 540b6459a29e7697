import {
  confirmSheet,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  test,
} from './support/app';
import { enterPull, importDelivery, recordPull } from './support/delivery';
import { getRows } from './support/filters';

async function expectBoxLengths(page, lengths) {
  for (const [index, length] of lengths.entries()) {
    await expect(page.getByRole('checkbox', { name: `Box ${index + 1}, ${length}` })).toBeVisible();
  }
}

test('a free user gets the locked screen', async ({ page }) => {
  await openApp(page, '/pull?seed=demo');
  await expect(getText(page, 'This needs Premium')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test.describe('a subscriber', () => {
  test.beforeEach(({ page }) => importDelivery(page));

  test('sees what each reel will have left', async ({ page }) => {
    await enterPull(page, ['Box 1', 'Box 3'], '32.5');
    await expect(getText(page, /^leaves/)).toHaveText(['leaves 272.5 m', 'leaves 7.5 m']);
  });

  test('undoes the whole pull from the toast', async ({ page }) => {
    await recordPull(page, ['Box 1', 'Box 3'], '30', 'Mill Lane');
    await expectBoxLengths(page, ['275.0', '305.0', '10.0']);
    await pressButton(page, 'Undo');
    await expectBoxLengths(page, ['305.0', '305.0', '40.0']);
  });

  test('records one pull with a double tap', async ({ page }) => {
    await enterPull(page, ['Box 1', 'Box 2'], '30');
    await getButton(page, 'Confirm').dblclick();
    await expectBoxLengths(page, ['275.0', '275.0', '40.0']);
  });

  test('confirms over-use, which empties only the short reel', async ({ page }) => {
    await enterPull(page, ['Box 1', 'Box 3'], '50');
    await pressButton(page, 'Confirm');
    await expect(getText(page, 'Box 3 has less than 50.0 m and will be empty.')).toBeVisible();
    await confirmSheet(page);
    await expectBoxLengths(page, ['255.0', '305.0', '0.0']);
    await openApp(page, '/movements');
    await expect(getRows(page, 'Used, Box 3')).toContainText(/50\.0\sm entered−40\.0/);
  });

  test('cancels over-use, which writes nothing', async ({ page }) => {
    await enterPull(page, ['Box 1', 'Box 3'], '50');
    await pressButton(page, 'Confirm');
    await pressButton(page, 'Cancel');
    await confirmSheet(page, 'Close');
    await expectBoxLengths(page, ['305.0', '305.0', '40.0']);
  });

  test('keeps the typed length while changing the reels', async ({ page }) => {
    await enterPull(page, ['Box 1', 'Box 3'], '25');
    await confirmSheet(page, 'Close');
    await page.getByRole('checkbox', { name: 'Box 2' }).click();
    await pressButton(page, 'Next: 3 reels');
    await expect(getField(page, 'Length per reel')).toHaveValue('25');
  });

  test('starts the next pull with the same reels and job, and no length', async ({ page }) => {
    await recordPull(page, ['Box 1', 'Box 2'], '30', 'Mill Lane');
    await pressButton(page, 'Next: 2 reels');
    await expect(getField(page, 'Job')).toHaveValue('Mill Lane');
    await expect(getField(page, 'Length per reel')).toHaveValue('');
  });

  test('finds a selected reel at the top after clearing the search', async ({ page }) => {
    const getTop = async (name) => (await page.getByRole('checkbox', { name }).boundingBox()).y;
    await openApp(page, '/pull');
    await getField(page, 'Search').fill('nym');
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await page.getByRole('checkbox').click();
    await pressButton(page, 'Clear search');
    await expect(page.getByRole('checkbox')).toHaveCount(4);
    expect(await getTop('Lighting')).toBeLessThan(await getTop('Box 1'));
  });
});
