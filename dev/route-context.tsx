import type { ComponentType, ReactNode } from 'react';

import { ErrorBoundary, RootLayout } from '@/features/shell/RootLayout';

import { DisplayOverride } from './DisplayOverride';

const appContext = require.context('../src/app');

function withDisplayOverride<Props extends object>(
  Component: ComponentType<Props>,
): ComponentType<Props> {
  return function ComponentWithDisplayOverride(props): ReactNode {
    return (
      <DisplayOverride>
        <Component {...props} />
      </DisplayOverride>
    );
  };
}

// `ExpoRoot` has its own safe area provider, so the override must wrap the root layout below it.
const layoutModule = {
  ...appContext<object>('./_layout.tsx'),
  default: withDisplayOverride(RootLayout),
  ErrorBoundary: withDisplayOverride(ErrorBoundary),
};

function loadRoute<Module>(routePath: string): Module {
  return routePath === './_layout.tsx' ? (layoutModule as Module) : appContext<Module>(routePath);
}

/** The app's routes, with the display parameters applied. */
export const routeContext = Object.assign(loadRoute, appContext);
