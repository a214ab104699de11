const nativeLibraries = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sentry/*',
  'react-native-bootsplash',
  'react-native-camera-kit',
  'react-native-config',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const lucideRoot = {
  name: 'lucide-react-native',
  message: 'Import from lucide-react-native/icons/<name>: Metro does not tree-shake the root.',
};
const flashListImport = {
  name: '@shopify/flash-list',
  importNames: ['FlashList', 'AnimatedFlashList'],
  message: 'Use RecyclingList: FlashList throws on a layout event for a removed row.',
};
const devImports = { group: ['**/dev/**'], message: 'The shipped app must not import dev/.' };
const nativeImports = {
  group: [...nativeLibraries, '**/services/native/**', './native/**'],
  message: 'Use DeviceServices. Only src/services/native/ imports native libraries.',
};

const colorLiteral = {
  selector:
    'Literal[value=/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*)$/], Property > Literal[value=/^(white|black)$/]',
  message: 'Define colors in src/styles/.',
};
const untranslatedAttribute = {
  selector:
    'JSXAttribute[name.name=/^(label|title|subtitle|message|description|placeholder|hint|aria-label|accessibility(Label|Hint))$/] > Literal',
  message: 'Pass text that users see through i18next.',
};

const testFiles = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next'],
  ignorePatterns: ['generated/', '/build/', '/coverage/', '/server/', '/test-results/', '/vendor/'],
  rules: {
    'react-native/no-inline-styles': 'error',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['dev/**', 'e2e/**', 'scripts/**'], env: { browser: true, jest: true, node: true } },
    {
      files: ['src/**'],
      excludedFiles: testFiles,
      rules: {
        'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
        'no-restricted-imports': [
          'error',
          { paths: [lucideRoot, flashListImport], patterns: [devImports, nativeImports] },
        ],
        'no-restricted-syntax': ['error', colorLiteral, untranslatedAttribute],
      },
    },
    {
      files: ['index.js', 'src/services/native/**'],
      excludedFiles: testFiles,
      rules: {
        'no-restricted-imports': ['error', { paths: [lucideRoot], patterns: [devImports] }],
      },
    },
    { files: ['src/styles/**'], rules: { 'no-restricted-syntax': 'off' } },
  ],
};
