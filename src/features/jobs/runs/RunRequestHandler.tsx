import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useConfirm } from '@/components/overlays/Confirm';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useRead } from '@/components/use-read';
import { useSave } from '@/components/use-save';
import { listNames, type Name } from '@/features/catalog/names';
import { useTranslation } from '@/utils/i18n/use-translation';
import { trimToNull, truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { isPending, type JobPlan } from '../plan/job-plan';
import { updateJob } from '../plan/job-records';
import { RunSheet } from './RunSheet';

type RequestParams = { cableType?: string; locationId?: string };

interface RunRequestHandlerProps {
  plan: JobPlan;
  onStart: () => void;
}

/**
 * Carries out Stock's "Plan cuts" once the job is open: it gives the job the route's location, or
 * none, and opens the run sheet with the route's cable type.
 */
export function RunRequestHandler({ plan, onStart }: RunRequestHandlerProps): null {
  const { t } = useTranslation();
  const params = useLocalSearchParams<RequestParams>();
  const navigation = useNavigation<{ setParams: (params: RequestParams) => void }>();
  const confirm = useConfirm();
  const read = useRead();
  const save = useSave();
  const showSheet = useShowSheet();
  const { job } = plan;
  const cableType = trimToNull(
    truncateText(String(params.cableType ?? ''), MAX_TEXT_LENGTHS.cableType),
  );

  /** Asks first when the location would exclude a reel that the job has planned on. */
  async function applyLocation(location: Name | null): Promise<void> {
    const locationId = location?.id ?? null;
    if (locationId === job.locationId) return;
    const plannedIds = new Set(plan.cuts.filter(isPending).map((cut) => cut.reelId));
    const movesCuts = plan.reels.some(
      (reel) => plannedIds.has(reel.id) && reel.locationId !== locationId,
    );
    if (location && movesCuts) {
      const isConfirmed = await confirm({
        title: t('jobs.location.changeTitle', { location: location.name }),
        message: t('jobs.location.changeMessage', { job: job.name }),
        confirmLabel: t('jobs.location.value', { location: location.name }),
        cancelLabel: t('jobs.location.keep'),
      });
      if (!isConfirmed) return;
    }
    await save((transaction) => updateJob(transaction, job.id, { locationId }));
  }

  const handleRequest = useEffectEvent(async (requestedType: string) => {
    const locationId = Number(params.locationId);
    navigation.setParams({ cableType: '', locationId: '' });
    onStart();
    const locations = await read((session) => listNames(session, 'location'));
    if (!locations) return;
    await applyLocation(locations.find(({ id }) => id === locationId) ?? null);
    // iOS cannot present the sheet in the frame that dismisses the question.
    requestAnimationFrame(() =>
      showSheet((onClosed) => (
        <RunSheet initialPlan={plan} cableType={requestedType} onClosed={onClosed} />
      )),
    );
  });
  const isOpen = job.finishedAt === null;
  useEffect(() => {
    if (cableType !== null && isOpen) void handleRequest(cableType);
  }, [cableType, isOpen]);

  return null;
}
