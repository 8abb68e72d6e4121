const path = require('node:path');

// These ship only ES modules to React Native.
const UNCOMPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@formatjs',
  '@notifee',
  'expo[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './testing/environment.js',
  setupFiles: ['./testing/nativeModules.js'],
  setupFilesAfterEnv: ['./testing/setup.js'],
  testMatch: ['<rootDir>/src/**/*.test.{js,jsx}'],
  testTimeout: 120_000,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(__dirname, 'babel.config.js'),
        plugins: [path.join(__dirname, 'testing/importAsRequire.js')],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  moduleNameMapper: {
    '^@exhibition/hall/dist/page.json$': '<rootDir>/testing/hallPage.json',
    '^@react-native-vector-icons/material-design-icons$':
      '<rootDir>/src/platform/paperIcons.jsx',
  },
};
