import { HOUR } from '../../src/core/days/units';
import storedFormat from '../fixtures/formats/protection-v1.json';
import { setUpPhones } from '../support/phone';
import { expectSnapshot, expectStored, tapThrough } from '../support/phoneProtection';
import { aRule, somePreferences } from '../support/records';

const openPhone = setUpPhones();

const COOLING = [somePreferences({ coolingOffHours: 8 }), aRule('adult.example')];

test('loosening waits, can be cancelled, outlasts a restart and takes effect when due', async () => {
    const phone = await openPhone({ pro: true, records: [aRule('adult.example')] });
    await tapThrough(phone, 'Protection', 'Cooling-off', 'Decrease Wait', 'Turn on cooling-off');
    await phone.see('On, with 7 hours to wait');
    await tapThrough(phone, 'Back', 'Block list', 'Show names', 'Remove adult.example');
    await phone.see(/takes effect in 7 hours/);
    await tapThrough(phone, 'Remove', 'Allowed');
    await phone.fill('Allow a site', 'art.example');
    await phone.tap('Add');
    await phone.see('2 changes are cooling off');

    await phone.restart();
    await tapThrough(phone, 'Protection', 'Cooling-off', 'Cancel: Stop blocking a site', 'Turn off cooling-off');
    await phone.see(/^Cooling-off ends\nIn (7 h|6 h 5\d min)/);
    await expectStored(phone, 'rule', [{ domain: 'adult.example', deleted: false }]);
    await phone.leave();
    await phone.pass(7 * HOUR);
    await phone.comeBack();
    await phone.see('Turn on cooling-off');
    await expectSnapshot(phone, { block: ['adult.example'], allow: ['art.example'] });
});

test('tightening is instant and calls off what was waiting; a shorter countdown lands while the app is open', async () => {
    const phone = await openPhone({ pro: true, records: COOLING });
    await tapThrough(phone, 'Protection', 'Block list', 'Show names', 'Remove adult.example', 'Remove');
    await phone.see('Stays blocked for 8 h');
    await phone.fill('Block a site', 'adult.example');
    await phone.tap('Add');
    await phone.seeGone(/Stays blocked/);

    await tapThrough(phone, 'Back', 'Styles', 'Decrease Countdown');
    await phone.see(/stays 5 s for 8 h/);
    await phone.tap('Increase Countdown');
    await phone.see('Before you can choose');
    await phone.tap('Increase Countdown');
    await expectSnapshot(phone, { styles: { blocked: { openAnywayDelaySec: 6 } } });
    await phone.tap('Decrease Countdown');
    await phone.see(/stays 6 s/);
    await phone.pass(8 * HOUR);
    await expectSnapshot(phone, { block: ['adult.example'], styles: { blocked: { openAnywayDelaySec: 5 } } });
});

test('changes stored in version 1 that fell due while the app was closed are made at launch', async () => {
    const phone = await openPhone({
        pro: true,
        records: COOLING,
        documents: storedFormat,
        now: storedFormat.pendingChanges[0].dueAt,
    });
    await expectSnapshot(phone, {
        block: [],
        allow: ['art.example'],
        categoryOn: false,
        styles: { blocked: { openAnywayDelaySec: 2 } },
    });
    await expectStored(phone, 'preferences', [{ coolingOffHours: 0 }]);
});
