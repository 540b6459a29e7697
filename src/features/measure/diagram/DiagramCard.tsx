import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/layout/Card';
import { SPACING } from '@/components/theme';

import type { MeasureForm } from '../use-measure-form';
import { MeasureDiagram } from './MeasureDiagram';

const DIAGRAM_HEIGHT = 150;

export function DiagramCard({ form }: { form: MeasureForm }): ReactNode {
  return (
    <Card style={styles.card}>
      <MeasureDiagram form={form} height={DIAGRAM_HEIGHT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
