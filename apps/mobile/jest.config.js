/** Name prefixes of the packages that are published as ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
];

function createTransform(callerOptions) {
  const caller = { name: 'metro', bundler: 'jest', ...callerOptions };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/hermesGlobals.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/consoleGuard.ts',
    ],
    transform: {
      'node_modules.*\\.[jt]sx?$': createTransform({ platform }),
      '\\.[jt]sx?$': createTransform({ platform, supportsReactCompiler: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      // The worklets Babel plugin needs the source; the CommonJS build fails on import.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
