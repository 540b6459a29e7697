import { BackupError } from '../backup-error';

/** Applies to the archive itself and to the sum of its unpacked entries. */
const MAX_ARCHIVE_BYTES = 2_000_000_000;

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new BackupError(
      'tooLarge',
      `${byteCount} bytes exceed the limit of ${MAX_ARCHIVE_BYTES}`,
    );
  }
}

export function sumSizes(items: readonly { size: number }[]): number {
  return items.reduce((total, { size }) => total + size, 0);
}
