import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  createPopulatedDevice,
  editArchive,
  editJsonEntry,
  getRejectionReason,
  MANIFEST_NAME,
} from '@test/backup';
import { createMemoryFile } from '@test/memory-file-service';

import { openBackup } from './open-backup';

const DIRECTORY_HEADER_SIZE = 46;
const UNPACKED_SIZE_OFFSET = 24;

let bytes;

beforeAll(async () => {
  bytes = await createBackupBytes(await createPopulatedDevice());
});

function declareEntrySize(archiveBytes, entryName, size) {
  const buffer = Buffer.from(archiveBytes);
  const headerOffset = buffer.lastIndexOf(entryName) - DIRECTORY_HEADER_SIZE;
  buffer.writeUInt32LE(size, headerOffset + UNPACKED_SIZE_OFFSET);
  return new Uint8Array(buffer);
}

/** Returns the manifest, the rows and the photos as one text. */
async function readContents(archiveBytes) {
  const { manifest, photos, readBatches } = await openBackup(
    createMemoryFile('backup.zip', archiveBytes),
  );
  const parts = [JSON.stringify(manifest)];
  for (const name of Object.keys(manifest.tables))
    await readBatches(name, ({ json }) => parts.push(json));
  for (const photo of photos) await photo.readChunks((chunk) => parts.push(chunk));
  return parts.join();
}

async function listTruncationReasons(archiveBytes) {
  const reasons = new Set();
  for (let length = 0; length < archiveBytes.length; length += 1) {
    reasons.add(await getRejectionReason(archiveBytes.subarray(0, length)));
  }
  return [...reasons];
}

test('a backup cut off at any length is reported as truncated', async () => {
  expect(await listTruncationReasons(bytes)).toEqual(['truncated']);
});

test('a complete archive inside a photo does not hide a truncation', async () => {
  const nestedBytes = await createBackupBytes(await createPopulatedDevice('Reel B', bytes));

  expect(await listTruncationReasons(nestedBytes)).toEqual(['truncated']);
});

test('a flipped byte at any offset is either rejected or has no effect on the contents', async () => {
  const outcomes = new Set();

  for (let offset = 0; offset < bytes.length; offset += 1) {
    const flippedBytes = bytes.with(offset, bytes[offset] ^ 0xff);
    outcomes.add(await readContents(flippedBytes).catch((error) => error.reason));
  }

  expect(outcomes).toEqual(
    new Set([await readContents(bytes), 'corrupt', 'truncated', 'tooLarge']),
  );
});

test.each([
  ['a text file', strToU8('Name,Length\nReel A,400\n')],
  ['another zip archive', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
  ['an empty zip archive', zipSync({})],
])('%s is reported as foreign', async (_, foreignBytes) => {
  expect(await getRejectionReason(foreignBytes)).toBe('foreign');
});

test.each(['formatVersion', 'schemaVersion'])(
  'a greater %s is reported as newer, whatever else the manifest holds',
  async (key) => {
    const newerBytes = zipSync({ [MANIFEST_NAME]: strToU8(JSON.stringify({ [key]: 999 })) });

    expect(await getRejectionReason(newerBytes)).toBe('newer');
  },
);

test.each(['photos/0.jpg', 'tables/movements/0.json'])(
  'a backup without %s is reported as corrupt',
  async (entryName) => {
    const editedBytes = editArchive(bytes, (entries) => delete entries[entryName]);

    expect(await getRejectionReason(editedBytes)).toBe('corrupt');
  },
);

test.each([
  ['lacks a table', (manifest) => delete manifest.tables.templates],
  ['lacks a column', (manifest) => manifest.tables.reels.columns.pop()],
  ['has an unknown column', (manifest) => (manifest.tables.reels.columns[1] = 'title')],
  ['has a wrong row count', (manifest) => (manifest.tables.movements.rowCount += 1)],
  ['has an invalid date', (manifest) => (manifest.createdAt = 9e15)],
])('a manifest that %s is reported as corrupt', async (_, editManifest) => {
  expect(await getRejectionReason(editJsonEntry(bytes, MANIFEST_NAME, editManifest))).toBe(
    'corrupt',
  );
});

test('an archive with two unpacked backups is reported as foreign', async () => {
  const entries = unzipSync(bytes);

  expect(await getRejectionReason(zipSync({ monday: entries, friday: entries }))).toBe('foreign');
});

test('a file over 2 GB is rejected without a read', async () => {
  const file = { name: 'backup.zip', size: 2_000_000_001, read: jest.fn() };

  await expect(openBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});

test('entries that declare over 2 GB in total are rejected on opening', async () => {
  const file = createMemoryFile(
    'backup.zip',
    declareEntrySize(bytes, 'photos/0.jpg', 2_000_000_000),
  );

  await expect(openBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('an entry yields no bytes beyond its declared size', async () => {
  const inflatedBytes = editArchive(bytes, (entries) => {
    entries['photos/0.jpg'] = new Uint8Array(5_000_000);
  });
  const file = createMemoryFile('backup.zip', declareEntrySize(inflatedBytes, 'photos/0.jpg', 100));
  const { photos } = await openBackup(file);
  const onChunk = jest.fn();

  await expect(photos[0].readChunks(onChunk)).rejects.toMatchObject({ reason: 'corrupt' });
  expect(onChunk).not.toHaveBeenCalled();
});

test('an entry shorter than its declared size is reported as corrupt', async () => {
  expect(await getRejectionReason(declareEntrySize(bytes, 'photos/0.jpg', 100))).toBe('corrupt');
});
