import { setImmediate as settle } from 'node:timers/promises';

const mockDisk = new Set();

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, Share: { share: () => new Promise(() => undefined) } }));
jest.mock('react-native-blob-util', () => ({
    fs: {
        dirs: { CacheDir: '/cache' },
        writeFile: async path => mockDisk.add(path),
        unlink: async path => mockDisk.forEach(file => `${file}/`.startsWith(`${path}/`) && mockDisk.delete(file)),
    },
}));

const launch = () => {
    jest.resetModules();
    return require('../../../src/services/device/files').files;
};

test('an export that was on offer when the app was killed is gone at the next launch', async () => {
    launch().saveJson('ebbline-2026-01-01.json', '{}');
    await settle();
    expect(mockDisk.size).toBe(1);
    launch();
    await settle();
    expect(mockDisk.size).toBe(0);
});
