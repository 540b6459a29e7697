import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectRadio,
  test,
} from './support/app';
import { expectAlert, expectLength, REEL_A_FIELDS, switchToFeet } from './support/reels';

test.beforeEach(({ page }) => openApp(page, '/calculator'));

async function selectMixedUnits(page) {
  await selectRadio(page, 'Core diameter unit', 'cm');
  await selectRadio(page, 'Outer diameter unit', 'cm');
  await selectRadio(page, 'Width unit', 'm');
}

test('mixed units typed on the keypad give 471.0 m', async ({ page }) => {
  await selectMixedUnits(page);
  await getField(page, 'Core diameter').click();
  for (const keys of ['40', '80', '0.5', '20']) {
    await pressKeys(page, keys);
    await pressButton(page, 'Next');
  }
  await expect(page.getByRole('status')).toHaveText('471.0 m');
  await expect(getText(page, 'Estimate, likely 400 to 500 m')).toBeVisible();
});

test('mixed units typed on a hardware keyboard give 471.0 m', async ({ page }) => {
  await selectMixedUnits(page);
  const texts = {
    'Core diameter': '40',
    'Outer diameter': '80',
    Width: '0,5',
    'Cable diameter': '20',
  };
  for (const [name, text] of Object.entries(texts))
    await getField(page, name).pressSequentially(text);
  await expectLength(page, '471.0 metres');
});

test('an untouched calculator shows a dash and no error', async ({ page }) => {
  await expect(page.getByRole('status')).toHaveText('—');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const [changes, message] of [
  [{ 'Core diameter': '900' }, 'Outer diameter must exceed core diameter'],
  [{ 'Fill coefficient': '1.2' }, '0.50–1.00'],
  [{ Width: '5001' }, 'Must be 5000 mm or less'],
  [{ Width: '0' }, 'Must be more than 0'],
  [{ Width: '20' }, 'narrower than the width'],
  [{ 'Outer diameter': '440' }, 'one layer of cable or less'],
  [{ 'Cable diameter': '1' }, 'Check the units'],
]) {
  test(`${JSON.stringify(changes)} on the keypad shows "${message}" and no result`, async ({
    page,
  }) => {
    await fillFields(page, REEL_A_FIELDS);
    await pressButton(page, 'Next');
    const [[name, keys]] = Object.entries(changes);
    await getField(page, name).click();
    await pressKeys(page, keys);
    await expectAlert(page, message);
    await expect(page.getByRole('status')).toHaveText('—');
  });
}

for (const [changes, message] of [
  [{ 'Outer diameter': '800', 'Core diameter': '900' }, 'Outer diameter must exceed core diameter'],
  [{ 'Fill coefficient': '1.2' }, '0.50–1.00'],
  [{ Width: '12abc' }, 'Enter a number'],
]) {
  test(`${JSON.stringify(changes)} from a keyboard shows "${message}"`, async ({ page }) => {
    await fillFields(page, changes);
    await expectAlert(page, message);
  });
}

test('an ambiguous number is asked about', async ({ page }) => {
  await fillFields(page, { ...REEL_A_FIELDS, Width: '1,000' });
  await expectAlert(page, 'Do you mean 1000 or 1?');
  await pressButton(page, '1000');
  await expectLength(page, '942.0 metres');
});

test('tapping a unit keeps typed digits', async ({ page }) => {
  await fillFields(page, { ...REEL_A_FIELDS, 'Outer diameter': '80' });
  await selectRadio(page, 'Outer diameter unit', 'cm');
  await expectLength(page, '471.0 metres');
});

test('a field remembers its unit after a reload', async ({ page }) => {
  await selectRadio(page, 'Width unit', 'm');
  // Home's query is queued behind the write of the unit.
  await pressButton(page, 'Back');
  await expect(getText(page, 'No reels yet')).toBeVisible();
  await openApp(page, '/calculator');
  await expect(
    page.getByRole('radiogroup', { name: 'Width unit' }).getByRole('radio', { checked: true }),
  ).toHaveText('m');
});

test('tapping a dimension in the diagram focuses its field', async ({ page }) => {
  await page.getByRole('img').click({ trial: true });
  const label = await page.getByRole('img').getByText('Cable').boundingBox();
  await page.mouse.click(label.x + 5, label.y + 5);
  await expect(getField(page, 'Cable diameter')).toBeFocused();
});

test('the result and the active field stay in view at 360 x 640', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await getField(page, 'Core diameter').click();
  for (const name of Object.keys(REEL_A_FIELDS)) {
    await expect(getField(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Next');
  }
});

for (const [needed, verdict] of [
  ['380', /^Enough/],
  ['450', /^Tight/],
  ['520', /^Short/],
]) {
  test(`a needed length of ${needed} m is answered with ${verdict}`, async ({ page }) => {
    await fillFields(page, { ...REEL_A_FIELDS, 'Length needed': needed });
    await expect(page.getByRole('status', { name: verdict })).toBeVisible();
  });
}

test('the last-layer error leads to counting turns', async ({ page }) => {
  await fillFields(page, { ...REEL_A_FIELDS, 'Outer diameter': '440' });
  await pressButton(page, 'Count turns');
  await getField(page, 'Number of turns').fill('10');
  await expectLength(page, '13.2 metres');
});

test.describe('with feet', () => {
  test.beforeEach(async ({ page }) => {
    await switchToFeet(page);
    await openApp(page, '/calculator');
  });

  test('tape fractions typed on the keypad give 2693.0 ft', async ({ page }) => {
    await getField(page, 'Core diameter').click();
    for (const [digits, fraction] of [['10'], ['22', '1/2'], ['14', '1/4'], ['', '3/8']]) {
      await pressKeys(page, digits);
      if (fraction) {
        await pressButton(page, 'Fraction');
        await pressButton(page, fraction);
      }
      await getButton(page, 'Next').click();
    }
    await expectLength(page, '2693.0 feet');
  });

  test('weights are in lb and lb per 1000 ft', async ({ page }) => {
    await selectRadio(page, 'Method', 'Weight');
    await fillFields(page, { 'Gross weight': '50', 'Empty weight': '10', 'Cable weight': '80' });
    await expectLength(page, '500.0 feet');
  });
});
