import { hasPro } from '../../src/core/entitlement';
import { failedWith, ServerError } from '../../src/core/sync/failures';
import type { Receipt } from '../../src/core/sync/protocol';
import { changeAccount, openAccount } from '../accounts';
import type { Context, Handler } from '../context';
import type { Account } from '../decisions/account';
import { nextCheck, SOONEST_RECHECK, standingOf, type Purchase } from '../decisions/subscription';
import { digest, PURCHASES, userDocument } from '../documents';

const purchasesOf = ({ db, caller }: Context) => userDocument(db, caller.userId).collection(PURCHASES);

/** Binds the purchase to the caller's account, unless another holds it or the one that it replaces. */
const keepPurchase = (context: Context, purchase: Purchase, replacedKey?: string): Promise<Account> =>
    changeAccount(context, [], async (ledger, transaction) => {
        const { db, caller, now } = context;
        const keys = replacedKey ? [purchase.key, replacedKey] : [purchase.key];
        const claims = await transaction.get(db.collectionGroup(PURCHASES).where('keys', 'array-contains-any', keys));
        if (claims.docs.some(claim => claim.get('userId') !== caller.userId)) {
            throw new ServerError('purchase-in-use');
        }
        const own = await transaction.get(purchasesOf(context));
        const others = own.docs.filter(({ id }) => id !== purchase.key).map(stored => stored.data() as Purchase);
        const claimed = new Set([...keys, ...(own.docs.find(({ id }) => id === purchase.key)?.get('keys') ?? [])]);
        transaction.set(purchasesOf(context).doc(purchase.key), {
            ...purchase,
            keys: [...claimed],
            userId: caller.userId,
        });
        ledger.account = { ...ledger.account, ...standingOf([purchase, ...others], now) };
        return ledger.account;
    });

const askStore = async (context: Context, receipt: Receipt): Promise<Account> => {
    const { verifiers, now } = context;
    const { id, replaces, entitlement, acknowledge } = await verifiers[receipt.store](receipt.token, now);
    const keyOf = (subscriptionId: string) => digest(`${receipt.store}:${subscriptionId}`);
    const purchase = { key: keyOf(id), receipt, entitlement, recheckAt: nextCheck(entitlement, now) };
    const account = await keepPurchase(context, purchase, replaces && keyOf(replaces));
    try {
        await acknowledge?.();
        return account;
    } catch {
        // The user has paid, so Pro stays on. Google waits three days for the acknowledgement.
        return keepPurchase(context, { ...purchase, recheckAt: now + SOONEST_RECHECK });
    }
};

const recheck = (context: Context, purchase: Purchase): Promise<Account> =>
    askStore(context, purchase.receipt).catch(error => {
        if (!failedWith(error, 'purchase-invalid')) {
            // A store that cannot answer takes nothing away.
            return keepPurchase(context, { ...purchase, recheckAt: context.now + SOONEST_RECHECK });
        }
        const entitlement = { ...purchase.entitlement, proStatus: 'expired', willRenew: false } as const;
        return keepPurchase(context, { ...purchase, entitlement, recheckAt: nextCheck(entitlement, context.now) });
    });

/** The caller's account, after asking the stores again about any purchase that has gone stale. */
export const currentAccount = async (context: Context): Promise<Account> => {
    const isStale = ({ recheckAt }: Account | Purchase) => recheckAt !== null && recheckAt <= context.now;
    let account = await openAccount(context);
    if (isStale(account)) {
        const purchases = (await purchasesOf(context).get()).docs.map(stored => stored.data() as Purchase);
        for (const purchase of purchases.filter(isStale)) {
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
