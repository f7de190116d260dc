import { useEffect, useState, type FC } from 'react';
import { NO_ENTITLEMENT } from '../../../src/core/entitlement';
import { PRO_STATUSES, type ProStatus } from '../../../src/core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../../src/hooks/useAppStore';
import { checkStore } from '../../../src/store/account/purchases';
import { selectAccount, selectLinkSentTo, selectSignInStep } from '../../../src/store/account/selectors';
import { sendLink as requestLink } from '../../../src/store/account/signIn';
import { storedEntitlement } from '../../../src/store/account/state';
import { selectEntitlement } from '../../../src/store/selectors';
import type { AppThunk } from '../../../src/store/types';
import { latestSignInLink } from '../../emulatorAuth';
import { AUTH_EMULATOR_URL } from '../../emulators';
import { localEntitlement, localPurchase } from '../../localReceipt';
import { TEST_LOGIN } from '../../testLogin';
import { Action, Choice, Entry, Group, KnobChoice } from '../controls/parts';
import { sendLink } from '../standIns/links';
import * as conditions from './conditions';
import { previewBilling } from './previewAccountServices';

/** Signed in, the change goes through the store and the server. Signed out there is no server to ask. */
const setEntitlement =
    (status: ProStatus): AppThunk =>
    async (dispatch, getState) => {
        if (status !== 'none' && selectAccount(getState())) {
            await previewBilling.setState(status);
            return dispatch(checkStore);
        }
        const given =
            status === 'none' ? NO_ENTITLEMENT : localEntitlement(localPurchase('preview', status, Date.now()));
        return dispatch(storedEntitlement.update(() => given));
    };

const openEmailedLink: AppThunk = async (_dispatch, getState) => {
    const email = selectLinkSentTo(getState());
    const link = email && (await latestSignInLink(email));
    if (link) {
        sendLink(link);
    }
};

const signInAsTester: AppThunk = async dispatch => {
    await dispatch(requestLink(TEST_LOGIN.email));
    await dispatch(openEmailedLink);
};

/** Looks again at each step of a sign-in, since the emulators may have been started in the meantime. */
const useEmulatorsMissing = (): boolean => {
    const step = useAppSelector(selectSignInStep).name;
    const [missing, setMissing] = useState(false);
    useEffect(() => {
        fetch(AUTH_EMULATOR_URL).then(
            () => setMissing(false),
            () => setMissing(true),
        );
    }, [step]);
    return missing;
};

const AccountControls: FC = () => {
    const dispatch = useAppDispatch();
    const account = useAppSelector(selectAccount);
    const linkSentTo = useAppSelector(selectLinkSentTo);
    const emulatorsMissing = useEmulatorsMissing();
    return (
        <Group title="Account">
            {emulatorsMissing && (
                <p>
                    The Firebase emulators are not running, so the preview runs signed out. Set the entitlement here to
                    try Pro.
                </p>
            )}
            {!account && <Action label="Sign in as the test login" onClick={() => dispatch(signInAsTester)} />}
            {linkSentTo && <Action label="Open the emailed link" onClick={() => dispatch(openEmailedLink)} />}
            <Choice
                label="Entitlement"
                options={PRO_STATUSES.filter(status => !account || status !== 'none')}
                value={useAppSelector(selectEntitlement).proStatus}
                onChange={status => dispatch(setEntitlement(status))}
            />
            <KnobChoice label="Network" options={conditions.CONNECTIONS} knob={conditions.connection} />
            <KnobChoice label="Store" options={conditions.STORE_ANSWERS} knob={conditions.storeAnswer} />
            <KnobChoice
                label="Apple or Google"
                options={conditions.PROVIDER_ANSWERS}
                knob={conditions.providerAnswer}
            />
            <Entry
                label="Set their email"
                initial={conditions.providerEmail.get()}
                onSubmit={conditions.providerEmail.set}
            />
            <Choice
                label="Backend"
                options={['emulators', 'none']}
                value={conditions.setup.get()}
                onChange={chosen => {
                    conditions.setup.set(chosen);
                    window.location.reload();
                }}
            />
        </Group>
    );
};

export default AccountControls;
