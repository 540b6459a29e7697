import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { CalibrationCheckbox } from '@/features/measure/CalibrationCheckbox';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { TopLayerRow } from '@/features/measure/result/RangeHint';
import { NoteField } from '@/features/movements/editing/NoteField';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getOpenFields } from './remeasure-fields';
import { useReelMeasureForm } from './use-reel-measure-form';
import { type LengthSheetProps, useSaveLength } from './use-save-length';

export function CorrectSheet({ reel, writeLength, onClosed }: LengthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const sheet = useSheet(onClosed);
  const saveLength = useSaveLength(reel, sheet, writeLength);
  const length = useLengthInput({ allowsZero: true });
  const [note, setNote] = useState('');

  // Calibration needs the outer diameter of this moment, so an outdated one is asked for again.
  const form = useReelMeasureForm(reel, {
    method: reel.method === 'rim' && !reel.isOuterDiameterCurrent ? 'rim' : 'dimensions',
    keepsOuterDiameter: reel.isOuterDiameterCurrent,
    calibrationLengthMm: length.value,
  });
  const { isCalibrating, calibration } = form;

  async function submitCorrection(): Promise<void> {
    length.markRequired();
    if (length.value === null || (isCalibrating && !form.validateFields())) return;
    const measurement = isCalibrating ? form.measurement : createKnownMeasurement(length.value);
    if (measurement) await saveLength({ type: 'corrected', measurement, note });
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.correct')}
      pinned={calibration && <CalibrationNotice calibration={calibration} />}
      hasSingleField={!isCalibrating}
      hasInput={!length.isEmpty}
      hasUnsavedText={note !== ''}
      onConfirm={submitCorrection}
    >
      <NumberField
        label={t('reels.correct.length')}
        {...length.fieldProps}
        onFocus={() => form.actions.setActiveField(null)}
        isLarge
        autoFocus
      >
        <Text color="muted">
          {t('reels.current', { name: reel.name, length: formatLength(reel.currentLengthMm) })}
        </Text>
      </NumberField>
      <CalibrationCheckbox
        form={form}
        title={t('reels.correct.calibrate')}
        subtitle={t('reels.correct.calibrateHint')}
      />
      {isCalibrating && (
        <>
          <Notice message={t('reels.correct.diameterHint')} />
          <MeasureFields
            form={form}
            fields={getOpenFields(form.fields, reel)}
            canChangeMethod={false}
          />
          <TopLayerRow form={form} />
        </>
      )}
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}
