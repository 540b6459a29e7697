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

export interface SharedFileType {
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
}

/** The file access that an entry point provides. */
export interface FileService {
  photos: FileStore;
  /** Persistent storage for the data that a restore replaced. */
  snapshots: FileStore;
  /** Temporary storage for files that are about to be shared. */
  exports: FileStore;
  /** Opens the system share sheet for a file in `exports`. */
  shareExport: (name: string, fileType: SharedFileType) => Promise<void>;
  /** Opens the system document picker. Null when cancelled. The next pick invalidates the file. */
  pickFile: () => Promise<ReadableFile | null>;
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
