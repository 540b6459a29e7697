import {
  expect,
  fillFields,
  getButton,
  getField,
  openApp,
  pressButton,
  pressKeys,
  test,
} from './support/app';
import { REEL_A_FIELDS, switchToFeet } from './support/reels';
import { getCenter, tapPoint } from './support/taps';

const TAP_INTERVAL_MS = 170;

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

/** Returns the center of the overlap of two boxes, and fails when they do not overlap. */
function getOverlapCenter(first, second) {
  const left = Math.max(first.x, second.x);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const top = Math.max(first.y, second.y);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  expect(Math.min(right - left, bottom - top)).toBeGreaterThan(0);
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Taps `point`, waits until an element that matches `selector` is there, and taps it again. */
async function doubleTapOnto(page, point, selector) {
  await tapPoint(page, point);
  await page.waitForFunction(
    ([{ x, y }, target]) => document.elementFromPoint(x, y)?.closest(target),
    [point, selector],
  );
  await tapPoint(page, point, TAP_INTERVAL_MS);
}

/** Scrolls `control` behind the center of the keypad's `key`, and returns a point on both. */
async function scrollBehindKey(control, key) {
  const { y } = await getCenter(key);
  await control.evaluate((element, targetY) => {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { top, height } = element.getBoundingClientRect();
      if (getComputedStyle(ancestor).overflowY === 'auto')
        ancestor.scrollTop += top + height / 2 - targetY;
    }
  }, y);
  return getOverlapCenter(await control.boundingBox(), await key.boundingBox());
}

test('a double tap on Hide keypad changes no unit', async ({ page }) => {
  await openApp(page, '/calculator');
  await getField(page, 'Core diameter').tap();
  const units = page.getByRole('radiogroup', { name: 'Cable diameter unit' }).getByRole('radio');
  const point = await scrollBehindKey(units.last(), getButton(page, 'Hide keypad'));
  await doubleTapOnto(page, point, '[role=radio]');
  await expect(page.getByRole('radio', { name: 'mm', checked: true })).toHaveCount(4);
});

test('a double tap on the last Next does not press Save as reel', async ({ page }) => {
  await openApp(page, '/calculator?plan=premium');
  await fillFields(page, REEL_A_FIELDS);
  const { x, y } = await getCenter(getButton(page, 'Next'));
  await doubleTapOnto(page, { x, y: y + 30 }, '[aria-label="Save as reel"]');
  await getField(page, 'Width').tap();
  await expect(page).toHaveURL(/calculator/);
});

test('a double tap on a fraction does not press Backspace', async ({ page }) => {
  await switchToFeet(page);
  await openApp(page, '/calculator');
  await getField(page, 'Width').fill('22');
  await pressButton(page, 'Fraction');
  await doubleTapOnto(page, await getCenter(getButton(page, '1/4')), '[aria-label=Backspace]');
  await expect(getField(page, 'Width')).toHaveValue('22 1/4');
});

test('a double tap on a field presses no key of the keypad that covers it', async ({ page }) => {
  await openApp(page, '/calculator');
  const field = getField(page, 'Cable diameter');
  const { y } = await getCenter(field);
  await doubleTapOnto(page, { x: 50, y }, '[role=group]');
  await expect(field).toHaveValue('');
});

test('a quick 1, 1, 2 types 112', async ({ page }) => {
  await openApp(page, '/calculator');
  await getField(page, 'Width').tap();
  const { x, y, width } = await getButton(page, '1').boundingBox();
  const rightEdge = { x: x + width - 8, y: y + 28 };
  await tapPoint(page, rightEdge);
  await tapPoint(page, rightEdge, TAP_INTERVAL_MS);
  // On the adjacent key, within the distance of a double tap.
  await tapPoint(page, { ...rightEdge, x: rightEdge.x + 24 }, TAP_INTERVAL_MS);
  await expect(getField(page, 'Width')).toHaveValue('112');
});

test.describe('the use sheet', () => {
  const getUseButton = (page) => getButton(page, /Use cable from/).first();

  test.beforeEach(({ page }) => openApp(page, '/?plan=premium&seed=demo'));

  test('a double tap on Confirm does not press the Undo that replaces it', async ({ page }) => {
    await pressButton(page, /^Site feeder, /);
    await pressButton(page, 'I used cable');
    await pressKeys(page, '1');
    const { y } = await getCenter(getButton(page, 'Confirm'));
    await doubleTapOnto(page, { x: 310, y }, '[aria-label=Undo]');
    await expect(getButton(page, 'Undo')).toBeVisible();
  });

  test('an immediate tap on a key elsewhere types its digit', async ({ page }) => {
    await getUseButton(page).tap();
    await tapPoint(page, await getCenter(getButton(page, '7')), TAP_INTERVAL_MS);
    await expect(getField(page, 'Length used')).toHaveValue('7');
  });
});
