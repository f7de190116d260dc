import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { TEST_LOGIN } from '../../dev/testLogin';
import { fromRoot } from '../../scripts/paths';
import { MINUTE } from '../../src/core/days/units';

const run = promisify(execFile);
const scratch = mkdtempSync(path.join(tmpdir(), 'ebbline-metro-'));
const hermesFolder = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const hermesc = fromRoot('node_modules/hermes-compiler/hermesc', hermesFolder, 'hermesc');

jest.setTimeout(15 * MINUTE);
afterAll(() => rmSync(scratch, { recursive: true }));

const bundle = async (platform, entry) => {
    const folder = mkdtempSync(path.join(scratch, platform));
    const file = path.join(folder, 'main.jsbundle');
    const options = {
        platform,
        dev: 'false',
        'entry-file': entry,
        'bundle-output': file,
        'sourcemap-output': `${file}.map`,
        'assets-dest': folder,
    };
    const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
    await run(process.execPath, [fromRoot('node_modules/react-native/cli.js'), 'bundle', ...flags], {
        cwd: fromRoot(),
    });
    const sources = JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources.map(source =>
        path.relative(fromRoot(), source),
    );
    return { folder, file, sources };
};

test.each(['ios', 'android'])(
    'the %s release bundle compiles for Hermes, with its media and nothing from dev/',
    async platform => {
        const { folder, file, sources } = await bundle(platform, 'index.js');
        expect(sources).toContain('App.tsx');
        expect(
            sources.filter(source => /^(dev|__tests__|scripts|extension|functions)\b|react-native-web\b/.test(source)),
        ).toEqual([]);
        expect(readFileSync(file, 'utf8').includes(TEST_LOGIN.email)).toBe(false);

        const mediaIn = where => readdirSync(where, { recursive: true }).filter(name => /\.(webp|mp3|mp4)$/.test(name));
        expect(mediaIn(folder)).toHaveLength(mediaIn(fromRoot('src/assets')).length);

        await run(hermesc, ['-emit-binary', '-w', '-out', `${file}.hbc`, file]);
        expect(statSync(`${file}.hbc`).size).toBeGreaterThan(0);
    },
);

test("the debug builds' entry bundles too", async () => {
    const { sources } = await bundle('android', 'dev/phone/index.js');
    expect(sources).toEqual(expect.arrayContaining(['App.tsx', path.normalize('dev/emulators.ts')]));
});
