const restrictImports = (...directories) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: ['dev', 'test', 'e2e', ...directories].map(directory => ({
        group: [`../**/${directory}/*`, `./${directory}/*`],
        message: `This layer must not depend on ${directory}/.`,
      })),
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'android/',
    'build/',
    'ios/',
    'server/',
    'src/services/schema.d.ts',
  ],
  rules: {
    // `void promise` marks a promise whose failure is handled elsewhere.
    'no-void': 'off',
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['src/**', 'index.js'], rules: restrictImports() },
    {
      files: ['src/components/**', 'src/hooks/**'],
      rules: restrictImports('screens'),
    },
    {
      files: ['src/services/**', 'src/sync/**', 'src/utils/**'],
      rules: restrictImports('screens', 'components', 'hooks'),
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { es2022: true, node: true },
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
