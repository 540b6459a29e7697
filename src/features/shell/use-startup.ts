import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '@/components/theme';
import { type CachedEntitlement, entitlementCache } from '@/features/premium/entitlement';
import { readSettings } from '@/features/settings/settings';
import type { Database } from '@/utils/database/database';
import type { Settings } from '@/utils/database/schema/settings';

import boldFont from '../../../assets/fonts/Barlow-Bold.ttf';
import regularFont from '../../../assets/fonts/Barlow-Medium.ttf';
import numberFont from '../../../assets/fonts/BarlowSemiCondensed-Bold.ttf';
import { type Services, useServices } from './ServicesProvider';

export interface StartupData {
  database: Database;
  settings: Settings;
  entitlement: CachedEntitlement | null;
}

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; data: StartupData }
  | { status: 'failed'; error: unknown };

async function loadFonts(): Promise<void> {
  try {
    await loadAsync({
      [FONTS.regular]: regularFont,
      [FONTS.bold]: boldFont,
      [FONTS.number]: numberFont,
    });
  } catch (error) {
    console.warn('Font loading failed; text uses the system font', error);
  }
}

async function loadData({ openDatabase }: Services): Promise<StartupState> {
  try {
    const database = await openDatabase();
    const settings = await database.read(readSettings);
    const entitlement = await database.read(entitlementCache.read);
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
    if (isLoading)
      void Promise.all([loadData(services), loadFonts()]).then(([result]) => setState(result));
  }, [isLoading, services]);

  return { state, retryStartup: () => setState({ status: 'loading' }) };
}
