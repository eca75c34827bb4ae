const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

/** Each layer, and the other layers that it may import. */
const LAYERS = {
  libs: [],
  services: ['libs'],
  theme: [],
  providers: ['libs', 'services', 'theme'],
  components: ['libs', 'theme', 'providers'],
  app: ['libs', 'theme', 'providers', 'components'],
};
const NEVER_SHIPPED = ['test', 'dev', 'bench', 'scripts'];
const SOURCE = Object.keys(LAYERS).map((layer) => `${layer}/**/*.{ts,tsx}`);

const HEAVY_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3: Metro would bundle every locale of the root entry.' },
  { name: '@expo/vector-icons', message: 'Use <Icon>: the root entry bundles every icon font.' },
];
const NOT_IN_HERMES = 'Hermes lacks this: it passes in Node and Chromium and crashes on a phone.';

function importsOf(files, allowed, patterns = []) {
  const barred = [...Object.keys(LAYERS), ...NEVER_SHIPPED].filter((f) => !allowed.includes(f));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: HEAVY_IMPORTS,
          patterns: [
            { group: barred.map((f) => `@/${f}/*`), message: 'See docs/architecture.md.' },
            { group: ['../*'], message: 'Use the @/ alias outside the folder.' },
            ...patterns,
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', '**/.expo/'] },
  expo,
  {
    // TypeScript checks these, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'playwright.config.ts'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: SOURCE,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'getRandomValues', message: NOT_IN_HERMES },
        { property: 'formatToParts', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'PluralRules', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportDeclaration[source.value="nanoid"]', message: NOT_IN_HERMES },
      ],
    },
  },
  ...Object.entries(LAYERS).map(([layer, uses]) => importsOf([`${layer}/**`], [layer, ...uses])),
  importsOf(['libs/**'], ['libs'], [{ regex: '^@?(react|expo)', message: 'libs/ is pure.' }]),
  importsOf(['app/*.{ts,tsx}'], ['app', 'services', ...LAYERS.app]),
]);
