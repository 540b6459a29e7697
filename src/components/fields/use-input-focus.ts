import { type RefObject, useRef } from 'react';
import type { TextInput, TextInputProps, View, ViewProps } from 'react-native';

import { useTapFilter } from '../controls/use-tap-filter';

interface InputFocusOptions {
  inputRef: RefObject<TextInput | null>;
  label: string;
  isActive: boolean;
  onActivate: () => void;
}

export interface InputFocus {
  /** Focuses and activates the input. */
  focusInput: () => void;
  /** For the view that encloses the input. */
  frameProps: Pick<ViewProps, 'onStartShouldSetResponderCapture' | 'onTouchEnd'> & {
    ref: RefObject<View | null>;
  };
  focusProps: Pick<TextInputProps, 'onFocus' | 'onPress'>;
}

/**
 * Decides when a text input becomes active. An input that already has the native focus emits no
 * focus event, so a press and `focusInput` activate it too. The platform focuses a touched input by
 * itself, so a touch that the double-tap rule rejects is reverted with a blur.
 */
export function useInputFocus({
  inputRef,
  label,
  isActive,
  onActivate,
}: InputFocusOptions): InputFocus {
  const { viewRef, acceptPress } = useTapFilter(label);
  // What has been decided about the focus event that is yet to arrive.
  const decisionRef = useRef<'activated' | 'rejected' | null>(null);

  function activateInput(): void {
    decisionRef.current = 'activated';
    onActivate();
  }

  return {
    focusInput() {
      activateInput();
      inputRef.current?.focus();
    },
    frameProps: {
      ref: viewRef,
      // Decides at the start of the touch, because the focus event can precede its end.
      onStartShouldSetResponderCapture(event) {
        decisionRef.current = acceptPress(event) ? null : 'rejected';
        return false;
      },
      // Records the end of the touch, from which the interval to a second tap is measured.
      onTouchEnd(event) {
        if (decisionRef.current !== 'rejected') acceptPress(event);
      },
    },
    focusProps: {
      onPress() {
        if (!isActive && decisionRef.current !== 'rejected') activateInput();
      },
      onFocus() {
        const decision = decisionRef.current;
        decisionRef.current = null;
        if (isActive && decision !== null) return;
        if (decision === 'rejected') inputRef.current?.blur();
        else onActivate();
      },
    },
  };
}
