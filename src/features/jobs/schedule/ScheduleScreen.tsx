import { getStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { FileStep } from '@/components/import/FileStep';
import { useImportFile } from '@/components/import/use-import-file';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/Toast';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { readPastedRows, readScheduleFile } from './read/read-schedule-file';
import { readScheduleTarget } from './schedule-records';
import { SchedulePreview } from './SchedulePreview';

const GUIDE_TOPICS = ['columns', 'revisions'] as const;

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const jobId = Number(useLocalSearchParams<{ jobId: string }>().jobId);
  const showToast = useToast();
  const { state, chooseFile, loadContent } = useImportFile(readScheduleFile);
  const query = useDatabaseQuery(['schedule', jobId], (session) =>
    readScheduleTarget(session, jobId),
  );

  function pasteRows(): Promise<void> {
    return loadContent(async () => {
      const text = await getStringAsync();
      if (text.trim() !== '') return readPastedRows(t('schedule.pastedRows'), text);
      showToast({ message: t('schedule.emptyClipboard'), isError: true });
      return null;
    });
  }

  if (!query.isSuccess) {
    return (
      <Screen title={t('schedule.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (state.status === 'loaded') {
    return (
      <SchedulePreview
        key={state.fileId}
        file={state.file}
        target={query.data}
        onChooseFile={chooseFile}
      />
    );
  }
  return (
    <FileStep
      title={t('schedule.title')}
      prompt={{ title: query.data.plan.job.name, message: t('schedule.prompt') }}
      guide={GUIDE_TOPICS.map((topic) => t(`schedule.guide.${topic}`, { returnObjects: true }))}
      state={state}
      onChooseFile={chooseFile}
    >
      <Button icon="clipboard-paste" label={t('schedule.paste')} onPress={pasteRows} />
    </FileStep>
  );
}
