import { DEMO_SITE_DOMAIN } from '../../dev/demoSite';
import { waitUntil } from '../../scripts/polling';
import { HOUR } from '../../src/core/days/units';
import { makeLinkCode, proAccount, pullRecords, pushRecords } from '../support/accounts';
import { getVisibleView, press, waitForTabClose, waitForText } from '../support/extensionPage';
import { browserForLinking, enterCode, onServer, resist } from '../support/linkingSetup';
import { expectShown } from '../support/pageAudit';
import { aProfile, aReason, aRule, anEvent } from '../support/records';

const extension = browserForLinking();

const openFirstRun = () => extension.open(extension.url('firstRun.html'));
const PRIVATE_RECORDS = [aRule('private.example'), aProfile(), aReason({ shareWithBrowsers: true }), anEvent()];

const expectForgotten = async ending => {
    await waitUntil(async () => (await extension.stored()).includes('unlinked'), 'storage to be cleared');
    expect(await extension.status()).toMatchObject({
        standing: { kind: 'unlinked', ending },
        pro: false,
        urgesResisted: 0,
    });
    expect(await extension.stored()).not.toMatch(/private\.example|Berlin|sleep well|Token|link[-_]\w{8}/);
};

test('an unlinked dev build blocks the demo site and calls no server', async () => {
    expect(await getVisibleView(await extension.open(`http://${DEMO_SITE_DOMAIN}/`))).toBe('player');
    await extension.sync();
    expect(extension.wire.sent).toEqual([]);
});

test('a short, wrong or used code says why, and a sloppily typed one links', async () => {
    const account = await proAccount();
    await pushRecords(account, [aRule('adult.example')]);
    const used = await makeLinkCode(account);
    await account.server.redeemLinkCode({ code: used, label: 'Another browser' });
    const code = await makeLinkCode(account);
    const page = await openFirstRun();

    await enterCode(page, code.slice(0, -1));
    await waitForText(page, 'A code has 12 letters and digits');
    expect(extension.wire.sent).toEqual([]);
    for (const [tries, refused] of ['AAAA-AAAA-AAAA', used].entries()) {
        await enterCode(page, refused);
        await waitForText(page, 'wrong, used or expired');
        expect(extension.wire.calls('redeemLinkCode')).toHaveLength(tries + 1);
    }
    await expectShown(page, 'wrong, used or expired', 'setup-wrong-code');

    await enterCode(page, ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')}. `);
    await waitForText(page, 'Synced just now');
    expect(await getVisibleView(await extension.open('https://adult.example/'))).toBe('player');
    expect((await onServer(account, 'device')).map(device => device.label)).toEqual([
        'Another browser',
        expect.stringMatching(/^(Chrome|Firefox) on \w+$/),
    ]);
    expect((await onServer(account, 'rule')).map(rule => rule.domain)).toEqual(['adult.example']);
});

test('a code survives being offline, and a background that stops before it has signed in', async () => {
    const account = await proAccount();
    const code = await makeLinkCode(account);
    const page = await openFirstRun();

    extension.wire.fault = () => 'cut';
    await enterCode(page, code);
    await waitForText(page, 'could not be reached');
    extension.wire.fault = name => name === 'signInWithCustomToken' && 'cut';
    await press(page, 'Link this browser');
    await waitForText(page, 'Try the same code again');

    extension.wire.fault = null;
    await extension.stopBackground();
    await press(page, 'Link this browser');
    await waitForText(page, 'Synced just now');
    expect(await onServer(account, 'device')).toHaveLength(1);
});

test('unlinking here erases the account, and the phone no longer lists the browser', async () => {
    const account = await extension.link(PRIVATE_RECORDS);
    const page = await openFirstRun();

    await press(page, 'Unlink this browser');
    await expectShown(page, 'Blocking stops here', 'setup-unlink');
    await press(page, 'Unlink');
    await waitForText(page, 'was erased from this browser');

    await expectForgotten('here');
    expect(await onServer(account, 'device')).toMatchObject([{ deleted: true }]);
    expect(await extension.alarmSeconds()).toBeNaN();
});

test('unlinking offline erases at once, and says that the phone still lists the browser', async () => {
    await extension.link(PRIVATE_RECORDS);
    extension.wire.fault = () => 'cut';
    await extension.ask('account', 'unlink');

    await expectForgotten('untold');
    await expectShown(await openFirstRun(), 'also remove the browser', 'setup-unlinked-offline');
});

test.each([
    ['the account is deleted', 0, ({ server }) => server.deleteAccount({})],
    [
        'the phone unlinks it and its token runs out',
        2 * HOUR,
        async account => account.server.revokeLink({ deviceId: (await onServer(account, 'device'))[0].id }),
    ],
])('the browser forgets the account when %s', async (_, later, end) => {
    await end(await extension.link(PRIVATE_RECORDS));
    await extension.dev('moveClock', later);
    await extension.ringAlarm();
    await expectForgotten('elsewhere');
});

test('an outage of sign-in unlinks nobody', async () => {
    await extension.link();
    await extension.stopBackground();
    extension.wire.fault = name => name === 'token' && 503;
    await extension.dev('moveClock', 2 * HOUR);

    await extension.sync();
    expect(await extension.status()).toMatchObject({ pro: true, standing: { kind: 'linked', error: 'server-error' } });
    extension.wire.fault = null;
    await extension.sync();
    expect((await extension.status()).standing.error).toBeNull();
});

test('nothing of one account reaches the next, not even an interruption left open', async () => {
    await extension.link(PRIVATE_RECORDS);
    extension.wire.fault = () => 'cut';
    await resist(await extension.open('https://private.example/'));
    const leftOpen = await extension.open(extension.url('panic.html'));
    expect(await getVisibleView(leftOpen)).toBe('player');
    await extension.ask('account', 'unlink');

    extension.wire.fault = null;
    const next = await extension.link();
    await resist(leftOpen);
    await extension.sync();

    expect((await pullRecords(next)).map(record => record.type)).toEqual(['style', 'style', 'device']);
    expect(await getVisibleView(await extension.open('https://private.example/'))).toBe('Site');
});

test('a pause taken while unlinked joins the account when the user says so', async () => {
    const account = await proAccount();
    const panic = await extension.open(extension.url('panic.html'));
    await press(panic, 'Close');
    await waitForTabClose(panic);
    const page = await openFirstRun();
    await waitForText(page, 'Add the 1 pause taken here');
    await page.evaluate(`document.querySelector('[role=switch][aria-checked=false]')?.click()`);

    await enterCode(page, await makeLinkCode(account));
    await waitForText(page, 'Synced just now');
    expect(await onServer(account, 'event')).toMatchObject([{ source: 'desktop_ext', triggerDomain: null }]);
});
