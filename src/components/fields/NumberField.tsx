import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Chip } from '../controls/Chip';
import { Notice } from '../display/Notice';
import { useTextStyle } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { Row } from '../layout/Row';
import { SPACING } from '../theme';
import { useIsSettled } from '../use-is-settled';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { applyKey, type KeypadKey } from './keypad/apply-key';
import { type KeypadTarget, useFieldScope } from './keypad/FieldScope';
import { useInputFocus } from './use-input-focus';

/** `8` on the way to `800` is not a mistake, so an error waits for a pause in typing. */
const ERROR_DELAY_MS = 700;
const MIN_FRAME_WIDTH = 128;

export interface NumberFieldProps {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  /** A unit shown inside the frame. */
  suffix?: string;
  error?: string | null;
  /** Shows `error` without waiting for a pause in typing. */
  isSubmitted?: boolean;
  /** Replacement texts for an ambiguous number. */
  choices?: string[];
  /** An action that resolves the error, shown with it. */
  errorAction?: ReactNode;
  /** A control beside the frame, such as a unit selector. */
  accessory?: ReactNode;
  hasFractions?: boolean;
  isLarge?: boolean;
  autoFocus?: boolean;
  /** The keypad's Next key skips this field. */
  isSkippedByNext?: boolean;
  /** After the last field, Next returns to this one while it is empty. */
  isRequired?: boolean;
  /** Content under the field that stays in view while typing. */
  children?: ReactNode;
}

/** A real text input that is edited with the app's keypad, a hardware keyboard or paste. */
export function NumberField({
  ref,
  label,
  value,
  onChangeText,
  onFocus,
  suffix,
  error,
  isSubmitted = false,
  choices,
  errorAction,
  accessory,
  hasFractions = false,
  isLarge = false,
  autoFocus = false,
  isSkippedByNext = false,
  isRequired = false,
  children,
}: NumberFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const { fontScale, isCompact } = useLayout();
  const largeFontSize = isCompact ? 36 : 48;
  const textStyle = useTextStyle({ variant: 'number', size: isLarge ? largeFontSize : undefined });
  const {
    activeField,
    setActiveField,
    setHasFractionKey,
    numberFields,
    focusNextField,
    submitFields,
  } = useFieldScope();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const keypadTargetRef = useRef<KeypadTarget>(null);
  // Controlled, because Android keeps all text selected after the value is replaced.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const field = useMemo(
    () => ({ containerRef, inputRef, keypadTargetRef, isSkippedByNext }),
    [isSkippedByNext],
  );
  const isActive = activeField === field;
  const isTypingPaused = useIsSettled(error ? value : undefined, ERROR_DELAY_MS);
  const visibleError = !isActive || isTypingPaused || isSubmitted ? error : null;

  function changeText(text: string): void {
    setSelection(undefined);
    onChangeText(text);
  }

  function handleKey(key: KeypadKey): void {
    const isTextSelected = selection !== undefined && selection.end > selection.start;
    const text = applyKey(isTextSelected ? '' : value, key);
    setSelection({ start: text.length, end: text.length });
    onChangeText(text);
  }

  function activateField(): void {
    setSelection({ start: 0, end: value.length });
    setActiveField(field);
    onFocus?.();
    // Android leaves the system keyboard open when the focus comes from a text field.
    if (Platform.OS === 'android') void KeyboardController.dismiss({ keepFocus: true });
  }

  function handleEnter(): void {
    if (!focusNextField()) submitFields();
  }

  const { focusInput, frameProps, focusProps } = useInputFocus({
    inputRef,
    label,
    isActive,
    onActivate: activateField,
  });
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useImperativeHandle(keypadTargetRef, () => ({
    isMissing: isRequired && value.trim() === '',
    focus: focusInput,
    pressKey: handleKey,
  }));

  useEffect(() => {
    numberFields.add(field);
    return () => {
      numberFields.delete(field);
      setActiveField((current) => (current === field ? null : current));
    };
  }, [field, numberFields, setActiveField]);

  useLayoutEffect(() => {
    if (isActive) setHasFractionKey(hasFractions);
  }, [isActive, hasFractions, setHasFractionKey]);

  useLayoutEffect(() => {
    if (!autoFocus) return undefined;
    // The keypad is part of the first frame. The focus waits until an enclosing modal is attached.
    setActiveField(field);
    const frame = requestAnimationFrame(() => inputRef.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus, field, setActiveField]);

  return (
    <View
      ref={containerRef}
      testID={isActive ? 'active-field' : 'field'}
      collapsable={false}
      style={{ gap: isCompact ? SPACING.xs : SPACING.sm }}
    >
      <Row style={styles.row}>
        <View style={[styles.frame, { flexBasis: MIN_FRAME_WIDTH * fontScale }]}>
          <FieldFrame
            label={label}
            suffix={suffix}
            isActive={isActive}
            hasError={Boolean(visibleError)}
            frameProps={frameProps}
          >
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={visibleError ?? undefined}
              value={value}
              onChangeText={changeText}
              {...focusProps}
              onSubmitEditing={handleEnter}
              selection={isActive ? selection : undefined}
              selectTextOnFocus={value !== ''}
              inputMode="none"
              showSoftInputOnFocus={false}
              autoComplete="off"
              autoCorrect={false}
              allowFontScaling={false}
              style={[fieldStyles.input, textStyle]}
            />
          </FieldFrame>
        </View>
        {accessory}
      </Row>
      {visibleError ? <Notice tone="error" message={visibleError} /> : null}
      {visibleError && choices ? (
        <Row>
          {choices.map((choice) => (
            <Chip key={choice} label={choice} onPress={() => changeText(choice)} />
          ))}
        </Row>
      ) : null}
      {visibleError ? errorAction : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', rowGap: SPACING.xs },
  // Takes nearly all spare width from an accessory, which still fills a line of its own.
  frame: { flexGrow: 1000, flexShrink: 1, maxWidth: '100%' },
});
