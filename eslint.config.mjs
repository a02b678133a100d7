import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const deviceLibraries = {
  group: [
    'expo',
    'expo-*',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-three/fiber/native',
    'react-native-blob-util',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-pdf',
    'react-native-share',
    'react-native-vision-camera',
    'react-native-zip-archive',
  ],
  message: 'Import device libraries only in a native/ directory; use a service or a native view.',
};

const stateInternals = {
  group: ['**/state/database/**', '**/state/files/**'],
  allowTypeImports: true,
  message: 'Components reach stored data through state/hooks.',
};

const bundleSizeRestrictions = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2,200 modules.',
  },
  {
    name: 'three',
    allowTypeImports: true,
    message: "A value import bundles a second copy of three; use fiber's JSX elements.",
  },
];

const missingInHermes = [
  { property: 'toSorted', replacement: '[...items].sort()' },
  { property: 'formatToParts', replacement: 'format()' },
  { object: 'Object', property: 'groupBy', replacement: 'utils/collections/groupBy' },
  { object: 'Map', property: 'groupBy', replacement: 'utils/collections/groupBy' },
  { object: 'Array', property: 'fromAsync', replacement: 'Promise.all()' },
  { object: 'Uint8Array', property: 'fromBase64', replacement: 'atob()' },
  { object: 'RegExp', property: 'escape', replacement: 'string methods' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, replacement: 'utils/format' })),
].map(({ replacement, ...target }) => ({
  ...target,
  message: `Hermes lacks it; use ${replacement}.`,
}));

const syntaxMissingInHermes = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|reduce|flatMap|forEach|some|every|find|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])',
    message: 'Hermes lacks iterator methods; spread the iterator into an array first.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation)$/], Literal[value="narrowSymbol"]',
    message: 'Hermes lacks this Intl.NumberFormat option on iOS.',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', '.expo', 'test-results']),
  typescriptEslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', '__tests__/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './__tests__'] },
            { target: './src/utils', from: ['./src/state', './src/components'] },
            { target: './src/state', from: './src/components' },
            {
              target: ['./src/*/!(native)/**', './src/*/*.{ts,tsx}'],
              from: ['./src/state/native', './src/components/native'],
              message: 'Only index.js imports the native/ directories.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'crypto', 'fetch'],
      'no-restricted-imports': [
        'error',
        { paths: bundleSizeRestrictions, patterns: [deviceLibraries, stateInternals] },
      ],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...syntaxMissingInHermes],
    },
  },
  {
    files: ['src/*/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: bundleSizeRestrictions }] },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: bundleSizeRestrictions,
          patterns: [
            deviceLibraries,
            { group: ['react', 'react-*', '@react-*/*'], message: 'utils holds pure logic.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingInHermes,
        { object: 'Math', property: 'random', message: 'Take ids as parameters.' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
);
