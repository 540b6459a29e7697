import { foldText } from '../text';
import { findUnit } from './sheet-units';

/** `3`, `3.00`, `3 x`, `x3`, `3 Stk.` The groups are the digits and the word after them. */
const COUNT_PATTERN = /^x? ?(\d{1,9})(?:[.,]0{1,2})? ?([a-z]*)\.?$/;

/** Returns the whole number of items that `text` states, or null. A length is not a count. */
export function parseCount(text: string): number | null {
  const [, digits, word = ''] = COUNT_PATTERN.exec(foldText(text)) ?? [];
  return digits === undefined || findUnit(word) !== null ? null : Number(digits);
}
