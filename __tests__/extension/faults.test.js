import { waitUntil } from '../../scripts/polling';
import { DAY, HOUR } from '../../src/core/days/units';
import { BLOCKED_URL, browserForBlocking } from '../support/blockingSetup';
import {
    getPageUrl,
    getVisibleView,
    navigate,
    press,
    waitForNextPage,
    waitForText,
    waitForView,
} from '../support/extensionPage';
import { anEvent, aRule } from '../support/records';

const extension = browserForBlocking({ restartable: true });

// Ends a moved clock or a full disk.
afterEach(() => extension.stopBackground());

test('the background can stop before, during and after an interruption', async () => {
    const page = await extension.open('https://news.example/');
    await extension.stopBackground();
    await navigate(page, BLOCKED_URL);
    expect(await getVisibleView(page)).toBe('player');

    await extension.stopBackground();
    await press(page, 'Open anyway');
    await waitForView(page, 'Site');
    expect(await getPageUrl(page)).toBe(BLOCKED_URL);

    await extension.stopBackground();
    expect(await page.evaluate(`fetch('/late').then(response => response.ok)`)).toBe(true);
    await waitForNextPage(page, () => page.evaluate('location.reload()'));
    await waitForView(page, 'player');

    await extension.stopBackground();
    await page.close();
    await extension.waitForEvents(2);
    expect(await extension.outcomes()).toEqual(['bypassed', 'abandoned']);
    expect(extension.web.requestsTo('adult.example')).toHaveLength(2);
});

test('50 blocked tabs at once each get their own interruption, and a killed browser abandons each once', async () => {
    const domains = Array.from({ length: 50 }, (_, index) => `site-${index}.xxx`);
    await extension.evaluate(`Promise.all(${JSON.stringify(domains)}.map(
        domain => chrome.tabs.create({ url: 'https://' + domain + '/', active: false }))).then(() => {})`);
    for (let begun = 10; begun <= 50; begun += 10) {
        await extension.waitForStartedPlays(begun);
    }
    expect(extension.web.requestsTo('xxx')).toEqual([]);

    await extension.restart({ kill: true });
    const events = await extension.waitForEvents(50);
    expect(events.map(event => event.triggerDomain).sort()).toEqual(domains.sort());
    expect(new Set(events.map(event => event.outcome))).toEqual(new Set(['abandoned']));
});

test('a browser killed in the middle of writes keeps all that was confirmed, and still blocks', async () => {
    const page = await extension.interrupted();
    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
    await extension.evaluate(`void (async () => {
        for (window.confirmed = 0; ; confirmed++) {
            const input = [{ ...${JSON.stringify(anEvent())}, id: 'flood-' + confirmed }];
            await chrome.runtime.sendMessage({ channel: 'dev', message: 'save', input });
        }
    })()`);
    const confirmed = await waitUntil(() => extension.evaluate('confirmed > 20 && confirmed'));

    await extension.restart({ kill: true });
    const events = await extension.events();
    expect(events[0]).toMatchObject({ source: 'desktop_ext', outcome: 'resisted' });
    expect(events.map(event => event.id)).toEqual(
        expect.arrayContaining(Array.from({ length: confirmed }, (_, index) => `flood-${index}`)),
    );
    await extension.interrupted();
});

describe('with the storage full', () => {
    beforeEach(() => extension.dev('fillStorage', true));

    test('the failed save is shown, and works once there is room', async () => {
        const page = await extension.interrupted();
        await press(page, "I'm good");
        await waitForText(page, 'Continue without saving');
        expect(await extension.events()).toEqual([]);

        await extension.dev('fillStorage', false);
        await press(page, 'Try again');
        await waitForText(page, 'You let it pass.');
        expect(await extension.outcomes()).toEqual(['resisted']);
    });

    test('"Open anyway" still opens the site', async () => {
        const page = await extension.interrupted();
        await press(page, 'Open anyway');
        await press(page, 'Continue without saving');
        await waitForView(page, 'Site');
        expect(await getPageUrl(page)).toBe(BLOCKED_URL);
    });
});

describe('with the saved rules cut short', () => {
    const CHUNK = 'records/rule/00000';
    const cutAndRestart = async keys => {
        await extension.save(aRule('second.example'));
        await extension.evaluate(`chrome.storage.local.get(${JSON.stringify(keys)}).then(stored => chrome.storage.local.set(
            Object.fromEntries(Object.entries(stored).map(([key, text]) => [key, text.slice(0, -40)]))))`);
        await extension.restart();
    };

    test('in one copy, every rule still blocks and the damaged copy is kept', async () => {
        await cutAndRestart([CHUNK]);
        await extension.interrupted('https://second.example/');
        expect(await extension.evaluate('chrome.storage.local.getKeys()')).toContain(`damaged/0/${CHUNK}`);
    });

    test('in both, the built-in list and the whole rules still block, and nothing becomes a deletion', async () => {
        await cutAndRestart([CHUNK, `spare/${CHUNK}`]);
        await extension.interrupted('https://www.erome.com/');
        await extension.interrupted();
        expect(await extension.dev('records', 'rule')).toMatchObject([{ domain: 'adult.example', deleted: false }]);
    });
});

describe('the clock', () => {
    test('ends Pro with no word from the server, and blocking returns when a wrong clock is put right', async () => {
        await extension.dev('setEntitlement', { proStatus: 'grace', proExpiresAt: Date.now(), willRenew: false });
        await extension.dev('moveClock', 15 * DAY);
        await extension.interrupted();

        await extension.dev('moveClock', 17 * DAY);
        expect(await getVisibleView(await extension.open(BLOCKED_URL))).toBe('Unlock blocking');

        await extension.dev('moveClock', 0);
        await extension.interrupted();
    });

    test('lifts the block on embeds when Pro runs out, with no navigation to wake the background', async () => {
        const page = await extension.open('https://news.example/');
        await extension.dev('setEntitlement', {
            proStatus: 'active',
            proExpiresAt: Date.now() + 1500,
            willRenew: false,
        });
        await extension.stopBackground();

        await waitUntil(() =>
            page.evaluate(`fetch('https://adult.example/embed', { mode: 'no-cors' }).then(() => true)`),
        );
        expect(extension.web.requestsTo('adult.example')).toEqual(['adult.example/embed']);
    });

    test('set back during an interruption gives an event that does not end before it starts', async () => {
        const page = await extension.interrupted();
        await extension.dev('moveClock', -HOUR);
        await press(page, "I'm good");

        const [event] = await extension.waitForEvents(1);
        expect(event).toMatchObject({ outcome: 'resisted', endedAt: event.startedAt });
    });
});

test('storage from a later version is left alone, and the built-in list still stops a site, with a way on', async () => {
    const setVersion = version =>
        extension.evaluate(`chrome.storage.local.get(null).then(stored => chrome.storage.local.set(Object.fromEntries(
            Object.entries(stored)
                .filter(([key]) => key.includes('records/'))
                .map(([key, text]) => [key, text.replace(/^[0-9]+/, ${version})]))))`);
    await setVersion(99);
    await extension.evaluate('chrome.storage.session.clear()');
    await extension.stopBackground();

    const page = await extension.open('https://www.erome.com/');
    expect(await getVisibleView(page)).toBe('Unlock blocking');
    await press(page, 'Continue to the site');
    await waitForView(page, 'Site');

    await setVersion(1);
    await extension.stopBackground();
    await extension.dev('ready');
    await extension.interrupted();
});
