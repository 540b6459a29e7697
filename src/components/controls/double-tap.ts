/*
 * The double-tap rule: a quick second tap never presses a control that appeared, moved or changed
 * meaning under the finger since the first. Every other tap is accepted.
 */

/** From the end of the first tap to the start of the second, as Android's `DOUBLE_TAP_TIMEOUT`. */
const MAX_INTERVAL_MS = 300;
/** Half the minimum target size: a tap on a control's center affects no tap outside the control. */
const MAX_DISTANCE = 28;

export interface TouchPoint {
  x: number;
  y: number;
  /** The native event's time in milliseconds, which a busy JavaScript thread does not affect. */
  timestamp: number;
}

type Bounds = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

/** One meaning of one mounted control. A control whose meaning changes gets a new target. */
export interface TapTarget {
  /** The number of taps that were accepted before the target was created. */
  precedingTapCount: number;
  /** Returns the bounds in the window, or undefined after the control has unmounted. */
  measureBounds: () => Bounds | undefined;
}

interface AcceptedTap {
  target: TapTarget;
  end: TouchPoint;
  isRepeatable: boolean;
}

// Module state, because the two taps can arrive in different windows.
let lastTap: AcceptedTap | null = null;
let acceptedTapCount = 0;

export function createTapTarget(measureBounds: TapTarget['measureBounds']): TapTarget {
  return { precedingTapCount: acceptedTapCount, measureBounds };
}

function containsPoint(target: TapTarget, { x, y }: TouchPoint): boolean {
  const bounds = target.measureBounds();
  if (!bounds) return false;
  return x >= bounds.left && x < bounds.right && y >= bounds.top && y < bounds.bottom;
}

function isDoubleTap(firstEnd: TouchPoint, secondStart: TouchPoint): boolean {
  const intervalMs = secondStart.timestamp - firstEnd.timestamp;
  const distance = Math.hypot(secondStart.x - firstEnd.x, secondStart.y - firstEnd.y);
  return intervalMs >= 0 && intervalMs <= MAX_INTERVAL_MS && distance <= MAX_DISTANCE;
}

function hasChangedSince(firstTap: AcceptedTap, target: TapTarget): boolean {
  if (target.precedingTapCount === acceptedTapCount) return true;
  if (target === firstTap.target) return !firstTap.isRepeatable;
  // An adjacent control is unchanged while the first tap's point still hits only the first target.
  return containsPoint(target, firstTap.end) || !containsPoint(firstTap.target, firstTap.end);
}

/** Returns whether the tap from `start` to `end` presses `target`, and records it if it does. */
export function acceptTap(target: TapTarget, start: TouchPoint, end: TouchPoint): boolean {
  if (lastTap && isDoubleTap(lastTap.end, start) && hasChangedSince(lastTap, target)) return false;
  lastTap = { target, end, isRepeatable: true };
  acceptedTapCount += 1;
  return true;
}

/** Records that the last tap changed its control's meaning invisibly, as Duplicate does. */
export function preventTapRepeat(): void {
  if (lastTap) lastTap.isRepeatable = false;
}
