import { hasPro } from '../../core/entitlement';
import { failedWith } from '../../core/sync/failures';
import type { BillingService, StoreEntitlement } from '../../types/billing';
import type { AppThunk } from '../types';
import { selectAccount } from './selectors';
import { storedEntitlement, storedPurchase } from './state';
import { accountServer, syncNow } from './sync';

export type PurchaseOutcome =
    | 'active'
    | 'ended'
    | 'unconfirmed'
    | 'inUse'
    | 'invalid'
    | 'nothingToRestore'
    | 'cancelled'
    | 'refused'
    | 'unreachable';

/** The receipt is stored first, and stays until the server has given a final answer. */
const confirm =
    (latest: StoreEntitlement): AppThunk<Promise<PurchaseOutcome>> =>
    async (dispatch, getState) => {
        const buyer = selectAccount(getState())?.id;
        // On a full disk the store still has the purchase, and the next sync brings the entitlement.
        const keep = async (write: AppThunk) =>
            selectAccount(getState())?.id === buyer && dispatch(write).catch(() => undefined);
        const note = (awaitsServer: boolean) => keep(storedPurchase.update(() => ({ latest, awaitsServer })));

        await note(true);
        try {
            const { entitlement } = await dispatch(accountServer).verifyPurchase(latest.receipt);
            await keep(storedEntitlement.update(() => entitlement));
            await note(false);
            void dispatch(syncNow);
            return hasPro(entitlement, Date.now()) ? 'active' : 'ended';
        } catch (error) {
            const inUse = failedWith(error, 'purchase-in-use');
            if (!inUse && !failedWith(error, 'purchase-invalid')) {
                return 'unconfirmed';
            }
            await note(false);
            return inUse ? 'inUse' : 'invalid';
        }
    };

export const buy =
    (billing: BillingService, planId: string): AppThunk<Promise<PurchaseOutcome>> =>
    dispatch =>
        billing.purchase(planId).then(
            result => (result.outcome === 'purchased' ? dispatch(confirm(result.entitlement)) : result.outcome),
            () => 'unreachable',
        );

export const restore =
    (billing: BillingService): AppThunk<Promise<PurchaseOutcome>> =>
    dispatch =>
        billing.restore().then(
            found => (found ? dispatch(confirm(found)) : 'nothingToRestore'),
            () => 'unreachable',
        );

const gistOf = (told: StoreEntitlement | null) =>
    told && [told.receipt.token, told.proStatus, told.proExpiresAt, told.willRenew].join();

/** Tells the server whatever it has not heard: a purchase cut short, a renewal, a cancellation. */
export const checkStore: AppThunk = async (dispatch, getState, { services }) => {
    if (!selectAccount(getState())) {
        return;
    }
    const told = await services.billing?.getEntitlement().catch(() => null);
    const { latest, awaitsServer } = getState().account.purchase;
    const current = told ?? latest;
    if (current && (awaitsServer || gistOf(current) !== gistOf(latest))) {
        await dispatch(confirm(current));
    }
};
