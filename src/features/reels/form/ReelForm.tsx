import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useToast } from '@/components/overlays/Toast';
import { useDiscardGuard } from '@/components/overlays/use-discard-guard';
import { useSaveOperation } from '@/components/use-save';
import { SuggestionField } from '@/features/catalog/SuggestionField';
import type { LengthWithMargins } from '@/features/measure/range';
import type { MeasureForm } from '@/features/measure/use-measure-form';
import { NoteRow } from '@/features/movements/editing/detail-controls';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import type { Database } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useTranslation } from '@/utils/i18n/use-translation';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { CableTypeField } from './CableTypeField';
import { ColorButton } from './ColorButton';
import type { DetailsDraft, ReelFormDraft } from './form-draft';
import { PhotoField } from './PhotoField';
import { SaveFooter } from './SaveFooter';
import { type DetailsState, useDetailsDraft } from './use-details-draft';
import { usePhotoPicker } from './use-photo-picker';

const MIN_FIELD_WIDTH = 150;

export type SaveOperation<Result> = (database: Database) => Promise<Result>;

interface ReelFormProps<Result> {
  title: string;
  reel?: Reel;
  initialDetails: DetailsDraft;
  suspendedDraft: ReelFormDraft | null;
  measureForm: MeasureForm;
  /** Shown beside Save. */
  length: LengthWithMargins | null;
  pinned?: ReactNode;
  validateMeasurements: () => boolean;
  /** Returns the write to run, or null when the user cancels a question. */
  prepareSave: (
    details: DetailsDraft,
  ) => SaveOperation<Result> | null | Promise<SaveOperation<Result> | null>;
  onSaved: (result: Result) => void;
  /** Renders the measurement section. */
  children: (detailsState: DetailsState) => ReactNode;
}

/** The screen that creating and editing a reel share: details, photo and Save. */
export function ReelForm<Result>({
  title,
  reel,
  initialDetails,
  suspendedDraft,
  measureForm,
  length,
  pinned,
  validateMeasurements,
  prepareSave,
  onSaved,
  children,
}: ReelFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const { runPremium } = usePremiumGate();
  const saveOperation = useSaveOperation();
  const showToast = useToast();
  const nameRef = useRef<{ focus: () => void }>(null);
  const detailsState = useDetailsDraft(measureForm, reel, initialDetails, suspendedDraft);
  const { details, changeDetails, isEdited } = detailsState;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaveDeferred, setIsSaveDeferred] = useState(false);
  const photoPicker = usePhotoPicker(
    { reelId: reel?.id ?? null, details, measure: measureForm.draft },
    (photo) => changeDetails({ photo }),
  );
  const isPhotoPending = photoPicker.status === 'picking';
  const { discardGuard, releaseGuard } = useDiscardGuard(
    isEdited || measureForm.isEdited || isPhotoPending,
  );
  const name = details.name.trim() || details.cableType.trim();
  const isNameMissing = name === '';

  async function saveReel(): Promise<void> {
    const operation = await prepareSave({ ...details, name });
    const result = operation && (await saveOperation(operation));
    if (!result?.isSaved) return;
    releaseGuard();
    onSaved(result.value);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    const areMeasurementsValid = validateMeasurements();
    if (isNameMissing) nameRef.current?.focus();
    else if (areMeasurementsValid) runPremium(saveReel);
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
    // oxlint-disable-next-line react/set-state-in-effect -- The save must use the render that has the photo and any input typed since.
    if (isSaveDeferred && !isPhotoPending) submitDeferredSave();
  }, [isSaveDeferred, isPhotoPending]);

  const halfStyle = { flexBasis: MIN_FIELD_WIDTH * useLayout().fontScale };
  const detailFields = (
    <>
      <CableTypeField
        form={measureForm}
        value={details.cableType}
        onChangeText={(cableType) => changeDetails({ cableType })}
      />
      <TextField
        ref={nameRef}
        label={t('reels.fields.name')}
        value={details.name}
        placeholder={details.cableType.trim()}
        onChangeText={(text) => changeDetails({ name: text })}
        maxLength={MAX_TEXT_LENGTHS.name}
        error={isSubmitted && isNameMissing ? t('reelForm.nameRequired') : null}
      />
      <Row style={styles.pair}>
        <View style={[styles.half, halfStyle]}>
          <TextField
            label={t('reels.fields.reference')}
            value={details.reference}
            onChangeText={(reference) => changeDetails({ reference })}
            maxLength={MAX_TEXT_LENGTHS.reference}
            autoCapitalize="characters"
          />
        </View>
        <View style={[styles.half, halfStyle]}>
          <SuggestionField
            field="location"
            value={details.location}
            onChangeText={(location) => changeDetails({ location })}
          />
        </View>
      </Row>
      <NoteRow details={{ note: details.note, setNote: (note) => changeDetails({ note }) }}>
        <ColorButton color={details.color} onChange={(color) => changeDetails({ color })} />
      </NoteRow>
      <PhotoField
        photo={details.photo}
        picker={photoPicker}
        onRemove={() => changeDetails({ photo: null })}
      />
    </>
  );
  const footer = (
    <SaveFooter
      length={length}
      isBusy={isSaveDeferred}
      onPress={isPhotoPending ? () => setIsSaveDeferred(true) : submitForm}
    />
  );

  return (
    <Screen title={title} pinned={pinned} aside={detailFields} hidesAsideForKeypad footer={footer}>
      {children(detailsState)}
      {discardGuard}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
