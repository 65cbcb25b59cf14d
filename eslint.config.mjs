import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'

// Each layer may import only the layers after it.
const LAYERS = ['app', 'providers', 'components', 'hooks', 'stores', 'lib', 'domain', 'theme', 'locales', 'config']

const WHOLE_PACKAGES = ['lucide-react-native', '@expo-google-fonts/inter'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part you need: Metro bundles all of an index.',
}))

function layerRules(layer, position) {
  const above = LAYERS.slice(0, position).map(name => `@/${name}/*`)
  const patterns = [{ group: [...above, '../*'], message: 'Imports run down the layers, through @/ paths.' }]
  if (layer === 'domain') {
    patterns.push({ group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'], message: 'Rules are pure functions.' })
  }
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { paths: WHOLE_PACKAGES, patterns }] } }
}

const MISSING_ON_HERMES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map(entry => ({ ...entry, message: 'Hermes lacks this, so it would fail on a phone.' }))

export default antfu(
  {
    typescript: true,
    react: true,
    isInEditor: false,
    markdown: false,
    test: false,
    e18e: false,
    ignores: ['.expo', 'dist', 'android', 'ios', 'tests/fixtures', 'tsconfig.json'],
  },
  {
    rules: {
      'antfu/reasonable-newline': 'off',
      'complexity': ['error', 12],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'node/prefer-global/process': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'ts/no-explicit-any': 'error',
      'ts/explicit-module-boundary-types': 'error',
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS ignores this number format option.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/app/**'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'check-file/folder-naming-convention': ['error', { 'src/**/': 'KEBAB_CASE' }],
    },
  },
  { files: ['src/app/**'], rules: { 'react-refresh/only-export-components': 'off' } },
  { files: ['**/*.json'], rules: { 'max-lines': 'off' } },
  ...LAYERS.map(layerRules),
  {
    files: ['tests/**'],
    languageOptions: {
      globals: Object.fromEntries(
        ['jest', 'describe', 'it', 'expect', 'beforeAll', 'beforeEach', 'afterAll', 'afterEach'].map(name => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['scripts/**', 'bench/**'],
    languageOptions: { globals: { Bun: 'readonly' } },
    rules: { 'no-console': 'off', 'antfu/no-top-level-await': 'off' },
  },
)
