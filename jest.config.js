const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  'react-redux',
  '@reduxjs',
  '@mapbox',
  '@exodus',
  'pbf',
  'suncalc',
  'encoding-sniffer',
  'immer',
  'flatbush',
  'tinyqueue',
  'geojson-vt'
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-jest.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  sandboxInjectedGlobals: ['Math'],
  maxWorkers: '100%',
  testTimeout: 60000
};
