import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { hasErrorCode } from '@/utils/error-code';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

/** Re-encodes the picked image as a JPEG, which also drops its GPS tags. */
async function convertPickerResult({ assets }: ImagePickerResult): Promise<PickResult> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    context.resize(
      asset.width >= asset.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { status: 'picked', uri };
}

export async function takePhoto(): Promise<PickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return await convertPickerResult(await launchCameraAsync({ mediaTypes: 'images' }));
  } catch (error) {
    // On Android 9 and older the camera also requests storage access, and rejects without it.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw error;
  }
}

/** The system photo picker needs no permission. */
export async function choosePhoto(): Promise<PickResult> {
  return convertPickerResult(await launchImageLibraryAsync({ mediaTypes: 'images' }));
}

/** Returns the photo that was picked while Android had ended the app's process. */
export async function recoverPendingPhoto(): Promise<PickResult> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? convertPickerResult(result) : { status: 'cancelled' };
}
