import type { TFunction } from 'i18next';

import type { Formatters } from '@/utils/i18n/format';
import type { AppLocale } from '@/utils/i18n/locale';
import type { PaperSize } from '@/utils/printing/paper-size';

import type { Report } from '../report';
import { layOutBlock } from './blocks';
import { markup } from './html';
import { type Flow, paginateFlows } from './paginate';
import {
  createStyleSheet,
  type FontFiles,
  PAGE_HEADER_HEIGHT_PT,
  PAGE_MARGIN_PT,
} from './style-sheet';

interface RenderOptions {
  t: TFunction;
  locale: AppLocale & Formatters;
  paper: PaperSize;
  fonts: FontFiles;
}

/** Returns a self-contained HTML document with one `article` for each page. */
export async function renderReport(
  { kind, subject, blocks }: Report,
  { t, locale, paper, fonts }: RenderOptions,
): Promise<string> {
  const widthPt = paper.widthPt - 2 * PAGE_MARGIN_PT;
  const flows: Flow[] = [];
  for (const block of blocks) flows.push(await layOutBlock(block, widthPt));
  const pages = paginateFlows(flows, paper.heightPt - 2 * PAGE_MARGIN_PT - PAGE_HEADER_HEIGHT_PT);

  const title = [t(`reports.kinds.${kind}.title`), subject].filter(Boolean).join(' · ');
  const date = locale.formatFullDate(Date.now());
  const articles = pages.map((sections, index) => {
    const position = t('reports.page', { page: index + 1, pageCount: pages.length });
    const header = markup`<b>${t('common.appName')}</b><span>${title}</span>${date} · ${position}`;
    return markup`<article><header class="detail">${header}</header>${sections}</article>`;
  });
  return markup`<!DOCTYPE html>
<html lang="${locale.language}">
<head><meta charset="utf-8"><title>${title}</title><style>${createStyleSheet(paper, fonts)}</style></head>
<body>${articles}</body>
</html>`.source;
}
