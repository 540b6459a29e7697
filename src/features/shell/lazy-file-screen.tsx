import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import type * as FileScreens from './file-screens';

/** Keeps a rarely used screen out of startup. On a phone its code is still in the app's bundle. */
export function createLazyFileScreen(name: keyof typeof FileScreens): ComponentType {
  // `React.lazy` would hold its fallback on screen for at least 300 ms.
  return function LazyFileScreen() {
    const { data: FileScreen } = useQuery({
      queryKey: ['fileScreen', name],
      queryFn: async () => (await import('./file-screens'))[name],
      throwOnError: true,
    });
    return FileScreen ? <FileScreen /> : null;
  };
}
