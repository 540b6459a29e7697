import type { Services } from '@/features/shell/ServicesProvider';
import { deviceScratchDatabase, openDeviceDatabase } from '@/utils/database/device-database';
import { createDeviceFileService } from '@/utils/files/device-file-service';
import { devicePrintService } from '@/utils/printing/device-print-service';

import { createBrowserFileService } from './browser-file-service';
import { isBrowser, parameters } from './environment';
import { SEED_NAMES, seedDatabase } from './seed';
import { createStandInBilling, PLANS, STORE_BEHAVIORS } from './stand-in-billing';
import { standInPrinting } from './stand-in-printing';

const PLAN_STORAGE_KEY = 'cabletally-dev-plan';

const storage = isBrowser ? window.localStorage : null;

function findOption<Option extends string>(
  options: readonly Option[],
  text: string | null | undefined,
): Option | undefined {
  return options.find((option) => option === text);
}

const seedName = findOption(SEED_NAMES, parameters.get('seed'));
const browserFiles = isBrowser ? createBrowserFileService() : null;

export const services: Services = {
  async openDatabase(onProgress) {
    const database = await openDeviceDatabase(onProgress);
    if (seedName) await seedDatabase(database, seedName);
    await browserFiles?.photos.loadUris();
    return database;
  },
  scratchDatabase: deviceScratchDatabase,
  files: browserFiles ?? createDeviceFileService(),
  printing: isBrowser ? standInPrinting : devicePrintService,
  billing: createStandInBilling({
    plan: findOption(PLANS, parameters.get('plan') ?? storage?.getItem(PLAN_STORAGE_KEY)),
    behavior: findOption(STORE_BEHAVIORS, parameters.get('store')),
    isOnline: () => !isBrowser || navigator.onLine,
    onPlanChange: (plan) => storage?.setItem(PLAN_STORAGE_KEY, plan),
  }),
};
