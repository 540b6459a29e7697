import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/Toast';
import { useSave } from '@/components/use-save';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { ScheduleFile } from './read/read-schedule-file';
import { saveSchedule, type ScheduleTarget } from './schedule-records';
import { ScheduleList } from './ScheduleList';
import { ScheduleOptions } from './ScheduleOptions';
import { useScheduleDraft } from './use-schedule-draft';

interface SchedulePreviewProps {
  file: ScheduleFile;
  target: ScheduleTarget;
  onChooseFile: () => unknown;
}

export function SchedulePreview({ file, target, onChooseFile }: SchedulePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const save = useSave();
  const showToast = useToast();
  const draft = useScheduleDraft(file, target);
  const jobId = target.plan.job.id;

  async function confirmImport(): Promise<void> {
    const { isSaved } = await save((transaction) => saveSchedule(transaction, jobId, draft.writes));
    if (!isSaved) return;
    const count = draft.schedule.skippedRows.length;
    router.dismissTo(`/jobs/${jobId}`);
    showToast({ message: count > 0 ? t('schedule.doneWithSkips', { count }) : t('schedule.done') });
  }

  const options = <ScheduleOptions draft={draft} />;
  const chooseLabel = t('spreadsheets.import.chooseAnother');
  return (
    <Screen
      title={t('spreadsheets.preview.title')}
      isScrollable={false}
      trailing={<IconButton label={chooseLabel} icon="folder-open" onPress={onChooseFile} />}
      aside={isWide && options}
      footer={
        <Button
          variant="primary"
          size="large"
          label={t('common.confirm')}
          isDisabled={!draft.canConfirm}
          onPress={confirmImport}
        />
      }
    >
      <ScheduleList draft={draft} header={isWide ? null : options} />
    </Screen>
  );
}
