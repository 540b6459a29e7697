import type { ReactNode } from 'react';

import { useTranslation } from '@/utils/i18n/use-translation';

import { LiveRegion } from '../display/LiveRegion';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { EmptyState } from '../layout/EmptyState';
import { Screen } from '../layout/Screen';
import type { ImportFileState } from './use-import-file';

interface FilePromptProps {
  prompt: { title: string; message: string };
  state: ImportFileState<unknown>;
  onChooseFile: () => unknown;
}

function FilePrompt({ prompt, state, onChooseFile }: FilePromptProps): ReactNode {
  const { t } = useTranslation();
  const action = { variant: 'primary', icon: 'folder-open', onPress: onChooseFile } as const;
  if (state.status === 'failed') {
    return (
      <LiveRegion role="alert" message={state.message}>
        <EmptyState
          icon="triangle-alert"
          title={t('spreadsheets.fileErrors.title')}
          message={state.message}
          action={{ ...action, label: t('spreadsheets.import.chooseAnother') }}
        />
      </LiveRegion>
    );
  }
  const isBusy = state.status === 'reading';
  const label = t(`spreadsheets.import.${isBusy ? 'reading' : 'choose'}`);
  return <EmptyState icon="file-spreadsheet" {...prompt} action={{ ...action, label, isBusy }} />;
}

interface FileStepProps extends FilePromptProps {
  title: string;
  guide: { title: string; text: string }[];
  /** Other sources than a file. */
  children?: ReactNode;
}

/** The first screen of an import. */
export function FileStep({ title, guide, children, ...promptProps }: FileStepProps): ReactNode {
  const aside = (
    <>
      <FilePrompt {...promptProps} />
      {children}
    </>
  );
  return (
    <Screen title={title} aside={aside}>
      {guide.map((topic) => (
        <Card key={topic.title}>
          <Text variant="strong">{topic.title}</Text>
          <Text size={16} color="muted">
            {topic.text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
