import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import { ExampleReel } from './ExampleReel';

const BENEFITS = ['length', 'billing', 'stock'] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <>
      {!isLargeText && <ExampleReel />}
      <View style={styles.benefits}>
        {BENEFITS.map((name) => (
          <View key={name} style={styles.row}>
            <Icon icon="check" color="good" size={22} />
            <Text variant="strong">{t(`premium.benefits.${name}`)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: SPACING.sm, padding: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
