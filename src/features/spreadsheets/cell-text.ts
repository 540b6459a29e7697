// Both directions of the escaping that keeps text from being evaluated by a spreadsheet program.

/** Leading apostrophes are included, so that unescaping removes exactly the added one. */
const FORMULA_PATTERN = /^'*[=+\-@]/;
const ESCAPED_FORMULA_PATTERN = /^'(?='*[=+\-@])/;
/** `="00731"`, with which other programs preserve leading zeros. */
const STRING_FORMULA_PATTERN = /^="([^"]*)"$/;
/** Text that Excel converts to a number or a date: `00731`, `12E3`, `3-4`, `MAR-12`. */
const CONVERTIBLE_PATTERN =
  /^(?=.*\d)(?:[\d\s.,:/%()e+-]|jan|feb|mar|apr|ma[yi]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])+$/i;

/** An apostrophe disables a formula. A tab, which is invisible, disables number conversion. */
export function escapeCellText(text: string): string {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  return CONVERTIBLE_PATTERN.test(text) ? `\t${text}` : text;
}

/** Composes accents, and reduces whitespace and control characters to single spaces. */
export function normalizeCellText(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
    .trim()
    .normalize('NFC');
}

export function unescapeCellText(text: string): string {
  // Excel can save millions of blank cells around a small table.
  if (text === '') return text;
  return normalizeCellText(
    text.replace(STRING_FORMULA_PATTERN, '$1').replace(ESCAPED_FORMULA_PATTERN, ''),
  );
}
