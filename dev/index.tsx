import '@expo/metro-runtime';
import '@/features/shell/polyfills';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/features/shell/ServicesProvider';

import { services } from './services';

export function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('../src/app')} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
