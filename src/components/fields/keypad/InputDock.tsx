import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../layout/LayoutProvider';
import { SurfaceContext } from '../../surface';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useFieldScope } from './FieldScope';
import { Keypad, type KeypadLayout } from './Keypad';

const SIDE_DOCK_WIDTH = 296;

interface InputDockProps {
  keypadLayout: KeypadLayout;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * Places the keypad and `footer` below `children`, clear of the home bar and the system keyboard.
 * On a phone in landscape they sit beside `children`.
 */
export function InputDock({ keypadLayout, footer, children }: InputDockProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { isShort, isWide } = useLayout();
  const { isKeypadVisible } = useFieldScope();
  const surface = useContext(SurfaceContext);
  const isBeside = isShort && isKeypadVisible;
  const hasContent = isKeypadVisible || Boolean(footer);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + (hasContent ? SPACING.sm : 0);

  return (
    <View style={[styles.flexible, isBeside && styles.row]}>
      <View style={[styles.flexible, isBeside && styles.besideContent]}>{children}</View>
      <View
        style={[
          hasContent && styles.dock,
          isKeypadVisible && styles.keypadDock,
          isWide && styles.roundedDock,
          isBeside && styles.sideDock,
          { paddingBottom },
        ]}
      >
        <SurfaceContext value={isKeypadVisible ? 'sunken' : surface}>
          {isKeypadVisible && <Keypad layout={keypadLayout} />}
          {footer}
        </SurfaceContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  besideContent: { flexBasis: 0 },
  dock: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  keypadDock: { backgroundColor: colors.sunken },
  roundedDock: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  sideDock: { width: SIDE_DOCK_WIDTH, paddingHorizontal: SPACING.sm, justifyContent: 'center' },
}));
