import { joinCableType } from './cable-type';
import { parseCount } from './count-cell';
import { parseJacketColor } from './jacket-color';

test.each([
  ['XHHW', '', '2/0', 'Size', 'XHHW 2/0'],
  ['XHHW', '', '8', 'AWG', 'XHHW 8 AWG'],
  ['NYY-J', '5', '10', 'mm²', 'NYY-J 5x10'],
  ['NYY-J', '5.0', '10.00', 'mm²', 'NYY-J 5x10'],
  ['R2V', '3G', '2,5', 'Section', 'R2V 3G2,5'],
  ['NYY-J 5×2,5', '5', '2.5', 'Size', 'NYY-J 5×2,5'],
  ['SWA 16', '', '6', 'Size', 'SWA 16 6'],
  ['OS2', '24', '', '', 'OS2 24'],
])('joins %p, %p and %p under %p', (type, cores, size, sizeHeader, expectedType) => {
  expect(joinCableType({ type, cores, size, sizeHeader })).toBe(expectedType);
});

test.each([
  ['BLK', 'black'],
  ['Gray', 'grey'],
  ['Bleu clair', 'blue'],
  ['hellblau', 'blue'],
  ['weiß', 'white'],
  ['Green & yellow', 'greenYellow'],
  ['V/J', 'greenYellow'],
  ['gn-ge', 'greenYellow'],
  ['Red/black', null],
  ['Aqua', null],
])('reads the colour %s', (text, expectedColor) => {
  expect(parseJacketColor(text)).toBe(expectedColor);
});

test.each([
  ['3', 3],
  ['3,00', 3],
  ['3 ×', 3],
  ['3 Stk.', 3],
  ['2.5', null],
  ['3 m', null],
  ['1.000', null],
])('reads the count %s', (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});
