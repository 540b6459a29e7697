import { createContext, type ReactNode } from 'react';

import { LayoutProvider } from '@/components/layout/LayoutProvider';
import { type BillingService, BillingServiceContext } from '@/features/premium/billing-service';
import type { Database } from '@/utils/database/database';
import type { MigrationListener } from '@/utils/database/migrate';
import { type ScratchDatabase, ScratchDatabaseContext } from '@/utils/database/scratch-database';
import type { FileService } from '@/utils/files/file-service';
import { FileServiceContext } from '@/utils/files/file-service-context';
import { type PrintService, PrintServiceContext } from '@/utils/printing/print-service';
import { useRequiredContext } from '@/utils/required-context';

/** Everything that an entry point hands to the app. */
export interface Services {
  openDatabase: (onProgress: MigrationListener) => Promise<Database>;
  scratchDatabase: ScratchDatabase;
  files: FileService;
  printing: PrintService;
  /** Null in a build without billing. */
  billing: BillingService | null;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <BillingServiceContext value={services.billing}>
        <FileServiceContext value={services.files}>
          <ScratchDatabaseContext value={services.scratchDatabase}>
            <PrintServiceContext value={services.printing}>
              <LayoutProvider>{children}</LayoutProvider>
            </PrintServiceContext>
          </ScratchDatabaseContext>
        </FileServiceContext>
      </BillingServiceContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
