import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  test,
} from './support/app';
import { completePurchase } from './support/premium';
import {
  choosePhoto,
  createReelA,
  expectAlert,
  expectLength,
  getHistoryRows,
  openNewReelForm,
  recordUse,
  REEL_A_FIELDS,
  saveReelForm,
} from './support/reels';

test('a fresh install offers to create a reel', async ({ page }) => {
  await openApp(page);
  await expect(getText(page, 'No reels yet')).toBeVisible();
  await expect(getButton(page, 'Create a reel')).toBeVisible();
});

test('a calculation saved with a double tap gives one reel with one created entry', async ({
  page,
}) => {
  await openApp(page, '/calculator?plan=premium');
  await fillFields(page, REEL_A_FIELDS);
  await pressButton(page, 'Next');
  await pressButton(page, 'Save as reel');
  await getField(page, 'Name').fill('Reel A');
  await getButton(page, 'Save').dblclick();
  await expect(getHistoryRows(page)).toHaveAccessibleName(/^Created, .*\+471\.0/);
  await openApp(page, '/reels');
  await expect(getButton(page, 'Reel A, 471.0 m')).toHaveCount(1);
});

test('Save as reel goes on with its input after a purchase', async ({ page }) => {
  await openApp(page, '/calculator');
  await fillFields(page, REEL_A_FIELDS);
  await pressButton(page, 'Next');
  await pressButton(page, 'Save as reel');
  await completePurchase(page);
  await expect(page.getByRole('heading', { name: 'New reel' })).toBeVisible();
  await expectLength(page, '471.0 metres');
});

test('a subscriber creates a reel offline, on the cached entitlement', async ({
  page,
  context,
}) => {
  await createReelA(page);
  await openApp(page, '/reels?store=unreachable');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await pressButton(page, 'Create a reel');
  await fillFields(page, { Name: 'Offline reel', ...REEL_A_FIELDS });
  await saveReelForm(page);
  await expect(page.getByRole('heading', { name: 'Offline reel' })).toBeVisible();
});

test('saving without a name shows the error at the field', async ({ page }) => {
  await openNewReelForm(page, ' ');
  await fillFields(page, REEL_A_FIELDS);
  await pressButton(page, 'Save');
  await expectAlert(page, 'Enter a name');
  await expect(getField(page, 'Name')).toBeInViewport();
});

test('leaving a form with input asks first', async ({ page }) => {
  await openNewReelForm(page, 'Unfinished');
  await pressButton(page, 'Back');
  await confirmSheet(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Unfinished');
});

test('a photo survives a reload', async ({ page }) => {
  await openNewReelForm(page, 'Reel A');
  await choosePhoto(page);
  await fillFields(page, REEL_A_FIELDS);
  await saveReelForm(page);
  await page.reload();
  await expect(getButton(page, 'Show the photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

test.describe('editing a reel after a use of 71 m', () => {
  test.beforeEach(async ({ page }) => {
    await createReelA(page);
    await recordUse(page, '71');
    await pressButton(page, 'Edit');
  });

  test('a rename keeps the length and writes no movement', async ({ page }) => {
    await getField(page, 'Name').fill('Feeder');
    await saveReelForm(page);
    await expect(page.getByRole('heading', { name: 'Feeder' })).toBeVisible();
    await expectLength(page, '400.0 metres');
    await expect(getHistoryRows(page)).toHaveCount(2);
  });

  test('a new width keeps the length, and offers no estimate on the old diameter', async ({
    page,
  }) => {
    await getField(page, 'Width').fill('600');
    await expect(page.getByRole('radio', { name: /^New estimate/ })).toHaveCount(0);
    await saveReelForm(page);
    await expect(getHistoryRows(page, /^Re-measured, .*, 0\.0/)).toBeVisible();
    await expectLength(page, '400.0 metres');
  });

  test('a new outer diameter offers the new estimate', async ({ page }) => {
    await getField(page, 'Outer diameter').fill('600');
    await page.getByRole('radio', { name: /^New estimate/ }).click();
    await saveReelForm(page);
    await expectLength(page, '196.3 metres');
  });
});
