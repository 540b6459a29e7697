import { router } from 'expo-router';

import type { NoticeRowProps } from '@/components/controls/NoticeRow';
import { useDayFormat } from '@/features/movements/use-day-format';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { findLastFinishedCount, readOpenCountProgress } from './count-queries';

export function useOpenCountNotice(): NoticeRowProps | null {
  const { t } = useTranslation();
  const { data: progress } = useDatabaseQuery(['openCount'], readOpenCountProgress);
  if (!progress) return null;
  const { id, location, answeredCount, reelCount } = progress;
  return {
    icon: 'clipboard-check',
    title: location ? t('count.titleAt', { location }) : t('count.title'),
    subtitle: `${answeredCount} ${t('count.progress', { total: reelCount })}`,
    fraction: answeredCount / Math.max(1, reelCount),
    onPress: () => router.navigate(`/counts/${id}`),
  };
}

/** A null `locationId` gives the last count of any location. */
export function useLastCountNotice(locationId: number | null): NoticeRowProps | null {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const { data: count } = useDatabaseQuery(['lastCount', locationId], (session) =>
    findLastFinishedCount(session, locationId),
  );
  if (!count?.finishedAt) return null;
  return {
    icon: 'clipboard-check',
    title: t('count.last'),
    subtitle: [count.location, formatDay(count.finishedAt)].filter(Boolean).join(' · '),
    onPress: () => router.navigate(`/counts/${count.id}`),
  };
}
