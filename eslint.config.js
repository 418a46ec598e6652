import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

/** Each folder, and the other folders of ours that it may import. */
const LAYERS = {
  'mobile/app': ['mobile/ui', 'mobile/state', 'mobile/theme', 'core'],
  'mobile/ui': ['mobile/state', 'mobile/theme', 'core'],
  'mobile/state': ['core'],
  'mobile/theme': [],
  core: [],
  server: ['core'],
};
const FOLDERS = [...Object.keys(LAYERS), 'tests', 'bench', 'scripts'];

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: FOLDERS.filter((folder) => folder !== layer && !allowed.includes(folder)),
  message: `${layer}/ may import ${allowed.join(', ') || 'nothing of ours'}.`,
}));

/** Rain flows one way through the radar: a part may import only those listed before it. */
const RADAR_STEPS = [
  ['grid'],
  ['readers', 'nowcast'],
  ['checks'],
  ['frames'],
  ['sources'],
  ['routes', 'commands'],
];
const inRadar = (part) => `server/radar/${part}`;

const radarZones = RADAR_STEPS.flatMap((parts, step) =>
  parts.map((part) => ({
    target: inRadar(part),
    from: RADAR_STEPS.slice(step)
      .flat()
      .filter((other) => other !== part)
      .map(inRadar),
    message: 'Imports point towards the grid: see docs/architecture.md.',
  })),
);

const barrels = ['lodash', 'phosphor-react-native', '@expo-google-fonts/figtree'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one file that you need: Metro bundles the whole package otherwise.',
}));

export default defineConfig([
  globalIgnores(['dist', '.wireit', 'mobile/{.expo,android,ios,*/generated}', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...zones, ...radarZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The compiler checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': ['error', { paths: barrels }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrels,
          patterns: [
            {
              regex: '^(node:|react|expo|@expo|@react)',
              message: 'core/ runs on the phone and on the backend alike.',
            },
          ],
        },
      ],
    },
  },
]);
