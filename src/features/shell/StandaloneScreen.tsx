import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/components/theme';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { SettingsProvider } from '@/features/settings/SettingsProvider';

function CenteredLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

/** Replaces the whole app. It uses the device's theme and language, as settings may be unreadable. */
export function StandaloneScreen({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SettingsProvider settings={DEFAULT_SETTINGS}>
      <CenteredLayout>{children}</CenteredLayout>
    </SettingsProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    padding: SPACING.lg,
  },
}));
