import { getDocumentAsync } from 'expo-document-picker';

import {
  type FileService,
  type FileStore,
  type ReadableFile,
  writeFile,
} from '@/utils/files/file-service';

function createReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

interface BrowserFileStore extends FileStore {
  /** Makes the files of earlier sessions available to `getUri`, which is synchronous. */
  loadUris: () => Promise<void>;
}

/** A directory in the origin private file system, which survives a reload. */
function createBrowserFileStore(directoryName: string): BrowserFileStore {
  const urisByName = new Map<string, string>();

  async function getDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  async function getFile(name: string): Promise<File> {
    const handle = await (await getDirectory()).getFileHandle(name);
    return handle.getFile();
  }

  async function loadUri(name: string): Promise<void> {
    urisByName.set(name, URL.createObjectURL(await getFile(name)));
  }

  const store: BrowserFileStore = {
    list: async () => Array.fromAsync((await getDirectory()).keys()),
    open: async (name) => createReadableFile(await getFile(name)),
    async create(name) {
      const handle = await (await getDirectory()).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      return {
        write: (chunk) => stream.write(chunk as Uint8Array<ArrayBuffer>),
        close: () => stream.close().then(() => loadUri(name)),
      };
    },
    async copyFrom(sourceUri, name) {
      const response = await fetch(sourceUri);
      await writeFile(store, name, new Uint8Array(await response.arrayBuffer()));
    },
    async remove(name) {
      try {
        await (await getDirectory()).removeEntry(name);
      } catch (error) {
        if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
      }
    },
    getUri: (name) => urisByName.get(name) ?? 'about:invalid',
    async loadUris() {
      await Promise.all((await store.list()).map(loadUri));
    },
  };
  return store;
}

/** Stands in for expo-file-system and expo-sharing. Sharing or saving a file downloads it. */
export function createBrowserFileService(): FileService & { photos: BrowserFileStore } {
  const exportStore = createBrowserFileStore('exports');
  return {
    photos: createBrowserFileStore('photos'),
    snapshots: createBrowserFileStore('snapshots'),
    exports: exportStore,
    canSaveToDirectory: true,
    async shareExport(name, { onSent }) {
      const link = document.createElement('a');
      link.href = exportStore.getUri(name);
      link.download = name;
      link.click();
      await onSent?.();
    },
    async pickFile(onPicked) {
      const result = await getDocumentAsync({ base64: false });
      const file = result.assets?.[0]?.file;
      if (!file) return null;
      onPicked?.();
      return createReadableFile(file);
    },
  };
}
