const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const NODE_CODE = ['{server,scripts,e2e,bench}/**', '*.config.js'];

const TEST_CODE = ['**/*.test.*', '**/testing/**', '**/testing.js'];

/** `folder` may not import from any of `others`. */
const barred = (folder, ...others) => ({ target: `./${folder}`, from: others.map((other) => `./${other}`) });

module.exports = defineConfig([
  { ignores: ['dist*/', 'data/', 'android/', 'ios/', '.expo/'] },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { args: 'after-used', argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            barred('app', 'server'),
            barred('components', 'server', 'app'),
            barred('context', 'server', 'app'),
            barred('store', 'server', 'app', 'components', 'context'),
            barred('utils', 'server', 'app', 'components', 'context', 'store'),
            barred('domain', 'server', 'app', 'components', 'context', 'store', 'utils'),
            barred('locales', 'server', 'app', 'components', 'context', 'store', 'utils', 'domain'),
            barred('server', 'app', 'components', 'context', 'store', 'utils'),
            barred('server/features', 'server/host'),
            barred('server/platform', 'server/features', 'server/host', 'server/roster'),
            // Files in, households out: the reader knows no database.
            barred('server/roster', 'server/features', 'server/host', 'server/platform/database'),
            { ...barred('server/features/members', 'server/features/posts'), except: ['./testing.js'] },
            { ...barred('components/ui', 'components'), except: ['./ui'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,components,context,domain,locales,server,store,utils}/**/*.{js,jsx}'],
    ignores: TEST_CODE,
    rules: {
      // The rule's search for components is made anew for every file, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/(testing|e2e|bench|scripts)\\b', message: 'This is not shipped.' }],
          paths: [
            { name: 'react-native', importNames: ['Pressable'], message: 'Use components/ui/Pressable.' },
            ...Object.entries({
              'react-native': ['FlatList', 'SectionList', 'VirtualizedList', 'Switch'],
              'react-i18next': ['Trans', 'IcuTrans'],
            }).map(([name, importNames]) => ({
              name,
              importNames,
              message: 'metro.config.js leaves this out of the web app.',
            })),
          ],
        },
      ],
    },
  },
  {
    files: NODE_CODE,
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.phone.test.jsx', 'app/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
