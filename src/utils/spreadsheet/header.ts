import { foldText } from '../text';
import { findUnit, type SheetUnit } from './sheet-units';
import { type Cell, formatCell, isFilled, MAX_COLUMN_COUNT } from './table';

/** Bounds the cost of searching a file that is not a table, such as one long line of JSON. */
const MAX_HEADER_LENGTH = 80;
/** A row that names this many different fields is a header. */
export const MIN_HEADER_SCORE = 2;

export interface Header {
  /** The folded words, without the unit. */
  words: string[];
  /** `words`, followed by `UNIT` when the header states one: `length UNIT`. */
  key: string;
  unit: SheetUnit | null;
}

/** Names the field that a header stands for, or returns null. Each kind of list has its own. */
export type FieldFinder = (header: Header) => string | null;

/** The patterns of each field's `Header.key`, in order of preference. */
export type HeaderPatterns<Field extends string> = Record<Field, RegExp[]>;

/** The 0-based column index of each field that has a column. */
export type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;

/** The English, French and German headers that any list of cable can have. */
export const CABLE_HEADER_PATTERNS = {
  cableType: [
    /^((cable|wire) ?type|type( of| de)? cable|(kabel|leitungs) ?(type?|art|bezeichnung))$/,
    /^(cable |wire )?(type|typ) (&|and|et|und)? ?(size|section|querschnitt)$/,
    /^(cable (description|spec)|designation( du)? cable)$/,
    /^(cable|wire|kabel|leitung)$/,
    /^(type|typ|nature|insulation)$/,
  ],
  cores: [
    /^((no|nr|number)( of)? )?(cores?|conductors?|cond|fib(re|er)s?)( count)?$/,
    /^((nb|nbr|nbre|nombre)( de)? )?(conducteurs?|cond|fibres|brins)$/,
    /^((anzahl )?(adern|fasern)|(ader|faser)(an)?zahl)$/,
  ],
  size: [
    /^((cable|wire|conductor|cond|cores? x) )?(size|gauge|ga|csa|cross section)( mm2?| sq| awg| kcmil| UNIT)*$/,
    /^((cond|conducteurs) x )?(section|calibre|composition|formation)( mm2| awg| UNIT)?$/,
    /^(ader(n|zahl) x )?((leiter|nenn)?querschnitt|abmessung(en)?|dimension)( mm2| qmm| UNIT)?$/,
    /^(awg( kcmil| size)?|kcmil|mm2?|qmm|sqmm|sq UNIT)$/,
  ],
  unit: [
    /^(length units?|units? of length|unite( de)? longueur|langeneinheit)$/,
    /^(units?( of measure)?|uom|u UNIT|unites?( de mesure)?|u|(mengen|mass)?einheit|einh|me)$/,
  ],
  color: [
    /^((jacket|sheath|cable|wire) )?colou?r$/,
    /^(couleur( gaine)?|coloris|(mantel|ader)?farbe)$/,
  ],
} satisfies HeaderPatterns<string>;

function splitWords(text: string): string[] {
  const spacedText = text
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/\b([dl])['’]/gi, '$1 ')
    .replace('#', ' no ')
    .replace(/[%€$£]/g, ' $& ')
    // Only in brackets is `in` the unit. Elsewhere it is a word, as in `Goods in`.
    .replace(/[([]in\.?[)\]]|_in$/i, ' inches');
  return foldText(spacedText).match(/[^\s()[\].,:;/_°*?-]+/g) ?? [];
}

export function parseHeader(cell: Cell): Header {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_HEADER_LENGTH) {
    return { words: [], key: '', unit: null };
  }
  const allWords = splitWords(cell);
  const units = allWords.map((word) => (word === 'in' ? null : findUnit(word)));
  const unit = units.find((candidate) => candidate !== null) ?? null;
  const hasBrackets = /[([]/.test(cell);
  const words = allWords.filter((word, index) => {
    const isPreposition = word === 'en' || (word === 'in' && !hasBrackets);
    return !units[index] && !(isPreposition && units[index + 1]);
  });
  // Alone, `mm` heads a column of cable sizes.
  const unitKey = unit === 'mm' && words.length === 0 ? 'mm' : 'UNIT';
  return { words, key: (unit ? [...words, unitKey] : words).join(' '), unit };
}

export function isNumeric(cell: Cell): boolean {
  return typeof cell !== 'string' || /^\d/.test(cell);
}

/** Counts the different fields that `cells` name. Pairs like `Site:`, `Yard` are a title. */
export function scoreHeaderRow(cells: Cell[], findField: FieldFinder): number {
  const filledCells = cells.slice(0, MAX_COLUMN_COUNT).filter(isFilled);
  const promptCount = filledCells.filter((cell) => formatCell(cell).endsWith(':')).length;
  if (promptCount > 0 && promptCount * 2 === filledCells.length) return 0;
  const labels = filledCells.filter((cell) => !isNumeric(cell));
  return new Set(labels.flatMap((label) => findField(parseHeader(label)) ?? [])).size;
}

export function findPatternField<Field extends string>(
  patterns: HeaderPatterns<Field>,
  { key }: Header,
): Field | null {
  const fields = Object.keys(patterns) as Field[];
  return fields.find((field) => patterns[field].some((pattern) => pattern.test(key))) ?? null;
}

/** Gives each field, in the order of `patterns`, its preferred column among those still free. */
export function matchColumns<Field extends string>(
  patterns: HeaderPatterns<Field>,
  headers: Header[],
  isSuitable: (field: Field, columnIndex: number) => boolean = () => true,
): ColumnIndexes<Field> {
  const columnIndexes: ColumnIndexes<Field> = {};
  const takenIndexes = new Set<number>();
  for (const field of Object.keys(patterns) as Field[]) {
    const columnIndex = patterns[field]
      .flatMap((pattern) => headers.flatMap(({ key }, index) => (pattern.test(key) ? index : [])))
      .find((index) => !takenIndexes.has(index) && isSuitable(field, index));
    if (columnIndex === undefined) continue;
    columnIndexes[field] = columnIndex;
    takenIndexes.add(columnIndex);
  }
  return columnIndexes;
}
