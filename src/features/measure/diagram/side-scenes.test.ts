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

test('a partial top layer is drawn with fewer turns', () => {
  const layout = calculateReelLayout({}, false, { width: 480, height: 320 });
  const countTurns = (fraction) =>
    buildDimensionsScene(layout, false, fraction)
      .background.find(({ fill }) => fill === 'cable')
      .path.split('M').length;
  expect(countTurns(0.5)).toBeLessThan(countTurns(1));
});

test('partial and impossible values give finite paths', () => {
  const dimension = fc.double({ min: 0.001, max: 5000, noNaN: true });
  const values = fc.record(
    Object.fromEntries(DIMENSION_FIELDS.map((field) => [field, dimension])),
    { requiredKeys: [] },
  );
  const sceneBuilder = fc.constantFrom(buildDimensionsScene, buildRimScene, buildTurnsScene);
  fc.assert(
    fc.property(
      values,
      fc.boolean(),
      sceneBuilder,
      fc.constantFrom(140, 280),
      (fieldValues, isFlat, buildScene, width) => {
        const scene = buildScene(
          calculateReelLayout(fieldValues, isFlat, { width, height: 104 }),
          isFlat,
        );
        expect(JSON.stringify(scene)).not.toMatch(/NaN|Infinity|null/);
      },
    ),
  );
});
