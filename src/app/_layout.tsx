export { RootLayout as default, ErrorBoundary } from '@/features/shell/RootLayout';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
