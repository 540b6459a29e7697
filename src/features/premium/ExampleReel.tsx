import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { LengthText } from '@/components/display/LengthText';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Text } from '@/components/display/Text';
import { CardRows } from '@/components/layout/CardRows';
import { SPACING } from '@/components/theme';
import { useLengthFormat } from '@/utils/i18n/length-format';
import { useTranslation } from '@/utils/i18n/use-translation';
import { convertToMm } from '@/utils/units';

// In the user's length unit.
const FULL_LENGTH = 500;
const REMAINING_LENGTH = 312;
const USED_LENGTH = 46;

/** An illustration of a tracked reel and its last use. */
export function ExampleReel(): ReactNode {
  const { t } = useTranslation();
  const { formatDelta, lengthUnit } = useLengthFormat();
  return (
    <CardRows accessible role="img" aria-label={t('premium.example.description')}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <Text variant="captionStrong" color="muted">
            {t('premium.example.reel')}
          </Text>
          <LengthText lengthMm={convertToMm(REMAINING_LENGTH, lengthUnit)} size={40} />
        </View>
        <ReelGauge fraction={REMAINING_LENGTH / FULL_LENGTH} size={64} />
      </View>
      <View style={styles.row}>
        <Icon icon="scissors" size={20} />
        <Text variant="captionStrong" style={styles.flexible}>
          {`${t('movements.types.used')} · ${t('premium.example.job')}`}
        </Text>
        <Text variant="number" size={20}>
          {formatDelta(-convertToMm(USED_LENGTH, lengthUnit))}
        </Text>
      </View>
    </CardRows>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
  },
  flexible: { flex: 1 },
});
