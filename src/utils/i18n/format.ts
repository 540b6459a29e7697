import { removeFloatNoise, roundHalfUp } from '@/utils/rounding';

import type { AppLocale } from './locale';

export interface Formatters {
  /** Formats with exactly `fractionDigits` decimals. Five or more integer digits are grouped. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats text for a number field: no grouping and no trailing zeros. */
  formatInput: (value: number, maxFractionDigits?: number) => string;
  /** Day and month, plus the year when it is not the current one. */
  formatDate: (timestamp: number) => string;
  formatFullDate: (timestamp: number) => string;
  formatTime: (timestamp: number) => string;
  formatDateTime: (timestamp: number) => string;
  formatMonth: (timestamp: number) => string;
  formatWeekday: (timestamp: number) => string;
}

const MINUS_SIGN = '\u2212';

/** Defers the construction of `Intl.DateTimeFormat`, which is slow, to the first call. */
function createDateFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): (timestamp: number) => string {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (timestamp) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, options);
    return dateTimeFormat.format(timestamp);
  };
}

export function createFormatters({
  languageTag,
  decimalMark,
  groupSeparator,
}: AppLocale): Formatters {
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const formatDay = createDateFormatter(languageTag, dayOptions);
  const formatDayWithYear = createDateFormatter(languageTag, { ...dayOptions, year: 'numeric' });
  const formatTime = createDateFormatter(languageTag, { hour: 'numeric', minute: '2-digit' });

  function formatNumber(value: number, fractionDigits = 0): string {
    const roundedValue = roundHalfUp(value, fractionDigits);
    const [integerPart = '', fractionPart] = Math.abs(roundedValue)
      .toFixed(fractionDigits)
      .split('.');
    const groupedPart =
      integerPart.length < 5
        ? integerPart
        : integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const sign = roundedValue < 0 ? MINUS_SIGN : '';
    return sign + groupedPart + (fractionPart ? decimalMark + fractionPart : '');
  }

  function formatInput(value: number, maxFractionDigits = 6): string {
    const roundedValue = removeFloatNoise(roundHalfUp(value, maxFractionDigits));
    return String(roundedValue).replace('.', decimalMark);
  }

  function formatDate(timestamp: number): string {
    const isCurrentYear = new Date(timestamp).getFullYear() === new Date().getFullYear();
    return isCurrentYear ? formatDay(timestamp) : formatDayWithYear(timestamp);
  }

  return {
    formatNumber,
    formatInput,
    formatDate,
    formatFullDate: formatDayWithYear,
    formatTime,
    formatDateTime: (timestamp) => `${formatDate(timestamp)} ${formatTime(timestamp)}`,
    formatWeekday: createDateFormatter(languageTag, { weekday: 'short' }),
    formatMonth: createDateFormatter(languageTag, { month: 'long', year: 'numeric' }),
  };
}
