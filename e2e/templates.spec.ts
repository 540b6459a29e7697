import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  selectRadio,
  test,
} from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, '/templates?plan=premium');
  await pressButton(page, 'New template');
  await fillFields(page, {
    Name: 'Std 500',
    'Core diameter': '400',
    Width: '500',
    'Cable diameter': '20',
  });
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Std 500, Core 400/)).toBeVisible();
});

async function applyTemplateAsFreeUser(page) {
  await openApp(page, '/calculator?plan=free');
  await pressButton(page, 'Apply template');
  await confirmSheet(page, /^Std 500/);
}

test('a template fills core, width and cable, and leaves the outer diameter empty', async ({
  page,
}) => {
  await applyTemplateAsFreeUser(page);
  await expect(getField(page, 'Core diameter')).toHaveValue('400');
  await expect(getField(page, 'Width')).toHaveValue('500');
  await expect(getField(page, 'Cable diameter')).toHaveValue('20');
  await expect(getField(page, 'Outer diameter')).toHaveValue('');
});

test('tapping a unit converts a value from a template', async ({ page }) => {
  await applyTemplateAsFreeUser(page);
  await selectRadio(page, 'Core diameter unit', 'cm');
  await expect(getField(page, 'Core diameter')).toHaveValue('40');
});

test('an edited template shows its new value in the list', async ({ page }) => {
  await pressButton(page, /^Std 500/);
  await getField(page, 'Flange diameter').fill('1000');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Std 500.*Flange 1000/)).toBeVisible();
});

test('deleting the last template shows the empty state', async ({ page }) => {
  await pressButton(page, 'Delete Std 500');
  await confirmSheet(page, 'Delete');
  await expect(getText(page, 'No templates')).toBeVisible();
});
