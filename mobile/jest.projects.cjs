// Every phone test runs twice, as iOS and as Android, on the real adapters with fakes at the native boundary.
const preset = require('@react-native/jest-preset');

/** Packages that publish Flow, JSX or only ES modules, and so must be compiled. */
const COMPILED = [
  '(jest-)?react-native[^/]*',
  '@exodus',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'immer',
  'kdbush',
  'nanoid',
  'pure-rand',
  'react-redux',
  'saxen',
  'standard-navigation',
  'suncalc',
  'supercluster',
  'thumbhash',
  'tinyqueue',
];

module.exports = ['ios', 'android'].map(platform => ({
  ...preset,
  displayName: platform,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/pages', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  haste: { ...preset.haste, defaultPlatform: platform },
  runtime: '<rootDir>/test/jest/runtime.cjs',
  globalSetup: '<rootDir>/test/jest/buildPages.cjs',
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: `${__dirname}/babel.config.js`,
        babelrc: false,
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
    '\\.(png|jpg|webp|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${COMPILED.join('|')})/)`],
}));
