import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { type ImportFileState, useImportFile } from '@/components/import/use-import-file';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { useDatabaseQuery } from '@/utils/database/use-database-query';

import { readStockFile, type StockFile } from '../read/read-stock-file';
import { ImportPreview } from './ImportPreview';
import { type FinishedImport, ImportResult } from './ImportResult';
import { readSavedStock } from './saved-reels';

const GUIDE_TOPICS = ['columns', 'savedReels'] as const;

interface StepProps {
  onChooseFile: () => unknown;
}

function FileStep({
  state,
  onChooseFile,
}: StepProps & { state: ImportFileState<StockFile> }): ReactNode {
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

function FileImport({ file, onChooseFile }: StepProps & { file: StockFile }): ReactNode {
  const { t } = useTranslation();
  const [finishedImport, setFinishedImport] = useState<FinishedImport | null>(null);
  const query = useDatabaseQuery(['import', 'savedStock'], readSavedStock, {
    enabled: !finishedImport,
  });

  if (finishedImport) {
    return (
      <ImportResult
        {...finishedImport}
        onChooseFile={onChooseFile}
        onUndone={() => setFinishedImport(null)}
      />
    );
  }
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
      onImported={setFinishedImport}
    />
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, chooseFile } = useImportFile(readStockFile);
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
