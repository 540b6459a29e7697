import type { ReactNode } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { useTranslation } from '@/utils/i18n/use-translation';

import { StandaloneScreen } from './StandaloneScreen';

const MESSAGE_KEYS = {
  database: { title: 'common.database.failedTitle', message: 'common.database.failedMessage' },
  newerDatabase: { title: 'common.database.newerTitle', message: 'common.database.newerMessage' },
  render: { title: 'common.crash.title', message: 'common.crash.message' },
} as const;

interface FailureScreenProps {
  cause: keyof typeof MESSAGE_KEYS;
  onRetry: () => unknown;
}

function FailureMessage({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), variant: 'primary', onPress: onRetry } as const;
  return (
    <EmptyState
      icon="triangle-alert"
      title={t(MESSAGE_KEYS[cause].title)}
      message={t(MESSAGE_KEYS[cause].message)}
      action={cause === 'newerDatabase' ? undefined : retryAction}
    />
  );
}

export function FailureScreen(props: FailureScreenProps): ReactNode {
  return (
    <StandaloneScreen>
      <FailureMessage {...props} />
    </StandaloneScreen>
  );
}
