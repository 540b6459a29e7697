import type { ReadableFile } from '@/utils/files/file-service';

const CHUNK_BYTES = 256 * 1024;

export type ChunkListener = (chunk: Uint8Array) => Promise<void> | void;

/** Passes the bytes from `start` up to `end` to `onChunk`, holding one chunk at a time. */
export async function readChunks(
  file: ReadableFile,
  { start, end }: { start: number; end: number },
  onChunk: ChunkListener,
): Promise<void> {
  let offset = start;
  while (offset < end) {
    const chunk = await file.read(offset, Math.min(CHUNK_BYTES, end - offset));
    if (chunk.length === 0) throw new Error(`File "${file.name}" ends at ${offset}, before ${end}`);
    offset += chunk.length;
    await onChunk(chunk);
  }
}

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
