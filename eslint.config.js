const reactNative = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const globals = require('globals');

const sourceFolders = names => names.map(name => `./${name}`);
const limitTo = (target, allowed) => ({ target, from: './src', except: sourceFolders(allowed) });

const shipped = ['./index.js', './App.tsx', './src', './extension', './functions'];

const zones = [
    { target: shipped, from: ['./dev', './__tests__', './scripts'] },
    { target: ['./index.js', './App.tsx', './src'], from: ['./extension', './functions'] },
    { target: './extension', from: './functions' },
    { target: './functions', from: './extension' },
    limitTo('./src/core', ['core']),
    limitTo('./functions', ['core']),
    limitTo('./src/store', ['store', 'core', 'types', 'constants']),
    limitTo('./src/services', ['services', 'core', 'types', 'constants']),
    limitTo('./src/components', ['components', 'core', 'types', 'constants', 'utils', 'theme', 'assets', 'context']),
    {
        target: ['./App.tsx', './src/screens', './src/hooks', './src/navigation', './src/context', './src/utils'],
        from: './src/services',
        message: 'Services arrive as interfaces, handed in by an entry point.',
    },
];

const pureCore = 'Core is pure: the platform, time and chance are arguments.';

module.exports = [
    { ignores: ['dist', 'android', 'ios', 'vendor', 'coverage', 'blocklist/compiled', 'blocklist/public'] },
    ...reactNative,
    {
        plugins: { 'import-x': importX },
        settings: {
            'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
        },
        rules: {
            'no-console': 'error',
            'no-void': ['error', { allowAsStatement: true }],
            'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand stand-ins in from dev/.' }],
            'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones }],
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-import-type-side-effects': 'error',
        },
    },
    {
        files: ['src/core/**'],
        rules: {
            // Hashes and checksums live here.
            'no-bitwise': 'off',
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^(@?react|@shopify|expo|firebase|node:|uuid)', message: pureCore }] },
            ],
            'no-restricted-globals': [
                'error',
                ...['__DEV__', 'window', 'document', 'chrome', 'process', 'fetch', 'crypto', 'performance'],
                ...['setTimeout', 'setInterval'],
            ],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now', message: pureCore },
                { object: 'Math', property: 'random', message: pureCore },
            ],
        },
    },
    {
        files: ['src/components/player/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    paths: ['@shopify/restyle', '../../theme', '../Box', '../Button', '../Text'].map(name => ({
                        name,
                        message: "Initializing Restyle delays the player's first render. Use theme/tokens.",
                    })),
                },
            ],
        },
    },
    { files: ['__tests__/**'], languageOptions: { globals: { ...globals.browser, ...globals.node, chrome: false } } },
    { files: ['scripts/**', '__tests__/**'], rules: { 'no-console': 'off', 'no-bitwise': 'off' } },
];
