import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { yieldToEventLoop } from '@/utils/delay';
import { useFileService } from '@/utils/files/file-service-context';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { createId } from '@/utils/ids';

import { readStockFile, type StockFile } from '../read/read-stock-file';
import { ImportFileError } from '../read/table';
import { formatFileError } from './error-messages';

export type StockFileState =
  | { status: 'idle' | 'reading' }
  | { status: 'failed'; message: string }
  | { status: 'loaded'; file: StockFile; fileId: string };

/** Picks and reads a file. Cancelling the picker keeps the current state. */
export function useStockFile(): { state: StockFileState; chooseFile: () => Promise<void> } {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const files = useFileService();
  const [state, setState] = useState<StockFileState>({ status: 'idle' });
  // The document picker rejects a second call while it is open.
  const isChoosingRef = useRef(false);

  async function chooseFile(): Promise<void> {
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      setState({ status: 'reading' });
      await yieldToEventLoop();
      setState({ status: 'loaded', file: await readStockFile(pickedFile), fileId: createId() });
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

  return { state, chooseFile };
}
