import { createWorkbook } from '../test/workbook';
import { expect, getButton, getText, openApp, pressButton, selectRadio, test } from './support/app';
import { setFilter } from './support/filters';
import { completePurchase } from './support/premium';
import { chooseStockFile, downloadCsv } from './support/spreadsheets';

const STOCK_CSV =
  'Name,Reference,Location,Length (m)\nRiser,00731,Van 4,120\nTrunk,T-9,Store,80.5\n';

async function confirmImport(page) {
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Import complete')).toBeVisible();
}

async function exportReels(page) {
  await openApp(page, '/spreadsheets');
  return downloadCsv(page, 'Export reels');
}

test('a free user exports every movement', async ({ page }) => {
  await openApp(page, '/spreadsheets?seed=demo');
  const csv = await downloadCsv(page, 'Export movements');
  expect(csv.trim().split('\r\n')).toHaveLength(101);
});

test('a free user exports usage by job', async ({ page }) => {
  await openApp(page, '/spreadsheets?seed=demo');
  expect(await downloadCsv(page, 'Export usage')).toMatch(/\r\nPump house,Cat6A,[\d.]+,\d+,/);
});

test('the usage export takes its dates from the link', async ({ page }) => {
  await openApp(
    page,
    `/spreadsheets?seed=demo&from=${Date.UTC(2020, 0, 1, 5)}&to=${Date.UTC(2020, 1, 1, 5)}`,
  );
  await expect(getButton(page, 'Dates: January 2020')).toBeVisible();
  await pressButton(page, 'Export usage');
  await expect(getText(page, 'No cable was used on these dates')).toBeVisible();
});

test('exporting from Usage keeps its job filter', async ({ page }) => {
  await openApp(page, '/usage?seed=demo');
  await setFilter(page, 'Dates', 'All time');
  await setFilter(page, 'Job', 'Pump house');
  await pressButton(page, 'Export');
  const [, ...lines] = (await downloadCsv(page, 'Export usage')).trim().split('\r\n');
  expect(new Set(lines.map((line) => line.split(',')[0]))).toEqual(new Set(['Pump house']));
});

test('the import opens after a purchase', async ({ page }) => {
  await openApp(page, '/spreadsheets');
  await pressButton(page, 'Import reels');
  await completePurchase(page);
  await expect(getButton(page, 'Choose a file')).toBeVisible();
});

test('a link to the import is locked for a free user', async ({ page }) => {
  await openApp(page, '/import');
  await expect(getText(page, 'This needs Premium')).toBeVisible();
});

test("importing the app's own export changes nothing", async ({ page }) => {
  await openApp(page, '/spreadsheets?seed=demo&plan=premium');
  const csv = await downloadCsv(page, 'Export reels');
  await pressButton(page, 'Import reels');
  await chooseStockFile(page, csv);
  await expect(getText(page, 'Your reels already match this file.')).toBeVisible();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test.describe('import', () => {
  test.beforeEach(({ page }) => openApp(page, '/import?plan=premium'));

  test('the preview writes nothing', async ({ page }) => {
    await chooseStockFile(page, STOCK_CSV);
    await expect(getText(page, '80.5 m')).toBeVisible();
    await openApp(page, '/spreadsheets');
    await pressButton(page, 'Export reels');
    await expect(getText(page, 'There are no reels to export yet')).toBeVisible();
  });

  test('a double tap on Confirm adds each reel once', async ({ page }) => {
    await chooseStockFile(page, STOCK_CSV);
    await getButton(page, 'Confirm').dblclick();
    await expect(getText(page, 'Import complete')).toBeVisible();
    expect((await exportReels(page)).trim().split('\r\n')).toHaveLength(3);
  });

  test('imported reels appear in the reel list', async ({ page }) => {
    await chooseStockFile(page, STOCK_CSV);
    await confirmImport(page);
    await pressButton(page, 'See all reels');
    await expect(getText(page, 'Riser')).toBeVisible();
  });

  test('only a ticked length changes', async ({ page }) => {
    await chooseStockFile(page, STOCK_CSV);
    await confirmImport(page);
    await chooseStockFile(page, STOCK_CSV.replace('120', '95').replace('80.5', '300'));
    await page.getByRole('checkbox', { name: /^Riser/ }).check();
    await confirmImport(page);
    expect(await exportReels(page)).toMatch(/Van 4,95,.*Store,80\.5,/s);
  });

  test('a bad row shows its line and reason', async ({ page }) => {
    await chooseStockFile(page, `${STOCK_CSV}Spur,S-1,Store,12-May`);
    await expect(getText(page, 'Line 4')).toBeVisible();
    await expect(getText(page, '“12-May” looks like a date')).toBeVisible();
  });

  test('an ambiguous column is asked about once', async ({ page }) => {
    await chooseStockFile(page, 'Name;Length (m)\nRiser;1.250\nTrunk;2.000\nSpur;40');
    await expect(getButton(page, 'Confirm')).toBeDisabled();
    await selectRadio(page, 'What does “1.250” mean in this file?', '1250');
    await confirmImport(page);
    expect(await exportReels(page)).toMatch(/Riser,,,,1250,.*Trunk,,,,2000,/s);
  });

  test('the assumed unit can be changed', async ({ page }) => {
    await chooseStockFile(page, 'Name,Length\nRiser,1000');
    await selectRadio(page, 'Lengths without a unit are in', 'Feet');
    await expect(getText(page, '304.8 m')).toBeVisible();
  });

  test('a column match can be changed', async ({ page }) => {
    await chooseStockFile(page, 'Name,Length (m),Counted (ft)\nRiser,500,100');
    await pressButton(page, 'Length, Length (m)');
    await page.getByRole('radio', { name: /^Counted/ }).click();
    await expect(getText(page, '30.5 m')).toBeVisible();
  });

  test('another worksheet of a workbook can be chosen', async ({ page }) => {
    const header = ['Name', 'Length (m)'];
    const workbook = createWorkbook({
      Van: [header, ['Riser', 5]],
      Store: [header, ['Trunk', 7.5]],
    });
    await chooseStockFile(page, workbook, { fileName: 'stock.xlsx' });
    await pressButton(page, 'Worksheet, Van');
    await page.getByRole('radio', { name: 'Store' }).click();
    await expect(getText(page, '7.5 m')).toBeVisible();
  });

  test('a file that is not UTF-8 gets instructions', async ({ page }) => {
    await chooseStockFile(page, Buffer.from('Nom;Longueur\nCâble;5', 'latin1'));
    await expect(page.getByRole('alert')).toContainText('choose Save As, then “CSV UTF-8”');
  });

  test('the preview of 2,000 rows is virtualised', async ({ page }) => {
    const rows = Array.from({ length: 2000 }, (_, index) => `Drum ${index},5`);
    await chooseStockFile(page, `Name,Length (m)\n${rows.join('\n')}`);
    await expect(getText(page, /^Drum 0$/)).toBeVisible();
    expect(await page.getByText(/^Drum \d+$/).count()).toBeLessThan(50);
  });
});
