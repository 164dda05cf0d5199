import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', 'test-results', 'packages/cuelamp-app/{ios,android}']),
    expoConfig,
    {
        files: ['**/*.{ts,tsx,mts}'],
        extends: [typescriptEslint.configs.strict],
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
        },
    },
    {
        // TypeScript and dependency-cruiser check imports, much faster than these rules.
        rules: Object.fromEntries(
            [
                'namespace',
                'named',
                'default',
                'export',
                'no-unresolved',
                'no-named-as-default',
                'no-named-as-default-member',
            ].map((rule) => [`import/${rule}`, 'off']),
        ),
    },
    {
        files: ['packages/cuelamp-app/sources/{screens,components}/**'],
        rules: {
            'no-restricted-globals': [
                'error',
                { name: 'fetch', message: 'Read and write through the hooks in sync/.' },
            ],
        },
    },
    // Fixtures without dependencies must destructure their first argument.
    { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
    { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
