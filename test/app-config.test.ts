import expoGoVersions from 'expo/bundledNativeModules.json';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import reanimatedPackage from 'react-native-reanimated/package.json';

import { LANGUAGES } from '@/utils/i18n/locale';

import packageJson from '../package.json';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function runJsonCommand(command) {
  const env = { ...process.env, EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], { env }).toString());
}

/** Returns the permissions in the manifests of all autolinked Android libraries. */
function readLibraryPermissions() {
  const { modules } = runJsonCommand('expo-modules-autolinking resolve -p android');
  const { dependencies } = runJsonCommand(
    'expo-modules-autolinking react-native-config -p android',
  );
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map((match) => match[1]);
}

const config = runJsonCommand('expo config --type introspect');
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;
const usageDescriptionKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('the merged Android manifest requests only the permissions that the app uses', () => {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.VIBRATE',
    // expo-image-picker requires it for the camera on Android 9 and older.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android cloud backup is disabled', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android keeps the activity on a change of font size, display size or orientation', () => {
  const [activity] = manifest.application[0].activity;
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['fontScale', 'density', 'orientation']),
  );
});

test('iOS has the scene manifest that iOS 27 requires', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

describe('Reanimated', () => {
  const { version } = reanimatedPackage;

  test('is at least 4.5.5, which keeps an open sheet in place after a JavaScript stall', () => {
    expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  });

  test('has the major and minor version that Expo Go requires', () => {
    const expected = expoGoVersions['react-native-reanimated'].match(/\d+/g).slice(0, 2);
    expect(version.split('.').slice(0, 2)).toEqual(expected);
  });
});

test('iOS declares only camera and photo library access', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(entitlements).toEqual({});
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test.each(LANGUAGES)('every iOS permission has a text in language %s', (language) => {
  expect(Object.keys(config.locales[language].ios).sort()).toEqual(usageDescriptionKeys);
});

test('the supported locales are the languages of the catalogs', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('the router generates no sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

test('app.json and package.json have the same version', () => {
  expect(config.version).toBe(packageJson.version);
});

test.each(readFileSync('app.json', 'utf8').match(/\.\/assets\/[^"]+/g))(
  '%s exists',
  (assetPath) => {
    expect(existsSync(assetPath)).toBe(true);
  },
);
