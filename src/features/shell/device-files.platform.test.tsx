// The whole app on the device's file service, with expo-file-system's in-memory native module.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { useEffect } from 'react';
import { Share } from 'react-native';

import { openDatabase } from '@/utils/database/database';
import { createDeviceFileService } from '@/utils/files/device-file-service';
import { devicePrintService } from '@/utils/printing/device-print-service';
import { createTestDatabase } from '@test/database';
import { createCodedError, describeOnPlatform } from '@test/platform';
import { insertReelA } from '@test/reels';
import { renderApp } from '@test/render-app';
import { getField, openPath, pressButton, pressKeys, waitForIdle } from '@test/screen-actions';
import { expectAlert, expectLength, getButton, queryButtons } from '@test/screen-queries';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFileService();
let wakeLockCount = 0;

useKeepAwake.mockImplementation(function useCountedWakeLock() {
  useEffect(() => {
    wakeLockCount += 1;
    return () => void (wakeLockCount -= 1);
  }, []);
});

async function renderWithReel(url) {
  const database = await createTestDatabase();
  await insertReelA(database);
  await renderApp({ url, database, files });
}

function simulateFullDisk(methodName) {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(File.prototype, methodName).mockImplementationOnce(() => {
    throw new Error('ENOSPC (No space left on device)');
  });
}

function expectNoBackupRecorded() {
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Backup made/)).toBeNull();
  expect(getButton('Back up')).toBeEnabled();
}

beforeEach(() => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('a shared backup is recorded', async () => {
  await renderWithReel('/backup');
  await pressButton('Back up');
  expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
});

test('the screen stays awake only while a backup runs', async () => {
  await renderWithReel('/backup');
  const { create } = files.exports;
  let resumeBackup;
  jest
    .spyOn(files.exports, 'create')
    .mockImplementationOnce(
      (name) => new Promise((resolve) => (resumeBackup = () => resolve(create(name)))),
    );

  await pressButton('Back up');
  expect(wakeLockCount).toBe(1);

  resumeBackup();
  await waitForIdle();
  expect(wakeLockCount).toBe(0);
});

test.each([
  ['/backup', 'Restore from a file'],
  ['/import', 'Choose a file'],
])('a cancelled document picker leaves %s ready, without an error', async (url, buttonName) => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await renderWithReel(url);
  await pressButton(buttonName);
  expect(getButton(buttonName)).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describeOnPlatform('ios', 'the share sheet', () => {
  test('replaces Save to folder', async () => {
    await renderWithReel('/backup');
    expect(queryButtons(/^Save to folder/)).toEqual([]);
  });

  test('records no backup when it is cancelled', async () => {
    Share.share.mockResolvedValue({ action: Share.dismissedAction });
    await renderWithReel('/backup');
    await pressButton('Back up');
    expectNoBackupRecorded();
  });

  test('does not block the screen when it never reports', async () => {
    Share.share.mockReturnValue(new Promise(() => undefined));
    await renderWithReel('/backup');
    await pressButton('Back up');
    await waitForIdle();
    expectNoBackupRecorded();
  });

  test('records a backup that is sent after the screen was released', async () => {
    let resolveShare;
    Share.share.mockReturnValue(new Promise((resolve) => (resolveShare = resolve)));
    await renderWithReel('/backup');
    await pressButton('Back up');
    await waitForIdle();

    resolveShare({ action: Share.sharedAction });
    await waitForIdle();

    expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
    expect(screen.getByText(/^Backup made/)).toBeOnTheScreen();
  });
});

describeOnPlatform('android', 'Save to folder', () => {
  const directory = new Directory(Paths.document, 'picked');

  beforeEach(() => {
    directory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  test('writes a backup that can be restored', async () => {
    await renderWithReel('/backup');
    await pressButton(/^Save to folder/);
    expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();

    const [{ name, uri }] = directory.list();
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri }] });
    await pressButton('Restore from a file');
    await pressButton('Confirm');
    expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  });

  test('writes a CSV export', async () => {
    await renderWithReel('/spreadsheets');
    await pressButton('Save to folder, Reels');
    expect(await directory.list()[0].text()).toContain('Reel A');
    expect(screen.getByText('Saved to the folder')).toBeOnTheScreen();
  });

  test('records no backup when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));
    await renderWithReel('/backup');
    await pressButton(/^Save to folder/);
    expectNoBackupRecorded();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('records no backup when the directory is full', async () => {
    await renderWithReel('/backup');
    simulateFullDisk('write');
    await pressButton(/^Save to folder/);
    expectNoBackupRecorded();
    expectAlert(/^No backup was made.*free space/);
  });
});

describe('on a full disk', () => {
  test.each([
    ['Back up', '/backup', /^No backup was made.*free space/],
    ['Export reels', '/spreadsheets', 'Could not export, try again'],
  ])('"%s" reports its failure', async (buttonName, url, expectedMessage) => {
    await renderWithReel(url);
    simulateFullDisk('create');
    await pressButton(buttonName);
    expectAlert(expectedMessage);
  });

  test('the app starts, and a use keeps its input until there is space', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const seededDatabase = await createTestDatabase();
    const reel = await insertReelA(seededDatabase);
    let isFull = true;
    async function execute(sql, parameters) {
      if (isFull && /^(insert|update|delete)/i.test(sql)) throw new Error('SQLITE_FULL');
      return seededDatabase.connection.execute(sql, parameters);
    }
    await renderApp({ openDatabase: () => openDatabase({ execute }) });
    await openPath(`/reels/${reel.id}`);

    await pressButton('I used cable');
    await pressKeys('71');
    await pressButton('Confirm');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(getField('Length used')).toHaveDisplayValue('71');

    isFull = false;
    await pressButton('Confirm');
    expectLength('400.0 metres');
  });
});

describe('sharing the report of a reel', () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');

  async function shareReport() {
    const database = await createTestDatabase();
    const { id } = await insertReelA(database);
    const printing = { ...devicePrintService, readAsset: async () => new Uint8Array() };
    await renderApp({ url: `/reels/${id}`, database, files, printing });
    await pressButton('Share');
    await pressButton(/^Reel report/);
  }

  test('sends the printed PDF under the name of the reel, and leaves no copy', async () => {
    printedFile.write('%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
    await shareReport();
    const uri = shareAsync.mock.lastCall?.[0] ?? Share.share.mock.lastCall[0].url;
    expect(uri).toMatch(/cabletally-reel-1-Reel-A-2027-01-15\.pdf$/);
    expect([await new File(uri).text(), printedFile.exists]).toEqual(['%PDF', false]);
  });

  test('reports a failure to print', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    printToFileAsync.mockRejectedValue(new Error('ENOSPC (No space left on device)'));
    await shareReport();
    expectAlert('Could not make the PDF, try again');
  });
});
