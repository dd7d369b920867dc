const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'flatbush',
  'flatqueue',
];

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`<rootDir>/test/**/${testPattern}`],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
      '/react-native-worklets/plugin/',
    ],
    // These libraries' `react-native` entries, which Metro takes. Their CommonJS builds contain no worklets.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeBindings.ts'],
  };
}

/** Component tests (.tsx) run under both platforms' presets; tests of services (.ts) run once. */
module.exports = {
  // On two cores the default is one worker, which doubles the time.
  maxWorkers: 2,
  // With an empty cache, a worker's first test also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [createProject('ios', '*.test.{ts,tsx}'), createProject('android', '*.test.tsx')],
};
