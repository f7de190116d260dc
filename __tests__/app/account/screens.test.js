import { readFileSync } from 'node:fs';
import { DAY } from '../../../src/core/days/units';
import { grantPro, linkedBrowser, proAccount, pushRecords } from '../../support/accounts';
import { setUpPhones } from '../../support/phone';
import { newEmail, openDevices, requestLink, showLinkCode } from '../../support/phoneAccount';
import { pickImport } from '../../support/phoneTransfer';
import { aDevice, anEvent } from '../../support/records';
import { expectFinished } from '../../support/screenAudit';

const openPhone = setUpPhones();
const anExport = readFileSync(require.resolve('../../fixtures/formats/export-v1.json'), 'utf8');

test.each(['dark', 'light'])(
    'the account’s screens are accessible and fit a small phone in the %s theme',
    async appearance => {
        const account = await proAccount(newEmail());
        await linkedBrowser(account, 'Chrome on Windows');
        await pushRecords(account, [anEvent(), aDevice({ label: 'Pixel 8', lastSeenAt: Date.now() - 3 * DAY })]);
        await grantPro(account, 'expired');

        let phone = await openPhone({ settings: { appearance, stage: 'welcome' } });
        const audit = async (name, landmark, ...taps) => {
            for (const control of taps) {
                await phone.tap(control);
            }
            await phone.see(landmark);
            await expectFinished(phone, `${name}-${appearance}`);
        };

        await audit('welcome', 'Let it pass.');
        await phone.control('Network: slow');
        await audit('welcome-waiting', 'Connecting', 'Continue with Google');
        await phone.control('Network: offline');
        await audit('welcome-failed', 'No connection');
        await phone.control('Network: online');
        await phone.tap('Sign in another way');
        await phone.tap('Continue with email');
        const link = await requestLink(phone, account.email);
        await audit('link-sent', 'Check your email');

        phone = await openPhone({ settings: { appearance }, records: [anEvent()] });
        await openDevices(phone);
        await audit('devices-signed-out', 'Link your computer');
        await audit('sign-in', 'Email me a link', 'Sign in');
        await phone.control('Open link', link);
        await audit('confirm-email', 'Confirm your email');
        await phone.fill('Email', account.email);
        await audit('merge', 'Add this phone’s records?', 'Continue');
        await audit('discard', 'Discard and sign in', 'Discard this phone’s records');
        await audit('devices-locked', 'Unlink Chrome on Windows', 'Cancel', 'Add to my account');
        await phone.see('See plans');
        await phone.control('Network: offline');
        await audit('devices-offline', /^We couldn’t load your linked browsers/, 'Back', 'Linked devices');
        await phone.control('Network: online');
        await phone.tap('Try again');
        await phone.see('Unlink Chrome on Windows');
        await audit('sign-out', 'Export first', 'Back', 'Settings', 'Sign out');
        await audit('paywall', 'Monthly', 'Cancel', 'Pro has ended');
        await audit('paywall-done', 'Pro is on', 'Subscribe');
        await audit('account', 'Everything is up to date', 'Continue');
        await audit('delete-account', 'Delete everything', 'Delete account');
        await phone.tap('Cancel');
        await pickImport(phone, anExport);
        await audit('import', 'Will be added');
        await phone.tap('Cancel');

        await openDevices(phone);
        await audit('devices', 'Pixel 8');
        await audit('rename', 'Rename device', 'Rename Pixel 8');
        await audit('unlink', 'Unlink this browser?', 'Cancel', 'Unlink Chrome on Windows');
        await phone.tap('Cancel');
        await showLinkCode(phone);
        await audit('link-code', /^Works once/);
        await phone.control('Entitlement: grace');
        await audit('grace', 'Update payment', 'Close', 'Back', 'Home');
    },
);
