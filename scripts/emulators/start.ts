import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { DEMO_PROJECT, EMULATOR_HOSTS, emulatorSettings } from '../../dev/emulators';
import config from '../../firebase.json';
import { MINUTE, SECOND } from '../../src/core/days/units';
import { bundleFunctions, writeIfChanged } from '../functions/bundle';
import { fromRoot } from '../paths';

interface Emulators {
    /** Leaves alone a set that was already running. */
    stop(): Promise<void>;
}

// The CLI writes its logs where it runs, so it gets a project folder of its own, with the dev functions in it.
const FOLDER = fromRoot('dist/emulators');
const LOG = path.join(FOLDER, 'emulators.log');

const prepareFolder = async () => {
    await bundleFunctions('dev/functions/index.ts', path.join(FOLDER, 'functions'));
    const { rules } = config.firestore;
    const devConfig = { emulators: config.emulators, firestore: { rules }, functions: { source: 'functions' } };
    writeIfChanged(path.join(FOLDER, rules), readFileSync(fromRoot(rules), 'utf8'));
    writeIfChanged(path.join(FOLDER, 'firebase.json'), JSON.stringify(devConfig));
};

const answers = (url: string, method = 'GET') =>
    fetch(url, { method, signal: AbortSignal.timeout(MINUTE) }).then(
        response => response.ok,
        () => false,
    );

const areRunning = async () =>
    (await answers(`http://${EMULATOR_HOSTS.auth}`)) &&
    (await answers(`http://${EMULATOR_HOSTS.firestore}`)) &&
    (await answers(`${emulatorSettings.functionsUrl}/pullChanges`, 'OPTIONS'));

const findCli = (): string => {
    const cli = which.sync('firebase', { nothrow: true });
    if (!cli) {
        throw new Error('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools');
    }
    // macOS has a `java` that only says that Java is missing, so finding one is not enough.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new Error('Java is not on PATH. The Firestore emulator needs a JDK.');
    }
    return cli;
};

/** Builds the dev functions and starts the Auth, Firestore and Functions emulators, unless they already run. */
export const startEmulators = async (): Promise<Emulators> => {
    await prepareFolder();
    if (await areRunning()) {
        return { stop: async () => undefined };
    }

    const cli = findCli();
    const log = openSync(LOG, 'w');
    const child = spawn(cli, ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEMO_PROJECT], {
        cwd: FOLDER,
        stdio: ['ignore', log, log],
        env: {
            ...process.env,
            // Nothing may probe for a cloud machine or wait on the npm registry.
            METADATA_SERVER_DETECTION: 'none',
            npm_config_offline: 'true',
            // Each call under way takes a process of its own.
            FUNCTIONS_EMULATOR_PARALLEL: '4',
            FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        },
    });
    const exited = once(child, 'exit');
    const hasExited = () => child.exitCode !== null || child.signalCode !== null;
    // One signal makes the CLI stop Java and its workers. A second would make it quit without them.
    const askToStop = () => child.killed || child.kill('SIGTERM');
    process.once('exit', askToStop);
    const stop = async () => {
        askToStop();
        await exited;
    };

    const deadline = Date.now() + 4 * MINUTE;
    while (!(await areRunning())) {
        if (hasExited() || Date.now() > deadline) {
            await stop();
            const lastLine = readFileSync(LOG, 'utf8').trim().split('\n').at(-1);
            throw new Error(`The Firebase emulators did not start. ${lastLine} (see ${LOG})`);
        }
        await sleep(SECOND / 4);
    }
    return { stop };
};
