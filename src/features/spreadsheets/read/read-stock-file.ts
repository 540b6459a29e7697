import type { ReadableFile } from '@/utils/files/file-service';
import { groupByKey } from '@/utils/group-by-key';
import { parseHeader } from '@/utils/spreadsheet/header';
import { readSheets } from '@/utils/spreadsheet/read-sheets';
import type { Sheet } from '@/utils/spreadsheet/sheet';
import type { TableRow } from '@/utils/spreadsheet/table';
import { foldText } from '@/utils/text';

import { chooseLength } from './choose-length';
import { findStockField, matchDetailColumns } from './columns';
import { type LengthSource, type StockColumns, WORKSHEET_NAME_INDEX } from './fields';

/** The columns are chosen from evenly spaced rows that have about this many cells. */
const SAMPLE_CELL_COUNT = 10_000;
const LOCATION_NAME_PATTERN =
  /\b(van|truck|yard|stores?|warehouse|workshop|site|camion(nette)?|fourgon|vehicule|depot|atelier|magasin|chantier|bus|wagen|fahrzeug|(haupt)?lager|werkstatt|hof|baustelle)(\b|\d)/;
/** A worksheet with such a name repeats the stock, or lists something else. */
const OTHER_LIST_NAME_PATTERN =
  /\b(summary|totals?|pivot|log|usage|history|movements|orders?|schedule|recap\w*|synthese|historique|mouvements|sorties|consommations?|commandes?|ubersicht|summen?|verbrauch|verlauf|buchungen|entnahmen|bestellung(en)?)\b/;

/** How the sheets that have the same headers are read. */
export interface StockLayout {
  headers: string[];
  sampleRows: TableRow[];
  /** It has no length source while `lengthOptions` has entries. */
  matchedColumns: StockColumns;
  /** The length sources among which the user must choose. Empty when there is no question. */
  lengthOptions: LengthSource[];
  hasLengthHeader: boolean;
}

export interface StockSheet extends Sheet {
  layout: StockLayout;
}

export interface StockFile {
  name: string;
  /** The visible sheets that have data rows. */
  sheets: StockSheet[];
  /** The sheets that appear to hold stock. There is at least one. */
  defaultSheets: StockSheet[];
}

function createLayout(sheets: [Sheet, ...Sheet[]], hasOtherWorksheets: boolean): StockLayout {
  const { headers } = sheets[0];
  const parsedHeaders = headers.map(parseHeader);
  const rows = sheets.flatMap((sheet) => sheet.rows);
  const sampleInterval = Math.ceil((rows.length * headers.length) / SAMPLE_CELL_COUNT);
  const sampleRows = rows.filter((_, index) => index % sampleInterval === 0);

  const columns = matchDetailColumns(parsedHeaders, sampleRows);
  const { sources, needsAnswer, hasLengthHeader } = chooseLength(
    parsedHeaders,
    sampleRows,
    columns,
  );
  const hasLocationName = sheets.some(({ worksheetName }) =>
    LOCATION_NAME_PATTERN.test(foldText(worksheetName ?? '')),
  );
  if (hasOtherWorksheets && hasLocationName) columns.location ??= WORKSHEET_NAME_INDEX;
  return {
    headers,
    sampleRows,
    matchedColumns: needsAnswer ? columns : { ...columns, ...sources[0] },
    lengthOptions: needsAnswer ? sources : [],
    hasLengthHeader,
  };
}

function selectStockSheets(sheets: StockSheet[]): StockSheet[] {
  const criteria: ((sheet: StockSheet) => boolean)[] = [
    ({ layout }) => layout.hasLengthHeader,
    ({ layout }) => layout.hasLengthHeader || layout.lengthOptions.length > 0,
    ({ worksheetName }) => !OTHER_LIST_NAME_PATTERN.test(foldText(worksheetName ?? '')),
  ];
  // A criterion that no sheet meets is skipped.
  return criteria.reduce(
    (remainingSheets, isMet) =>
      remainingSheets.some(isMet) ? remainingSheets.filter(isMet) : remainingSheets,
    sheets,
  );
}

/** Reads a CSV or .xlsx file. Throws `ImportFileError` when the whole file is unusable. */
export async function readStockFile(file: ReadableFile): Promise<StockFile> {
  const plainSheets = await readSheets(file, findStockField);
  const worksheetCount = new Set(plainSheets.map(({ worksheetName }) => worksheetName)).size;
  const groups = groupByKey(plainSheets, ({ headers }) => headers.join('\n'));
  const sheets = [...groups.values()].flatMap((group) => {
    const layout = createLayout(group, worksheetCount > 1);
    return group.map((sheet) => ({ ...sheet, layout }));
  });
  return { name: file.name, sheets, defaultSheets: selectStockSheets(sheets) };
}
