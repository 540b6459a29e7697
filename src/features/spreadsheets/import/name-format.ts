import type { TFunction } from 'i18next';

import { shortenCellText } from '@/utils/spreadsheet/messages';

import { listLayouts, type ReadOptions } from '../read/read-options';
import type { StockFile, StockLayout, StockSheet } from '../read/read-stock-file';

const MAX_LISTED_NAME_COUNT = 12;

/** Joins the distinct `names`, up to `maxCount` of them. */
export function formatNames(names: string[], maxCount = MAX_LISTED_NAME_COUNT): string {
  const distinctNames = [...new Set(names)];
  const list = distinctNames.slice(0, maxCount).map(shortenCellText).join(', ');
  return distinctNames.length > maxCount ? `${list}, …` : list;
}

/** Adds the first line when the sheet is one of several tables in its worksheet. */
export function formatSheetName(sheet: StockSheet, file: StockFile, t: TFunction): string {
  const name = sheet.worksheetName ?? file.name;
  const hasSibling = file.sheets.some(
    (other) => other !== sheet && other.worksheetName === sheet.worksheetName,
  );
  const line = sheet.rows[0]?.line ?? 1;
  return hasSibling ? t('spreadsheets.preview.tableFromLine', { name, line }) : name;
}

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
