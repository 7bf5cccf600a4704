const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['context'],
    ['services'],
    ['storage'],
    ['config', 'theme', 'i18n', 'data', 'utils'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: directories.map(toSourcePath),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map(toSourcePath),
    message: 'Imports point down the layers in docs/architecture.md.',
}));

const SHIPPED_PATHS = ['./src', './functions', './App.js', './index.js'];
const APP_FILES = ['App.js', 'index.js', 'src/**/*.js'];
const UNIT_TEST_FILES = '**/__tests__/**';

const ICON_ROOT_IMPORT = {
    name: 'lucide-react-native',
    message: 'Import icons one by one: the root adds 2 MB.',
};
const SERVICE_ONLY_IMPORTS = {
    group: [
        'firebase/*',
        'expo-*',
        '!expo-font',
        '!expo-status-bar',
        '@react-native-async-storage/*',
        '@react-native-community/netinfo',
    ],
    message: 'Only src/services imports Firebase or a device API.',
};

const PHYSICAL_SIDE_STYLE = {
    selector: 'Property[key.name=/^(left|right|(margin|padding|border)\\w*(Left|Right)\\w*)$/]',
    message: 'Use start and end, so that the layout mirrors for Arabic.',
};
const DOM_ELEMENT = {
    selector: 'JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]',
    message: 'DOM elements belong in a .web.js file.',
};

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'dev/.data/', 'dev/public/', '**/*.generated.js']),
    expoConfig,
    {
        rules: {
            eqeqeq: 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'max-lines': ['error', 300],
            // These parse every imported package, which is slow. The bundler and the tests catch the same faults.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
        settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    },
    {
        files: [...APP_FILES, 'functions/**/*.js'],
        ignores: [UNIT_TEST_FILES],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: SHIPPED_PATHS, from: ['./dev', './test'] },
                        { target: './functions', from: './src' },
                        {
                            target: ['./src', './functions/src/domain'],
                            from: './functions/src',
                            except: ['./domain'],
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['test/**/*.js'],
        rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: './test', from: './dev' }] }] },
    },
    {
        files: APP_FILES,
        rules: {
            'no-restricted-imports': ['error', { paths: [ICON_ROOT_IMPORT] }],
            'no-restricted-syntax': ['error', PHYSICAL_SIDE_STYLE],
        },
    },
    {
        files: APP_FILES,
        ignores: ['src/services/**', UNIT_TEST_FILES],
        rules: {
            'no-restricted-imports': [
                'error',
                { paths: [ICON_ROOT_IMPORT], patterns: [SERVICE_ONLY_IMPORTS] },
            ],
            'react/jsx-no-literals': 'error',
        },
    },
    {
        files: APP_FILES,
        ignores: ['**/*.web.js'],
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'location'],
            'no-restricted-syntax': ['error', PHYSICAL_SIDE_STYLE, DOM_ELEMENT],
        },
    },
    {
        files: ['*.config.js', 'scripts/**', 'dev/**', 'functions/**', 'test/**', UNIT_TEST_FILES],
        languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    },
    {
        files: [UNIT_TEST_FILES, 'test/{rules,functions,screens,jest}/**'],
        languageOptions: { globals: globals.jest },
    },
]);
