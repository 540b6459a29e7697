import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import { useTranslation } from '@/utils/i18n/use-translation';

import { isWindingMethod, type TopLayerFraction } from '../fields';
import type { MeasureForm } from '../use-measure-form';
import type { MeasureActions } from '../use-measure-state';
import { useTopLayerFormat } from '../use-top-layer-format';
import type { NarrowingStep } from '../winding-estimate';

interface RangeHintProps {
  step: NarrowingStep | null;
  actions: MeasureActions;
}

/** Offers the step that would narrow the range most. Renders nothing when none would help much. */
export const RangeHint = memo(function RangeHint({ step, actions }: RangeHintProps): ReactNode {
  const { t } = useTranslation();
  if (!step) return null;
  return (
    <ListRow
      title={t(`measure.steps.${step}`)}
      icon="lightbulb"
      onPress={() => actions.setOpenSheet(step)}
    />
  );
});

const TopLayerButton = memo(function TopLayerButton({
  fraction,
  actions,
}: {
  fraction: TopLayerFraction | null;
  actions: MeasureActions;
}): ReactNode {
  const { t } = useTranslation();
  const formatFraction = useTopLayerFormat();
  return (
    <ListRow
      title={t('measure.topLayer.title')}
      subtitle={formatFraction(fraction)}
      icon="layers-2"
      onPress={() => actions.setOpenSheet('topLayer')}
    />
  );
});

/** Shows and changes the top layer's fraction while `RangeHint` does not ask for it. */
export function TopLayerRow({ form }: { form: MeasureForm }): ReactNode {
  const { draft, measurement, calibration, narrowingStep, actions } = form;
  const hasWinding = isWindingMethod(draft.method) && (measurement ?? calibration) !== null;
  if (!hasWinding || narrowingStep === 'topLayer') return null;
  return <TopLayerButton fraction={draft.topLayerFraction} actions={actions} />;
}
