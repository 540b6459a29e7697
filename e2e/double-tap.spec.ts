import { expect, getButton, getField, openApp, pressButton, pressKeys, test } from './support/app';
import { createReelA, switchToFeet } from './support/reels';

const TAP_INTERVAL_MS = 300;

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

/** Taps near a button's right end twice, with the page's clock stopped at each tap. */
async function doubleTapButton(page, name, revealedLocator) {
  await getButton(page, name).tap({ trial: true });
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  const tapButton = () => page.touchscreen.tap(x + width - 30, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await tapButton();
  await expect(revealedLocator).toBeAttached();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapButton();
  await page.clock.resume();
}

test('a double tap on Confirm does not press the Undo that replaces it', async ({ page }) => {
  await createReelA(page);
  await pressButton(page, 'I used cable');
  await pressKeys(page, '71');
  await doubleTapButton(page, 'Confirm', page.getByText('from Reel A'));
  await pressButton(page, 'I used cable');
  await expect(page.getByRole('dialog')).toContainText('400.0 m on Reel A');
});

test('a double tap on I used cable types no digit', async ({ page }) => {
  await createReelA(page);
  await doubleTapButton(page, 'I used cable', getField(page, 'Length used'));
  await expect(getField(page, 'Length used')).toHaveValue('');
});

test('a double tap on the fraction key types no fraction', async ({ page }) => {
  await switchToFeet(page);
  await openApp(page, '/calculator');
  await getField(page, 'Width').fill('14');
  await doubleTapButton(page, 'Fraction', getButton(page, '1/2'));
  await expect(getField(page, 'Width')).toHaveValue('14');
});
