import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintService } from './print-service';

export const devicePrintService: PrintService = {
  async readAsset(assetId) {
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error(`Asset ${assetId} has no local file`);
    return new File(localUri).bytes();
  },
  async printToFile(html, { widthPt: width, heightPt: height }) {
    // Without `textZoom`, Android scales the text by the system's font size.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    const file = new File(uri);
    try {
      return { bytes: await file.bytes(), extension: 'pdf', mimeType: 'application/pdf' };
    } finally {
      file.delete();
    }
  },
};
