import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentBar } from '@/components/display/SegmentBar';
import { memoizeRow } from '@/components/layout/memoize-row';
import { type DateRange, serializeDateRange } from '@/features/movements/filters/date-range';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ListedJob } from './job-list';
import { LengthRow } from './LengthRow';

interface JobRowProps {
  job: ListedJob;
  dateRange: DateRange | null;
}

/** A job's progress, and its usage in `dateRange`. It opens the job with the same dates. */
export const JobRow = memoizeRow(function JobRow({ job, dateRange }: JobRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { id, doneCount, cutCount, useCount, usedMm } = job;
  const name = job.name || t('movements.filters.noJob');
  const caption =
    cutCount > 0
      ? t('jobs.progress', { done: doneCount, count: cutCount })
      : t('jobs.usage.useCount', { count: useCount });

  return (
    <LengthRow
      label={[name, caption, formatLength(usedMm)].join(', ')}
      title={name}
      caption={caption}
      lengthMm={usedMm}
      onPress={() =>
        router.push({ pathname: `/jobs/${id}`, params: serializeDateRange(dateRange) })
      }
    >
      {cutCount > 0 && !job.isFinished && (
        <SegmentBar segments={[{ size: doneCount }]} total={cutCount} />
      )}
    </LengthRow>
  );
});
