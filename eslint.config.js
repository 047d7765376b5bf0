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

// Hermes, the phone's engine, lacks these. The tests run on Node and Chromium, and would not notice.
const ITERATOR =
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])";
const NOT_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "MemberExpression[object.name='Iterator']",
  `MemberExpression${ITERATOR}[property.name=/^(map|filter|flatMap|take|drop|reduce|toArray|forEach|some|every|find)$/]`,
  // Expo's config parses ES2022, which already refuses the flag on a literal.
  ":matches(NewExpression, CallExpression)[callee.name='RegExp'][arguments.1.value=/v/]",
].map((selector) => ({ selector, message: "Hermes, the phone's engine, does not have this." }));

const RUN_BY_NODE = ['server/**', 'scripts/**', 'bench/**', 'tests/**', '**/*.cjs'];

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
  { ignores: RUN_BY_NODE, rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES] } },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        ...NOT_IN_HERMES,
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
    files: RUN_BY_NODE,
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
