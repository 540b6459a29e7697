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
import { completePurchase } from './support/premium';
import {
  expectAlert,
  expectLength,
  recordUse,
  REEL_A_FIELDS,
  saveReelForm,
  switchToFeet,
} from './support/reels';

async function openReelForm(page, name) {
  await openApp(page, '/reels/new?plan=premium');
  await fillFields(page, { Name: name, 'Cable type': 'Cat6A' });
}

async function createStock(page, lengthsByName) {
  for (const [name, length] of Object.entries(lengthsByName)) {
    await openReelForm(page, name);
    await selectRadio(page, 'Length', 'Known length');
    await getField(page, 'Known length').fill(length);
    await saveReelForm(page);
  }
}

async function openRunSheet(page, plan = 'premium') {
  await openApp(page, `/cut-plan?cableType=Cat6A&plan=${plan}`);
  await pressButton(page, 'Add runs');
}

async function planRun(page, fields, plan = 'premium') {
  await openRunSheet(page, plan);
  await fillFields(page, fields);
  await confirmSheet(page, 'Done');
  await pressButton(page, 'Plan the cuts');
  await expect(getButton(page, 'Edit runs')).toBeVisible();
}

function getCut(page, name) {
  return page.getByRole('checkbox', { name });
}

async function tickCut(page, name) {
  await getCut(page, name).click();
  await expect(getCut(page, name)).toBeChecked();
}

test('ticked cuts are billed to the job, with their slack', async ({ page }) => {
  await createStock(page, { 'Box 1': '305' });
  await openApp(page, '/');
  await pressButton(page, 'Cut plan');
  await pressButton(page, 'Choose a cable type');
  await page.getByRole('radio', { name: 'Cat6A' }).click();
  await pressButton(page, 'Add slack');
  await pressKeys(page, '10');
  await confirmSheet(page, 'Save');
  await pressButton(page, 'Add job');
  await fillFields(page, { Job: 'Mill Lane' });
  await confirmSheet(page, 'Save');
  await pressButton(page, 'Add runs');
  await pressKeys(page, '40');
  await pressButton(page, 'Next');
  await pressKeys(page, '2');
  await confirmSheet(page, 'Done');
  await pressButton(page, 'Plan the cuts');
  await tickCut(page, '1 of 2');
  await tickCut(page, '2 of 2');
  await pressButton(page, 'Finish plan');
  await expect(getText(page, 'No runs yet')).toBeVisible();

  await openApp(page, '/usage');
  await expect(getText(page, 'Mill Lane')).toBeVisible();
  await expect(getText(page, '88.0 m').first()).toBeVisible();
});

test('three 60 m runs on two 100 m reels leave one unplaced', async ({ page }) => {
  await createStock(page, { 'Box 1': '100', 'Box 2': '100' });
  await planRun(page, { Length: '60', Quantity: '3' });
  await expectAlert(page, '1 run does not fit.');
  await expect(getText(page, 'the longest piece left is 40.0 m')).toBeVisible();
});

test('an estimated reel says that it counts at its low end', async ({ page }) => {
  await openReelForm(page, 'Reel A');
  await fillFields(page, REEL_A_FIELDS);
  await saveReelForm(page);
  await recordUse(page, '300');
  await planRun(page, { Length: '90' });
  await expect(getText(page, 'Estimated, so counted at its low end: 100.0 m')).toBeVisible();
});

test('runs added on the keypad survive a restart', async ({ page }) => {
  await openRunSheet(page);
  for (const length of ['12.5', '30']) {
    await pressKeys(page, length);
    await pressButton(page, 'Add');
    await expect(getField(page, 'Length')).toHaveValue('');
  }
  await page.reload();
  await expect(getText(page, '2 runs · 42.5 m to cut')).toBeVisible();
});

test('a ticked cut survives a restart', async ({ page }) => {
  await createStock(page, { 'Box 1': '100' });
  await planRun(page, { Length: '30', Quantity: '2' });
  await tickCut(page, '2 of 2');
  await page.reload();
  await expect(getCut(page, '2 of 2')).toBeChecked();
});

test('a double tap adds one run', async ({ page }) => {
  await openRunSheet(page);
  await pressKeys(page, '25');
  await getButton(page, 'Add').dblclick();
  await expect(getField(page, 'Length')).toHaveValue('');
  await confirmSheet(page, 'Done');
  await expect(getText(page, '1 run · 25.0 m to cut')).toBeVisible();
});

test('closing the sheet asks before it discards a typed run', async ({ page }) => {
  await openRunSheet(page);
  await pressKeys(page, '25');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(getField(page, 'Length')).toHaveValue('25');
});

test('more than 500 runs are refused', async ({ page }) => {
  await openRunSheet(page);
  await fillFields(page, { Length: '1', Quantity: '501' });
  await pressButton(page, 'Add');
  await expectAlert(page, 'A plan holds up to 500 runs.');
});

test('planning again moves the cuts that no longer fit and keeps the done one', async ({
  page,
}) => {
  await createStock(page, { 'Box 1': '100', 'Box 2': '305' });
  await planRun(page, { Length: '40', Quantity: '2' });
  await tickCut(page, '1 of 2');
  await pressButton(page, /^Box 1/);
  await recordUse(page, '35');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Short by 15.0 m')).toBeVisible();
  await expect(getCut(page, '2 of 2')).toBeDisabled();

  await pressButton(page, 'Plan again');
  await expect(getCut(page, '2 of 2, 40.0 m from Box 2')).toBeEnabled();
  await expect(getCut(page, '1 of 2, 40.0 m from Box 1')).toBeChecked();
});

test('unticking a cut returns its length to the reel', async ({ page }) => {
  await createStock(page, { 'Box 1': '100' });
  await planRun(page, { Length: '40', Label: 'Office' });
  await tickCut(page, 'Office');
  await getCut(page, 'Office').click();
  await confirmSheet(page, 'Undo cut');
  await pressButton(page, /^Box 1/);
  await expectLength(page, '100.0 metres');
});

test('a free user plans, and the tick goes on after a purchase', async ({ page }) => {
  await createStock(page, { 'Box 1': '100' });
  await planRun(page, { Length: '40' }, 'expired');
  await getCut(page, 'Run 1').click();
  await completePurchase(page);
  await expect(getCut(page, 'Run 1')).toBeChecked();
});

test('a link with another cable type replaces an open plan only on request', async ({ page }) => {
  await planRun(page, { Length: '40' });
  await openApp(page, '/cut-plan?cableType=FP200');
  await expect(getText(page, 'Your plan for Cat6A is still open.')).toBeVisible();
  await pressButton(page, 'Start a plan for FP200');
  await confirmSheet(page, 'Discard plan');
  await expect(getButton(page, /^FP200, /)).toBeVisible();
});

test('cuts in feet use a reel up exactly', async ({ page }) => {
  await switchToFeet(page);
  await createStock(page, { 'Box 1': '1000' });
  await planRun(page, { Length: '2', Quantity: '500' });
  await expect(getText(page, 'Every run fits.')).toBeVisible();
  await expect(getText(page, 'Leaves 0.0 ft')).toBeVisible();
});

test('the cable type is fixed once a cut is made', async ({ page }) => {
  await createStock(page, { 'Box 1': '305' });
  await planRun(page, { Length: '40', Quantity: '2' });
  await tickCut(page, /1 of 2/);
  await pressButton(page, 'Edit runs');
  await expect(getButton(page, /^Cat6A, /)).toBeDisabled();
});
