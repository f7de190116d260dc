import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from '../emulators/start';
import { fromRoot } from '../paths';
import { runCommand } from '../runCommand';
import { findFirefox, FIREFOX_MISSING } from './driver/launch';

void runCommand(async () => {
    if (!findFirefox()) {
        throw new Error(FIREFOX_MISSING);
    }
    const { stop } = await startEmulators();
    try {
        const jestArguments = ['--selectProjects', 'extension', '--runInBand', ...process.argv.slice(2)];
        const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
            cwd: fromRoot(),
            env: { ...process.env, EBBLINE_BROWSER: 'firefox' },
            stdio: 'inherit',
        });
        const [code] = await once(jest, 'exit');
        process.exitCode = code ?? 1;
    } finally {
        await stop();
    }
});
