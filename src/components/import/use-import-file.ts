import { useRef, useState } from 'react';

import { yieldToEventLoop } from '@/utils/delay';
import type { ReadableFile } from '@/utils/files/file-service';
import { useFileService } from '@/utils/files/file-service-context';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';
import { createId } from '@/utils/ids';
import { formatFileError } from '@/utils/spreadsheet/messages';
import { ImportFileError } from '@/utils/spreadsheet/table';

export type ImportFileState<Content> =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; message: string }
  | { status: 'loaded'; file: Content; fileId: string };

/** Picks a file and passes it to `readFile`. Cancelling the picker keeps the current state. */
export function useImportFile<Content>(readFile: (file: ReadableFile) => Promise<Content>): {
  state: ImportFileState<Content>;
  chooseFile: () => Promise<void>;
  /** Takes the content from another source. A null result keeps the current state. */
  loadContent: (readContent: () => Promise<Content | null>) => Promise<void>;
} {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const files = useFileService();
  const [state, setState] = useState<ImportFileState<Content>>({ status: 'idle' });
  // The document picker rejects a second call while it is open.
  const isChoosingRef = useRef(false);

  async function loadContent(readContent: () => Promise<Content | null>): Promise<void> {
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    try {
      const file = await readContent();
      if (file) setState({ status: 'loaded', file, fileId: createId() });
    } catch (error) {
      if (error instanceof ImportFileError) {
        setState({ status: 'failed', message: formatFileError(error, { t, formatNumber }) });
      } else {
        console.warn('Reading the import file failed', error);
        setState({ status: 'failed', message: t('spreadsheets.fileErrors.readFailed') });
      }
    } finally {
      isChoosingRef.current = false;
    }
  }

  async function readPickedFile(): Promise<Content | null> {
    const pickedFile = await files.pickFile(() => setState({ status: 'reading' }));
    if (!pickedFile) return null;
    await yieldToEventLoop();
    return readFile(pickedFile);
  }

  return { state, chooseFile: () => loadContent(readPickedFile), loadContent };
}
