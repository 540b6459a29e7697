import { foldText } from '../text';
import { convertToMm, type Unit } from '../units';

/** A spreadsheet may state units in which the app displays nothing. */
export type SheetUnit = Unit | 'km' | 'yd';

/** Matched against folded text. `ml` and `lfm` are linear metres in French and German. */
const UNIT_PATTERNS: [SheetUnit, RegExp][] = [
  ['m', /^(m|ml|lm|lfd?m|mtrs?|met(re|er)[sn]?)$/],
  ['ft', /^(ft|lf|feet|foot|footage|pi|pieds?|fuss|['’′])$/],
  ['km', /^(km|kilomet(re|er)[sn]?)$/],
  ['cm', /^(cm|[cz]entimet(re|er)[sn]?)$/],
  ['mm', /^(mm|millimet(re|er)[sn]?)$/],
  ['yd', /^(yds?|yards)$/],
  ['in', /^(in|inch|inches|pouces?|zoll)$/],
];

export function findUnit(foldedWord: string): SheetUnit | null {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(foldedWord))?.[0] ?? null;
}

/** Reads a cell of a unit column: `ft`, `Mtr.`, `lfd. m`. */
export function parseUnitText(text: string): SheetUnit | null {
  return findUnit(foldText(text).replace(/^(lfd|lin|linear)\b|lineaires?$|[ .()[\]]/g, ''));
}

export function convertSheetValueToMm(value: number, unit: SheetUnit): number {
  if (unit === 'km') return convertToMm(value * 1000, 'm');
  if (unit === 'yd') return convertToMm(value * 3, 'ft');
  return convertToMm(value, unit);
}
