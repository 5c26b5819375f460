const reactNative = require('@react-native/eslint-config/flat');

/** Each layer of src/ may import only the ones after it. */
const LAYERS = [
  'navigators',
  'screens',
  'components',
  'hooks',
  'runtime',
  'notifications',
  'stores',
  'sync',
  'api',
];
const TESTS = ['**/*.test.*', '__tests__/**'];

const LARGE_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'firebase/firestore', message: 'Use firebase/firestore/lite.' },
];

function forbidImports(files, folders, packages = []) {
  const message = 'Imports run one way: see docs/architecture.md.';
  const patterns = [
    `^[./]+/(${folders.join('|')})(/|$)`,
    ...packages.map(name => `^${name}`),
  ].map(regex => ({ regex, message, caseSensitive: true }));

  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { paths: LARGE_IMPORTS, patterns }],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'functions/lib', '.expo'] },
  ...reactNative,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  forbidImports(['index.js', 'src/**', 'scripts/**'], ['dev']),
  forbidImports(['App.tsx'], ['dev', 'src/device']),
  forbidImports(['functions/src/**'], ['dev', 'src']),
  forbidImports(
    ['domain/**'],
    ['dev', 'src', 'functions'],
    ['react', 'firebase', 'expo', 'zustand', 'node:'],
  ),
  ...LAYERS.map((layer, index) =>
    forbidImports(
      [`src/${layer}/**`],
      ['dev', 'device', 'App', ...LAYERS.slice(0, index)],
    ),
  ),
];
