import { parseLengthColumn } from './length-column';

function parseColumn(cells, decimalMark = null) {
  return parseLengthColumn(cells, { unit: 'm', decimalMark });
}

function parseFirstCell(cells, decimalMark = null) {
  return parseColumn(cells, decimalMark).results[0];
}

test.each([
  ['212.5 m', 212_500],
  ['212,5m', 212_500],
  ['100 ft.', 30_480],
  ["100'", 30_480],
  ['22 1/2 feet', 6858],
  ['1.2 km', 1_200_000],
  ['10 yd', 9144],
  ['40 mètres', 40_000],
  ['0', 0],
  ['', null],
  [1.125, 1125],
])('reads %p', (cell, lengthMm) => {
  expect(parseFirstCell([cell])).toEqual({ lengthMm });
});

test.each(['12abc', '1e3', '0x10', '1.2.3', 'Infinity', 'n/a', '#REF!', 'about 40', '5 kg', 'm'])(
  'rejects %s as not a number',
  (cell) => {
    expect(parseFirstCell([cell])).toEqual({ errorCode: 'notNumber' });
  },
);

test.each([
  '12-May',
  '12. Mai',
  'janv-25',
  '12/05/2026',
  '2026-05-12',
  '12.05.',
  '01.05',
  '3/8',
  new Date(0),
])('rejects %p as a date', (cell) => {
  expect(parseFirstCell([cell])).toEqual({ errorCode: 'date' });
});

test.each(['40/100', '40 / 100 m', '1 250/2000', '40 of 100', '½'])(
  'rejects %p as two numbers',
  (cell) => {
    expect(parseFirstCell([cell])).toEqual({ errorCode: 'twoNumbers' });
  },
);

test.each(['-5', -5, '100001'])('rejects %p as out of range', (cell) => {
  expect(parseFirstCell([cell])).toEqual({ errorCode: 'outOfRange' });
});

describe('decimal mark', () => {
  test.each([
    [['1,250', '12.5'], 1_250_000],
    [['1,250', '12,5'], 1250],
    [['1.250', '2.150,5'], 1_250_000],
    [['1.250', '0.785'], 1250],
    [['1.250', '1.250.000 mm'], 1_250_000],
  ])('follows the other values of %p', (cells, lengthMm) => {
    expect(parseFirstCell(cells)).toEqual({ lengthMm });
  });

  test.each([[['1,250', '400']], [['1.250', '400']], [['1,250', '1.5', '2,5']], [['1,250', 1.5]]])(
    'is ambiguous in %p',
    (cells) => {
      expect(parseFirstCell(cells)).toEqual({ errorCode: 'ambiguous' });
    },
  );

  test('applies one answer to the whole column', () => {
    expect(parseColumn(['1,250', '2,000'], '.').results).toEqual([
      { lengthMm: 1_250_000 },
      { lengthMm: 2_000_000 },
    ]);
  });

  test('still reports the ambiguous cell after the answer, so that it can be changed', () => {
    expect(parseColumn(['400', '1,250'], '.').ambiguousCell.text).toBe('1,250');
  });

  test('ignores the answer when the values settle the mark', () => {
    expect(parseFirstCell(['1,250', '12,5'], '.')).toEqual({ lengthMm: 1250 });
  });

  test('takes the only reading that is in range', () => {
    expect(parseFirstCell(['196.125'])).toEqual({ lengthMm: 196_125 });
  });
});
