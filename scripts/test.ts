import { availableParallelism } from 'node:os';
import { startEmulators } from './emulators/start';
import { runCommand, runStep } from './runCommand';
import { CHROMIUM_MISSING, findChromium } from './web/chromium';

// Each worker drives a browser of its own.
const workers = Math.min(4, Math.max(2, availableParallelism() - 1));

void runCommand(async () => {
    if (!findChromium()) {
        throw new Error(CHROMIUM_MISSING);
    }
    const emulators = await startEmulators();
    try {
        for (const script of ['build:preview', 'lint', 'typecheck']) {
            await runStep(`npm run ${script}`);
        }
        await runStep(`jest --maxWorkers ${workers} --selectProjects unit server app extension`);
    } finally {
        await emulators.stop();
    }
});
