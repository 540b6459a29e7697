const TOTAL_WORD =
  '(grand |sub[ -]?|sous[ -])?totals?|(sous[ -])?totaux|sum|somme|(gesamt|zwischen|teil|end)?(summen?|ergebnis)|(ins)?gesamt(länge|bestand|menge)?|longueur totale';
const TOTAL_LABEL_PATTERN = new RegExp(
  `^(${TOTAL_WORD})( length| stock| cable| met(re|er)s| feet| footage| g[eé]n[eé]ral| gesamt)?( ?\\(.*\\))? ?:?$`,
  'i',
);
const TOTAL_WORD_PATTERN = new RegExp(`^(${TOTAL_WORD})\\b|\\b(${TOTAL_WORD}) ?:?$`, 'i');

/** `Total`, `Total length (m):`, `Total général` */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL_PATTERN.test(text);
}

/** `Total Van 2` and `Van 2 total`, but also a name like `Total station feed`. */
export function hasTotalWord(text: string): boolean {
  return TOTAL_WORD_PATTERN.test(text);
}
