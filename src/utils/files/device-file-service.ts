/* oxlint-disable typescript/require-await -- `async` turns the synchronous errors of expo-file-system into rejections. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { openShareSheet, saveToDirectory } from './device-sharing';
import type { FileService, FileStore, ReadableFile } from './file-service';

const PICKED_FILE_NAME = 'picked-file';

function createReadableFile(file: File, name: string): ReadableFile {
  if (!file.exists) throw new Error(`File "${name}" does not exist`);
  const { size } = file;
  return {
    name,
    size,
    async read(offset, length) {
      const byteCount = Math.min(length, size - offset);
      if (byteCount <= 0) return new Uint8Array();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
}

function createDeviceFileStore(root: 'document' | 'cache', directoryName: string): FileStore {
  const getDirectory = (): Directory => new Directory(Paths[root], directoryName);
  const getFile = (name: string): File => new File(getDirectory(), name);
  const ensureDirectory = (): void =>
    getDirectory().create({ intermediates: true, idempotent: true });

  return {
    async list() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    open: async (name) => createReadableFile(getFile(name), name),
    async create(name) {
      ensureDirectory();
      const file = getFile(name);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (chunk) => handle.writeBytes(chunk),
        close: async () => handle.close(),
      };
    },
    async copyFrom(sourceUri, name) {
      ensureDirectory();
      await new File(sourceUri).copy(getFile(name));
    },
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    getUri: (name) => getFile(name).uri,
  };
}

async function copyContentUri(source: File, target: File): Promise<void> {
  await source.copy(target, { overwrite: true });
  // `copy` transfers the descriptor's size, which is 0 when a provider streams through a pipe.
  if (target.size === 0) target.write(await source.bytes());
}

export function createDeviceFileService(): FileService {
  const isAndroid = Platform.OS === 'android';
  const exportStore = createDeviceFileStore('cache', 'exports');
  return {
    photos: createDeviceFileStore('document', 'photos'),
    snapshots: createDeviceFileStore('document', 'snapshots'),
    exports: exportStore,
    canSaveToDirectory: isAndroid,
    async shareExport(name, options) {
      if (options.destination === 'directory') {
        await saveToDirectory(await exportStore.open(name), options);
      } else {
        await openShareSheet(exportStore.getUri(name), options);
      }
    },
    async pickFile(onPicked) {
      // Android providers report inconsistent MIME types for CSV and zip, so none is filtered.
      // On Android the picker's own copy blocks the main thread, and Expo Go may not read it.
      const result = await getDocumentAsync({ copyToCacheDirectory: !isAndroid });
      const asset = result.assets?.[0];
      if (!asset) return null;
      onPicked?.();
      // The picker never deletes its copies. One fixed destination keeps only the latest.
      const pickedFile = new File(Paths.cache, PICKED_FILE_NAME);
      if (isAndroid) await copyContentUri(new File(asset.uri), pickedFile);
      else await new File(asset.uri).move(pickedFile, { overwrite: true });
      return createReadableFile(pickedFile, asset.name);
    },
  };
}
