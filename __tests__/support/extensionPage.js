import { waitUntil } from '../../scripts/polling';

// These ask the page itself and poll, because Firefox's driver loses track of a tab's address on extension pages.

export const getPageUrl = page => waitUntil(() => page.evaluate('location.href'));

export const textOf = page => page.evaluate('document.body.innerText');

export const waitForText = (page, text) =>
    waitUntil(async () => (await textOf(page)).includes(text), `the text "${text}"`);

/** Does something that leaves the page, and waits for the next one, wherever that turns out to be. */
export const waitForNextPage = async (page, leave) => {
    await page.evaluate('window.isEarlierPage = true');
    // A stopped navigation rejects, or never settles.
    Promise.resolve(leave()).catch(() => undefined);
    await waitUntil(() => page.evaluate(`!window.isEarlierPage && location.href !== 'about:blank'`), 'the next page');
};

/** As if typed in the address bar. */
export const navigate = (page, url) => waitForNextPage(page, () => page.goto(url));

export const waitForTabClose = page =>
    waitUntil(
        () => page.isClosed() || page.evaluate('false').catch(error => error.message.includes('no such frame')),
        'the tab to close',
    );

const button = name => `[...document.querySelectorAll('button, [role=button]')].find(
    each => (each.getAttribute('aria-label') ?? each.innerText).trim() === ${JSON.stringify(name)})`;

const isLocked = (page, name) => page.evaluate(`${button(name)}.getAttribute('aria-disabled') === 'true'`);

/** Clicks where the button is, locked or not. */
const tap = async (page, name, options) => {
    const { x, y, width, height } = await waitUntil(
        () =>
            page.evaluate(
                `${button(name)}.scrollIntoView({ block: 'nearest' }), ${button(name)}.getBoundingClientRect().toJSON()`,
            ),
        `the button "${name}"`,
    );
    // A button that closes its tab leaves the click unanswered.
    await page.mouse.click(x + width / 2, y + height / 2, options).catch(() => waitForTabClose(page));
};

/** Brings the tab to the front, waits for the button to unlock, and clicks it. */
export const press = async (page, name, options) => {
    await page.bringToFront();
    await waitUntil(async () => !(await isLocked(page, name)), `the button "${name}" to unlock`);
    await tap(page, name, options);
};

const SHOWN = `(() => {
    const player = document.querySelector('[data-testid^=player-]');
    return player ? 'player' : document.querySelector('h1')?.innerText;
})()`;

/** What the tab settles on: 'player', or the page's heading, which is 'Site' for the loopback server's pages. */
export const getVisibleView = page => waitUntil(() => page.evaluate(SHOWN), 'a page with a player or a heading');

export const waitForView = (page, shown) =>
    waitUntil(async () => (await page.evaluate(SHOWN)) === shown, `"${shown}" to show`);
