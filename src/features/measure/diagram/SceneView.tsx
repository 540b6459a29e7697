import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONTS, useColors } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { MeasureField } from '../fields';
import { Highlight } from './Highlight';
import { type Callout, hasRoomForLabels, type Scene, type Shape, type Size } from './scene';

const LABEL_FONT_SIZE = 15;
const LABEL_LINE_HEIGHT = 17;
/** From the middle of a line of text to its baseline. */
const BASELINE_OFFSET = 5;

interface SceneViewProps extends Size {
  scene: Scene;
  activeField: MeasureField | null;
}

export function SceneView({ scene, activeField, width, height }: SceneViewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const activeCallout = scene.callouts.find(({ field }) => field === activeField);

  function renderShape(
    { path, fill, stroke, strokeWidth = 1, isDashed }: Shape,
    index: number,
  ): ReactNode {
    return (
      <Path
        key={index}
        d={path}
        fill={fill ? colors[fill] : 'none'}
        stroke={stroke ? colors[stroke] : 'none'}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '3 2' : undefined}
      />
    );
  }

  function renderArrow({ field, arrowPath }: Callout, index: number): ReactNode {
    const color = field === activeField ? 'onAccent' : 'text';
    return arrowPath
      ? renderShape({ path: arrowPath, fill: color, stroke: color, strokeWidth: 1.5 }, index)
      : null;
  }

  function renderLabel({ field, label }: Callout): ReactNode {
    if (!label) return null;
    const lines = t(`measure.diagram.${label.name}`).split('\n');
    return lines.map((line, index) => (
      <SvgText
        key={field + line}
        x={label.x}
        y={label.y + BASELINE_OFFSET + (index - (lines.length - 1) / 2) * LABEL_LINE_HEIGHT}
        textAnchor={label.anchor}
        fontFamily={FONTS.bold}
        fontSize={LABEL_FONT_SIZE}
        fill={field === activeField ? colors.text : colors.muted}
      >
        {line}
      </SvgText>
    ));
  }

  return (
    <View aria-hidden style={styles.layers}>
      <Svg width={width} height={height}>
        {scene.background.map(renderShape)}
      </Svg>
      {activeCallout && <Highlight {...activeCallout.box} />}
      <View style={styles.layers}>
        <Svg width={width} height={height}>
          {scene.foreground.map(renderShape)}
          {scene.callouts.map(renderArrow)}
          {hasRoomForLabels({ width, height }) && scene.callouts.map(renderLabel)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ layers: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
