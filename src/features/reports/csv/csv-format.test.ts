import { formatCsvRows, getCsvDialect } from './csv-format';

const GERMAN_DIALECT = { delimiter: ';', decimalMark: ',' };

test.each([
  ['en-GB', '.', ','],
  ['fr-FR', ',', ';'],
  ['de-CH', '.', ';'],
])('selects the delimiter of %s', (languageTag, decimalMark, delimiter) => {
  expect(getCsvDialect({ languageTag, decimalMark })).toEqual({ delimiter, decimalMark });
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+24 V', "'+24 V"],
  ['-1 floor', "'-1 floor"],
  ['@van', "'@van"],
  ['00731', '"\t00731"'],
  ['3-4', '"\t3-4"'],
  ['MAR-12', '"\tMAR-12"'],
  ['March 3', '"\tMarch 3"'],
  ['3. März', '"\t3. März"'],
  ['5 pm', '"\t5 pm"'],
  ['TRUE', '"\tTRUE"'],
  ['$5', '"\t$5"'],
  ['Van 3', 'Van 3'],
  ['3x2,5', '3x2,5'],
  ['a;"b"', '"a;""b"""'],
  [-71.5, '-71,5'],
  [12345, '12345'],
  [12.125, '12,13'],
  [-0.001, '0'],
  [new Date('2027-02-01T04:30:00Z'), '2027-01-31 23:30:00'],
])('writes %p as %p', (cell, expectedText) => {
  expect(formatCsvRows([[cell, null]], GERMAN_DIALECT)).toBe(`${expectedText};\r\n`);
});
