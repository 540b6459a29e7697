import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { useLayout } from '@/components/layout/LayoutProvider';
import { SPACING } from '@/components/theme';

const BENEFITS = [
  { key: 'reels', icon: Camera },
  { key: 'ledger', icon: Scissors },
  { key: 'stock', icon: Boxes },
  { key: 'templates', icon: Layers },
] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, isWide, isShort } = useLayout();
  const isTablet = isWide && !isShort;

  return (
    <Card style={isTablet && styles.tabletCard}>
      <View style={[styles.row, styles.header]}>
        {!isLargeText && <ReelGauge fraction={0.7} size={isTablet ? 120 : 56} />}
        <Text variant="title" size={isTablet ? 30 : 22}>
          {t('premium.headline')}
        </Text>
      </View>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          {!isLargeText && <Icon icon={icon} color="cable" size={22} />}
          <Text>{t(`premium.benefits.${key}`)}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('premium.alwaysFree')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tabletCard: { gap: SPACING.lg, padding: SPACING.xl },
  header: { marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
