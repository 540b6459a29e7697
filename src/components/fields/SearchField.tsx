import { type ReactNode, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTranslation } from '@/utils/i18n/use-translation';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { useTextStyle } from '../display/Text';
import { useLayout } from '../layout/LayoutProvider';
import { createThemedStyles, MIN_TARGET_SIZE, SPACING, useColors } from '../theme';
import { useFieldStyles } from './FieldFrame';
import { useInputFocus } from './use-input-focus';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  /** Says what can be searched for. Large text has room only for the default. */
  placeholder?: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const textStyle = useTextStyle({ size: 20, maxScale: 2 });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const { frameProps, focusProps } = useInputFocus({
    inputRef,
    label: t('common.search'),
    isActive: isFocused,
    onActivate: () => setIsFocused(true),
  });

  return (
    <View style={[fieldStyles.frame, styles.row, isFocused && styles.active]}>
      <Icon icon="search" color="muted" />
      <View {...frameProps} style={styles.inputFrame}>
        <TextInput
          ref={inputRef}
          aria-label={t('common.search')}
          placeholder={placeholder && !isLargeText ? placeholder : t('common.search')}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChangeText}
          {...focusProps}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_SEARCH_LENGTH}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          allowFontScaling={false}
          style={[fieldStyles.input, styles.input, textStyle]}
        />
      </View>
      {value !== '' && (
        <IconButton label={t('common.clearSearch')} icon="x" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The ring is inside the frame, because a list clips its header.
  active: { borderColor: colors.text, boxShadow: `inset 0 0 0 3px ${colors.accent}` },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  inputFrame: { flex: 1, flexDirection: 'row' },
  input: { minHeight: MIN_TARGET_SIZE, paddingTop: 0 },
}));
