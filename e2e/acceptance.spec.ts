import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressControl,
  pressKeys,
  selectRadio,
  test,
} from './support/app';
import {
  createReelA,
  expectAlert,
  expectLength,
  getHistoryRows,
  recordUse,
  REEL_A_FIELDS,
  saveReelForm,
  submitSheet,
} from './support/reels';

async function expectFields(page, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName))
    await expect(getField(page, name)).toHaveValue(value);
}

test('1. a fresh install offers to create a reel', async ({ page }) => {
  await openApp(page);
  await expect(getText(page, 'No reels yet')).toBeVisible();
  await expect(getButton(page, 'Create a reel')).toBeVisible();
});

test('2. mixed units typed on the keypad give 471.0 m', async ({ page }) => {
  await openApp(page, '/calculator');
  await selectRadio(page, 'Core diameter unit', 'cm');
  await selectRadio(page, 'Outer diameter unit', 'cm');
  await selectRadio(page, 'Width unit', 'm');
  await pressControl(getField(page, 'Core diameter'));
  for (const keys of ['40', '80', '0.5', '20']) {
    await pressKeys(page, keys);
    await pressButton(page, 'Next');
  }
  await expect(page.getByRole('status')).toHaveText('471.0 m');
});

for (const [checkNumber, name, keys, message] of [
  [3, 'Core diameter', '900', 'Outer diameter must exceed core diameter'],
  [4, 'Fill coefficient', '1.2', '0.50–1.00'],
]) {
  test(`${checkNumber}. ${name} ${keys} shows an error and no result`, async ({ page }) => {
    await openApp(page, '/calculator');
    await fillFields(page, REEL_A_FIELDS);
    await pressControl(getField(page, name));
    await pressKeys(page, keys);
    await expectAlert(page, message);
    await expect(page.getByRole('status')).toHaveText('—');
  });
}

test('5. a saved calculation gives one reel with one created entry', async ({ page }) => {
  await openApp(page, '/calculator?plan=premium');
  await fillFields(page, REEL_A_FIELDS);
  await pressButton(page, 'Hide keypad');
  await pressButton(page, 'Save as reel');
  await fillFields(page, { Name: 'Reel A' });
  await getButton(page, 'Save').dblclick();
  await expect(getHistoryRows(page)).toHaveAccessibleName(/^Created, .*\+471\.0/);
  await openApp(page, '/reels');
  await expect(getButton(page, /^Reel A, .*471\.0 m/)).toHaveCount(1);
});

test('6. a use of 71 m leaves 400.0 m and appears in both histories', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  await expectLength(page, '400.0 metres');
  await expect(getHistoryRows(page, /^Used, .*−71\.0/)).toBeVisible();
  await openApp(page, '/movements');
  await expect(getButton(page, /^Used, Reel A, .*−71\.0/)).toBeVisible();
});

test('7. using more than is left asks, then empties the reel', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  await pressButton(page, 'I used cable');
  await pressKeys(page, '500');
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Use more than is left?')).toBeVisible();
  await confirmSheet(page);
  await expectLength(page, '0.0 metres');
  await expect(getHistoryRows(page, /^Used, .*500\.0\sm entered.*−400\.0/)).toBeVisible();
});

test('8. re-measuring at 600 mm gives 196.3 m and keeps the other fields', async ({ page }) => {
  await createReelA(page);
  await submitSheet(page, 'Re-measure', { 'Outer diameter': '600' });
  await expectLength(page, '196.3 metres');
  await pressButton(page, 'Edit');
  await expectFields(page, { ...REEL_A_FIELDS, 'Outer diameter': '600' });
});

test('9. Duplicate makes a copy with the same length and its own history', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  await getButton(page, 'Duplicate').dblclick();
  await expect(getHistoryRows(page, /^Duplicated/)).toHaveCount(1);
  await openApp(page, '/reels');
  await pressButton(page, /^Reel A \(copy\), .*400\.0 m/);
  await expect(getHistoryRows(page)).toHaveAccessibleName(/^Created, .*\+400\.0/);
});

test('10. a template fills all but the outer diameter', async ({ page }) => {
  await openApp(page, '/calculator?seed=demo');
  await pressButton(page, 'Apply template');
  await confirmSheet(page, /^Std 500/);
  await expectFields(page, { ...REEL_A_FIELDS, 'Outer diameter': '' });
});

test('11. after an expiry the history opens, and a use opens the paywall', async ({ page }) => {
  await openApp(page, '/?plan=expired&seed=demo');
  await pressButton(page, /^Site feeder, /);
  await expect(getHistoryRows(page).first()).toBeVisible();
  await pressButton(page, 'I used cable');
  await expect(page.getByRole('heading', { name: 'Cabletally Premium' })).toBeVisible();
});

test('12. a reel is created offline, on the cached entitlement', async ({ page, context }) => {
  await openApp(page, '/?plan=premium');
  await openApp(page, '/?store=unreachable');
  await context.setOffline(true);
  await pressButton(page, 'Create a reel');
  await fillFields(page, { Name: 'Offline reel', ...REEL_A_FIELDS });
  await saveReelForm(page);
  await expect(page.getByRole('heading', { name: 'Offline reel' })).toBeVisible();
});
