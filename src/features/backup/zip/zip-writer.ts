import { strToU8, Zip, ZipPassThrough } from 'fflate';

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
  /** Passes each written chunk to `onChunk`. */
  addFile: (name: string, source: ReadableFile, onChunk: ChunkListener) => Promise<void>;
  finalizeArchive: () => Promise<void>;
}

/** Stores entries without compression. Deflating in an interpreter triples the time of a backup. */
export function createZipWriter(output: WritableFile): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let entryCount = 0;
  let unpackedByteCount = 0;
  let writtenByteCount = 0;

  function startEntry(name: string, size: number): ZipPassThrough {
    entryCount += 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new BackupError('tooLarge', `Entry count exceeds the limit of ${MAX_ENTRY_COUNT}`);
    }
    unpackedByteCount += size;
    assertArchiveSize(unpackedByteCount);
    const entry = new ZipPassThrough(name);
    entry.mtime = ENTRY_DATE;
    zip.add(entry);
    return entry;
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
      startEntry(name, bytes.length).push(bytes, true);
      await flushChunks();
    },
    async addFile(name, source, onChunk) {
      const entry = startEntry(name, source.size);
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
