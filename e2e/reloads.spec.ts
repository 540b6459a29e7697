import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressControl,
  pressKeys,
  reloadApp,
  selectRadio,
  test,
} from './support/app';
import { createReelA, expectLength, getHistoryRows, recordUse } from './support/reels';

const DARK_BACKGROUND = 'rgb(17, 19, 23)';

function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

test('every setting survives a reload', async ({ page }) => {
  await openApp(page, '/settings');
  await pressControl(getField(page, 'Default fill coefficient'));
  await pressKeys(page, '0.72');
  await selectRadio(page, 'Length unit', 'Feet');
  await selectRadio(page, 'Default unit', 'ft');
  await selectRadio(page, 'Theme', 'Dark');
  await pressButton(page, /^Language/);
  await pressControl(getRadio(page, 'Français'));

  await reloadApp(page);

  await expect(getField(page, 'Coefficient de remplissage par défaut')).toHaveValue('0,72');
  await expect(getRadio(page, 'Pieds')).toBeChecked();
  await expect(getRadio(page, 'ft')).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test.describe('on a Swiss German device in dark mode', () => {
  test.use({ locale: 'de-CH', colorScheme: 'dark' });

  test('the first start takes its language, decimal mark and theme', async ({ page }) => {
    await openApp(page, '/settings');
    await expect(getField(page, 'Standard-Füllfaktor')).toHaveValue('0.785');
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  });
});

test('a reload during a write loses no confirmed movement', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  await pressButton(page, 'I used cable');
  await pressKeys(page, '100');

  const reload = page.waitForEvent('load');
  await getButton(page, 'Confirm').evaluate((button) => {
    button.click();
    setTimeout(() => location.reload());
  });
  await reload;

  await expect(getHistoryRows(page, /^Used, .*−71\.0/)).toBeVisible();
  const isLastUseStored = await getHistoryRows(page, /^Used, .*−100\.0/).isVisible();
  await expectLength(page, isLastUseStored ? '300.0 metres' : '400.0 metres');
});

test("a job's new runs and a ticked cut survive a reload", async ({ page }) => {
  await openApp(page, '/jobs/2?cableType=Fibre 24 core&plan=premium&seed=demo');
  await fillFields(page, { Length: '12.5', Quantity: '2' });
  await pressButton(page, 'Add');
  await reloadApp(page);

  const cut = page.getByRole('checkbox', { name: '2 of 2' });
  await pressControl(cut);
  await reloadApp(page);
  await expect(cut).toBeChecked();
});

test('a second tab shows the database error and loses no data', async ({ page, context }) => {
  await openApp(page, '/settings');
  await selectRadio(page, 'Length unit', 'Feet');

  const secondPage = await context.newPage();
  await secondPage.goto('/settings');
  await expect(getText(secondPage, 'Your reels could not be opened')).toBeVisible();

  await secondPage.close();
  await reloadApp(page);
  await expect(getRadio(page, 'Feet')).toBeChecked();
});
