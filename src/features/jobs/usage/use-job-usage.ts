import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import {
  type DateRange,
  type DateRangeParams,
  parseDateRange,
} from '@/features/movements/filters/date-range';
import { type JobUsage, sumJobUsage } from '@/features/movements/usage';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

export interface UsageState {
  jobId: number;
  dateRange: DateRange | null;
  setDateRange: (dateRange: DateRange | null) => void;
  /** Undefined until they have loaded. */
  totals: JobUsage | undefined;
}

/** The route parameters `from` and `to` set the initial dates. */
export function useJobUsage(jobId: number): UsageState {
  const params = useLocalSearchParams<DateRangeParams>();
  const [dateRange, setDateRange] = useState(() => parseDateRange(params));
  const { data: totals } = useDatabaseQuery(
    ['jobUsage', jobId, dateRange],
    (session) => sumJobUsage(session, { jobId, job: null }, dateRange),
    { keepsPreviousData: true },
  );
  return { jobId, dateRange, setDateRange, totals };
}
