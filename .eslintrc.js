const fs = require('node:fs');
const path = require('node:path');

// A directory of src/ may import only from the layers listed after its own.
const layers = [
  ['navigation'],
  ['features'],
  ['hooks'],
  ['components'],
  ['services'],
  ['sync'],
  ['store'],
  ['db', 'api'],
  ['platform'],
  ['theme', 'i18n'],
  ['domain'],
];

const layerZones = layers.flatMap((directories, layerIndex) =>
  directories.flatMap(directory =>
    layers
      .slice(0, layerIndex)
      .flat()
      .map(higherDirectory => ({
        target: `./src/${directory}`,
        from: `./src/${higherDirectory}`,
        except: higherDirectory === 'navigation' ? ['./types.ts'] : [],
      })),
  ),
);

const featureZones = fs
  .readdirSync(path.join(__dirname, 'src/features'))
  .map(feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature must not import another feature.',
  }));

const shippedCodeZone = {
  target: ['./index.js', './src', './map/src', './console/src'],
  from: ['./dev', './testing'],
  message: 'Shipped code must not import dev/ or testing/.',
};

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:react/jsx-runtime',
    'plugin:import/typescript',
  ],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['dist/', 'server/', 'map/demo-tiles/', 'schema.d.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      {
        name: '@fortawesome/free-solid-svg-icons',
        message:
          'Import each icon from its own path: Metro does not tree-shake.',
      },
      {
        name: 'date-fns',
        message:
          'Import each function from its own path: Metro does not tree-shake.',
      },
    ],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'import/no-restricted-paths': [
      'error',
      { zones: [...layerZones, ...featureZones, shippedCodeZone] },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: ['react', 'react-native', 'axios'], patterns: ['node:*'] },
        ],
      },
    },
    {
      // These targets render DOM elements, not React Native views.
      files: ['console/**', 'dev/**', 'map/**'],
      env: { browser: true },
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    {
      files: ['**/__tests__/**', '*.stories.tsx', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
