import { type ComponentType, lazy } from 'react';

import type * as fileScreens from './file-screens';

/** Keeps a rarely used screen out of startup. On a phone its code is still in the app's bundle. */
export function createLazyFileScreen(name: keyof typeof fileScreens): ComponentType {
  return lazy(async () => ({ default: (await import('./file-screens'))[name] }));
}
