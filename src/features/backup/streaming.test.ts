import {
  createBackupBytes,
  createDevice,
  ignoreProgress,
  insertPhotoReel,
  stageBytes,
} from '@test/backup';
import { createMemoryFile } from '@test/memory-file-service';

import { openBackup } from './format/open-backup';
import { trackProgress } from './progress';
import { restoreBackup } from './restore-backup';

const CHUNK_BYTES = 256 * 1024;

afterEach(() => jest.restoreAllMocks());

async function createDeviceWithLargePhotos() {
  const device = await createDevice();
  for (const name of ['Reel A', 'Reel B', 'Reel C']) {
    await insertPhotoReel(device, name, new Uint8Array(3 * CHUNK_BYTES));
  }
  return device;
}

/** Records the most bytes that were read between two writes to `outputStore`. */
function monitorBuffering(outputStore) {
  let bufferedByteCount = 0;
  let maxByteCount = 0;
  const { create } = outputStore;
  outputStore.create = async (name) => {
    const file = await create(name);
    return { ...file, write: (chunk) => file.write(chunk).then(() => (bufferedByteCount = 0)) };
  };
  return {
    getMaxByteCount: () => maxByteCount,
    wrapInput: (file) => ({
      ...file,
      read(offset, length) {
        bufferedByteCount += length;
        maxByteCount = Math.max(maxByteCount, bufferedByteCount);
        return file.read(offset, length);
      },
    }),
  };
}

test('a backup writes each chunk of a photo before it reads the next', async () => {
  const device = await createDeviceWithLargePhotos();
  const monitor = monitorBuffering(device.files.exports);
  const { open } = device.files.photos;
  device.files.photos.open = (name) => open(name).then(monitor.wrapInput);

  await createBackupBytes(device);

  expect(monitor.getMaxByteCount()).toBe(CHUNK_BYTES);
});

test('a restore writes each chunk of a photo before it reads the next', async () => {
  const bytes = await createBackupBytes(await createDeviceWithLargePhotos());
  const { database, files } = await createDevice();
  const monitor = monitorBuffering(files.photos);
  const { photos } = await openBackup(monitor.wrapInput(createMemoryFile('backup.zip', bytes)));
  const backup = { ...(await stageBytes(bytes)), photos };

  await restoreBackup(database, files, backup, ignoreProgress);

  // The first chunk follows the reads that opened the archive.
  expect(monitor.getMaxByteCount()).toBeLessThan(2 * CHUNK_BYTES);
});

test('long work reports its progress and lets timers run', async () => {
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
  const events = [];
  const advanceProgress = trackProgress({ rowCount: 4, photoByteCount: 0 }, (fraction) =>
    events.push(fraction),
  );
  setTimeout(() => events.push('timer'), 0);
  getTime.mockReturnValue(100);

  await advanceProgress({ rowCount: 1 });

  expect(events).toEqual([0.25, 'timer']);
});
