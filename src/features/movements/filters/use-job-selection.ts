import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { FilterProps } from './FilterControl';

/** The state of a job filter. The route parameters `jobId` and `jobLabel` set it. */
export function useJobSelection(): FilterProps<number> {
  const { jobId, jobLabel } = useLocalSearchParams<{ jobId?: string; jobLabel?: string }>();
  const [selection, onChange] = useState(
    jobId && jobLabel ? { value: Number(jobId), label: jobLabel } : null,
  );
  return { selection, onChange };
}
