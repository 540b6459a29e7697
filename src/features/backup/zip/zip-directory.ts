// Locates entries through the central directory. fflate's streaming `Unzip` scans for signatures
// instead, and so ends a stored entry early when its bytes contain one.
import { strFromU8 } from 'fflate';

import type { ReadableFile } from '@/utils/files/file-service';

import { BackupError } from '../backup-error';

/** The signature, fixed size and field offsets of each zip record. */
const LOCAL_HEADER = { signature: 'PK\x03\x04', size: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 'PK\x01\x02',
  size: 46,
  compressionMethod: 10,
  crc: 16,
  packedSize: 20,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = { signature: 'PK\x05\x06', size: 22, directorySize: 12, directoryOffset: 16 };

const SIGNATURE_LENGTH = 4;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc: number;
  packedSize: number;
  /** The declared unpacked size. */
  size: number;
  headerOffset: number;
}

async function readView(file: ReadableFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Decodes up to `length` bytes as Latin-1. Every name in a backup is ASCII. */
function decodeText(view: DataView, offset: number, length: number): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  return strFromU8(bytes.subarray(offset, offset + length), true);
}

function hasRecord(
  view: DataView,
  offset: number,
  { signature, size }: { signature: string; size: number },
): boolean {
  return (
    offset + size <= view.byteLength && decodeText(view, offset, SIGNATURE_LENGTH) === signature
  );
}

function parseDirectory(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  const getUint16 = (fieldOffset: number): number =>
    directory.getUint16(offset + fieldOffset, true);
  const getUint32 = (fieldOffset: number): number =>
    directory.getUint32(offset + fieldOffset, true);

  while (offset < directory.byteLength) {
    if (!hasRecord(directory, offset, DIRECTORY_HEADER)) {
      throw new BackupError('corrupt', `Central directory has no header at offset ${offset}`);
    }
    const nameLength = getUint16(DIRECTORY_HEADER.nameLength);
    entries.push({
      name: decodeText(directory, offset + DIRECTORY_HEADER.size, nameLength),
      compressionMethod: getUint16(DIRECTORY_HEADER.compressionMethod),
      crc: getUint32(DIRECTORY_HEADER.crc),
      packedSize: getUint32(DIRECTORY_HEADER.packedSize),
      size: getUint32(DIRECTORY_HEADER.unpackedSize),
      headerOffset: getUint32(DIRECTORY_HEADER.headerOffset),
    });
    offset +=
      DIRECTORY_HEADER.size +
      nameLength +
      getUint16(DIRECTORY_HEADER.extraLength) +
      getUint16(DIRECTORY_HEADER.commentLength);
  }
  return entries;
}

/** Returns null when the file has no end record: it is truncated, or not a zip archive. */
export async function readZipDirectory(file: ReadableFile): Promise<ZipEntry[] | null> {
  const tailOffset = Math.max(0, file.size - END_RECORD.size - MAX_COMMENT_LENGTH);
  const tail = await readView(file, tailOffset, file.size - tailOffset);

  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset -= 1) {
    const directorySize = tail.getUint32(offset + END_RECORD.directorySize, true);
    const directoryOffset = tail.getUint32(offset + END_RECORD.directoryOffset, true);
    // This excludes a signature that is part of an entry's data.
    const followsDirectory = directoryOffset + directorySize === tailOffset + offset;
    if (!followsDirectory || !hasRecord(tail, offset, END_RECORD)) continue;
    if (directorySize > MAX_DIRECTORY_BYTES) {
      throw new BackupError('foreign', `Central directory has ${directorySize} bytes`);
    }
    return parseDirectory(await readView(file, directoryOffset, directorySize));
  }
  return null;
}

export async function findDataRange(
  file: ReadableFile,
  entry: ZipEntry,
): Promise<{ start: number; end: number }> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.size);
  if (!hasRecord(header, 0, LOCAL_HEADER)) {
    throw new BackupError('corrupt', `Entry "${entry.name}" has no local header`);
  }
  const start =
    entry.headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const end = start + entry.packedSize;
  if (end > file.size) {
    throw new BackupError('corrupt', `Entry "${entry.name}" ends at ${end}, beyond the file`);
  }
  return { start, end };
}

/** True when the available bytes of `file` match a local header for the entry `name`. */
export async function startsWithEntry(file: ReadableFile, name: string): Promise<boolean> {
  const header = await readView(file, 0, LOCAL_HEADER.size + name.length);
  return (
    LOCAL_HEADER.signature.startsWith(decodeText(header, 0, SIGNATURE_LENGTH)) &&
    name.startsWith(decodeText(header, LOCAL_HEADER.size, name.length))
  );
}
