import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useLengthInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { recordLength } from '@/features/ledger/ledger';
import { calibrateEstimate } from '@/features/measure/calibration';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { createKnownMeasurement } from '@/features/measure/measurement';
import { NoteField } from '@/features/movements/editing/NoteField';
import { useSaveMovement } from '@/features/movements/editing/use-save-movement';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { getOpenFields } from './remeasure-fields';
import type { ReelSheetProps } from './sheet-props';
import { useReelMeasureForm } from './use-reel-measure-form';

export function CorrectSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const sheet = useSheet(onClosed);
  const saveMovement = useSaveMovement(sheet);
  const length = useLengthInput({ allowsZero: true });
  const [note, setNote] = useState('');
  const [isCalibrating, setIsCalibrating] = useState(false);

  // Calibration needs the outer diameter of this moment, so an outdated one is asked for again.
  const currentDiameterMm = reel.isOuterDiameterCurrent ? reel.outerDiameterMm : null;
  const method = currentDiameterMm === null && reel.method === 'rim' ? 'rim' : 'dimensions';
  const form = useReelMeasureForm(reel, method, currentDiameterMm);
  const calibrationFields = getOpenFields(form.fields, reel);
  const calibration =
    isCalibrating && form.measurement && length.value !== null
      ? calibrateEstimate(form.measurement, length.value)
      : null;

  async function submitCorrection(): Promise<void> {
    length.markRequired();
    if (length.value === null || (isCalibrating && !form.validateFields())) return;
    const measurement = isCalibrating
      ? calibration?.measurement
      : createKnownMeasurement(length.value);
    if (!measurement) return;
    await saveMovement((transaction) =>
      recordLength(transaction, reel.id, { type: 'corrected', measurement, note }),
    );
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
      <NumberField label={t('reels.correct.length')} {...length.fieldProps} isLarge autoFocus>
        <Text color="muted">
          {t('reels.current', { name: reel.name, length: formatLength(reel.currentLengthMm) })}
        </Text>
      </NumberField>
      <ListRow
        role="checkbox"
        title={t('reels.correct.calibrate')}
        subtitle={t('reels.correct.calibrateHint')}
        isChecked={isCalibrating}
        onPress={() => setIsCalibrating(!isCalibrating)}
      />
      {isCalibrating && (
        <>
          <Notice message={t('reels.correct.diameterHint')} />
          <MeasureFields
            form={form}
            fields={calibrationFields}
            autoFocusField={calibrationFields[0]}
            canChangeMethod={false}
          />
        </>
      )}
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}
