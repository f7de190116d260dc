import { waitUntil } from '../../scripts/polling';
import { browserForBlocking, changed, EXPIRED } from '../support/blockingSetup';
import {
    getVisibleView,
    navigate,
    press,
    textOf,
    waitForNextPage,
    waitForTabClose,
    waitForText,
    waitForView,
} from '../support/extensionPage';
import { aReason, aStyle } from '../support/records';

const extension = browserForBlocking();

const reload = page => waitForNextPage(page, () => page.evaluate('location.reload()'));
const testIdOf = (page, prefix) =>
    waitUntil(() => page.evaluate(`document.querySelector('[data-testid^=${prefix}]').dataset.testid`));

test('a reload is the same play, and after the choice it starts no other', async () => {
    await extension.save(aStyle('blocked', changed({ style: 'surprise', openAnywayDelaySec: 0 })));
    const page = await extension.interrupted();
    const player = await testIdOf(page, 'player-');
    await reload(page);
    expect(await testIdOf(page, 'player-')).toBe(player);

    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
    await reload(page);
    expect(await getVisibleView(page)).toBe('Nothing is waiting here');
    await extension.closeTabs();
    expect(await extension.events()).toMatchObject([{ outcome: 'resisted', style: player.replace('player-', '') }]);
});

test("the browser's reload button works after a link led to the interruption", async () => {
    extension.web.routes.set('news.example/', '<a href="https://adult.example/">Link</a>');
    const page = await extension.open('https://news.example/');
    await waitForNextPage(page, () => page.click('a'));
    await waitForView(page, 'player');

    await waitForNextPage(page, () => page.reload());
    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
    expect(await extension.outcomes()).toEqual(['resisted']);
});

test.each([
    ['Close', page => press(page, 'Close')],
    ['closing the tab', page => page.close()],
    ['going to another site', page => navigate(page, 'https://news.example/')],
])('%s gives one abandoned event', async (_, leave) => {
    await leave(await extension.interrupted());
    await extension.waitForEvents(1);
    await extension.closeTabs();
    expect(await extension.events()).toMatchObject([{ outcome: 'abandoned', triggerDomain: 'adult.example' }]);
});

test('"I\'m good" closes the tab after its confirmation, and the history names nothing', async () => {
    await extension.open('https://news.example/');
    const page = await extension.interrupted('https://never-opened.xxx/telling-path');
    await press(page, "I'm good");
    await press(page, 'Done');
    await waitForTabClose(page);

    const history = (await extension.history()).join('\n');
    expect(history).toContain('news.example');
    expect(history).not.toMatch(/never-opened|telling-path/);
});

test('the next interruption starts with another item', async () => {
    const first = await testIdOf(await extension.interrupted(), 'item-');
    await waitUntil(async () => (await extension.ask('ledger', 'rotation')).at(-1) === first.replace('item-', ''));
    expect(await testIdOf(await extension.interrupted(), 'item-')).not.toBe(first);
});

test.each([true, false])('the reason shows, as text, only if it is shared: %s', async shareWithBrowsers => {
    const text = '<b>For Zoë</b> 🌊';
    await extension.save(aReason({ text, shareWithBrowsers }));
    const page = await extension.interrupted();
    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
    expect((await textOf(page)).includes(text)).toBe(shareWithBrowsers);
});

test('the panic page plays the panic style, and its "Open anyway" only closes', async () => {
    await extension.save(aStyle('panic', changed({ style: 'ick', openAnywayDelaySec: 0 })));
    const page = await extension.interrupted(extension.url('panic.html'));
    await press(page, 'Open anyway');
    await waitForTabClose(page);
    expect(await extension.events()).toMatchObject([{ style: 'ick', outcome: 'bypassed', triggerDomain: null }]);
});

test('without Pro the test address does not claim that protection works', async () => {
    await extension.dev('setEntitlement', EXPIRED);
    const page = await extension.open('https://check.ebbline.example/');
    expect(await getVisibleView(page)).toBe('Unlock blocking');
    expect(await textOf(page)).not.toContain('Continue to the site');
});

test('a page that sends a tab to a blocked site again and again makes one event', async () => {
    const opener = await extension.open('https://news.example/');
    const before = await extension.browser.pages();
    await opener.evaluate(`void (window.opened = open('https://news.example/other'))`);
    const page = await waitUntil(async () => (await extension.browser.pages()).find(each => !before.includes(each)));
    await waitForView(page, 'Site');
    await waitForNextPage(page, () => opener.evaluate(`void (opened.location = 'https://adult.example/0')`));
    for (let round = 1; round < 5; round++) {
        await waitForView(page, 'player');
        await navigate(page, `https://adult.example/${round}`);
    }

    await press(page, "I'm good");
    await waitForText(page, 'You let it pass.');
    expect(await extension.outcomes()).toEqual(['resisted']);
    expect(extension.web.requestsTo('adult.example')).toEqual([]);
});

test('a blank window that a page sends to a blocked site gets the player', async () => {
    const opener = await extension.open('https://news.example/');
    const before = await extension.browser.pages();
    await opener.evaluate(`void open('about:blank').eval("location = 'https://adult.example/'")`);

    const page = await waitUntil(async () => (await extension.browser.pages()).find(each => !before.includes(each)));
    await waitForView(page, 'player');
    expect(extension.web.requestsTo('adult.example')).toEqual([]);
});

test('a site can neither frame nor probe the interruption page', async () => {
    const page = await extension.open('https://news.example/');
    const url = extension.url('interruption.html');
    expect(await page.evaluate(`fetch('${url}').then(() => 'read', () => 'refused')`)).toBe('refused');

    await page.evaluate(`document.body.append(Object.assign(document.createElement('iframe'), { src: '${url}' }))`);
    await extension.open('https://news.example/later');
    const contexts = await extension.evaluate(
        `chrome.runtime.getContexts({}).then(all => all.map(each => each.documentUrl))`,
    );
    expect(contexts).not.toContain(url);
});
