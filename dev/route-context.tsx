import type { ComponentType, ReactNode } from 'react';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ErrorBoundary, RootLayout } from '@/features/shell/RootLayout';

import { parameters } from './environment';

const appContext = require.context('../src/app');

function withInsets<Props extends object>(
  Component: ComponentType<Props>,
  insets: EdgeInsets,
): ComponentType<Props> {
  return function ComponentWithInsets(props): ReactNode {
    return (
      <SafeAreaInsetsContext value={insets}>
        <Component {...props} />
      </SafeAreaInsetsContext>
    );
  };
}

/** `ExpoRoot` has its own safe area provider, so the insets must wrap the root layout below it. */
function createContextWithInsets(insetsText: string): typeof appContext {
  const [top = 0, bottom = 0] = insetsText.split(',').map((text) => Number(text) || 0);
  const insets = { top, bottom, left: 0, right: 0 };
  const layoutModule = {
    ...appContext<object>('./_layout.tsx'),
    default: withInsets(RootLayout, insets),
    ErrorBoundary: withInsets(ErrorBoundary, insets),
  };
  function loadRoute<Module>(routePath: string): Module {
    return routePath === './_layout.tsx' ? (layoutModule as Module) : appContext<Module>(routePath);
  }
  return Object.assign(loadRoute, appContext);
}

const insetsText = parameters.get('insets');

/** The app's routes. The parameter `insets=TOP,BOTTOM` gives them system bars of those heights. */
export const routeContext = insetsText ? createContextWithInsets(insetsText) : appContext;
