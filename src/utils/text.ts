const LETTER_EXPANSIONS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };

/** Printable ASCII without the backtick: `foldCharacters` would change only its case. */
const PLAIN_TEXT_PATTERN = /^[ -_a-~]*$/;

function foldCharacters(text: string): string {
  return text
    .replace(/(\d) ?²/g, '$1mm²')
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøł]/g, (letter) => LETTER_EXPANSIONS[letter] ?? letter)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/×/g, 'x');
}

/**
 * Folds case, the accents of Latin letters, dashes, apostrophes, the multiplication sign, decimal
 * commas, zero-width characters and repeated spaces. In other scripts an accent makes a new letter.
 */
export function foldText(text: string): string {
  const foldedText = PLAIN_TEXT_PATTERN.test(text) ? text.toLowerCase() : foldCharacters(text);
  return foldedText
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/\s+/g, ' ')
    .trim();
}

function joinCoresAndSize(foldedText: string): string {
  return foldedText.replace(/(\d) ?[x*] ?(?=\d)/g, '$1x');
}

function removeSizeUnit(foldedText: string): string {
  return foldedText.replace(/(\d) ?mm2?\b/g, '$1');
}

/** Turns `cat.7` into `cat 7`. The decimal point of `3g.75` stays. */
function removeAbbreviationDot(foldedText: string): string {
  return foldedText.replace(/\b([a-z]+)\. ?(?=\d)/g, '$1 ');
}

/** Returns the key that all spellings of one cable type, location or job share. */
export function createGroupKey(text: string | null): string {
  return removeAbbreviationDot(removeSizeUnit(joinCoresAndSize(foldText(text ?? ''))));
}

/** Folds text for substring search, where a partly typed `3*` or `3x1,` must match `3x1.5`. */
export function createSearchKey(text: string): string {
  return joinCoresAndSize(foldText(text)).replace(/\*/g, 'x').replace(/,/g, '.');
}

/** Returns the words that a matching search key contains, in any order. */
export function splitSearchWords(query: string): string[] {
  return removeAbbreviationDot(removeSizeUnit(createSearchKey(query)))
    .split(' ')
    .filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const searchKey = createSearchKey(text);
  return splitSearchWords(query).every((word) => searchKey.includes(word));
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

/** A tab or a line break separates words, so it becomes a space. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[\t\n\v\f\r]+/g, ' ').replace(/[\u0000-\u001f\u007f-\u009f]/g, '');
}

/** Returns `text` without control characters and outer spaces, or null when nothing remains. */
export function trimToNull(text: string | null | undefined): string | null {
  const trimmedText = removeControlCharacters(text ?? '').trim();
  return trimmedText === '' ? null : trimmedText;
}
