import { type ReactNode, useState } from 'react';

import { FileStep } from '@/components/import/FileStep';
import { useImportFile } from '@/components/import/use-import-file';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { PremiumRoute } from '@/features/premium/PremiumRoute';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useTranslation } from '@/utils/i18n/use-translation';

import { readStockFile, type StockFile } from '../read/read-stock-file';
import { ImportPreview } from './ImportPreview';
import { type FinishedImport, ImportResult } from './ImportResult';
import { readSavedStock } from './saved-reels';

const GUIDE_TOPICS = ['columns', 'savedReels'] as const;

interface StepProps {
  onChooseFile: () => unknown;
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
        <FileStep
          title={t('spreadsheets.import.title')}
          prompt={{
            title: t('spreadsheets.import.cardTitle'),
            message: t('spreadsheets.import.prompt'),
          }}
          guide={GUIDE_TOPICS.map((topic) =>
            t(`spreadsheets.import.guide.${topic}`, { returnObjects: true }),
          )}
          state={state}
          onChooseFile={chooseFile}
        />
      )}
    </PremiumRoute>
  );
}
