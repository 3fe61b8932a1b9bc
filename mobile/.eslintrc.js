// Lowest layer first. A layer imports only from itself and the layers before it.
const LAYERS = [
  ['types', 'theme'],
  ['domain', 'platform'],
  ['database', 'api'],
  ['sync', 'notifications'],
  ['store'],
  ['components', 'hooks'],
  ['screens', 'navigation'],
];

// These also run in background tasks, where React renders nothing.
const HEADLESS_DIRECTORIES = [
  'types',
  'domain',
  'database',
  'api',
  'sync',
  'notifications',
  'store',
];

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-background-fetch',
  'react-native-contacts',
  'react-native-device-info',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-modal-datetime-picker',
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(index + 1).flat()),
  message: 'A lower layer reaches a higher one only through a callback.',
}));

const isolationZones = [
  {
    target: './src',
    from: ['./dev', './test'],
    message: 'The release bundle holds no development code.',
  },
  {
    target: toSourcePaths(LAYERS.flat()),
    from: './src/App.tsx',
    message: 'Only an entry point imports App.',
  },
  {
    target: [
      './src/!(platform)/**',
      './src/platform/*.ts',
      './src/*.{ts,tsx}',
      './dev/**',
    ],
    from: './src/platform/native',
    message: 'Only index.js imports a native adapter: use PlatformServices.',
  },
  {
    target: toSourcePaths([...HEADLESS_DIRECTORIES, 'createAppServices.ts']),
    from: './src/theme',
    message: 'The theme needs React Native.',
  },
];

const lucideRootImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Import lucide-react-native/icons/<name>: the root bundles every icon.',
};

const nativeOnlyImports = {
  group: NATIVE_ONLY_LIBRARIES,
  message: 'Only src/platform/native may import a native-only library.',
};

const reactImports = {
  group: ['react', 'react-native', 'react-native-*', 'react-redux'],
  message: 'This layer also runs without React, in background tasks.',
};

const restrictImports = patterns => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { paths: [lucideRootImport], patterns },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'src/types/generated/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
      env: { node: true },
    },
    {
      files: ['{src,dev}/**/*.{ts,tsx}'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...layerZones, ...isolationZones] },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        ...restrictImports([nativeOnlyImports]),
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          ...[
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'DisplayNames',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          })),
          {
            property: 'formatToParts',
            message: 'Hermes does not implement it on iOS.',
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'The app has no web branch: pass a stand-in from dev/.',
          },
        ],
      },
    },
    {
      files: [`src/{${HEADLESS_DIRECTORIES}}/**`, 'src/createAppServices.ts'],
      excludedFiles: ['src/store/hooks.ts'],
      rules: restrictImports([nativeOnlyImports, reactImports]),
    },
    {
      files: ['src/platform/native/**'],
      rules: restrictImports([]),
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect', 'expect*'] },
        ],
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
        'jest/no-commented-out-tests': 'error',
      },
    },
  ],
};
