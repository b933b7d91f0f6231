import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/native-test/**'];

/** Forbids the files in a folder to import the named folders or packages. */
function layer(folder, forbiddenFolders, forbiddenPackages = []) {
    const patterns = [
        {
            regex: `^(@/|(\\.\\./)+)(${forbiddenFolders.join('|')})(/|$)`,
            message: 'Imports run one way: see docs/architecture.md.',
        },
        ...forbiddenPackages.map((name) => ({
            regex: `^${name}`,
            message: 'That job belongs to another layer.',
        })),
    ];
    return {
        files: [`${folder}/**/*.{ts,tsx}`],
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
}

export default defineConfig(
    globalIgnores([
        '**/dist/',
        '**/generated/',
        '**/.expo/',
        'data/',
        'mobile-app/ios/',
        'mobile-app/android/',
        'mobile-app/targets/',
    ]),
    expo,
    typescript.configs.recommended,
    {
        settings: { react: { version: '19.2' } },
        rules: {
            'no-console': 'error',
            eqeqeq: ['error', 'smart'],
            // tsc checks imports, and knows the aliases and platform files.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "CallExpression[callee.property.name='tz'][callee.object.name!='dayjs']",
                    message:
                        'dayjs(x).tz() gives Invalid Date on Hermes. Use localDate from the rules.',
                },
            ],
        },
    },
    {
        files: ['scripts/**', 'bench/**'],
        rules: { 'no-console': 'off' },
    },
    layer('rules/src', ['api', 'mobile-app'], ['node:', 'react', 'expo']),
    layer('mobile-app/device', ['routes', 'components', 'api', 'stores']),
    layer('mobile-app/stores', ['routes', 'components', 'api']),
    layer('mobile-app/api', ['routes', 'components'], ['@react-navigation']),
    layer(
        'mobile-app/components',
        ['routes', 'api', 'stores'],
        ['@react-navigation', '@tanstack', 'axios']
    ),
    layer('api/src/controllers', ['repositories', 'db'], ['drizzle-orm']),
    layer('api/src/realtime', ['repositories', 'db'], ['drizzle-orm']),
    layer(
        'api/src/services',
        ['controllers', 'realtime'],
        ['drizzle-orm', 'fastify', 'socket.io']
    ),
    layer('api/src/repositories', ['controllers', 'realtime', 'services']),
    layer('api/src/db', ['controllers', 'realtime', 'services', 'repositories'])
);
