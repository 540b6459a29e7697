import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { CheckMark } from '@/components/display/CheckMark';
import { Text } from '@/components/display/Text';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';
import { useTranslation } from '@/utils/i18n/use-translation';

import type { Product } from './billing-service';

interface PlanOptionProps {
  product: Product;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** Both stores require the billed amount to be the most prominent part of an offer. */
export function PlanOption({
  product: { period, price, trialDays },
  isChecked,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const name = t(`premium.plans.${period}.name`);
  const billedPrice = t(`premium.plans.${period}.billedPrice`, { price });
  const trial = trialDays > 0 ? t('premium.trial', { count: trialDays }) : null;

  return (
    <Touchable
      role="radio"
      label={[name, billedPrice, trial].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, !isLargeText && styles.row]}
    >
      <CheckMark shape="radio" isChecked={isChecked} />
      <View style={!isLargeText && styles.name}>
        <Text variant="heading">{name}</Text>
        {trial !== null && (
          <Text variant="captionStrong" color="good">
            {trial}
          </Text>
        )}
      </View>
      <View style={!isLargeText && styles.price}>
        <Text variant="number" size={30}>
          {price}
        </Text>
        <Text variant="caption" color="muted">
          {t(`premium.plans.${period}.period`)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  price: { alignItems: 'flex-end', maxWidth: '55%' },
});
