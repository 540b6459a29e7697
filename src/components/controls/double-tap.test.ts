import { acceptTap, createTapTarget, preventTapRepeat } from './double-tap';

const LEFT_BOUNDS = { left: 0, right: 100, top: 0, bottom: 56 };
const RIGHT_BOUNDS = { left: 106, right: 206, top: 0, bottom: 56 };

let timestamp = 0;

function tapTarget(target, { x = 95, intervalMs = 1000, durationMs = 0 } = {}) {
  const start = { x, y: 28, timestamp: timestamp + intervalMs };
  timestamp = start.timestamp + durationMs;
  return acceptTap(target, start, { ...start, timestamp });
}

const createLeftTarget = () => createTapTarget(() => LEFT_BOUNDS);
const createRightTarget = () => createTapTarget(() => RIGHT_BOUNDS);

describe('a target created after the first tap', () => {
  beforeEach(() => void tapTarget(createLeftTarget()));

  test.each([120, 220, 300])('rejects a second tap after %i ms', (intervalMs) => {
    expect(tapTarget(createLeftTarget(), { intervalMs })).toBe(false);
  });

  test('rejects a long second tap that starts within the interval', () => {
    expect(tapTarget(createLeftTarget(), { intervalMs: 220, durationMs: 200 })).toBe(false);
  });

  test('accepts a tap after 301 ms', () => {
    expect(tapTarget(createLeftTarget(), { intervalMs: 301 })).toBe(true);
  });

  test('accepts an immediate tap 29 pt away', () => {
    expect(tapTarget(createLeftTarget(), { x: 66, intervalMs: 10 })).toBe(true);
  });

  test('measures the interval from the last accepted tap', () => {
    const target = createLeftTarget();
    tapTarget(target, { intervalMs: 200 });
    expect(tapTarget(target, { intervalMs: 200 })).toBe(true);
  });
});

test('an unchanged target accepts both taps', () => {
  const target = createLeftTarget();
  expect([tapTarget(target), tapTarget(target, { intervalMs: 120 })]).toEqual([true, true]);
});

test('an unchanged adjacent target accepts the second tap', () => {
  const adjacentTarget = createRightTarget();
  tapTarget(createLeftTarget());
  preventTapRepeat();
  expect(tapTarget(adjacentTarget, { x: 110, intervalMs: 120 })).toBe(true);
});

test('a target that moved under the first tap rejects the second', () => {
  let bounds = RIGHT_BOUNDS;
  const movingTarget = createTapTarget(() => bounds);
  tapTarget(createLeftTarget());
  bounds = LEFT_BOUNDS;
  expect(tapTarget(movingTarget, { intervalMs: 120 })).toBe(false);
});

test('a target that an unmounted control uncovered rejects the second tap', () => {
  const coveredTarget = createRightTarget();
  let bounds = LEFT_BOUNDS;
  tapTarget(createTapTarget(() => bounds));
  bounds = undefined;
  expect(tapTarget(coveredTarget, { x: 110, intervalMs: 120 })).toBe(false);
});

test('a target rejects the second tap after preventTapRepeat', () => {
  const target = createLeftTarget();
  tapTarget(target);
  preventTapRepeat();
  expect(tapTarget(target, { intervalMs: 120 })).toBe(false);
});
