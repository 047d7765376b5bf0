import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const COMMON = './components/common';

// What each folder may import besides itself. docs/architecture.md draws the same arrows.
const MAY_IMPORT = {
  rules: [],
  db: ['rules'],
  api: ['rules'],
  services: ['db', 'api', 'rules'],
  store: ['hooks', 'services', 'db', 'rules'],
  hooks: ['store', 'services', 'db', 'rules'],
  styles: ['rules'],
  components: ['hooks', 'store', 'styles', 'rules'],
  screens: ['navigation', 'components', 'hooks', 'store', 'services', 'styles', 'rules'],
  navigation: ['screens', 'components', 'hooks', 'store', 'services', 'styles', 'rules'],
  server: ['rules'],
};

const LAYERS = Object.keys(MAY_IMPORT);
const zones = LAYERS.map((layer) => ({
  target: `./${layer}`,
  from: LAYERS.filter((other) => other !== layer && !MAY_IMPORT[layer].includes(other)).map(
    (other) => `./${other}`,
  ),
}));

// Inside rules/, a folder may import only those before it.
const RULE_FOLDERS = ['text', 'pricing', 'job', 'document', 'records', 'form'];
const ruleZones = RULE_FOLDERS.slice(0, -1).map((folder, index) => ({
  target: `./rules/${folder}`,
  from: RULE_FOLDERS.slice(index + 1).map((later) => `./rules/${later}`),
}));

export default defineConfig([
  { ignores: ['build/', 'data/', '.expo/'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, ...ruleZones, { target: COMMON, from: ['./hooks', './store'] }] },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['components/common/PressTarget.js', 'rules/**', 'tests/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity', 'TouchableHighlight', 'Switch', 'Button'],
          message:
            'Build every control on PressTarget, which ignores the second half of a double tap.',
        },
      ],
    },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        ...[
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "CallExpression[callee.name='dayjs'][arguments.length=0]",
          "MemberExpression[object.name='Date'][property.name='now']",
        ].map((selector) => ({
          selector,
          message: 'Rules have no clock: take the time as an argument.',
        })),
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'tests/**', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
