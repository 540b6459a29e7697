import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../layout/LayoutProvider';
import { TITLE_BAR_HEIGHT } from '../../layout/TitleBar';
import { SurfaceContext } from '../../surface';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { useFieldScope } from './FieldScope';
import { Keypad, KEYPAD_HEIGHT, type KeypadLayout } from './Keypad';
import { HeightAboveKeypadContext } from './use-keypad-space';

const SIDE_DOCK_WIDTH = 296;

interface InputDockProps {
  keypadLayout: KeypadLayout;
  footer: ReactNode;
  /** Lays the dock over the right half of `children`, so that a left pane keeps its height. */
  coversRightHalf?: boolean;
  /** The tab bar is below the dock, and already clears the home bar. */
  isAboveTabBar?: boolean;
  /** Reports the height of the keypad and `footer` after each change of their layout. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/**
 * Places the keypad and `footer` below `children`, clear of the home bar and the system keyboard.
 * On a phone in landscape they sit beside `children`.
 */
export function InputDock({
  keypadLayout,
  footer,
  coversRightHalf = false,
  isAboveTabBar = false,
  onHeightChange,
  children,
}: InputDockProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { height, isShort, isWide, isCompact } = useLayout();
  const { isKeypadVisible } = useFieldScope();
  const surface = useContext(SurfaceContext);

  const isBeside = isShort && isKeypadVisible;
  const hasContent = isKeypadVisible || Boolean(footer);
  const insetStyle = { paddingBottom: Math.max(isAboveTabBar ? 0 : insets.bottom, keyboardHeight) };
  const spacing = isCompact && isKeypadVisible ? SPACING.xs : SPACING.sm;
  const dockHeight = KEYPAD_HEIGHT + 2 * spacing + (footer ? MIN_TARGET_SIZE + spacing : 0);
  const heightAboveKeypad =
    height - insets.top - insets.bottom - TITLE_BAR_HEIGHT - (isBeside ? 0 : dockHeight);

  return (
    <View style={[styles.flexible, isBeside && styles.row]}>
      <View
        style={[
          styles.flexible,
          isBeside && styles.besideContent,
          (isBeside || coversRightHalf) && insetStyle,
        ]}
      >
        <HeightAboveKeypadContext value={isKeypadVisible ? heightAboveKeypad : Infinity}>
          {children}
        </HeightAboveKeypadContext>
      </View>
      <View
        style={[
          isKeypadVisible && styles.keypadDock,
          isWide && styles.roundedDock,
          isBeside && styles.sideDock,
          coversRightHalf && styles.rightHalfDock,
          insetStyle,
        ]}
      >
        <View
          onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
          style={
            hasContent && {
              gap: spacing,
              paddingVertical: spacing,
              paddingHorizontal: isBeside ? SPACING.sm : SPACING.lg,
            }
          }
        >
          <SurfaceContext value={isKeypadVisible ? 'sunken' : surface}>
            {isKeypadVisible && <Keypad layout={keypadLayout} />}
            {footer}
          </SurfaceContext>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  besideContent: { flexBasis: 0 },
  keypadDock: { backgroundColor: colors.sunken },
  roundedDock: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  sideDock: { width: SIDE_DOCK_WIDTH, justifyContent: 'center' },
  rightHalfDock: { position: 'absolute', right: 0, bottom: 0, width: '50%' },
}));
