import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ReadableFile, WritableFile } from '@/utils/files/file-service';

import { BackupError } from '../backup-error';
import { type ChunkListener, concatenateChunks, readChunks } from './chunks';
import { assertArchiveSize } from './limits';

/** More entries require Zip64, which the reader does not implement. */
const MAX_ENTRY_COUNT = 0xffff;
/** Fixed, because zip cannot represent the date of a device whose clock has reset to 1970. */
const ENTRY_DATE = new Date(2000, 0, 1);

/** Await each call before making the next. */
export interface ZipWriter {
  addText: (name: string, text: string) => Promise<void>;
  /** Stores the file without compression, and passes each written chunk to `onChunk`. */
  addFile: (name: string, source: ReadableFile, onChunk: ChunkListener) => Promise<void>;
  finalizeArchive: () => Promise<void>;
}

export function createZipWriter(output: WritableFile, compressesText: boolean): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let entryCount = 0;
  let unpackedByteCount = 0;
  let writtenByteCount = 0;

  function startEntry(entry: ZipDeflate | ZipPassThrough, size: number): void {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new BackupError('tooLarge', `Entry count exceeds the limit of ${MAX_ENTRY_COUNT}`);
    }
    unpackedByteCount += size;
    assertArchiveSize(unpackedByteCount);
    entry.mtime = ENTRY_DATE;
    zip.add(entry);
  }

  async function flushChunks(): Promise<void> {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    writtenByteCount += bytes.length;
    assertArchiveSize(writtenByteCount);
    await output.write(bytes);
  }

  return {
    async addText(name, text) {
      const bytes = strToU8(text);
      const entry = compressesText ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
      startEntry(entry, bytes.length);
      entry.push(bytes, true);
      await flushChunks();
    },
    async addFile(name, source, onChunk) {
      const entry = new ZipPassThrough(name);
      startEntry(entry, source.size);
      await readChunks(source, { start: 0, end: source.size }, async (chunk) => {
        entry.push(chunk);
        await flushChunks();
        await onChunk(chunk);
      });
      entry.push(new Uint8Array(), true);
    },
    async finalizeArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
