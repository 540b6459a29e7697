import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';

/** The query parameters at startup. Empty in Expo Go. */
export const parameters = new URLSearchParams(isBrowser ? window.location.search : '');
