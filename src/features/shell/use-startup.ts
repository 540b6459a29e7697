import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS, ICON_FONT } from '@/components/theme';
import { type CachedEntitlement, entitlementCache } from '@/features/premium/entitlement';
import { readSettings } from '@/features/settings/settings';
import type { Database } from '@/utils/database/database';
import type { MigrationListener } from '@/utils/database/migrate';
import type { Settings } from '@/utils/database/schema/settings';

import boldFont from '../../../assets/fonts/Barlow-Bold.ttf';
import regularFont from '../../../assets/fonts/Barlow-Medium.ttf';
import numberFont from '../../../assets/fonts/BarlowSemiCondensed-Bold.ttf';
import iconFont from '../../../assets/fonts/Lucide.ttf';
import { type Services, useServices } from './ServicesProvider';

/** The splash screen covers a migration that ends sooner than this. */
const PROGRESS_DELAY_MS = 500;

export interface StartupData {
  database: Database;
  settings: Settings;
  entitlement: CachedEntitlement | null;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'migrating'; fraction: number }
  | { status: 'ready'; data: StartupData }
  | { status: 'failed'; error: unknown };

async function loadFonts(): Promise<void> {
  try {
    await loadAsync({
      [FONTS.regular]: regularFont,
      [FONTS.bold]: boldFont,
      [FONTS.number]: numberFont,
      [ICON_FONT]: iconFont,
    });
  } catch (error) {
    console.warn('Font loading failed; text uses the system font', error);
  }
}

/** Returns a listener that drops the reports within `PROGRESS_DELAY_MS` of the first one. */
function delayProgress(onProgress: MigrationListener): MigrationListener {
  let startTime: number | null = null;
  return (fraction) => {
    startTime ??= performance.now();
    if (performance.now() - startTime >= PROGRESS_DELAY_MS) onProgress(fraction);
  };
}

async function loadData(
  { openDatabase }: Services,
  onProgress: MigrationListener,
): Promise<StartupState> {
  try {
    const database = await openDatabase(delayProgress(onProgress));
    const [settings, entitlement] = await Promise.all([
      database.read(readSettings),
      database.read(entitlementCache.read),
    ]);
    return { status: 'ready', data: { database, settings, entitlement } };
  } catch (error) {
    console.warn('Database startup failed', error);
    return { status: 'failed', error };
  }
}

/** Loads the fonts and opens the database, in parallel. */
export function useStartup(): { state: StartupState; retryStartup: () => void } {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const fontsPromise = loadFonts();
    // Text that is mounted before its font has loaded keeps the system font.
    const showState = (nextState: StartupState): void =>
      void fontsPromise.then(() => setState(nextState));
    void loadData(services, (fraction) => showState({ status: 'migrating', fraction })).then(
      showState,
    );
  }, [isLoading, services]);

  return { state, retryStartup: () => setState({ status: 'loading' }) };
}
