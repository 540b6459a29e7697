import { screen } from 'expo-router/testing-library';

import { createMemoryFile } from '@test/memory-file-service';
import { renderApp } from '@test/render-app';
import { pressAsyncButton, pressButton, setFilter } from '@test/screen-actions';
import { getButton } from '@test/screen-queries';
import { listAllReels } from '@test/spreadsheets';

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

describe('a free user with the demo data', () => {
  function renderDemo(url) {
    return renderApp({ url, plan: 'free', seed: 'demo' });
  }

  /** Returns the lines of the shared file, without its header. */
  function readSharedLines(files) {
    return Buffer.from(files.sharedFiles[0].bytes).toString().trim().split('\r\n').slice(1);
  }

  test('exports every movement', async () => {
    const { files } = await renderDemo('/spreadsheets');
    await pressButton('Export movements');
    expect(readSharedLines(files)).toHaveLength(100);
  });

  test('exports usage for the dates in the link', async () => {
    await renderDemo(`/spreadsheets?from=${Date.UTC(2020, 0, 1, 5)}&to=${Date.UTC(2020, 1, 1, 5)}`);
    expect(getButton('Dates: January 2020')).toBeOnTheScreen();
    await pressButton('Export usage');
    expect(screen.getByText(/No cable was used on these dates/)).toBeOnTheScreen();
  });

  test('exports the usage of one job from Jobs', async () => {
    const { files } = await renderDemo('/jobs');
    await pressButton('Export CSV');
    await setFilter('Job', 'Pump house');
    await pressButton('Export usage');
    const jobs = readSharedLines(files).map((line) => line.split(',')[0]);
    expect(new Set(jobs)).toEqual(new Set(['Pump house']));
  });
});
