const expoPreset = require('jest-expo/jest-preset');

// A zone behind UTC makes local-date errors visible.
process.env.TZ = 'America/New_York';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
/** These are published as ES modules only. */
const ESM_PACKAGES = '@exodus/bytes|ensure-string|uuid';
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

/** These need none of Babel's plugins under Jest, and Babel takes a minute to compile them. */
const SWC_PACKAGE_PATTERN =
  '/node_modules/(@exodus/bytes|ensure-string|expo-router|uuid|react-native-(gesture-handler|reanimated|screens|svg|worklets))/.+\\.js$';

function createNativeProject(platform, testPattern) {
  const globals = { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } };
  const jsc = {
    parser: { syntax: 'ecmascript', jsx: true },
    transform: { react: { runtime: 'automatic' }, optimizer: { simplify: false, globals } },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper: {
      ...moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [SWC_PACKAGE_PATTERN]: ['@swc/jest', { jsc, sourceMaps: false }] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup-fast-check.ts', '<rootDir>/test/setup-native.ts'],
  };
}

module.exports = {
  // The first test of a file also waits for Babel to compile the app.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
      // Reading a global is slow in Jest's sandbox, and the cut planner reads this one in its loops.
      sandboxInjectedGlobals: ['Math'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-fast-check.ts'],
    },
    createNativeProject('ios', '**/*.test.tsx'),
    createNativeProject('android', '**/*.platform.test.tsx'),
  ],
};
