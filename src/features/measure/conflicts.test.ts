import { findConflict } from './conflicts';

test.each([
  [{ coreDiameter: 900, outerDiameter: 800 }, 'outerNotAboveCore'],
  [{ coreDiameter: 800, outerDiameter: 800 }, 'outerNotAboveCore'],
  [{ coreDiameter: 400, flangeDiameter: 400 }, 'flangeNotAboveCore'],
  [{ coreDiameter: 400, flangeDiameter: 1000, rimGap: 300 }, 'gapPastCore'],
  [{ outerDiameter: 1001, flangeDiameter: 1000 }, 'outerAboveFlange'],
  [{ width: 20, cableDiameter: 20 }, 'widthTooSmall'],
  [{ width: 150, cableDiameter: 200 }, 'cableWiderThanReel'],
  [{ coreDiameter: 0.4, cableDiameter: 20 }, 'coreTooSmall'],
  [{ turnCount: 10, coreDiameter: 400, cableDiameter: 2010 }, 'cableThickerThanCore'],
  [{ coreDiameter: 400, flangeDiameter: 440, cableDiameter: 20 }, 'flangeTooSmall'],
  [{ turnCount: 51, width: 500, cableDiameter: 20 }, 'tooManyTurns'],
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
  { turnCount: 50, width: 500, cableDiameter: 20 },
  { grossWeight: 5, emptyWeight: 5 },
])('%j has no conflict', (values) => {
  expect(findConflict(values)).toBeNull();
});
