import { HOUR } from '../../src/core/days/units';
import storedFormat from '../fixtures/formats/protection-v1.json';
import { setUpPhones } from '../support/phone';
import { tapThrough, withBrowserLayer } from '../support/phoneProtection';
import { aRule, aStyle, aSuggestion, somePreferences } from '../support/records';
import { expectFinished } from '../support/screenAudit';

const openPhone = setUpPhones();

describe.each(['dark', 'light'])('in the %s theme', appearance => {
    const tour = async options => {
        const phone = await openPhone({ settings: { appearance }, ...options });
        const audit = async (name, taps, landmark) => {
            await tapThrough(phone, ...taps);
            await phone.see(landmark);
            await expectFinished(phone, `${name}-${appearance}`);
        };
        return { phone, audit };
    };

    test('the screens that set up protection are finished', async () => {
        const { phone, audit } = await tour({ pro: true, records: [aStyle('blocked', { openAnywayDelaySec: 0 })] });
        await audit('guide', ['Protection', 'Browser guard'], 'Open phone settings');
        await audit('consent', ['Open phone settings'], 'Agree');
        await audit('protection', ['Agree', 'Done', 'Network filter', 'Agree'], 'This phone is protected');
        await phone.control('Visit', 'free-porn-videos.example');
        await audit('site-player', [], 'Not an adult site?');
        await audit('one-visit', ['Open anyway'], /web view shows/);
        await audit('apps-android', ['Close', 'Paused apps', 'Clips'], 'Find an app');
        await phone.control('Platform: ios');
        await audit('apps-ios', [], 'Choose apps');
        await audit('test', ['Back', 'Test my protection', 'Test the filter', 'Test the browser'], /^Passed/);
        await phone.control('Revoke the filter’s permission');
        await audit('protection-warning', ['Back'], 'Permission needed');
    });

    test('the locked screens are finished', async () => {
        const { phone, audit } = await tour();
        await withBrowserLayer(phone);
        await audit('protection-locked', ['Protection'], 'See plans');
        await audit('blocked-empty', ['Block list'], 'No sites of your own yet');
        await phone.control('Visit', 'example.xxx');
        await audit('unlock', [], 'Continue to the site');
    });

    test('the block list, its import and cooling-off are finished', async () => {
        const { phone, audit } = await tour({
            pro: true,
            now: storedFormat.pendingChanges[0].dueAt - 2.5 * HOUR,
            documents: storedFormat,
            records: [
                somePreferences({ coolingOffHours: 8 }),
                ...['adult.example', 'clips.example', `${'long'.repeat(15)}.example`].map(domain => aRule(domain)),
                aSuggestion('essex-chat.example'),
            ],
        });
        await audit('blocked', ['Protection', 'Block list', 'Show names'], 'clips.example');
        await audit('remove', ['Remove clips.example'], 'Remove this site?');
        await audit('allowed', ['Cancel', 'Allowed'], 'Allow it');
        await phone.tap('Built-in');
        await phone.fill('Check a site', 'news.example');
        await audit('built-in', ['Reddit'], 'Block it');
        await audit('import', ['Import'], 'Choose a file');
        await phone.fill('Or paste a list', 'sites1=a.example +b.example forum.example/nsfw ~word');
        await audit('import-preview', ['Preview'], 'a.example');
        await phone.tap('Back');
        await phone.see('Choose a file');
        await audit('import-discard', ['Back'], 'Keep writing');
        await audit('cooling-off', ['Discard', 'Blocked', '5 changes are cooling off'], 'Allow a site');
    });
});
