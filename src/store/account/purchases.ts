import { hasPro } from '../../core/entitlement';
import { createInTurn } from '../../core/storage/inTurn';
import { failedWith } from '../../core/sync/failures';
import type { BillingService, StoreEntitlement } from '../../types/billing';
import type { AppThunk, StoreContext } from '../types';
import { selectAccount } from './selectors';
import { storedPurchase } from './state';
import { accountServer, isSigningOut, saveVerifiedEntitlement, syncNow } from './sync';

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

const verificationQueues = new WeakMap<StoreContext, ReturnType<typeof createInTurn>>();

/** Runs verifications serially, so their writes cannot be reordered. Skips one whose account has since signed out. */
const enqueueVerification =
    <Result>(verification: AppThunk<Promise<Result>>): AppThunk<Promise<Result | 'unconfirmed'>> =>
    (dispatch, getState, context) => {
        const accountId = selectAccount(getState())?.id;
        const enqueue = verificationQueues.get(context) ?? createInTurn();
        verificationQueues.set(context, enqueue);
        return enqueue(async () =>
            selectAccount(getState())?.id === accountId ? dispatch(verification) : 'unconfirmed',
        );
    };

/** Stores the receipt before sending it. `awaitsServer` stays true until the server accepts or rejects it. */
const verifyReceipt =
    (latest: StoreEntitlement): AppThunk<Promise<PurchaseOutcome>> =>
    async (dispatch, getState) => {
        const accountId = selectAccount(getState())?.id;
        const writeIfSignedIn = async (write: AppThunk) => {
            if (selectAccount(getState())?.id === accountId && !dispatch(isSigningOut)) {
                // Errors are ignored: the app store retains the purchase, and the next pull returns the entitlement.
                await dispatch(write).catch(() => undefined);
            }
        };
        const saveReceipt = (awaitsServer: boolean) =>
            writeIfSignedIn(storedPurchase.update(() => ({ latest, awaitsServer })));

        await saveReceipt(true);
        try {
            const { entitlement } = await dispatch(accountServer).verifyPurchase(latest.receipt);
            await writeIfSignedIn(saveVerifiedEntitlement(entitlement));
            await saveReceipt(false);
            void dispatch(syncNow);
            return hasPro(entitlement, Date.now()) ? 'active' : 'ended';
        } catch (error) {
            const inUse = failedWith(error, 'purchase-in-use');
            if (!inUse && !failedWith(error, 'purchase-invalid')) {
                return 'unconfirmed';
            }
            await saveReceipt(false);
            return inUse ? 'inUse' : 'invalid';
        }
    };

const confirmPurchase = (purchase: StoreEntitlement) => enqueueVerification(verifyReceipt(purchase));

export const buy =
    (billing: BillingService, planId: string): AppThunk<Promise<PurchaseOutcome>> =>
    dispatch =>
        billing.purchase(planId).then(
            result => (result.outcome === 'purchased' ? dispatch(confirmPurchase(result.entitlement)) : result.outcome),
            () => 'unreachable',
        );

export const restore =
    (billing: BillingService): AppThunk<Promise<PurchaseOutcome>> =>
    dispatch =>
        billing.restore().then(
            found => (found ? dispatch(confirmPurchase(found)) : 'nothingToRestore'),
            () => 'unreachable',
        );

const gistOf = (told: StoreEntitlement | null) =>
    told && [told.receipt.token, told.proStatus, told.proExpiresAt, told.willRenew].join();

/** Verifies `reported` if it differs from the stored receipt, and retries a receipt that is still unconfirmed. */
const verifyIfNeeded =
    (reported: StoreEntitlement | null | undefined): AppThunk =>
    async (dispatch, getState) => {
        const { latest, awaitsServer } = getState().account.purchase;
        const current = reported ?? latest;
        if (current && (awaitsServer || gistOf(current) !== gistOf(latest))) {
            await dispatch(verifyReceipt(current));
        }
    };

/** Tells the server whatever it has not heard: a purchase cut short, a renewal, a cancellation. */
export const checkStore: AppThunk = async (dispatch, getState, { services }) => {
    if (!selectAccount(getState())) {
        return;
    }
    const reported = await services.billing?.getEntitlement().catch(() => null);
    // The user can sign out while the app store responds.
    if (selectAccount(getState())) {
        await dispatch(enqueueVerification(verifyIfNeeded(reported)));
    }
};
