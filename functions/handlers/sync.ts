import { SYNC_LIMITS } from '../../src/core/sync/protocol';
import { changeAccount } from '../accounts';
import type { Handler } from '../context';
import { answerPull } from '../decisions/pull';
import { applyPush, readRecords } from '../decisions/push';
import { pageReader, userDocument } from '../documents';
import { currentAccount } from './purchases';

export const pushChanges: Handler<'pushChanges'> = async ({ records: sent, cursor }, context) => {
    const { caller, now } = context;
    const records = readRecords(sent);
    await currentAccount(context);
    const recordNames = records.filter(record => record !== null);
    return changeAccount(context, { recordNames }, ledger =>
        applyPush(ledger, { records, cursor, linkId: caller.linkId, now }),
    );
};

export const pullChanges: Handler<'pullChanges'> = async ({ cursor }, context) => {
    const { db, caller, now } = context;
    const account = await currentAccount(context);
    return answerPull(account, pageReader(db, caller.userId), { cursor, linkId: caller.linkId, now });
};

export const exportData: Handler<'exportData'> = async ({ after }, context) => {
    const { db, caller } = context;
    const { userId } = caller;
    const { profile, entitlement } = await currentAccount(context);
    const [user, page] = await Promise.all([
        userDocument(db, userId).get(),
        pageReader(db, userId)('records', after, SYNC_LIMITS.recordsPerPull),
    ]);
    return {
        user: {
            id: userId,
            email: user.get('email'),
            createdAt: user.get('createdAt'),
            quitStartAt: profile?.quitStartAt ?? null,
            timezone: profile?.timezone ?? null,
            ...entitlement,
        },
        records: page.map(({ record }) => ({ ...record, userId })),
        next: page[SYNC_LIMITS.recordsPerPull - 1]?.revision ?? null,
    };
};
