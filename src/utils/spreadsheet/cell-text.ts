// Both directions of the escaping that keeps text from being evaluated by a spreadsheet program.
import { foldText } from '../text';

/** Leading apostrophes are included, so that unescaping removes exactly the added one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
const ESCAPED_FORMULA_PATTERN = /^'(?='*[=+\-@])/;
/** `="00731"`, with which other programs preserve leading zeros. */
const STRING_FORMULA_PATTERN = /^="([^"]*)"$/;
const PLAIN_WORD_PATTERN = /^[\wÀ-ÿ.,-]*$/;
const BOOLEAN_OR_ERROR_PATTERN = /^\s*(true|false|vrai|faux|wahr|falsch|#[a-z/\d]+[!?]?)\s*$/i;
/** The folded English, French and German words that can be part of a date, a time or an amount. */
const NUMBER_WORD_PATTERNS = [
  /^(jan(v|uary?|vier|ner)?|feb(ruary?)?|fevr?(ier)?|mar(ch|s|z)?|mrz|a[pv]r(il)?|ma[iy])$/,
  /^(jun[ei]?|juin|jul[iy]?|juil(let)?|aug(ust)?|aout|sept?(ember|embre)?|o[ck]t(ober|obre)?)$/,
  /^(nov|de[cz])(ember|embre)?$/,
  /^((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|(lun|mar|mer(cre)?|jeu|ven(dre)?|same?)(di)?)$/,
  /^(dim(anche)?|(mon|diens|donners|frei|sams|sonn)tag|mittwoch|mo|di|mi|do|fr|sa|so)$/,
  /^(e|t|[ap]m?|eur|usd|gbp|chf|cad|aud)$/,
];

/** Recognizes text that a spreadsheet program converts: `00731`, `March 3`, `$5`, `TRUE`. */
function isConvertible(text: string): boolean {
  if (BOOLEAN_OR_ERROR_PATTERN.test(text)) return true;
  if (!/\d/.test(text)) return false;
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  return words.every((word) => NUMBER_WORD_PATTERNS.some((pattern) => pattern.test(word)));
}

/** An apostrophe disables a formula. A tab, which is invisible, disables number conversion. */
export function escapeCellText(text: string): string {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  return isConvertible(text) ? `\t${text}` : text;
}

/** Composes accents, drops invisible characters and reduces whitespace to single spaces. */
export function normalizeCellText(text: string): string {
  return text
    .replace(/[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

export function unescapeCellText(text: string): string {
  // A file can have millions of cells, and most need no work.
  if (PLAIN_WORD_PATTERN.test(text)) return text;
  return normalizeCellText(
    text.replace(STRING_FORMULA_PATTERN, '$1').replace(ESCAPED_FORMULA_PATTERN, ''),
  );
}
