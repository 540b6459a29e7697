import CircleOff from 'lucide-react-native/icons/circle-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/controls/ListRow';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { recordLength } from '@/features/ledger/ledger';
import { CableShapeSelector } from '@/features/measure/CableShapeSelector';
import { calibrateEstimate } from '@/features/measure/calibration';
import { CalibrationNotice } from '@/features/measure/CalibrationNotice';
import { MeasureDiagram } from '@/features/measure/diagram/MeasureDiagram';
import { isWindingMethod, usesCableSize } from '@/features/measure/fields';
import { getCapacityMm } from '@/features/measure/jacket-marks';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { MeasureResult } from '@/features/measure/MeasureResult';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { getLengthRange, isEstimate } from '@/features/measure/range';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { NoteField } from '@/features/movements/editing/NoteField';
import { useSaveMovement } from '@/features/movements/editing/use-save-movement';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useLengthFormat } from '@/utils/i18n/length-format';

import { getOpenFields, getRemeasureMethod } from './remeasure-fields';
import type { ReelSheetProps } from './sheet-props';
import { useReelMeasureForm } from './use-reel-measure-form';

const DIAGRAM_HEIGHT = 124;

export function RemeasureSheet({ reel, onClosed }: ReelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatProperties = usePropertiesFormat(useSettings().defaultUnit);
  const sheet = useSheet(onClosed);
  const confirm = useConfirm();
  const saveMovement = useSaveMovement(sheet);
  const form = useReelMeasureForm(reel, getRemeasureMethod(reel), null);
  const [note, setNote] = useState('');
  const [isCalibrating, setIsCalibrating] = useState(false);
  const { method, isFlat } = form.draft;

  const openFields = getOpenFields(form.fields, reel);
  const lockedValues = usesCableSize(method) ? formatProperties(reel) : '';
  const hasCableSize = (reel.cableDiameterMm ?? reel.cableWidthMm) !== null;
  const hasTrueLength =
    !isEstimate(reel) && reel.currentLengthMm > 0 && reel.currentLengthMm === reel.measuredLengthMm;
  const canCalibrate = hasTrueLength && isWindingMethod(method);
  const calibration =
    canCalibrate && isCalibrating && form.measurement
      ? calibrateEstimate(form.measurement, reel.currentLengthMm)
      : null;
  const result = calibration ? calibration.measurement : form.measurement;

  function saveMeasurement(measurement: Measurement): Promise<void> {
    return saveMovement((transaction) =>
      recordLength(transaction, reel.id, { type: 'remeasured', measurement, note }),
    );
  }

  async function confirmEmpty(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reels.remeasure.emptyTitle', { name: reel.name }),
      message: t('reels.remeasure.emptyMessage', { length: formatLength(reel.currentLengthMm) }),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) await saveMeasurement(createKnownMeasurement(0, 'empty'));
  }

  function confirmIncrease({ lengthMm }: Measurement): Promise<boolean> {
    return confirm({
      title: t('reels.remeasure.increaseTitle'),
      message: t('reels.remeasure.increaseMessage', {
        before: formatLength(reel.currentLengthMm),
        after: formatLength(lengthMm),
      }),
      confirmLabel: t('common.confirm'),
    });
  }

  async function submitMeasurement(): Promise<void> {
    if (!form.validateFields() || !result) return;
    const exceedsCapacity = getLengthRange(result.lengthMm, result).lowMm > getCapacityMm(reel);
    if (!exceedsCapacity || (await confirmIncrease(result))) await saveMeasurement(result);
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.remeasure')}
      pinned={
        calibration ? (
          <CalibrationNotice calibration={calibration} />
        ) : (
          <MeasureResult form={form} />
        )
      }
      hasInput={form.isEdited}
      hasUnsavedText={note !== ''}
      onConfirm={submitMeasurement}
    >
      <MethodSelector method={method} actions={form.actions} />
      <MeasureFields form={form} fields={openFields} autoFocusField={openFields[0]} />
      {lockedValues !== '' && (
        <Text variant="caption" color="muted">
          {lockedValues}
        </Text>
      )}
      {usesCableSize(method) && !hasCableSize && (
        <CableShapeSelector isFlat={isFlat} actions={form.actions} />
      )}
      {canCalibrate && (
        <ListRow
          role="checkbox"
          title={t('reels.remeasure.calibrate', { length: formatLength(reel.currentLengthMm) })}
          subtitle={t('reels.remeasure.calibrateHint')}
          isChecked={isCalibrating}
          onPress={() => setIsCalibrating(!isCalibrating)}
        />
      )}
      <Button label={t('reels.remeasure.markEmpty')} icon={CircleOff} onPress={confirmEmpty} />
      <MeasureDiagram form={form} height={DIAGRAM_HEIGHT} />
      <Notice message={t(`measure.hints.${method}`)} />
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}
