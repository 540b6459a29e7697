import { applyKey } from './apply-key';

test.each([
  ['12', 'digit', '3', '123'],
  ['', 'decimalMark', ',', '0,'],
  ['1.5', 'decimalMark', ',', '1.5'],
  ['123', 'backspace', undefined, '12'],
  ['22', 'fraction', '1/2', '22 1/2'],
  ['', 'fraction', '3/8', '3/8'],
  ['22 1/2', 'fraction', '11/16', '22 11/16'],
  ['22.5', 'fraction', '1/4', '22 1/4'],
  ['22 1/2', 'digit', '5', '22 1/2'],
  ['22 11/16', 'backspace', undefined, '22'],
])('"%s" with the %s key %s gives "%s"', (text, type, keyText, expectedText) => {
  expect(applyKey(text, { type, text: keyText })).toBe(expectedText);
});
