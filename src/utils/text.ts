const LETTER_EXPANSIONS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** Folds case, accents, dashes, the multiplication sign, decimal commas and repeated spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøł]/g, (letter) => LETTER_EXPANSIONS[letter] ?? letter)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/×/g, 'x')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the key under which spellings of one cable type, location or job are grouped. */
export function createGroupKey(text: string | null): string {
  return foldText(text ?? '')
    .replace(/(\d) ?[x*] ?(?=\d)/g, '$1x')
    .replace(/(\d) ?mm2\b/g, '$1');
}

/** Folds text for substring search, where a partly typed `3x1,` must match `3x1.5`. */
export function createSearchKey(text: string): string {
  return foldText(text)
    .replace(/(\d) ?[x*] ?/g, '$1x')
    .replace(/,/g, '.');
}

/** Returns a key whose binary order is the natural order: `Reel 2` precedes `Reel 10`. */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits, offset: number, foldedText: string) => {
    const isDecimalFraction = /\d\.$/.test(foldedText.slice(0, offset));
    return isDecimalFraction ? digits : digits.padStart(8, '0');
  });
}

/** Truncates to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

export function trimToNull(text: string | null | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}
