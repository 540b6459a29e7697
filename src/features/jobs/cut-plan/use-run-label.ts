import { useTranslation } from 'react-i18next';

import type { Run } from './cut-plan';

/** Returns the run's label, or a numbered one when the user gave none. */
export function useRunLabel(run: Run): string {
  const { t } = useTranslation();
  return run.label || t('cutPlan.run.defaultLabel', { number: run.id });
}
