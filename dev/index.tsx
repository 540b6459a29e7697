import '@expo/metro-runtime';
import '@/features/shell/polyfills';
import './browser.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/features/shell/ServicesProvider';

import { hideAppBehindModals } from './browser-modals';
import { isBrowser } from './environment';
import { routeContext } from './route-context';
import { services } from './services';

if (isBrowser) hideAppBehindModals();

export function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
