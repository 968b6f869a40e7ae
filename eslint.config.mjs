import reactNative from '@react-native/eslint-config/flat';
import importX from 'eslint-plugin-import-x';
import typescript from 'typescript-eslint';

const app = folder => `./mobile/App/${folder}`;
const mayNotImport = (folder, forbidden) => ({ target: app(folder), from: forbidden.map(app) });

export default [
  { ignores: ['**/dist', '**/build', 'mobile/android', 'mobile/ios', '**/test-results'] },
  ...reactNative,
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        importX.createNodeResolver({ extensions: ['.ts', '.tsx', '.mjs', '.js', '.json'] }),
      ],
    },
    rules: {
      'no-bitwise': 'off', // Wire formats are made of bits.
      'no-void': 'off', // Marks a promise that is left to run on purpose.
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { parser: typescript.parser },
  },
  {
    files: ['{core,server}/src/**/*.ts', 'mobile/{App,web}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './core', from: ['./server', './mobile'] },
            { target: './server', from: './mobile' },
            { target: './mobile/App', from: ['./server', './mobile/web'] },
            mayNotImport('Components', ['Containers', 'Stores', 'Services']),
            mayNotImport('Stores', ['Containers', 'Components']),
            mayNotImport('Services', ['Containers', 'Components', 'Stores']),
            mayNotImport('Helpers', ['Containers', 'Components', 'Stores', 'Services']),
          ],
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*'] }] },
  },
  {
    files: ['mobile/App/Services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
];
