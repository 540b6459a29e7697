import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { Section } from '@/components/layout/Section';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { CalibrationCheckbox } from '@/features/measure/CalibrationCheckbox';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { parseDraft } from '@/features/measure/draft-schema';
import { isWindingMethod, usesCableSize } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { RangeHint, TopLayerRow } from '@/features/measure/result/RangeHint';
import { useBatchUndo } from '@/features/movements/use-batch-undo';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import { useFileService } from '@/utils/files/file-service-context';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';
import { truncateText } from '@/utils/text';
import { MAX_TEXT_LENGTHS } from '@/utils/text-fields';

import { formatNumberList } from '../number-list';
import { type AddedReels, addReels } from '../operations';
import { createDetailsDraft, type DetailsDraft, type ReelFormDraft } from './form-draft';
import { ReelCountField, useReelCountReader } from './ReelCountField';
import { ReelForm, type SaveOperation } from './ReelForm';

const LENGTH_SOURCES = ['dimensions', 'known'] as const;

interface NewReelFormProps {
  suspendedDraft: ReelFormDraft | null;
  /** Opens with Known length, unless the calculator has passed a measurement. */
  startsWithKnownLength: boolean;
}

/** The route parameters `measure` and `location` fill in the form. */
export function NewReelForm({
  suspendedDraft,
  startsWithKnownLength,
}: NewReelFormProps): ReactNode {
  const { t } = useTranslation();
  const { measure: calculatorDraft, location = '' } = useLocalSearchParams();
  const { photos } = useFileService();
  const { showUndoToast } = useBatchUndo();
  const readReelCount = useReelCountReader();
  const countRef = useRef<{ focus: () => void }>(null);
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) =>
      suspendedDraft?.measure ??
      (calculatorDraft ? parseDraft(calculatorDraft) : null) ??
      (startsWithKnownLength ? { ...emptyDraft, method: 'known' } : emptyDraft),
  });
  const { draft, actions, measurement } = form;
  const { method } = draft;

  function changeSource(source: (typeof LENGTH_SOURCES)[number]): void {
    actions.setMethod(source);
    actions.requestFocus(['knownLength']);
  }

  function prepareSave({
    photo,
    countText,
    ...details
  }: DetailsDraft): SaveOperation<AddedReels> | null {
    const reelCount = readReelCount(countText).value;
    if (reelCount === null) countRef.current?.focus();
    if (reelCount === null || measurement === null) return null;
    const addition = { details, measurement, photo, reelCount, isLengthKnown: method === 'known' };
    return (database) => addReels({ database, photos }, addition);
  }

  /** Opens a single reel. For several, the previous screen reports their numbers. */
  function leaveForm({ reels, batchId }: AddedReels): void {
    if (batchId === null) return router.replace(`/reels/${reels[0]?.id}`);
    navigateBack();
    const numbers = formatNumberList(reels.map(({ number }) => number));
    showUndoToast(t('reelForm.count.done', { reelCount: reels.length, numbers }), batchId);
  }

  return (
    <ReelForm
      title={t('reelForm.newTitle')}
      initialDetails={{
        ...createDetailsDraft(),
        location: truncateText(String(location), MAX_TEXT_LENGTHS.location),
      }}
      suspendedDraft={suspendedDraft}
      measureForm={form}
      length={measurement}
      validateMeasurements={() => form.validateFields()}
      prepareSave={prepareSave}
      onSaved={leaveForm}
    >
      {({ details, changeDetails }) => (
        <>
          <Section title={t('reelForm.length')} />
          <SegmentedControl
            label={t('reelForm.length')}
            options={LENGTH_SOURCES.map((value) => ({
              value,
              label: t(`reelForm.sources.${value}`),
            }))}
            value={method === 'known' ? 'known' : 'dimensions'}
            onChange={changeSource}
          />
          {method !== 'known' && (
            <>
              <MethodSelector method={method} actions={actions} />
              <DiagramCard form={form} />
            </>
          )}
          {usesCableSize(method) && (
            <ApplyTemplateButton
              actions={form.actions}
              onApplied={({ id }) => changeDetails({ templateId: id })}
            />
          )}
          <MeasureFields form={form}>
            <CalibrationNotice calibration={form.calibration} />
          </MeasureFields>
          {isWindingMethod(method) && (
            <CalibrationCheckbox
              form={form}
              title={t('reelForm.calibrate')}
              subtitle={t('reelForm.calibrateHint')}
              revealedFields={['knownLength']}
            />
          )}
          <RangeHint step={form.narrowingStep} actions={form.actions} />
          <TopLayerRow form={form} />
          <Notice message={t(`measure.hints.${method}`)} />
          <ReelCountField
            ref={countRef}
            value={details.countText}
            onChangeText={(countText) => changeDetails({ countText })}
            onFocus={() => actions.setActiveField(null)}
            hasReference={details.reference.trim() !== ''}
          />
        </>
      )}
    </ReelForm>
  );
}
