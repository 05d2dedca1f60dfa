// The Jest settings that core and backend share.
const path = require('node:path');

/** Jest runs CommonJS, so `esModules`, the packages that ship only as ES modules, are compiled like our own code. */
module.exports = (workspace, esModules) => ({
  displayName: workspace,
  rootDir: path.resolve(__dirname, '..', workspace),
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${esModules.join('|')})/)`],
});
