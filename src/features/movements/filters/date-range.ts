import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

/** Whole local days, as epoch milliseconds. `to` is exclusive. A null range means all time. */
export interface DateRange {
  from: number;
  to: number;
}

/** The route parameters that carry a `DateRange`. Both are absent for all time. */
export type DateRangeParams = { from?: string; to?: string };

export const DATE_PRESETS = [
  'today',
  'lastSevenDays',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'allTime',
] as const;
type DatePreset = (typeof DATE_PRESETS)[number];

const TIMESTAMP_PATTERN = /^\d{1,14}$/;

/** Returns the range that includes the days of both timestamps, given in either order. */
export function createDayRange(timestamp: number, otherTimestamp = timestamp): DateRange {
  return {
    from: startOfDay(Math.min(timestamp, otherTimestamp)).getTime(),
    to: startOfDay(addDays(Math.max(timestamp, otherTimestamp), 1)).getTime(),
  };
}

export function createLastSevenDaysRange(now: number): DateRange {
  return createDayRange(addDays(now, -6).getTime(), now);
}

export function createMonthRange(timestamp: number): DateRange {
  return {
    from: startOfMonth(timestamp).getTime(),
    to: startOfMonth(addMonths(timestamp, 1)).getTime(),
  };
}

function createYearRange(timestamp: number): DateRange {
  return {
    from: startOfYear(timestamp).getTime(),
    to: startOfYear(addMonths(timestamp, 12)).getTime(),
  };
}

export function getPresetRange(preset: DatePreset, now = Date.now()): DateRange | null {
  switch (preset) {
    case 'today':
      return createDayRange(now);
    case 'lastSevenDays':
      return createLastSevenDaysRange(now);
    case 'thisMonth':
      return createMonthRange(now);
    case 'lastMonth':
      return shiftRange(createMonthRange(now), -1);
    case 'thisYear':
      return createYearRange(now);
    case 'allTime':
      return null;
  }
}

export function isSameRange(first: DateRange | null, second: DateRange | null): boolean {
  return first?.from === second?.from && first?.to === second?.to;
}

/** Returns the calendar unit that `range` covers exactly, or null for any other span. */
export function getCalendarUnit(range: DateRange): 'day' | 'month' | 'year' | null {
  if (isSameRange(range, createDayRange(range.from))) return 'day';
  if (isSameRange(range, createMonthRange(range.from))) return 'month';
  if (isSameRange(range, createYearRange(range.from))) return 'year';
  return null;
}

function isWholeMonths({ from, to }: DateRange): boolean {
  return [from, to].every((timestamp) => timestamp === startOfMonth(timestamp).getTime());
}

/** Returns the adjacent span with the same number of whole months, or else of days. */
export function shiftRange(range: DateRange, direction: -1 | 1): DateRange {
  if (isWholeMonths(range)) {
    const monthOffset = direction * differenceInCalendarMonths(range.to, range.from);
    return {
      from: startOfMonth(addMonths(range.from, monthOffset)).getTime(),
      to: startOfMonth(addMonths(range.to, monthOffset)).getTime(),
    };
  }
  const dayOffset = direction * differenceInCalendarDays(range.to, range.from);
  return {
    from: startOfDay(addDays(range.from, dayOffset)).getTime(),
    to: startOfDay(addDays(range.to, dayOffset)).getTime(),
  };
}

/** Returns the start of each day in `range`. */
export function listDays({ from, to }: DateRange): number[] {
  return Array.from({ length: differenceInCalendarDays(to, from) }, (_, dayIndex) =>
    startOfDay(addDays(from, dayIndex)).getTime(),
  );
}

export function serializeDateRange(range: DateRange | null): DateRangeParams {
  return range ? { from: String(range.from), to: String(range.to) } : {};
}

/** Widens the parameters to whole local days. Returns null when they are absent or invalid. */
export function parseDateRange({ from = '', to = '' }: DateRangeParams): DateRange | null {
  if (!TIMESTAMP_PATTERN.test(from) || !TIMESTAMP_PATTERN.test(to)) return null;
  return Number(from) < Number(to) ? createDayRange(Number(from), Number(to) - 1) : null;
}
