import fc from 'fast-check';

import { DIMENSION_FIELDS } from '../fields';
import { calculateReelLayout } from './reel-layout';
import { buildDimensionsScene, buildRimScene, buildTurnsScene } from './side-scenes';

test('the drawing follows the entered proportions', () => {
  const layout = calculateReelLayout({ outerDiameter: 800, coreDiameter: 400, width: 500 }, false, {
    width: 480,
    height: 320,
  });
  expect(layout.coreRadius / layout.outerRadius).toBeCloseTo(400 / 800);
  expect(layout.width / (2 * layout.outerRadius)).toBeCloseTo(500 / 800);
});

test('partial and impossible values give finite paths', () => {
  const dimension = fc.double({ min: 0.001, max: 5000, noNaN: true });
  const values = fc.record(
    Object.fromEntries(DIMENSION_FIELDS.map((field) => [field, dimension])),
    { requiredKeys: [] },
  );
  const sceneBuilder = fc.constantFrom(buildDimensionsScene, buildRimScene, buildTurnsScene);
  fc.assert(
    fc.property(values, fc.boolean(), sceneBuilder, (fieldValues, isFlat, buildScene) => {
      const scene = buildScene(
        calculateReelLayout(fieldValues, isFlat, { width: 280, height: 104 }),
        isFlat,
      );
      expect(JSON.stringify(scene)).not.toMatch(/NaN|Infinity|null/);
    }),
  );
});
