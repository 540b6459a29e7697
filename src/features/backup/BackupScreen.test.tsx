import { screen } from 'expo-router/testing-library';

import { waitForTimeout } from '@/utils/delay';
import {
  createBackupBytes,
  createDevice,
  createPopulatedDevice,
  editJsonEntry,
  MANIFEST_NAME,
  readUserData,
} from '@test/backup';
import { createDelivery } from '@test/delivery';
import { createMemoryFile } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';
import { doubleTapButton, pressButton, pressButtons } from '@test/screen-actions';
import { expectAlert, getButton, queryButtons } from '@test/screen-queries';

async function renderPopulatedApp(url = '/backup') {
  const device = await createPopulatedDevice();
  const file = createMemoryFile('backup.zip', await createBackupBytes(device));
  device.files.pickFile = () => waitForTimeout(10).then(() => file);
  return renderApp({ url, plan: 'free', ...device });
}

function simulateFullDisk(store) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  store.create = () => Promise.reject(new Error('No space left on device'));
}

test('a free user restores a picked file', async () => {
  await renderPopulatedApp();

  await pressButton('Restore from a file');
  await pressButton('Confirm');

  expect(await screen.findByText('Backup restored.')).toBeOnTheScreen();
});

test('Settings dates the restore of a device that has made no backup', async () => {
  const { files } = await renderApp({ url: '/settings' });
  files.fileToPick = createMemoryFile('backup.zip', await createBackupBytes(await createDevice()));

  await pressButtons(/^Backup/, 'Restore from a file', 'Confirm', 'Back');

  expect(screen.getByText(/^Last restore/)).toBeOnTheScreen();
});

test('a restore on a full disk says that nothing was changed', async () => {
  const { files } = await renderPopulatedApp();
  simulateFullDisk(files.photos);

  await pressButton('Restore from a file');
  await pressButton('Confirm');

  expect(await screen.findByText(/free space.*Nothing was changed/)).toBeOnTheScreen();
});

test('Back does not leave the screen while a backup runs', async () => {
  const { files } = await renderPopulatedApp('/settings');
  files.exports.create = () => new Promise(() => undefined);
  await pressButton(/^Backup/);
  await pressButton('Back up');
  await screen.findByRole('progressbar', { name: 'Backing up' });

  await pressButton('Back');

  expect(await screen.findByText('Wait until this has finished')).toBeOnTheScreen();
  expect(screen).toHavePathname('/backup');
});

test('an expired subscriber can back up, and Settings then shows the time', async () => {
  await renderApp({ url: '/settings', plan: 'expired', ...(await createPopulatedDevice()) });
  await pressButton(/^Backup/);

  await pressButton('Back up');
  await screen.findByText(/Backup made\./);
  await pressButton('Back');

  expect(getButton(/^Backup.*Jan 15 10:00/)).toBeOnTheScreen();
});

describe('with a backup of one reel, on a phone with four', () => {
  let device;
  let backupBytes;

  async function chooseBackup(bytes = backupBytes) {
    device.files.fileToPick = createMemoryFile('backup.zip', bytes);
    await pressButton('Restore from a file');
  }

  async function countReels() {
    return (await readUserData(device)).reels.length;
  }

  beforeEach(async () => {
    backupBytes = await createBackupBytes(await createPopulatedDevice());
    const { database } = await createDelivery();
    device = await renderApp({ url: '/backup', plan: 'free', database });
  });

  test('the preview shows what the file holds and what it replaces', async () => {
    await chooseBackup();

    expect(screen.getByLabelText(/^Backup of/)).toHaveTextContent(/1 reel/);
    expect(screen.getByLabelText(/^Replaces/)).toHaveTextContent(/4 reels/);
  });

  test('closing the preview changes nothing', async () => {
    await chooseBackup();

    await pressButton('Close');

    expect(await countReels()).toBe(4);
    expect(queryButtons('Take back the restore')).toHaveLength(0);
  });

  test.each(['Close', 'Confirm'])('%s removes the scratch database', async (buttonName) => {
    await chooseBackup();
    expect(device.scratchDatabase.connection).not.toBeNull();

    await pressButton(buttonName);

    expect(device.scratchDatabase.connection).toBeNull();
  });

  test('a restore can be taken back, and so can taking it back', async () => {
    await chooseBackup();
    await pressButton('Confirm');

    for (const expectedCount of [4, 1]) {
      await pressButton('Take back the restore');
      await pressButton('Confirm');
      expect(await countReels()).toBe(expectedCount);
    }
  });

  test('a double tap on Confirm restores once, so the replaced data is kept', async () => {
    await chooseBackup();

    await doubleTapButton('Confirm');
    await pressButton('Take back the restore');

    expect(screen.getByLabelText(/^Data replaced/)).toHaveTextContent(/4 reels/);
  });

  test.each([
    [/This backup is incomplete/, (bytes) => bytes.subarray(0, -1)],
    [/This backup is damaged/, (bytes) => bytes.with(100, bytes[100] ^ 0xff)],
    [/not a Cabletally backup/, () => Buffer.from('Name,Length\nReel A,400\n')],
    [
      /from a newer version/,
      (bytes) => editJsonEntry(bytes, MANIFEST_NAME, (manifest) => (manifest.formatVersion = 99)),
    ],
  ])('an unusable file gets the message %s and changes nothing', async (message, editBytes) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await chooseBackup(editBytes(backupBytes));

    expectAlert(message);
    expect(await countReels()).toBe(4);
  });
});
