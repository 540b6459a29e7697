import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LengthText } from '../display/LengthText';
import { Text } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { SPACING } from '../theme';

export function SkippedRow({ title, reason }: { title: string; reason: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="strong" color="danger">
        {title}
      </Text>
      <Text size={16}>{reason}</Text>
    </View>
  );
}

interface PreviewRowProps {
  title: string;
  /** Blank and false entries are left out. */
  details: (string | false | null | undefined)[];
  warning?: string | null;
  lengthMm: number;
}

export function PreviewRow({ title, details, warning, lengthMm }: PreviewRowProps): ReactNode {
  const { isLargeText } = useLayout();
  const subtitle = details.filter(Boolean).join(' · ');
  return (
    <View accessible style={[styles.row, !isLargeText && styles.horizontal]}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle !== '' && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {warning ? (
          <Text variant="captionStrong" color="danger">
            {warning}
          </Text>
        ) : null}
      </View>
      <LengthText lengthMm={lengthMm} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
