import { retryUntilSuccess } from '../../scripts/polling';
import { setUpPhones } from '../support/phone';

const openPhone = setUpPhones();

const now = Date.parse('2026-12-01T12:00Z');
const expectScheduled = (phone, titles) =>
    retryUntilSuccess(async () =>
        expect((await phone.knob('scheduledNotifications')).map(({ title }) => title)).toEqual(titles),
    );

test('onboarding sets the quit date, notifications and both styles, then offers the plans', async () => {
    const phone = await openPhone({ now, settings: { stage: 'onboarding' } });
    await phone.fill('Quit date', '2026-12-02');
    await phone.see(/hasn’t come yet/);
    await phone.seeDisabled('Continue');
    await phone.fill('Quit date', '2026-05-01');
    for (const control of ['Milestone notifications', 'Continue', 'The ick', 'Continue', 'Finish', 'Close']) {
        await phone.tap(control);
    }
    await phone.see('214 days clean');
    await expectScheduled(phone, ['365 days']);
    expect(await phone.stored('style')).toMatchObject([{ slot: 'blocked', style: 'ick' }]);

    await phone.tap('I slipped');
    await phone.tap('Save');
    await expectScheduled(phone, ['1 day', ...[3, 7, 14, 30, 60, 90, 180, 365].map(days => `${days} days`)]);
    await phone.tap('Settings');
    await phone.tap('Milestone notifications');
    await expectScheduled(phone, []);
});

test('every onboarding step can be skipped, and it is not shown again', async () => {
    const phone = await openPhone({ settings: { stage: 'onboarding' } });
    for (const step of ['Your start', 'Your styles', 'Your protection']) {
        await phone.see(step);
        await phone.tap('Skip');
    }
    await phone.tap('Close');
    await phone.restart();
    await phone.see('0 days clean');
    expect(await phone.stored('style')).toEqual([]);
});

test('settings change the quit date and appearance, and explain a refused permission or a failed save', async () => {
    const phone = await openPhone({ now });
    await phone.tap('Settings');
    await phone.tap('Quit date');
    await phone.fill('Quit date', '2026-11-21');
    await phone.tap('Save');
    await phone.see('Nov 21, 2026');
    await phone.tap('Light');
    await phone.seeChecked('Light');

    await phone.control('Permission answer: deny');
    await phone.tap('Milestone notifications');
    await phone.see('Open phone settings');
    await phone.seeChecked('Milestone notifications', false);
    await phone.tap('Contact support');
    expect(await phone.knob('lastOpened')).toBe('mailto:support@ebbline.example');

    await phone.control('Storage: full');
    await phone.tap('Record site names');
    await phone.see(/couldn’t be saved/);
    await phone.seeChecked('Record site names');

    await phone.restart();
    await phone.see('10 days clean');
    await phone.tap('Settings');
    await phone.seeChecked('Light');
});

// react-native-web applies `Appearance.setColorScheme` to the root element. An empty value follows the system.
const expectNativeColorScheme = ({ page }, expected) =>
    retryUntilSuccess(async () => expect(await page.$eval('html', root => root.style.colorScheme)).toBe(expected));

test('native controls use the chosen appearance', async () => {
    const phone = await openPhone({ settings: { appearance: 'dark' } });

    await expectNativeColorScheme(phone, 'dark');
});

test('Automatic removes the native color scheme override', async () => {
    const phone = await openPhone({ settings: { appearance: 'dark' } });
    await expectNativeColorScheme(phone, 'dark');

    await phone.tap('Settings');
    await phone.tap('Automatic');

    await expectNativeColorScheme(phone, '');
});
