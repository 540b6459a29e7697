import { expect, getButton, getText, openApp, pressButton, test } from './support/app';
import { completePurchase, getPaywallHeading } from './support/premium';
import { waitForPendingWrites } from './support/settings';

test('a purchase is cached for a start with an unreachable store', async ({ page }) => {
  await openApp(page, '/settings');
  await pressButton(page, 'See plans');
  await completePurchase(page);
  await waitForPendingWrites(page);

  await openApp(page, '/settings?store=unreachable');
  await expect(getText(page, 'Premium trial')).toBeVisible();
});

test('the terms under the button follow the selected plan', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(getText(page, 'Free for 7 days, then €19.99 a year. Renews')).toBeVisible();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(getText(page, 'Free for 7 days, then €2.99 a month. Renews')).toBeVisible();
});

test('a former subscriber is offered no second trial', async ({ page }) => {
  await openApp(page, '/paywall?plan=expired');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(getText(page, 'free trial')).toHaveCount(0);
});

test('a slow store shows a spinner for the plans and for the purchase', async ({ page }) => {
  await openApp(page, '/settings?store=slow');
  await pressButton(page, 'See plans');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await pressButton(page, 'Start free trial');
  await expect(getButton(page, 'Start free trial')).toHaveAttribute('aria-busy', 'true');
  await expect(getText(page, 'Premium trial')).toBeVisible();
});

test('the plans load on retry after the connection returns', async ({ page, context }) => {
  await openApp(page, '/settings');
  await context.setOffline(true);
  await pressButton(page, 'See plans');
  await expect(getText(page, 'The store cannot be reached')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
});

test('a refused purchase keeps the paywall open and changes nothing', async ({ page }) => {
  await openApp(page, '/settings?store=refused');
  await pressButton(page, 'See plans');
  await pressButton(page, 'Start free trial');
  await expect(page.getByRole('alert')).toContainText('The store refused the purchase');
  await pressButton(page, 'Close');
  await expect(getText(page, 'Free version')).toBeVisible();
});

test('a restore without a subscription keeps the paywall open', async ({ page }) => {
  await openApp(page, '/paywall');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('no active subscription');
  await expect(getPaywallHeading(page)).toBeVisible();
});

test('a purchase after a link to the paywall ends on Home', async ({ page }) => {
  await openApp(page, '/paywall');
  await completePurchase(page);
  await expect(page).toHaveURL('/');
});

test('a link to the paywall shows a subscriber the status and no plans', async ({ page }) => {
  await openApp(page, '/settings?plan=premium');
  await expect(getText(page, 'Premium is active')).toBeVisible();
  await waitForPendingWrites(page);

  await openApp(page, '/paywall');
  await expect(getText(page, 'Premium is active')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});
