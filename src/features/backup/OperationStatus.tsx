import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Notice } from '@/components/display/Notice';
import { TaskProgressBar } from '@/components/display/TaskProgressBar';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { OperationKind, OperationState, Outcome } from './use-operation';

function describeOutcome(t: TFunction, kind: OperationKind, outcome: Outcome): string {
  if (outcome.status === 'backedUp' && outcome.missingPhotoCount > 0) {
    return t('backup.backUp.doneWithoutPhotos', { count: outcome.missingPhotoCount });
  }
  if (outcome.status !== 'failed') return t(`backup.${kind}.done`);
  const { reason } = outcome;
  if (kind !== 'backUp') return `${t(`backup.restoreErrors.${reason}`)} ${t('backup.unchanged')}`;
  const isCausedByData = reason === 'tooLarge' || reason === 'invalidData';
  return t(`backup.backUpErrors.${isCausedByData ? reason : 'storage'}`);
}

/** The progress of an operation, and then its outcome. */
export function OperationStatus({ state }: { state: OperationState }): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'running') {
    return <TaskProgressBar label={t(`backup.phases.${state.phase}`)} fraction={state.fraction} />;
  }
  const message = describeOutcome(t, state.kind, state);
  if (state.status === 'failed') return <Notice tone="error" message={message} />;
  return (
    <LiveRegion message={message}>
      <Notice tone="good" message={message} />
    </LiveRegion>
  );
}
