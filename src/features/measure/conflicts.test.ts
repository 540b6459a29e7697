import { findConflict } from './conflicts';

test.each([
  [{ coreDiameter: 900, outerDiameter: 800 }, 'outerNotAboveCore'],
  [{ coreDiameter: 800, outerDiameter: 800 }, 'outerNotAboveCore'],
  [{ coreDiameter: 400, flangeDiameter: 400 }, 'flangeNotAboveCore'],
  [{ coreDiameter: 400, flangeDiameter: 1000, rimGap: 300 }, 'gapPastCore'],
  [{ outerDiameter: 1001, flangeDiameter: 1000 }, 'outerAboveFlange'],
  [{ width: 20, cableDiameter: 20 }, 'cableWiderThanReel'],
  [{ coreDiameter: 400, outerDiameter: 440, cableDiameter: 20 }, 'lastLayer'],
  [{ coreDiameter: 254, outerDiameter: 273.05, cableDiameter: 9.525 }, 'lastLayer'],
  [{ coreDiameter: 400, outerDiameter: 410, cableWidth: 12, cableThickness: 5 }, 'lastLayer'],
  [{ grossWeight: 5, emptyWeight: 5.5 }, 'emptyAboveGross'],
])('%j has the conflict %s', (values, expectedCode) => {
  expect(findConflict(values).code).toBe(expectedCode);
});

test.each([
  {},
  { coreDiameter: 900 },
  { coreDiameter: 400, outerDiameter: 441, cableDiameter: 20 },
  { grossWeight: 5, emptyWeight: 5 },
])('%j has no conflict', (values) => {
  expect(findConflict(values)).toBeNull();
});

test('100 turns of 20 mm cable do not fit a reel that is 500 mm wide', () => {
  expect(findConflict({ turnCount: 100, cableDiameter: 20 }, 500).code).toBe('tooManyTurns');
});
