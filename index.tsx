import '@/features/shell/polyfills';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesProvider } from '@/features/shell/ServicesProvider';
import { deviceScratchDatabase, openDeviceDatabase } from '@/utils/database/device-database';
import { createDeviceFileService } from '@/utils/files/device-file-service';
import { devicePrintService } from '@/utils/printing/device-print-service';

const services: Services = {
  openDatabase: openDeviceDatabase,
  scratchDatabase: deviceScratchDatabase,
  files: createDeviceFileService(),
  printing: devicePrintService,
  // docs/releasing.md describes how to supply a BillingService.
  billing: null,
};

export function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./src/app')} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
