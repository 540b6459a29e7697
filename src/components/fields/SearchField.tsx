import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { useTextStyle } from '../display/Text';
import { MIN_TARGET_SIZE, SPACING, useColors } from '../theme';
import { useFieldStyles } from './FieldFrame';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const textStyle = useTextStyle({ size: 20, maxScale: 2 });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[fieldStyles.frame, styles.row, isFocused && fieldStyles.active]}>
      <Icon icon={Search} color="muted" />
      <TextInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        allowFontScaling={false}
        style={[fieldStyles.input, styles.input, textStyle]}
      />
      {value !== '' && (
        <IconButton label={t('common.clearSearch')} icon={X} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  input: { minHeight: MIN_TARGET_SIZE, paddingTop: 0 },
});
