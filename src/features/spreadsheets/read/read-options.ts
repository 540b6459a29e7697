import type { NumberAnswers } from '@/utils/spreadsheet/number-questions';
import type { LengthUnit } from '@/utils/units';

import { hasLengthSource, type StockColumns } from './fields';
import type { StockFile, StockLayout, StockSheet } from './read-stock-file';

/** The choices that the user can change in the preview. */
export interface ReadOptions extends NumberAnswers {
  sheets: StockSheet[];
  /** The user's columns, which replace a layout's matched ones. */
  columnsByLayout: ReadonlyMap<StockLayout, StockColumns>;
}

export function createReadOptions(file: StockFile, assumedUnit: LengthUnit): ReadOptions {
  return { sheets: file.defaultSheets, columnsByLayout: new Map(), assumedUnit, decimalMark: null };
}

export function getColumns(options: ReadOptions, layout: StockLayout): StockColumns {
  return options.columnsByLayout.get(layout) ?? layout.matchedColumns;
}

export function listLayouts({ sheets }: ReadOptions): StockLayout[] {
  return [...new Set(sheets.map(({ layout }) => layout))];
}

/** Lists the layouts whose question about the length has no answer yet. */
export function listUnansweredLayouts(options: ReadOptions): StockLayout[] {
  return listLayouts(options).filter(
    (layout) => layout.lengthOptions.length > 0 && !hasLengthSource(getColumns(options, layout)),
  );
}
