import { SECOND } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';
import { expectStored, tapThrough } from '../support/phoneProtection';
import { aStyle } from '../support/records';

const openPhone = setUpPhones();
const SMALL = { width: 320, height: 568 };

test('a double tap neither logs a slip nor answers the player', async () => {
    const phone = await openPhone({ ...SMALL, pro: true, records: [aStyle('panic', { openAnywayDelaySec: 0 })] });
    await phone.doubleTap('I slipped', 'Log a slip');
    await tapThrough(phone, 'Cancel', 'Styles', 'Panic');
    await phone.doubleTap('Preview', 'Choose whenever you like');
    await phone.tap('Close');
    expect(await phone.stored('slip')).toEqual([]);
});

test('a double tap on the widget is one play, and one on Done opens no tab', async () => {
    const link = 'ebbline://panic?source=widget';
    const phone = await openPhone({ link });
    await phone.see('You can choose in 5 seconds');
    await phone.control('Open link', link);
    await phone.pass(5 * SECOND);
    await phone.tap("I'm good");
    await phone.see('Done');

    await phone.control('Open link', link);
    await phone.see('You can choose in 5 seconds');
    await phone.control('Open link', link);
    await phone.pass(5 * SECOND);
    await phone.tap("I'm good");
    await phone.doubleTap('Done', 'I slipped');
    await phone.see(/^Urges resisted: 2/);
    await expectStored(phone, 'event', [{ outcome: 'resisted' }, { outcome: 'resisted' }]);
});

test('a double tap skips no step of onboarding and answers no disclosure', async () => {
    const phone = await openPhone({ settings: { stage: 'onboarding' } });
    await phone.doubleTap('Continue', 'Your styles');
    await phone.doubleTap('Skip', 'Your protection');
    await phone.tap('Browser guard');
    await phone.doubleTap('Open phone settings', 'Accessibility access');
    await phone.tap('Agree');
    await phone.see('Ready. Starts with Pro');
});

test('a double tap acts once, except on a stepper', async () => {
    const phone = await openPhone({ pro: true });
    await tapThrough(phone, 'Protection', 'Cooling-off');
    await phone.doubleTap('Increase Wait', '9 h');
    await phone.doubleTap('Turn on cooling-off', 'Turn off cooling-off');
    await expectStored(phone, 'preferences', [{ coolingOffHours: 10 }]);

    await tapThrough(phone, 'Back', 'Block list');
    await phone.fill('Block a site', 'adult.example');
    await phone.doubleTap('Add', 'Added.');
    await expectStored(phone, 'rule', [{ domain: 'adult.example' }]);
    expect([await phone.shows('Added.'), await phone.shows(/cooling off/)]).toEqual([true, false]);
});
