import {
  CABLE_HEADER_PATTERNS,
  findPatternField,
  type Header,
  matchColumns,
} from '@/utils/spreadsheet/header';
import { LENGTH_FIELD_PREFIX } from '@/utils/spreadsheet/header-rows';
import { parseUnitText, type SheetUnit } from '@/utils/spreadsheet/sheet-units';
import { isMajority, listColumnTexts, type TableRow } from '@/utils/spreadsheet/table';

import type { StockColumns } from './fields';
import { findLengthKind, parseMarkHeader } from './length-headers';
import { findSharedUnit } from './number-columns';

/** The headers of a reference that names a product and not one reel. */
const PRODUCT_PATTERNS = [
  /^(sku|mpn|p n|(stock |item |product |part |article )?code|code (article|produit))$/,
  /^(part|article|art|product|stock|cat|catalog(ue)?|material) (no|nr|number|ref|id)$/,
  /^(ref|reference|n|no|numero)( d| de)? (article|produit|fournisseur|fabricant)$/,
  /^(artikel|material|bestell|teile|sach) ?(nr|nummer)$/,
];

/** The headers of every field that takes no part in the choice of the length. */
const HEADER_PATTERNS = {
  id: [/^(cabletally id|identifiant cabletally)$/],
  name: [
    /^((reel |drum |spool )?name|nom( du touret)?|trommelname)$/,
    /^(label|designation|libelle|(artikel)?bezeichnung|(item|product) name)$/,
    /^(reel|drum|spool|touret|bobine|(kabel)?trommel)$/,
    /^((item |product )?description|beschreibung|kurztext)$/,
    /^(item|product|article|produit|artikel|material)$/,
  ],
  reference: [
    /^(reel|drum|spool|serial|(kabel)?trommel|serien) ?(id|no|nr|number|nummer|ref|reference|tag)$/,
    /^(n|no|num|numero|ref|reference|id)( de| du)? (touret|bobine|serie)$/,
    /^(ref|reference|referenz)( no| nr| number)?$/,
    /^(id|serial|reel|drum|spool|touret|bobine|(kabel)?trommel)$/,
    ...PRODUCT_PATTERNS,
  ],
  ...CABLE_HEADER_PATTERNS,
  location: [
    /^((storage |stock |current )?location|emplacement|lieu de stockage|lagerort|standort)$/,
    /^(where|site|van|truck|vehicle|store|warehouse|lieu|depot|localisation|vehicule|camion|magasin)$/,
    /^(ort|lager|lagerplatz|fahrzeug)$/,
  ],
  note: [
    /^(notes?|comments?|remarks?|remarques?|commentaires?|observations?)$/,
    /^((bemerkung|anmerkung|notiz)(en)?|kommentare?|hinweise?)$/,
  ],
  date: [
    /^((last |date )?(updated?|modified|changed)|derniere modification|zuletzt geandert)$/,
    /^((last |date )?(counted|checked)( on)?|(count|stocktake) date|as (of|at))$/,
    /^((date de |derniere )?mise a jour|date( d)? inventaire|inventurdatum|geandert am|stand)$/,
    /^(date|datum)$/,
  ],
  marginBelow: [/^(margin below|marge inferieure|toleranz nach unten)( UNIT)?$/],
  marginAbove: [/^(margin above|marge superieure|toleranz nach oben)( UNIT)?$/],
  marginBasis: [/^(margins apply to|marges valables pour|toleranzen gelten fur)( UNIT)?$/],
  archived: [/^(archived|archive|archiviert)$/],
};

const CABLE_UNITS: (SheetUnit | null)[] = ['m', 'ft', 'km', 'yd'];
const LENGTH_VALUE_PATTERN = /^[\d., ]+(m|ft|['’])$/i;

export function isProductHeader({ key }: Header): boolean {
  return PRODUCT_PATTERNS.some((pattern) => pattern.test(key));
}

/** The `FieldFinder` of a stock list. */
export function findStockField(header: Header): string | null {
  const field = findPatternField(HEADER_PATTERNS, header);
  if (field) return field;
  const kind = findLengthKind(header) ?? parseMarkHeader(header)?.side;
  return kind && kind !== 'unknown' ? `${LENGTH_FIELD_PREFIX} ${kind}` : null;
}

/** Finds a unit column by its values. It never overrides a length header that states a unit. */
function findUnitColumn(headers: Header[], rows: TableRow[], columns: StockColumns): StockColumns {
  if (findSharedUnit(headers.filter(({ words }) => words.length > 0))) return {};
  const takenIndexes = Object.values(columns);
  const isCableUnit = (text: string): boolean => CABLE_UNITS.includes(parseUnitText(text));
  const unit = headers.findIndex(
    (_, index) =>
      !takenIndexes.includes(index) && isMajority(listColumnTexts(rows, index), isCableUnit),
  );
  return unit < 0 ? {} : { unit };
}

/** Matches every field but those of the length source. */
export function matchDetailColumns(headers: Header[], rows: TableRow[]): StockColumns {
  const columns = matchColumns(HEADER_PATTERNS, headers, (field, columnIndex) => {
    const texts = listColumnTexts(rows, columnIndex);
    // `Size` can be the reel's, as in `305 m`, and `Unit` a vehicle, as in `Truck 4`.
    if (field === 'size') return !isMajority(texts, (text) => LENGTH_VALUE_PATTERN.test(text));
    return field !== 'unit' || !isMajority(texts, (text) => /\d/.test(text));
  });
  return { ...findUnitColumn(headers, rows, columns), ...columns };
}
