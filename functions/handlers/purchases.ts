import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { hasPro } from '../../src/core/entitlement';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import type { Receipt } from '../../src/core/sync/protocol';
import { changeAccount, openAccount } from '../accounts';
import type { Context, Handler } from '../context';
import type { Account } from '../decisions/account';
import { mergePurchase, nextCheck, SOONEST_RECHECK, standingOf, type Purchase } from '../decisions/subscription';
import { digest, PURCHASE_LOCKS, PURCHASES, userDocument } from '../documents';

const purchasesOf = ({ db, caller }: Context) => userDocument(db, caller.userId).collection(PURCHASES);
const readPurchases = async (context: Context) =>
    (await purchasesOf(context).get()).docs.map(stored => stored.data() as Purchase);

const getClaimLockRefs = ({ db }: Context, claims: string[]) =>
    claims.map(claim => db.collection(PURCHASE_LOCKS).doc(claim.slice(0, 4)));

/**
 * `transaction` must have read the lock documents of `claims`. Concurrent claims to one purchase conflict on them, so
 * one transaction retries and finds the other's claim. A lock is shared by many purchases and identifies none.
 */
const requireUnclaimed = async (context: Context, transaction: Transaction, claims: string[]) => {
    const { db, caller } = context;
    const holders = await db.collectionGroup(PURCHASES).where('claims', 'array-contains-any', claims).get();
    if (holders.docs.some(holder => holder.get('userId') !== caller.userId)) {
        throw new ServerError('purchase-in-use');
    }
    getClaimLockRefs(context, claims).forEach(lockRef => transaction.set(lockRef, { turn: randomUUID() }));
};

/** Stores the purchase that `decide` makes of the one held under this key, and the account's standing with it. */
const changePurchase = (
    context: Context,
    { key, claims }: Purchase,
    decide: (held: Purchase | undefined, transaction: Transaction) => Purchase | Promise<Purchase>,
): Promise<Account> =>
    changeAccount(context, { documentRefs: getClaimLockRefs(context, claims) }, async (ledger, transaction) => {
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
const savePurchase = (context: Context, incoming: Purchase): Promise<Account> =>
    changePurchase(context, incoming, async (stored, transaction) => {
        if (incoming.claims.some(claim => !stored?.claims.includes(claim))) {
            await requireUnclaimed(context, transaction, incoming.claims);
        }
        return stored ? mergePurchase(stored, incoming) : incoming;
    });

/** Leaves the entitlement alone, since another call may have had a newer answer meanwhile. */
const askAgainSoon = (context: Context, purchase: Purchase): Promise<Account> =>
    changePurchase(context, purchase, (stored = purchase) => ({ ...stored, recheckAt: context.now + SOONEST_RECHECK }));

/** With a `key`, only an answer about that very subscription counts. */
const askStore = async (context: Context, receipt: Receipt, key?: string): Promise<Account> => {
    const { verifiers, now } = context;
    const keyOf = (subscriptionId: string) => digest(`${receipt.store}:${subscriptionId}`);
    const isWanted = (subscriptionId: string) => key === undefined || keyOf(subscriptionId) === key;
    const { id, replaces, entitlement, acknowledge } = await verifiers[receipt.store](receipt.token, now, isWanted);
    const claims = (replaces ? [id, replaces] : [id]).map(keyOf);
    const recheckAt = nextCheck(entitlement, now);
    const purchase = { key: keyOf(id), claims, receipt, entitlement, checkedAt: now, recheckAt };
    const account = await savePurchase(context, purchase);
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
        const recheckAt = nextCheck(entitlement, context.now);
        return savePurchase(context, { ...purchase, entitlement, checkedAt: context.now, recheckAt });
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
