import Papa from 'papaparse';

import { unescapeCellText } from '../cell-text';
import { countMatchedColumns } from './columns';
import {
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
  MAX_ROW_COUNT,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t'];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.).*/i;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

/**
 * Returns the delimiter that yields a known header, or undefined to let Papa Parse detect one.
 * Its detection counts fields, so it fails on title rows and decimal commas.
 */
function findHeaderDelimiter(text: string): string | undefined {
  const matchCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return Math.max(0, ...data.map(countMatchedColumns));
  });
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount >= 2 ? DELIMITERS[matchCounts.indexOf(maxMatchCount)] : undefined;
}

export function parseCsv(bytes: Uint8Array): TableRow[] {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');

  const rows: TableRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text.replace(SEPARATOR_LINE_PATTERN, ''), {
    delimiter: SEPARATOR_LINE_PATTERN.exec(text)?.[1] ?? findHeaderDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      // An unbalanced quote merges the following lines into one cell.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ImportFileError('invalidQuotes', line);
      }
      const row = { line, cells: data.map(unescapeCellText) };
      if (hasContent(row)) rows.push(row);
      if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
        throw new ImportFileError('tooManyRows');
      }
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}
