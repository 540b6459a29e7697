const expoPreset = require('jest-expo/jest-preset');

// A zone behind UTC makes local-date errors visible.
process.env.TZ = 'America/New_York';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!uuid)'],
      setupFilesAfterEnv: ['<rootDir>/test/setup-fast-check.ts'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      moduleNameMapper: {
        ...moduleNameMapper,
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(uuid|'), ...otherPatterns],
      setupFilesAfterEnv: ['<rootDir>/test/setup-fast-check.ts', '<rootDir>/test/setup-native.ts'],
    },
  ],
};
