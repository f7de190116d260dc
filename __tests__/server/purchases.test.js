import { randomInt } from 'node:crypto';
import { localPurchase, localReceipt } from '../../dev/localReceipt';
import { verifyPurchase } from '../../functions/handlers/purchases';
import { pullChanges } from '../../functions/handlers/sync';
import { DAY, HOUR, SECOND } from '../../src/core/days/units';
import { ServerError } from '../../src/core/sync/failures';
import { grantPro, signedInAccount } from '../support/accounts';
import { auth, db, outcomeOf } from '../support/firestore';
import { startAppStore, startPlayStore } from '../support/storeMocks';

jest.mock('firebase-functions/logger');

describe('with the local verifier', () => {
    test.each([
        ['active', { pro: true, entitlement: { proStatus: 'active', willRenew: true } }],
        ['cancelled', { pro: true, entitlement: { proStatus: 'active', willRenew: false } }],
        ['grace', { pro: true, entitlement: { proStatus: 'grace' } }],
        ['expired', { pro: false, entitlement: { proStatus: 'expired' } }],
    ])('a receipt that says %s sets the entitlement', async (state, standing) => {
        const account = await signedInAccount();
        await grantPro(account, state);
        expect(await account.server.pullChanges({ cursor: null })).toMatchObject(standing);
    });

    test('one purchase serves one account, until that account is deleted', async () => {
        const [first, second] = [await signedInAccount(), await signedInAccount()];
        const receipt = localReceipt(localPurchase(first.uid, 'active', Date.now()));
        await first.server.verifyPurchase(receipt);
        expect(await outcomeOf(first.server.verifyPurchase(receipt))).toBe('accepted');
        expect(await outcomeOf(second.server.verifyPurchase(receipt))).toBe('purchase-in-use');
        expect(await second.server.pullChanges({ cursor: null })).toMatchObject({ pro: false });

        await first.server.deleteAccount({});
        expect(await outcomeOf(second.server.verifyPurchase(receipt))).toBe('accepted');
    });
});

// The handlers run in this process, so that the clock can move and the real verifiers can be handed in.
describe('with the real verifiers', () => {
    const START = Date.UTC(2026, 0, 1);
    const day = days => START + days * DAY;

    let apple, google, token, user;

    const newUser = async () => {
        const caller = { userId: (await signedInAccount()).uid, linkId: null };
        const at = now => ({ auth, db, verifiers: { apple: apple.verify, google: google.verify }, caller, now });
        return {
            buy: (store, bought = token) => outcomeOf(verifyPurchase({ store, token: bought }, at(START))),
            verifyAt: (now, store) => verifyPurchase({ store, token }, at(now)),
            pullAt: now => pullChanges({ cursor: null }, at(now)),
        };
    };

    beforeAll(async () => {
        [apple, google] = await Promise.all([startAppStore(), startPlayStore()]);
    });
    beforeEach(async () => {
        apple.faults = {};
        google.faults = {};
        token = String(randomInt(2 ** 47));
        user = await newUser();
    });
    afterAll(() => [apple, google].forEach(store => store.close()));

    const buyFromApple = sold => {
        apple.production.set(token, { expiresDate: day(30), ...sold });
        return user.buy('apple');
    };

    test('a fresh purchase is not checked again, and a renewal is found when it is due', async () => {
        await buyFromApple();
        const asked = apple.requests.length;
        await user.pullAt(START + 23 * HOUR);
        expect(apple.requests).toHaveLength(asked);

        apple.production.set(token, { expiresDate: day(60) });
        expect((await user.pullAt(day(30))).entitlement).toEqual({
            proStatus: 'active',
            proExpiresAt: day(60),
            willRenew: true,
        });
    });

    test('a refund ends Pro within a day', async () => {
        await buyFromApple();
        apple.production.set(token, { status: 5, expiresDate: day(30), revocationDate: START + HOUR });
        expect(await user.pullAt(day(1))).toMatchObject({ pro: false, entitlement: { proStatus: 'expired' } });
    });

    test('a store that cannot answer takes nothing away, and is asked again soon', async () => {
        await buyFromApple();
        apple.production.set(token, { status: 2, expiresDate: day(30) });
        apple.faults = { production: [500] };
        expect(await user.pullAt(day(31))).toMatchObject({ pro: true });
        apple.faults = {};
        expect(await user.pullAt(day(31) + HOUR)).toMatchObject({ pro: false });
    });

    test('a check that fails slowly does not undo a renewal that was verified meanwhile', async () => {
        await buyFromApple({ status: 2, expiresDate: day(-1) });
        jest.spyOn(apple, 'verify').mockImplementationOnce(async () => {
            await buyFromApple();
            throw new ServerError('store-unavailable');
        });
        expect(await user.pullAt(START + HOUR)).toMatchObject({ pro: true });
    });

    test('a delayed store response does not overwrite a renewal that was verified later', async () => {
        await buyFromApple({ status: 2, expiresDate: day(-1) });
        const recheckTime = START + HOUR;
        jest.spyOn(apple, 'verify').mockImplementationOnce(async (...args) => {
            const expiredResponse = await apple.verify(...args);
            apple.production.set(token, { expiresDate: day(30) });
            await user.verifyAt(recheckTime + SECOND, 'apple');
            return expiredResponse;
        });

        expect(await user.pullAt(recheckTime)).toMatchObject({ pro: true });
    });

    test("a subscription's end is found although the customer had another that ended later", async () => {
        await buyFromApple();
        const other = { originalTransactionId: `${token}1`, status: 2, expiresDate: day(40) };
        apple.production.set(token, { status: 2, expiresDate: day(30), others: [other] });
        expect(await user.pullAt(day(50))).toMatchObject({ pro: false });
    });

    test("grace ends after 16 days though Google's goes on, and a late payment brings Pro back", async () => {
        google.sold.set(token, { expiry: day(30), autoRenewEnabled: true });
        await user.buy('google');
        google.sold.set(token, { state: 'IN_GRACE_PERIOD', expiry: day(60), autoRenewEnabled: true });
        const entitlement = { proStatus: 'grace', proExpiresAt: day(30) };
        expect(await user.pullAt(day(35))).toMatchObject({ pro: true, entitlement });
        expect(await user.pullAt(day(45))).toMatchObject({ pro: true, entitlement });
        expect(await user.pullAt(day(46))).toMatchObject({ pro: false });

        google.sold.set(token, { expiry: day(80), autoRenewEnabled: true });
        expect(await user.pullAt(day(50))).toMatchObject({ pro: true });
    });

    test('a token that Google has forgotten is expired, and is not asked about again', async () => {
        google.sold.set(token, { expiry: day(30), autoRenewEnabled: true });
        await user.buy('google');
        google.faults = { get: [410] };
        expect(await user.pullAt(day(200))).toMatchObject({ pro: false, entitlement: { proStatus: 'expired' } });
        const asked = google.requests.length;
        await user.pullAt(day(300));
        expect(google.requests).toHaveLength(asked);
    });

    test('a pending purchase grants nothing, and a paid one is acknowledged until Google has heard', async () => {
        google.sold.set(token, { state: 'PENDING' });
        expect(await user.buy('google')).toBe('purchase-pending');
        expect(await user.pullAt(START)).toMatchObject({ pro: false });

        google.sold.set(token, { expiry: day(30) });
        google.faults = { acknowledge: [503] };
        expect(await user.buy('google')).toBe('accepted');
        expect(google.sold.get(token).acknowledged).toBe(false);
        google.faults = {};
        expect(await user.pullAt(START + HOUR)).toMatchObject({ pro: true });
        expect(google.sold.get(token).acknowledged).toBe(true);
    });

    test("a renewal's transaction id and a changed plan's token stay with the first account", async () => {
        const other = await newUser();
        await buyFromApple();
        apple.production.set(`${token}1`, { originalTransactionId: token, expiresDate: day(60) });
        expect(await other.buy('apple', `${token}1`)).toBe('purchase-in-use');

        google.sold.set(`${token}-old`, { expiry: day(30) });
        google.sold.set(token, { expiry: day(30), linkedPurchaseToken: `${token}-old` });
        google.sold.set(`${token}-new`, { expiry: day(365), linkedPurchaseToken: token });
        await user.buy('google');
        expect(await other.buy('google', `${token}-old`)).toBe('purchase-in-use');
        expect(await other.buy('google', `${token}-new`)).toBe('purchase-in-use');
        expect(google.sold.get(`${token}-new`).acknowledged).toBe(false);
    });

    test('of two accounts that race for a purchase, one gets it', async () => {
        const other = await newUser();
        const outcomes = await Promise.all([buyFromApple(), other.buy('apple')]);
        expect(outcomes.sort()).toEqual(['accepted', 'purchase-in-use']);
    });

    test('restoring an old subscription from one store does not end a running one from the other', async () => {
        await buyFromApple();
        google.sold.set(token, { state: 'EXPIRED', expiry: day(-5) });
        await user.buy('google');
        expect(await user.pullAt(day(2))).toMatchObject({ pro: true, entitlement: { proExpiresAt: day(30) } });
    });
});
