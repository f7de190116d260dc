import { HOUR } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';
import { expectOutside, expectSnapshot, tapThrough, withBrowserLayer } from '../support/phoneProtection';
import { aDevice, aRule, EARLIER } from '../support/records';

const openPhone = setUpPhones();

test('check 10: a refused or revoked permission leaves the filter off, with "Permission needed" and a retry', async () => {
    const phone = await openPhone({ pro: true });
    await phone.control('Permission answer: deny');
    await tapThrough(phone, 'Guard off · Filter off', 'Network filter', 'Agree');
    await phone.see('Permission needed');
    await phone.seeChecked('Network filter', false);

    await phone.control('Permission answer: allow');
    await phone.tap('Try again');
    await phone.seeChecked('Network filter');

    await phone.control('Revoke the filter’s permission');
    await phone.see('Permission needed');
    await phone.seeChecked('Network filter', false);
    await phone.tap('Leave it off');
    await phone.see('Not blocking yet');
});

test('onboarding asks Android for nothing until each disclosure is agreed to, and keeps the set-up for Pro', async () => {
    const phone = await openPhone({ settings: { stage: 'onboarding' } });
    await phone.tap('Skip');
    await phone.see('Your styles');
    await tapThrough(phone, 'Skip', 'Network filter', 'Not now', 'Browser guard', 'Open phone settings');
    await phone.see(/AccessibilityService API/);
    await phone.tap('Not now');
    expect([await phone.knob('lastOpened'), await phone.knob('filterLayer')]).toEqual([null, null]);

    await tapThrough(phone, 'Open phone settings', 'Agree', 'Done', 'Network filter', 'Agree');
    await phone.seeChecked(/Network filter[^]*Ready. Starts with Pro/);
});

test('on Android a dead service, a dead filter and Private DNS are each named and repaired', async () => {
    const phone = await withBrowserLayer(await openPhone({ pro: true }));
    await phone.control('Browser layer: stopped');
    await phone.tap(/Guard off[^]*Browser guard has stopped/);
    await phone.see('Stopped');
    await tapThrough(phone, 'Repair', 'Open phone settings', 'Done', 'Network filter', 'Agree');
    await phone.seeChecked('Network filter');

    await phone.control('Kill the filter');
    await phone.tap('Restart the filter');
    await phone.control('Private DNS: named host');
    await phone.see('Private DNS is in the way');
    await phone.tap('Open Network settings');
    await phone.see('This phone is protected');

    await phone.control('Other browser: unreadable');
    await phone.see(/can’t read Pocket Browser/);
    await phone.control('Browser layer: off');
    await phone.see('Permission needed');
});

test('Home warns of an extension or a linked browser that has been silent for 48 hours', async () => {
    const laptop = aDevice({
        id: 'laptop',
        kind: 'desktop_ext',
        extensionEnabled: true,
        lastSeenAt: Date.now() - 47 * HOUR,
    });
    const phone = await withBrowserLayer(await openPhone({ pro: true, records: [laptop] }), 'ios');
    await phone.see('Extension on · Filter off');
    expect(await phone.shows(/gone quiet/)).toBe(false);
    await phone.leave();
    await phone.pass(HOUR);
    await phone.comeBack();
    await phone.see('A linked browser has gone quiet');
    await phone.control('Age the heartbeat');
    await phone.tap(/Safari extension has gone quiet/);
    await phone.see('Last seen 3 days ago');
});

test('with 51 blocks on iOS the extension enforces all, and the filter says which it covers', async () => {
    const records = Array.from({ length: 51 }, (_, index) =>
        aRule(`site${index}.example`, { createdAt: EARLIER + index }),
    );
    const phone = await withBrowserLayer(await openPhone({ pro: true, records }), 'ios');
    await tapThrough(phone, 'Protection', 'Screen Time filter');
    await phone.see('A silent backstop');
    await phone.tap('Continue');
    await phone.see(/covers your newest 49 of 51 blocked sites/);
    await phone.control('Visit', 'site0.example');
    await expectOutside(phone, 'Safari plays the interruption');

    await tapThrough(phone, 'Block list', 'Show names');
    await phone.fill('Find in this list', 'site1.');
    await phone.see(/^site1.example\nExtension only/);
    await phone.fill('Find in this list', 'site2.');
    await phone.see('site2.example');
    await phone.seeGone(/Extension only/);
});

test('"Test my protection" hears from each layer, asks about the iOS filter, and records no event', async () => {
    const phone = await withBrowserLayer(await openPhone({ pro: true }));
    await tapThrough(
        phone,
        'Protection',
        'SafeSearch',
        'Network filter',
        'Agree',
        'Test my protection',
        'Test the browser',
    );
    await expectSnapshot(phone, { safeSearch: true });
    await phone.see(/^Browser guard\nPassed just now/);
    await phone.tap('Test the filter');
    await phone.see(/^Network filter\nPassed just now/);
    await phone.control('Private DNS: named host');
    await phone.tap('Test the filter');
    await phone.see(/^Network filter\nNo report/);

    await phone.control('Platform: ios');
    await phone.see('Screen Time filter');
    await tapThrough(phone, 'Test the filter', 'Something else');
    await phone.see(/The filter missed the test address/);
    await tapThrough(phone, 'Test the filter', '“Website Not Allowed”');
    await phone.see(/^Screen Time filter\nPassed just now/);
    expect(await phone.stored('event')).toEqual([]);
});
