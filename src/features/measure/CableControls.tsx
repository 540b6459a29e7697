import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { CABLE_FIELDS } from './fields';
import type { MeasureActions } from './use-measure-state';

const SHAPES = [
  { value: 'round', icon: 'circle' },
  { value: 'flat', icon: 'rectangle-horizontal' },
] as const;
const SHEET_ICONS = { cablePicker: 'search', acrossTurns: 'ruler-dimension-line' } as const;

interface CableControlsProps {
  isFlat: boolean;
  /** False for the Weight method, which needs only the picker. */
  usesSize: boolean;
  actions: MeasureActions;
}

/** The ways to give a cable other than typing its size: the picker, adjacent turns and its shape. */
export function CableControls({ isFlat, usesSize, actions }: CableControlsProps): ReactNode {
  const { t } = useTranslation();

  function changeShape(shape: 'round' | 'flat'): void {
    actions.updateDraft((draft) => ({ ...draft, isFlat: shape === 'flat' }));
    actions.requestFocus(CABLE_FIELDS);
  }

  function renderButton(name: keyof typeof SHEET_ICONS): ReactNode {
    return (
      <View style={styles.cell}>
        <IconButton
          label={t(`measure.${name}.title`)}
          caption={t(`measure.${name}.shortTitle`)}
          icon={SHEET_ICONS[name]}
          onPress={() => actions.setOpenSheet(name)}
        />
      </View>
    );
  }

  if (!usesSize) return renderButton('cablePicker');
  return (
    <Row style={styles.row}>
      {renderButton('cablePicker')}
      {renderButton('acrossTurns')}
      <SegmentedControl
        label={t('measure.shape')}
        options={SHAPES.map((option) => ({
          ...option,
          label: t(`measure.shortShapes.${option.value}`),
          spokenLabel: t(`measure.shapes.${option.value}`),
        }))}
        value={isFlat ? 'flat' : 'round'}
        onChange={changeShape}
        style={styles.shapes}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
  shapes: { flexGrow: 1, flexWrap: 'nowrap' },
});
