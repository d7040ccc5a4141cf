const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import only the directories after it.
const LAYERS = [
  'app',
  'screens',
  'modals',
  'components',
  'hooks',
  'store',
  'services',
  'utils',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'benchmarks', 'scripts'];

const ENTRY_POINT_PACKAGES = {
  group: ['react-native-tcp-socket', 'react-native-udp', 'expo-secure-store'],
  message: 'Import it in index.js and pass it to registerApp.',
};
const NODE_MODULES = {
  group: ['node:*'],
  message: 'Node modules do not exist in Hermes.',
};
const FRAMEWORK_PACKAGES = {
  regex: '^(@?react|@?expo|@gorhom|zustand)',
  message: 'services/ and utils/ receive platform modules as parameters.',
};

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', '**/.expo/']},
  ...expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, index) => ({
              target: layer,
              from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
            })),
            {target: ['index.js', 'App.js'], from: TOOLING_DIRECTORIES},
            {target: 'assets', from: [...LAYERS, ...TOOLING_DIRECTORIES]},
          ],
        },
      ],
    },
  },
  {
    files: ['App.js', ...LAYERS.map(layer => `${layer}/**`)],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer'],
      'no-restricted-imports': [
        'error',
        {patterns: [ENTRY_POINT_PACKAGES, NODE_MODULES]},
      ],
    },
  },
  {
    files: ['services/**', 'utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [FRAMEWORK_PACKAGES, NODE_MODULES]},
      ],
    },
  },
  {
    files: ['*.config.js', ...TOOLING_DIRECTORIES.map(name => `${name}/**`)],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
