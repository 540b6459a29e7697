import fc from 'fast-check';

import { getCapacityMm, listMarkSpans, selectMarkSpan } from './jacket-marks';

function listLengthsM(value, endValue, { capacityM = null, direction = null, unit = 'm' } = {}) {
  return listMarkSpans({ value, unit, direction }, endValue, capacityM && capacityM * 1000).map(
    ({ lengthMm }) => lengthMm / 1000,
  );
}

test.each([
  ['rising marks', 1200, 1450, {}, [250]],
  ['falling marks', 1450, 1200, {}, [250]],
  ['marks in feet', 100, 1100, { unit: 'ft' }, [304.8]],
  ['a rollover on a 500 m reel', 9950, 30, { capacityM: 500 }, [80]],
  ['a falling rollover on a 500 m reel', 30, 9950, { capacityM: 500 }, [80]],
  ['a rollover with no known capacity', 9950, 30, {}, [9920, 80]],
  ['a reel that holds both readings', 1000, 5500, { capacityM: 6000 }, [4500, 5500]],
  ['a known direction', 1000, 5500, { capacityM: 6000, direction: 'descending' }, [5500]],
  ['a mark against the known direction', 500, 520, { capacityM: 500, direction: 'descending' }, []],
  ['marks half a cycle apart', 5000, 0, {}, [5000]],
  ['five-digit marks, which do not roll over', 10_030, 950, {}, [9080]],
  ['a span longer than the reel', 100, 700, { capacityM: 500 }, [600]],
])('%s', (_title, startValue, endValue, options, expectedLengthsM) => {
  expect(listLengthsM(startValue, endValue, options)).toEqual(expectedLengthsM);
});

test.each([
  [4016, 0, null, 4_016_000],
  [4016, 0, 'ascending', 5_984_000],
  [9950, 30, null, undefined],
])(
  'marks %d and %d with the chosen direction %s select %s mm',
  (value, endValue, direction, expectedMm) => {
    const spans = listMarkSpans({ value, unit: 'm', direction: null }, endValue, null);
    expect(selectMarkSpan(spans, direction)?.lengthMm).toBe(expectedMm);
  },
);

test('on a reel under 5,000 m, the only reading is the true length', () => {
  fc.assert(
    fc.property(
      fc.nat(9999),
      fc.integer({ min: 1, max: 4999 }),
      fc.constantFrom(1, -1),
      (startValue, lengthM, sign) => {
        const endValue = (startValue + sign * lengthM + 10_000) % 10_000;
        expect(listLengthsM(startValue, endValue, { capacityM: 4999 })).toEqual([lengthM]);
      },
    ),
  );
});

test.each([
  [6000, 1000, 7050, [6050, 3950]],
  [5000, 8000, 3020, [4980, 5020]],
  [500, 9950, 30, [80]],
])(
  'on a reel saved as %d m, the marks %d and %d read as %j',
  (savedM, startValue, endValue, expectedLengthsM) => {
    const capacityM = getCapacityMm({ fullLengthMm: savedM * 1000, marginAboveMm: 0 }) / 1000;
    expect(listLengthsM(startValue, endValue, { capacityM })).toEqual(expectedLengthsM);
  },
);
