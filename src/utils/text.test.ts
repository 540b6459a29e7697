import fc from 'fast-check';

import {
  createGroupKey,
  createSortKey,
  foldText,
  matchesSearch,
  trimToNull,
  truncateText,
} from './text';

describe('createGroupKey', () => {
  test.each([
    ['NYM-J 3x1.5', 'nym-j 3×1,5'],
    ['NYM-J 3x1.5', ' NYM–J  3 x 1.5 '],
    ['NYM-J 3x1.5', 'NYM-J 3*1,5'],
    ['2x2x0.8 mm²', '2 x 2 x 0,8 mm2'],
    ['NYM-J 3x1.5', 'NYM-J 3x1,5 mm²'],
    ['Cat 7 S/FTP', 'Cat.7 S/FTP'],
    ['Cat 7 S/FTP', 'Cat. 7 S/FTP'],
    ['Straße', 'STRASSE'],
    ['Dépôt', 'depot'],
    [null, ' '],
    ['T&E 2.5', 'T&E 2.5mm'],
    ['T&E 2.5', 'T&E 2.5mm²'],
    ['3x2.5', '3x2.5²'],
    ["St Mary's", 'St Mary’s'],
    ['Van 1', 'Van\u200b 1'],
  ])('groups %j with %j', (first, second) => {
    expect(createGroupKey(first)).toBe(createGroupKey(second));
  });

  test.each([
    ['NYM-J 3x1.5', 'NYM-J 3x15'],
    ['NYM-J 3x1.5', 'NYM-O 3x1.5'],
    ['THHN 10 AWG', 'THHN 10 mm²'],
    ['1/0', '10'],
    ['3x.75', '3x75'],
    ['3G.75', '3G 75'],
    ['1²', '12'],
    ['Мой', 'Мои'],
    ['ВВГ 3x1.5', 'ПВС 3x1.5'],
  ])('separates %j from %j', (first, second) => {
    expect(createGroupKey(first)).not.toBe(createGroupKey(second));
  });
});

test.each([
  ['cable', 'Câble'],
  ['3x1.5', 'NYM 3×1,5'],
  ['3x1,', 'NYM 3x1.5'],
  ['3 x', 'NYM 3 x 1.5'],
  ['3*', 'NYM 3*1.5'],
  ['cat.7', 'Cat 7'],
  ['cat.', 'Cat.7'],
  ['12 xhhw', 'XHHW 12'],
  ['xhhw 12', '12 XHHW'],
  ['2.5mm²', 'T&E 2.5'],
])('the search %j matches %j', (query, text) => {
  expect(matchesSearch(text, query)).toBe(true);
});

test('a search needs every word to match', () => {
  expect(matchesSearch('XHHW 10', '12 xhhw')).toBe(false);
});

describe('createSortKey', () => {
  test.each([
    ['apple', 'Banana'],
    ['Éclairage', 'Feeder'],
    ['3x1.25', '3x1.5'],
    ['3x2.5', '3x10'],
  ])('orders %j before %j', (first, second) => {
    expect(createSortKey(first) < createSortKey(second)).toBe(true);
  });

  test('orders numbered names by their numbers', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999), fc.nat(999), (first, second) => {
        const isBefore = createSortKey(`Reel ${first}`) < createSortKey(`Reel ${second}`);
        expect(isBefore).toBe(first < second);
      }),
    );
  });
});

test('truncateText returns a well-formed prefix within maxLength', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, maxLength) => {
      const prefix = text.slice(0, maxLength);
      const expected = prefix.isWellFormed() ? prefix : prefix.slice(0, -1);
      expect(truncateText(text, maxLength)).toBe(expected);
    }),
  );
});

test.each([
  [' Van 2 ', 'Van 2'],
  ['  ', null],
  ['\0Mill\tLane\x7f', 'Mill Lane'],
  ['\0', null],
  [undefined, null],
])('trimToNull(%j) is %j', (text, expected) => {
  expect(trimToNull(text)).toBe(expected);
});

test('foldText folds ASCII text alike with and without a zero-width space', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 40 }), (text) => {
      expect(foldText(text)).toBe(foldText(`${text}\u200b`));
    }),
  );
});
