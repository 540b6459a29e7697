import {
  confirmSheet,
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
import {
  createKnownReel,
  createReelA,
  expectAlert,
  expectLength,
  getHistoryRows,
  openNewReelForm,
  recordUse,
  REEL_A_FIELDS,
  saveReelForm,
  submitSheet,
  switchToFeet,
} from './support/reels';

const METHOD_CASES = [
  {
    radio: ['Method', 'Rim'],
    history: 'From the rim',
    created: [
      {
        'Core diameter': '400',
        'Flange diameter': '1000',
        'Gap to cable': '100',
        Width: '500',
        'Cable diameter': '20',
      },
      '471.0',
    ],
    remeasured: [{ 'Gap to cable': '200' }, '196.3'],
  },
  {
    radio: ['Cable shape', 'Flat cable'],
    history: 'From measurements',
    created: [
      {
        'Core diameter': '120',
        'Outer diameter': '300',
        Width: '150',
        'Cable width': '10',
        'Cable thickness': '5',
      },
      '178.0',
    ],
    remeasured: [{ 'Outer diameter': '200' }, '60.3'],
  },
  {
    radio: ['Method', 'Turns'],
    history: 'By counting turns',
    created: [{ 'Number of turns': '10', 'Core diameter': '400', 'Cable diameter': '20' }, '13.2'],
    remeasured: [{ 'Number of turns': '5' }, '6.6'],
  },
  {
    radio: ['Method', 'Marks'],
    history: 'From jacket marks',
    created: [{ 'Outer mark': '1700', 'Inner mark': '1200' }, '500.0'],
    remeasured: [{ 'Outer mark': '1450', 'Inner mark': '1200' }, '250.0'],
  },
  {
    radio: ['Method', 'Weight'],
    history: 'By weighing',
    created: [{ 'Gross weight': '24.5', 'Empty weight': '5.5', 'Cable weight': '190' }, '100.0'],
    remeasured: [{ 'Gross weight': '15' }, '50.0'],
  },
];

for (const { radio, history, created, remeasured } of METHOD_CASES) {
  test(`"${radio[1]}" creates a reel, re-measures it and can be undone`, async ({ page }) => {
    await openNewReelForm(page, 'Drum');
    await selectRadio(page, ...radio);
    await fillFields(page, created[0]);
    await saveReelForm(page);
    await expectLength(page, `${created[1]} metres`);

    await submitSheet(page, 'Re-measure', remeasured[0]);
    await expectLength(page, `${remeasured[1]} metres`);
    await expect(getHistoryRows(page, new RegExp(history))).toHaveCount(2);

    await getButton(page, 'Undo').last().click();
    await expectLength(page, `${created[1]} metres`);
  });
}

for (const [method, fields, message] of [
  [
    'Rim',
    { 'Core diameter': '400', 'Flange diameter': '1000', 'Gap to cable': '350' },
    'gap reaches the core',
  ],
  ['Weight', { 'Gross weight': '5', 'Empty weight': '6' }, 'Empty weight cannot exceed'],
  ['Marks', { 'Outer mark': '9950', 'Inner mark': '0030' }, 'Which length is right?'],
]) {
  test(`the ${method} method shows "${message}"`, async ({ page }) => {
    await openApp(page, '/calculator');
    await selectRadio(page, 'Method', method);
    await fillFields(page, fields);
    await expectAlert(page, message);
    await expect(page.getByRole('status')).toHaveText('—');
  });
}

test('Re-measure marks a reel empty', async ({ page }) => {
  await createReelA(page);
  await pressButton(page, 'Re-measure');
  await pressKeys(page, '410');
  await expect(getButton(page, 'Count turns')).toBeVisible();
  await pressButton(page, 'Mark as empty');
  await expect(getText(page, 'Mark Reel A as empty?')).toBeVisible();
  await confirmSheet(page);
  await expectLength(page, '0.0 metres');
});

test('Re-measure asks once for the dimensions of a reel of known length', async ({ page }) => {
  await createKnownReel(page, 'Sealed', '500');
  await submitSheet(page, 'Re-measure', REEL_A_FIELDS);
  await submitSheet(page, 'Re-measure', { 'Outer diameter': '600' });
  await expectLength(page, '196.3 metres');
});

test('switching to feet changes the display of a saved reel', async ({ page }) => {
  await createKnownReel(page, 'Box', '304.8');
  await switchToFeet(page);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Box, 1000.0 ft')).toBeVisible();
});

test.describe('a use from mark 9950 to mark 0030 on a 500 m reel', () => {
  async function openMarkFields(page) {
    await pressButton(page, 'I used cable');
    await pressButton(page, 'By mark');
  }

  test.beforeEach(async ({ page }) => {
    await createKnownReel(page, 'Marked', '500');
    await openMarkFields(page);
    await fillFields(page, { 'Mark before': '9950', 'Mark now': '0030' });
    await confirmSheet(page);
    await expectLength(page, '420.0 metres');
  });

  test('lets the next use take one mark', async ({ page }) => {
    await openMarkFields(page);
    await pressKeys(page, '50');
    await confirmSheet(page);
    await expectLength(page, '400.0 metres');
  });

  test('rejects a next mark in the other direction', async ({ page }) => {
    await openMarkFields(page);
    await pressKeys(page, '10');
    await expectAlert(page, 'count up');
  });

  test('is outdated by a use without a mark', async ({ page }) => {
    await recordUse(page, '5');
    await openMarkFields(page);
    await expect(getField(page, 'Mark before')).toHaveValue('');
  });
});

test.describe('calibration', () => {
  async function expectCalibratedRemeasure(page) {
    await expect(getText(page, 'Calibrated fill coefficient: 0.75')).toBeVisible();
    await submitSheet(page, 'Re-measure', { 'Outer diameter': '600' });
    await expectLength(page, '187.5 metres');
  }

  async function startCalibratingCorrection(page, length) {
    await pressButton(page, 'Correct length');
    await pressKeys(page, length);
    await page.getByRole('checkbox').click();
  }

  test('follows from a correction on a current diameter', async ({ page }) => {
    await createReelA(page);
    await startCalibratingCorrection(page, '450');
    await confirmSheet(page);
    await expectCalibratedRemeasure(page);
  });

  test('follows from the label of a new drum', async ({ page }) => {
    await openNewReelForm(page, 'Reel A');
    await page.getByRole('checkbox').click();
    await fillFields(page, { ...REEL_A_FIELDS, 'Known length': '450' });
    await saveReelForm(page);
    await expectCalibratedRemeasure(page);
  });

  test('follows from measuring a sealed reel', async ({ page }) => {
    await createKnownReel(page, 'Sealed', '450');
    await pressButton(page, 'Re-measure');
    await fillFields(page, REEL_A_FIELDS);
    await page.getByRole('checkbox').click();
    await confirmSheet(page);
    await expectCalibratedRemeasure(page);
  });

  test('asks for the diameter again after a use', async ({ page }) => {
    await createReelA(page);
    await recordUse(page, '71');
    await startCalibratingCorrection(page, '390');
    await expect(getField(page, 'Outer diameter')).toHaveValue('');
  });

  test('changes nothing when the coefficient is out of range', async ({ page }) => {
    await createReelA(page);
    await startCalibratingCorrection(page, '200');
    await pressButton(page, 'Confirm');
    await expectAlert(page, 'A measurement is wrong');
    await page.reload();
    await expectLength(page, '471.0 metres');
  });
});
