import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';
import { openPath, pressButton, pressControl } from '@test/screen-actions';
import { expectAlert, getButton } from '@test/screen-queries';

import { createStandInBilling } from '../../../dev/stand-in-billing';

function renderWithStore(url, storeOptions) {
  return renderApp({ url, billing: createStandInBilling(storeOptions) });
}

test('a purchase is cached for a start with an unreachable store', async () => {
  const app = await renderWithStore('/paywall');
  await pressButton('Start free trial');
  screen.unmount();
  app.billing.setBehavior('unreachable');
  await renderApp({ ...app, url: '/settings' });
  expect(screen.getByText(/Premium trial/)).toBeOnTheScreen();
});

test('the terms under the button follow the selected plan', async () => {
  await renderWithStore('/paywall');
  expect(screen.getByText(/Free for 7 days, then €19\.99 a year\. Renews/)).toBeOnTheScreen();
  await pressControl('radio', /^Monthly/);
  expect(screen.getByText(/Free for 7 days, then €2\.99 a month\. Renews/)).toBeOnTheScreen();
});

test('a former subscriber is offered no second trial', async () => {
  await renderWithStore('/paywall', { plan: 'expired' });
  expect(getButton('Subscribe')).toBeOnTheScreen();
  expect(screen.queryByText(/free trial/i)).not.toBeOnTheScreen();
});

test('a slow store shows a spinner until the plans arrive', async () => {
  await renderWithStore('/paywall', { behavior: 'slow' });
  expect(screen.getByLabelText(/^Loading/)).toBeOnTheScreen();
  expect(await screen.findByText('Start free trial', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('a slow purchase keeps its button busy', async () => {
  const { billing } = await renderWithStore('/paywall');
  billing.setBehavior('slow');
  await pressButton('Start free trial');
  expect(getButton('Start free trial')).toBeBusy();
});

test('the plans load on retry after the connection returns', async () => {
  const { billing } = await renderWithStore('/paywall', { behavior: 'unreachable' });
  expect(screen.getByText(/The store cannot be reached/)).toBeOnTheScreen();
  billing.setBehavior('ok');
  await pressButton('Try again');
  expect(getButton('Start free trial')).toBeOnTheScreen();
});

test('a refused purchase keeps the paywall open and changes nothing', async () => {
  await renderWithStore('/settings', { behavior: 'refused' });
  await pressButton('See plans');
  await pressButton('Start free trial');
  expectAlert(/The store refused the purchase/);
  await pressButton('Close');
  expect(screen.getByText('Free version')).toBeOnTheScreen();
});

test('a restore without a subscription keeps the paywall open', async () => {
  await renderWithStore('/paywall');
  await pressButton('Restore purchases');
  expectAlert(/no active subscription/);
  expect(screen).toHavePathname('/paywall');
});

test('a purchase after a link to the paywall ends on Home', async () => {
  await renderWithStore('/paywall');
  await pressButton('Start free trial');
  expect(screen).toHavePathname('/');
});

test('a link to the paywall shows a subscriber the status and no plans', async () => {
  await renderWithStore('/', { plan: 'premium' });
  await openPath('/paywall');
  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
