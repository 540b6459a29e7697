import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/components/theme';
import { ReelSheetHost } from '@/features/reels/sheets/ReelSheetHost';
import { LowStockNotice } from '@/features/stock/LowStockNotice';

import { RecentReels } from './RecentReels';

const MAIN_LINKS = [
  { name: 'reels', path: '/reels', icon: List },
  { name: 'templates', path: '/templates', icon: Layers },
  { name: 'movements', path: '/movements', icon: History },
  { name: 'settings', path: '/settings', icon: Settings },
] as const;

const CREW_LINKS = [
  { name: 'stock', path: '/stock', icon: ChartBar },
  { name: 'cutPlan', path: '/cut-plan', icon: ListChecks },
  { name: 'usage', path: '/usage', icon: Receipt },
  { name: 'pull', path: '/pull', icon: Cable },
] as const;

function LinkGrid({ links }: { links: typeof MAIN_LINKS | typeof CREW_LINKS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid maxColumnCount={2}>
      {links.map(({ name, path, icon }) => (
        <Button
          key={name}
          label={t(`home.links.${name}`)}
          icon={icon}
          onPress={() => router.navigate(path)}
        />
      ))}
    </Grid>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const links = (
    <>
      <LowStockNotice />
      <LinkGrid links={MAIN_LINKS} />
      <Section title={t('home.crew')}>
        <LinkGrid links={CREW_LINKS} />
      </Section>
    </>
  );
  const actions = (
    <>
      <Button
        label={t('home.calculate')}
        icon={Ruler}
        variant="primary"
        size="hero"
        style={isWide && !isShort && styles.tallButton}
        onPress={() => router.navigate('/calculator')}
      />
      {isWide && links}
    </>
  );
  const logo = (
    <View style={styles.logo}>
      <ReelGauge fraction={0.8} size={36} />
    </View>
  );

  return (
    <ReelSheetHost>
      <Screen title={t('common.appName')} leading={logo} aside={actions}>
        <RecentReels />
        {!isWide && links}
      </Screen>
    </ReelSheetHost>
  );
}

const styles = StyleSheet.create({
  logo: { paddingHorizontal: SPACING.md },
  tallButton: { minHeight: 200 },
});
