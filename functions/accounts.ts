import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { recordKey } from '../src/core/records/merge';
import type { SyncedRecord } from '../src/core/records/types';
import { ServerError } from '../src/core/sync/failures';
import { deleteAuthUsers, isMissingUser } from './authUsers';
import type { Caller } from './callers';
import type { Context } from './context';
import { NEW_ACCOUNT, type Account } from './decisions/account';
import { Ledger } from './decisions/ledger';
import {
    accountFields,
    accountFrom,
    DOCUMENT_FORMAT,
    recordFields,
    recordFrom,
    RECORDS,
    userDocument,
} from './documents';
import { purgeAccount } from './handlers/deletion';

type Party = Pick<Caller, 'userId' | 'linkId'>;
type RecordName = Pick<SyncedRecord, 'type' | 'id'>;

/**
 * The documents that a transaction locks besides the user document. They are read in one `getAll`, because the SDK
 * resends a later read that loses a lock conflict with the aborted transaction's id, which can fail permanently.
 */
interface ReadSet {
    recordNames?: readonly RecordName[];
    documentRefs?: readonly DocumentReference[];
}

const admit = (user: DocumentSnapshot, { linkId }: Party): Account => {
    const fields = user.data();
    if (!fields || fields.closing || (linkId !== null && !fields.links.includes(linkId))) {
        throw new ServerError(linkId === null ? 'account-deleted' : 'link-revoked');
    }
    return accountFrom(fields);
};

const createAccount = ({ auth, db, caller }: Context): Promise<Account> =>
    db.runTransaction(async transaction => {
        const user = await transaction.get(userDocument(db, caller.userId));
        if (user.exists) {
            return admit(user, caller);
        }
        // Asked while the document is locked, so a call that was under way during a deletion recreates nothing.
        const { email, metadata } = await auth.getUser(caller.userId).catch(error => {
            throw isMissingUser(error) ? new ServerError('account-deleted') : error;
        });
        transaction.create(user.ref, {
            format: DOCUMENT_FORMAT,
            id: caller.userId,
            email: email ?? null,
            createdAt: Date.parse(metadata.creationTime),
            ...accountFields(NEW_ACCOUNT),
        });
        return NEW_ACCOUNT;
    });

/** The caller's account, in one read. It is made at the owner's first call. */
export const openAccount = async (context: Context): Promise<Account> => {
    const { auth, db, caller } = context;
    const user = await userDocument(db, caller.userId).get();
    if (user.get('closing')) {
        // The next request resumes an interrupted deletion.
        await purgeAccount(context, user);
    }
    if (caller.linkId !== null && !user.get('links')?.includes(caller.linkId)) {
        // An unlinked browser can bring its id back for an hour, by signing in with its custom token again.
        await deleteAuthUsers(auth, [caller.linkId]);
    }
    return user.exists || caller.linkId !== null ? admit(user, caller) : createAccount(context);
};

/**
 * Reads the account and the read set, lets `decide` change them, and adds the changes to the transaction. `decide`
 * receives one snapshot for each of `documentRefs`.
 */
export const withLedger = async <Result>(
    { db, transaction, party }: { db: Firestore; transaction: Transaction; party: Party },
    { recordNames = [], documentRefs = [] }: ReadSet,
    decide: (ledger: Ledger, snapshots: DocumentSnapshot[]) => Result | Promise<Result>,
): Promise<Result> => {
    const userRef = userDocument(db, party.userId);
    const records = userRef.collection(RECORDS);
    const keys = new Set(recordNames.filter(({ type }) => type !== 'profile').map(recordKey));
    const recordRefs = [...keys].map(key => records.doc(key));
    const [userSnapshot, ...snapshots] = await transaction.getAll(userRef, ...recordRefs, ...documentRefs);
    const account = admit(userSnapshot!, party);
    const storedRecords = snapshots
        .slice(0, recordRefs.length)
        .flatMap(snapshot => snapshot.data() ?? [])
        .map(fields => recordFrom(fields).record);

    const ledger = new Ledger(account, storedRecords);
    const result = await decide(ledger, snapshots.slice(recordRefs.length));
    ledger.changes.forEach((change, key) => transaction.set(records.doc(key), recordFields(party.userId, change)));
    if (ledger.account !== account) {
        transaction.update(userRef, accountFields(ledger.account));
    }
    return result;
};

/** One transaction on the caller's account. A browser that it unlinks loses its Firebase id too. */
export const changeAccount = async <Result>(
    { auth, db, caller }: Context,
    readSet: ReadSet,
    decide: (ledger: Ledger, transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> => {
    const { result, unlinked } = await db.runTransaction(transaction =>
        withLedger({ db, transaction, party: caller }, readSet, async ledger => {
            const { links } = ledger.account;
            const decided = await decide(ledger, transaction);
            return { result: decided, unlinked: links.filter(id => !ledger.account.links.includes(id)) };
        }),
    );
    await deleteAuthUsers(auth, unlinked);
    return result;
};
