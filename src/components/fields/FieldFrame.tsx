import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { BORDER_WIDTH, createThemedStyles, RADIUS, SPACING } from '../theme';
import type { InputFocus } from './use-input-focus';

/** The input extends this far up behind its label, so that the whole frame is its target. */
const LABEL_OVERLAP = 24;
/** A larger label would push the value under the keypad on a small phone. */
const MAX_LABEL_SCALE = 2.2;

interface FieldFrameProps {
  label: string;
  suffix?: string;
  isActive: boolean;
  hasError: boolean;
  frameProps: InputFocus['frameProps'];
  children: ReactNode;
}

/** The label, border and focus ring around a text or number input. */
export function FieldFrame({
  label,
  suffix,
  isActive,
  hasError,
  frameProps,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View
      {...frameProps}
      style={[styles.frame, isActive && styles.active, hasError && styles.invalid]}
    >
      <Text
        aria-hidden
        variant="caption"
        color="muted"
        maxScale={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={styles.inputRow}>
        {children}
        {suffix !== undefined && (
          <Text variant="strong" color="muted" maxScale={1.5} style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.text, boxShadow: `0 0 0 3px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  label: { paddingHorizontal: SPACING.md, paddingTop: 5 },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', marginTop: -LABEL_OVERLAP },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingTop: LABEL_OVERLAP - 2,
    paddingBottom: SPACING.xs,
  },
  suffix: { flexShrink: 0, paddingRight: SPACING.md, paddingBottom: 6 },
}));
