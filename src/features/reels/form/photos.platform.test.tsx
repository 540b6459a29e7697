import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { screen, waitFor } from 'expo-router/testing-library';

import { createMemoryFileService } from '@test/memory-file-service';
import { createCodedError } from '@test/platform';
import { renderApp } from '@test/render-app';
import { fillFields, openPath, pressButton, waitForIdle } from '@test/screen-actions';
import { getButton } from '@test/screen-queries';

import { listRecentReels } from '../list/queries';
import { choosePhoto, takePhoto } from '../photos/pick-photo';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODED_URI = 'file:///cache/ImageManipulator/encoded.jpg';
const REEL_FIELDS = {
  Name: 'Reel A',
  'Core diameter': '400',
  'Outer diameter': '800',
  Width: '500',
  'Cable diameter': '20',
};

const image = { saveAsync: jest.fn(async () => ({ uri: ENCODED_URI })), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };

function createPickerResult(width, height) {
  return {
    canceled: false,
    assets: [{ uri: 'file:///cache/ImagePicker/raw.heic', width, height }],
  };
}

async function saveReel(database) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'I used cable' });
  return (await database.read(listRecentReels))[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %d x %d photo is resized with %j', async (width, height, expectedCalls) => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(width, height));
  await takePhoto();
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small library photo is still re-encoded as a JPEG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(800, 600));
  expect(await choosePhoto()).toEqual({ status: 'picked', uri: ENCODED_URI });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the library opens without a permission request', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await choosePhoto()).toEqual({ status: 'cancelled' });
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('denied storage access on Android 9 counts as denied', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(
    createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
  );
  expect(await takePhoto()).toEqual({ status: 'denied' });
});

test('denied camera access shows the message, and the reel saves without a photo', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { database } = await renderApp({ url: '/reels/new' });
  await fillFields(REEL_FIELDS);
  await pressButton('Take photo');
  expect(await screen.findByText('Photo access denied — enable in system settings')).toBeTruthy();
  expect(await saveReel(database)).toMatchObject({ name: 'Reel A', photoFileName: null });
});

test('the form and its photo come back after Android ends the app behind the camera', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  const { database } = await renderApp({ url: '/reels/new' });
  await fillFields(REEL_FIELDS);
  await pressButton('Take photo');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult(4032, 3024));
  const files = createMemoryFileService();
  files.bytesByUri.set(ENCODED_URI, Uint8Array.of(1, 2, 3));
  await renderApp({ url: '/', database, files });
  const reel = await saveReel(database);
  expect(reel).toMatchObject({ name: 'Reel A', currentLengthMm: 471_000 });
  expect(await files.photos.list()).toEqual([reel.photoFileName]);
});

test('a cancelled camera shows no error, and the reel saves without a photo', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  const { database } = await renderApp({ url: '/reels/new' });
  await fillFields(REEL_FIELDS);
  await pressButton('Take photo');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await saveReel(database)).toMatchObject({ name: 'Reel A', photoFileName: null });
});

test('a photo is an element for screen readers', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(800, 600));
  await renderApp({ url: '/reels/new' });
  await pressButton('Take photo');
  expect(screen.UNSAFE_getByType(Image).props.accessible).toBe(true);
});

describe('Save, pressed while a photo is being prepared,', () => {
  let database, encoding;

  async function finishEncoding() {
    encoding.resolve({ uri: ENCODED_URI });
    await waitForIdle();
  }

  beforeEach(async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult(4032, 3024));
    image.saveAsync.mockReturnValueOnce(
      new Promise((resolve, reject) => (encoding = { resolve, reject })),
    );
    const files = createMemoryFileService();
    files.bytesByUri.set(ENCODED_URI, Uint8Array.of(1, 2, 3));
    ({ database } = await renderApp({ files }));
    await openPath('/reels/new');
    await fillFields(REEL_FIELDS);
    await pressButton('Take photo');
    await pressButton('Save');
  });

  test('waits and saves the reel with the photo', async () => {
    expect(getButton('Save')).toBeBusy();
    await finishEncoding();
    expect(await database.read(listRecentReels)).toMatchObject([
      { photoFileName: expect.any(String) },
    ]);
  });

  test('includes the input that is typed during the wait', async () => {
    await fillFields({ Name: 'Reel B' });
    await finishEncoding();
    expect(await database.read(listRecentReels)).toMatchObject([{ name: 'Reel B' }]);
  });

  test('saves nothing when the form is discarded during the wait', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    await finishEncoding();
    expect(await database.read(listRecentReels)).toEqual([]);
  });

  test('keeps the form open when the photo fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    encoding.reject(new Error('ENOSPC'));
    await waitForIdle();
    expect(screen.getAllByText(/^The photo could not be added/)).not.toHaveLength(0);
    expect(getButton('Save')).toBeEnabled();
    expect(await database.read(listRecentReels)).toEqual([]);
  });
});
