import { retryUntilSuccess } from '../../../scripts/polling';
import { DAY } from '../../../src/core/days/units';
import { proAccount, pullRecords, pushRecords } from '../../support/accounts';
import { setUpPhones } from '../../support/phone';
import { followLink, newEmail, requestLink, seeUrgesResisted, signIn } from '../../support/phoneAccount';
import { anEvent, aProfile } from '../../support/records';

const openPhone = setUpPhones();
const newInstall = contents => openPhone({ settings: { stage: 'welcome' }, ...contents });

const keptLogins = phone =>
    phone.page.evaluate(() => Object.keys(localStorage).filter(key => /^(keychain|firebase)/.test(key)));

const accountWithHistory = async () => {
    const account = await proAccount();
    const profile = aProfile({ quitStartAt: Date.now() - 200 * DAY, timezone: 'UTC' });
    await pushRecords(account, [profile, anEvent()]);
    return { ...account, profile };
};

test('a first sign-in by a link that starts the app leads to onboarding, and a later one to Home', async () => {
    const phone = await newInstall();
    const email = newEmail();
    await phone.tap('Continue with email');
    await phone.fill('Email', '<img src=x onerror=alert(1)> 🌊');
    await phone.tap('Email me a link');
    await phone.see(/^Enter a whole email address/);
    await phone.fill('Email', ` \u200b${email.toUpperCase().replace('@', '＠')}\u00a0`);
    await phone.tap('Email me a link');
    await phone.see(new RegExp(`^We sent a link to ${email}\\.`));
    await phone.tap('Sign in another way');
    const link = await requestLink(phone, email);
    await phone.restart(`https://demo-ebbline.firebaseapp.com/__/auth/links?link=${encodeURIComponent(link)}`);
    await phone.see('Your start');

    const second = await newInstall();
    await second.tap('Continue with email');
    await requestLink(second, email);
    await second.control('Open link', link);
    await second.see('That link no longer works');
    await second.tap('Send a new link');
    await second.see('Check your email');
    await second.control('Open the emailed link');
    await second.see('Panic');
});

test('a link opened on another phone asks for the address it was sent to', async () => {
    const asker = await newInstall();
    const email = newEmail();
    await asker.tap('Continue with email');
    const phone = await openPhone({ link: await requestLink(asker, email) });
    await phone.see('Confirm your email');
    await phone.fill('Email', newEmail());
    await phone.tap('Continue');
    await phone.see('This link was sent to a different address.');
    await phone.fill('Email', email);
    await phone.tap('Continue');
    await phone.tap('Settings');
    await phone.see(email);
});

test('a refused or unreachable sign-in can be tried again, and a cancelled one stays cancelled', async () => {
    const phone = await newInstall();
    await phone.control('Set their email', newEmail());
    await phone.control('Network: slow');
    await phone.tap('Continue with Apple');
    await phone.see('Connecting');
    await phone.tap('Cancel');
    const lateSuccess = phone.page.waitForResponse(
        reply => reply.url().includes('signInWithIdp') && reply.status() === 200,
    );
    await phone.control('Network: online');
    await lateSuccess;
    await phone.page.waitForNetworkIdle({ idleTime: 200 });
    expect(await keptLogins(phone)).toEqual([]);

    await phone.control('Apple or Google: refuses');
    await phone.tap('Continue with Google');
    await phone.see('That didn’t go through');
    await phone.control('Apple or Google: accepts');
    await phone.control('Network: offline');
    await phone.tap('Try again');
    await phone.see('No connection');
    await phone.control('Network: online');
    await phone.tap('Try again');
    await phone.see('Your start');
});

test('a login outlasts an offline launch but not a reinstall, and no signed-out launch loads Firebase', async () => {
    const phone = await openPhone();
    const loadedFirebase = () =>
        phone.page.evaluate(() =>
            performance.getEntriesByType('resource').some(({ name }) => name.includes('previewFirebase')),
        );
    const email = await signIn(phone);
    expect(await loadedFirebase()).toBe(true);
    await phone.control('Network: offline');
    await phone.restart();
    await phone.tap('Settings');
    await phone.see(/^No connection/);
    await phone.see(email);
    expect(await keptLogins(phone)).toHaveLength(2);

    await phone.storage.removeMany(await phone.storage.getAllKeys());
    await phone.restart();
    await phone.tap('Continue without an account');
    await phone.see('Your start');
    await retryUntilSuccess(async () => expect(await keptLogins(phone)).toEqual([]));
    expect(await loadedFirebase()).toBe(false);
});

describe('records made signed out meet an account that has its own', () => {
    const reachQuestion = async () => {
        const account = await accountWithHistory();
        const today = aProfile({ quitStartAt: Date.now(), timezone: 'UTC', updatedAt: Date.now() });
        const phone = await openPhone({ records: [today, anEvent(), anEvent()] });
        await phone.tap('Settings');
        await phone.tap('Sign in');
        await followLink(phone, account.email);
        await phone.see('Add this phone’s records?');
        const expectEverywhere = async events => {
            await phone.tap('Settings');
            await phone.see('Everything is up to date');
            await seeUrgesResisted(phone, events);
            const onServer = await pullRecords(account);
            expect(onServer.filter(({ type }) => type === 'event')).toHaveLength(events);
            expect([onServer[0], ...(await phone.stored('profile'))]).toEqual([account.profile, account.profile]);
        };
        return { phone, account, expectEverywhere };
    };

    test('nothing moves before the answer, and adding keeps the account’s quit date', async () => {
        const { phone, account, expectEverywhere } = await reachQuestion();
        expect(await keptLogins(phone)).toEqual([]);
        expect(await pullRecords(account)).toHaveLength(2);
        await phone.tap('Add to my account');
        await expectEverywhere(3);
    });

    test('discarding asks once more', async () => {
        const { phone, expectEverywhere } = await reachQuestion();
        await phone.tap('Discard this phone’s records');
        await phone.see('3 changes are only on this phone');
        await phone.tap('Discard and sign in');
        await expectEverywhere(1);
    });
});

test('a build with no backend says so, and still opens', async () => {
    const phone = await newInstall();
    await Promise.all([phone.page.waitForNavigation(), phone.control('Backend: none')]);
    await phone.see(/^Accounts aren’t set up/);
    await phone.tap('Continue without an account');
    for (const step of ['Your start', 'Your styles', 'Your protection']) {
        await phone.see(step);
        await phone.tap('Skip');
    }
    await phone.see('Purchases are unavailable');
    await phone.tap('Close');
    await phone.see('Panic');
});
