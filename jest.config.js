// Tests run on Node and drive real browsers and emulators, so they need none of the phone's Babel preset.
const babel = {
    configFile: false,
    presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

const project = name => ({
    displayName: name,
    testEnvironment: 'node',
    roots: ['<rootDir>/__tests__'],
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.[jt]s`],
    transform: { '\\.[jt]s$': ['babel-jest', babel] },
    transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
});

module.exports = {
    testTimeout: 90_000,
    projects: ['unit', 'server', 'app', 'extension', 'native', 'bundles'].map(project),
};
