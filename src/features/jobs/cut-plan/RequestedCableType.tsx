import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Card } from '@/components/layout/Card';
import { createGroupKey, trimToNull, truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import type { CutPlan } from './cut-plan';
import { useClearPlan } from './use-clear-plan';
import { useUpdatePlan } from './use-update-plan';

type CutPlanParams = { cableType?: string };

/** Applies the route's `cableType` to a plan without runs. A plan with runs is kept. */
export function RequestedCableType({ plan }: { plan: CutPlan }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<CutPlanParams>();
  const navigation = useNavigation<{ setParams: (params: CutPlanParams) => void }>();
  const clearPlan = useClearPlan(plan);
  const updatePlan = useUpdatePlan();
  const cableType = trimToNull(
    truncateText(String(params.cableType ?? ''), MAX_TEXT_LENGTHS.cableType),
  );
  const isCurrentType = createGroupKey(cableType) === createGroupKey(plan.settings.cableType);
  const isBlocked = !isCurrentType && plan.runs.length > 0;

  const applyRequest = useEffectEvent(async (requestedType: string) => {
    if (!isCurrentType) await updatePlan({ cableType: requestedType, location: null });
    navigation.setParams({ cableType: undefined });
  });
  useEffect(() => {
    if (cableType !== null && !isBlocked) void applyRequest(cableType);
  }, [cableType, isBlocked]);

  if (cableType === null || !isBlocked) return null;
  return (
    <Card>
      <Notice message={t('cutPlan.request.message', { cableType: plan.settings.cableType })} />
      <Button label={t('cutPlan.request.action', { cableType })} onPress={clearPlan} />
    </Card>
  );
}
