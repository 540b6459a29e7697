import { renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '@/features/shell/ServicesProvider';

import { createStandInBilling } from '../dev/stand-in-billing';
import { createTestDatabase } from './database';
import { createMemoryFileService } from './memory-file-service';

/** Renders the real routes, as an iOS app on in-memory services. Jest's timers become fake. */
export async function renderApp({
  url = '/',
  plan = 'premium',
  billing = createStandInBilling({ plan }),
  files = createMemoryFileService(),
  database: providedDatabase = null,
} = {}) {
  const database = providedDatabase ?? (await createTestDatabase());
  const services = { openDatabase: async () => database, files, billing };
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await screen.findAllByRole('heading');
  return { database, files, billing };
}
