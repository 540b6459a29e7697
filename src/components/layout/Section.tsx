import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../display/Text';
import { SPACING } from '../theme';
import { Row } from './Row';

interface SectionProps {
  title: string;
  /** A control beside the title. Its height replaces the title's margins. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  const heading = (
    <Text variant="heading" role="heading" aria-level={2}>
      {title}
    </Text>
  );
  return (
    <View style={!action && styles.spaced}>
      {action ? (
        <Row isSpread style={styles.header}>
          {heading}
          {action}
        </Row>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.sm, marginTop: SPACING.sm },
  header: { rowGap: 0 },
});
