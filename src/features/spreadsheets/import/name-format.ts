import type { TFunction } from 'i18next';

import { formatNames, formatSheetName } from '@/utils/spreadsheet/messages';

import { listLayouts, type ReadOptions } from '../read/read-options';
import type { StockFile, StockLayout } from '../read/read-stock-file';

/** Names the selected sheets of `layout`. Returns `''` when no other layout is selected. */
export function formatLayoutName(
  layout: StockLayout,
  { file, options }: { file: StockFile; options: ReadOptions },
  t: TFunction,
): string {
  if (listLayouts(options).length === 1) return '';
  const sheets = options.sheets.filter((sheet) => sheet.layout === layout);
  return formatNames(sheets.map((sheet) => formatSheetName(sheet, file, t)));
}
