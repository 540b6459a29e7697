import fc from 'fast-check';

import { roundHalfUp } from '@/utils/rounding';
import { convertFromMm } from '@/utils/units';

import {
  getAcrossTurnsToleranceMm,
  getTypedToleranceMm,
  inferToleranceMm,
} from './cable-tolerance';
import { roundRangeOutward } from './range';
import { estimateWinding, findNarrowingStep } from './winding-estimate';

function buildRoundCable(sizeMm, toleranceMm) {
  return {
    isFlat: false,
    cableWidthMm: sizeMm,
    cableThicknessMm: sizeMm,
    cableWidthToleranceMm: toleranceMm,
    cableThicknessToleranceMm: toleranceMm,
  };
}

const REEL_A = {
  outerDiameterMm: 800,
  coreDiameterMm: 400,
  widthMm: 500,
  ...buildRoundCable(20, 0.5),
  fillCoefficient: 0.785,
  isCalibrated: false,
  topLayerFraction: null,
};
/** D = 5, d = 3, W = 5 and c = 1/8 in. */
const SPOOL = {
  ...REEL_A,
  outerDiameterMm: 127,
  coreDiameterMm: 76.2,
  widthMm: 127,
  ...buildRoundCable(3.175, 25.4 / 32),
};

/** Returns the estimate, the low end and the high end, as displayed. */
function getFigures(input, unit = 'm') {
  const { lengthMm, ...range } = estimateWinding(input);
  const { low, high } = roundRangeOutward(range, unit);
  return [roundHalfUp(convertFromMm(lengthMm, unit), 1), low, high];
}

describe('the likely range', () => {
  test.each([
    ['Reel A', REEL_A, 'm', [471, 374, 509]],
    ['Reel A with a full top layer', { ...REEL_A, topLayerFraction: 1 }, 'm', [471, 396, 510]],
    ['Reel A with half a top layer', { ...REEL_A, topLayerFraction: 0.5 }, 'm', [440.4, 370, 477]],
    ['Reel A with two layers', { ...REEL_A, outerDiameterMm: 480 }, 'm', [69.1, 31, 76]],
    ['a spool of 1/8 in cable', SPOOL, 'ft', [334.9, 190, 599]],
    [
      'a spool of 3.3 mm ± 3% cable',
      { ...SPOOL, ...buildRoundCable(3.3, 0.099) },
      'ft',
      [310, 233, 351],
    ],
  ])('of %s', (_title, input, unit, expectedFigures) => {
    expect(getFigures(input, unit)).toEqual(expectedFigures);
  });

  test('of a calibrated reel has no cable tolerance', () => {
    expect(estimateWinding({ ...SPOOL, isCalibrated: true })).toEqual(
      estimateWinding({ ...SPOOL, ...buildRoundCable(3.175, 0) }),
    );
  });

  test('limits a tolerance to half of the size', () => {
    expect(estimateWinding({ ...SPOOL, ...buildRoundCable(1, 5) })).toEqual(
      estimateWinding({ ...SPOOL, ...buildRoundCable(1, 0.5) }),
    );
  });

  test('of flat cable multiplies the ratios of both sides', () => {
    const flatCable = { isFlat: true, cableWidthMm: 10, cableThicknessMm: 5 };
    const input = {
      ...REEL_A,
      outerDiameterMm: 300,
      coreDiameterMm: 120,
      widthMm: 150,
      ...flatCable,
    };
    // Below: 26.71, 5.61, 23.89 and 13.89 m. Above: 10.68, 5.61 and 30.19 m.
    expect(getFigures(input)).toEqual([178, 139, 211]);
  });

  test('keeps its low end for a typed coefficient above the default', () => {
    expect(getFigures({ ...REEL_A, fillCoefficient: 0.9 })).toEqual([540, 374, 584]);
  });

  test('contains the estimate and no negative length', () => {
    const size = (max) => fc.double({ min: 0.1, max, noNaN: true });
    const fraction = fc.constantFrom(null, 1, 0.75, 0.5, 0.25);
    fc.assert(
      fc.property(
        size(80),
        size(5),
        size(1000),
        fraction,
        (cableMm, toleranceMm, depthMm, topLayerFraction) => {
          const { lowMm, lengthMm, highMm } = estimateWinding({
            ...REEL_A,
            ...buildRoundCable(cableMm, toleranceMm),
            outerDiameterMm: 400 + 2 * cableMm + depthMm,
            topLayerFraction,
          });
          expect(lowMm >= 0 && lowMm < lengthMm && lengthMm < highMm && highMm < Infinity).toBe(
            true,
          );
        },
      ),
    );
  });
});

describe('the tolerance', () => {
  test.each([
    [20, 'mm', 0.5],
    [20, 'cm', 0.5],
    [6.5, 'mm', 0.1],
    [12.7, 'mm', 0.1],
    [12.7, 'in', 25.4 / 32],
    [4.7625, 'in', 25.4 / 32],
    [3.302, 'in', 0.1],
  ])('of %d mm typed in %s is %d mm', (sizeMm, unit, expectedMm) => {
    expect(getTypedToleranceMm(sizeMm, unit)).toBeCloseTo(expectedMm, 9);
  });

  test.each([
    [20, 0.5],
    [3.175, 25.4 / 32],
    [6.5, 0.1],
  ])('of a stored %d mm is inferred as %d mm', (sizeMm, expectedMm) => {
    expect(inferToleranceMm(sizeMm)).toBeCloseTo(expectedMm, 9);
  });

  test.each([
    [10, 'mm', 0.1],
    [4, 'in', 25.4 / 64],
  ])('across %d turns in %s is %d mm', (turnCount, unit, expectedMm) => {
    expect(getAcrossTurnsToleranceMm(turnCount, unit)).toBeCloseTo(expectedMm, 9);
  });
});

test.each([
  ['Reel A', REEL_A, 'topLayer'],
  ['Reel A with a stated top layer', { ...REEL_A, topLayerFraction: 0.5 }, null],
  ['thin cable read with a tape', SPOOL, 'acrossTurns'],
  ['thin cable on a calibrated reel', { ...SPOOL, isCalibrated: true }, 'topLayer'],
  ['many layers of a size read with callipers', { ...REEL_A, ...buildRoundCable(6.5, 0.1) }, null],
])('the narrowing step for %s', (_title, input, expectedStep) => {
  expect(findNarrowingStep(input, 0.1)).toBe(expectedStep);
});
