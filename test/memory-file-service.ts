import type { FileService, FileStore, ReadableFile } from '@/utils/files/file-service';

export function createMemoryFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export interface MemoryFileService extends FileService {
  /** Every file by URI. Add an entry to provide a source for `copyFrom`. */
  bytesByUri: Map<string, Uint8Array>;
  sharedFiles: { name: string; bytes: Uint8Array }[];
  /** The result of the next `pickFile`. */
  fileToPick: ReadableFile | null;
}

export function createMemoryFileService(): MemoryFileService {
  const bytesByUri = new Map<string, Uint8Array>();

  function getBytes(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`File ${uri} does not exist`);
    return bytes;
  }

  function createStore(directoryName: string): FileStore {
    const prefix = `memory://${directoryName}/`;
    return {
      list: async () =>
        [...bytesByUri.keys()]
          .filter((uri) => uri.startsWith(prefix))
          .map((uri) => uri.slice(prefix.length)),
      open: async (name) => createMemoryFile(name, getBytes(prefix + name)),
      async create(name) {
        const chunks: Uint8Array[] = [];
        bytesByUri.set(prefix + name, new Uint8Array());
        return {
          write: async (chunk) => void chunks.push(Uint8Array.from(chunk)),
          close: async () =>
            void bytesByUri.set(prefix + name, new Uint8Array(Buffer.concat(chunks))),
        };
      },
      copyFrom: async (sourceUri, name) => void bytesByUri.set(prefix + name, getBytes(sourceUri)),
      remove: async (name) => void bytesByUri.delete(prefix + name),
      getUri: (name) => prefix + name,
    };
  }

  const service: MemoryFileService = {
    bytesByUri,
    sharedFiles: [],
    fileToPick: null,
    photos: createStore('photos'),
    snapshots: createStore('snapshots'),
    exports: createStore('exports'),
    canSaveToDirectory: false,
    async shareExport(name, { onSent }) {
      service.sharedFiles.push({ name, bytes: getBytes(service.exports.getUri(name)) });
      await onSent?.();
    },
    async pickFile(onPicked) {
      if (service.fileToPick) onPicked?.();
      return service.fileToPick;
    },
  };
  return service;
}
