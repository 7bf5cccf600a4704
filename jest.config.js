const expoPreset = require('jest-expo/jest-preset');

// These publish ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    '@?firebase',
    '@exodus',
    '@formatjs',
    'gifted-charts-core',
    'lucide-react-native',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [, expoBabelOptions] = expoPreset.transform[SCRIPT_PATTERN];

// Metro handles import() itself, and Jest does not.
const appTransform = [
    'babel-jest',
    { ...expoBabelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

const commonOptions = { modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/dev/dist/'] };

const nodeOptions = {
    ...commonOptions,
    testEnvironment: 'node',
    transform: {
        '\\.m?js$': [
            'babel-jest',
            { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
    },
};

const emulatorOptions = {
    ...nodeOptions,
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupEmulatorProject.js'],
};

module.exports = {
    maxWorkers: 2,
    testTimeout: 120_000,
    projects: [
        {
            ...commonOptions,
            displayName: 'app',
            preset: 'jest-expo',
            testMatch: ['<rootDir>/src/**/__tests__/*.test.js', '<rootDir>/test/screens/*.test.js'],
            transform: { [SCRIPT_PATTERN]: appTransform, '\\.mjs$': appTransform },
            transformIgnorePatterns: [
                `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
                '/node_modules/@react-native/babel-preset/',
            ],
            setupFilesAfterEnv: ['<rootDir>/test/jest/setupNativeModules.js'],
        },
        {
            ...nodeOptions,
            displayName: 'domain',
            testMatch: ['<rootDir>/{functions/src,dev}/**/__tests__/*.test.js'],
        },
        { ...emulatorOptions, displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.js'] },
        {
            ...emulatorOptions,
            displayName: 'functions',
            testMatch: ['<rootDir>/test/functions/**/*.test.js'],
        },
    ],
};
