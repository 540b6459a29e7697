import type { IconName } from '@/components/display/Icon';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSave } from '@/components/use-save';
import { listNames } from '@/features/catalog/names';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Job } from '../plan/job-plan';
import { updateJob } from '../plan/job-records';
import { usePlanFormat } from '../use-plan-format';
import { SlackSheet } from './SlackSheet';

interface PlanSetting {
  label: string;
  icon: IconName;
  /** The setting differs from its default. */
  isActive: boolean;
  onPress: () => void;
}

/** Returns the slack and, once a location exists, the location. Call it below a `Screen`. */
export function usePlanSettings(job: Job): PlanSetting[] {
  const { t } = useTranslation();
  const save = useSave();
  const showSheet = useShowSheet();
  const slackLabel = usePlanFormat().formatSlack(job);
  const { data: locations = [] } = useDatabaseQuery(['names', 'location'], (session) =>
    listNames(session, 'location'),
  );
  const allLabel = t('jobs.location.all');

  function openLocationPicker(): void {
    showSheet((onClosed) => (
      <PickerSheet<number | null>
        title={t('jobs.location.title')}
        options={[
          { value: null, label: allLabel },
          ...locations.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={job.locationId}
        onSelect={(locationId) =>
          save((transaction) => updateJob(transaction, job.id, { locationId }))
        }
        onClosed={onClosed}
      />
    ));
  }

  const slack: PlanSetting = {
    label: slackLabel ?? t('jobs.slack.add'),
    icon: 'ruler',
    isActive: slackLabel !== null,
    onPress: () => showSheet((onClosed) => <SlackSheet job={job} onClosed={onClosed} />),
  };
  const location: PlanSetting = {
    label: job.location === null ? allLabel : t('jobs.location.value', { location: job.location }),
    icon: 'map-pin',
    isActive: job.location !== null,
    onPress: openLocationPicker,
  };
  return locations.length > 0 ? [slack, location] : [slack];
}
