import { isSetting } from '../../core/account/ownRecords';
import { NEVER_EDITED } from '../../core/records/defaults';
import { accountOfRecords, peekAccount, type AccountSummary } from '../../core/sync/account';
import { afterPull } from '../../core/sync/reconcile';
import type { Login } from '../../types/account';
import { ensureProfile } from '../edits';
import { changeLocalSettings } from '../localSettings';
import type { AppThunk } from '../types';
import { clearAccount } from './leave';
import { checkStore } from './purchases';
import { selectAccount } from './selectors';
import { storedEntitlement, storedLogin, type Question } from './state';
import { countUnsynced, setInUse, syncNow } from './sync';

/** A login, and what keeping it would mean for the records on this phone. */
export interface Arrival extends AccountSummary {
    login: Login;
    question: Question | null;
}

export const weighLogin =
    (login: Login): AppThunk<Promise<Arrival>> =>
    async (dispatch, getState, { services }) => {
        const summary = await peekAccount(login.server);
        const owner = selectAccount(getState())?.id ?? (await accountOfRecords(services.storage));
        if (owner !== null) {
            return { ...summary, login, question: owner === login.account.id ? null : 'switch' };
        }
        return { ...summary, login, question: summary.hasRecords && dispatch(countUnsynced) > 0 ? 'merge' : null };
    };

/** A quit date picked on a new phone is the newer edit, and would otherwise end the account's streak. */
const yieldSettings: AppThunk = (_dispatch, _getState, { records }) =>
    records.transact(() =>
        records
            .pending()
            .filter(isSetting)
            .map(setting => ({ record: { ...setting, updatedAt: NEVER_EDITED }, pending: true })),
    );

export const joinAccount =
    ({ login, question, entitlement, profile }: Arrival, keepRecords: boolean): AppThunk =>
    async (dispatch, getState, { records }) => {
        const { settings } = getState();
        if (question === 'switch' || !keepRecords) {
            await dispatch(clearAccount);
        } else if (question === 'merge') {
            await dispatch(yieldSettings);
        }
        await login.keep();
        await dispatch(storedLogin.update(() => ({ account: login.account, linkSentTo: null })));
        await dispatch(storedEntitlement.update(() => entitlement));
        await dispatch(setInUse(true));
        // So that Home opens on the account's quit date, however long the first pull takes.
        await records.transact(() => afterPull(records, profile ? [profile] : []));
        await dispatch(ensureProfile);

        const isSetUp = settings.stage === 'main' && question !== 'switch';
        await dispatch(changeLocalSettings({ ...settings, stage: login.isFirst && !isSetUp ? 'onboarding' : 'main' }));
        void dispatch(syncNow);
        void dispatch(checkStore);
    };
