import { roundHalfUp } from '@/utils/rounding';
import { convertFromMm, convertToMm } from '@/utils/units';

import { calculateMeasurement } from './calculate';
import { calibrateEstimate } from './calibration';
import { getLengthRange, isEstimate } from './range';

const DRUM = { coreDiameter: 400, width: 500, cableDiameter: 20, fillCoefficient: 0.785 };
const REEL_A = { ...DRUM, outerDiameter: 800 };

function measureReel(method, values, options = {}) {
  return calculateMeasurement({
    method,
    values,
    isFlat: 'cableWidth' in values,
    markUnit: 'm',
    markDirection: null,
    lengthUnit: 'm',
    ...options,
  });
}

function getLowEndM(measurement) {
  return getLengthRange(measurement.lengthMm, measurement).lowMm / 1000;
}

describe.each([
  ['dimensions', REEL_A, 471, true],
  ['dimensions', { ...DRUM, outerDiameter: 600 }, 196.3, true],
  [
    'dimensions',
    {
      outerDiameter: 300,
      coreDiameter: 120,
      width: 150,
      cableWidth: 10,
      cableThickness: 5,
      fillCoefficient: 0.785,
    },
    178,
    true,
  ],
  ['rim', { ...DRUM, flangeDiameter: 1000, rimGap: 100 }, 471, true],
  ['turns', { turnCount: 10, coreDiameter: 400, cableDiameter: 20 }, 13.2, true],
  ['weight', { grossWeight: 24.5, emptyWeight: 5.5, cableWeight: 190 }, 100, true],
  ['marks', { outerMark: 1450, innerMark: 1200 }, 250, false],
  ['known', { knownLength: 305_000 }, 305, false],
])('the %s method with %j', (method, values, expectedM, isExpectedEstimate) => {
  test(`gives ${expectedM} m`, () => {
    expect(roundHalfUp(measureReel(method, values).lengthMm / 1000, 1)).toBe(expectedM);
  });

  test(isExpectedEstimate ? 'is an estimate' : 'is a known length', () => {
    expect(isEstimate(measureReel(method, values))).toBe(isExpectedEstimate);
  });
});

test.each([
  [[30, 12, 18, 1], 890.2],
  [[22.5, 10, 14.25, 0.375], 2693],
])('D, d, W and c of %j inches give %d ft', (inches, expectedFt) => {
  const [outerDiameter, coreDiameter, width, cableDiameter] = inches.map((value) =>
    convertToMm(value, 'in'),
  );
  const { lengthMm } = measureReel('dimensions', {
    ...DRUM,
    outerDiameter,
    coreDiameter,
    width,
    cableDiameter,
  });
  expect(roundHalfUp(convertFromMm(lengthMm, 'ft'), 1)).toBe(expectedFt);
});

test('a missing value gives no measurement', () => {
  expect(measureReel('dimensions', DRUM)).toBeNull();
});

test('the rim method stores the flange and the derived outer diameter', () => {
  const { properties } = measureReel('rim', { ...DRUM, flangeDiameter: 1000, rimGap: 100 });
  expect(properties).toMatchObject({ flangeDiameterMm: 1000, outerDiameterMm: 800 });
});

test('two possible mark readings give no measurement until one is chosen', () => {
  const marks = { outerMark: 9950, innerMark: 30 };
  expect(measureReel('marks', marks)).toBeNull();
  expect(measureReel('marks', marks, { markDirection: 'ascending' }).lengthMm).toBe(80_000);
});

describe('calibration', () => {
  const estimate = measureReel('dimensions', REEL_A);

  test('a true length of 450 m gives k = 0.75', () => {
    expect(calibrateEstimate(estimate, 450_000).measurement.properties).toMatchObject({
      fillCoefficient: 0.75,
      isCalibrated: true,
    });
  });

  test('k = 0.75 gives 187.5 m at 600 mm', () => {
    expect(
      measureReel('dimensions', { ...DRUM, outerDiameter: 600, fillCoefficient: 0.75 }).lengthMm,
    ).toBe(187_500);
  });

  test.each([299_000, 601_000])('a true length of %d mm is out of range', (trueLengthMm) => {
    expect(calibrateEstimate(estimate, trueLengthMm).measurement).toBeNull();
  });

  describe('with k = 0.9', () => {
    const values = { ...REEL_A, fillCoefficient: 0.9 };
    const reel = calibrateEstimate(estimate, 540_000).measurement.properties;

    test('a typed coefficient does not raise the low end', () => {
      expect(getLowEndM(measureReel('dimensions', values))).toBe(374);
    });

    test('a calibrated coefficient raises the low end', () => {
      expect(getLowEndM(measureReel('dimensions', values, { reel }))).toBe(432);
    });

    test('a calibrated coefficient counts as typed after the width changes', () => {
      expect(getLowEndM(measureReel('dimensions', { ...values, width: 1000 }, { reel }))).toBe(749);
    });
  });
});
