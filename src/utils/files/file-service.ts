export interface ReadableFile {
  name: string;
  size: number;
  /** Returns up to `length` bytes, starting at `offset`. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface WritableFile {
  write: (chunk: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** One flat directory. Files are addressed by name, because the directory's URI can change. */
export interface FileStore {
  list: () => Promise<string[]>;
  /** Rejects when the file does not exist. */
  open: (name: string) => Promise<ReadableFile>;
  /** Creates an empty file, replacing any file of that name. */
  create: (name: string) => Promise<WritableFile>;
  copyFrom: (sourceUri: string, name: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  remove: (name: string) => Promise<void>;
  /** Returns a URI that is valid until the app exits. It must not be stored. */
  getUri: (name: string) => string;
}

export type ShareDestination = 'shareSheet' | 'directory';

export interface ShareOptions {
  mimeType: string;
  /** Defaults to `shareSheet`. `directory` requires `canSaveToDirectory`. */
  destination?: ShareDestination;
  /**
   * Called once the file is sent, which on iOS can be after `shareExport` resolves.
   * Android's share sheet does not report a cancellation, so closing it counts as sent.
   */
  onSent?: () => unknown;
}

/** The file access that an entry point provides. */
export interface FileService {
  photos: FileStore;
  /** Persistent storage for the data that a restore replaced. */
  snapshots: FileStore;
  /** Temporary storage for files that are about to be shared. */
  exports: FileStore;
  /** True on Android, where a share sheet may have no target that works offline. */
  canSaveToDirectory: boolean;
  /** Opens the system share sheet or directory picker for a file in `exports`. */
  shareExport: (name: string, options: ShareOptions) => Promise<void>;
  /**
   * Opens the system document picker. Null when cancelled. The next pick invalidates the file.
   * `onPicked` is called before the file is copied, which takes seconds for a large one.
   */
  pickFile: (onPicked?: () => void) => Promise<ReadableFile | null>;
}

export async function writeFile(store: FileStore, name: string, bytes: Uint8Array): Promise<void> {
  const file = await store.create(name);
  try {
    await file.write(bytes);
  } finally {
    await file.close();
  }
}

/** Never rejects: the startup cleanup removes a file that remains. Null names are skipped. */
export async function removeFiles(store: FileStore, names: Iterable<string | null>): Promise<void> {
  for (const name of names) {
    if (name === null) continue;
    await store
      .remove(name)
      .catch((error: unknown) => console.warn(`Removing file ${name} failed`, error));
  }
}
