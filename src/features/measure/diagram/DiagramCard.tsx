import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFieldScope } from '@/components/fields/keypad/FieldScope';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';

import type { MeasureForm } from '../use-measure-form';
import { MeasureDiagram } from './MeasureDiagram';

const TALL_WINDOW_HEIGHT = 780;

const CARD_SIZES = {
  compact: { diagramHeight: 104, resultFontSize: 48, hasNotes: false },
  regular: { diagramHeight: 124, resultFontSize: 56, hasNotes: true },
  tall: { diagramHeight: 156, resultFontSize: 72, hasNotes: true },
  pane: { diagramHeight: 320, resultFontSize: 132, hasNotes: true },
};

/** The sizes that leave room for the active field between the card and the keypad. */
export function useDiagramCardSize(): (typeof CARD_SIZES)['compact'] {
  const { height, isWide, isShort } = useLayout();
  const { isKeypadVisible } = useFieldScope();
  if (isWide && !isShort) return CARD_SIZES.pane;
  if (height >= TALL_WINDOW_HEIGHT || isWide) return CARD_SIZES.tall;
  return isKeypadVisible ? CARD_SIZES.compact : CARD_SIZES.regular;
}

interface DiagramCardProps {
  form: MeasureForm;
  maxHeight?: number;
  children?: ReactNode;
}

export function DiagramCard({ form, maxHeight = Infinity, children }: DiagramCardProps): ReactNode {
  const diagramHeight = Math.min(useDiagramCardSize().diagramHeight, maxHeight);
  return (
    <Card style={[styles.card, { paddingVertical: diagramHeight / 18 }]}>
      <MeasureDiagram form={form} height={diagramHeight} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingHorizontal: SPACING.xs } });
