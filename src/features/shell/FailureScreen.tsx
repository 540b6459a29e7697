import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/layout/EmptyState';
import { createThemedStyles, SPACING } from '@/components/theme';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { SettingsProvider } from '@/features/settings/SettingsProvider';

const MESSAGE_KEYS = {
  database: { title: 'common.database.failedTitle', message: 'common.database.failedMessage' },
  newerDatabase: { title: 'common.database.newerTitle', message: 'common.database.newerMessage' },
  render: { title: 'common.crash.title', message: 'common.crash.message' },
} as const;

interface FailureScreenProps {
  cause: keyof typeof MESSAGE_KEYS;
  onRetry: () => unknown;
}

function FailureMessage({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const retryAction = { label: t('common.retry'), variant: 'primary', onPress: onRetry } as const;
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          title={t(MESSAGE_KEYS[cause].title)}
          message={t(MESSAGE_KEYS[cause].message)}
          action={cause === 'newerDatabase' ? undefined : retryAction}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

/** Replaces the whole app. It uses the device's theme and language, as settings may be unreadable. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <SettingsProvider settings={DEFAULT_SETTINGS}>
      <FailureMessage {...props} />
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
