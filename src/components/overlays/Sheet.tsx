import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffect, useId } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/utils/i18n/use-translation';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { InertContext } from '../controls/use-tap-filter';
import { FieldScope } from '../fields/keypad/FieldScope';
import { InputDock } from '../fields/keypad/InputDock';
import { useLayout } from '../layout/LayoutProvider';
import { FixedArea, ScrollArea } from '../layout/ScrollArea';
import { TitleBar } from '../layout/TitleBar';
import { createThemedStyles, SPACING } from '../theme';
import { ConfirmPanel } from './Confirm';
import { ModalWindow } from './ModalWindow';
import { ToastContext, useOverlaySetters, useOverlayState } from './OverlayProvider';
import { Scrim } from './Scrim';
import { SheetHost } from './SheetHost';
import { Toast } from './Toast';
import { useConfirmDiscard } from './use-discard-guard';
import { SHEET_ANIMATION_MS, type SheetController } from './use-sheet';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
/**
 * The library's view fills the window, and the panel sits at its bottom. With dynamic sizing, a
 * rotation changes the window and the content at once, which can leave the sheet off screen.
 */
const SNAP_POINTS = ['100%'];
const MAX_WIDTH = 560;
const MAX_LANDSCAPE_WIDTH = 760;

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Sits between the title and Close. */
  titleAccessory?: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  /** Stays under the keypad. */
  footer?: ReactNode;
  /** Makes the footer a Confirm button. */
  onConfirm?: () => unknown;
  /** Replaces the Confirm button's label. */
  confirmLabel?: string;
  /** False makes the sheet full height, for children that hold a `List`. */
  isScrollable?: boolean;
  /** Shows the keypad without Next and Hide. */
  hasSingleField?: boolean;
  /** Protects typed input: a tap on the scrim no longer closes the sheet. */
  hasInput?: boolean;
  /** Asks before closing, for input that takes effort to type again. */
  hasUnsavedText?: boolean;
  children: ReactNode;
}

function ErrorToast(): ReactNode {
  const toast = useContext(ToastContext);
  return toast?.isError ? <Toast toast={toast} /> : null;
}

/** The only wrapper of the bottom sheet library. A second sheet must be inside the first. */
export function Sheet({
  controller,
  title,
  titleAccessory,
  pinned,
  footer,
  onConfirm,
  confirmLabel,
  isScrollable = true,
  hasSingleField = false,
  hasInput = false,
  hasUnsavedText = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, isShort, isCompact, isLargeText } = useLayout();
  const sheetId = useId();
  const overlayState = useOverlayState();
  const isTopmost = overlayState.openSheetIds.at(-1) === sheetId;
  const confirmRequest = isTopmost ? overlayState.confirmRequest : null;
  const { setOpenSheetIds, setToast } = useOverlaySetters();
  const confirmDiscard = useConfirmDiscard();
  const { bottomSheetRef, isClosingRef } = controller;

  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    setToast(null);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds, setToast]);

  async function closeUnlessDeclined(): Promise<void> {
    if (!hasUnsavedText || (await confirmDiscard())) await controller.close();
  }

  function requestClose(): void {
    if (confirmRequest) confirmRequest.resolve(false);
    else void closeUnlessDeclined();
  }

  function submitUnlessClosing(): void {
    if (!isClosingRef.current) onConfirm?.();
  }

  const maxHeight = height - insets.top - (isCompact ? 0 : SPACING.sm);
  const sheetWidth = Math.min(
    width - insets.left - insets.right,
    isShort ? MAX_LANDSCAPE_WIDTH : MAX_WIDTH,
  );
  const confirmButton = onConfirm && (
    <Button
      label={confirmLabel ?? t('common.confirm')}
      variant="primary"
      size={isCompact ? 'regular' : 'large'}
      onPress={onConfirm}
    />
  );
  const Area = isScrollable ? ScrollArea : FixedArea;

  return (
    <ModalWindow label={title} onRequestClose={requestClose}>
      <InertContext value={isClosingRef}>
        <GestureHandlerRootView style={styles.root}>
          <BottomSheet
            ref={bottomSheetRef}
            // The library's default makes the whole sheet one element for screen readers.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={null}
            handleComponent={null}
            // A gloved thumb slides while it presses a key, which must not drag the sheet.
            enableContentPanningGesture={false}
            overDragResistanceFactor={0}
            enableDynamicSizing={false}
            snapPoints={SNAP_POINTS}
          >
            <View style={[styles.window, { height }]}>
              <Scrim isPressable={!hasInput} onPress={requestClose} />
              <View
                onAccessibilityEscape={requestClose}
                style={[
                  styles.sheet,
                  { width: sheetWidth },
                  isScrollable || confirmRequest ? { maxHeight } : { height: maxHeight },
                ]}
              >
                {confirmRequest && (
                  <View style={[styles.body, { paddingBottom: insets.bottom }]}>
                    <ConfirmPanel request={confirmRequest} />
                  </View>
                )}
                <View style={[styles.body, confirmRequest && styles.hidden]}>
                  <SheetHost>
                    <FieldScope onSubmit={submitUnlessClosing}>
                      <InputDock
                        keypadLayout={hasSingleField && !isLargeText ? 'singleField' : 'plainNext'}
                        footer={footer ?? confirmButton}
                      >
                        <TitleBar
                          title={title}
                          trailing={
                            <>
                              {titleAccessory}
                              <IconButton
                                label={t('common.close')}
                                icon="x"
                                onPress={requestClose}
                              />
                            </>
                          }
                        />
                        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
                        <Area>{children}</Area>
                        {isTopmost && <ErrorToast />}
                      </InputDock>
                    </FieldScope>
                  </SheetHost>
                </View>
              </View>
            </View>
          </BottomSheet>
        </GestureHandlerRootView>
      </InertContext>
    </ModalWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  window: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  hidden: { display: 'none' },
}));
