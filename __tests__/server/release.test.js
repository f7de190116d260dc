import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_PROJECT } from '../../dev/emulators';
import projectLock from '../../package-lock.json';
import { buildRelease } from '../../scripts/functions/release';
import { fromRoot } from '../../scripts/paths';
import { CALLS } from '../../src/core/sync/protocol';

const folder = mkdtempSync(path.join(tmpdir(), 'ebbline-functions-'));
const read = file => readFileSync(path.join(folder, file), 'utf8');

beforeAll(() => buildRelease(folder));
afterAll(() => rmSync(folder, { recursive: true }));

test('the release bundle loads, exports every call, and gives the secrets to those that ask a store', () => {
    const script = 'JSON.stringify(Object.entries(require(".")).map(([name, call]) => [name, call.__endpoint]))';
    const env = {
        NODE_PATH: fromRoot('node_modules'),
        FIREBASE_CONFIG: JSON.stringify({ projectId: DEMO_PROJECT }),
        GCLOUD_PROJECT: DEMO_PROJECT,
        METADATA_SERVER_DETECTION: 'none',
    };
    const endpoints = Object.fromEntries(
        JSON.parse(execFileSync(process.execPath, ['-p', script], { cwd: folder, env })),
    );

    expect(Object.keys(endpoints)).toEqual([...Object.keys(CALLS), 'eraseDeletedUser']);
    for (const name of [
        'verifyPurchase',
        'pullChanges',
        'pushChanges',
        'exportData',
        'createLinkCode',
        'sendHeartbeat',
    ]) {
        expect(endpoints[name].secretEnvironmentVariables).toEqual([
            { key: 'APP_STORE_CREDENTIALS' },
            { key: 'PLAY_CREDENTIALS' },
        ]);
    }
});

test('it has the real verifiers and nothing from dev/', () => {
    const sources = read('index.js').match(/^\/\/ \S+\.ts$/gm);
    expect(sources).toEqual(expect.arrayContaining(['// functions/stores/apple.ts', '// functions/stores/google.ts']));
    expect(sources.filter(source => !/^\/\/ (functions|src\/core)\//.test(source))).toEqual([]);
});

test("its lockfile holds the project's versions of the server's packages, and none of the app's", () => {
    const { packages } = JSON.parse(read('package-lock.json'));
    expect(packages[''].dependencies).toEqual(JSON.parse(read('package.json')).dependencies);
    for (const name of ['firebase-admin', 'firebase-functions', '@google-cloud/firestore']) {
        expect(packages[`node_modules/${name}`].version).toBe(projectLock.packages[`node_modules/${name}`].version);
    }
    expect(packages['node_modules/react-native']).toBeUndefined();
});
