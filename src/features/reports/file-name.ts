import { formatISO9075 } from 'date-fns/formatISO9075';

import type { DateRange } from '@/features/movements/filters/date-range';
import { truncateText } from '@/utils/text';

/** Keeps a name within the 255 bytes that file systems allow. */
const MAX_SUBJECT_LENGTH = 60;
/** Spaces, punctuation and symbols. The letters and digits of every script remain. */
const SEPARATOR_PATTERN = /[^a-zA-Z\d\u00c0-\u1fff\u3040-\ud7ff]+/;

/** Returns a name such as `cabletally-usage-Mill-Lane-2027-01-01_2027-01-31`. */
export function createFileStem(
  kind: string,
  subject: string | null = null,
  dateRange: DateRange | null = null,
): string {
  const dates = dateRange ? [dateRange.from, dateRange.to - 1] : [Date.now()];
  const words = truncateText(subject ?? '', MAX_SUBJECT_LENGTH).split(SEPARATOR_PATTERN);
  const days = dates.map((date) => formatISO9075(date, { representation: 'date' }));
  return ['cabletally', kind, ...words, days.join('_')].filter(Boolean).join('-');
}
