import { useIsFocused, useNavigation } from 'expo-router';
import { type ReactNode, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/utils/i18n/use-translation';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from '../controls/IconButton';
import { FieldScope, useFieldScope } from '../fields/keypad/FieldScope';
import { InputDock } from '../fields/keypad/InputDock';
import { ToastContext, useOverlaySetters, useOverlayState } from '../overlays/OverlayProvider';
import { SheetHost } from '../overlays/SheetHost';
import { Toast } from '../overlays/Toast';
import { createThemedStyles, SPACING } from '../theme';
import { useAndroidBack } from '../use-android-back';
import { useLayout } from './LayoutProvider';
import { Panes } from './Panes';
import { TitleBar } from './TitleBar';

const MAX_ONE_PANE_WIDTH = 720;
const MAX_TWO_PANE_WIDTH = 1280;

interface ScreenProps {
  title: string;
  /** The screen of a tab. It has no Back button, and its `footer` replaces the bottom tab bar. */
  isTabRoot?: boolean;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The left pane from 768 pt wide. In a narrower window it precedes `children`. */
  aside?: ReactNode;
  /** Gives the left pane's space to the keypad on a phone in landscape. */
  hidesAsideForKeypad?: boolean;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  /** Stays at the bottom, under the keypad. */
  footer?: ReactNode;
  /** Hides the footer while the keypad is open. */
  hidesFooterForKeypad?: boolean;
  /** False for children that hold a `List`. */
  isScrollable?: boolean;
  /** For children that lay out their own two panes. */
  isFullWidth?: boolean;
  children: ReactNode;
}

function ScreenToast(): ReactNode {
  const isFocused = useIsFocused();
  const toast = useContext(ToastContext);
  const { isSheetOpen } = useOverlayState();
  const { isKeypadVisible } = useFieldScope();
  if (!toast || !isFocused) return null;
  // An open sheet shows errors itself, and only an error may take space from the active field.
  const isHidden = toast.isError ? isSheetOpen : isKeypadVisible;
  return isHidden ? null : <Toast toast={toast} />;
}

/** An action such as Undo must not change a reel under a form that has just opened. */
function useDismissActionToast(isEnabled: boolean): void {
  const { setToast } = useOverlaySetters();
  useEffect(() => {
    if (isEnabled) setToast((current) => (current?.action ? null : current));
  }, [isEnabled, setToast]);
}

function useHideTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!isHidden) return undefined;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isHidden, navigation]);
}

function ScreenLayout({
  title,
  isTabRoot = false,
  leading,
  trailing,
  aside,
  hidesAsideForKeypad = false,
  pinned,
  footer,
  hidesFooterForKeypad = false,
  isScrollable = true,
  isFullWidth = false,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const { isKeypadVisible, finishEditing } = useFieldScope();
  const [dockHeight, setDockHeight] = useState(0);
  const hasBottomTabs = isTabRoot && !isWide;
  // Back hides the keypad first, as it does the system keyboard.
  useAndroidBack(isKeypadVisible, finishEditing);
  useDismissActionToast(!isTabRoot);
  useHideTabBar(hasBottomTabs && Boolean(footer));

  const paddingLeft = isTabRoot && isWide ? 0 : insets.left;
  const hasSideKeypad = isShort && isKeypadVisible;
  const hasTwoPanes = isWide && Boolean(aside);
  const isDockInRightPane = hasTwoPanes && !hasSideKeypad;
  const maxWidth = hasTwoPanes || isFullWidth ? MAX_TWO_PANE_WIDTH : MAX_ONE_PANE_WIDTH;
  const visibleFooter = hidesFooterForKeypad && isKeypadVisible ? null : footer;
  const backButton = !isTabRoot && (
    <IconButton label={t('common.back')} icon="arrow-left" onPress={navigateBack} />
  );

  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingLeft, paddingRight: insets.right }]}
    >
      <View style={[styles.frame, { maxWidth }]}>
        <InputDock
          keypadLayout={visibleFooter ? 'plainNext' : 'primaryNext'}
          footer={visibleFooter}
          coversRightHalf={isDockInRightPane}
          isAboveTabBar={hasBottomTabs && !footer}
          onHeightChange={setDockHeight}
        >
          <TitleBar title={title} leading={leading ?? backButton} trailing={trailing} />
          {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
          <Panes
            aside={aside}
            isSideBySide={hasTwoPanes}
            isAsideHidden={hasSideKeypad && hidesAsideForKeypad}
            paneFooter={
              isDockInRightPane && (
                <View style={{ paddingBottom: dockHeight }}>
                  <ScreenToast />
                </View>
              )
            }
            isScrollable={isScrollable}
          >
            {children}
          </Panes>
          {!isDockInRightPane && <ScreenToast />}
        </InputDock>
      </View>
    </View>
  );
}

/** Owns a screen's insets, title bar, panes, scrolling, keypad and toast. */
export function Screen(props: ScreenProps): ReactNode {
  return (
    <FieldScope>
      <SheetHost>
        <ScreenLayout {...props} />
      </SheetHost>
    </FieldScope>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  frame: { flex: 1, width: '100%' },
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
}));
