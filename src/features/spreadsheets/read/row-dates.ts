import type { Cell } from '@/utils/spreadsheet/table';

/** The local day, minute or second that a cell can stand for. `to` is exclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

const SECOND_MS = 1000;
/** `2027-01-09 14:05:30`, `9.1.27`, `1/9/2027 2:05 PM` */
const DATE_PATTERN =
  /^(\d{1,4})([./-])(\d{1,2})\2(\d{1,4})(?:[ T,]+(\d{1,2}):(\d\d)(?::(\d\d))?\S* ?([ap]m)?)?$/i;

/** Returns the hour, minute and second at which the range starts and ends. */
function parseTime([hour, minute, second, period]: (string | undefined)[]): [number[], number[]] {
  if (hour === undefined) return [[0], [24]];
  const hours = period ? (Number(hour) % 12) + (/p/i.test(period) ? 12 : 0) : Number(hour);
  const minutes = Number(minute);
  // A spreadsheet program drops the seconds, and shows them as 00 afterwards.
  const seconds = Number(second ?? 0);
  return [
    [hours, minutes, seconds],
    [hours, minutes, seconds === 0 ? 60 : seconds + 1],
  ];
}

/** A workbook's date holds the local time in its UTC fields. */
function formatWorkbookDate(date: Date): string {
  const roundedDate = new Date(Math.round(date.getTime() / SECOND_MS) * SECOND_MS);
  return (roundedDate.toJSON() ?? '').replace(/(T00:00:00)?\.000Z$/, '');
}

/** Lists the readings of a date cell: none when it is no date, and two for `1/9/2027`. */
export function parseRowDate(cell: Cell): TimeRange[] {
  const text = cell instanceof Date ? formatWorkbookDate(cell) : cell;
  const match = typeof text === 'string' ? DATE_PATTERN.exec(text) : null;
  if (!match) return [];
  const [first = 0, second = 0, third = 0] = [match[1], match[3], match[4]].map(Number);
  const year = third < 100 ? 2000 + third : third;
  const dayFirst = { year, month: second, day: first };
  const monthFirst = { year, month: first, day: second };
  const yearLastDays = match[2] === '.' ? [dayFirst] : [dayFirst, monthFirst];
  const days = first > 31 ? [{ year: first, month: second, day: third }] : yearLastDays;

  const [startTime, endTime] = parseTime(match.slice(5));
  return days
    .filter(({ month }) => month <= 12)
    .map((date) => ({
      from: new Date(date.year, date.month - 1, date.day, ...startTime).getTime(),
      to: new Date(date.year, date.month - 1, date.day, ...endTime).getTime(),
    }));
}

/** Of two readings, one that contains `time` is the right one. Otherwise the earlier one counts. */
export function isDatedBefore(readings: TimeRange[], time: number): boolean {
  if (readings.some(({ from, to }) => from <= time && time < to)) return false;
  return readings.some(({ to }) => to <= time);
}
