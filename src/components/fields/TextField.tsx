import { type ReactNode, type Ref, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { removeControlCharacters } from '@/utils/text';

import { Chip } from '../controls/Chip';
import { Notice } from '../display/Notice';
import { useTextStyle } from '../display/Text';
import { Row } from '../layout/Row';
import { SPACING, useColors } from '../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { useFieldScope } from './keypad/FieldScope';
import { useInputFocus } from './use-input-focus';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'maxLength' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'placeholder' | 'onSubmitEditing'
> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string | null;
  /** Offered under the field while it is active. */
  suggestions?: string[];
}

export function TextField({
  ref,
  label,
  onChangeText,
  error,
  suggestions = [],
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const textStyle = useTextStyle({ size: 20 });
  const { activeField, setActiveField, finishEditing } = useFieldScope();
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const field = useMemo(() => ({ containerRef, inputRef, keypadTargetRef: null }), []);
  const isActive = activeField === field;

  const { focusInput, frameProps, focusProps } = useInputFocus({
    inputRef,
    label,
    isActive,
    onActivate: () => setActiveField(field),
  });
  useImperativeHandle(ref, () => ({ focus: focusInput }));
  useEffect(
    () => () => setActiveField((current) => (current === field ? null : current)),
    [field, setActiveField],
  );

  function acceptSuggestion(suggestion: string): void {
    onChangeText(suggestion);
    finishEditing();
  }

  return (
    <View
      ref={containerRef}
      testID={isActive ? 'active-field' : 'field'}
      collapsable={false}
      style={styles.container}
    >
      <FieldFrame
        label={label}
        isActive={isActive}
        hasError={Boolean(error)}
        frameProps={frameProps}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? undefined}
          {...focusProps}
          onChangeText={(text) => onChangeText(removeControlCharacters(text))}
          onSubmitEditing={finishEditing}
          enterKeyHint="done"
          placeholderTextColor={colors.muted}
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          style={[fieldStyles.input, textStyle]}
          {...inputProps}
        />
      </FieldFrame>
      {error ? <Notice tone="error" message={error} /> : null}
      {isActive && suggestions.length > 0 && (
        <Row>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => acceptSuggestion(suggestion)}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
