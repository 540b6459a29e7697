import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions, TextInput } from 'react-native';

import { insertPlan, insertStockReel } from '@test/cut-plan';
import { createTestDatabase } from '@test/database';
import { insertReelA, insertUse, reloadReel } from '@test/reels';
import { renderApp } from '@test/render-app';
import {
  fillFields,
  findControl,
  focusField,
  getField,
  pressButton,
  pressKeys,
  waitForIdle,
} from '@test/screen-actions';
import { createTouchEvent, tapElement } from '@test/taps';

const TAP_INTERVAL_MS = 170;

const findButton = (name) => findControl('button', name);
const queryKeypad = () => screen.queryByRole('button', { name: 'Backspace' });

async function renderReelA() {
  const database = await createTestDatabase();
  const reel = await insertReelA(database);
  await renderApp({ url: `/reels/${reel.id}`, database });
  return { database, reel };
}

/** The fake clock advances by 1 s after each tap, so only the event timestamps make a double tap. */
async function tapButton(name, intervalMs?) {
  tapElement(await findButton(name), intervalMs);
  await waitForIdle();
}

describe('a double tap', () => {
  test('does not press a key of the sheet that it opened', async () => {
    await renderReelA();
    await tapButton('I used cable');
    await tapButton('5', TAP_INTERVAL_MS);
    expect(getField('Length used')).toHaveDisplayValue('');
  });

  test('does not press the scrim of the sheet that it opened', async () => {
    await renderReelA();
    await tapButton('I used cable');
    fireEvent(screen.getByTestId('scrim'), 'responderRelease', createTouchEvent(TAP_INTERVAL_MS));
    await waitForIdle();
    expect(getField('Length used')).toBeOnTheScreen();
  });

  test('on Confirm saves once when both taps precede the commit', async () => {
    const { database, reel } = await renderReelA();
    await pressButton('I used cable');
    await pressKeys('71');
    const button = await findButton('Confirm');
    tapElement(button);
    tapElement(button, TAP_INTERVAL_MS);
    await waitForIdle();
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(400_000);
  });

  test('on Confirm saves once when a slow second tap reaches the closing sheet', async () => {
    const { database, reel } = await renderReelA();
    await pressButton('I used cable');
    await pressKeys('71');
    const { onClick } = (await findButton('Confirm')).props;
    await act(async () => onClick(createTouchEvent()));
    await act(() => jest.advanceTimersByTimeAsync(50));
    await act(async () => onClick(createTouchEvent(450)));
    await waitForIdle();
    expect((await reloadReel(database, reel)).currentLengthMm).toBe(400_000);
  });

  test('on Duplicate writes once', async () => {
    const { database } = await renderReelA();
    const write = jest.spyOn(database, 'write');
    await tapButton('Duplicate');
    await tapButton('Duplicate', TAP_INTERVAL_MS);
    expect(write).toHaveBeenCalledTimes(1);
  });

  test('on a cut does not open its use', async () => {
    const database = await createTestDatabase();
    await insertStockReel(database, 100);
    await insertPlan(database, [{ lengthM: 30 }]);
    await renderApp({ url: '/jobs/1', database });
    tapElement(screen.getByRole('checkbox'));
    await waitForIdle();
    tapElement(screen.getByRole('checkbox', { checked: true }), TAP_INTERVAL_MS);
    await waitForIdle();
    expect(screen.queryByText('Edit use')).toBeNull();
  });

  test('does not activate a field that the keypad uncovered', async () => {
    await renderApp({ url: '/calculator' });
    await focusField('Core diameter');
    await tapButton('Hide keypad');
    fireEvent(
      getField('Width'),
      'startShouldSetResponderCapture',
      createTouchEvent(TAP_INTERVAL_MS),
    );
    fireEvent.press(getField('Width'));
    await focusField('Width');
    expect(queryKeypad()).toBeNull();
  });
});

describe('a number field', () => {
  beforeEach(async () => {
    await renderApp({ url: '/calculator' });
    await focusField('Core diameter');
  });

  test('that kept the native focus opens the keypad on a press', async () => {
    await pressButton('Hide keypad');
    fireEvent.press(getField('Core diameter'));
    expect(queryKeypad()).toBeOnTheScreen();
  });

  test('keeps a digit typed between Next and the native focus event', async () => {
    jest.spyOn(TextInput.prototype, 'focus').mockImplementationOnce(() => undefined);
    await pressButton('Next');
    await pressKeys('8');
    await focusField('Outer diameter');
    await pressKeys('0');
    expect(getField('Outer diameter')).toHaveDisplayValue('80');
  });

  test('appends a key although Android reports the replaced text as selected', async () => {
    const field = getField('Core diameter');
    await pressKeys('1');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 1 } } });
    await pressKeys('2');
    expect(field).toHaveDisplayValue('12');
  });
});

const PORTRAIT_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };
const LARGE_TEXT_WINDOW = { ...PORTRAIT_WINDOW, fontScale: 2 };

async function setWindow(window) {
  act(() => Dimensions.set({ window }));
  await waitForIdle();
}

describe.each([
  ['rotating to landscape', PORTRAIT_WINDOW, LANDSCAPE_WINDOW],
  ['rotating to portrait with larger text', LANDSCAPE_WINDOW, LARGE_TEXT_WINDOW],
])('%s', (_, window, nextWindow) => {
  test("keeps the sheet of a reel's history row mounted", async () => {
    const database = await createTestDatabase();
    const reel = await insertReelA(database);
    await insertUse(database, reel, 71);
    await renderApp({ url: `/reels/${reel.id}`, database, window });
    await pressButton(/^Used/);
    const scrim = screen.getByTestId('scrim');
    await setWindow(nextWindow);
    expect(scrim).toBeOnTheScreen();
  });

  test('keeps the date sheet at its day picker', async () => {
    await renderApp({ url: '/movements', window });
    await pressButton(/All time/);
    await pressButton('Choose dates');
    await setWindow(nextWindow);
    expect(await findButton('Confirm')).toBeOnTheScreen();
  });

  test('keeps a filter picker open', async () => {
    await renderApp({ url: '/movements', window });
    await pressButton(/^Job/);
    await setWindow(nextWindow);
    expect(screen.getByRole('radio', { name: 'All jobs' })).toBeOnTheScreen();
  });

  test("keeps a form's focused input mounted", async () => {
    await renderApp({ url: '/reels/new', window });
    await focusField('Name');
    await fillFields({ Name: 'Reel B' });
    const input = getField('Name');
    await setWindow(nextWindow);
    expect(input).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('Reel B');
  });
});

describe('a reel selected beside the list', () => {
  beforeEach(async () => {
    const database = await createTestDatabase();
    await insertUse(database, await insertReelA(database), 71);
    await renderApp({ database, window: LANDSCAPE_WINDOW });
    await pressButton('All reels');
    await fillFields({ Search: 'reel' });
    await pressButton(/^Reel A,/);
  });

  test('keeps its sheet mounted in a narrow window', async () => {
    await pressButton(/^Used/);
    const scrim = screen.getByTestId('scrim');
    await setWindow(PORTRAIT_WINDOW);
    expect(scrim).toBeOnTheScreen();
  });

  test('returns to the list and its search text on Back in a narrow window', async () => {
    await setWindow(PORTRAIT_WINDOW);
    await pressButton('Back');
    expect(getField('Search')).toHaveDisplayValue('reel');
  });
});

test.each([
  [/Use cable from/, 'Length used'],
  [/^Minimum/, 'Minimum'],
])(
  "the sheet of %s in Stock's second pane keeps its input in a narrow window",
  async (buttonName, label) => {
    const database = await createTestDatabase();
    await insertReelA(database, { cableType: 'Cat6' });
    await renderApp({ url: '/stock', database, window: LANDSCAPE_WINDOW });
    await pressButton(buttonName);
    await fillFields({ [label]: '77' });
    await setWindow(PORTRAIT_WINDOW);
    expect(getField(label)).toHaveDisplayValue('77');
  },
);
