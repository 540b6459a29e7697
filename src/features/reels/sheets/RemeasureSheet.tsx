import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/display/Notice';
import { Text } from '@/components/display/Text';
import { useConfirm } from '@/components/overlays/Confirm';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { getCableSize, hasCableSize } from '@/features/measure/cable-choices';
import { CalibrationCheckbox } from '@/features/measure/CalibrationCheckbox';
import { MeasureDiagram } from '@/features/measure/diagram/MeasureDiagram';
import { isWindingMethod, usesCableSize } from '@/features/measure/fields';
import { MeasureFields } from '@/features/measure/MeasureFields';
import { createKnownMeasurement, type Measurement } from '@/features/measure/measurement';
import { MethodSelector } from '@/features/measure/MethodSelector';
import { isEstimate } from '@/features/measure/range';
import { RangeHint, TopLayerRow } from '@/features/measure/result/RangeHint';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { NoteField } from '@/features/movements/editing/NoteField';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';

import { getOpenFields, getRemeasureMethod } from './remeasure-fields';
import { PinnedResult, TitleBarResult } from './RemeasureResult';
import { useReelMeasureForm } from './use-reel-measure-form';
import { type LengthSheetProps, useSaveLength } from './use-save-length';

const DIAGRAM_HEIGHT = 124;

export function RemeasureSheet({ reel, writeLength, onClosed }: LengthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useLengthFormat();
  const formatProperties = usePropertiesFormat(useSettings().defaultUnit);
  const sheet = useSheet(onClosed);
  const confirm = useConfirm();
  const saveLength = useSaveLength(reel, sheet, writeLength);
  const form = useReelMeasureForm(reel, {
    method: getRemeasureMethod(reel),
    keepsOuterDiameter: false,
    calibrationLengthMm: reel.currentLengthMm,
  });
  const [note, setNote] = useState('');
  const { method } = form.draft;

  const openFields = getOpenFields(form.fields, reel);
  const [firstField] = useState(openFields[0]);
  // Measuring across turns can replace the reel's cable size, which has no field here.
  const cableSize = hasCableSize(reel) ? getCableSize(form.properties) : {};
  const lockedValues = usesCableSize(method) ? formatProperties({ ...reel, ...cableSize }) : '';
  const hasTrueLength =
    !isEstimate(reel) && reel.currentLengthMm > 0 && reel.currentLengthMm === reel.measuredLengthMm;

  function saveMeasurement(measurement: Measurement): Promise<void> {
    return saveLength({ type: 'remeasured', measurement, note });
  }

  async function confirmEmpty(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reels.remeasure.emptyTitle', { name: reel.name }),
      message: t('reels.remeasure.emptyMessage', { length: formatLength(reel.currentLengthMm) }),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) await saveMeasurement(createKnownMeasurement(0, 'empty'));
  }

  async function submitMeasurement(): Promise<void> {
    if (form.validateFields() && form.measurement) await saveMeasurement(form.measurement);
  }

  return (
    <Sheet
      controller={sheet}
      title={t('reels.actions.remeasure')}
      titleAccessory={<TitleBarResult form={form} />}
      pinned={<PinnedResult form={form} />}
      hasInput={form.isEdited}
      hasUnsavedText={note !== ''}
      onConfirm={submitMeasurement}
    >
      <MethodSelector method={method} actions={form.actions} />
      <MeasureFields form={form} fields={openFields} autoFocusField={firstField}>
        <RangeHint step={form.narrowingStep} actions={form.actions} />
      </MeasureFields>
      {lockedValues !== '' && (
        <Text variant="caption" color="muted">
          {lockedValues}
        </Text>
      )}
      <TopLayerRow form={form} />
      {hasTrueLength && isWindingMethod(method) && (
        <CalibrationCheckbox
          form={form}
          title={t('reels.remeasure.calibrate', { length: formatLength(reel.currentLengthMm) })}
          subtitle={t('reels.remeasure.calibrateHint')}
        />
      )}
      <Button label={t('reels.remeasure.markEmpty')} icon="circle-off" onPress={confirmEmpty} />
      <MeasureDiagram form={form} height={DIAGRAM_HEIGHT} />
      <Notice message={t(`measure.hints.${method}`)} />
      <NoteField value={note} onChangeText={setNote} />
    </Sheet>
  );
}
