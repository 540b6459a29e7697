import type { TFunction } from 'i18next';

import { formatColumnLabel, formatNames, formatSheetName } from '@/utils/spreadsheet/messages';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import type { ReadOptions } from '../read/read-options';
import type { StockFile } from '../read/read-stock-file';
import type { ParsedStock } from '../read/stock-rows';

/** Describes what is in the file and is not read, apart from the rows that have a problem. */
export function describeOmissions(
  { file, options, stock }: { file: StockFile; options: ReadOptions; stock: ParsedStock },
  t: TFunction,
): string[] {
  const namesByTopic = {
    worksheets: file.sheets
      .filter((sheet) => !options.sheets.includes(sheet))
      .map((sheet) => formatSheetName(sheet, file, t)),
    columns: stock.unusedColumns.map(({ header, index }) => formatColumnLabel(header, index, t)),
    colors: stock.rows.flatMap(({ unknownColor }) => unknownColor ?? []),
  };
  const countsByTopic = {
    totalRows: stock.totalRowCount,
    zeroCountRows: stock.zeroCountRowCount,
    longNotes: stock.rows.filter(({ isNoteShortened }) => isNoteShortened).length,
  };
  return [
    ...(['worksheets', 'columns', 'colors'] as const)
      .filter((topic) => namesByTopic[topic].length > 0)
      .map((topic) =>
        t(`spreadsheets.omissions.${topic}`, { names: formatNames(namesByTopic[topic]) }),
      ),
    ...(['totalRows', 'zeroCountRows', 'longNotes'] as const)
      .filter((topic) => countsByTopic[topic] > 0)
      .map((topic) =>
        t(`spreadsheets.omissions.${topic}`, {
          count: countsByTopic[topic],
          limit: MAX_TEXT_LENGTHS.note,
        }),
      ),
  ];
}
