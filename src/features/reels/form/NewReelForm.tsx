import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { Section } from '@/components/layout/Section';
import { CableShapeSelector } from '@/features/measure/CableShapeSelector';
import { calibrateEstimate } from '@/features/measure/calibration';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { createDraft, parseDraft } from '@/features/measure/draft';
import { isWindingMethod, type MeasureField, usesCableSize } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { useMeasureForm } from '@/features/measure/use-measure-form';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import type { Database } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useFileService } from '@/utils/files/file-service-context';

import { addReel } from '../operations';
import type { DetailsDraft, ReelFormDraft } from './form-draft';
import { ReelForm } from './ReelForm';

const LENGTH_SOURCES = ['dimensions', 'known'] as const;

export function NewReelForm({
  suspendedDraft,
}: {
  suspendedDraft: ReelFormDraft | null;
}): ReactNode {
  const { t } = useTranslation();
  const { measure: calculatorDraft } = useLocalSearchParams();
  const settings = useSettings();
  const { photos } = useFileService();
  const form = useMeasureForm({
    createInitialDraft: () =>
      suspendedDraft?.measure ?? parseDraft(calculatorDraft) ?? createDraft(settings),
    onUnitChange: useRememberUnit(),
  });
  const { draft, actions, values } = form;
  const { method } = draft;

  const isCalibrating = isWindingMethod(method) && 'knownLength' in draft.entries;
  const calibration =
    isCalibrating && form.measurement && values.knownLength !== undefined
      ? calibrateEstimate(form.measurement, values.knownLength)
      : null;
  const measurement = calibration ? calibration.measurement : form.measurement;
  const isMethodField = (field: MeasureField): boolean => !isCalibrating || field !== 'knownLength';

  function toggleCalibration(): void {
    const { knownLength, ...otherEntries } = draft.entries;
    actions.updateDraft({
      entries: isCalibrating ? otherEntries : { ...otherEntries, knownLength: '' },
    });
  }

  function prepareSave({
    photo,
    ...details
  }: DetailsDraft): ((database: Database) => Promise<Reel>) | null {
    if (!form.validateFields()) return null;
    if (measurement)
      return (database) => addReel({ database, photos }, { details, measurement }, photo);
    // What remains open is a failed calibration or the choice between two mark readings.
    actions.focusField(isCalibrating ? 'knownLength' : 'innerMark');
    return null;
  }

  return (
    <ReelForm
      title={t('reelForm.newTitle')}
      suspendedDraft={suspendedDraft}
      measureForm={form}
      lengthMm={measurement?.lengthMm ?? null}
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
            onChange={(source) => actions.updateDraft({ method: source })}
          />
          {method !== 'known' && (
            <>
              <MethodSelector method={method} actions={actions} />
              <DiagramCard form={form} maxHeight={150} />
            </>
          )}
          {usesCableSize(method) && (
            <ApplyTemplateButton
              form={form}
              onApplied={({ id }) => changeDetails({ templateId: id })}
            />
          )}
          <MeasureFields
            form={form}
            fields={form.fields.filter(isMethodField)}
            autoFocusField="knownLength"
          />
          {usesCableSize(method) && <CableShapeSelector isFlat={draft.isFlat} actions={actions} />}
          {isWindingMethod(method) && (
            <ListRow
              role="checkbox"
              title={t('reelForm.calibrate')}
              subtitle={t('reelForm.calibrateHint')}
              isChecked={isCalibrating}
              onPress={toggleCalibration}
            />
          )}
          {isCalibrating && (
            <MeasureFields
              form={form}
              fields={['knownLength']}
              autoFocusField="knownLength"
              canChangeMethod={false}
            >
              <CalibrationNotice calibration={calibration} />
            </MeasureFields>
          )}
          <Notice message={t(`measure.hints.${method}`)} />
        </>
      )}
    </ReelForm>
  );
}
