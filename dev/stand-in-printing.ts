import { Asset } from 'expo-asset';

import type { PrintService } from '@/utils/printing/print-service';

/**
 * Stands in for expo-print, which in a browser prints the app's own page. It returns the HTML that
 * a phone would turn into a PDF, and printing that file gives the same pages.
 */
export const standInPrinting: PrintService = {
  async readAsset(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    return new Uint8Array(await response.arrayBuffer());
  },
  printToFile(html) {
    const bytes = new TextEncoder().encode(html);
    return Promise.resolve({ bytes, extension: 'html', mimeType: 'text/html' });
  },
};
