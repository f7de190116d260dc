import { setImmediate as settled } from 'node:timers/promises';
import { startBackground } from '../../../extension/background/startBackground';
import { safariEngine } from '../../../extension/engines/safariEngine';
import { pageUrl } from '../../../extension/files';
import { TEST_HOST } from '../../../src/core/matching/causes';
import { queueEntrySchema } from '../../../src/core/native/queue';
import { idSchema } from '../../../src/core/records/schemas';
import rolloverCases from '../../fixtures/cases/rollover.json';
import samples from '../../fixtures/formats/safari-messages-v1.json';
import { anEvent } from '../../support/records';
import { installSafari } from '../../support/safariStandIn';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const sample = name => samples.find(each => each.name === name);
const SNAPSHOT = JSON.parse(sample('heartbeat').response.snapshot);
const SITE = sample('pass with the filter on').request.url;
const PASS_LINK = sample('pass with the filter on').response.link;

/** The app's Swift handler, answering as its samples do. */
const createApp = snapshot => {
    const queued = new Map();
    const answers = {
        snapshot: () => app.snapshot && { snapshot: JSON.stringify(app.snapshot) },
        enqueue: ({ items }) => items.forEach(({ id, json }) => queued.has(id) || queued.set(idSchema.parse(id), json)),
        pass: () => sample(`pass with the filter ${app.filter}`).response,
    };
    const app = {
        snapshot,
        filter: 'off',
        error: null,
        requests: [],
        sent: type => app.requests.filter(request => request.type === type),
        queue: () => [...queued.values()].map(json => queueEntrySchema.parse(JSON.parse(json))),
        answer: async (_id, request) => {
            app.requests.push(request);
            return { version: 1, ...(app.error ? { error: app.error } : answers[request.type](request)) };
        },
    };
    return app;
};

const start = async (snapshot = SNAPSHOT) => {
    await settled();
    jest.clearAllTimers();
    const safari = installSafari();
    const app = createApp(snapshot);
    Object.assign(safari.chrome.runtime, {
        getPlatformInfo: async () => ({ os: 'ios' }),
        sendNativeMessage: app.answer,
    });
    const { state } = startBackground(safariEngine, { firebase: null });
    const status = async () => {
        await safari.ask('account', 'sync');
        return safari.ask('account', 'status');
    };
    const play = async (outcome, url = SITE) => {
        const tab = await safari.openTab(url);
        await tab.ask('interruption', 'open', 'blocked');
        await tab.ask('interruption', 'decide', outcome);
        await settled();
        return tab;
    };
    await settled();
    return { safari, app, status, play, records: (await state).records };
};

test("Safari takes the app's rules as it starts, and reports its access as the sample does", async () => {
    const { safari, app, status } = await start();

    expect(app.requests[0]).toEqual(sample('heartbeat').request);
    expect((await safari.openTab(SITE)).url()).toBe(pageUrl('interruption'));
    expect((await safari.openTab('https://help.adult.example/')).url()).toBe('https://help.adult.example/');
    expect(await status()).toMatchObject({
        product: 'mobileSafari',
        pro: true,
        standing: { kind: 'app', answering: true },
    });
    expect(await safari.ask('account', 'siteOffer', 'https://news.example/')).toEqual({ kind: 'inApp' });
});

test('browsing fetches a rule added in the app, which then interrupts the open tab', async () => {
    const { safari, app } = await start();
    app.snapshot = { ...SNAPSHOT, block: ['later.example'] };
    const tab = await safari.openTab('https://later.example/');

    await jest.advanceTimersByTimeAsync(2000);
    await settled();
    expect(tab.url()).toBe(pageUrl('interruption'));
});

test('an event goes to the app once, leaves no site behind, and is counted once', async () => {
    const { app, status, play, records } = await start();
    await play('resisted');

    expect((await status()).urgesResisted).toBe(SNAPSHOT.urgesResisted + 1);
    const event = { source: 'browser_ext', deviceId: 'phone-1', outcome: 'resisted', triggerDomain: 'adult.example' };
    expect(app.queue()).toMatchObject([{ kind: 'event', event }]);
    expect(app.sent('enqueue')).toMatchObject([{ version: 1, items: [{ id: app.queue()[0].event.id }] }]);
    expect(records.all('event')).toMatchObject([{ triggerDomain: null }]);

    app.snapshot = { ...SNAPSHOT, urgesResisted: SNAPSHOT.urgesResisted + 1 };
    expect((await status()).urgesResisted).toBe(SNAPSHOT.urgesResisted + 1);
});

test('the test address and "Not an adult site?" each reach the app once', async () => {
    const { safari, app, status } = await start();
    await (await safari.openTab(`https://${TEST_HOST}/`)).ask('interruption', 'open', 'blocked');
    await safari.ask('ledger', 'suggest', 'harmless.example');
    await status();
    await status();

    expect(app.queue()).toEqual([
        { version: 1, kind: 'check', layer: 'browser', at: Date.now() },
        { version: 1, kind: 'suggestion', domain: 'harmless.example', at: Date.now() },
    ]);
});

test('while the app cannot store, its last rules hold and events wait, to go a hundred at a time', async () => {
    const { app, status, play, records } = await start();
    app.error = 'storage';
    await records.save(Array.from({ length: 149 }, () => anEvent()));
    expect(await status()).toMatchObject({ pro: true, standing: { answering: false } });
    await play('resisted');

    Object.assign(app, { error: null, requests: [] });
    await status();
    expect(app.sent('enqueue').map(({ items }) => items.length)).toEqual([100, 50]);
    expect(records.pendingCount()).toBe(0);
});

test('a snapshot that cannot be read changes nothing, and signing out of the app erases all', async () => {
    const { safari, app, status, play } = await start();
    await play('resisted');
    app.snapshot = { version: 2 };
    expect(await status()).toMatchObject({ pro: true, standing: { answering: false } });

    app.snapshot = undefined;
    expect(await status()).toMatchObject({
        pro: false,
        streak: null,
        urgesResisted: 0,
        standing: { hasSnapshot: false },
    });
    expect(JSON.stringify(await safari.chrome.storage.local.get(null))).not.toContain('adult.example');
});

test.each([
    ['on', null, { kind: 'openInApp', link: PASS_LINK }],
    ['off', null, { kind: 'continue', url: SITE }],
    ['on', 'storage', { kind: 'continue', url: SITE }],
])('"Open anyway" with the filter %s and the error %s', async (filter, error, view) => {
    const { app, play } = await start();
    const tab = await play('bypassed');
    Object.assign(app, { filter, error });

    expect(await tab.ask('interruption', 'proceed')).toEqual(view);
    expect(app.requests.at(-1)).toEqual({ ...sample('pass with the filter on').request, id: app.queue()[0].event.id });
});

test("a pass for the app leaves neither its path nor its key in Safari's persistent storage", async () => {
    const { safari, app, play } = await start();
    const tab = await play('bypassed', 'https://adult.example/secret');
    app.filter = 'on';
    const { link } = await tab.ask('interruption', 'proceed');

    const storedText = JSON.stringify(await safari.chrome.storage.local.get(null));
    expect(storedText).not.toContain('secret');
    expect(storedText).not.toContain(new URL(link).searchParams.get('key'));
});

test.each(rolloverCases)("the popup's streak: $name", async ({ streak, readings }) => {
    const { status } = await start({ ...SNAPSHOT, streak });
    for (const { at, days } of readings) {
        jest.setSystemTime(at);
        expect((await status()).streak.days).toBe(days);
    }
});
