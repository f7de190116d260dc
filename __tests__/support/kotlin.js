import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import which from 'which';
import { fromRoot } from '../../scripts/paths';

export const APP_SOURCES = fromRoot('android/app/src/main/java/app/ebbline');
export const TEST_SOURCES = fromRoot('__tests__/native/kotlin');

const GSON = process.env.GSON_JAR ?? '/usr/share/java/gson.jar';
const CACHE = fromRoot('node_modules/.cache/kotlin');
// The Kotlin that Gradle uses, and no Java library newer than Android 10 has.
const COMPILER_FLAGS = ['-language-version', '2.1', '-api-version', '2.1', '-Xjdk-release=1.8', '-Werror'];

const missing = what => Object.assign(new Error(`${what} See "Tests" in docs/android.md.`), { stack: '' });

export const tool = name => {
    const found = which.sync(name, { nothrow: true });
    if (!found) {
        throw missing(`${name} is not on PATH.`);
    }
    return found;
};

export const kotlinFiles = folder =>
    readdirSync(folder, { recursive: true })
        .filter(file => file.endsWith('.kt'))
        .sort()
        .map(file => path.join(folder, file));

const compiledJar = () => {
    const kotlinc = tool('kotlinc');
    if (!existsSync(GSON)) {
        throw missing(`Gson is not at ${GSON}: install it, or set GSON_JAR.`);
    }
    const sources = [...kotlinFiles(path.join(APP_SOURCES, 'core')), ...kotlinFiles(TEST_SOURCES)];
    const hash = createHash('sha256').update([kotlinc, ...COMPILER_FLAGS, ...sources].join());
    [GSON, ...sources].forEach(file => hash.update(readFileSync(file)));
    const jar = path.join(CACHE, `${hash.digest('hex')}.jar`);
    if (!existsSync(jar)) {
        rmSync(CACHE, { recursive: true, force: true });
        mkdirSync(CACHE, { recursive: true });
        const unfinished = path.join(CACHE, 'unfinished.jar');
        const args = [...COMPILER_FLAGS, '-cp', GSON, '-include-runtime', '-d', unfinished, ...sources];
        const { status, stderr } = spawnSync(kotlinc, args, { encoding: 'utf8' });
        if (status !== 0) {
            throw new Error(stderr);
        }
        renameSync(unfinished, jar);
    }
    return jar;
};

/** The Kotlin that needs no SDK, on the compiled list in `listFolder`. Main.kt names the commands. */
export const openKotlin = listFolder => {
    const classPath = [compiledJar(), GSON].join(path.delimiter);
    const java = tool('java');
    const args = [`-DblockList=${listFolder}`, '-Dstdout.encoding=UTF-8', '-cp', classPath, 'app.ebbline.test.MainKt'];
    const cwd = fromRoot();
    return {
        ask: (command, inputs) =>
            JSON.parse(
                execFileSync(java, [...args, command], {
                    cwd,
                    input: JSON.stringify(inputs),
                    maxBuffer: Infinity,
                    timeout: 180_000,
                }),
            ),
        start: (...command) => spawn(java, [...args, ...command], { cwd, stdio: ['pipe', 'pipe', 'inherit'] }),
    };
};
