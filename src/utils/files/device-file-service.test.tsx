// Runs on the in-memory native module that expo-file-system provides for jest-expo.
import { File, Paths } from 'expo-file-system';

import { createDeviceFileService } from './device-file-service';
import { writeFile } from './file-service';

const files = createDeviceFileService();

async function readAllBytes(file) {
  return [...(await file.read(0, file.size))];
}

function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file;
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

describe('a file store', () => {
  test('is empty before its directory exists', async () => {
    expect(await files.photos.list()).toEqual([]);
  });

  test('lists the names of its own files only', async () => {
    await writeFile(files.photos, 'a.jpg', Uint8Array.of(1));
    await writeFile(files.snapshots, 'b.zip', Uint8Array.of(2));
    expect(await files.photos.list()).toEqual(['a.jpg']);
  });

  test('appends chunks in order', async () => {
    const file = await files.photos.create('a.jpg');
    await file.write(Uint8Array.of(1, 2));
    await file.write(Uint8Array.of(3));
    await file.close();
    expect(await readAllBytes(await files.photos.open('a.jpg'))).toEqual([1, 2, 3]);
  });

  test('truncates a file that it replaces', async () => {
    await writeFile(files.photos, 'a.jpg', Uint8Array.of(1, 2, 3));
    await writeFile(files.photos, 'a.jpg', Uint8Array.of(9));
    expect(await readAllBytes(await files.photos.open('a.jpg'))).toEqual([9]);
  });

  test.each([
    [1, 2, [2, 3]],
    [2, 10, [3, 4]],
    [4, 1, []],
    [9, 1, []],
  ])('reads offset %i and length %i of four bytes as %j', async (offset, length, expected) => {
    await writeFile(files.photos, 'a.jpg', Uint8Array.of(1, 2, 3, 4));
    const file = await files.photos.open('a.jpg');
    expect([...(await file.read(offset, length))]).toEqual(expected);
  });

  test('rejects when opening a missing file', async () => {
    await expect(files.photos.open('a.jpg')).rejects.toThrow('File "a.jpg" does not exist');
  });

  test('keeps a copy after its source is deleted', async () => {
    const source = createCacheFile('camera.jpg', [7]);
    await files.photos.copyFrom(source.uri, 'a.jpg');
    source.delete();
    expect(await readAllBytes(await files.photos.open('a.jpg'))).toEqual([7]);
  });

  test('rejects when the source of a copy is missing', async () => {
    const { uri } = new File(Paths.cache, 'missing.jpg');
    await expect(files.photos.copyFrom(uri, 'a.jpg')).rejects.toThrow('does not exist');
  });

  test('removes a file', async () => {
    await writeFile(files.photos, 'a.jpg', Uint8Array.of(1));
    await files.photos.remove('a.jpg');
    expect(await files.photos.list()).toEqual([]);
  });

  test('ignores the removal of a missing file', async () => {
    await expect(files.photos.remove('a.jpg')).resolves.toBeUndefined();
  });

  test('builds URIs from the current document directory', async () => {
    const documentSpy = jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/');
    const uri = files.photos.getUri('a.jpg');
    documentSpy.mockRestore();
    expect(uri).toBe('file:///moved/photos/a.jpg');
  });
});
