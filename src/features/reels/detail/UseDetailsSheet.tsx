import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSave } from '@/components/use-save';
import { useSheet } from '@/components/use-sheet';
import type { Movement } from '@/utils/database/schema/movements';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { updateUseDetails } from '../ledger/ledger';
import { NoteField } from '../sheets/NoteField';
import { SuggestionField } from '../SuggestionField';

interface UseDetailsSheetProps {
  movement: Movement;
  onClosed: () => void;
}

/** Changes the job and the note of a recorded use. */
export function UseDetailsSheet({ movement, onClosed }: UseDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDelta } = useLengthFormat();
  const { formatDateTime } = useLocale();
  const sheet = useSheet(onClosed);
  const save = useSave();
  const savedJob = movement.job ?? '';
  const savedNote = movement.note ?? '';
  const [job, setJob] = useState(savedJob);
  const [note, setNote] = useState(savedNote);

  async function submitDetails(): Promise<void> {
    const { isSaved } = await save((transaction) =>
      updateUseDetails(transaction, movement.sequence, { job, note }),
    );
    if (isSaved) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.detail.useDetails')}
      hasUnsavedText={job !== savedJob || note !== savedNote}
      onConfirm={submitDetails}
    >
      <Text color="muted">{`${formatDelta(movement.deltaMm)} · ${formatDateTime(movement.createdAt)}`}</Text>
      <SuggestionField field="job" value={job} onChangeText={setJob} alwaysSuggests />
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}
