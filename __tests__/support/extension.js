import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { launchWithExtension } from '../../scripts/extension/driver/launch';
import { startLoopbackWeb } from '../../scripts/extension/driver/loopbackWeb';
import { openRemote, REMOTE_PAGE } from '../../scripts/extension/driver/remote';
import { waitUntil } from '../../scripts/polling';
import { internals } from './browserInternals';
import { BROWSER, runBuild, scratchFolder } from './extensionBuild';
import { navigate } from './extensionPage';

/**
 * A real browser with the extension in it, and a loopback server for every site. It builds the extension unless it is
 * given a `folder`. `restartable` keeps a profile across `restart()`.
 */
export const startExtension = async ({ flavour = 'dev', folder: given, restartable = false } = {}) => {
    const scratch = scratchFolder();
    const folder = given ?? path.join(scratch, BROWSER);
    if (!given) {
        await runBuild(flavour, scratch, '--browser', BROWSER);
    }
    writeFileSync(path.join(folder, REMOTE_PAGE.file), REMOTE_PAGE.html);
    const web = await startLoopbackWeb();
    const userDataDir = restartable ? path.join(scratch, 'profile') : undefined;

    const connect = async () => {
        extension.remote = await openRemote(extension);
        await (flavour === 'dev' ? extension.dev('ready') : extension.ask('policy', 'refresh'));
    };

    const launch = async args => {
        Object.assign(extension, await launchWithExtension(BROWSER, { folder, port: web.port, userDataDir, args }));
        await connect();
    };

    const extension = {
        web,
        url: file => `${extension.origin}/${file}`,
        ask: (channel, message, input) => extension.remote.ask(channel, message, input),
        dev: (message, input) => extension.ask('dev', message, input),
        /** Runs a function where the extension's `chrome.*` is at hand. */
        evaluate: (script, ...args) => extension.remote.page.evaluate(script, ...args),
        save: (...records) => extension.dev('save', records.flat()),
        events: () => extension.dev('records', 'event'),

        open: async url => {
            const page = await extension.browser.newPage();
            await navigate(page, url);
            return page;
        },

        closeTabs: async () => {
            const pages = await extension.browser.pages();
            await Promise.allSettled(pages.filter(page => page !== extension.remote.page).map(page => page.close()));
            await waitUntil(async () => {
                const keys = await extension.evaluate('chrome.storage.session.getKeys()');
                return !keys.some(key => key.startsWith('tabs/main/'));
            });
        },

        stopBackground: () => internals.stopBackground(extension),
        history: () => internals.history(extension),

        allowPrivateWindows: async () => {
            // The browser reloads the extension, which closes its pages.
            await extension.browser.newPage();
            await internals.allowPrivateWindows(extension);
            await connect();
        },

        restart: async ({ kill = false, args } = {}) => {
            const running = extension.browser.process();
            if (kill) {
                process.kill(-running.pid, 'SIGKILL');
                await once(running, 'exit');
            } else {
                await extension.browser.close();
            }
            await launch(args);
        },

        stop: async () => {
            await extension.browser?.close();
            web.close();
            rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
        },
    };

    await launch().catch(async error => {
        await extension.stop();
        throw error;
    });
    return extension;
};
