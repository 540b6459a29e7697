import type { ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmDialog } from '@/components/overlays/Confirm';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { PremiumProvider } from '@/features/premium/PremiumProvider';
import { readSettings } from '@/features/settings/settings';
import { SettingsProvider } from '@/features/settings/SettingsProvider';
import { DatabaseProvider } from '@/utils/database/DatabaseProvider';
import { NewerDatabaseError } from '@/utils/database/migrate';
import { useDatabaseQuery } from '@/utils/database/use-database-query';
import { useRefreshOnCommit } from '@/utils/database/use-refresh-on-commit';

import { FailureScreen } from './FailureScreen';
import { MigrationScreen } from './MigrationScreen';
import { Navigator } from './Navigator';
import { type StartupData, useStartup } from './use-startup';

void preventAutoHideAsync();

function App({ startupData }: { startupData: StartupData }): ReactNode {
  const { data: settings = startupData.settings } = useDatabaseQuery(['settings'], readSettings);
  useRefreshOnCommit(true);
  return (
    <SettingsProvider settings={settings}>
      <PremiumProvider cachedEntitlement={startupData.entitlement}>
        <KeyboardProvider>
          <OverlayProvider>
            <Navigator />
            <ConfirmDialog />
          </OverlayProvider>
        </KeyboardProvider>
      </PremiumProvider>
    </SettingsProvider>
  );
}

export function RootLayout(): ReactNode {
  const { state, retryStartup } = useStartup();
  switch (state.status) {
    case 'loading':
      return null;
    case 'migrating':
      return <MigrationScreen fraction={state.fraction} />;
    case 'failed':
      return (
        <FailureScreen
          cause={state.error instanceof NewerDatabaseError ? 'newerDatabase' : 'database'}
          onRetry={retryStartup}
        />
      );
    case 'ready':
      return (
        <DatabaseProvider database={state.data.database}>
          <App startupData={state.data} />
        </DatabaseProvider>
      );
  }
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen cause="render" onRetry={retry} />;
}
