import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useSave } from '@/components/use-save';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import { editMovement, type NamedMovement } from '@/features/ledger/corrections';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useLocale } from '@/utils/i18n/LocaleProvider';

import { NoteField } from './NoteField';

interface UseDetailsSheetProps {
  movement: NamedMovement;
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
      editMovement(transaction, movement.sequence, { job, note }),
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
