import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ServicesProvider } from '@/features/shell/ServicesProvider';
import { createTestDatabase, createTestScratchDatabase } from '@test/database';
import { createMemoryFileService } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';

import { createStandInBilling } from '../../../dev/stand-in-billing';
import { usePremiumGate } from './use-premium-gate';

const SLOW_RESPONSE_MS = 3000;
const premiumAction = jest.fn();

function GatedScreen() {
  const { runPremium } = usePremiumGate();
  return <Button label="Premium action" onPress={() => runPremium(premiumAction)} />;
}

function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
  await advanceTime();
}

/** Opens the paywall through the gate, with `premiumAction` pending. */
async function openPaywall(billing = createStandInBilling()) {
  const database = await createTestDatabase();
  const services = {
    openDatabase: async () => database,
    scratchDatabase: createTestScratchDatabase(),
    files: createMemoryFileService(),
    billing,
  };
  renderRouter(
    { appDir: './src/app', overrides: { gated: GatedScreen } },
    {
      initialUrl: '/gated',
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>{children}</ServicesProvider>
      ),
    },
  );
  await pressButton('Premium action');
  expect(screen).toHavePathname('/paywall');
  return billing;
}

function expectActionResumed() {
  expect(screen).toHavePathname('/gated');
  expect(premiumAction).toHaveBeenCalledTimes(1);
}

beforeEach(() => premiumAction.mockClear());

describe('the pending action', () => {
  test('resumes after a purchase', async () => {
    await openPaywall();
    await pressButton('Start free trial');
    expectActionResumed();
  });

  test('resumes after a restore', async () => {
    const billing = await openPaywall();
    billing.setPlan('premium');
    await pressButton('Restore purchases');
    expectActionResumed();
  });

  test('waits until the user returns from the terms', async () => {
    const billing = await openPaywall();
    billing.setBehavior('slow');
    await pressButton('Start free trial');
    await pressButton('Terms of use');
    await advanceTime(SLOW_RESPONSE_MS);
    expect(screen).toHavePathname('/terms');
    await pressButton('Back');
    expectActionResumed();
  });

  test('is dropped when the paywall closes before the purchase completes', async () => {
    const billing = await openPaywall();
    billing.setBehavior('slow');
    await pressButton('Start free trial');
    await pressButton('Close');
    await advanceTime(SLOW_RESPONSE_MS);
    expect(premiumAction).not.toHaveBeenCalled();
    await pressButton('Premium action');
    expectActionResumed();
  });
});

test('a double tap sends one purchase, for the selected plan', async () => {
  const billing = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  fireEvent.press(screen.getByRole('radio', { name: /^Monthly/ }));
  const button = screen.getByRole('button', { name: 'Start free trial' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(purchase.mock.calls).toEqual([['cabletally.monthly']]);
});

test.each(['Start free trial', 'Restore purchases'])(
  '"%s" reports an unreachable store',
  async (buttonName) => {
    const billing = await openPaywall();
    billing.setBehavior('unreachable');
    await pressButton(buttonName);
    expect(screen.getByText(/The store could not be reached/)).toBeVisible();
  },
);

test.each([
  ['a build without billing', null],
  ['a store without products', { ...createStandInBilling(), getProducts: async () => [] }],
])('%s offers no plan', async (_, billing) => {
  await openPaywall(billing);
  expect(screen.getByText('Plans are unavailable')).toBeVisible();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('"Manage subscription" opens the App Store on iOS', async () => {
  await renderApp({ url: '/paywall', plan: 'free' });
  await pressButton('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
