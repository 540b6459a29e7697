import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';

import type { MeasureActions } from './use-measure-form';

const SHAPES = ['round', 'flat'] as const;

interface CableShapeSelectorProps {
  isFlat: boolean;
  actions: MeasureActions;
}

export const CableShapeSelector = memo(function CableShapeSelector({
  isFlat,
  actions,
}: CableShapeSelectorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('measure.shape')}
      options={SHAPES.map((value) => ({ value, label: t(`measure.shapes.${value}`) }))}
      value={isFlat ? 'flat' : 'round'}
      onChange={(shape) => actions.updateDraft({ isFlat: shape === 'flat' })}
    />
  );
});
