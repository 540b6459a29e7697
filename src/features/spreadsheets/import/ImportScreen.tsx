import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { FileCard } from '@/components/layout/FileCard';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import type { StockFile } from '../read/read-stock-file';
import { ImportCounts, type RowCounts } from './ImportCounts';
import { ImportPreview } from './ImportPreview';
import { readSavedStock } from './saved-reels';
import { type StockFileState, useStockFile } from './use-stock-file';

const GUIDE_TOPICS = ['columns', 'savedReels'] as const;

interface StepProps {
  onChooseFile: () => unknown;
}

function FileStep({ state, onChooseFile }: StepProps & { state: StockFileState }): ReactNode {
  const { t } = useTranslation();
  const action = { variant: 'primary', icon: FolderOpen, onPress: onChooseFile } as const;
  const isReading = state.status === 'reading';
  const prompt =
    state.status === 'failed' ? (
      <LiveRegion role="alert" message={state.message}>
        <EmptyState
          icon={TriangleAlert}
          title={t('spreadsheets.fileErrors.title')}
          message={state.message}
          action={{ ...action, label: t('spreadsheets.import.chooseAnother') }}
        />
      </LiveRegion>
    ) : (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('spreadsheets.import.cardTitle')}
        message={t('spreadsheets.import.prompt')}
        action={{
          ...action,
          label: t(`spreadsheets.import.${isReading ? 'reading' : 'choose'}`),
          isBusy: isReading,
        }}
      />
    );
  return (
    <Screen title={t('spreadsheets.import.title')} aside={prompt}>
      {GUIDE_TOPICS.map((topic) => (
        <Card key={topic}>
          <Text variant="strong">{t(`spreadsheets.import.guide.${topic}.title`)}</Text>
          <Text size={16} color="muted">
            {t(`spreadsheets.import.guide.${topic}.text`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

function ResultStep({
  fileName,
  counts,
  onChooseFile,
}: StepProps & { fileName: string; counts: RowCounts }): ReactNode {
  const { t } = useTranslation();
  const title = t('spreadsheets.import.done');
  return (
    <Screen title={t('spreadsheets.import.title')}>
      <LiveRegion role="alert" message={title}>
        <FileCard icon={CircleCheck} title={title} description={fileName}>
          <ImportCounts counts={counts} stage="done" />
        </FileCard>
      </LiveRegion>
      <Button
        variant="primary"
        size="large"
        label={t('spreadsheets.import.showReels')}
        onPress={() => router.dismissTo('/reels')}
      />
      <Button
        icon={FolderOpen}
        label={t('spreadsheets.import.chooseAnother')}
        onPress={onChooseFile}
      />
    </Screen>
  );
}

function FileImport({ file, onChooseFile }: StepProps & { file: StockFile }): ReactNode {
  const { t } = useTranslation();
  const [counts, setCounts] = useState<RowCounts | null>(null);
  const query = useDatabaseQuery(['import', 'savedStock'], readSavedStock, { enabled: !counts });

  if (counts)
    return <ResultStep fileName={file.name} counts={counts} onChooseFile={onChooseFile} />;
  if (!query.isSuccess) {
    return (
      <Screen title={t('spreadsheets.import.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ImportPreview
      file={file}
      savedStock={query.data}
      onChooseFile={onChooseFile}
      onImported={setCounts}
    />
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, chooseFile } = useStockFile();
  return (
    <PremiumRoute title={t('spreadsheets.import.title')}>
      {state.status === 'loaded' ? (
        <FileImport key={state.fileId} file={state.file} onChooseFile={chooseFile} />
      ) : (
        <FileStep state={state} onChooseFile={chooseFile} />
      )}
    </PremiumRoute>
  );
}
