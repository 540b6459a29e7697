// Runs on the in-memory native module that expo-file-system provides for jest-expo.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createCodedError, describeOnPlatform } from '@test/platform';

import { createDeviceFileService } from './device-file-service';
import { writeFile } from './file-service';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_URI = `${Paths.cache.uri}exports/a.zip`;

const files = createDeviceFileService();
const onSent = jest.fn();

async function shareBytes(destination, bytes = Uint8Array.of(1)) {
  await writeFile(files.exports, 'a.zip', bytes);
  await files.shareExport('a.zip', { mimeType: 'application/zip', destination, onSent });
}

function pickFile(name, bytes) {
  const source = new File(Paths.document, `source-${name}`);
  source.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: source.uri }] });
  return files.pickFile();
}

// Saving yields to the event loop between chunks.
beforeEach(() => jest.useRealTimers());

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('pickFile', () => {
  test('returns the contents under the original name', async () => {
    const file = await pickFile('stock.csv', [1, 2]);
    expect(file.name).toBe('stock.csv');
    expect([...(await file.read(0, file.size))]).toEqual([1, 2]);
  });

  test('leaves only the latest copy in the cache', async () => {
    await pickFile('first.zip', [1]);
    await pickFile('second.zip', [2, 3]);
    expect(Paths.cache.list().map(({ size }) => size)).toEqual([2]);
  });

  test('lets the picker copy the file only on iOS', async () => {
    await pickFile('stock.csv', [1]);
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
  });

  describeOnPlatform('android', 'with a document provider', () => {
    test('leaves the original file in place', async () => {
      await pickFile('stock.csv', [1]);
      expect(new File(Paths.document, 'source-stock.csv').exists).toBe(true);
    });

    test('reads a piped file, whose native copy is empty', async () => {
      jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => target.create());
      expect(await pickFile('stock.csv', [1, 2])).toMatchObject({ size: 2 });
    });
  });
});

describeOnPlatform('ios', 'the share sheet', () => {
  test('receives the file URI', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await shareBytes('shareSheet');
    expect(Share.share).toHaveBeenCalledWith({ url: EXPORT_URI });
  });
});

describeOnPlatform('android', 'the share sheet', () => {
  test('receives the file URI and the MIME type', async () => {
    await shareBytes('shareSheet');
    expect(shareAsync).toHaveBeenCalledWith(EXPORT_URI, { mimeType: 'application/zip' });
  });

  test('counts as sent when it closes', async () => {
    await shareBytes('shareSheet');
    expect(onSent).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', 'saving to a directory', () => {
  beforeEach(() => jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document));

  test('writes every chunk of a large file in order', async () => {
    const bytes = new Uint8Array(Buffer.alloc(9_000_000, 'abcdefg'));
    await shareBytes('directory', bytes);
    expect(Buffer.compare(await new File(Paths.document, 'a.zip').bytes(), bytes)).toBe(0);
  });

  test('does not count as sent when the picker is cancelled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));
    await shareBytes('directory');
    expect(onSent).not.toHaveBeenCalled();
  });

  test('leaves no partial file on a full disk', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(shareBytes('directory')).rejects.toThrow('ENOSPC');
    expect(Paths.document.list()).toEqual([]);
  });
});
