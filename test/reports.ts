import { readFileSync } from 'node:fs';

import { createFormatters } from '@/utils/i18n/format';
import { createI18n } from '@/utils/i18n/i18n';
import { getPaperSize } from '@/utils/printing/paper-size';

export function createRenderOptions(languageTag: string) {
  const locale = { language: 'en', languageTag, decimalMark: '.', groupSeparator: ',' } as const;
  return {
    t: createI18n('en').t,
    locale: { ...locale, ...createFormatters(locale) },
    paper: getPaperSize(languageTag),
    fonts: {
      regular: readFileSync('assets/fonts/Barlow-Medium.ttf'),
      bold: readFileSync('assets/fonts/Barlow-Bold.ttf'),
      number: readFileSync('assets/fonts/BarlowSemiCondensed-Bold.ttf'),
    },
  };
}

function joinParagraphs(html: string) {
  const texts = [...html.matchAll(/<p [^>]*>(.*?)<\/p>/gs)].map(([, text]) => text);
  return texts.join(' | ').replace(/\s/g, ' ');
}

/** Returns the text of a file that the printing stand-in made. */
export function readReportText({ bytes }: { bytes: Uint8Array }) {
  return joinParagraphs(Buffer.from(bytes).toString());
}

/** Returns the text of each table row that is no header. */
export function readReportRows({ bytes }: { bytes: Uint8Array }) {
  const rows =
    Buffer.from(bytes)
      .toString()
      .match(/<td.*?<\/tr>/gs) ?? [];
  return rows.map(joinParagraphs);
}
