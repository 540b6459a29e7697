import { createTestDatabase } from '@test/database';
import { renderApp } from '@test/render-app';
import { addNetworkStateListener } from 'expo-network';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createStandInBilling } from '../../../dev/stand-in-billing';
import { entitlementCache } from './entitlement';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Opens Settings with a cached premium entitlement that expired `daysSinceExpiry` ago. */
async function renderWithCache(daysSinceExpiry, storeOptions) {
  const database = await createTestDatabase();
  const expiresAt = Date.now() - daysSinceExpiry * DAY_MS;
  const entitlement = { isPremium: true, productId: 'annual', expiresAt, inTrial: false };
  await database.write((transaction) =>
    entitlementCache.write(transaction, { ...entitlement, checkedAt: expiresAt }),
  );
  return renderApp({ url: '/settings', database, billing: createStandInBilling(storeOptions) });
}

async function emitNetworkState(isInternetReachable) {
  const [listener] = addNetworkStateListener.mock.lastCall;
  await act(async () => listener({ isInternetReachable }));
}

async function returnToForeground() {
  const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('with an unreachable store', () => {
  const storeOptions = { plan: 'premium', behavior: 'unreachable' };

  test('the cached entitlement stays in force during the grace period', async () => {
    await renderWithCache(6, storeOptions);
    expect(screen.getByText('Premium is active')).toBeVisible();
  });

  test('the grace period is reevaluated on returning to the foreground', async () => {
    await renderWithCache(6, storeOptions);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await returnToForeground();
    expect(screen.getByText('Premium is not confirmed')).toBeVisible();
  });

  test.each([
    ['reconnecting', () => emitNetworkState(true)],
    ['returning to the foreground', returnToForeground],
  ])('a renewal is found on %s', async (_, triggerRecheck) => {
    const { billing } = await renderWithCache(8, storeOptions);
    expect(screen.getByText('Premium is not confirmed')).toBeVisible();
    billing.setBehavior('ok');
    await triggerRecheck();
    expect(await screen.findByText('Premium is active')).toBeVisible();
  });
});

test('an expiry that the store reports applies at once and is cached', async () => {
  const { database } = await renderWithCache(1, { plan: 'expired' });
  expect(await screen.findByText('Premium has expired')).toBeVisible();
  expect(await database.read(entitlementCache.read)).toMatchObject({ isPremium: false });
});

test('the cached entitlement stays in force until a slow store responds', async () => {
  await renderWithCache(1, { plan: 'expired', behavior: 'slow' });
  expect(screen.getByText('Premium is active')).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText('Premium has expired')).toBeVisible();
});

test('repeated network events cause one check for each reconnection', async () => {
  const { billing } = await renderApp({ url: '/settings' });
  const getEntitlement = jest.spyOn(billing, 'getEntitlement');
  for (const isReachable of [true, true, false, true, true]) await emitNetworkState(isReachable);
  expect(getEntitlement).toHaveBeenCalledTimes(2);
});
