import { DAY } from '../../../src/core/days/units';
import { writeExport } from '../../../src/core/transfer/writeExport';
import { grantPro, proAccount, pushRecords } from '../../support/accounts';
import { setUpPhones } from '../../support/phone';
import { signIn } from '../../support/phoneAccount';
import { pickImport, savedFile } from '../../support/phoneTransfer';
import { anEvent, aProfile, aRule, aSlip, aStyle, somePreferences } from '../../support/records';

const openPhone = setUpPhones();

const stats = async phone => {
    await phone.tap('Progress');
    await phone.see('Milestones');
    const text = await (await phone.see(/^Progress\n[^]*Milestones/)).evaluate(screen => screen.innerText);
    await phone.tap('Settings');
    return text;
};

test('an export imported twice gives the same stats, and a bad file changes nothing', async () => {
    const now = Date.parse('2026-06-15T12:00Z');
    const slip = aSlip({ occurredAt: now - 3.5 * DAY, note: '</script> "tired"\r\n\\ 😮‍💨 \u202eשלום' });
    const profile = aProfile({ quitStartAt: now - 40 * DAY, timezone: 'UTC' });
    const lately = { startedAt: now - DAY, endedAt: now - DAY };
    const old = await openPhone({
        now,
        records: [profile, slip, anEvent(lately), anEvent(lately), aRule('a.example')],
    });
    const expected = await stats(old);
    await old.page.setOfflineMode(true);
    const { name, text } = await savedFile(old, 'Export data');
    expect(name).toMatch(/^ebbline-\d{4}-\d\d-\d\d\.json$/);

    const phone = await openPhone({ now });
    expect(await stats(phone)).not.toBe(expected);
    await pickImport(phone, `\ufeff${text.replace(/\n/g, '\r\n')}`);
    await phone.see(/^Will be added\nInterruptions\n2\nSlips\n1\nBlocked sites\n1$/);
    expect(await phone.stored('event')).toEqual([]);
    await phone.tap('Import');
    await phone.see('Imported.');
    expect(await phone.stored('slip')).toEqual([slip]);

    const answers = [
        [text, /^Skipped\nAlready here\n5$/],
        [text.slice(0, -200), /^That export is cut off/],
        [' '.repeat(20 * 1024 * 1024) + text, /^That file is over 20 MB/],
    ];
    for (const [file, answer] of answers) {
        await pickImport(phone, file);
        await phone.see(answer);
        await phone.tap('Close');
    }
    expect(await stats(phone)).toBe(expected);
});

test('an import waits out cooling-off to loosen protection, and never grants Pro', async () => {
    const loosening = [
        somePreferences({ categoryOn: false }),
        aStyle('blocked', { openAnywayDelaySec: 0 }),
        aRule('adult.example', { kind: 'allow' }),
    ];
    const file = writeExport({
        account: null,
        entitlement: { proStatus: 'active', proExpiresAt: null, willRenew: true },
        onServer: [],
        onPhone: [...loosening, aRule('a.example')],
        now: Date.now(),
    });
    const phone = await openPhone({ records: [somePreferences({ coolingOffHours: 12 }), aStyle('blocked')] });
    await phone.tap('Settings');
    await pickImport(phone, file);
    await phone.tap('Import');
    await phone.see('Imported. 4 changes are waiting out your cooling-off.');
    await phone.see('Free plan');
    expect(await phone.stored('rule')).toMatchObject([{ domain: 'a.example' }]);
    expect(await phone.stored('style')).toMatchObject([{ openAnywayDelaySec: 5 }]);
    expect(await phone.stored('preferences')).toMatchObject([{ categoryOn: true, coolingOffHours: 12 }]);
});

test('without Pro, an export still holds what is only on the server, and says when it could not', async () => {
    const account = await proAccount();
    const slip = aSlip();
    await pushRecords(account, [slip]);
    await grantPro(account, 'expired');
    // Starts the emulator's worker for this function. Under load a cold start can exceed the app's export timeout.
    await account.server.exportData({ after: 0 });
    const phone = await openPhone();
    await signIn(phone, account.email);
    const file = JSON.parse((await savedFile(phone, 'Export data')).text);
    expect(file.user).toMatchObject({ id: account.uid, email: account.email, proStatus: 'expired' });
    expect(file.records).toContainEqual(expect.objectContaining({ id: slip.id, userId: account.uid }));

    await phone.control('Network: offline');
    await savedFile(phone, 'Export data');
    await phone.see(/^Exported everything on this phone/);
});
