import { createBackupBytes, createPopulatedDevice } from '@test/backup';
import { createMemoryFile } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';
import { screen } from 'expo-router/testing-library';

import { waitForTimeout } from '@/utils/delay';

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

test('a backup on a full disk says that no backup was made', async () => {
  const { files } = await renderPopulatedApp();
  simulateFullDisk(files.exports);

  await pressButton('Back up');

  expect(await screen.findByText(/^No backup was made.*free space/)).toBeOnTheScreen();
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
