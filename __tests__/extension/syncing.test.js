import { waitUntil } from '../../scripts/polling';
import { HOUR, MINUTE, SECOND } from '../../src/core/days/units';
import { grantPro, pushRecords } from '../support/accounts';
import { changed } from '../support/blockingSetup';
import { getVisibleView, navigate, press, waitForText, waitForView } from '../support/extensionPage';
import { browserForLinking, onServer, resist } from '../support/linkingSetup';
import { aReason, aRule, aSlip, aStyle, anEvent, somePreferences } from '../support/records';

const extension = browserForLinking();

const waitForEvents = (account, count) =>
    waitUntil(async () => {
        const events = await onServer(account, 'event');
        return events.length >= count && events;
    }, `${count} events on the server`);

/** Use that was reported a moment ago may still land, so the clock moves on until it has. */
const leaveAlone = async seconds => {
    let away = 0;
    await waitUntil(async () => {
        await extension.dev('moveClock', (away += 11 * MINUTE));
        await extension.sync();
        return (await extension.alarmSeconds()) === seconds;
    }, `rounds every ${seconds} s`);
};

test('4,300 rules all arrive, and the last one blocks', async () => {
    await extension.link(Array.from({ length: 4300 }, (_, index) => aRule(`site-${index + 1}.example`)));

    expect(await extension.dev('records', 'rule')).toHaveLength(4300);
    expect(await getVisibleView(await extension.open('https://site-4300.example/'))).toBe('player');
    expect(extension.web.requestsTo('site-4300.example')).toEqual([]);
});

test('a browser in use hears of a rule and a style within a minute, with its background stopped', async () => {
    const account = await extension.link();
    const page = await extension.open('https://later.example/');
    expect(await getVisibleView(page)).toBe('Site');
    expect(await extension.alarmSeconds()).toBe(45);

    await pushRecords(account, [aStyle('blocked', changed({ style: 'ick' })), aRule('later.example')]);
    await extension.stopBackground();
    await extension.ringAlarm();

    await waitUntil(() => page.evaluate(`document.querySelector('[data-testid=player-ick]') !== null`), 'the ick');
});

test('an idle browser calls four times a day, and catches up as soon as it is used', async () => {
    const account = await extension.link();
    await leaveAlone((6 * HOUR) / SECOND);
    await pushRecords(account, [aRule('later.example')]);

    await waitForView(await extension.open('https://later.example/'), 'player');
    expect(await extension.alarmSeconds()).toBe(45);
});

test('preferences and the entitlement follow the account', async () => {
    const account = await extension.link(somePreferences({ categoryOn: false }), aRule('adult.example'));
    expect(await getVisibleView(await extension.open('https://anything.xxx/'))).toBe('Site');

    await grantPro(account, 'expired');
    await extension.sync();
    expect(await extension.status()).toMatchObject({ pro: false, lapsed: true });
    expect(await getVisibleView(await extension.open('https://adult.example/'))).toBe('Unlock blocking');
});

test('offline it goes on blocking, and its event arrives once, though the background stops in mid-push', async () => {
    const account = await extension.link(aRule('adult.example'));
    extension.wire.fault = () => 'cut';
    await extension.stopBackground();
    await resist(await extension.open('https://adult.example/'));
    await leaveAlone((5 * MINUTE) / SECOND);
    expect((await extension.status()).standing).toMatchObject({ error: 'unreachable', waiting: 1 });

    extension.wire.fault = name => name === 'pushChanges' && 'hold';
    await extension.ringAlarm();
    await waitForEvents(account, 1);
    extension.wire.fault = null;
    await extension.stopBackground();
    await extension.ringAlarm();

    await waitUntil(async () => (await extension.status()).standing.waiting === 0, 'the outbox to empty');
    expect(await onServer(account, 'event')).toMatchObject([{ outcome: 'resisted', triggerDomain: 'adult.example' }]);
});

test('the reason is here only while it is shared, and notes and the sites of other devices never are', async () => {
    const account = await extension.link(
        aReason(),
        aSlip({ note: 'A hard day' }),
        anEvent({ triggerDomain: 'phone.example' }),
    );
    expect((await extension.status()).urgesResisted).toBe(1);
    expect(await extension.stored()).not.toMatch(/sleep well|hard day|phone\.example/);

    const share = async shareWithBrowsers => {
        await pushRecords(account, [aReason(changed({ shareWithBrowsers }))]);
        await extension.sync();
        await extension.status();
        const panic = await extension.open(extension.url('panic.html'));
        await waitForView(panic, 'player');
        const opening = { channel: 'interruption', message: 'open', input: 'panic' };
        return panic.evaluate(async sent => (await chrome.runtime.sendMessage(sent)).value.reason, opening);
    };
    expect(await share(true)).toEqual({ text: 'To sleep well', nextAction: 'Walk' });
    expect(await share(false)).toBeNull();
    expect(await extension.stored()).not.toContain('sleep well');
});

test('nothing that the extension sends while browsing holds a path, a query or an allowed host', async () => {
    const account = await extension.link(aRule('adult.example'), aRule('secret-help.adult.example', { kind: 'allow' }));
    const loaded = ['secret-news.example', 'secret-help.adult.example', 'secret-sub.adult.example'].map(
        host => `${host}/secret-path?q=secret-query`,
    );
    const [news, help, blocked] = loaded.map(address => `https://${address}#secret-fragment`);

    const page = await extension.open(news);
    await waitForText(await extension.popupOver(page), 'Block this site');
    await page.bringToFront();
    await navigate(page, help);
    await waitForView(page, 'Site');
    await navigate(page, blocked);
    await press(page, 'Open anyway');
    await waitForView(page, 'Site');
    await resist(await extension.open(blocked));
    await waitForEvents(account, 2);
    await extension.sync();

    const toServer = JSON.stringify(extension.wire.sent);
    expect(toServer).not.toContain('secret');
    expect(new Set(toServer.match(/[\w.-]+\.example/g))).toEqual(new Set(['adult.example']));
    const toAnyOtherHost = extension.web.requests
        .map(({ host, path }) => host + path)
        .filter(address => /secret|example/.test(address) && !address.endsWith('/favicon.ico'));
    expect(toAnyOtherHost).toEqual(loaded);
});
