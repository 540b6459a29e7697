const expoPreset = require('jest-expo/jest-preset');

// A zone behind UTC makes local-date errors visible.
process.env.TZ = 'America/New_York';

/** These are published as ES modules only. */
const ESM_PACKAGES = '@exodus/bytes|ensure-string|uuid';

const SWC_PARSERS = {
  flow: {
    syntax: 'flow',
    jsx: true,
    all: true,
    enums: true,
    components: true,
    patternMatching: true,
  },
  javascript: { syntax: 'ecmascript', jsx: true },
};

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const baseProject = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  // Reading a global is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  setupFilesAfterEnv: ['<rootDir>/test/setup-fast-check.ts'],
};

/** Without a `parser`, SWC selects one by the file's extension. */
function createSwcTransformer(platform, parser) {
  const globals = { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } };
  const transform = {
    react: { runtime: 'automatic' },
    optimizer: { simplify: false, globals },
    useDefineForClassFields: false,
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

function createNativeProject(platform, testPattern) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Babel is many times slower, so it compiles only what needs its plugins, such as worklets.
    transform: {
      '/node_modules/(react-native|@react-native/virtualized-lists)/.+\\.js$': createSwcTransformer(
        platform,
        SWC_PARSERS.flow,
      ),
      '/node_modules/(?!@react-native/).+\\.js$': createSwcTransformer(
        platform,
        SWC_PARSERS.javascript,
      ),
      '/src/features/measure/diagram/.+\\.tsx$': ['babel-jest', { caller }],
      '\\.tsx?$': createSwcTransformer(platform),
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ...otherPatterns,
    ],
    setupFilesAfterEnv: [...baseProject.setupFilesAfterEnv, '<rootDir>/test/setup-native.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  // The first test of a file also waits for the app to compile.
  testTimeout: 600_000,
  projects: [
    {
      ...baseProject,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[jt]sx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic' } } } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
    },
    createNativeProject('ios', '**/*.test.tsx'),
    createNativeProject('android', '**/*.platform.test.tsx'),
  ],
};
