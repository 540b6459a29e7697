import { expect, getText, openApp, selectRadio, test } from './support/app';

test('a second tab shows the database error and loses no data', async ({ page, context }) => {
  await openApp(page, '/settings');
  await selectRadio(page, 'Length unit', 'Feet');
  await expect(page.getByRole('radio', { name: 'Feet' })).toBeChecked();

  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(getText(secondPage, 'Your reels could not be opened')).toBeVisible();

  await page.close();
  await secondPage.reload();
  await expect(secondPage.getByRole('radio', { name: 'Feet' })).toBeChecked();
});

test('an unknown path shows the not-found screen', async ({ page }) => {
  await openApp(page, '/unknown');
  await expect(getText(page, 'Page not found')).toBeVisible();
});
