import { foldText } from '@/utils/text';

import { findUnit, type SheetUnit } from './sheet-units';
import type { Cell } from './table';

export const DETAIL_FIELDS = ['name', 'reference', 'cableType', 'location'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

/** The columns that only the app's own export has. */
export const EXPORT_FIELDS = ['marginBelow', 'marginAbove', 'archived', 'id'] as const;

const FIELDS = [...DETAIL_FIELDS, 'length', ...EXPORT_FIELDS] as const;
export type Field = (typeof FIELDS)[number];

/** The 0-based column index of each field that has a column. */
export type ColumnIndexes = Partial<Record<Field, number>>;

// These bound the cost of searching a file that is not a table, such as one long line of JSON.
const MAX_HEADER_LENGTH = 80;
const MAX_HEADER_COUNT = 256;

/** English, French and German headers in the form of `Header.key`, in order of preference. */
const HEADER_PATTERNS: Record<Field, RegExp[]> = {
  name: [
    /^((reel |drum )?name|nom( du touret)?|trommelname)$/,
    /^(label|designation|libelle|bezeichnung)$/,
    /^(reel|drum|spool|touret|bobine|(kabel)?trommel)$/,
    /^(item|description|article|artikel|beschreibung)$/,
  ],
  reference: [
    /^(reel |drum )?(ref|reference|referenz)( no| nr| number| touret)?$/,
    /^(reel|drum|spool|serial|trommel|serien) ?(id|no|nr|number|nummer)$/,
    /^(n|no|numero)( de| du)? (touret|serie)$/,
    /^(id|serial|code|sku|part (no|number)|code article|artikel ?(nr|nummer))$/,
  ],
  cableType: [
    /^((cable|wire) ?type|type (of|de) cable|(kabel|leitungs) ?(typ|art))$/,
    /^(cable|wire|kabel|leitung|type|typ)$/,
  ],
  location: [
    /^((storage )?location|emplacement|lagerort|standort)$/,
    /^(where|site|van|store|warehouse|lieu|depot|localisation|ort|lager|lagerplatz)$/,
  ],
  // A remaining length column takes precedence over a delivered length column.
  length: [
    /^(?=.*\b(length|longueur|metrage|lange|UNIT)\b).*\b(remaining|left|current|available|restante?s?|actuelle|disponible|verbleibende?|aktuelle)\b/,
    /^(remaining|left|balance|reste|restant|rest(lange|menge|bestand|meter)?)( UNIT)?$/,
    /^((cable |reel )?length|longueur( d[eu] cable)?|metrage|(kabel)?(lange|laenge))( UNIT)?$/,
    // Without a unit, a quantity may be a number of reels.
    /^((qty|quantity|(in |en )?stock|on hand|qte|quantite|menge|bestand) )?UNIT$/,
  ],
  marginBelow: [/^(margin below|marge inferieure|toleranz nach unten)( UNIT)?$/],
  marginAbove: [/^(margin above|marge superieure|toleranz nach oben)( UNIT)?$/],
  archived: [/^(archived|archive|archiviert)$/],
  id: [/^(cabletally id|identifiant cabletally)$/],
};

interface Header {
  /** The folded words, followed by `UNIT` when one of them was a unit: `length UNIT`. */
  key: string;
  unit: SheetUnit | null;
}

export function parseHeader(cell: Cell): Header {
  if (typeof cell !== 'string' || cell.length > MAX_HEADER_LENGTH) return { key: '', unit: null };
  const words = foldText(cell.replace('#', ' no ')).match(/[^\s()[\].,:;/_°*-]+/g) ?? [];
  // Before another word, `in` is a preposition and not inches.
  const units = words.map((word, index) =>
    word === 'in' && index < words.length - 1 ? null : findUnit(word),
  );
  const unit = units.find((candidate) => candidate !== null) ?? null;
  const labelWords = words.filter((word, index) => {
    const isUnitPreposition = (word === 'in' || word === 'en') && Boolean(units[index + 1]);
    return !units[index] && !isUnitPreposition;
  });
  return { key: (unit ? [...labelWords, 'UNIT'] : labelWords).join(' '), unit };
}

export function matchColumns(headerCells: Cell[]): ColumnIndexes {
  const keys = headerCells.slice(0, MAX_HEADER_COUNT).map((cell) => parseHeader(cell).key);
  const columnIndexes: ColumnIndexes = {};
  for (const field of FIELDS) {
    const columnIndex = HEADER_PATTERNS[field]
      .map((pattern) => keys.findIndex((key) => pattern.test(key)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexes[field] = columnIndex;
  }
  return columnIndexes;
}

export function countMatchedColumns(cells: Cell[]): number {
  return Object.keys(matchColumns(cells)).length;
}
