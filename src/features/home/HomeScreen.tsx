import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TitleBarButton } from '@/components/controls/TitleBarButton';
import { ReelGauge } from '@/components/display/ReelGauge';
import { Grid } from '@/components/layout/Grid';
import { useLayout } from '@/components/layout/LayoutProvider';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/components/theme';
import { ReelSheetHost } from '@/features/reels/sheets/ReelSheetHost';
import { useTranslation } from '@/utils/i18n/use-translation';

import { Notices } from './Notices';
import { RecentReels } from './RecentReels';

function Links(): ReactNode {
  const { t } = useTranslation();
  return (
    <Grid>
      <Button
        label={t('home.links.templates')}
        icon="layers"
        onPress={() => router.navigate('/templates')}
      />
      <Button
        label={t('home.links.movements')}
        icon="history"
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
        icon="ruler"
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
      icon="settings"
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
