import { isDatedBefore, parseRowDate } from './row-dates';

const CHANGED_AT = new Date(2027, 2, 4, 14, 5, 30, 500).getTime();

test.each([
  ['2027-03-04 14:05:29', true],
  ['2027-03-04 14:05:30', false],
  ['04.03.2027 14:04', true],
  ['04.03.2027 14:05', false],
  ['3/4/2027 2:05 PM', false],
  ['04/03/27 14:05', false],
  ['3/4/2027 2:04 PM', true],
  ['2027-03-03', true],
  ['2027-03-04', false],
  ['25/3/2027', false],
  [new Date('2027-03-04T14:05:29.999Z'), false],
  [new Date('2027-03-04T14:05:28Z'), true],
  [new Date('2027-03-04'), false],
  ['', false],
])('compares %p with a change on 4 March at 14:05:30', (cell, isBefore) => {
  expect(isDatedBefore(parseRowDate(cell), CHANGED_AT)).toBe(isBefore);
});
