import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**', 'e2e/**', 'bench/**'];

/** The phone app's layers, top first. A layer may import only its own row and those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'store'],
  ['services'],
  ['db'],
  ['device'],
  ['i18n', 'theme', 'config'],
];
const folder = name => `./mobile/src/${name}`;
const layerZones = LAYERS.slice(1).map((row, index) => ({
  target: row.map(folder),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(folder),
  message: 'Imports run one way: screens, components, hooks and store, services, db, device, core.',
}));

const HARDWARE_LIBRARIES = [
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-add-calendar-event',
  'react-native-background-*',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-webview',
];

export default ts.config(
  { ignores: ['dist', 'data', 'test-results', 'mobile/android', 'mobile/ios', 'mobile/src/generated'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: { ...globals.node } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './core', from: ['./backend', './mobile'] },
            { target: './backend/src', from: './mobile' },
            { target: './mobile/src', from: './backend' },
          ],
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['node:*', 'react', 'react-*'], message: 'Core is pure logic.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Pass the clock in.' }],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './mobile/src', from: './backend' }] },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TESTS, 'mobile/src/device/**', 'mobile/src/components/map/renderers/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: HARDWARE_LIBRARIES, message: 'Only device/ and the map renderers talk to the phone.' }],
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Linking', 'Share', 'Vibration'],
              message: 'Use device/ or services/prompts.',
            },
          ],
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['**/*.js', '**/*.cjs', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.test.*', '**/test/**', 'mobile/jest*'], languageOptions: { globals: globals.jest } },
  {
    files: ['e2e/**', 'bench/**', 'mobile/web/**', 'backend/**/assets/**'],
    languageOptions: { globals: globals.browser },
  },
);
