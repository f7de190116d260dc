import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { hasPro } from '../../src/core/entitlement';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import type { Receipt } from '../../src/core/sync/protocol';
import { changeAccount, openAccount } from '../accounts';
import type { Context, Handler } from '../context';
import type { Account } from '../decisions/account';
import { nextCheck, SOONEST_RECHECK, standingOf, updatedPurchase, type Purchase } from '../decisions/subscription';
import { digest, PURCHASE_LOCKS, PURCHASES, userDocument } from '../documents';

const purchasesOf = ({ db, caller }: Context) => userDocument(db, caller.userId).collection(PURCHASES);
const readPurchases = async (context: Context) =>
    (await purchasesOf(context).get()).docs.map(stored => stored.data() as Purchase);

/**
 * Accounts that claim one purchase at the same moment meet on a lock document, so one of them runs again and finds
 * the other's claim. A lock is shared by many purchases and says nothing about any.
 */
const requireUnclaimed = async ({ db, caller }: Context, transaction: Transaction, claims: string[]) => {
    const locks = claims.map(claim => db.collection(PURCHASE_LOCKS).doc(claim.slice(0, 4)));
    await transaction.getAll(...locks);
    const holders = await db.collectionGroup(PURCHASES).where('claims', 'array-contains-any', claims).get();
    if (holders.docs.some(holder => holder.get('userId') !== caller.userId)) {
        throw new ServerError('purchase-in-use');
    }
    locks.forEach(lock => transaction.set(lock, { turn: randomUUID() }));
};

/** Stores the purchase that `decide` makes of the one held under this key, and the account's standing with it. */
const changePurchase = (
    context: Context,
    key: string,
    decide: (held: Purchase | undefined, transaction: Transaction) => Purchase | Promise<Purchase>,
): Promise<Account> =>
    changeAccount(context, [], async (ledger, transaction) => {
        const { caller, now } = context;
        // Purchases change only together with the user's document, which this transaction has locked.
        const own = await readPurchases(context);
        const held = own.find(other => other.key === key);
        const purchase = await decide(held, transaction);
        transaction.set(purchasesOf(context).doc(key), { ...purchase, userId: caller.userId });
        ledger.account = { ...ledger.account, ...standingOf([purchase, ...own.filter(other => other !== held)], now) };
        return ledger.account;
    });

/** Binds the purchase to the caller's account, unless another holds it or the one that it replaces. */
const keepPurchase = (context: Context, told: Purchase): Promise<Account> =>
    changePurchase(context, told.key, async (held, transaction) => {
        if (told.claims.some(claim => !held?.claims.includes(claim))) {
            await requireUnclaimed(context, transaction, told.claims);
        }
        return held ? updatedPurchase(held, told) : told;
    });

/** Leaves the entitlement alone, since another call may have had a newer answer meanwhile. */
const askAgainSoon = (context: Context, purchase: Purchase): Promise<Account> =>
    changePurchase(context, purchase.key, (held = purchase) => ({ ...held, recheckAt: context.now + SOONEST_RECHECK }));

/** With a `key`, only an answer about that very subscription counts. */
const askStore = async (context: Context, receipt: Receipt, key?: string): Promise<Account> => {
    const { verifiers, now } = context;
    const keyOf = (subscriptionId: string) => digest(`${receipt.store}:${subscriptionId}`);
    const isWanted = (subscriptionId: string) => key === undefined || keyOf(subscriptionId) === key;
    const { id, replaces, entitlement, acknowledge } = await verifiers[receipt.store](receipt.token, now, isWanted);
    const claims = (replaces ? [id, replaces] : [id]).map(keyOf);
    const purchase = { key: keyOf(id), claims, receipt, entitlement, recheckAt: nextCheck(entitlement, now) };
    const account = await keepPurchase(context, purchase);
    try {
        await acknowledge?.();
        return account;
    } catch {
        // The user has paid, so Pro stays on. Google waits three days for the acknowledgement.
        return askAgainSoon(context, purchase);
    }
};

const recheck = (context: Context, purchase: Purchase): Promise<Account> =>
    askStore(context, purchase.receipt, purchase.key).catch(error => {
        if (!failedWith(error, 'purchase-invalid')) {
            // A store that cannot answer takes nothing away.
            return askAgainSoon(context, purchase);
        }
        const entitlement = { ...purchase.entitlement, proStatus: 'expired', willRenew: false } as const;
        return keepPurchase(context, { ...purchase, entitlement, recheckAt: nextCheck(entitlement, context.now) });
    });

/** The caller's account, after asking the stores again about any purchase that has gone stale. */
export const currentAccount = async (context: Context): Promise<Account> => {
    const isStale = ({ recheckAt }: Account | Purchase) => recheckAt !== null && recheckAt <= context.now;
    let account = await openAccount(context);
    if (isStale(account)) {
        for (const purchase of (await readPurchases(context)).filter(isStale)) {
            account = await recheck(context, purchase);
        }
    }
    return account;
};

export const accountWithPro = async (context: Context): Promise<Account> => {
    const account = await currentAccount(context);
    if (!hasPro(account.entitlement, context.now)) {
        throw new ServerError('pro-required');
    }
    return account;
};

export const verifyPurchase: Handler<'verifyPurchase'> = async (receipt, context) => {
    await openAccount(context);
    return { entitlement: (await askStore(context, receipt)).entitlement };
};
