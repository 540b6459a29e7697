import { Platform } from 'react-native';

/** Defines tests on one platform only. The other does not report them as skipped. */
export function describeOnPlatform(platform: 'ios' | 'android', name: string, defineTests) {
  if (Platform.OS === platform) describe(name, defineTests);
}

/** An error as an Expo native module rejects with it. */
export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
