import { fork } from 'node:child_process';
import { once } from 'node:events';
import { EMULATOR_ENVIRONMENT } from '../../scripts/emulators/admin';

/** The functions in a process of the test's own, on the Auth and Firestore emulators. */
export const startFunctionsHost = async ({ diesAtCall = 0 } = {}) => {
    const child = fork(require.resolve('./functionsHostProcess'), [diesAtCall], {
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, ...EMULATOR_ENVIRONMENT, FIREBASE_CONFIG: '{}' },
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const [{ port }] = await once(child, 'message');
    return {
        url: `http://127.0.0.1:${port}`,
        kill: () => child.kill('SIGKILL'),
    };
};
