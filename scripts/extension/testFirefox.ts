import { startEmulators } from '../emulators/start';
import { runCommand, runStep } from '../runCommand';
import { findFirefox, FIREFOX_MISSING } from './driver/launch';

void runCommand(async () => {
    if (!findFirefox()) {
        throw new Error(FIREFOX_MISSING);
    }
    // One test drives the phone app beside the extension.
    await runStep('npm run -s build:preview');
    const { stop } = await startEmulators();
    try {
        await runStep('jest --selectProjects extension --runInBand', { EBBLINE_BROWSER: 'firefox' });
    } finally {
        await stop();
    }
});
