import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Notice } from '@/components/display/Notice';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import { CableShapeSelector } from '@/features/measure/CableShapeSelector';
import { keepsCalibration } from '@/features/measure/calibration';
import { DiagramCard } from '@/features/measure/diagram/DiagramCard';
import { createDraft, fillDraft } from '@/features/measure/draft';
import { getRequiredFields } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { useMeasureForm } from '@/features/measure/use-measure-form';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useRememberUnit } from '@/features/settings/use-remember-unit';
import { ApplyTemplateButton } from '@/features/templates/ApplyTemplateButton';
import type { Database } from '@/utils/database/database';
import type { Reel } from '@/utils/database/schema/reels';
import { useFileService } from '@/utils/files/file-service-context';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { navigateBack } from '@/utils/navigation';

import { editReel } from '../operations';
import { getDimensionEdit } from './dimension-edit';
import type { DetailsDraft, ReelFormDraft } from './form-draft';
import { ReelForm } from './ReelForm';

interface EditReelFormProps {
  reel: Reel;
  suspendedDraft: ReelFormDraft | null;
}

export function EditReelForm({ reel, suspendedDraft }: EditReelFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const { isLargeText } = useLayout();
  const settings = useSettings();
  const { photos } = useFileService();
  const form = useMeasureForm({
    createInitialDraft: () => suspendedDraft?.measure ?? fillDraft(createDraft(settings), reel),
    onUnitChange: useRememberUnit(),
    reel,
  });
  const [prefersEstimate, setPrefersEstimate] = useState(false);
  const { properties, isChanged, hasCurrentDiameter } = getDimensionEdit(
    reel,
    form.draft,
    form.values,
  );
  const offeredEstimate = isChanged && hasCurrentDiameter ? form.measurement : null;
  const estimate = prefersEstimate ? offeredEstimate : null;
  const trackedLength = formatLength(reel.currentLengthMm);

  function prepareSave({
    photo,
    ...details
  }: DetailsDraft): ((database: Database) => Promise<void>) | null {
    if (!form.validateFields([])) return null;
    return (database) =>
      editReel({ database, photos }, reel, { details, photo, properties, estimate });
  }

  // Pinned, so that Save is never in view without it. Large text leaves no room for that.
  const consequences = (
    <View style={styles.consequences}>
      {reel.isCalibrated && !keepsCalibration(reel, properties) && (
        <Notice tone="error" message={t('reelForm.endsCalibration')} />
      )}
      {offeredEstimate && (
        <SegmentedControl
          label={t('reelForm.length')}
          options={[
            { value: 'tracked', label: t('reelForm.keepLength', { length: trackedLength }) },
            {
              value: 'estimate',
              label: t('reelForm.useEstimate', { length: formatLength(offeredEstimate.lengthMm) }),
            },
          ]}
          value={prefersEstimate ? 'estimate' : 'tracked'}
          onChange={(choice) => setPrefersEstimate(choice === 'estimate')}
        />
      )}
    </View>
  );

  return (
    <ReelForm
      title={t('reelForm.editTitle')}
      reel={reel}
      suspendedDraft={suspendedDraft}
      measureForm={form}
      lengthMm={estimate?.lengthMm ?? reel.currentLengthMm}
      pinned={isChanged && !isLargeText && consequences}
      prepareSave={prepareSave}
      onSaved={navigateBack}
    >
      {(changeDetails) => (
        <>
          <Section title={t('reelForm.dimensions')} />
          <DiagramCard form={form} maxHeight={150} />
          <MeasureFields
            form={form}
            fields={[...getRequiredFields('dimensions', form.draft.isFlat), 'flangeDiameter']}
            canChangeMethod={false}
          />
          {isChanged && isLargeText && consequences}
          {!offeredEstimate && (
            <Notice message={t('reelForm.lengthStays', { length: trackedLength })} />
          )}
          <CableShapeSelector isFlat={form.draft.isFlat} actions={form.actions} />
          <ApplyTemplateButton
            form={form}
            onApplied={({ id }) => changeDetails({ templateId: id })}
          />
        </>
      )}
    </ReelForm>
  );
}

const styles = StyleSheet.create({ consequences: { gap: SPACING.sm } });
