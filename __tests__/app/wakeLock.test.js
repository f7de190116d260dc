import { retryUntilSuccess } from '../../scripts/polling';
import { SECOND } from '../../src/core/days/units';
import { setUpPhones } from '../support/phone';

const openPhone = setUpPhones();

const expectActiveLockCount = (phone, expectedCount) =>
    retryUntilSuccess(async () => expect(await phone.page.evaluate('activeLockCount')).toBe(expectedCount));

// Headless Chromium has no screen to lock, so the test counts the calls instead.
const mockWakeLockApi = () => {
    window.activeLockCount = 0;
    navigator.wakeLock.request = async () => {
        window.activeLockCount += 1;
        return { release: async () => (window.activeLockCount -= 1) };
    };
};

const startPanicWithWakeLock = async () => {
    const phone = await openPhone();
    await phone.page.evaluate(mockWakeLockApi);
    await phone.tap('Panic');
    await expectActiveLockCount(phone, 1);
    return phone;
};

test('closing the player releases the wake lock', async () => {
    const phone = await startPanicWithWakeLock();
    await phone.tap('Close');
    await expectActiveLockCount(phone, 0);
});

test('the end of the last item releases the wake lock', async () => {
    const phone = await startPanicWithWakeLock();
    await phone.pass(30 * SECOND);
    await expectActiveLockCount(phone, 0);
});

test('"One more minute" acquires the wake lock again', async () => {
    const phone = await startPanicWithWakeLock();
    await phone.pass(30 * SECOND);
    await expectActiveLockCount(phone, 0);
    await phone.tap(/^One more minute/);
    await expectActiveLockCount(phone, 1);
});
