import { useTranslation } from 'react-i18next';

import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import type { Slack } from './cut-plan';

/** Returns a text such as `Slack: 5% + 2.0 m`, or null when there is no slack. */
export function useSlackLabel({ slackPercent, slackMm }: Slack): string | null {
  const { t } = useTranslation();
  const { formatInput } = useLocale();
  const { formatLength } = useLengthFormat();
  const parts = [];
  if (slackPercent > 0)
    parts.push(t('cutPlan.slack.percent', { value: formatInput(slackPercent) }));
  if (slackMm > 0) parts.push(formatLength(slackMm));
  return parts.length === 0 ? null : t('cutPlan.slack.value', { slack: parts.join(' + ') });
}
