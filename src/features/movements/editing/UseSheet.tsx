import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { RevealButton } from '@/components/controls/RevealButton';
import { LiveRegion } from '@/components/display/LiveRegion';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Row } from '@/components/layout/Row';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import { recordUse } from '@/features/ledger/ledger';
import { getUseOutcome } from '@/features/ledger/remaining-length';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { MarkFields } from './MarkFields';
import { NoteField } from './NoteField';
import { useMarkInput } from './use-mark-input';
import { useSaveMovement } from './use-save-movement';

interface UsePreviewProps {
  reel: Reel;
  usedMm: number | null;
  isByMarks: boolean;
}

function UsePreview({
  reel: { name, currentLengthMm },
  usedMm,
  isByMarks,
}: UsePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit, formatLength } = useLengthFormat();
  if (usedMm === null)
    return (
      <Text color="muted">
        {t('reels.current', { name, length: formatLength(currentLengthMm) })}
      </Text>
    );

  const { remainingMm, exceedsLength } = getUseOutcome(currentLengthMm, usedMm, lengthUnit);
  const used = formatLength(usedMm);
  if (exceedsLength)
    return (
      <Notice
        tone="error"
        message={t('reels.use.exceeds', { used, length: formatLength(currentLengthMm) })}
      />
    );

  const message = t(isByMarks ? 'reels.use.usesAndLeaves' : 'reels.use.leaves', {
    name,
    used,
    length: formatLength(remainingMm),
  });
  return (
    <LiveRegion message={message}>
      <Text variant="strong">{message}</Text>
    </LiveRegion>
  );
}

export function UseSheet({ reel, onClosed }: { reel: Reel; onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit, formatLength } = useLengthFormat();
  const sheet = useSheet(onClosed);
  const confirm = useConfirm();
  const saveMovement = useSaveMovement(sheet);
  const length = useLengthInput();
  const marks = useMarkInput(reel);
  const [isByMarks, setIsByMarks] = useState(false);
  const [hasDetails, setHasDetails] = useState(false);
  const [job, setJob] = useState('');
  const [note, setNote] = useState('');
  const usedMm = isByMarks ? (marks.use?.lengthMm ?? null) : length.value;

  async function submitUse(): Promise<void> {
    if (usedMm === null) {
      (isByMarks ? [marks.startMark, marks.endMark] : [length]).forEach((input) =>
        input.markRequired(),
      );
      return;
    }
    if (getUseOutcome(reel.currentLengthMm, usedMm, lengthUnit).exceedsLength) {
      const isConfirmed = await confirm({
        title: t('reels.use.overuseTitle'),
        message: t('reels.use.overuseMessage', {
          name: reel.name,
          used: formatLength(usedMm),
          length: formatLength(reel.currentLengthMm),
        }),
        confirmLabel: t('common.confirm'),
      });
      if (!isConfirmed) return;
    }
    const use = {
      lengthMm: usedMm,
      lengthUnit,
      marks: isByMarks ? marks.use?.marks : null,
      job,
      note,
    };
    await saveMovement((transaction) => recordUse(transaction, reel.id, use));
  }

  const preview = <UsePreview reel={reel} usedMm={usedMm} isByMarks={isByMarks} />;
  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.use')}
      hasSingleField={!isByMarks}
      hasInput={!length.isEmpty || !marks.endMark.isEmpty}
      hasUnsavedText={job !== '' || note !== ''}
      onConfirm={submitUse}
    >
      {isByMarks ? (
        <MarkFields marks={marks} hasStoredMark={reel.jacketMark !== null}>
          {preview}
        </MarkFields>
      ) : (
        <NumberField label={t('reels.use.length')} {...length.fieldProps} isLarge autoFocus>
          {preview}
        </NumberField>
      )}
      {hasDetails && (
        <>
          <SuggestionField field="job" value={job} onChangeText={setJob} alwaysSuggests />
          <NoteField value={note} onChangeText={setNote} />
        </>
      )}
      <Row>
        {!hasDetails && (
          <RevealButton
            label={t('reels.use.addDetails')}
            icon={Tag}
            onPress={() => setHasDetails(true)}
            style={styles.option}
          />
        )}
        <Button
          label={t(isByMarks ? 'reels.use.byLength' : 'reels.use.byMark')}
          icon={isByMarks ? Ruler : Hash}
          onPress={() => setIsByMarks(!isByMarks)}
          style={styles.option}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, maxWidth: '100%' } });
