import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', '**/native-test/**'];

/** Each may import only those after it. */
const APP_LAYERS = [
    'screenData',
    'account',
    'timer',
    'api',
    'stores',
    'device',
];

/** Forbids the files in a folder to import the named folders or packages. */
function layer(
    folder,
    forbiddenFolders,
    forbiddenPackages = [],
    typesFrom = []
) {
    const patterns = [
        ...forbiddenFolders.map((name) => ({
            regex: `^(@/|(\\.\\./)+)${name}(/|$)`,
            allowTypeImports: typesFrom.includes(name),
            message: 'Imports run one way: see docs/architecture.md.',
        })),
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
                        'JSXOpeningElement[name.name=/^(Pressable|Touchable)/]',
                    message: 'Use Tap or BareTap, which stop a second tap.',
                },
                {
                    selector:
                        'CallExpression[callee.property.name=/^(tz|formatToParts)$/]',
                    message:
                        'This is wrong on Hermes. Use localDate and instantAt from the rules.',
                },
            ],
        },
    },
    {
        files: ['scripts/**', 'bench/**'],
        rules: { 'no-console': 'off' },
    },
    layer('rules/src', ['api', 'mobile-app'], ['node:', 'react', 'expo']),
    ...APP_LAYERS.map((folder, index) =>
        layer(
            `mobile-app/${folder}`,
            [
                'routes',
                'components',
                ...APP_LAYERS.slice(0, index),
                ...(folder === 'device' ? ['hooks'] : []),
            ],
            ['@react-navigation'],
            // A screen's hook is typed by that screen's props.
            folder === 'screenData' ? ['components'] : []
        )
    ),
    layer(
        'mobile-app/components',
        ['routes', ...APP_LAYERS.filter((folder) => folder !== 'device')],
        ['@react-navigation', '@tanstack', 'axios']
    ),
    {
        files: ['mobile-app/screenData/**'],
        rules: {
            'no-restricted-properties': [
                'error',
                {
                    property: 'client',
                    message:
                        'Calls belong beside their queries, in api/resources.',
                },
            ],
        },
    },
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
