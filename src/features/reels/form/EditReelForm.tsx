import type { ReactNode } from 'react';

import { Notice } from '@/components/display/Notice';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Section } from '@/components/layout/Section';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { fillDraftFromReel } from '@/features/measure/draft-changes';
import type { MeasureDraft } from '@/features/measure/draft-schema';
import { usesCableSize } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { useSettings } from '@/features/settings/SettingsProvider';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import type { Reel } from '@/utils/database/schema/reels';
import { useFileService } from '@/utils/files/file-service-context';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { editReel } from '../operations';
import { getDimensionEdit, getRequiredEditFields, getRimGapMm } from './dimension-edit';
import { createDetailsDraft, type DetailsDraft, type ReelFormDraft } from './form-draft';
import { ReelForm, type SaveOperation } from './ReelForm';
import { useEditQuestions } from './use-edit-questions';

interface EditReelFormProps {
  reel: Reel;
  suspendedDraft: ReelFormDraft | null;
}

function createEditDraft(emptyDraft: MeasureDraft, reel: Reel): MeasureDraft {
  const draft = fillDraftFromReel(emptyDraft, reel);
  if (reel.method !== 'rim') return draft;
  return {
    ...draft,
    method: 'rim',
    entries: { ...draft.entries, rimGap: getRimGapMm(reel) ?? '' },
  };
}

export function EditReelForm({ reel, suspendedDraft }: EditReelFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { isLargeText } = useLayout();
  const { defaultFillCoefficient } = useSettings();
  const { photos } = useFileService();
  const { askQuestions, questionSheet } = useEditQuestions(reel);
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) =>
      suspendedDraft?.measure ?? createEditDraft(emptyDraft, reel),
    reel,
  });
  const requiredFields = getRequiredEditFields(reel, form.draft);
  // Untouched dimensions are not validated, so that they never block a change of name.
  const isTouched = form.isEdited || suspendedDraft !== null;

  async function prepareSave({
    photo,
    ...details
  }: DetailsDraft): Promise<SaveOperation<void> | null> {
    const edit = isTouched ? getDimensionEdit(reel, form, defaultFillCoefficient) : null;
    const answers = await askQuestions(edit, details.cableType);
    if (!answers) return null;
    return (database) =>
      editReel({ database, photos }, reel, {
        details,
        photo,
        properties: edit?.changes ?? {},
        ...answers,
      });
  }

  // Pinned, so that Save is never in view without it. Large text leaves no room for that.
  const calibrationNotice = form.endsCalibration && (
    <Notice tone="error" message={t('reelForm.endsCalibration')} />
  );

  return (
    <ReelForm
      title={t('reelForm.editTitle')}
      reel={reel}
      initialDetails={createDetailsDraft(reel)}
      suspendedDraft={suspendedDraft}
      measureForm={form}
      length={{ ...reel, lengthMm: reel.currentLengthMm }}
      pinned={!isLargeText && calibrationNotice}
      validateMeasurements={() => !isTouched || form.validateFields(requiredFields)}
      prepareSave={prepareSave}
      onSaved={navigateBack}
    >
      {({ changeDetails }) => (
        <>
          <Section title={t('reelForm.dimensions')} />
          <DiagramCard form={form} />
          <MeasureFields
            form={form}
            fields={[...new Set([...form.fields, 'flangeDiameter' as const])]}
            requiredFields={requiredFields}
            canChangeMethod={false}
          />
          {isLargeText && calibrationNotice}
          {!usesCableSize(reel.method) && (
            <Notice
              message={t('reelForm.lengthStays', { length: formatLength(reel.currentLengthMm) })}
            />
          )}
          <ApplyTemplateButton
            actions={form.actions}
            isSavedReel
            onApplied={({ id }) => changeDetails({ templateId: id })}
          />
          {questionSheet}
        </>
      )}
    </ReelForm>
  );
}
