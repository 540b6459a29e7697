import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { ReadableFile } from '@/utils/files/file-service';

import { BackupError } from '../backup-error';
import { type ChunkListener, concatenateChunks, readChunks } from './chunks';
import { findDataRange, type ZipEntry } from './zip-directory';

const COMPRESSION_METHODS = { stored: 0, deflate: 8 };
/** DEFLATE expands about 1000 times at most, so one slice yields about 16 MB at most. */
const INFLATE_SLICE_BYTES = 16 * 1024;
/** A text entry is held in memory. */
const MAX_TEXT_BYTES = 32 * 1024 * 1024;

function createCorruptionError(entry: ZipEntry, problem: string): BackupError {
  return new BackupError('corrupt', `Entry "${entry.name}" ${problem}`);
}

function createInflater(entry: ZipEntry, onChunk: ChunkListener): ChunkListener {
  const pendingChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => pendingChunks.push(chunk));
  return async (packedChunk) => {
    for (let offset = 0; offset < packedChunk.length; offset += INFLATE_SLICE_BYTES) {
      try {
        inflate.push(packedChunk.subarray(offset, offset + INFLATE_SLICE_BYTES));
      } catch (error) {
        throw createCorruptionError(entry, `cannot be inflated: ${String(error)}`);
      }
      for (const chunk of pendingChunks.splice(0)) await onChunk(chunk);
    }
  };
}

function createDecoder(entry: ZipEntry, onChunk: ChunkListener): ChunkListener {
  switch (entry.compressionMethod) {
    case COMPRESSION_METHODS.stored:
      return onChunk;
    case COMPRESSION_METHODS.deflate:
      return createInflater(entry, onChunk);
    default:
      throw createCorruptionError(entry, `has compression method ${entry.compressionMethod}`);
  }
}

/** Streams an entry's unpacked bytes. Rejects when they differ from its declared size or CRC. */
export async function readEntry(
  file: ReadableFile,
  entry: ZipEntry,
  onChunk: ChunkListener,
): Promise<void> {
  // fflate exposes its CRC-32 only through the streams that write entries.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;

  const decodeChunk = createDecoder(entry, (chunk) => {
    if (checksum.size + chunk.length > entry.size) {
      throw createCorruptionError(entry, `exceeds its declared size of ${entry.size} bytes`);
    }
    checksum.push(chunk);
    return onChunk(chunk);
  });
  await readChunks(file, await findDataRange(file, entry), decodeChunk);

  checksum.push(new Uint8Array(), true);
  const unsignedCrc = checksum.crc >>> 0;
  if (checksum.size !== entry.size || unsignedCrc !== entry.crc) {
    throw createCorruptionError(entry, 'differs from its declared size or CRC');
  }
}

export async function readTextEntry(file: ReadableFile, entry: ZipEntry): Promise<string> {
  if (entry.size > MAX_TEXT_BYTES || entry.packedSize > MAX_TEXT_BYTES) {
    throw createCorruptionError(entry, `exceeds the text limit of ${MAX_TEXT_BYTES} bytes`);
  }
  const chunks: Uint8Array[] = [];
  await readEntry(file, entry, (chunk) => void chunks.push(chunk));
  return strFromU8(concatenateChunks(chunks));
}
