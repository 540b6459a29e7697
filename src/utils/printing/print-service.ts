import { createContext } from 'react';

import { useRequiredContext } from '@/utils/required-context';

import type { PaperSize } from './paper-size';

export interface PrintedFile {
  bytes: Uint8Array;
  extension: string;
  mimeType: string;
}

/** The printing that an entry point provides. */
export interface PrintService {
  /** Reads a bundled file. A page must embed it, because the printing web view opens no files. */
  readAsset: (assetId: number) => Promise<Uint8Array>;
  /** Prints without margins, so `html` must draw its own. */
  printToFile: (html: string, paper: PaperSize) => Promise<PrintedFile>;
}

export const PrintServiceContext = createContext<PrintService | null>(null);

export function usePrintService(): PrintService {
  return useRequiredContext(PrintServiceContext, 'PrintServiceContext');
}
