import {
  confirmSheet,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  test,
} from './support/app';
import { createReelA, expectLength, getHistoryRows, recordUse, submitSheet } from './support/reels';

test.beforeEach(({ page }) => createReelA(page));

test('a use of 71 m leaves 400.0 m and appears in both histories', async ({ page }) => {
  await recordUse(page, '71');
  await expectLength(page, '400.0 metres');
  await expect(getHistoryRows(page, /^Used, .*−71\.0/)).toBeVisible();
  await openApp(page, '/movements');
  await expect(getButton(page, /^Used, Reel A, .*−71\.0/)).toBeVisible();
});

test('from Home a use takes two taps plus the digits', async ({ page }) => {
  await pressButton(page, 'Back');
  await pressButton(page, 'Use cable from Reel A');
  await pressKeys(page, '71');
  await expect(getText(page, 'Leaves 400.0 m on Reel A')).toBeVisible();
  await confirmSheet(page);
  await expect(getButton(page, 'Reel A, 400.0 m')).toBeVisible();
});

test('using more than is left asks, then empties the reel', async ({ page }) => {
  await recordUse(page, '71');
  await pressButton(page, 'I used cable');
  await pressKeys(page, '500');
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Use more than is left?')).toBeVisible();
  await confirmSheet(page);
  await expectLength(page, '0.0 metres');
  await expect(getHistoryRows(page, /^Used, .*500\.0\sm entered.*−400\.0/)).toBeVisible();
});

test('a double tap on Confirm records one use', async ({ page }) => {
  await pressButton(page, 'I used cable');
  await pressKeys(page, '71');
  await getButton(page, 'Confirm').dblclick({ delay: 30 });
  await expectLength(page, '400.0 metres');
  await expect(getHistoryRows(page)).toHaveCount(2);
});

test('re-measuring at 600 mm gives 196.3 m and keeps the other dimensions', async ({ page }) => {
  await submitSheet(page, 'Re-measure', { 'Outer diameter': '600' });
  await expectLength(page, '196.3 metres');
  await pressButton(page, 'Edit');
  await expect(getField(page, 'Core diameter')).toHaveValue('400');
  await expect(getField(page, 'Width')).toHaveValue('500');
  await expect(getField(page, 'Cable diameter')).toHaveValue('20');
});

test('a correction makes the length known and keeps its note', async ({ page }) => {
  await expect(getText(page, /^Estimated on .*likely 400 to 500\sm/)).toBeVisible();
  await submitSheet(page, 'Correct length', { 'Real length': '500', Note: 'From the label' });
  await expectLength(page, '500.0 metres');
  await expect(getText(page, /^Known length since/)).toBeVisible();
  await expect(getHistoryRows(page, /^Corrected, .*From the label.*\+29\.0/)).toBeVisible();
});

test('Undo in the toast takes back the last use', async ({ page }) => {
  await pressButton(page, 'Back');
  await submitSheet(page, 'Use cable from Reel A', { 'Length used': '71' });
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Reel A, 471.0 m')).toBeVisible();
});

test('Undo in the history keeps the entry, marked undone', async ({ page }) => {
  await recordUse(page, '471');
  await page.reload();
  await pressButton(page, 'Undo');
  await expectLength(page, '471.0 metres');
  await expect(getHistoryRows(page, /^Used, .*Undone/)).toBeVisible();
  await expect(getButton(page, 'Undo')).toHaveCount(0);
});

test('a double tap on Duplicate makes one copy with its own history', async ({ page }) => {
  await recordUse(page, '71');
  await getButton(page, 'Duplicate').dblclick({ delay: 30 });
  await expect(getHistoryRows(page, /^Duplicated/)).toHaveCount(1);
  await openApp(page, '/reels');
  await pressButton(page, 'Reel A (copy), 400.0 m');
  await expect(getHistoryRows(page)).toHaveAccessibleName(/^Created, .*\+400\.0/);
});

test('the doubt of an estimate does not shrink with use', async ({ page }) => {
  await recordUse(page, '300');
  await pressButton(page, 'Is it enough?');
  await pressKeys(page, '120');
  await expect(page.getByRole('status', { name: /^Tight\. 20\.0\sm missing/ })).toBeVisible();
});

test('closing the page during a write loses no confirmed movement', async ({ page }) => {
  await recordUse(page, '71');
  await pressButton(page, 'I used cable');
  await pressKeys(page, '100');
  await getButton(page, 'Confirm').evaluate((button) => {
    button.click();
    location.reload();
  });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getHistoryRows(page, /^Used, .*−71\.0/)).toBeVisible();
  const isLastUseStored = (await getHistoryRows(page).count()) === 3;
  await expectLength(page, isLastUseStored ? '300.0 metres' : '400.0 metres');
});

test('the focus enters a sheet, and Escape returns it to the button', async ({ page }) => {
  await pressButton(page, 'I used cable');
  await expect(getField(page, 'Length used')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'I used cable')).toBeFocused();
});

test('an open sheet hides the screen from screen readers and from Tab', async ({ page }) => {
  await pressButton(page, 'I used cable');
  await expect(getButton(page, 'Re-measure')).toHaveCount(0);
  await getButton(page, 'Confirm').press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test('Enter on a hardware keyboard confirms a use', async ({ page }) => {
  await pressButton(page, 'I used cable');
  await getField(page, 'Length used').fill('71');
  await page.keyboard.press('Enter');
  await expectLength(page, '400.0 metres');
});

test('a re-measure far above what the reel has held is questioned', async ({ page }) => {
  await pressButton(page, 'Re-measure');
  await pressKeys(page, '1800');
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'More than this reel has ever held?')).toBeVisible();
});

test('a job added to a past use is billed', async ({ page }) => {
  await recordUse(page, '71');
  await getHistoryRows(page, /^Used, /).click();
  await getField(page, 'Job').fill('Dock road');
  await confirmSheet(page);
  await openApp(page, '/usage');
  await expect(getButton(page, 'Dock road, 1 use, 71.0 m')).toBeVisible();
});
