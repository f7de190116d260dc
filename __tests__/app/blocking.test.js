import { retryUntilSuccess } from '../../scripts/polling';
import { DAY, MINUTE, SECOND } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';
import { buyPro, signIn } from '../support/phoneAccount';
import { expectOutside, expectSnapshot, expectStored, tapThrough, withBrowserLayer } from '../support/phoneProtection';
import { anEvent, aProfile, aReason, aRule, aStyle } from '../support/records';

const openPhone = setUpPhones();

const NO_DELAY = aStyle('blocked', { openAnywayDelaySec: 0 });
const openProtected = async (records, platform) => withBrowserLayer(await openPhone({ pro: true, records }), platform);

test('check 1, check 2 and check 12: a listed site is interrupted, opens once after the delay, and leaves only its domain', async () => {
    const phone = await openProtected([]);
    await phone.control('Visit', 'https://WWW.Example.xxx/secret-path?q=secret-query');
    await phone.seeDisabled('Open anyway');
    await phone.pass(2 * SECOND);
    await phone.see('You can choose in 3 seconds');
    await (await phone.seeDisabled('Open anyway')).click();
    expect(await phone.stored('event')).toEqual([]);

    await phone.pass(4 * SECOND);
    await phone.tap('Open anyway');
    await phone.see(/web view shows .*secret-path/);
    await expectStored(phone, 'event', [
        { source: 'browser_ext', style: 'stoic', outcome: 'bypassed', triggerDomain: 'example.xxx' },
    ]);
    expect(await phone.knob('sitePass')).toEqual(['www.example.xxx', 'example.xxx']);
    expect(JSON.stringify(await phone.storage.getMany(await phone.storage.getAllKeys()))).not.toMatch(/secret/);

    await phone.tap('Next page of this site');
    await phone.seeDisabled('Open anyway');
    await phone.tap('Close');
    await phone.see('I slipped');
    expect(await phone.shows(/web view shows/)).toBe(false);
    expect(await phone.knob('sitePass')).toEqual([]);
});

test('check 3: an allowed subdomain of a blocked site loads', async () => {
    const phone = await openProtected([aRule('adult.example')]);
    await tapThrough(phone, 'Protection', 'Block list', 'Allowed');
    await phone.fill('Allow a site', 'help.adult.example');
    await phone.tap('Add');
    await expectSnapshot(phone, { block: ['adult.example'], allow: ['help.adult.example'] });
    await phone.control('Visit', 'help.adult.example');
    await expectOutside(phone, 'The page loaded');
    await phone.control('Visit', 'adult.example');
    await phone.see("I'm good");
});

test('check 11: with Pro expired a listed site shows Unlock, records nothing, and Panic still plays', async () => {
    const entitlement = { proStatus: 'expired', proExpiresAt: Date.now() - DAY, willRenew: false };
    const phone = await withBrowserLayer(await openPhone({ documents: { entitlement } }));
    await phone.see('Blocking needs Pro');
    await phone.control('Visit', 'example.xxx');
    await phone.see('Unlock blocking');
    await tapThrough(phone, 'Continue to the site', /^Panic/, 'Close');
    await expectStored(phone, 'event', [{ source: 'panic_app' }]);
});

test('a paused app on Android is interrupted, and "Open anyway" gives it five minutes', async () => {
    const phone = await openProtected([NO_DELAY]);
    await tapThrough(phone, 'Protection', 'Paused apps', 'Clips', 'Back');
    await phone.see('1 app');
    await phone.control('Open a paused app');
    await phone.tap('Open anyway');
    await phone.see('1 app');
    await expectStored(phone, 'event', [{ source: 'filter_layer', outcome: 'bypassed', triggerDomain: null }]);
    await phone.control('Open a paused app');
    await expectOutside(phone, 'The app opened');
    await phone.pass(5 * MINUTE);
    await phone.control('Open a paused app');
    await phone.see("I'm good");
});

test('on iOS, Safari’s pass lasts until the app is left, and the user goes back to a paused app by hand', async () => {
    const phone = await openProtected([NO_DELAY], 'ios');
    await tapThrough(phone, 'Protection', 'Screen Time filter', 'Continue');
    await phone.seeChecked('Screen Time filter');
    await phone.control('Visit', 'example.xxx/page');
    await phone.control('Open anyway in Safari');
    await phone.tap('A site that is not listed');
    await phone.see(/web view shows https:..news.example/);
    await expectStored(phone, 'event', [{ source: 'browser_ext', outcome: 'bypassed' }]);
    await expectStored(phone, 'device', [{ kind: 'phone' }, { kind: 'browser_ext', extensionEnabled: true }]);

    await phone.leave();
    await phone.seeGone(/web view shows/);
    await phone.comeBack();

    await phone.control('Permission answer: deny');
    await tapThrough(phone, 'Paused apps', 'Choose apps');
    await phone.see('Permission needed');
    await phone.control('Permission answer: allow');
    await phone.tap('Try again');
    await phone.see('2 apps are paused');
    await phone.control('Open a paused app');
    await phone.tap('Open anyway');
    await phone.see(/open for five minutes/);
});

test('the queue is kept until it is stored, and a bad entry holds nothing up', async () => {
    const phone = await openProtected([], 'ios');
    const entries = [
        '{"version":1,"kind":"ev',
        JSON.stringify({ version: 1, kind: 'event', event: anEvent({ triggerDomain: 'adult.example/path' }) }),
        JSON.stringify({ version: 1, kind: 'event', event: anEvent({ id: 'good' }) }),
        JSON.stringify({ version: 1, kind: 'suggestion', domain: 'art.example', at: Date.now() }),
    ];
    const queue = entries.map((json, index) => ({ id: String(index), json }));
    await phone.page.evaluate(text => localStorage.setItem('preview/queue', text), JSON.stringify(queue));
    await phone.control('Storage: full');
    await phone.restart();
    await phone.see('Your latest changes aren’t in effect');
    expect(await phone.knob('queue')).toEqual(queue);

    await phone.control('Storage: free');
    await phone.leave();
    await phone.comeBack();
    await retryUntilSuccess(async () => expect(await phone.knob('queue')).toEqual([]));
    await expectStored(phone, 'event', [{ id: 'good' }]);
    await expectStored(phone, 'suggestion', [{ id: 'art.example' }]);
    await phone.seeGone('Your latest changes aren’t in effect');
});

test('the snapshot carries the streak, a year of rollovers and the newest rules first, and follows a slip', async () => {
    const quitStartAt = Date.now() - 6.5 * DAY;
    const rules = [
        aRule('old.example'),
        aRule('gone.example', { deleted: true }),
        aRule('new.example', { createdAt: quitStartAt }),
    ];
    const phone = await openProtected([aProfile({ quitStartAt, timezone: 'UTC' }), aReason(), anEvent(), ...rules]);
    const { streak, ...snapshot } = await phone.knob('snapshot');
    expect(snapshot).toMatchObject({
        proEndsAt: null,
        block: ['new.example', 'old.example'],
        urgesResisted: 1,
        reason: { nextAction: 'Walk' },
    });
    expect([streak.days, streak.rollovers[0], streak.rollovers[365]]).toEqual([
        6,
        quitStartAt + 7 * DAY,
        quitStartAt + 372 * DAY,
    ]);
    await tapThrough(phone, 'I slipped', 'Save');
    await expectSnapshot(phone, { streak: { days: 0 } });
});

test('buying Pro starts the layers, and signing out clears them', async () => {
    const phone = await withBrowserLayer(await openPhone({ records: [aRule('adult.example')] }));
    await tapThrough(phone, 'Protection', 'Network filter', 'Agree', 'Paused apps', 'Clips', 'Back');
    await signIn(phone);
    await buyPro(phone);
    await expectSnapshot(phone, { proEndsAt: null, block: ['adult.example'] });
    await expectStored(phone, 'device', [{ kind: 'phone', extensionEnabled: true }]);

    await phone.tap('Sign out');
    await phone.see('Sign out?');
    await phone.tap(/^Sign out/);
    await retryUntilSuccess(async () => expect(await phone.knob('snapshot')).toBeNull());
    expect([await phone.knob('filterLayer'), await phone.knob('pausedApps')]).toEqual(['off', []]);
    expect(await phone.stored('device')).toEqual([]);
});
