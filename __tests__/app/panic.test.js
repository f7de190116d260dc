import { retryUntilSuccess } from '../../scripts/polling';
import { HOUR, MINUTE, SECOND } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';
import { expectStored } from '../support/phoneProtection';
import { aStyle } from '../support/records';

const openPhone = setUpPhones();

const WIDGET = 'ebbline://panic?source=widget';
const withPanicStyle = (changes, options) => openPhone({ pro: true, records: [aStyle('panic', changes)], ...options });
const playing = (phone, style) => phone.page.waitForSelector(`[data-testid=player-${style}]`);
const expectEvents = (phone, events) => expectStored(phone, 'event', events);

const outwait = async phone => {
    await phone.see(/^You can choose in/);
    await phone.pass(5 * SECOND);
};

test('check 4: resisting a panic counts one urge and 20 minutes, with no account, Pro or network', async () => {
    const phone = await openPhone();
    await phone.see(/^Urges resisted: 0/);
    await phone.page.setOfflineMode(true);
    await phone.tap('Panic');
    await outwait(phone);
    await phone.tap("I'm good");
    await phone.tap('Done');
    await phone.see('Urges resisted: 1. 1 this streak');
    await phone.page.setOfflineMode(false);
    await phone.restart();
    await phone.see(/^Time saved: 20 min/);
    await expectEvents(phone, [{ source: 'panic_app', outcome: 'resisted', triggerDomain: null }]);
});

test('check 5: the widget opens the panic style from a cold start, ahead of sign-in', async () => {
    const phone = await withPanicStyle({ style: 'ick' }, { link: WIDGET, settings: { stage: 'welcome' } });
    await playing(phone, 'ick');
    await outwait(phone);
    await phone.tap("I'm good");
    await expectEvents(phone, [{ source: 'widget', style: 'ick', outcome: 'resisted' }]);
});

test('the countdown runs in visible time and ignores the wall clock', async () => {
    const phone = await openPhone();
    await phone.tap('Panic');
    await phone.see('You can choose in 5 seconds');
    await phone.pass(2 * SECOND);
    await phone.leave();
    await phone.pass(MINUTE);
    await phone.comeBack();
    await phone.see('You can choose in 3 seconds');
    await phone.setClock(Date.now() + HOUR);
    await phone.pass(SECOND);
    await phone.see('You can choose in 2 seconds');
    await phone.seeDisabled('Open anyway');
    await phone.pass(2 * SECOND);
    await phone.tap('Open anyway');
    await phone.see(/^Urges resisted: 0/);
    await expectEvents(phone, [{ outcome: 'bypassed' }]);
});

test('closing the player, or killing the app, gives one abandoned event each', async () => {
    const phone = await openPhone();
    await phone.tap('Panic');
    await phone.tap('Close');
    const begun = async () => (await phone.storage.getMany(['documents/plays.json']))['documents/plays.json'];
    await retryUntilSuccess(async () => expect(await begun()).not.toContain('panic_app'));
    await phone.tap('Panic');
    await retryUntilSuccess(async () => expect(await begun()).toContain('panic_app'));
    await phone.restart();
    await expectEvents(phone, [{ outcome: 'abandoned' }, { outcome: 'abandoned' }]);
});

test('a full disk is shown, and the outcome is saved on a retry', async () => {
    const phone = await withPanicStyle({ openAnywayDelaySec: 0 });
    await phone.control('Storage: full');
    await phone.tap('Panic');
    await phone.tap("I'm good");
    await phone.see('Try again');
    expect(await phone.stored('event')).toEqual([]);
    await phone.control('Storage: free');
    await phone.tap('Try again');
    await phone.tap('Done');
    await phone.see(/^Urges resisted: 1/);
});

test('each slot keeps its own style and tuning, and Preview plays them free and records nothing', async () => {
    const phone = await openPhone();
    for (const control of ['Styles', 'Memes', 'Increase Duration', 'Decrease Items', 'Increase Countdown', 'Sound']) {
        await phone.tap(control);
    }
    await phone.seeChecked('Sound');
    await phone.tap('Preview');
    await playing(phone, 'memes');
    await phone.see('Mute');
    await phone.see('You can choose in 6 seconds');
    await phone.pass(6 * SECOND);
    await phone.tap("I'm good");
    await phone.tap('Done');
    await phone.tap('Panic');
    await phone.seeChecked('Surprise');
    expect(await phone.stored('event')).toEqual([]);
    expect(await phone.stored('style')).toMatchObject([
        { slot: 'blocked', style: 'memes', durationSec: 35, itemCount: 2, openAnywayDelaySec: 6, soundOn: true },
    ]);
});

test('when media fails the player shows text, and it breathes if the delay outlasts the items', async () => {
    const phone = await withPanicStyle({ style: 'memes', durationSec: 10, itemCount: 5, openAnywayDelaySec: 30 });
    let refused = 0;
    await phone.page.setRequestInterception(true);
    phone.page.on('request', request => {
        const isMedia = ['image', 'media'].includes(request.resourceType());
        refused += Number(isMedia);
        return isMedia ? request.abort() : request.continue();
    });
    await phone.tap('Panic');
    for (let left = 30; left > 20; left -= 2) {
        await phone.see(`You can choose in ${left} seconds`);
        await phone.page.waitForSelector('[data-testid^=item-memes]:not(:has(img, video))');
        await phone.pass(2 * SECOND);
    }
    await phone.see('Breathe in');
    expect(refused).toBeGreaterThan(0);
});

test('my reason ends the interruption as plain text, with one more minute on offer', async () => {
    const reason = '<b>Sleep</b> {{count}} $t(save) 👨‍👩‍👧 \u202Eabc';
    const phone = await openPhone();
    await phone.tap('Settings');
    await phone.tap('My reason');
    await phone.fill('Why I’m doing this', reason);
    await phone.fill('What I’ll do instead', 'Fill the kettle');
    await phone.tap('Save');
    await phone.tap('Home');
    await phone.tap('Panic');
    await outwait(phone);
    await phone.pass(30 * SECOND);
    await phone.see(reason);
    await phone.see(/Fill the kettle/);
    await phone.tap('One more minute');
    await phone.see('Breathe in');
    expect(await phone.stored('reason')).toMatchObject([{ text: reason, shareWithBrowsers: false }]);
});

test('a malformed link does nothing, and the widget interrupts a half-written slip without losing it', async () => {
    const phone = await openPhone({ link: 'ebbline://interrupt?url=https://adult.example/' });
    await phone.tap('I slipped');
    await phone.fill('Note (optional)', 'Half written');
    for (const link of ['ebbline://Browser?url=https://adult.example/', 'ebbline://%', '', WIDGET]) {
        await phone.control('Open link', link);
    }
    await phone.tap('Close');
    await phone.tap('Save');
    await phone.see('Logged. Fresh start today.');
    expect(await phone.stored('slip')).toMatchObject([{ note: 'Half written' }]);
    await expectEvents(phone, [{ source: 'widget' }]);
});
