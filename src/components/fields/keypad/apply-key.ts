export type KeypadKey =
  | { type: 'digit' | 'decimalMark' | 'fraction'; text: string }
  | { type: 'backspace' };

const TRAILING_FRACTION_PATTERN = /\s*\d+\/\d+$/;

/** Returns `text` after one key press. Keys edit the end, and a fraction acts as one character. */
export function applyKey(text: string, key: KeypadKey): string {
  const textWithoutFraction = text.replace(TRAILING_FRACTION_PATTERN, '');
  const hasFraction = textWithoutFraction !== text;

  switch (key.type) {
    case 'backspace':
      return hasFraction ? textWithoutFraction : text.slice(0, -1);
    case 'digit':
      return hasFraction ? text : text + key.text;
    case 'decimalMark':
      return hasFraction || /[.,]/.test(text) ? text : (text || '0') + key.text;
    case 'fraction':
      return `${textWithoutFraction.replace(/[.,].*$/, '')} ${key.text}`.trim();
  }
}
