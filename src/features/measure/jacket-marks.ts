import type { JacketMark, LedgerState } from '@/utils/database/schema/reels';
import { convertToMm, roundLengthMm } from '@/utils/units';

export const MAX_MARK = 9_999_999;

/** A four-digit counter restarts here. */
export const ROLLOVER_MODULUS = 10_000;
/** When the reel's capacity decides nothing, a longer rollover reading is not considered. */
const MAX_PLAUSIBLE_ROLLOVER = 6000;
/** A reel can hold more than its label or its estimate says. */
const CAPACITY_TOLERANCE_FACTOR = 1.25;

export type MarkDirection = NonNullable<JacketMark['direction']>;

/** One way to read the cable between two marks. */
export interface MarkSpan {
  lengthMm: number;
  direction: MarkDirection;
  isRollover: boolean;
}

/**
 * Lists the possible readings of the cable from `start` to the mark `endValue`.
 * The reading without a rollover is first. With none, `endValue` contradicts `start.direction`.
 */
export function listMarkSpans(
  start: JacketMark,
  endValue: number,
  capacityMm: number | null,
): MarkSpan[] {
  const difference = Math.abs(endValue - start.value);
  const isRising = endValue > start.value;
  const createSpan = (length: number, isRollover: boolean): MarkSpan => ({
    lengthMm: roundLengthMm(convertToMm(length, start.unit)),
    direction: isRising === isRollover ? 'descending' : 'ascending',
    isRollover,
  });

  const spans = [createSpan(difference, false)];
  if (difference === 0) return spans;
  if (Math.max(start.value, endValue) < ROLLOVER_MODULUS)
    spans.push(createSpan(ROLLOVER_MODULUS - difference, true));

  const isWithinCapacity = ({ lengthMm }: MarkSpan): boolean =>
    capacityMm !== null && lengthMm <= capacityMm;
  const isPlausible = ({ lengthMm, isRollover }: MarkSpan): boolean =>
    !isRollover || lengthMm <= convertToMm(MAX_PLAUSIBLE_ROLLOVER, start.unit);
  const possibleSpans = spans
    .filter(spans.some(isWithinCapacity) ? isWithinCapacity : isPlausible)
    .filter(({ direction }) => start.direction === null || direction === start.direction);
  // Half a cycle apart, both readings are the same length.
  return 2 * difference === ROLLOVER_MODULUS ? possibleSpans.slice(0, 1) : possibleSpans;
}

/** Returns the chosen reading, or else the first. Null when a shorter rollover reading needs a choice. */
export function selectMarkSpan(
  spans: MarkSpan[],
  chosenDirection: MarkDirection | null,
): MarkSpan | null {
  const chosenSpan = spans.find(({ direction }) => direction === chosenDirection);
  if (chosenSpan) return chosenSpan;
  const [firstSpan = null, rolloverSpan] = spans;
  const needsChoice = firstSpan && rolloverSpan && rolloverSpan.lengthMm < firstSpan.lengthMm;
  return needsChoice ? null : firstSpan;
}

/** Returns an upper bound of the reel's length, from the greatest length in its history. */
export function getCapacityMm({ fullLengthMm, marginAboveMm }: LedgerState): number {
  return (fullLengthMm + marginAboveMm) * CAPACITY_TOLERANCE_FACTOR;
}
