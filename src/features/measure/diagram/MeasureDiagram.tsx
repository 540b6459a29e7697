import { memo, type ReactNode, useDeferredValue } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { useViewWidth } from '@/components/layout/use-view-width';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { MeasureForm } from '../use-measure-form';
import { buildMarksScene, buildWeightScene } from './end-scenes';
import { calculateReelLayout } from './reel-layout';
import { findNearestCallout, type Scene, type Size } from './scene';
import { SceneView } from './SceneView';
import { buildDimensionsScene, buildRimScene, buildTurnsScene } from './side-scenes';

function buildScene({ draft, values }: MeasureForm, size: Size): Scene {
  const { method, isFlat } = draft;
  const topLayerFraction = draft.topLayerFraction ?? 1;
  if (method === 'marks') return buildMarksScene(size);
  if (method === 'weight') return buildWeightScene(size);
  const layout = calculateReelLayout(values, isFlat, size);
  if (method === 'rim') return buildRimScene(layout, isFlat, topLayerFraction);
  if (method === 'turns') return buildTurnsScene(layout, isFlat, values.turnCount);
  return buildDimensionsScene(layout, isFlat, topLayerFraction);
}

interface MeasureDiagramProps {
  form: MeasureForm;
  height: number;
}

const Diagram = memo(function Diagram({ form, height }: MeasureDiagramProps): ReactNode {
  const { t } = useTranslation();
  const { width, viewProps } = useViewWidth();
  const scene = width > 0 ? buildScene(form, { width, height }) : null;

  function focusNearestField({ nativeEvent }: GestureResponderEvent): void {
    const callout =
      scene &&
      findNearestCallout(scene.callouts, { x: nativeEvent.locationX, y: nativeEvent.locationY });
    if (callout) form.actions.focusField(callout.field);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(`measure.hints.${form.draft.method}`)}
      {...viewProps}
      onStartShouldSetResponder={() => true}
      onResponderRelease={focusNearestField}
      style={{ height }}
    >
      {scene && (
        <SceneView scene={scene} activeField={form.activeField} width={width} height={height} />
      )}
    </View>
  );
});

/** The method's drawing. It redraws after the result, so that it never delays a key press. */
export function MeasureDiagram({ form, height }: MeasureDiagramProps): ReactNode {
  return <Diagram form={useDeferredValue(form)} height={height} />;
}
