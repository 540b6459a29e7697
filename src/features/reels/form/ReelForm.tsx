import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { LengthText } from '@/components/display/LengthText';
import { LiveRegion } from '@/components/display/LiveRegion';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/Toast';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { SPACING } from '@/components/theme';
import { useSaveOperation } from '@/components/use-save';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Database } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { createDetailsDraft, type DetailsDraft, type ReelFormDraft } from './form-draft';
import { PhotoField } from './PhotoField';
import { usePhotoPicker } from './use-photo-picker';

interface ReelFormProps<Result> {
  title: string;
  reel?: Reel;
  suspendedDraft: ReelFormDraft | null;
  measureForm: MeasureForm;
  /** The length that the reel will have. */
  lengthMm: number | null;
  pinned?: ReactNode;
  /** Validates the measurements, and returns the write to run or null. */
  prepareSave: (details: DetailsDraft) => ((database: Database) => Promise<Result>) | null;
  onSaved: (result: Result) => void;
  /** Renders the measurement section. */
  children: (changeDetails: (changes: Partial<DetailsDraft>) => void) => ReactNode;
}

/** The screen that creating and editing a reel share: details, photo and Save. */
export function ReelForm<Result>({
  title,
  reel,
  suspendedDraft,
  measureForm,
  lengthMm,
  pinned,
  prepareSave,
  onSaved,
  children,
}: ReelFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const { formatSpokenLength } = useLengthFormat();
  const { runPremium } = usePremiumGate();
  const saveOperation = useSaveOperation();
  const showToast = useToast();
  const nameRef = useRef<{ focus: () => void }>(null);
  const [savedDetails] = useState(() => createDetailsDraft(reel));
  const [details, setDetails] = useState(suspendedDraft?.details ?? savedDetails);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaveDeferred, setIsSaveDeferred] = useState(false);
  const photoPicker = usePhotoPicker(
    { reelId: reel?.id ?? null, details, measure: measureForm.draft },
    (photo) => changeDetails({ photo }),
  );
  const isPhotoPending = photoPicker.status === 'picking';
  const releaseGuard = useDiscardGuard(
    details !== savedDetails || measureForm.isEdited || isPhotoPending,
  );
  const isNameMissing = details.name.trim() === '';

  function changeDetails(changes: Partial<DetailsDraft>): void {
    setDetails((current) => ({ ...current, ...changes }));
  }

  function submitForm(): void {
    setIsSubmitted(true);
    const operation = prepareSave(details);
    if (isNameMissing) nameRef.current?.focus();
    if (isNameMissing || !operation) return;
    runPremium(async () => {
      const result = await saveOperation(operation);
      if (!result.isSaved) return;
      releaseGuard();
      onSaved(result.value);
    });
  }

  const submitDeferredSave = useEffectEvent(() => {
    setIsSaveDeferred(false);
    if (photoPicker.status === 'failed') {
      showToast({ message: t('reelForm.photo.failed'), isError: true });
    } else {
      submitForm();
    }
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The save must use the render that has the photo and any input typed since.
    if (isSaveDeferred && !isPhotoPending) submitDeferredSave();
  }, [isSaveDeferred, isPhotoPending]);

  const detailFields = (
    <>
      <TextField
        ref={nameRef}
        label={t('reels.fields.name')}
        value={details.name}
        onChangeText={(name) => changeDetails({ name })}
        maxLength={MAX_TEXT_LENGTHS.name}
        error={isSubmitted && isNameMissing ? t('reelForm.nameRequired') : null}
      />
      <TextField
        label={t('reels.fields.reference')}
        value={details.reference}
        onChangeText={(reference) => changeDetails({ reference })}
        maxLength={MAX_TEXT_LENGTHS.reference}
        autoCapitalize="characters"
      />
      <SuggestionField
        field="cableType"
        value={details.cableType}
        onChangeText={(cableType) => changeDetails({ cableType })}
      />
      <SuggestionField
        field="location"
        value={details.location}
        onChangeText={(location) => changeDetails({ location })}
      />
      <PhotoField
        photo={details.photo}
        picker={photoPicker}
        onRemove={() => changeDetails({ photo: null })}
      />
    </>
  );
  const footer = (
    <Row style={styles.footer}>
      {lengthMm !== null && (
        <LiveRegion message={formatSpokenLength(lengthMm)}>
          <LengthText lengthMm={lengthMm} size={40} maxScale={1} />
        </LiveRegion>
      )}
      <Button
        label={t('common.save')}
        variant="primary"
        isBusy={isSaveDeferred}
        onPress={isPhotoPending ? () => setIsSaveDeferred(true) : submitForm}
        style={styles.saveButton}
      />
    </Row>
  );

  return (
    <Screen title={title} pinned={pinned} aside={detailFields} hidesAsideForKeypad footer={footer}>
      {children(changeDetails)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: SPACING.lg, rowGap: 0 },
  saveButton: { flexGrow: 1, maxWidth: '100%' },
});
