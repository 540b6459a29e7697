import {
  createDayRange,
  getPresetRange,
  listDays,
  parseDateRange,
  serializeDateRange,
  shiftRange,
} from './date-range';

// The tests run in America/New_York, where clocks change on 14 March and 7 November 2027.
function parseMidnight(date) {
  return Date.parse(`${date}T00:00`);
}

function parseRange(text) {
  const [from, to] = text.split('/').map(parseMidnight);
  return { from, to };
}

test.each([
  ['today', '2027-03-31/2027-04-01'],
  ['lastSevenDays', '2027-03-25/2027-04-01'],
  ['thisMonth', '2027-03-01/2027-04-01'],
  ['lastMonth', '2027-02-01/2027-03-01'],
  ['thisYear', '2027-01-01/2028-01-01'],
])('preset %s at 23:30 on 31 March is %s', (preset, expected) => {
  expect(getPresetRange(preset, Date.parse('2027-03-31T23:30'))).toEqual(parseRange(expected));
});

test.each([
  ['2027-01-01/2027-02-01', '2027-02-01/2027-03-01'],
  ['2027-01-01/2028-01-01', '2028-01-01/2029-01-01'],
  ['2026-10-01/2027-01-01', '2027-01-01/2027-04-01'],
  ['2027-03-14/2027-03-15', '2027-03-15/2027-03-16'],
  ['2027-11-01/2027-11-08', '2027-11-08/2027-11-15'],
])('%s shifts to %s and back', (earlier, later) => {
  expect(shiftRange(parseRange(earlier), 1)).toEqual(parseRange(later));
  expect(shiftRange(parseRange(later), -1)).toEqual(parseRange(earlier));
});

test('a day range accepts its last day first', () => {
  const range = createDayRange(Date.parse('2027-01-20T08:00'), Date.parse('2027-01-05T23:59'));
  expect(range).toEqual(parseRange('2027-01-05/2027-01-21'));
});

test('days start at midnight across a clock change', () => {
  const expectedDays = ['2027-11-06', '2027-11-07', '2027-11-08'].map(parseMidnight);
  expect(listDays(parseRange('2027-11-06/2027-11-09'))).toEqual(expectedDays);
});

test.each([parseRange('2027-01-05/2027-01-21'), null])('%j survives route parameters', (range) => {
  expect(parseDateRange(serializeDateRange(range))).toEqual(range);
});

test.each([
  { from: '5' },
  { from: 'abc', to: '5' },
  { from: '5', to: '5' },
  { from: '9', to: '5' },
  { from: '5', to: '9'.repeat(20) },
])('invalid parameters %j mean all time', (params) => {
  expect(parseDateRange(params)).toBeNull();
});
