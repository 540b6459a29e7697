// Recognizes the English, French and German columns of a cable schedule.
import {
  CABLE_HEADER_PATTERNS,
  type ColumnIndexes,
  findPatternField,
  type Header,
  matchColumns,
  parseHeader,
} from '@/utils/spreadsheet/header';
import { parseNumberCell } from '@/utils/spreadsheet/length-column';
import type { Sheet } from '@/utils/spreadsheet/sheet';
import { parseUnitText } from '@/utils/spreadsheet/sheet-units';
import { isFilled, isMajority, listColumnTexts } from '@/utils/spreadsheet/table';

export const SCHEDULE_FIELDS = [
  'label',
  'origin',
  'destination',
  'cableType',
  'cores',
  'size',
  'color',
  'length',
  'unit',
  'quantity',
] as const;

export type ScheduleField = (typeof SCHEDULE_FIELDS)[number];
export type ScheduleColumns = ColumnIndexes<ScheduleField>;

export interface ColumnMatch {
  /** It has no `length` while the user must choose one. */
  columns: ScheduleColumns;
  /** The columns that could be the length. */
  lengthOptions: number[];
  hasLengthHeader: boolean;
}

const NUMBER_WORD = '(n|no|nr|num|number|numero|nummer|id|ref|reference|tag|label|name|nom)';
const END_WORD = '( (location|equipment|device|panel|board|room|tag|point|ort|raum|local))?';

const PATTERNS = {
  ...CABLE_HEADER_PATTERNS,
  label: [
    new RegExp(`^(cable|wire|run|kabel|leitungs?|strecken?) ?${NUMBER_WORD}$`),
    new RegExp(`^(${NUMBER_WORD}|repere)( de| du)? (cable|liaison|troncon)$`),
    /^(label|tag|run|repere|troncon|liaison|(kabel)?kenn(zeichen|zeichnung|ung)|bmk|strecke)$/,
    new RegExp(`^(circuit|ckt|feeder|drop|outlet|stromkreis) ?${NUMBER_WORD}?$`),
    new RegExp(`^(${NUMBER_WORD}|bezeichnung|designation|libelle)$`),
    /^(description|beschreibung|item( no)?|pos(ition)?|lfd nr)$/,
  ],
  origin: [
    new RegExp(
      `^(from|source|origine?|start|de|depuis|depart|tenant|provenance|von|quelle|anfang)${END_WORD}$`,
    ),
  ],
  destination: [
    new RegExp(
      `^(to|dest(ination)?|end|load|vers|arrivee|aboutissant|nach|ziel|bis|ende)${END_WORD}$`,
    ),
    /^(a|jusqu'a|zu)$/,
    /^(from to|von nach|route|room|location|local|raum)$/,
  ],
  quantity: [
    /^(qty|quantity|count|runs|sets|pulls|pieces|pcs|no off|(no|number)( of)? (runs|cables|pulls))$/,
    /^(qte|quantite|(nombre|nbre|nbr|nb)(( de)? (cables|troncons|liaisons))?)$/,
    /^(anz(ahl)?( kabel| strecken)?|stue?ck(zahl)?|stk|menge)$/,
  ],
};

const LENGTH_PATTERN =
  /\b(length|len|lgth|distance|longueur|long|lg|metrage|lineaire|\w*lae?nge)\b|^((total|qty|quantity|qte|quantite|menge|run|route|strecke) )?UNIT$/;
/** A limit, an allowance, a price or a mark has a length word too. */
const OTHER_AMOUNT_PATTERN =
  /\b(max\w*|min|limit|zul\w*|slack|spare|extra|tails?|mou|reserve\w*|zugabe|price|cost|prix|preis|marks?|drum|reel|touret|trommel\w*)\b|[%€$£]/;
const TOTAL_PATTERN = /\b(totale?|gesamt\w*|summe)\b/;
const CABLE_FAMILY_PATTERN =
  /\b(ny[myc]|n2x|nhx|cat[ .]?\d|th[hw]n|xhhw|swa|t&e|624\dy|r2v|u-?1000|h0[357]|fp ?200|nm-?b|liy|j-y|fib(re|er)|coax|rg-?\d)/i;
const CABLE_NAME_PATTERN =
  /^(cable|wire|(kabel|leitungs?) ?(bezeichnung)?|designation( du)? cable)$/;
const SIZE_PATTERN = /^\d+ ?[gx×] ?\d[\d.,]*$/i;

function isLengthHeader({ key }: Header): boolean {
  return LENGTH_PATTERN.test(key) && !OTHER_AMOUNT_PATTERN.test(key);
}

/** A total is the length of all the row's runs together. */
export function isTotalHeader(label: string): boolean {
  return TOTAL_PATTERN.test(parseHeader(label).key);
}

export function findScheduleField(header: Header): ScheduleField | null {
  return findPatternField(PATTERNS, header) ?? (isLengthHeader(header) ? 'length' : null);
}

function isNumberText(text: string): boolean {
  return typeof parseNumberCell(text) !== 'string';
}

function hasUnitSuffix(text: string): boolean {
  const cell = parseNumberCell(text);
  return typeof cell !== 'string' && cell.unit !== null;
}

/** Without a header, the text columns that hold no cable are the label, origin and destination. */
function guessTextColumns(columnTexts: string[][], numberIndexes: number[]): ScheduleColumns {
  const textIndexes = [...columnTexts.keys()].filter(
    (index) => columnTexts[index]?.length && !numberIndexes.includes(index),
  );
  const findColumn = (pattern: RegExp): number | undefined =>
    textIndexes.find((index) => isMajority(columnTexts[index] ?? [], (text) => pattern.test(text)));
  const cableType = findColumn(CABLE_FAMILY_PATTERN);
  const size = findColumn(SIZE_PATTERN);
  const [label, origin, destination] = textIndexes.filter(
    (index) => index !== cableType && index !== size,
  );
  return { label, cableType, size, ...(destination !== undefined && { origin, destination }) };
}

/** Beside another type column, one that is headed just `Cable` holds the labels. */
function matchDetailColumns(headers: Header[], columnTexts: string[][]): ScheduleColumns {
  const bareIndex = headers.findIndex(({ key }) => CABLE_NAME_PATTERN.test(key));
  const holdsTypes = isMajority(columnTexts[bareIndex] ?? [], (text) =>
    CABLE_FAMILY_PATTERN.test(text),
  );
  const otherColumns = matchColumns(PATTERNS, headers, (_, index) => index !== bareIndex);
  if (bareIndex < 0 || holdsTypes || otherColumns.cableType === undefined) {
    return matchColumns(PATTERNS, headers);
  }
  const hasOtherLabel = columnTexts[otherColumns.label ?? -1]?.some((text) => !isNumberText(text));
  return hasOtherLabel ? otherColumns : { ...otherColumns, label: bareIndex };
}

export function matchScheduleColumns({
  headers,
  rows,
}: Pick<Sheet, 'headers' | 'rows'>): ColumnMatch {
  const parsedHeaders = headers.map(parseHeader);
  const columnTexts = headers.map((_, index) => listColumnTexts(rows, index));
  const getTexts = (index: number | undefined): string[] => columnTexts[index ?? -1] ?? [];
  const numberIndexes = [...headers.keys()].filter((index) =>
    isMajority(getTexts(index), isNumberText),
  );
  const columns: ScheduleColumns = headers.some(isFilled)
    ? matchDetailColumns(parsedHeaders, columnTexts)
    : guessTextColumns(columnTexts, numberIndexes);
  const isFree = (index: number): boolean => !Object.values(columns).includes(index);

  let lengthIndexes = parsedHeaders.flatMap((header, index) =>
    isFree(index) && isLengthHeader(header) && getTexts(index).length > 0 ? index : [],
  );
  const singleIndexes = lengthIndexes.filter((index) => !isTotalHeader(headers[index] ?? ''));
  if (columns.quantity !== undefined && singleIndexes.length > 0) lengthIndexes = singleIndexes;

  // In a bill of materials, the quantity is the length.
  const isQuantityLength =
    isMajority(getTexts(columns.unit), (text) => parseUnitText(text) !== null) ||
    isMajority(getTexts(columns.quantity), hasUnitSuffix);
  if (lengthIndexes.length === 0 && columns.quantity !== undefined && isQuantityLength) {
    lengthIndexes = [columns.quantity];
    delete columns.quantity;
  }

  // Beside `Length (m)`, a column of `pcs` is the unit of the quantity.
  const hasHeaderUnit = lengthIndexes.some((index) => parsedHeaders[index]?.unit);
  if (hasHeaderUnit && !getTexts(columns.unit).some(parseUnitText)) delete columns.unit;

  const hasLengthHeader = lengthIndexes.length > 0;
  const lengthOptions = hasLengthHeader ? lengthIndexes : numberIndexes.filter(isFree);
  const isCertain = lengthOptions.length === 1 && (hasLengthHeader || !headers.some(isFilled));
  if (isCertain) columns.length = lengthOptions[0];
  return { columns, lengthOptions, hasLengthHeader };
}
