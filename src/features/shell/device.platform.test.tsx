// The whole app against the events of a device: remounts, gestures, Back and the store.
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { act, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { STORE_TIMEOUT_MS } from '@/features/premium/store-timeout';
import { openDeviceDatabase } from '@/utils/database/device-database';
import { writeFile } from '@/utils/files/file-service';
import { createTestConnection, createTestDatabase } from '@test/database';
import { createExpoDatabase } from '@test/expo-sqlite';
import { createMemoryFileService } from '@test/memory-file-service';
import { describeOnPlatform } from '@test/platform';
import { insertReelA } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  focusField,
  getField,
  openPath,
  pressButton,
  pressKeys,
  waitForIdle,
} from '@test/screen-actions';
import { expectAlert, expectLength, getButton, queryButtons } from '@test/screen-queries';

import { createStandInBilling } from '../../../dev/stand-in-billing';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

async function openUseSheet() {
  const database = await createTestDatabase();
  const reel = await insertReelA(database);
  await renderApp({ database, url: `/reels/${reel.id}` });
  await pressButton('I used cable');
}

/** An open modal is a dialog window, which receives Back in place of the activity. */
async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await waitForIdle();
}

async function openPaywall(behavior) {
  const { billing } = await renderApp({ plan: 'free' });
  await openPath('/paywall');
  billing.setBehavior(behavior);
  return billing;
}

async function waitForStoreTimeout() {
  await act(() => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS));
  await waitForIdle();
}

beforeEach(() => jest.clearAllMocks());

test('the first mount removes the exports of an earlier process', async () => {
  const files = createMemoryFileService();
  await writeFile(files.exports, 'backup.zip', Uint8Array.of(1));
  await renderApp({ files });
  expect(await files.exports.list()).toEqual([]);
});

describe('a root remount', () => {
  test('keeps saving on the first connection', async () => {
    openDatabaseAsync.mockResolvedValue(createExpoDatabase(await createTestConnection()));
    const reel = await insertReelA(await openDeviceDatabase());
    const options = { url: `/reels/${reel.id}`, openDatabase: openDeviceDatabase };
    await renderApp(options);
    screen.unmount();

    await renderApp(options);
    await pressButton('I used cable');
    await pressKeys('71');
    await pressButton('Confirm');

    expectLength('400.0 metres');
    expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  });

  test('keeps an export that another app may still be reading', async () => {
    const { database, files } = await renderApp();
    await writeFile(files.exports, 'backup.zip', Uint8Array.of(1));
    screen.unmount();

    await renderApp({ database, files });

    expect(await files.exports.list()).toEqual(['backup.zip']);
  });
});

test('a key plays the short haptic of the platform', async () => {
  await openUseSheet();
  await pressKeys('7');
  const calls = [performAndroidHapticsAsync.mock.calls, selectionAsync.mock.calls];
  expect(calls).toEqual(Platform.OS === 'android' ? [[['keyboard-tap']], []] : [[], [[]]]);
});

describeOnPlatform('ios', 'the back swipe', () => {
  test('starts only at the edge of the screen', async () => {
    await renderApp();
    await openPath('/templates/new');
    const nativeScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    expect(nativeScreen.props.fullScreenSwipeEnabled).toBe('false');
  });
});

describeOnPlatform('android', 'Back', () => {
  async function openEditedForm() {
    await renderApp();
    await openPath('/reels/new');
    await fillFields({ Name: 'Reel B' });
  }

  test('closes a sheet without saving or leaving the screen', async () => {
    await openUseSheet();
    await pressKeys('71');
    await pressAndroidBack();
    expect(queryButtons('Confirm')).toEqual([]);
    expectLength('471.0 metres');
  });

  test('declines a question in a sheet and keeps the input', async () => {
    await openUseSheet();
    await pressKeys('900');
    await pressButton('Confirm');
    await pressAndroidBack();
    expect(getField('Length used')).toHaveDisplayValue('900');
  });

  test.each(['/stock', '/templates'])('leads from a deep link to %s to Home', async (url) => {
    await renderApp({ url });
    await pressAndroidBack();
    expect(screen).toHavePathname('/');
  });

  test('leaves Select before it leaves the reel list', async () => {
    await renderApp({ url: '/reels', seed: 'demo' });
    await pressButton('Select');
    await pressAndroidBack();
    expect(getButton('Select')).toBeOnTheScreen();
  });

  test('hides the keypad before it leaves a form', async () => {
    await renderApp();
    await openPath('/templates/new');
    await focusField('Width');

    await pressAndroidBack();
    expect(queryButtons('Backspace')).toEqual([]);
    expect(screen).toHavePathname('/templates/new');

    await pressAndroidBack();
    expect(screen).toHavePathname('/');
  });

  test('leaves an edited form after Discard', async () => {
    await openEditedForm();
    await pressAndroidBack();
    await pressButton('Discard');
    expect(screen).toHavePathname('/');
  });

  test('pressed twice keeps an edited form', async () => {
    await openEditedForm();
    await pressAndroidBack();
    await pressAndroidBack();
    expect(getField('Name')).toHaveDisplayValue('Reel B');
  });
});

describe('a store that never answers', () => {
  test('leaves a cached subscription usable', async () => {
    const { database } = await renderApp({ plan: 'premium' });
    screen.unmount();
    const billing = createStandInBilling({ behavior: 'silent' });
    await renderApp({ database, billing, url: '/reels/new' });
    expect(getButton('Save')).toBeEnabled();
  });

  test('does not block a later request for the plans', async () => {
    const billing = createStandInBilling({ behavior: 'silent' });
    await renderApp({ billing, url: '/paywall' });
    await waitForStoreTimeout();
    billing.setBehavior('ok');
    await pressButton('Try again');
    expect(getButton('Start free trial')).toBeEnabled();
  });

  test('is reported for a purchase', async () => {
    await openPaywall('silent');
    await pressButton('Start free trial');
    await waitForStoreTimeout();
    expect(screen.getByText(/^The store has not answered yet/)).toBeOnTheScreen();
  });

  test('is reported for a restore', async () => {
    await openPaywall('silent');
    await pressButton('Restore purchases');
    await waitForStoreTimeout();
    expectAlert(/^The store could not be reached/);
  });

  test.each(['Start free trial', 'Restore purchases'])(
    'to "%s" does not block a later purchase',
    async (buttonName) => {
      const billing = await openPaywall('silent');
      await pressButton(buttonName);
      await waitForStoreTimeout();
      billing.setBehavior('ok');
      await pressButton('Start free trial');
      expect(screen).toHavePathname('/');
    },
  );
});

describe('a purchase', () => {
  test('that completes after the timeout unlocks Premium', async () => {
    const billing = await openPaywall('ok');
    const { purchase } = billing;
    let completePurchase;
    billing.purchase = (productId) =>
      new Promise((resolve) => (completePurchase = () => resolve(purchase(productId))));
    await pressButton('Start free trial');
    await waitForStoreTimeout();

    completePurchase();
    await waitForIdle();

    expect(screen).toHavePathname('/');
  });

  test('that is pending unlocks Premium once it is approved', async () => {
    const billing = await openPaywall('pending');
    await pressButton('Start free trial');
    expect(screen.getByText(/waiting for approval or payment/)).toBeVisible();

    billing.setPlan('premium');
    const calls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    act(() => calls.forEach(([, listener]) => listener('active')));
    await waitForIdle();

    expect(screen).toHavePathname('/');
  });

  test('that is cancelled leaves the paywall ready, without an error', async () => {
    await openPaywall('cancelled');
    await pressButton('Start free trial');
    expect(getButton('Start free trial')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
