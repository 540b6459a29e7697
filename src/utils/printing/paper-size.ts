/** In whole points, which is what expo-print takes on Android. */
export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

const A4: PaperSize = { widthPt: 595, heightPt: 842 };
const LETTER: PaperSize = { widthPt: 612, heightPt: 792 };
const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/i;

/** `languageTag` ends with the device's region, if it has one. */
export function getPaperSize(languageTag: string): PaperSize {
  return LETTER_REGION_PATTERN.test(languageTag) ? LETTER : A4;
}
