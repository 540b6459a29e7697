import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { ReelSheetHost } from '@/features/reels/sheets/ReelSheetHost';

import { Notices } from './Notices';
import { RecentReels } from './RecentReels';

function Links(): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid>
      <Button
        label={t('home.links.templates')}
        icon={Layers}
        onPress={() => router.navigate('/templates')}
      />
      <Button
        label={t('home.links.movements')}
        icon={History}
        onPress={() => router.navigate('/movements')}
      />
    </Grid>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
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
      <Notices />
      {isWide && <Links />}
    </>
  );
  const logo = (
    <View style={styles.logo}>
      <ReelGauge fraction={0.8} size={36} />
    </View>
  );
  const settingsButton = (
    <TitleBarButton
      label={t('home.links.settings')}
      icon={Settings}
      onPress={() => router.navigate('/settings')}
    />
  );

  return (
    <ReelSheetHost>
      <Screen
        isTabRoot
        title={t('common.appName')}
        leading={logo}
        trailing={settingsButton}
        aside={actions}
      >
        <RecentReels />
        {!isWide && <Links />}
      </Screen>
    </ReelSheetHost>
  );
}

const styles = StyleSheet.create({
  logo: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  tallButton: { minHeight: 200 },
});
