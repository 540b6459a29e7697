import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  getText,
  openApp,
  pressButton,
  pressKeys,
  test,
} from './support/app';
import { importDelivery, recordPull, setLocalTime } from './support/delivery';
import { getRows, pressRow } from './support/filters';
import { expectAlert, submitSheet } from './support/reels';
import { downloadCsv } from './support/spreadsheets';

test("a crew lead's month, from a delivery to a job's bill", async ({ page }) => {
  await test.step('4 January: a delivery and a minimum', async () => {
    await setLocalTime(page, '2027-01-04T07:40');
    await importDelivery(page);
    await openApp(page, '/stock');
    await pressRow(page, 'Cat6A');
    await pressButton(page, 'Set a minimum');
    await pressKeys(page, '400');
    await confirmSheet(page, 'Save');
  });

  await test.step('12 January: a pull, and a mistyped one that is undone', async () => {
    await setLocalTime(page, '2027-01-12T10:00');
    await recordPull(page, ['Box 1', 'Box 2', 'Box 3'], '40', 'Mill Lane');
    await recordPull(page, ['Box 1', 'Box 2'], '200', 'Mill Lane');
    await pressButton(page, 'Undo');
    await expectAlert(page, 'Change undone');
  });

  await test.step('20 January: a planned cut', async () => {
    await setLocalTime(page, '2027-01-20T09:00');
    await openApp(page, '/stock');
    await pressRow(page, 'NYM-J 3x1.5');
    await pressButton(page, 'Plan cuts');
    await pressButton(page, 'Add job');
    await fillFields(page, { Job: 'mill lane' });
    await confirmSheet(page, 'Save');
    await pressButton(page, 'Add runs');
    await pressKeys(page, '35');
    await confirmSheet(page, 'Done');
    await pressButton(page, 'Plan the cuts');
    await page.getByRole('checkbox').click();
    await expect(page.getByRole('checkbox')).toBeChecked();
  });

  await test.step('31 January: a stocktake and a pull before midnight', async () => {
    await setLocalTime(page, '2027-01-31T23:30');
    await openApp(page, '/reels');
    await pressRow(page, 'Box 1');
    await submitSheet(page, 'Correct length', { 'Real length': '250' });
    await recordPull(page, ['Box 1', 'Box 2'], '55', 'Mill Lane');
  });

  await test.step('1 February: one more pull makes Cat6A low', async () => {
    await setLocalTime(page, '2027-02-01T08:00');
    await recordPull(page, ['Box 1', 'Box 2'], '10', 'Mill Lane');
    await openApp(page, '/');
    await pressButton(page, 'Low stock: Cat6A');
    await expect(getRows(page, 'Cat6A')).toContainText('385.0 m');
  });

  await test.step("January's bill counts only January's standing uses", async () => {
    await pressButton(page, 'Back');
    await pressButton(page, 'Usage by job');
    await pressButton(page, 'Earlier dates');
    const job = page.getByRole('group', { name: 'Mill Lane' });
    await expect(getText(job, /\d\sm$/)).toHaveText(['265.0 m', '230.0 m', '35.0 m']);

    await pressRow(page, 'Mill Lane');
    await expect(getButton(page, 'Job: Mill Lane')).toBeVisible();
    await expect(getRows(page, 'Used').first()).toContainText('−55.0 m');

    await pressButton(page, 'Back');
    await pressButton(page, 'Export');
    expect(await downloadCsv(page, 'Export usage')).toMatch(/\nMill Lane,Cat6A,230(\.0+)?,5,/);
  });
});
