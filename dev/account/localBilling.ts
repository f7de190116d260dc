import type { KeyValueStore } from '../../src/core/storage/keyValueStore';
import { accountOfRecords } from '../../src/core/sync/account';
import type { BillingService, Plan, StoreEntitlement } from '../../src/types/billing';
import {
    localEntitlement,
    localPurchase,
    localReceipt,
    readLocalToken,
    type LocalPurchase,
    type LocalState,
} from '../localReceipt';

type StoreAnswer = 'accepts' | 'refuses' | 'cancels' | 'unreachable';

interface LocalBilling extends BillingService {
    /** Changes the subscription as the store would. The app hears of it at its next `getEntitlement`. */
    setState(state: LocalState): Promise<StoreEntitlement>;
}

const PLANS: Plan[] = [
    { id: 'pro.yearly', period: 'year', price: 39.99, currency: 'USD' },
    { id: 'pro.monthly', period: 'month', price: 6.99, currency: 'USD' },
];

const KEY = 'localBilling/receipt';

const asStoreSeesIt = (purchase: LocalPurchase): StoreEntitlement => ({
    ...localEntitlement(purchase),
    receipt: localReceipt(purchase),
});

/** An app store with one customer. Like a real one, it keeps their subscription through a sign-out. */
export const createLocalBilling = (
    storage: KeyValueStore,
    answer: () => Promise<StoreAnswer> = async () => 'accepts',
): LocalBilling => {
    const reach = async () => {
        const given = await answer();
        if (given === 'unreachable') {
            throw new Error('The store is unreachable.');
        }
        return given;
    };
    const setState: LocalBilling['setState'] = async state => {
        const buyer = (await accountOfRecords(storage)) ?? 'signed-out';
        const entitlement = asStoreSeesIt(localPurchase(buyer, state, Date.now()));
        await storage.setMany({ [KEY]: entitlement.receipt.token });
        return entitlement;
    };
    const getEntitlement = async () => {
        await reach();
        const purchase = readLocalToken((await storage.getMany([KEY]))[KEY] ?? '');
        return purchase && asStoreSeesIt(purchase);
    };

    return {
        getPlans: () => reach().then(() => PLANS),
        purchase: async () => {
            const given = await reach();
            return given === 'accepts'
                ? { outcome: 'purchased', entitlement: await setState('active') }
                : { outcome: given === 'cancels' ? 'cancelled' : 'refused' };
        },
        restore: getEntitlement,
        getEntitlement,
        setState,
    };
};
