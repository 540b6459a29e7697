import { createMemoryFile } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';
import { pressAsyncButton } from '@test/screen-actions';
import { listAllReels } from '@test/spreadsheets';
import { screen } from 'expo-router/testing-library';

async function openPreview() {
  const app = await renderApp({ url: '/import' });
  app.files.fileToPick = createMemoryFile('stock.csv', Buffer.from('Name,Length (m)\nCâble,5'));
  await pressAsyncButton('Choose a file');
  await screen.findByText('Câble');
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

test('a failed import keeps the preview for another try', async () => {
  const { database } = await openPreview();
  database.connection.failAfter(3);
  await pressAsyncButton('Confirm');
  await screen.findByText('Could not save, try again');
  await pressAsyncButton('Confirm');
  await screen.findByText('Import complete');
  expect(await listAllReels(database)).toMatchObject([{ name: 'Câble', currentLengthMm: 5000 }]);
});

test('a file that cannot be opened gets a message', async () => {
  const { files } = await renderApp({ url: '/import' });
  jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('Provider unavailable'));
  await pressAsyncButton('Choose a file');
  expect(await screen.findByText(/The file could not be opened/)).toBeOnTheScreen();
});

test('a failed export shows a toast', async () => {
  const { files } = await renderApp({ url: '/spreadsheets' });
  jest.spyOn(files.exports, 'create').mockRejectedValue(new Error('Disk full'));
  await pressAsyncButton('Export reels');
  expect(await screen.findByText('Could not export, try again')).toBeOnTheScreen();
});
