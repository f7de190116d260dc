import { setImmediate as settle } from 'node:timers/promises';

const mockDisk = new Set();
let mockPickedBytes;

jest.mock('@react-native-documents/picker', () => ({
    isErrorWithCode: () => false,
    pick: async () => [{ uri: 'file:///inbox/list.txt', size: mockPickedBytes.length }],
    keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache/import' }],
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, Share: { share: () => new Promise(() => undefined) } }));
jest.mock('react-native-blob-util', () => ({
    fs: {
        dirs: { CacheDir: '/cache' },
        writeFile: async path => mockDisk.add(path),
        stat: async () => ({ size: mockPickedBytes.length }),
        // As in the library's iOS source, invalid UTF-8 resolves to undefined.
        readFile: async () => (require('node:buffer').isUtf8(mockPickedBytes) ? String(mockPickedBytes) : undefined),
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

test('a picked UTF-8 file is read unchanged', async () => {
    const text = '# café 🌊\nadult.example';
    mockPickedBytes = Buffer.from(text, 'utf8');

    expect(await launch().pickText(1024)).toEqual({ outcome: 'read', text });
});

test('a picked file that iOS cannot decode as UTF-8 is rejected', async () => {
    mockPickedBytes = Buffer.from('# café\nadult.example', 'latin1');

    await expect(launch().pickText(1024)).rejects.toThrow('not valid UTF-8');
});
