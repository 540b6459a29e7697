import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useTranslation } from '@/utils/i18n/use-translation';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { useMatchingNames } from './use-matching-names';

const MAX_LISTED_COUNT = 6;

interface JobPickerSheetProps {
  /** The user has asked to create a job, so the sheet opens ready for typing. */
  isForNewJob?: boolean;
  /** Receives a listed job or the typed text. */
  onSelect: (job: string) => void;
  onClosed: () => void;
}

/** Lists the latest jobs. Typing searches them or names a new one. */
export function JobPickerSheet({
  isForNewJob = false,
  onSelect,
  onClosed,
}: JobPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const [text, setText] = useState('');
  const jobs = useMatchingNames('job', text).slice(0, MAX_LISTED_COUNT);

  function selectJob(job: string): Promise<void> {
    if (job !== '') onSelect(job);
    return sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={t(isForNewJob ? 'names.jobPicker.newTitle' : 'names.jobPicker.title')}
      hasUnsavedText={text !== ''}
      confirmLabel={t('names.jobPicker.confirm')}
      onConfirm={() => selectJob(text.trim())}
    >
      <TextField
        label={t('reels.fields.job')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void selectJob(text.trim())}
        autoFocus={isForNewJob}
        maxLength={MAX_TEXT_LENGTHS.job}
      />
      {jobs.map((job) => (
        <ListRow key={job} title={job} onPress={() => selectJob(job)} />
      ))}
    </Sheet>
  );
}
