import { renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { updateSettings } from '@/features/settings/settings';
import { ServicesProvider } from '@/features/shell/ServicesProvider';

import { seedDatabase } from '../dev/seed';
import { createStandInBilling } from '../dev/stand-in-billing';
import { standInPrinting } from '../dev/stand-in-printing';
import { createTestDatabase, createTestScratchDatabase } from './database';
import { createMemoryFileService } from './memory-file-service';
import { waitForIdle } from './screen-actions';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Renders the real routes on in-memory services. Jest's timers become fake. */
export async function renderApp({
  url = '/',
  plan = 'premium',
  billing = createStandInBilling({ plan }),
  files = createMemoryFileService(),
  printing = { ...standInPrinting, readAsset: async () => new Uint8Array() },
  database: providedDatabase = null,
  scratchDatabase = createTestScratchDatabase(),
  openDatabase = null,
  seed = null,
  settings = null,
  window = {},
} = {}) {
  const database = providedDatabase ?? (await createTestDatabase());
  if (seed) await seedDatabase(database, seed);
  if (settings) await database.write((transaction) => updateSettings(transaction, settings));
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const services = {
    openDatabase: openDatabase ?? (async () => database),
    scratchDatabase,
    files,
    printing,
    billing,
  };
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await screen.findAllByRole('heading');
  await waitForIdle();
  return { database, scratchDatabase, files, billing };
}
