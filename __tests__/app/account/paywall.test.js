import { retryUntilSuccess } from '../../../scripts/polling';
import { DAY } from '../../../src/core/days/units';
import { pullRecords, signedInAccount } from '../../support/accounts';
import { setUpPhones } from '../../support/phone';
import { buyPro, followLink, signIn } from '../../support/phoneAccount';
import { anEvent } from '../../support/records';

const openPhone = setUpPhones();

test('buying asks for sign-in, changes nothing unless the store accepts, and then uploads the backlog', async () => {
    const account = await signedInAccount();
    const backlog = anEvent();
    const phone = await openPhone({ records: [backlog] });
    await phone.control('Store: unreachable');
    await phone.tap('Settings');
    await phone.tap('Free plan');
    await phone.see('Try again');
    await phone.control('Store: accepts');
    await phone.tap('Try again');
    await phone.tap('Monthly');
    await phone.tap('Sign in to subscribe');
    await followLink(phone, account.email);
    await phone.see(/^\$6\.99 a month\. Renews/);
    await phone.tap('Restore purchases');
    await phone.see('The store has no subscription to restore.');

    const messages = {
        refuses: /^The store declined/,
        cancels: /^Cancelled/,
        unreachable: /^We couldn’t reach the store/,
    };
    for (const [answer, message] of Object.entries(messages)) {
        await phone.control(`Store: ${answer}`);
        await phone.tap('Subscribe');
        await phone.see(message);
    }
    expect(await pullRecords(account)).toEqual([]);

    await phone.control('Store: slow');
    await phone.tap('Subscribe');
    await phone.see('Waiting for the store');
    await phone.tap('Cancel');
    await phone.see('Subscribe');
    await phone.control('Store: accepts');
    await phone.see('Pro is on');
    await retryUntilSuccess(async () => expect(await pullRecords(account)).toContainEqual(backlog));
});

test('a purchase that cannot be verified outlasts a restart, and is confirmed on reconnecting', async () => {
    const phone = await openPhone();
    await signIn(phone);
    await phone.tap('Free plan');
    await phone.control('Network: offline');
    await phone.tap('Subscribe');
    await phone.see('Your purchase is safe');
    await phone.control('Store: unreachable');
    await phone.restart();
    await phone.tap('Settings');
    await phone.see(/^No connection/);
    await phone.control('Network: online');
    await phone.see(/^Ebbline Pro\nRenews on/);
});

test('a subscription goes through grace to its end, and serves only its own account', async () => {
    const phone = await openPhone();
    await signIn(phone);
    await buyPro(phone);
    await phone.control('Entitlement: grace');
    await phone.tap('Home');
    await phone.tap('Update payment');
    expect(await phone.knob('lastOpened')).toMatch(/account\/subscriptions$/);

    await phone.control('Network: offline');
    await phone.setClock(Date.now() + 16 * DAY);
    await phone.restart();
    await phone.tap('Settings');
    await phone.see('Pro has ended');
    await phone.setClock(Date.now());
    await phone.tap('Sign out');
    await phone.see('Sign out?');
    await phone.tap('Sign out');

    await phone.tap('Continue with email');
    await phone.control('Network: online');
    await followLink(phone, (await signedInAccount()).email);
    await phone.tap('Settings');
    await phone.tap('Free plan');
    await phone.see('Monthly');
    await phone.tap('Restore purchases');
    await phone.see(/^That subscription belongs to another Ebbline account/);
});

describe('legal links', () => {
    const openPaywall = async phone => {
        await phone.tap('Settings');
        await phone.tap('Free plan');
    };

    test.each([
        ['Terms of use', 'https://ebbline.example/terms'],
        ['Privacy policy', 'https://ebbline.example/privacy'],
    ])('"%s" opens its configured URL', async (label, expectedUrl) => {
        const phone = await openPhone();
        await openPaywall(phone);
        await phone.see('Monthly');

        await phone.tap(label);

        await retryUntilSuccess(async () => expect(await phone.knob('lastOpened')).toBe(expectedUrl));
    });

    test('a build without the URLs links only to the in-app privacy summary', async () => {
        const phone = await openPhone();
        await Promise.all([phone.page.waitForNavigation(), phone.control('Backend: none')]);
        await openPaywall(phone);

        await phone.see('Privacy summary');
        expect(await phone.shows(/^(Terms of use|Privacy policy)$/)).toBe(false);
        await phone.tap('Privacy summary');
        await phone.see('Browsing stays on your device');
    });
});
