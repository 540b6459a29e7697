import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { waitForTimeout, yieldToEventLoop } from '@/utils/delay';
import { hasErrorCode } from '@/utils/error-code';

import type { ReadableFile, ShareOptions } from './file-service';

/** The time that the iOS share sheet needs to cover the screen. */
const PRESENTATION_MS = 1500;
const CHUNK_BYTES = 4 * 1024 * 1024;

export async function openShareSheet(
  uri: string,
  { mimeType, onSent }: ShareOptions,
): Promise<void> {
  if (Platform.OS === 'android') {
    await shareAsync(uri, { mimeType });
    await onSent?.();
    return;
  }
  // Unlike expo-sharing, `Share` reports a cancellation. Its promise never settles when the user
  // cancels inside the chosen app, so the caller waits only for the sheet to appear.
  const completion = Share.share({ url: uri }).then(async ({ action }) => {
    if (action === Share.sharedAction) await onSent?.();
  });
  await Promise.race([completion, waitForTimeout(PRESENTATION_MS)]);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** Copies `source` to a directory that the user picks. Android renames it if its name is taken. */
export async function saveToDirectory(
  source: ReadableFile,
  { mimeType, onSent }: ShareOptions,
): Promise<void> {
  const directory = await pickDirectory();
  if (!directory) return;
  const target = directory.createFile(source.name, mimeType);
  try {
    // `File.copy` deletes a target document before writing to it, and a `FileHandle` on a content
    // URI loses its descriptor to garbage collection.
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
      target.write(await source.read(offset, CHUNK_BYTES), { append: offset > 0 });
      await yieldToEventLoop();
    }
  } catch (error) {
    target.delete();
    throw error;
  }
  await onSent?.();
}
