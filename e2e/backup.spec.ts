import { strToU8, zipSync } from 'fflate';

import {
  confirmSheet,
  expect,
  fillFields,
  getButton,
  getText,
  openApp,
  pressButton,
  selectRadio,
  test,
} from './support/app';
import { chooseBackup, downloadBackup } from './support/backup';
import {
  choosePhoto,
  createReelA,
  expectAlert,
  expectLength,
  getHistoryRows,
  recordUse,
  saveReelForm,
} from './support/reels';

/** Deletes the database, the files and the subscription, as on a new phone. */
async function resetInstall(page) {
  const { origin } = new URL(page.url());
  await page.goto('/metadata.json');
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}

async function restoreBackup(page, backup) {
  await chooseBackup(page, backup);
  await confirmSheet(page);
  await expect(getText(page, 'Backup restored.')).toBeVisible();
}

async function readDisplayedPhoto(page) {
  const photo = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  const bytes = await photo.evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  return Buffer.from(bytes).toString('base64');
}

/** Returns a backup of one reel, and opens the backup screen of an install with the demo data. */
async function prepareRestoreOverDemo(page) {
  await createReelA(page);
  await openApp(page, '/backup');
  const backup = await downloadBackup(page);
  await resetInstall(page);
  await openApp(page, '/backup?seed=demo');
  return backup;
}

test('a backup restored into an empty install gives the same data and photo', async ({ page }) => {
  await createReelA(page);
  await recordUse(page, '71');
  await pressButton(page, 'Edit');
  await choosePhoto(page);
  await saveReelForm(page);
  const reelPath = new URL(page.url()).pathname;
  const expectedPhoto = await readDisplayedPhoto(page);
  await openApp(page, '/templates/new');
  await fillFields(page, {
    Name: 'Std 500',
    'Core diameter': '400',
    Width: '500',
    'Cable diameter': '20',
  });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
  await openApp(page, '/settings');
  await selectRadio(page, 'Theme', 'Dark');
  await pressButton(page, /^Backup/);
  const backup = await downloadBackup(page);
  await resetInstall(page);
  await openApp(page, '/backup');
  await expect(getText(page, '0 reels')).toBeVisible();

  await restoreBackup(page, backup);

  await openApp(page, reelPath);
  await expectLength(page, '400.0 metres');
  await expect(getHistoryRows(page)).toHaveCount(2);
  expect(await readDisplayedPhoto(page)).toBe(expectedPhoto);
  await openApp(page, '/templates');
  await expect(getText(page, 'Std 500')).toBeVisible();
  await openApp(page, '/settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('an expired subscriber can back up, and Settings then shows the time', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-08T14:20:00-05:00');
  await openApp(page, '/settings?plan=expired&seed=demo');
  await pressButton(page, /^Backup/);

  await downloadBackup(page);
  await expect(getText(page, 'Backup made.')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Backup.*8 Jan 14:20/)).toBeVisible();
});

test('the preview shows what the file holds and what it replaces', async ({ page }) => {
  await chooseBackup(page, await prepareRestoreOverDemo(page));

  await expect(page.getByRole('group', { name: /^Backup of/ })).toContainText('1 reel');
  await expect(page.getByRole('group', { name: /^Replaces/ })).toContainText('12 reels');
});

test('closing the preview changes nothing', async ({ page }) => {
  await chooseBackup(page, await prepareRestoreOverDemo(page));

  await confirmSheet(page, 'Close');

  await openApp(page, '/backup');
  await expect(getText(page, '12 reels')).toBeVisible();
  await expect(getButton(page, 'Take back the restore')).toBeHidden();
});

test('a restore can be taken back after a restart, and so can taking it back', async ({ page }) => {
  await restoreBackup(page, await prepareRestoreOverDemo(page));
  await openApp(page, '/backup');

  for (const expectedText of ['12 reels', '1 reel']) {
    await pressButton(page, 'Take back the restore');
    await confirmSheet(page);
    await expect(getText(page, expectedText)).toBeVisible();
  }
});

test('a double tap on Confirm restores once, so the replaced data is kept', async ({ page }) => {
  await chooseBackup(page, await prepareRestoreOverDemo(page));

  await getButton(page, 'Confirm').dblclick();
  await expect(getText(page, 'Backup restored.')).toBeVisible();
  await pressButton(page, 'Take back the restore');

  await expect(page.getByRole('group', { name: /^Data replaced/ })).toContainText('12 reels');
});

test('each kind of unusable file gets its own message and changes nothing', async ({ page }) => {
  const backup = await prepareRestoreOverDemo(page);
  const filesByMessage = {
    'This backup is incomplete': backup.subarray(0, -1),
    'This backup is damaged': backup.with(100, backup[100] ^ 0xff),
    'not a Cabletally backup': strToU8('Name,Length\nReel A,400\n'),
    'from a newer version': zipSync({ 'cabletally-backup.json': strToU8('{"formatVersion":99}') }),
  };

  for (const [message, bytes] of Object.entries(filesByMessage)) {
    await chooseBackup(page, Buffer.from(bytes));
    await expectAlert(page, message);
  }

  await openApp(page, '/backup');
  await expect(getText(page, '12 reels')).toBeVisible();
});
