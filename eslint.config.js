const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory may import only those that follow it in one of these chains.
const SHARED_LAYERS = ['services', 'i18n', 'theme', 'utils', 'constants', 'types'];
const IMPORT_CHAINS = [
  ['navigation', 'screens', 'components', 'hooks', 'contexts', 'store', ...SHARED_LAYERS],
  ['device', 'widgets', ...SHARED_LAYERS],
];
const LAYERS = [...new Set(IMPORT_CHAINS.flat())];

function canImport(importer, imported) {
  return IMPORT_CHAINS.some(
    (chain) => chain.includes(importer) && chain.indexOf(imported) >= chain.indexOf(importer),
  );
}

const layerZones = LAYERS.map((importer) => ({
  target: `./src/${importer}`,
  from: LAYERS.filter((layer) => !canImport(importer, layer)).map((layer) => `./src/${layer}`),
  message: 'Imports run one way; see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'test-results', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./App.tsx', './dev'],
              from: './src/device',
              message: 'Only index.ts imports src/device.',
            },
            {
              target: ['./src', './modules', './App.tsx', './index.ts'],
              from: ['./dev', './test', './benchmark'],
              message: 'The app imports no development or test code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression > MemberExpression.callee[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String|to(Date|Time)String)$/]',
          message: 'Hermes caches the time zone, so local Date methods are stale after travel.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The root import bundles every icon font.' },
      ],
    },
  },
  {
    files: ['*.js', '{benchmark,dev,plugins,scripts,targets,test}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
