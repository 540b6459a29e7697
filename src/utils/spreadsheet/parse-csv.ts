import './text-decoder-polyfill';

import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { unescapeCellText } from './cell-text';
import { type FieldFinder, MIN_HEADER_SCORE, scoreHeaderRow } from './header';
import {
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
  isFilled,
  MAX_COLUMN_COUNT,
  MAX_TABLE_ROW_COUNT,
  type Table,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=(.).*/i;
const VISIBLE_CHARACTER_PATTERN = /[^\s\u0000-\u001f]/;
const BINARY_DATA_PATTERN = /[\u0000-\u0008]/;
/** In characters. Parsing stops at a record that spans a whole chunk, which bounds its cost. */
const CHUNK_LENGTH = 128 * 1024;
/** A worksheet's row count. Blank lines count too. */
const MAX_LINE_COUNT = 2 ** 20;

interface CsvRecord {
  line: number;
  fields: string[];
}

/**
 * Returns the delimiter that yields a known header, or undefined to let Papa Parse detect one.
 * Its detection counts fields, so it fails on title rows and decimal commas.
 */
function findHeaderDelimiter(text: string, findField: FieldFinder): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return Math.max(0, ...data.map((cells) => scoreHeaderRow(cells, findField)));
  });
  const maxScore = Math.max(...scores);
  return maxScore >= MIN_HEADER_SCORE ? DELIMITERS[scores.indexOf(maxScore)] : undefined;
}

/** Returns the non-blank records. Throws at the first one that is malformed or past a limit. */
function parseRecords(text: string, delimiter: string | undefined): CsvRecord[] {
  const records: CsvRecord[] = [];
  let line = 1;
  let lineAtChunkStart = line;

  function addRecord({ data, errors }: Papa.ParseStepResult<string[]>): void {
    // An unbalanced quote merges the following lines into one cell.
    if (errors.some(({ type }) => type === 'Quotes')) {
      throw new ImportFileError('invalidQuotes', line);
    }
    const content = data.join('');
    if (VISIBLE_CHARACTER_PATTERN.test(content)) {
      if (VISIBLE_CHARACTER_PATTERN.test(data.slice(MAX_COLUMN_COUNT).join(''))) {
        throw new ImportFileError('tooManyColumns', line);
      }
      records.push({ line, fields: data.slice(0, MAX_COLUMN_COUNT) });
    }
    if (records.length > MAX_TABLE_ROW_COUNT || line > MAX_LINE_COUNT + 1) {
      throw new ImportFileError('tooManyRows');
    }
    line += content.split('\n').length;
  }

  function assertProgress(): void {
    if (line === lineAtChunkStart) throw new ImportFileError('lineTooLong', line);
    lineAtChunkStart = line;
  }

  const chunkOptions = { chunkSize: CHUNK_LENGTH, chunk: assertProgress };
  if (text !== '') Papa.parse(text, { delimiter, newline: '\n', step: addRecord, ...chunkOptions });
  return records;
}

export function parseCsv(
  bytes: Uint8Array,
  findField: FieldFinder,
  knownDelimiter?: string,
): Table {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  const firstChunk = text.slice(0, CHUNK_LENGTH);
  const delimiter =
    knownDelimiter ??
    SEPARATOR_LINE_PATTERN.exec(firstChunk)?.[1] ??
    findHeaderDelimiter(firstChunk, findField);
  if (delimiter === undefined && BINARY_DATA_PATTERN.test(firstChunk)) {
    throw new ImportFileError('unsupportedFormat');
  }
  const rows = parseRecords(text.replace(SEPARATOR_LINE_PATTERN, ''), delimiter)
    .map(({ line, fields }) => ({ line, cells: fields.map(unescapeCellText) }))
    .filter(({ cells }) => cells.some(isFilled));
  return { worksheetName: null, rows };
}
