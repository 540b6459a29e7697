import { createWorkbook } from '../test/workbook';
import {
  confirmSheet,
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  reloadApp,
  test,
} from './support/app';
import { chooseBackup, downloadBackup } from './support/backup';
import { clearStorage } from './support/profile';
import {
  choosePhoto,
  createReelA,
  expectLength,
  getHistoryRows,
  recordUse,
  saveReelForm,
} from './support/reels';
import { chooseStockFile, downloadCsv } from './support/spreadsheets';

async function resetInstall(page) {
  const { origin } = new URL(page.url());
  await page.goto('/metadata.json');
  await clearStorage(page, origin);
}

async function addPhoto(page) {
  await pressButton(page, 'Edit');
  await choosePhoto(page);
  await saveReelForm(page);
}

function getPhoto(page) {
  return getButton(page, 'Show the photo').locator('img');
}

function readDisplayedPhoto(page) {
  return getPhoto(page).evaluate(async ({ src }) => (await (await fetch(src)).bytes()).join());
}

async function restoreBackup(page, backup) {
  await chooseBackup(page, backup);
  await confirmSheet(page);
  await expect(getText(page, 'Backup restored.')).toBeVisible();
}

test('a photo survives a reload', async ({ page }) => {
  await createReelA(page);
  await addPhoto(page);
  await reloadApp(page);
  await expect(getPhoto(page)).toHaveJSProperty('naturalWidth', 1024);
});

test('a backup restored into an empty install gives the same reel and photo', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  const reelPath = new URL(page.url()).pathname;
  await addPhoto(page);
  const expectedPhoto = await readDisplayedPhoto(page);
  await openApp(page, '/backup');
  const backup = await downloadBackup(page);
  await resetInstall(page);
  await openApp(page, '/backup');
  await expect(getText(page, '0 reels')).toBeVisible();

  await restoreBackup(page, backup);

  await openApp(page, reelPath);
  await expectLength(page, '400.0 metres');
  await expect(getHistoryRows(page)).toHaveCount(2);
  expect(await readDisplayedPhoto(page)).toBe(expectedPhoto);
});

test('a restore can be taken back after a reload', async ({ page }) => {
  await openApp(page, '/backup');
  const emptyBackup = await downloadBackup(page);
  await openApp(page, '/backup?seed=demo');
  await restoreBackup(page, emptyBackup);
  await openApp(page, '/backup');

  await pressButton(page, 'Take back the restore');
  await confirmSheet(page);

  await expect(getText(page, '12 reels')).toBeVisible();
});

test('a downloaded export, picked again, changes nothing', async ({ page }) => {
  await openApp(page, '/spreadsheets?seed=demo&plan=premium');
  const csv = await downloadCsv(page, 'Export reels');
  await pressButton(page, 'Import reels');
  await chooseStockFile(page, csv);
  await expect(getText(page, 'Your reels already match this file.')).toBeVisible();
});

test('a picked workbook adds its reel', async ({ page }) => {
  const workbook = createWorkbook({
    Van: [
      ['Name', 'Length (m)'],
      ['Riser', 7.5],
    ],
  });
  await openApp(page, '/import?plan=premium');
  await chooseStockFile(page, workbook, { fileName: 'stock.xlsx' });
  await pressButton(page, 'Confirm');
  await pressButton(page, 'See all reels');
  await expect(getButton(page, /^Riser, .*7\.5 m/)).toBeVisible();
});
