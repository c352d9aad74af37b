const shared = {
  roots: ['<rootDir>/__tests__'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/everyTest.ts'],
  // Listeners use WebChannel, as on a phone. Over the Node build's gRPC, the
  // emulator now and then garbles a frame, and the client backs off for a minute.
  moduleNameMapper: {
    '^@firebase/firestore$':
      '<rootDir>/node_modules/@firebase/firestore/dist/index.cjs.js',
  },
};

/** Screens, rendered as the native component tree. */
const screens = {
  ...shared,
  displayName: 'screens',
  testMatch: ['**/*.test.tsx'],
  preset: '@react-native/jest-preset',
  // Firebase's Node build is the one that can reach the emulators from here.
  testEnvironment: 'node',
  testEnvironmentOptions: {
    customExportConditions: ['node', 'require', 'react-native'],
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    ...shared.setupFilesAfterEnv,
    '<rootDir>/test/setup/screenTests.ts',
  ],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|@shopify/flash-list)',
  ],
  // Metro takes these from source too. Their built files lose their worklets.
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

/** Everything that renders nothing: rules, stores, the runtime and the functions. */
const logic = {
  ...shared,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!p-map|p-throttle|jose)'],
};

module.exports = {
  projects: [screens, logic],
  // The Functions emulator takes four calls at once, and some tests hold two.
  maxWorkers: 2,
  testTimeout: 120_000,
};
