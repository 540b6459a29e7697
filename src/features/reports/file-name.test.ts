import { createFileStem } from './file-name';

jest.useFakeTimers({ now: new Date(2027, 0, 15) });

test.each([
  ['Mill Lane', 'cabletally-usage-Mill-Lane-2027-01-15'],
  ['Küche, Étage 2', 'cabletally-usage-Küche-Étage-2-2027-01-15'],
  ['../A/B: "50%" #1?', 'cabletally-usage-A-B-50-1-2027-01-15'],
  ['Мой дом', 'cabletally-usage-Мой-дом-2027-01-15'],
  ['🏠', 'cabletally-usage-2027-01-15'],
  [null, 'cabletally-usage-2027-01-15'],
])('the subject %j gives %s', (subject, expected) => {
  expect(createFileStem('usage', subject)).toBe(expected);
});
