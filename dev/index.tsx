import '@expo/metro-runtime';
import '@/features/shell/polyfills';
import './browser.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { ServicesProvider } from '@/features/shell/ServicesProvider';

import { hideAppBehindModals } from './browser-modals';
import { isBrowser } from './environment';
import { routeContext } from './route-context';
import { services } from './services';

if (isBrowser) {
  hideAppBehindModals();
  // Detaches the hidden tabs, as is the default on a phone.
  enableScreens();
}

export function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
