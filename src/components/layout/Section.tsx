import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../display/Text';
import { SPACING } from '../theme';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.sm } });
