import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useState } from 'react';

import { useRequiredContext } from '@/utils/required-context';

import type { Database } from './database';

// The default scheduler is a timeout, which delays each result by up to a frame.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

const DatabaseContext = createContext<Database | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Results change only on commit. `gcTime: 0` keeps a reopened screen from showing old data.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
