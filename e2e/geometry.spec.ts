import {
  expect,
  fillFields,
  getButton,
  getField,
  openApp,
  pressButton,
  pressControl,
  pressTab,
  test,
} from './support/app';
import { openFilter, pickOption } from './support/filters';
import { expectAlert, expectLength, REEL_A_FIELDS } from './support/reels';
import { scrollToRow } from './support/scroll';

test('tapping a dimension in the diagram focuses its field', async ({ page }) => {
  await openApp(page, '/calculator');
  const label = await page.getByRole('img').getByText('Cable').boundingBox();
  await page.mouse.click(label.x + 5, label.y + 5);
  await expect(getField(page, 'Cable diameter')).toBeFocused();
});

test('Next keeps the result and the active field in view on the smallest phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/calculator?insets=24,48');
  await pressControl(getField(page, 'Core diameter'));
  for (const name of Object.keys(REEL_A_FIELDS)) {
    await expect(getField(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
    await pressButton(page, 'Next');
  }
});

test('the error of a width stays in view from the cable field on the smallest phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/calculator?insets=24,48');
  await fillFields(page, { ...REEL_A_FIELDS, Width: '0.5' });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test.describe('on a US device', () => {
  test.use({ locale: 'en-US', viewport: { width: 360, height: 640 } });

  test('a field shares one line with its units in feet', async ({ page }) => {
    await openApp(page, '/calculator?insets=24,48');
    await pressButton(page, 'Use feet and inches');
    const field = await getField(page, 'Width').boundingBox();
    const units = await getButton(page, 'More units for Width').boundingBox();
    expect(units.x).toBeGreaterThan(field.x + field.width);
  });
});

test('saving without a name scrolls to the error at the field', async ({ page }) => {
  await openApp(page, '/reels/new?plan=premium');
  await fillFields(page, { Name: ' ', ...REEL_A_FIELDS });
  await pressButton(page, 'Save');
  await expectAlert(page, 'Enter a name');
  await expect(getField(page, 'Name')).toBeInViewport();
});

test('sorting by length brings a long reel from the end into view', async ({ page }) => {
  await openApp(page, '/reels?seed=demo');
  await openFilter(page, 'Sort by');
  await pickOption(page, 'Length');
  await expect(getButton(page, /^Yard sockets,/)).toBeInViewport();
});

test('a tab keeps its scroll position', async ({ page }) => {
  await openApp(page, '/reels?seed=demo');
  const row = getButton(page, /^Van sockets, /);
  await scrollToRow(page, row);
  const expectedBox = await row.boundingBox();
  await pressTab(page, 'Stock');
  await pressTab(page, 'Reels');
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a tablet shows the detail beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openApp(page, '/reels?plan=premium&seed=demo');
  await pressButton(page, /^Backbone,/);
  await expect(getButton(page, 'I used cable')).toBeInViewport();
  await expect(getField(page, 'Search')).toBeInViewport();
});

test.describe('with a hardware keyboard', () => {
  async function openUseSheet(page) {
    await openApp(page, '/?plan=premium&seed=demo');
    await pressButton(page, 'Use cable from Site feeder');
  }

  test('each key appends to its field', async ({ page }) => {
    await openApp(page, '/calculator');
    for (const [name, text] of Object.entries({ ...REEL_A_FIELDS, Width: '500,0' }))
      await getField(page, name).pressSequentially(text);
    await expectLength(page, '471.0 metres');
  });

  test('the focus enters a sheet, and Escape returns it to the button', async ({ page }) => {
    await openUseSheet(page);
    await expect(getField(page, 'Length used')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Use cable from Site feeder')).toBeFocused();
  });

  test('an open sheet hides the screen from screen readers and from Tab', async ({ page }) => {
    await openUseSheet(page);
    await expect(getButton(page, 'Use cable from Site feeder')).toHaveCount(0);
    await getButton(page, 'Confirm').press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  });
});
