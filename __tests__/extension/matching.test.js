import { syntheticDomains } from '../../scripts/bench/syntheticDomains';
import { waitUntil } from '../../scripts/polling';
import { isGuessFromName } from '../../src/core/matching/causes';
import cases from '../fixtures/cases/matching.json';
import { browserForBlocking, changed, EXPIRED, redirectTo } from '../support/blockingSetup';
import { BROWSER } from '../support/extensionBuild';
import {
    getPageUrl,
    getVisibleView,
    navigate,
    press,
    textOf,
    waitForText,
    waitForView,
} from '../support/extensionPage';
import { aRule, somePreferences } from '../support/records';

const extension = browserForBlocking();

test.each(cases)("core's answer: $name", async ({ url, rules, blocked, cause, domain }) => {
    await extension.dev('clearRecords');
    await extension.save(
        rules.block.filter(each => !rules.allow.includes(each)).map(each => aRule(each)),
        rules.allow.map(each => aRule(each, { kind: 'allow' })),
        somePreferences({ categoryOn: rules.categoryOn }),
    );
    const plays = blocked && cause !== 'test';

    const page = await extension.open(url);
    expect(await getVisibleView(page)).toBe(plays ? 'player' : blocked ? 'Protection works' : 'Site');
    expect((await textOf(page)).includes('Not an adult site?')).toBe(isGuessFromName(cause));
    expect(extension.web.requestsTo(new URL(url).hostname.replace(/\.$/, ''))).toHaveLength(blocked ? 0 : 1);

    await (plays ? press(page, 'Close') : extension.closeTabs());
    const domains = plays ? [domain] : [];
    expect((await extension.waitForEvents(domains.length)).map(event => event.triggerDomain)).toEqual(domains);
});

describe('embeds from a blocked host', () => {
    const openEmbedder = async () => {
        extension.web.routes.set(
            'news.example/',
            `<h1>News</h1><img src="https://adult.example/image"><iframe src="https://adult.example/frame"></iframe>
            <img src="https://free-porn-videos.example/image"><script src="https://cdn.erome.com/script"></script>`,
        );
        const page = await extension.open('https://news.example/');
        await waitUntil(() => page.evaluate(`document.readyState === 'complete'`));
        await page.evaluate(`Promise.allSettled([
            fetch('https://adult.example/fetch', { mode: 'no-cors' }),
            new Promise(done => (new WebSocket('wss://adult.example/socket').onclose = () => done())),
        ]).then(() => {})`);
        return page;
    };

    test('do not load, while the page does, with no event', async () => {
        expect(await getVisibleView(await openEmbedder())).toBe('News');
        expect(['adult.example', 'erome.com', 'free-porn-videos.example'].flatMap(extension.web.requestsTo)).toEqual(
            [],
        );
        expect(await extension.events()).toEqual([]);
    });

    test('load without Pro', async () => {
        await extension.dev('setEntitlement', EXPIRED);
        await openEmbedder();
        expect(new Set(extension.web.requestsTo('adult.example'))).toEqual(
            new Set(['image', 'frame', 'fetch', 'socket'].map(path => `adult.example/${path}`)),
        );
    });
});

test('a link that redirects to a blocked site is interrupted as that site, and "Open anyway" goes there', async () => {
    extension.web.routes.set('short.example/', redirectTo('https://adult.example/landing#part'));
    const page = await extension.openedAnyway('https://short.example/');

    expect(await getPageUrl(page)).toBe('https://adult.example/landing#part');
    expect(extension.web.requestsTo('adult.example')).toEqual(['adult.example/landing']);
    expect(await extension.events()).toMatchObject([{ triggerDomain: 'adult.example' }]);
});

test('a new rule interrupts the tabs that already show the site, and no others', async () => {
    const forum = await extension.open('https://www.forum.example/thread');
    const news = await extension.open('https://news.example/');
    const passed = await extension.openedAnyway();

    await extension.save(aRule('forum.example'));
    await waitForView(forum, 'player');
    expect([await getVisibleView(news), await getVisibleView(passed)]).toEqual(['Site', 'Site']);
    await press(forum, 'Open anyway');
    await waitForView(forum, 'Site');
    expect(await getPageUrl(forum)).toBe('https://www.forum.example/thread');
});

test.each([4300, 10_000])('the first and last of %i custom rules block, and a deleted one stops', async count => {
    const domains = syntheticDomains(count);
    await extension.save(domains.map(domain => aRule(domain)));
    await extension.interrupted(`https://${domains[0]}/`);
    await extension.interrupted(`https://${domains.at(-1)}/`);
    expect([domains[0], domains.at(-1)].flatMap(extension.web.requestsTo)).toEqual([]);

    await extension.save(aRule(domains[0], changed({ deleted: true })));
    expect(await getVisibleView(await extension.open(`https://${domains[0]}/`))).toBe('Site');
});

test('"Not an adult site?" saves a suggestion and allows nothing', async () => {
    const page = await extension.interrupted('https://www.free-porn-videos.example/a');
    await press(page, 'Not an adult site?');
    await waitForText(page, 'Noted.');

    expect(await extension.dev('records', 'suggestion')).toMatchObject([
        { id: 'free-porn-videos.example', deleted: false },
    ]);
    await extension.interrupted('https://www.free-porn-videos.example/b');
});

test.each([
    ['www.google.de/search?q=tide&safe=off', 'www.google.de/search?q=tide&safe=active'],
    ['www.bing.com/images/search?q=tide', 'www.bing.com/images/search?q=tide&adlt=strict'],
    ['duckduckgo.com/?q=tide', 'duckduckgo.com/?q=tide&kp=1'],
])('SafeSearch leaves %s alone until it is switched on', async (typed, safe) => {
    const page = await extension.open(`https://${typed}`);
    await extension.save(somePreferences({ safeSearch: true }));
    await navigate(page, `https://${typed}`);

    expect(extension.web.requestsTo(typed.split('/')[0])).toEqual([typed, safe]);
});

// Only the Chromium build has the `privacy` permission.
if (BROWSER === 'chrome') {
    test('network prediction is disabled, so Chromium opens no connection to a blocked host', async () => {
        const setting = await extension.evaluate('chrome.privacy.network.networkPredictionEnabled.get({})');
        expect(setting).toMatchObject({ value: false, levelOfControl: 'controlled_by_this_extension' });
    });
}
