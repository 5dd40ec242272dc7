import path from 'node:path';
import eslintReact from '@eslint-react/eslint-plugin';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** A layer may import only the layers after it. */
const LAYERS = [
  'screens',
  'containers',
  'components',
  'hooks',
  'listeners',
  'redux-modules',
  'services',
  'storage',
  'helpers',
  'platform',
  'config'
];

const toDirectories = layers => layers.map(layer => `./app/${layer}`);

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./app/${layer}`,
    from: toDirectories(LAYERS.slice(0, index + 1))
  })),
  {
    target: toDirectories(['components', 'hooks']),
    from: toDirectories(['listeners', 'redux-modules', 'services', 'storage'])
  },
  { target: './app/containers', from: './app/storage' },
  { target: toDirectories(LAYERS.filter(layer => layer !== 'platform')), from: './app/platform' },
  { target: './app', from: ['./dev', './test', './tools'] },
  { target: './dev', from: './test' }
];

export default [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  eslintReact.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' }
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ modules: [path.join(import.meta.dirname, 'app'), 'node_modules'] })
      ],
      'import-x/ignore': ['node_modules']
    },
    rules: {
      // Map components come from the platform object through a hook; their identity never changes.
      '@eslint-react/static-components': 'off',
      eqeqeq: 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: ['!app/**'] }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: restrictedZones }]
    }
  },
  {
    files: ['app/**'],
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      // Hermes lacks these globals; Node and Chromium would hide their use.
      'no-restricted-globals': ['error', 'TextDecoder', 'DecompressionStream', 'structuredClone', 'navigator']
    }
  },
  {
    files: ['dev/**', 'test/**', 'tools/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  { files: ['test/{unit,integration,support}/**'], languageOptions: { globals: globals.jest } }
];
