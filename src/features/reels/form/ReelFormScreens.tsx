import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/layout/FallbackScreen';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { MissingReel } from '../MissingReel';
import { useReel } from '../use-reel';
import { EditReelForm } from './EditReelForm';
import { wasLastLengthKnown } from './form-draft';
import { NewReelForm } from './NewReelForm';
import { useSuspendedDraft } from './resume-form';

export function NewReelScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: suspendedDraft = null, isPending } = useSuspendedDraft(null);
  const sourceQuery = useDatabaseQuery(['wasLastLengthKnown'], wasLastLengthKnown.read);
  return (
    <PremiumRoute title={t('reelForm.newTitle')}>
      {!isPending && !sourceQuery.isPending && (
        <NewReelForm
          suspendedDraft={suspendedDraft}
          startsWithKnownLength={sourceQuery.data ?? false}
        />
      )}
    </PremiumRoute>
  );
}

export function EditReelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: suspendedDraft = null, isPending } = useSuspendedDraft(id);
  const reelQuery = useReel(id);
  const title = t('reelForm.editTitle');

  if (!reelQuery.data) {
    return (
      <FallbackScreen title={title} query={reelQuery}>
        <MissingReel />
      </FallbackScreen>
    );
  }
  return (
    <PremiumRoute title={title}>
      {!isPending && <EditReelForm reel={reelQuery.data} suspendedDraft={suspendedDraft} />}
    </PremiumRoute>
  );
}
