import fc from 'fast-check';

import { getUnloggedMm } from '@/features/ledger/entries';
import { roundLengthMm } from '@/utils/units';

import { getDisplayedLengths } from './displayed-lengths';

test('12.25 m off 100 m is displayed as 12.2 m off, with 87.8 m left', () => {
  const lengths = { lengthBeforeMm: 100_000, deltaMm: -12_250, lengthAfterMm: 87_750 };
  expect(getDisplayedLengths(lengths, 'm')).toMatchObject({
    deltaMm: -12_200,
    lengthAfterMm: 87_800,
  });
});

test('the displayed lengths of any change add up', () => {
  const lengthMm = fc.nat(100_000_000).map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(
      lengthMm,
      lengthMm,
      fc.constantFrom('m', 'ft'),
      (lengthBeforeMm, lengthAfterMm, unit) => {
        const deltaMm = roundLengthMm(lengthAfterMm - lengthBeforeMm);
        const lengths = getDisplayedLengths({ lengthBeforeMm, deltaMm, lengthAfterMm }, unit);
        expect(getUnloggedMm(lengths)).toBe(0);
      },
    ),
  );
});
