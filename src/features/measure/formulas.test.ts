import fc from 'fast-check';

import { calculateWoundLengthMm } from './formulas';

const windingArbitrary = fc
  .record({
    coreDiameterMm: fc.integer({ min: 20, max: 2000 }),
    depthMm: fc.integer({ min: 1, max: 1000 }),
    widthMm: fc.integer({ min: 20, max: 2000 }),
    cableWidthMm: fc.integer({ min: 1, max: 80 }),
    cableThicknessMm: fc.integer({ min: 1, max: 80 }),
  })
  .map(({ depthMm, ...winding }) => ({
    ...winding,
    outerDiameterMm: winding.coreDiameterMm + 2 * depthMm,
  }));

// Calculated capacities of GOST 5151 drums, from the supplier's table in github.com/mvBugs/dat.test.
// The table uses k = π/4 and a winding 130 mm smaller than the flange, and rounds down to 50 m.
test.each([
  [800, 450, 230, 7, 900],
  [1000, 545, 500, 8, 2800],
  [1220, 650, 500, 9, 3700],
  [1400, 750, 710, 7, 11_950],
])(
  'flange %d, core %d, width %d and cable %d mm hold %d m',
  (flangeMm, coreDiameterMm, widthMm, cableMm, expectedM) => {
    const winding = {
      outerDiameterMm: flangeMm - 130,
      coreDiameterMm,
      widthMm,
      cableWidthMm: cableMm,
      cableThicknessMm: cableMm,
    };
    expect(Math.floor(calculateWoundLengthMm(winding, Math.PI / 4) / 50_000) * 50).toBe(expectedM);
  },
);

test('with k = π/4 the length equals the sum of square-packed turns', () => {
  const count = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(windingArbitrary, count, count, (winding, layerCount, turnsPerLayer) => {
      const { coreDiameterMm, cableWidthMm, cableThicknessMm } = winding;
      let expectedMm = 0;
      for (let layer = 0; layer < layerCount; layer += 1) {
        expectedMm +=
          turnsPerLayer * Math.PI * (coreDiameterMm + (2 * layer + 1) * cableThicknessMm);
      }
      const packedWinding = {
        ...winding,
        widthMm: turnsPerLayer * cableWidthMm,
        outerDiameterMm: coreDiameterMm + 2 * layerCount * cableThicknessMm,
      };
      expect(calculateWoundLengthMm(packedWinding, Math.PI / 4) / expectedMm).toBeCloseTo(1, 10);
    }),
  );
});

test('the inner and outer parts of a winding add up to the whole', () => {
  fc.assert(
    fc.property(windingArbitrary, (winding) => {
      const splitMm = (winding.coreDiameterMm + winding.outerDiameterMm) / 2;
      const innerMm = calculateWoundLengthMm({ ...winding, outerDiameterMm: splitMm }, 0.785);
      const outerMm = calculateWoundLengthMm({ ...winding, coreDiameterMm: splitMm }, 0.785);
      expect((innerMm + outerMm) / calculateWoundLengthMm(winding, 0.785)).toBeCloseTo(1, 10);
    }),
  );
});

test('scaling every dimension scales the length by the same factor', () => {
  fc.assert(
    fc.property(windingArbitrary, (winding) => {
      const scaledWinding = Object.fromEntries(
        Object.entries(winding).map(([key, value]) => [key, value * 25.4]),
      );
      expect(
        calculateWoundLengthMm(scaledWinding, 0.785) / calculateWoundLengthMm(winding, 0.785),
      ).toBeCloseTo(25.4, 8);
    }),
  );
});
