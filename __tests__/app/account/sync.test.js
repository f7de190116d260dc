import { callAuth } from '../../../dev/emulatorAuth';
import { retryUntilSuccess } from '../../../scripts/polling';
import { DAY, MINUTE, SECOND } from '../../../src/core/days/units';
import {
    grantPro,
    linkedBrowser,
    proAccount,
    pullRecords,
    pushRecords,
    serverFor,
    signedInAccount,
} from '../../support/accounts';
import { setUpPhones } from '../../support/phone';
import {
    followLink,
    newEmail,
    openDevices,
    seeUrgesResisted,
    showLinkCode,
    signIn,
    syncNow,
} from '../../support/phoneAccount';
import { savedFile } from '../../support/phoneTransfer';
import { aDevice, anEvent, aSlip } from '../../support/records';

const openPhone = setUpPhones();

const signedInPhone = async (account, contents) => {
    const phone = await openPhone(contents);
    await signIn(phone, account.email);
    return phone;
};

/** Responds to matching POST requests with an error that the emulators cannot produce. Returns a function that stops it. */
const stubErrorResponse = async ({ page }, urlPattern, status, error) => {
    let isActive = true;
    // Registered first: a background request that is intercepted without a listener never completes.
    page.on('request', request =>
        isActive && request.method() === 'POST' && urlPattern.test(request.url())
            ? request.respond({
                  status,
                  headers: { 'Access-Control-Allow-Origin': '*' },
                  body: JSON.stringify({ error }),
              })
            : request.continue(),
    );
    await page.setRequestInterception(true);
    return () => (isActive = false);
};

const expectCleared = async phone => {
    await phone.see('Let it pass.');
    expect([...(await phone.stored('event')), ...(await phone.stored('slip'))]).toEqual([]);
};

test('check 8: a panic resisted offline reaches a second phone within a minute of reconnecting', async () => {
    const account = await proAccount();
    const first = await signedInPhone(account);
    const second = await signedInPhone(account);
    await second.see('Everything is up to date');
    await seeUrgesResisted(second, 0);

    await first.page.setOfflineMode(true);
    await first.tap('Home');
    await first.tap('Panic');
    await first.seeDisabled("I'm good");
    await first.pass(6 * SECOND);
    await first.tap("I'm good");
    await first.tap('Done');
    await first.tap('Settings');
    await first.see('1 change waiting');
    await first.see(/^No connection/);

    await first.page.setOfflineMode(false);
    await first.see('Everything is up to date');
    await second.pass(MINUTE / 2);
    await seeUrgesResisted(second, 1);
});

test('sign-out warns of unsynced records, offers an export and then clears the phone', async () => {
    const slip = aSlip();
    const phone = await signedInPhone(await signedInAccount(), { records: [slip] });
    await phone.tap('Sign out');
    await phone.see('1 change is only on this phone');
    expect((await savedFile(phone, 'Export first')).text).toContain(slip.id);
    await phone.see(/^Exported/);
    await phone.tap('Sign out');
    await expectCleared(phone);
    await phone.restart();
    await expectCleared(phone);
});

test('a revoked login keeps its records, which never enter another account', async () => {
    const [account, other] = await Promise.all([signedInAccount(), proAccount()]);
    const phone = await signedInPhone(account, { records: [anEvent()] });
    await callAuth('update', { localId: account.uid, disableUser: true }, true);
    await phone.restart();
    await phone.see('Sign in again to keep syncing');
    await seeUrgesResisted(phone, 1);

    await phone.tap('Sign in again');
    await followLink(phone, other.email);
    await phone.see('1 change is only on this phone');
    await phone.tap('Clear and switch');
    await seeUrgesResisted(phone, 0);
    await phone.tap('Settings');
    await phone.see('Everything is up to date');
    expect((await pullRecords(other)).filter(({ type }) => type === 'event')).toEqual([]);
});

test('sync carries on after an outage of Firebase Auth at launch, and after a lost login is renewed', async () => {
    const account = await proAccount();
    const phone = await signedInPhone(account);
    const removeStub = await stubErrorResponse(phone, /accounts:lookup/, 503, { message: 'UNAVAILABLE' });
    await phone.restart();
    await pushRecords(account, [anEvent()]);
    await syncNow(phone);
    await seeUrgesResisted(phone, 1);

    removeStub();
    await phone.page.evaluate(() => localStorage.clear());
    await phone.restart();
    await phone.tap('Sign in again');
    await pushRecords(account, [anEvent()]);
    await followLink(phone, account.email);
    await seeUrgesResisted(phone, 2);
});

describe('deleting the account', () => {
    test('asks for a recent sign-in, then clears the server, this phone and the next one to call', async () => {
        const account = await proAccount();
        await pushRecords(account, [anEvent()]);
        const phone = await signedInPhone(account);
        const other = await signedInPhone(account);
        await seeUrgesResisted(other, 1);

        const removeStub = await stubErrorResponse(phone, /deleteAccount/, 400, {
            details: { reason: 'recent-sign-in-required' },
        });
        await phone.tap('Delete account');
        await phone.see(/^A subscription goes on until you cancel it/);
        await phone.tap('Delete everything');
        await phone.tap('Sign in again');
        removeStub();
        await followLink(phone, account.email);
        await phone.tap('Delete everything');
        await expectCleared(phone);
        await expect(pullRecords(account)).rejects.toMatchObject({ reason: 'account-deleted' });
        await other.restart();
        await expectCleared(other);
    });

    test('clears a phone whose token has since expired', async () => {
        const phone = await signedInPhone(await signedInAccount(), { records: [anEvent()] });
        // The app is closed first, or a sync in progress could start a sign-out that the restart interrupts.
        await phone.page.goto(new URL('/blank', phone.page.url()).href);
        await stubErrorResponse(phone, /googleapis|pullChanges/, 401, { message: 'USER_NOT_FOUND' });
        await phone.restart();
        await expectCleared(phone);
    });

    test('revokes a sign-in made with Apple', async () => {
        const phone = await openPhone();
        const email = newEmail();
        await phone.control('Set their email', email);
        for (const control of ['Settings', 'Sign in', 'Continue with Apple', 'Delete account']) {
            await phone.tap(control);
        }
        await phone.control('Set their email', newEmail());
        await phone.tap('Delete everything');
        await phone.see(/^That Apple Account isn’t the one/);

        await phone.control('Set their email', email);
        const revocation = phone.page.waitForRequest(
            sent => sent.url().includes('revokeToken') && sent.method() === 'POST',
        );
        await phone.tap('Delete everything');
        expect(JSON.parse((await revocation).postData())).toMatchObject({ tokenType: 'CODE', token: 'preview-code' });
        await expectCleared(phone);
    });
});

test('a browser is linked by a code, shows its real state, and can be renamed and unlinked', async () => {
    const account = await proAccount();
    const browser = await linkedBrowser(account, 'Firefox on Linux');
    await browser.server.sendHeartbeat({ extensionEnabled: true, coversPrivateWindows: false });
    await pushRecords(account, [aDevice({ label: 'Old phone', lastSeenAt: Date.now() - 3.5 * DAY })]);
    const phone = await signedInPhone(account);
    await phone.see('Everything is up to date');
    await openDevices(phone);
    await phone.see(/^Preview phone\nBlocking is off\nThis phone$/);
    await phone.see(/^Firefox on Linux\nPrivate windows aren’t covered/);
    await phone.see(/^Old phone\nNot heard from for over 48 hours\nLast seen 3 days ago$/);

    await showLinkCode(phone);
    await phone.pass(10 * MINUTE);
    await phone.see('That code has expired.');
    await phone.tap('Close');
    await serverFor(null).redeemLinkCode({ code: await showLinkCode(phone), label: 'Chrome on Windows' });
    await phone.pass(4 * SECOND);
    await phone.see('Chrome on Windows is linked.');

    const name = '<b>Büro</b> 💻 {{name}} $t(cancel) مكتب';
    await phone.tap('Rename Firefox on Linux');
    await phone.fill('Name', ' \u200b ');
    await phone.seeDisabled('Save');
    await phone.fill('Name', name);
    await phone.tap('Save');
    await retryUntilSuccess(async () =>
        expect(await pullRecords(browser)).toContainEqual(expect.objectContaining({ label: name })),
    );
    await phone.tap(`Unlink ${name}`);
    await phone.tap('Unlink');
    await retryUntilSuccess(() => expect(pullRecords(browser)).rejects.toMatchObject({ reason: 'link-revoked' }));
    await phone.seeGone(name);

    // The server trims a time from a clock that runs ahead, which must not make the phone in hand look silent.
    await phone.pass(3 * DAY);
    await phone.see('Last seen 6 days ago');
    await phone.see(/^Preview phone\nBlocking is off\nThis phone$/);
});

test('a phone that signs in without Pro can unlink a browser that was linked earlier', async () => {
    const account = await proAccount();
    const browser = await linkedBrowser(account, 'Shared laptop');
    await grantPro(account, 'expired');
    const phone = await signedInPhone(account);
    await openDevices(phone);

    await phone.tap('Unlink Shared laptop');
    await phone.tap('Unlink');

    await retryUntilSuccess(() => expect(pullRecords(browser)).rejects.toMatchObject({ reason: 'link-revoked' }));
    await phone.see('Link your computer');
});
