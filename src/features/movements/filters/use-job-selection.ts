import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createGroupKey } from '@/utils/text';

import type { FilterProps } from './FilterControl';

/** The state of a job filter. The route parameter `job` sets it, and an empty one means no job. */
export function useJobSelection(): FilterProps<string> {
  const { t } = useTranslation();
  const { job } = useLocalSearchParams();
  const [selection, onChange] = useState<FilterProps<string>['selection']>(() =>
    typeof job === 'string'
      ? { value: createGroupKey(job), label: job.trim() || t('movements.filters.noJob') }
      : null,
  );
  return { selection, onChange };
}
