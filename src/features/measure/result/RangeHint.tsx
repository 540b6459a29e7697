import Layers2 from 'lucide-react-native/icons/layers-2';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';

import { isWindingMethod } from '../fields';
import type { MeasureForm } from '../use-measure-form';
import { useTopLayerFormat } from '../use-top-layer-format';

/** Offers the step that would narrow the range most. Renders nothing when none would help much. */
export function RangeHint({ form: { narrowingStep, actions } }: { form: MeasureForm }): ReactNode {
  const { t } = useTranslation();
  if (!narrowingStep) return null;
  return (
    <ListRow
      title={t(`measure.steps.${narrowingStep}`)}
      icon={Lightbulb}
      onPress={() => actions.setOpenSheet(narrowingStep)}
    />
  );
}

/** Shows and changes the top layer's fraction while `RangeHint` does not ask for it. */
export function TopLayerRow({ form }: { form: MeasureForm }): ReactNode {
  const { t } = useTranslation();
  const formatFraction = useTopLayerFormat();
  const { draft, measurement, calibration, narrowingStep, actions } = form;
  const hasWinding = isWindingMethod(draft.method) && (measurement ?? calibration) !== null;
  if (!hasWinding || narrowingStep === 'topLayer') return null;
  return (
    <ListRow
      title={t('measure.topLayer.title')}
      subtitle={formatFraction(draft.topLayerFraction)}
      icon={Layers2}
      onPress={() => actions.setOpenSheet('topLayer')}
    />
  );
}
