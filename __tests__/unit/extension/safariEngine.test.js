import { setImmediate as settled } from 'node:timers/promises';
import fc from 'fast-check';
import { startBackground } from '../../../extension/background/startBackground';
import { safariEngine } from '../../../extension/engines/safariEngine';
import { pageUrl } from '../../../extension/files';
import { syntheticDomains } from '../../../scripts/bench/syntheticDomains';
import { SAFARI_LIST_RULES, safariListRules } from '../../../scripts/extension/listRules';
import cases from '../../fixtures/cases/matching.json';
import { aRule, somePreferences } from '../../support/records';
import { installSafari } from '../../support/safariStandIn';

const SITE = 'https://www.adult.example/a?b=1';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const start = async (records = [aRule('adult.example')]) => {
    const safari = installSafari();
    const background = startBackground(safariEngine, { firebase: null });
    const state = await background.state;
    await state.entitlement.update(() => ({ proStatus: 'active', proExpiresAt: null, willRenew: true }));
    await state.records.save(records);
    await background.enforced();
    return { safari, background, state };
};

const openAnyway = async tab => {
    await tab.ask('interruption', 'open', 'blocked');
    await tab.ask('interruption', 'decide', 'bypassed');
    return tab.ask('interruption', 'proceed');
};

test.each(cases)("core's answer: $name", async ({ url, rules, blocked, cause }) => {
    const { safari } = await start([
        ...rules.block.filter(domain => !rules.allow.includes(domain)).map(domain => aRule(domain)),
        ...rules.allow.map(domain => aRule(domain, { kind: 'allow' })),
        somePreferences({ categoryOn: rules.categoryOn }),
    ]);
    const { href, hostname } = new URL(url);
    const tab = await safari.openTab(href);

    const shown = tab.url() === href ? 'site' : (await tab.ask('interruption', 'open', 'blocked')).kind;
    expect(shown).toBe(cause === 'test' ? 'check' : blocked ? 'play' : 'site');
    // Safari's rules can neither unwrap a translator's host nor allow for a final dot. The background catches those.
    const beyondRules = /(\.|translate\.goog)$/.test(hostname);
    expect(safari.requests.length).toBeLessThanOrEqual(blocked && !beyondRules ? 0 : 1);
});

test('"Open anyway" is one load, with its redirect and embeds', async () => {
    const { safari, state } = await start();
    safari.redirects.set(SITE, 'https://m.adult.example/');
    const tab = await safari.openTab(SITE);
    await tab.go((await openAnyway(tab)).url);

    expect(tab.url()).toBe('https://m.adult.example/');
    expect(safari.actionFor('https://cdn.xxx/', 'image', 'm.adult.example').type).toBe('allow');
    expect(safari.actionFor('https://cdn.xxx/', 'image', 'news.example').type).toBe('block');
    expect(state.records.all('event')).toMatchObject([{ outcome: 'bypassed', triggerDomain: 'adult.example' }]);

    await tab.go('https://m.adult.example/');
    expect(tab.url()).toBe(pageUrl('interruption'));
    expect(safari.requests).toHaveLength(2);
    expect(await safari.chrome.declarativeNetRequest.getSessionRules()).toEqual([]);
});

test("a server's redirect to a blocked site is interrupted", async () => {
    const { safari } = await start();
    safari.redirects.set('https://short.example/', SITE);
    expect(await openAnyway(await safari.openTab('https://short.example/'))).toEqual({ kind: 'continue', url: SITE });
});

test('"Open anyway" carries on when the site redirects to another blocked domain', async () => {
    const { safari, state } = await start();
    safari.redirects.set(SITE, 'https://mirror.xxx/');
    const tab = await safari.openTab(SITE);
    await tab.go((await openAnyway(tab)).url);
    await tab.go((await tab.ask('interruption', 'open', 'blocked')).url);

    expect(tab.url()).toBe('https://mirror.xxx/');
    expect(state.records.all('event')).toHaveLength(1);
});

test('a pass that is handed to the app opens nothing in Safari', async () => {
    const { safari, background, state } = await start();
    const link = 'ebbline://interrupt?key=AAAA';
    const hook = jest.fn(async () => ({ openInApp: true, link }));
    background.beforePass(hook);

    expect(await openAnyway(await safari.openTab(SITE))).toEqual({ kind: 'openInApp', link });
    expect(hook.mock.calls).toEqual([[{ id: state.records.all('event')[0].id, url: SITE }]]);
    expect(safari.actionFor(SITE, 'main_frame').type).toBe('block');
});

test('there is no pass before the user has chosen it, and a site cannot ask for one', async () => {
    const { safari } = await start();
    const tab = await safari.openTab(SITE);
    expect(await tab.ask('interruption', 'proceed')).toEqual({ kind: 'over' });
    await tab.ask('interruption', 'open', 'blocked');
    expect(await tab.ask('interruption', 'proceed')).toEqual({ kind: 'over' });

    const site = await safari.openTab('https://news.example/');
    await expect(site.ask('interruption', 'proceed')).rejects.toThrow('Only a top-level page');
});

test('a page that opens and closes blocked tabs in a loop does not flood the history', async () => {
    const { safari, state } = await start();
    for (let round = 0; round < 20; round++) {
        const tab = await safari.openTab(`https://round-${round}.xxx/`);
        await tab.ask('interruption', 'open', 'blocked');
        await tab.close();
        await settled();
    }
    expect(state.records.all('event')).toHaveLength(3);
});

test('in any order of visits, each request to a blocked site is one that the user chose', async () => {
    const visits = fc.array(
        fc.record({
            tab: fc.constantFrom(0, 1),
            url: fc.constantFrom(SITE, 'https://other.xxx/', 'https://news.example/', 'https://short.example/'),
            choice: fc.constantFrom('bypassed', 'resisted', 'none'),
        }),
        { minLength: 4, maxLength: 8 },
    );
    const property = fc.asyncProperty(visits, async steps => {
        const { safari, state } = await start();
        safari.redirects.set('https://short.example/', SITE);
        const tabs = [await safari.openTab('about:blank'), await safari.openTab('about:blank')];
        const interrupted = steps.filter(step => step.url !== 'https://news.example/');
        for (const step of steps) {
            const tab = tabs[step.tab];
            await tab.go(step.url);
            if (interrupted.includes(step)) {
                expect(await tab.ask('interruption', 'open', 'blocked')).toMatchObject({ kind: 'play' });
                if (step.choice === 'bypassed') {
                    await tab.go((await openAnyway(tab)).url);
                } else if (step.choice === 'resisted') {
                    await tab.ask('interruption', 'decide', 'resisted');
                }
            }
        }

        const choices = interrupted.map(step => step.choice).filter(choice => choice !== 'none');
        const outcomes = state.records.all('event').map(event => event.outcome);
        expect(outcomes.filter(outcome => outcome !== 'abandoned')).toEqual(choices);
        expect(safari.requests.filter(url => /adult|xxx/.test(url))).toHaveLength(
            choices.filter(choice => choice === 'bypassed').length,
        );
    });
    await fc.assert(property, { seed: 1, numRuns: 20 });
});

test('10,000 custom rules and SafeSearch are rules that Safari takes', async () => {
    const domains = syntheticDomains(10_000);
    const { safari } = await start([...domains.map(domain => aRule(domain)), somePreferences({ safeSearch: true })]);

    expect(safari.actionFor(`https://${domains.at(-1)}/`, 'main_frame').type).toBe('block');
    expect(safari.actionFor('https://www.bing.com/search?q=a', 'main_frame').redirect).toEqual({
        transform: { queryTransform: { addOrReplaceParams: [{ key: 'adlt', value: 'strict' }] } },
    });
});

test('a list past the limit loses its least known sites, and no other layer', () => {
    const listed = syntheticDomains(SAFARI_LIST_RULES);
    const { rules, leftOut } = safariListRules([
        { cause: 'never-block', blocks: false, conditions: [{ requestDomains: ['help.example'] }] },
        { cause: 'listed', blocks: true, conditions: [{ requestDomains: listed }] },
        { cause: 'name', blocks: true, conditions: [{ urlFilter: '||word' }] },
    ]);

    expect(rules).toHaveLength(SAFARI_LIST_RULES);
    expect(leftOut).toEqual(listed.slice(-3));
    expect(rules.at(-1).condition.urlFilter).toBe('||word');
});
