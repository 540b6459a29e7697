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
 * With two readings the user must choose. With none, `endValue` contradicts `start.direction`.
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
  return spans
    .filter(spans.some(isWithinCapacity) ? isWithinCapacity : isPlausible)
    .filter(({ direction }) => start.direction === null || direction === start.direction);
}

/** Returns the only reading, or the one that the user chose, or null. */
export function selectMarkSpan(
  spans: MarkSpan[],
  chosenDirection: MarkDirection | null,
): MarkSpan | null {
  return spans.find(({ direction }) => spans.length === 1 || direction === chosenDirection) ?? null;
}

/** Returns an upper bound of the reel's length, from the greatest length in its history. */
export function getCapacityMm({ fullLengthMm, marginAboveMm }: LedgerState): number {
  return (fullLengthMm + marginAboveMm) * CAPACITY_TOLERANCE_FACTOR;
}
