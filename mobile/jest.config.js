// Screen tests run under the iOS and the Android preset, against one real server.
const PUBLISHED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@rnmapbox',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'nanoid',
  'react-error-boundary',
];

// Written in Flow, or with worklets that a test runs. Babel also compiles our own code.
const NEED_BABEL = [
  'react-native/(?!.*/Renderer/implementations/)',
  '@react-native/',
  'react-native-keyboard-controller/',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test', '<rootDir>/src', '<rootDir>/app', '<rootDir>/../core/src'],
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  // A file named `*.ios.test.*` or `*.android.test.*` runs under that preset alone.
  testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  setupFiles: ['<rootDir>/test/support/loadFakes.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/lifecycle.ts'],
  transform: {
    [`/node_modules/(?!${NEED_BABEL.join('|')}).+\\.[jt]sx?$`]: [
      '<rootDir>/test/support/compileLibrary.js',
      { platform },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`],
  moduleNameMapper: {
    // There is no XMLHttpRequest or WebSocket here, so these two use their builds for Node.
    '^axios$': require.resolve('axios'),
    '^socket.io-client$': require.resolve('socket.io-client'),
    '^engine.io-client$': require.resolve('engine.io-client'),
    '^ws$': require.resolve('ws', { paths: [require.resolve('engine.io-client')] }),
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  // One for each preset: a third would compile the same libraries again.
  maxWorkers: 2,
  // A worker's heap grows with every file that opens the app, and slows it down.
  workerIdleMemoryLimit: '2GB',
  testTimeout: 180_000,
};
