import { waitUntil } from '../../scripts/polling';
import { BLOCKED_URL, browserForBlocking, changed, EXPIRED } from '../support/blockingSetup';
import { getPageUrl, getVisibleView, navigate, press, waitForText, waitForView } from '../support/extensionPage';
import { aRule, aStyle, somePreferences } from '../support/records';

const extension = browserForBlocking();

const everythingStored = () => extension.evaluate('chrome.storage.local.get(null).then(JSON.stringify)');

test('check 1: a site on the built-in list does not load, and a stoic interruption plays', async () => {
    const page = await extension.interrupted('https://www.erome.com/a/1');

    expect(await page.$('[data-testid="player-stoic"] [data-testid^="item-stoic"]')).not.toBeNull();
    expect(await getPageUrl(page)).toBe(extension.url('interruption.html'));
    expect(await page.title()).toBe('Ebbline');
    expect(extension.web.requestsTo('erome.com')).toEqual([]);
    expect(extension.web.handshakes).not.toContain('www.erome.com');
});

test('check 2: "Open anyway" does nothing during the delay, then loads the site once and saves a bypass', async () => {
    await extension.save(aStyle('blocked', changed({ openAnywayDelaySec: 5 })));
    const page = await extension.interrupted();

    // Reading the countdown and tapping are one step, so a slow machine cannot tap late.
    await waitUntil(() =>
        page.evaluate(`/choose in [123] second/.test(document.body.innerText) &&
            ([...document.querySelectorAll('button')].find(button => button.innerText === 'Open anyway').click(), true)`),
    );
    await waitForText(page, 'Choose whenever you like');
    expect(extension.web.requestsTo('adult.example')).toEqual([]);
    expect(await extension.events()).toEqual([]);

    await press(page, 'Open anyway');
    await waitForView(page, 'Site');
    expect(await getPageUrl(page)).toBe(BLOCKED_URL);
    expect(extension.web.requestsTo('adult.example')).toEqual(['adult.example/videos/one?from=search']);
    expect(await extension.outcomes()).toEqual(['bypassed']);
});

test('check 3: an allowed subdomain of a blocked site loads with no interruption', async () => {
    await extension.save(aRule('help.adult.example', { kind: 'allow' }));

    const page = await extension.open('https://help.adult.example/');
    expect(await getVisibleView(page)).toBe('Site');
    expect(await extension.events()).toEqual([]);
    await extension.interrupted('https://www.adult.example/');
});

test('check 11: with Pro expired a blocked site shows Unlock, with a way on and a free panic', async () => {
    await extension.dev('setEntitlement', EXPIRED);
    const page = await extension.open(BLOCKED_URL);
    expect(await getVisibleView(page)).toBe('Unlock blocking');
    expect(extension.web.requestsTo('adult.example')).toEqual([]);

    await press(page, 'Continue to the site');
    await waitForView(page, 'Site');
    expect(await getPageUrl(page)).toBe(BLOCKED_URL);
    expect(await extension.events()).toEqual([]);

    await navigate(page, 'https://adult.example/two');
    await press(page, 'Panic: take a free pause');
    await waitForText(page, 'You can choose in');
    await press(page, 'Close');
    expect(await extension.waitForEvents(1)).toMatchObject([{ outcome: 'abandoned', triggerDomain: null }]);
});

test('check 12: the event holds the registrable domain, and no path or query is stored anywhere', async () => {
    const page = await extension.interrupted('https://WWW.Videos.Adult.example.:8443/secret-path?secret-query=1');
    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');

    expect(await extension.events()).toMatchObject([
        { triggerDomain: 'adult.example', outcome: 'resisted', source: 'desktop_ext', style: 'stoic' },
    ]);
    expect(await everythingStored()).not.toMatch(/secret-|videos\./i);
});

test('with site names off, the site is stored nowhere, even while the interruption plays', async () => {
    await extension.save(somePreferences({ recordSiteNames: false }));
    const page = await extension.interrupted('https://unnamed.xxx/');
    await waitUntil(async () => (await everythingStored()).includes('startedAt'));
    expect(await everythingStored()).not.toContain('unnamed');

    await press(page, "I'm good");
    expect(await extension.waitForEvents(1)).toMatchObject([{ triggerDomain: null, outcome: 'resisted' }]);
});
