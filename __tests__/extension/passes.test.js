import { waitUntil } from '../../scripts/polling';
import { BLOCKED_URL, browserForBlocking, redirectTo } from '../support/blockingSetup';
import { getPageUrl, navigate, press, waitForNextPage, waitForView } from '../support/extensionPage';

const extension = browserForBlocking();

const requests = () => extension.web.requestsTo('adult.example');

const passes = async () => {
    const stored = await extension.evaluate('chrome.storage.session.get(null).then(JSON.stringify)');
    return Object.values(JSON.parse(stored)).flatMap(value => value.pass ?? []);
};

const passRules = () =>
    extension.evaluate('Promise.resolve(chrome.declarativeNetRequest?.getSessionRules() ?? []).then(JSON.stringify)');

/** A test can act within the milliseconds that the background takes to see the page arrive. A person cannot. */
const openedAndSettled = async (...args) => {
    const page = await extension.openedAnyway(...args);
    await waitUntil(
        async () => (await passes()).every(pass => pass.loaded) && !(await passRules()).includes('main_frame'),
    );
    return page;
};

const waitForPassRemoval = () => waitUntil(async () => (await passes()).length === 0 && (await passRules()) === '[]');

test("a server's redirects, embeds and late fetches belong to the one load", async () => {
    extension.web.routes.set('adult.example/', redirectTo('https://m.adult.example/'));
    extension.web.routes.set('m.adult.example/', '<h1>Mobile</h1><img src="https://cdn.xxx/image">');
    const page = await openedAndSettled('https://adult.example/', 'Mobile');

    expect(await page.evaluate(`fetch('/late').then(response => response.ok)`)).toBe(true);
    await waitUntil(() => extension.web.requestsTo('cdn.xxx').length > 0);
    expect(await extension.outcomes()).toEqual(['bypassed']);
});

test.each([
    ['a reload', page => page.evaluate('location.reload()')],
    ['the next page', page => page.click('a')],
    ['a button that sends the page on by script', page => page.click('button')],
    ['typing the address again', page => page.goto('https://adult.example/')],
])('%s is interrupted again', async (_, act) => {
    extension.web.routes.set(
        'adult.example/',
        `<h1>Site</h1><a href="/next">Next</a><button onclick="location.replace('/next')">Enter</button>`,
    );
    const page = await openedAndSettled('https://adult.example/');

    await waitForNextPage(page, () => act(page));
    await waitForView(page, 'player');
    expect(requests()).toEqual(['adult.example/']);
});

test('another tab is interrupted, even while the first is still loading', async () => {
    extension.web.routes.set('adult.example/slow', () => {});
    await press(await extension.interrupted('https://adult.example/slow'), 'Open anyway');
    await waitUntil(() => requests().length > 0);

    await extension.interrupted('https://adult.example/slow');
    expect(requests()).toHaveLength(1);
});

test("the page after it gets none of the blocked site's embeds", async () => {
    const page = await openedAndSettled();
    await navigate(page, 'https://news.example/');
    await waitForPassRemoval();

    await page.evaluate(`fetch('https://adult.example/embed', { mode: 'no-cors' }).then(() => {}, () => {})`);
    expect(requests()).toHaveLength(1);
});

test.each([
    ['a script', `<script>location.href = 'https://m.adult.example/'</script>`],
    [
        'a script after the load',
        `<script>onload = () => setTimeout(() => location.replace('https://m.adult.example/'), 200)</script>`,
    ],
    ['a meta refresh', '<meta http-equiv="refresh" content="0;url=https://m.adult.example/">'],
])('a redirect by %s just after "Open anyway" is part of the load', async (_, html) => {
    extension.web.routes.set('adult.example/', html);
    extension.web.routes.set('m.adult.example/', `<h1>Mobile</h1>`);
    const page = await extension.interrupted('https://adult.example/');
    await press(page, 'Open anyway');

    // Asking the page anything would count as touching it.
    await waitUntil(() => requests().includes('m.adult.example/'));
    await waitForView(page, 'Mobile');
    await extension.closeTabs();
    expect(await extension.outcomes()).toEqual(['bypassed']);
});

test('a site that keeps sending itself on is interrupted in the end', async () => {
    extension.web.routes.set('adult.example/', `<script>location.replace('/?' + Math.random())</script>`);
    const page = await extension.interrupted('https://adult.example/');
    await press(page, 'Open anyway');
    await waitUntil(() => requests().length > 0);

    await waitForPassRemoval();
    await waitForView(page, 'player');
    expect(await extension.outcomes()).toEqual(['bypassed']);
});

test.each([
    ['a failed load', response => response.destroy()],
    ['an answer with no page', response => response.writeHead(204).end()],
])('%s leaves no pass behind', async (_, answer) => {
    extension.web.routes.set('adult.example/broken', answer);
    const page = await extension.interrupted('https://adult.example/broken');
    await press(page, 'Open anyway');
    await waitUntil(() => requests().length > 0);
    await waitForPassRemoval();

    extension.web.reset();
    page.goto('https://adult.example/broken').catch(() => undefined);
    await waitForView(page, 'player');
    expect(requests()).toEqual([]);
});

test('a closed tab leaves no pass behind', async () => {
    const page = await openedAndSettled();
    expect(await passes()).toHaveLength(1);
    await page.close();
    await waitForPassRemoval();
});

test('a double tap is one load and one event', async () => {
    const page = await extension.interrupted();
    await press(page, 'Open anyway', { count: 2 });
    await waitForView(page, 'Site');

    expect(await getPageUrl(page)).toBe(BLOCKED_URL);
    expect(requests()).toHaveLength(1);
    expect(await extension.outcomes()).toEqual(['bypassed']);
});
