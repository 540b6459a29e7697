import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { Movement } from '@/utils/database/schema/movements';
import { useLocale } from '@/utils/i18n/LocaleProvider';
import { useTranslation } from '@/utils/i18n/use-translation';

interface DayFormat {
  /** `Today`, `Yesterday` or `Tue 5 Jan` */
  formatDay: (timestamp: number) => string;
  /** Null for a movement whose day the user chose, which has no time. */
  formatMovementTime: (movement: Pick<Movement, 'occurredAt' | 'createdAt'>) => string | null;
}

export function useDayFormat(): DayFormat {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatWeekday } = useLocale();
  return {
    formatDay(timestamp) {
      if (isToday(timestamp)) return t('movements.days.today');
      if (isYesterday(timestamp)) return t('movements.days.yesterday');
      return `${formatWeekday(timestamp)} ${formatDate(timestamp)}`;
    },
    formatMovementTime: ({ occurredAt, createdAt }) =>
      occurredAt === createdAt ? formatTime(occurredAt) : null,
  };
}
