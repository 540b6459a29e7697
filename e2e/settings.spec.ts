import {
  expect,
  getField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectRadio,
  test,
} from './support/app';
import { waitForPendingWrites } from './support/settings';

const COEFFICIENT_FIELD = 'Default fill coefficient';
const DARK_BACKGROUND = 'rgb(17, 19, 23)';

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

test.beforeEach(({ page }) => openApp(page, '/settings'));

test('the units survive a reload', async ({ page }) => {
  await selectRadio(page, 'Length unit', 'Feet');
  await selectRadio(page, 'Default unit', 'ft');
  await waitForPendingWrites(page);
  await page.reload();
  await expect(getRadio(page, 'Feet')).toBeChecked();
  await expect(getRadio(page, 'ft')).toBeChecked();
});

test('inches and feet are default units only with Feet', async ({ page }) => {
  const radios = page.getByRole('radiogroup', { name: 'Default unit' }).getByRole('radio');
  await expect(radios).toHaveText(['mm', 'cm', 'm']);
  await selectRadio(page, 'Length unit', 'Feet');
  await expect(radios).toHaveText(['mm', 'cm', 'm', 'in', 'ft']);
});

test('the theme survives a reload', async ({ page }) => {
  await selectRadio(page, 'Theme', 'Dark');
  await expect(getRadio(page, 'Dark')).toBeChecked();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('the System theme follows the device', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('the language survives a reload', async ({ page }) => {
  await pressButton(page, /^Language/);
  await getRadio(page, 'Français').click();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
});

for (const [locale, label, value] of [
  ['de-DE', 'Standard-Füllfaktor', '0,785'],
  ['fr-FR', 'Coefficient de remplissage par défaut', '0,785'],
  ['de-CH', 'Standard-Füllfaktor', '0.785'],
  ['es-ES', COEFFICIENT_FIELD, '0,785'],
]) {
  test.describe(() => {
    test.use({ locale });

    test(`the language and decimal mark follow a ${locale} device`, async ({ page }) => {
      await expect(getField(page, label)).toHaveValue(value);
    });
  });
}

test('a fill coefficient typed on the keypad survives a reload', async ({ page }) => {
  await getField(page, COEFFICIENT_FIELD).click();
  await pressKeys(page, '0.72');
  await waitForPendingWrites(page);
  await page.reload();
  await expect(getField(page, COEFFICIENT_FIELD)).toHaveValue('0.72');
});

test('a fill coefficient of 1.2 shows the range and is not stored, even in part', async ({
  page,
}) => {
  await getField(page, COEFFICIENT_FIELD).click();
  await pressKeys(page, '1.2');
  await expect(page.getByRole('alert')).toContainText('0.50–1.00');
  await waitForPendingWrites(page);
  await page.reload();
  await expect(getField(page, COEFFICIENT_FIELD)).toHaveValue('0.785');
});

test('the fill coefficient can be reset', async ({ page }) => {
  await getField(page, COEFFICIENT_FIELD).fill('0.6');
  await pressButton(page, 'Reset to 0.785');
  await expect(getField(page, COEFFICIENT_FIELD)).toHaveValue('0.785');
});

test('the disclaimer and the version are shown', async ({ page }) => {
  await expect(getText(page, 'A calculated length is an estimate')).toBeVisible();
  await expect(getText(page, /^Cabletally \d+\.\d+\.\d+$/)).toBeVisible();
});

test('the privacy page states that an iPhone backup includes app data', async ({ page }) => {
  await pressButton(page, 'Privacy');
  await expect(getText(page, /On an iPhone.*includes the app’s data/)).toBeVisible();
});
