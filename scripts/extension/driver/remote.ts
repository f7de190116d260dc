import type { Page } from 'puppeteer-core';
import type { Reply } from '../../../extension/messaging/channel';
import { waitUntil } from '../../polling';
import type { Launched } from './launch';

export interface Remote {
    /** A tab at the extension's origin, where `chrome.*` can be evaluated. */
    page: Page;
    /** Sends what a page's `channel.ask` would. */
    ask(channel: string, message: string, input?: unknown): Promise<unknown>;
}

/** An empty page that the driver adds to its own copy of an extension. */
export const REMOTE_PAGE = { file: 'remote.html', html: '<!doctype html><title>Remote</title>' };

export const openRemote = async ({ browser, origin }: Launched): Promise<Remote> => {
    const page = await browser.newPage();
    // Firefox's driver reports no load for an extension's page.
    const load = () => page.goto(`${origin}/${REMOTE_PAGE.file}`).catch(() => undefined);
    void load();
    await waitUntil(async () => {
        if (await page.evaluate(`location.protocol === 'chrome-error:'`)) {
            await load();
        }
        return page.evaluate('chrome.runtime.id');
    }, 'the extension to start');
    return {
        page,
        ask: async (channel, message, input) => {
            const send = `chrome.runtime.sendMessage(${JSON.stringify({ channel, message, input })}).then(JSON.stringify)`;
            const reply = JSON.parse(
                String(await waitUntil(() => page.evaluate(send), `a response to "${message}"`)),
            ) as Reply;
            if (reply.error !== undefined) {
                throw new Error(reply.error);
            }
            return reply.value;
        },
    };
};
