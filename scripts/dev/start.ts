import react from '@vitejs/plugin-react';
import { createServer } from 'vite';
import { DEMO_SITE_URL } from '../../dev/demoSite';
import { seedTestLogin } from '../emulators/seed';
import { startEmulators } from '../emulators/start';
import { FLAVOURS } from '../extension/build';
import { fromRoot } from '../paths';
import { previewConfig } from '../preview/config';
import { runCommand, runStep } from '../runCommand';
import { serveDemoSite } from './demoSite';
import { openChromium } from './openChromium';

const PREVIEW = { host: '127.0.0.1', port: 5173, strictPort: true };
const PREVIEW_URL = `http://${PREVIEW.host}:${PREVIEW.port}/`;

const stoppers: (() => unknown)[] = [];
const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => new Promise(resolve => process.on(signal, resolve))),
);

const startAccounts = async () => {
    try {
        stoppers.push((await startEmulators()).stop);
        console.log(`  Test login   ${await seedTestLogin()} (open its emailed link from the preview's controls)`);
    } catch (error) {
        console.log(`${(error as Error).message} (the app runs signed out)`);
    }
};

const startBrowser = async (extensionFolder: string) => {
    try {
        const browser = await openChromium(extensionFolder, PREVIEW_URL);
        stoppers.push(() => browser.close());
    } catch (error) {
        console.log((error as Error).message);
    }
};

const run = async () => {
    // A Vite build sets NODE_ENV for its whole process, so the extension is built in another.
    await runStep('npm run -s build:extension:dev -- --browser chrome');
    const extensionFolder = fromRoot(FLAVOURS.dev.outFolder, 'chrome');

    const preview = await createServer(previewConfig('development', { plugins: [react()], server: PREVIEW }));
    stoppers.push(() => preview.close());
    await preview.listen();
    stoppers.push(await serveDemoSite());

    console.log(`
Ebbline is running. Ctrl-C stops it.
  Phone app    ${PREVIEW_URL}
  Demo site    ${DEMO_SITE_URL} (harmless, and blocked by the extension)
  Extension    ${extensionFolder}`);
    await Promise.all([startAccounts(), startBrowser(extensionFolder)]);
    await interrupted;
};

void runCommand(run).then(async () => {
    await Promise.allSettled(stoppers.map(async stop => stop()));
    process.exit();
});
