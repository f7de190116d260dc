import { DAY } from '../../../src/core/days/units';
import { ruleChange } from '../../../src/core/protection/changes';
import { changeDevice } from '../../../src/store/account/devices';
import { signOut } from '../../../src/store/account/leave';
import { selectAccount } from '../../../src/store/account/selectors';
import { countUnsynced } from '../../../src/store/account/sync';
import { changePreferences, logSlip } from '../../../src/store/edits';
import { beginPlay } from '../../../src/store/plays';
import { requestChanges } from '../../../src/store/protection/coolingOff';
import { memoryServer } from '../../support/memoryServer';
import { openPhoneStore } from '../../support/phoneStore';
import { aDevice, anEvent, EARLIER } from '../../support/records';

/** Has a secret in each place where the phone keeps something of the account's. */
const phoneInUse = async () => {
    const phone = await openPhoneStore({ backend: memoryServer() });
    await phone.signIn();
    await phone.run(logSlip(EARLIER, 'A secret note'));
    await phone.run(changePreferences({ coolingOffHours: 1 }));
    await phone.run(requestChanges([ruleChange('secret.example', 'block'), ruleChange('secret.test', 'allow')]));
    await phone.run(beginPlay(anEvent({ triggerDomain: 'secret-play.example' })));
    const event = anEvent({ triggerDomain: 'secret-safari.example' });
    phone.native.queue.push({ id: event.id, json: JSON.stringify({ version: 1, kind: 'event', event }) });
    return phone;
};

const secretsOn = ({ storage, native }) => JSON.stringify([...storage.values, native]).match(/secret[\w. -]+/g) ?? [];

test('sign-out leaves nothing of the account, not even an event that Safari had just queued', async () => {
    const phone = await phoneInUse();
    await phone.run(signOut);
    expect(secretsOn(phone)).toEqual([]);
    expect(phone.native.snapshot).toBeNull();
});

test('sign-out works on a full disk', async () => {
    const phone = await phoneInUse();
    jest.spyOn(phone.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
    await phone.run(signOut);
    expect(secretsOn(phone)).toEqual([]);
    expect(selectAccount(phone.getState())).toBeNull();
});

test('a sign-out that is killed at any step leaves the phone either signed in or with nothing of the account', async () => {
    for (let steps = 0, finished = false; !finished; steps++) {
        const phone = await phoneInUse();
        const { removeMany } = phone.storage;
        let left = steps;
        phone.storage.removeMany = keys => (left-- > 0 ? removeMany(keys) : Promise.reject(new Error('Killed')));
        finished = (await Promise.allSettled([phone.run(signOut)]))[0].status === 'fulfilled';
        jest.clearAllTimers();

        const restarted = await openPhoneStore({ ...phone, storage: { ...phone.storage, removeMany } });
        const { account, settings } = restarted.getState();
        const outcome = account.login.account ? settings.stage : secretsOn(restarted);
        expect(['main', []]).toContainEqual(outcome);
    }
});

test('a streak that has never synced counts as unsynced, though nobody chose its date', async () => {
    const backend = memoryServer();
    backend.setPro(false);
    const phone = await openPhoneStore({ backend });
    await phone.signIn();
    expect(await phone.run(countUnsynced)).toBe(0);
    jest.setSystemTime(Date.now() + DAY);
    expect(await phone.run(countUnsynced)).toBe(1);
});

test('an unlink that has not reached the server counts as unsynced', async () => {
    const phone = await openPhoneStore();
    await phone.run(changeDevice(aDevice({ id: 'link-browser', kind: 'desktop_ext' }), { deleted: true }));
    expect(await phone.run(countUnsynced)).toBe(1);
});
