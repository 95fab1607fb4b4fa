import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig({ ignores: ['**/dist/'] }, js.configs.recommended, typescript.configs.strict, {
  files: ['{src,dev,scripts,benchmark}/**/*.ts'],
  extends: [typescript.configs.recommendedTypeChecked, importPlugin.flatConfigs.typescript],
  languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    eqeqeq: 'error',
    '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './test', './benchmark'] },
          {
            target: ['./src/context', './src/db', './src/http', './src/providers', './src/realtime'],
            from: './src/modules',
          },
        ],
      },
    ],
  },
});
