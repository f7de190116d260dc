import { waitUntil } from '../../scripts/polling';
import { BLOCKED_URL, browserForBlocking, redirectTo } from '../support/blockingSetup';
import {
    getPageUrl,
    getVisibleView,
    navigate,
    press,
    textOf,
    waitForNextPage,
    waitForText,
    waitForView,
} from '../support/extensionPage';
import { aRule } from '../support/records';

const extension = browserForBlocking({ restartable: true });

// A site notes whether it could be seen, for the test to read once it has been opened anyway.
const NOTE_OPACITY = `localStorage.noted = (localStorage.noted ?? '') + getComputedStyle(document.documentElement).opacity`;
const notedOpacities = page => page.evaluate(`localStorage.noted ?? ''`);

const waitForPlayerTab = (excludedPages = []) =>
    waitUntil(async () => {
        const pages = (await extension.browser.pages()).filter(page => !excludedPages.includes(page));
        for (const page of pages) {
            if (await page.evaluate(`!!document.querySelector('[data-testid^=player-]')`).catch(() => false)) {
                return page;
            }
        }
    }, 'a tab with the player');

test('a site that cached itself in a service worker is interrupted, and "Open anyway" still works', async () => {
    extension.web.routes.set('cached.example/worker.js', response =>
        response.setHeader('content-type', 'text/javascript').end(`onfetch = event => event.respondWith(
            event.request.mode === 'navigate'
                ? new Response(${JSON.stringify(`<h1>Cached</h1><script>${NOTE_OPACITY}</script>`)}, { headers: { 'content-type': 'text/html' } })
                : fetch(event.request));`),
    );
    const first = await extension.open('https://cached.example/');
    await first.evaluate(
        `navigator.serviceWorker.register('/worker.js').then(() => navigator.serviceWorker.ready).then(() => {})`,
    );
    await navigate(first, 'https://cached.example/again');
    expect(await getVisibleView(first)).toBe('Cached');
    await waitUntil(() => first.evaluate(`getComputedStyle(document.documentElement).opacity === '1'`));
    await first.evaluate('localStorage.clear()');
    await first.close();
    await extension.save(aRule('cached.example'));

    const page = await extension.open('https://cached.example/later');
    await press(page, 'Open anyway');
    await waitForView(page, 'Cached');
    // The last note is from the load that was let through, which may be shown before its script runs.
    expect(await notedOpacities(page)).toMatch(/^0*[01]$/);
    expect(await page.evaluate(`fetch('/through-worker').then(response => response.ok)`)).toBe(true);
    expect(await extension.events()).toMatchObject([{ triggerDomain: 'cached.example', outcome: 'bypassed' }]);

    await waitForNextPage(page, () => page.evaluate('location.reload()'));
    await waitForView(page, 'player');
});

test('Back to a page that was opened anyway is interrupted, and never shows it', async () => {
    extension.web.routes.set(
        'adult.example/',
        `<h1>Site</h1><script>onpageshow = event => event.persisted && (${NOTE_OPACITY})</script>`,
    );
    const page = await extension.openedAnyway('https://adult.example/');
    await navigate(page, 'https://news.example/');
    await page.evaluate('history.back()');

    await waitForView(page, 'player');
    expect(extension.web.requestsTo('adult.example')).toHaveLength(1);
    await press(page, 'Open anyway');
    await waitForView(page, 'Site');
    expect(await notedOpacities(page)).not.toContain('1');
});

test('a blocked address that starts the browser, with the site out of reach, is interrupted from saved rules', async () => {
    extension.web.routes.set('adult.example/offline', response => response.destroy());
    await extension.restart({ args: ['https://adult.example/offline'] });

    await press(await waitForPlayerTab(), "I'm good");
    expect(await extension.waitForEvents(1)).toMatchObject([{ triggerDomain: 'adult.example', outcome: 'resisted' }]);
});

describe('private windows', () => {
    const openPrivately = async url => {
        const existingPages = await extension.browser.pages();
        await extension.evaluate(`chrome.windows.create({ incognito: true, url: '${url}' }).then(() => {})`);
        return waitForPlayerTab(existingPages);
    };

    const readLocalStorage = () => extension.evaluate('chrome.storage.local.get(null).then(JSON.stringify)');

    const resistUrge = async page => {
        await press(page, "I'm good");
        await waitForText(page, 'You let it pass.');
    };

    beforeAll(() => extension.allowPrivateWindows());

    test('get the real player and one event, even behind a redirect', async () => {
        extension.web.routes.set('short.example/', redirectTo(BLOCKED_URL));
        const page = await openPrivately('https://short.example/');
        expect(extension.web.requestsTo('adult.example')).toEqual([]);

        await press(page, 'Open anyway');
        await waitForView(page, 'Site');
        expect(await getPageUrl(page)).toBe(BLOCKED_URL);
        expect(await extension.events()).toMatchObject([{ outcome: 'bypassed', triggerDomain: null }]);
    });

    test('write no domain to storage during or after an interruption', async () => {
        const page = await openPrivately('https://private.xxx/');
        await extension.waitForStartedPlays(1);
        expect(await readLocalStorage()).not.toContain('private.xxx');

        await resistUrge(page);
        expect(await readLocalStorage()).not.toContain('private.xxx');
    });

    test('do not offer "Not an adult site?", which would store the domain', async () => {
        const page = await openPrivately('https://www.free-porn-videos.example/');
        expect(await textOf(page)).not.toContain('Not an adult site?');
        await resistUrge(page);
    });

    test("and normal ones lose none of each other's events, with the main background asleep", async () => {
        // Opened first, because Firefox adds a new tab to the focused window even if it is private.
        const normalPage = await extension.interrupted('https://normal.xxx/');
        const privatePage = await openPrivately('https://private.xxx/');
        await extension.stopBackground();

        await resistUrge(privatePage);
        await resistUrge(normalPage);
        await extension.stopBackground();
        expect(await extension.events()).toMatchObject([
            { outcome: 'resisted', triggerDomain: null },
            { outcome: 'resisted', triggerDomain: 'normal.xxx' },
        ]);
    });

    test('closing the last one during the interruption gives an abandoned event by the next start', async () => {
        const page = await openPrivately(BLOCKED_URL);
        await extension.waitForStartedPlays(1);
        await page.close();
        await extension.restart();
        expect(await extension.waitForEvents(1)).toMatchObject([{ outcome: 'abandoned', triggerDomain: null }]);
    });
});
