import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveRegion } from '@/components/display/LiveRegion';
import { Text } from '@/components/display/Text';
import { NumberField } from '@/components/fields/NumberField';
import { useNumberInput } from '@/components/fields/use-number-input';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/use-sheet';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { removeFloatNoise } from '@/utils/rounding';
import { convertToMm, DIMENSION_UNITS, isImperialUnit, type Unit } from '@/utils/units';

import { DEFAULT_ACROSS_TURN_COUNT, getAcrossTurnsToleranceMm } from '../cable-tolerance';
import { ACROSS_TURNS_SCENE_SIZE, buildAcrossTurnsScene } from '../diagram/detail-scenes';
import { SceneView } from '../diagram/SceneView';
import { applyMeasuredCableSize } from '../draft-changes';
import { getAxialCableField } from '../fields';
import { UnitSelector } from '../UnitSelector';
import { useFieldValidators } from '../use-field-validators';
import { useCableSizeFormat } from '../use-properties-format';
import type { MeasureSheetProps } from './sheet-props';

/** Derives the cable's size from the distance across adjacent turns, which divides the tape's error. */
export function AcrossTurnsSheet({ form, onApply, onClosed }: MeasureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lengthUnit } = useLengthFormat();
  const getValidator = useFieldValidators();
  const sheet = useSheet(onClosed);
  const { isFlat, units } = form.draft;
  const field = getAxialCableField(isFlat);
  const [unit, setUnit] = useState(units[field]);
  const [isEditingCount, setIsEditingCount] = useState(false);
  const formatCableSize = useCableSizeFormat(unit);
  const distanceRef = useRef<{ focus: () => void }>(null);
  const turnCountRef = useRef<{ focus: () => void }>(null);
  const distance = useNumberInput(
    getValidator('width', { symbol: unit, factor: convertToMm(1, unit) }),
  );
  const turnCount = useNumberInput(
    (value) =>
      Number.isInteger(value) ? getValidator('turnCount')(value) : t('measure.errors.notInteger'),
    DEFAULT_ACROSS_TURN_COUNT,
  );
  const sizeMm =
    distance.value === null || turnCount.value === null
      ? null
      : removeFloatNoise(convertToMm(distance.value, unit) / turnCount.value);
  const resultText = t('measure.acrossTurns.result', {
    field: t(`measure.fields.${field}`),
    size: sizeMm === null ? '—' : formatCableSize({ cableDiameterMm: sizeMm }),
  });

  function changeUnit(nextUnit: Unit): void {
    setUnit(nextUnit);
    if (isEditingCount) distanceRef.current?.focus();
  }

  async function submitSize(): Promise<void> {
    distance.markRequired();
    turnCount.markRequired();
    if (turnCount.value === null) return turnCountRef.current?.focus();
    if (sizeMm === null) return distanceRef.current?.focus();
    const toleranceMm = getAcrossTurnsToleranceMm(turnCount.value, unit);
    onApply((draft) => applyMeasuredCableSize(draft, field, sizeMm, toleranceMm));
    if (unit !== units[field]) form.actions.setUnit(field, unit);
    await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={t('measure.acrossTurns.title')}
      hasInput={!distance.isEmpty}
      onConfirm={submitSize}
    >
      <Text color="muted">{t('measure.acrossTurns.hint')}</Text>
      <View style={styles.drawing}>
        <SceneView
          scene={buildAcrossTurnsScene(turnCount.value ?? DEFAULT_ACROSS_TURN_COUNT, isFlat)}
          activeField="width"
          {...ACROSS_TURNS_SCENE_SIZE}
        />
      </View>
      <NumberField
        ref={turnCountRef}
        label={t('measure.fields.turnCount')}
        {...turnCount.fieldProps}
        onFocus={() => setIsEditingCount(true)}
        isRequired
      />
      <NumberField
        ref={distanceRef}
        label={t('measure.acrossTurns.distance')}
        {...distance.fieldProps}
        onFocus={() => setIsEditingCount(false)}
        hasFractions={isImperialUnit(unit)}
        isRequired
        autoFocus
        accessory={
          <UnitSelector
            fieldLabel={t('measure.acrossTurns.distance')}
            units={DIMENSION_UNITS[lengthUnit]}
            value={unit}
            onChange={changeUnit}
          />
        }
      >
        <LiveRegion message={resultText}>
          <Text variant="strong">{resultText}</Text>
        </LiveRegion>
      </NumberField>
    </Sheet>
  );
}

const styles = StyleSheet.create({ drawing: { ...ACROSS_TURNS_SCENE_SIZE, alignSelf: 'center' } });
