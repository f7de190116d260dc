import { warn } from 'firebase-functions/logger';
import { localPurchase, localReceipt } from '../../../dev/localReceipt';
import { DAY } from '../../../src/core/days/units';
import { startAppStore, startPlayStore } from '../../support/storeMocks';

jest.mock('firebase-functions/logger');

const NOW = Date.UTC(2026, 0, 1);
const [YESTERDAY, NEXT_WEEK] = [NOW - DAY, NOW + 7 * DAY];

let apple, google;
beforeAll(async () => {
    [apple, google] = await Promise.all([startAppStore(), startPlayStore()]);
});
afterEach(() => {
    apple.faults = {};
    google.faults = {};
    jest.restoreAllMocks();
});
afterAll(() => [apple, google].forEach(store => store.close()));

const expectRefusal = (store, token, reason) => expect(store.verify(token, NOW)).rejects.toMatchObject({ reason });

describe('the App Store', () => {
    test.each([
        ['renewing', { status: 1, expiresDate: NEXT_WEEK }, 'active', NEXT_WEEK, true],
        [
            'cancelled but running',
            { status: 1, expiresDate: NEXT_WEEK, autoRenewStatus: 0 },
            'active',
            NEXT_WEEK,
            false,
        ],
        ['in grace', { status: 4, expiresDate: YESTERDAY }, 'grace', YESTERDAY, true],
        ['in billing retry', { status: 3, expiresDate: YESTERDAY }, 'expired', YESTERDAY, false],
        ['expired', { status: 2, expiresDate: YESTERDAY, autoRenewStatus: 0 }, 'expired', YESTERDAY, false],
        ['refunded', { status: 5, expiresDate: NEXT_WEEK, revocationDate: YESTERDAY }, 'expired', YESTERDAY, false],
    ])('%s', async (_, sold, proStatus, proExpiresAt, willRenew) => {
        apple.production.set('2002', { ...sold, originalTransactionId: '2001' });
        expect(await apple.verify('2002', NOW)).toEqual({
            id: '2001',
            entitlement: { proStatus, proExpiresAt, willRenew },
        });
    });

    test.each([
        ['after', undefined],
        ['before', [401, 'Unauthenticated']],
    ])("App Review's sandbox purchase counts %s the first release", async (_, production) => {
        apple.faults = { production };
        apple.sandbox.set('3000', { expiresDate: NEXT_WEEK });
        expect(await apple.verify('3000', NOW)).toMatchObject({ entitlement: { proStatus: 'active' } });
    });

    test('an unknown transaction is invalid', () => expectRefusal(apple, '404', 'purchase-invalid'));

    test("another app's transaction grants nothing", async () => {
        apple.production.set('4000', { expiresDate: NEXT_WEEK, bundleId: 'app.other' });
        await expect(apple.verify('4000', NOW)).rejects.toThrow();
    });

    test.each([
        [401, 'Unauthenticated'],
        [404, { errorCode: 4040002 }],
        [429, { errorCode: 4290000 }],
        [500, { errorCode: 5000001 }],
        [200, '<html>'],
    ])('an answer of %d %j says nothing about the purchase', async (...production) => {
        apple.faults = { production };
        await expectRefusal(apple, '2002', 'store-unavailable');
    });
});

describe('Google Play', () => {
    test.each([
        ['ACTIVE', NEXT_WEEK, true, 'active', NEXT_WEEK, true],
        ['CANCELED', NEXT_WEEK, undefined, 'active', NEXT_WEEK, false],
        ['CANCELED', YESTERDAY, undefined, 'expired', YESTERDAY, false],
        ['IN_GRACE_PERIOD', NEXT_WEEK, true, 'grace', NOW, true],
        ['ON_HOLD', YESTERDAY, true, 'expired', YESTERDAY, false],
        ['PAUSED', YESTERDAY, true, 'expired', YESTERDAY, false],
        ['EXPIRED', YESTERDAY, undefined, 'expired', YESTERDAY, false],
    ])('%s until %d', async (state, expiry, autoRenewEnabled, proStatus, proExpiresAt, willRenew) => {
        google.sold.set('a.b-c_d', { state, expiry, autoRenewEnabled, acknowledged: true });
        expect(await google.verify('a.b-c_d', NOW)).toEqual({
            id: 'a.b-c_d',
            entitlement: { proStatus, proExpiresAt, willRenew },
        });
    });

    test.each([
        ['PENDING', 'purchase-pending'],
        ['PENDING_PURCHASE_CANCELED', 'purchase-invalid'],
        ['NEWLY_INVENTED', 'store-unavailable'],
    ])('%s grants nothing', async (state, reason) => {
        google.sold.set('unpaid', { state });
        await expectRefusal(google, 'unpaid', reason);
    });

    test.each([
        [{}, 'purchase-invalid'],
        [{ get: [410] }, 'purchase-invalid'],
        [{ get: [403] }, 'store-unavailable'],
        [{ get: [503] }, 'store-unavailable'],
        [{ token: [400, { error: 'invalid_grant' }] }, 'store-unavailable'],
    ])('an unknown token with the faults %j is %s', async (faults, reason) => {
        google.faults = faults;
        await expectRefusal(google, 'unknown-token', reason);
        expect(warn.mock.calls.join()).not.toContain('unknown-token');
    });
});

describe.each([
    ['Apple', () => apple],
    ['Google', () => google],
])("%s's release verifier", (_, store) => {
    test.each([localReceipt(localPurchase('1', 'active', NOW)).token, '..', '1/../2', '1?status=1'])(
        'refuses the dev receipt or odd token %s without asking',
        async token => {
            const asked = store().requests.length;
            await expectRefusal(store(), token, 'purchase-invalid');
            expect(store().requests).toHaveLength(asked);
        },
    );

    test('is unavailable without credentials, and logs why', async () => {
        jest.replaceProperty(store(), 'credentials', {});
        await expectRefusal(store(), '2002', 'store-unavailable');
        expect(warn).toHaveBeenLastCalledWith(expect.stringMatching(/private_?key/i));
    });
});
