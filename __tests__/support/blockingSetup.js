import { ACTIVE_PRO } from '../../dev/seed/activePro';
import { waitUntil } from '../../scripts/polling';
import { startExtension } from './extension';
import { getVisibleView, press, waitForView } from './extensionPage';
import { aRule, aStyle } from './records';

export const EXPIRED = { proStatus: 'expired', proExpiresAt: 1, willRenew: false };
export const BLOCKED_URL = 'https://adult.example/videos/one?from=search';

export const redirectTo = location => response => response.writeHead(302, { location }).end();

/** Fields that make a record win over the ones each test starts with. */
export const changed = changes => ({ ...changes, updatedAt: Date.now() });

/** One browser for a test file. Each test starts with Pro, a rule for adult.example, no delay and no events. */
export const browserForBlocking = options => {
    const begunPlays = async () => {
        const stored = await extension.evaluate(`chrome.storage.local.get('documents/begunPlays.json')`);
        return JSON.stringify(stored).split('startedAt').length - 1;
    };

    const extension = {
        interrupted: async (url = BLOCKED_URL) => {
            const page = await extension.open(url);
            expect(await getVisibleView(page)).toBe('player');
            return page;
        },
        openedAnyway: async (url, heading = 'Site') => {
            const page = await extension.interrupted(url);
            await press(page, 'Open anyway');
            await waitForView(page, heading);
            return page;
        },
        outcomes: async () => (await extension.events()).map(event => event.outcome),
        waitForStartedPlays: count => waitUntil(async () => (await begunPlays()) >= count, `${count} plays to begin`),
        waitForEvents: count =>
            waitUntil(async () => {
                const events = await extension.events();
                return events.length >= count && events;
            }, `${count} events`),
    };

    beforeAll(async () => {
        Object.setPrototypeOf(extension, await startExtension(options));
    });
    beforeEach(async () => {
        await extension.closeTabs();
        await waitUntil(async () => (await begunPlays()) === 0, 'the last plays to end');
        await extension.dev('clearRecords');
        await extension.dev('setEntitlement', ACTIVE_PRO);
        await extension.save(
            aRule('adult.example'),
            ...['blocked', 'panic'].map(slot => aStyle(slot, { openAnywayDelaySec: 0 })),
        );
        extension.web.reset();
    });
    afterAll(() => extension.stop?.());
    return extension;
};
