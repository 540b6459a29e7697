export type DecimalMark = '.' | ',';

export type ParsedNumber =
  | { status: 'empty' }
  | { status: 'invalid' }
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number };

export interface ParseNumberOptions {
  /** The decimal mark that the author of the text is expected to use. */
  decimalMark: DecimalMark;
  /** Resolves an ambiguous input when exactly one of its two readings is in range. */
  isInRange?: (value: number) => boolean;
}

/** Longer input is invalid, which also bounds the cost of the regular expressions. */
export const MAX_NUMBER_TEXT_LENGTH = 32;

const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;

/** Group 1 is the integer part, with one consistent thousands separator; group 3 the fraction. */
const DECIMAL_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

function parseDecimal(text: string, decimalMark: DecimalMark): number | null {
  const match = DECIMAL_PATTERNS[decimalMark].exec(text);
  if (!match) return null;
  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match[3] ?? '';
  if (integerDigits === '' && fractionDigits === '') return null;
  return Number(`0${integerDigits}.${fractionDigits}0`);
}

/** Parses `3/8` and `22 1/2`. An improper fraction is rejected: `221/2` is a missing space. */
function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  return numerator < denominator ? Number(match[1] ?? 0) + numerator / denominator : null;
}

/** Parses a non-negative number with either decimal mark, thousands separators or a fraction. */
export function parseNumber(
  input: string,
  { decimalMark, isInRange = () => true }: ParseNumberOptions,
): ParsedNumber {
  const trimmedInput = input.trim();
  if (trimmedInput === '') return { status: 'empty' };
  if (trimmedInput.length > MAX_NUMBER_TEXT_LENGTH) return { status: 'invalid' };

  const text = trimmedInput
    .replace(/\s/g, ' ')
    .replace(VULGAR_FRACTION_PATTERN, (glyph) => ` ${glyph.normalize('NFKD').replace('⁄', '/')}`)
    .trim();
  const otherMark = decimalMark === '.' ? ',' : '.';
  const expectedReading = parseFraction(text) ?? parseDecimal(text, decimalMark);
  const otherReading = parseDecimal(text, otherMark);

  if (expectedReading === null) {
    return otherReading === null ? { status: 'invalid' } : { status: 'valid', value: otherReading };
  }
  if (otherReading === null || !text.includes(otherMark) || !isInRange(otherReading)) {
    return { status: 'valid', value: expectedReading };
  }
  return isInRange(expectedReading)
    ? { status: 'ambiguous', groupedValue: expectedReading, decimalValue: otherReading }
    : { status: 'valid', value: otherReading };
}
