import { waitUntil } from '../../scripts/polling';
import { DAY, HOUR } from '../../src/core/days/units';
import { grantPro, pushRecords } from '../support/accounts';
import { changed } from '../support/blockingSetup';
import { press, textOf, waitForText, waitForView } from '../support/extensionPage';
import { browserForLinking, onServer, resist } from '../support/linkingSetup';
import { expectShown } from '../support/pageAudit';
import { aProfile, aRule, aSlip, anEvent, somePreferences } from '../support/records';

const extension = browserForLinking();

const quitAgo = elapsed => aProfile({ quitStartAt: Date.now() - elapsed, timezone: 'UTC' });
const offerFor = url => extension.ask('account', 'siteOffer', url);
const returnTo = popup => popup.evaluate(`dispatchEvent(new Event('focus'))`);
const waitForTextMatch = (page, pattern) => waitUntil(async () => pattern.test(await textOf(page)), String(pattern));

test('the streak rolls over and follows a slip, and Panic adds an urge resisted', async () => {
    const account = await extension.link(quitAgo(13 * DAY - HOUR), anEvent(), anEvent({ outcome: 'bypassed' }));
    const popup = await extension.popupOver(await extension.open('https://news.example/'));
    await expectShown(popup, 'Synced just now', 'popup-linked');
    expect(await textOf(popup)).toMatch(/12\s+day streak\s+1\s+urge resisted/);

    await extension.dev('moveClock', 2 * HOUR);
    await returnTo(popup);
    await waitForTextMatch(popup, /13\s+day streak/);
    await extension.dev('moveClock', 0);

    await press(popup, 'Panic');
    await resist(await extension.tabAt('panic.html'));
    await pushRecords(account, [aSlip({ occurredAt: Date.now() - 5 * HOUR })]);
    const reopened = await extension.popupOver();
    await expectShown(reopened, '5 hours in', 'popup-first-day');
    expect(await textOf(reopened)).toMatch(/0\s+days, 5 hours in\s+2\s+urges resisted/);
});

test('"Block this site" interrupts the tab and puts the rule on the account, even one that was deleted', async () => {
    const account = await extension.link(aRule('forum.co.uk', { deleted: true }));
    const site = await extension.open('https://pics.forum.co.uk/thread?id=1');
    const popup = await extension.popupOver(site);

    await press(popup, 'Block this site\nforum.co.uk');
    await expectShown(popup, 'Only pics.forum.co.uk', 'popup-block-question');
    await press(popup, 'Block the whole site');
    await expectShown(popup, 'Added to your block list', 'popup-block-added');

    await waitForView(site, 'player');
    await waitUntil(async () => !(await onServer(account, 'rule'))[0].deleted, 'the rule on the server');
    expect(await onServer(account, 'rule')).toMatchObject([{ domain: 'forum.co.uk', kind: 'block' }]);
});

test('"Block this site" never offers a name that many sites share, and says why it cannot block', async () => {
    await extension.link(aRule('adult.example'), aRule('help.example', { kind: 'allow' }));
    const offers = {
        'https://WWW.News.example.:8443/a': { kind: 'blockable', site: 'news.example' },
        'https://someone.github.io/': { kind: 'blockable', site: 'someone.github.io' },
        'https://news-example.translate.goog/': { kind: 'blockable', site: 'news.example' },
        'https://co.uk/': { kind: 'unnamed' },
        'https://www.github.io/': { kind: 'unnamed' },
        'http://192.0.2.1/': { kind: 'unnamed' },
        'https://m.adult.example/': { kind: 'blocked' },
        'https://anything.xxx/': { kind: 'blocked' },
        'about:blank': { kind: 'noSite' },
    };
    for (const [url, offer] of Object.entries(offers)) {
        expect([url, await offerFor(url)]).toEqual([url, offer]);
    }
    await extension.ask('account', 'blockSite', { url: 'https://forum.co.uk/', domain: 'co.uk' });
    expect(await extension.dev('records', 'rule')).toHaveLength(2);

    await waitForText(
        await extension.popupOver(await extension.open('https://help.example/')),
        'You allowed this site',
    );
});

test('the status tells of being offline, grace, the list being off, Pro ending and an unlinking', async () => {
    const account = await extension.link(quitAgo(1204 * DAY), anEvent());
    const popup = await extension.popupOver(await extension.open('https://news.example/'));
    const expectAfter = async (change, text, name) => {
        await change;
        await returnTo(popup);
        await expectShown(popup, text, name);
    };
    await waitForText(popup, 'Private windows are not covered');

    extension.wire.fault = () => 'cut';
    await expectAfter(
        extension.save(aRule('new.example')),
        'Offline. Last synced just now. 1 change is waiting.',
        'popup-offline',
    );
    extension.wire.fault = null;

    await pushRecords(account, [somePreferences(changed({ categoryOn: false }))]);
    await expectAfter(grantPro(account, 'grace'), 'A payment did not go through', 'popup-grace');
    expect(await textOf(popup)).toMatch(/Blocking is limited[^]*The built-in list is off/);

    await expectAfter(grantPro(account, 'expired'), 'Blocking a site needs Pro', 'popup-expired');
    expect(await textOf(popup)).toMatch(/Blocking is off[^]*Pro is not active/);

    await expectAfter(account.server.deleteAccount({}), 'was unlinked from the account', 'popup-unlinked');
});
