import {
  confirmSheet,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectRadio,
  test,
} from './support/app';
import { completePurchase, getPaywallHeading } from './support/premium';
import { createReelA, getHistoryRows } from './support/reels';

async function chooseMenuAction(page, reelName, actionName) {
  await getField(page, 'Search').fill(reelName);
  await pressButton(page, `More actions for ${reelName}`);
  await pressButton(page, actionName);
}

test.describe('with the demo reels', () => {
  test.beforeEach(({ page }) => openApp(page, '/reels?plan=premium&seed=demo'));

  test('search finds a cable type in another spelling', async ({ page }) => {
    await getField(page, 'Search').pressSequentially('3x1,5');
    await expect(getButton(page, /^More actions/)).toHaveCount(2);
  });

  test('sorting by length brings a long reel from the end into view', async ({ page }) => {
    await selectRadio(page, 'Sort by', 'Length');
    await expect(getButton(page, /^Yard sockets,/)).toBeInViewport();
  });

  test('Duplicate in a row’s menu adds the copy to the list', async ({ page }) => {
    await chooseMenuAction(page, 'Backbone', 'Duplicate');
    await expect(getButton(page, /^Backbone \(copy\),/)).toBeVisible();
  });

  test('numbered copies are made at once', async ({ page }) => {
    await chooseMenuAction(page, 'Backbone', 'Numbered copies');
    await pressKeys(page, '3');
    await confirmSheet(page);
    await expect(getButton(page, /^Backbone #[234],/)).toHaveCount(3);
  });

  test('a deleted reel leaves the list after a confirmation', async ({ page }) => {
    await chooseMenuAction(page, 'Backbone', 'Delete');
    await expect(getText(page, 'Delete Backbone?')).toBeVisible();
    await confirmSheet(page, 'Delete');
    await expect(getText(page, 'Nothing matches')).toBeVisible();
  });

  test('an archived reel can be brought back', async ({ page }) => {
    await chooseMenuAction(page, 'Backbone', 'Archive');
    await expect(getText(page, 'Archive Backbone?')).toBeVisible();
    await confirmSheet(page, 'Archive');
    await expect(getText(page, 'Nothing matches')).toBeVisible();
    await pressButton(page, 'Archived');
    await chooseMenuAction(page, 'Backbone', 'Bring back');
    await pressButton(page, 'All reels');
    await expect(getButton(page, 'Use cable from Backbone')).toBeVisible();
  });

  test('a tablet shows the detail beside the list', async ({ page }) => {
    await page.setViewportSize({ width: 1024, height: 768 });
    await pressButton(page, /^Backbone,/);
    await expect(getButton(page, 'I used cable')).toBeInViewport();
    await expect(getField(page, 'Search')).toBeInViewport();
  });
});

test.describe('after the subscription has expired', () => {
  test.beforeEach(async ({ page }) => {
    await createReelA(page);
    await openApp(page, '/?plan=expired');
    await pressButton(page, 'Reel A, 471.0 m');
  });

  test('the history opens, and I used cable opens the paywall', async ({ page }) => {
    await expect(getHistoryRows(page)).toHaveCount(1);
    await pressButton(page, 'I used cable');
    await expect(getPaywallHeading(page)).toBeVisible();
  });

  test('a purchase goes on to the use sheet', async ({ page }) => {
    await pressButton(page, 'I used cable');
    await completePurchase(page);
    await expect(getField(page, 'Length used')).toBeVisible();
  });

  test('a link to the edit form is locked', async ({ page }) => {
    await page.waitForURL(/reels/);
    await openApp(page, `${new URL(page.url()).pathname}/edit`);
    await expect(getText(page, 'This needs Premium')).toBeVisible();
  });
});

for (const [path, message] of [
  ['/reels/unknown', 'This reel no longer exists'],
  ['/reels/unknown/edit', 'This reel no longer exists'],
  ['/reels/new', 'This needs Premium'],
  ['/templates/new', 'This needs Premium'],
  ['/unknown', 'Page not found'],
]) {
  test(`a free user’s link to ${path} shows "${message}"`, async ({ page }) => {
    await openApp(page, path);
    await expect(getText(page, message)).toBeVisible();
  });
}
