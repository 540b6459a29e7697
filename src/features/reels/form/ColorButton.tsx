import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Text } from '@/components/display/Text';
import { Grid } from '@/components/layout/Grid';
import { Sheet } from '@/components/overlays/Sheet';
import { useShowSheet } from '@/components/overlays/SheetHost';
import { useSheet } from '@/components/overlays/use-sheet';
import { createThemedStyles, SPACING } from '@/components/theme';
import { JACKET_COLORS, type JacketColor } from '@/utils/database/schema/reels';
import { useTranslation } from '@/utils/i18n/use-translation';

const SWATCH_SIZE = 38;
const MIN_OPTION_WIDTH = 140;

interface ColorProps {
  color: JacketColor | null;
  onChange: (color: JacketColor | null) => void;
}

function ColorSheet({
  color,
  onChange,
  onClosed,
}: ColorProps & { onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet(onClosed);

  function selectColor(option: JacketColor | null): Promise<void> {
    onChange(option);
    return sheet.close();
  }

  function renderOption(option: JacketColor | null): ReactNode {
    const isChecked = option === color;
    const label = option ? t(`reels.colors.${option}`) : t('reelForm.noColor');
    return (
      <Touchable
        key={label}
        role="radio"
        label={label}
        aria-checked={isChecked}
        onPress={() => selectColor(option)}
        style={[styles.control, option !== null && styles.option, isChecked && styles.checked]}
      >
        {option && (
          <View style={styles.swatch}>
            <ReelGauge fraction={1} size={SWATCH_SIZE} color={option} />
          </View>
        )}
        <Text variant="strong" color={isChecked ? 'background' : 'text'}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet controller={sheet} title={t('reels.fields.color')}>
      <View role="radiogroup" aria-label={t('reels.fields.color')}>
        <Grid minCellWidth={MIN_OPTION_WIDTH}>{[...JACKET_COLORS, null].map(renderOption)}</Grid>
      </View>
    </Sheet>
  );
}

/** Shows the jacket color, and opens the swatches. */
export function ColorButton({
  style,
  ...props
}: ColorProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const showSheet = useShowSheet();
  const { color } = props;
  const name = t('reels.fields.color');
  const value = color && t(`reels.colors.${color}`);
  return (
    <Touchable
      label={value ? t('movements.filters.value', { name, value }) : name}
      onPress={() => showSheet((onClosed) => <ColorSheet {...props} onClosed={onClosed} />)}
      style={[styles.control, style]}
    >
      {color ? (
        <ReelGauge fraction={1} size={SWATCH_SIZE} color={color} />
      ) : (
        <Icon icon="palette" size={22} />
      )}
      <Text variant="strong">{value ?? name}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.sunken,
  },
  option: { justifyContent: 'flex-start' },
  swatch: { marginLeft: SPACING.xs },
  checked: { backgroundColor: colors.text },
}));
