import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { Section } from '@/components/layout/Section';
import { useCatalogMeasureForm } from '@/features/catalog/cable-sizes/use-catalog-measure-form';
import { CalibrationCheckbox } from '@/features/measure/CalibrationCheckbox';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { parseDraft } from '@/features/measure/draft';
import { isWindingMethod, usesCableSize } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { RangeHint, TopLayerRow } from '@/features/measure/result/RangeHint';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import type { Reel } from '@/utils/database/schema/reels';
import { useFileService } from '@/utils/files/file-service-context';

import { addReel } from '../operations';
import type { DetailsDraft, ReelFormDraft } from './form-draft';
import { ReelForm, type SaveOperation } from './ReelForm';

const LENGTH_SOURCES = ['dimensions', 'known'] as const;

export function NewReelForm({
  suspendedDraft,
}: {
  suspendedDraft: ReelFormDraft | null;
}): ReactNode {
  const { t } = useTranslation();
  const { measure: calculatorDraft } = useLocalSearchParams();
  const { photos } = useFileService();
  const form = useCatalogMeasureForm({
    createInitialDraft: (emptyDraft) =>
      suspendedDraft?.measure ?? parseDraft(calculatorDraft) ?? emptyDraft,
  });
  const { draft, actions, measurement } = form;
  const { method } = draft;

  function changeSource(source: (typeof LENGTH_SOURCES)[number]): void {
    actions.setMethod(source);
    actions.requestFocus(['knownLength']);
  }

  function prepareSave({ photo, ...details }: DetailsDraft): SaveOperation<Reel> | null {
    return (
      measurement && ((database) => addReel({ database, photos }, { details, measurement }, photo))
    );
  }

  return (
    <ReelForm
      title={t('reelForm.newTitle')}
      suspendedDraft={suspendedDraft}
      measureForm={form}
      length={measurement}
      validateMeasurements={() => form.validateFields()}
      prepareSave={prepareSave}
      onSaved={({ id }) => router.replace(`/reels/${id}`)}
    >
      {(changeDetails) => (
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
        </>
      )}
    </ReelForm>
  );
}
