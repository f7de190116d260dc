import type { Provider } from '../../core/account/account';
import { signInProblemOf } from '../../core/account/signIn';
import type { AuthService, Login } from '../../types/account';
import { flashed } from '../sessionSlice';
import type { AppDispatch, AppThunk, StoreContext } from '../types';
import { joinAccount, weighLogin, type Arrival } from './join';
import { selectAccount, selectLinkSentTo, selectLoginLost, selectSignInStep } from './selectors';
import { signInMoved, storedLogin } from './state';

/** The slow part of an attempt. It changes nothing itself, and gives what to do if the attempt is still wanted. */
type Work = (auth: AuthService, dispatch: AppDispatch) => Promise<AppThunk<unknown>>;

const attempts = new WeakMap<StoreContext, { work: Work; arrival?: Arrival }>();

export const cancelSignIn: AppThunk<void> = (dispatch, getState, context) => {
    if (selectSignInStep(getState()).name !== 'saving') {
        attempts.delete(context);
        dispatch(signInMoved({ name: 'idle' }));
    }
};

const attempt =
    (work: Work): AppThunk =>
    async (dispatch, getState, context) => {
        const { auth } = context.services;
        if (!auth || selectSignInStep(getState()).name === 'saving') {
            return;
        }
        const current = { work };
        attempts.set(context, current);
        dispatch(signInMoved({ name: 'working' }));
        const finish: AppThunk<unknown> = await work(auth, dispatch).catch(
            error => () => dispatch(signInMoved({ name: 'failed', problem: signInProblemOf(error) })),
        );
        try {
            if (attempts.get(context) === current) {
                await dispatch(finish);
            }
        } catch {
            dispatch(signInMoved({ name: 'failed', problem: 'storage' }));
        }
    };

export const retrySignIn: AppThunk = async (dispatch, _getState, context) => {
    const last = attempts.get(context);
    await (last && dispatch(attempt(last.work)));
};

export const finishSignIn =
    (keepRecords: boolean): AppThunk =>
    async (dispatch, getState, context) => {
        const arrival = attempts.get(context)?.arrival;
        if (!arrival || selectSignInStep(getState()).name === 'saving') {
            return;
        }
        dispatch(signInMoved({ name: 'saving' }));
        try {
            await dispatch(joinAccount(arrival, keepRecords));
            attempts.delete(context);
            dispatch(signInMoved({ name: 'done' }));
        } catch {
            dispatch(signInMoved({ name: 'failed', problem: 'storage' }));
        }
    };

// An attempt of its own, so that trying again does not need the link, which is now spent.
const arriveWith = (login: Login): AppThunk => {
    const work: Work = async (_auth, run) => {
        const arrival = await run(weighLogin(login));
        return (dispatch, _getState, context) => {
            attempts.set(context, { work, arrival });
            return arrival.question
                ? dispatch(signInMoved({ name: 'asking', question: arrival.question, email: login.account.email }))
                : dispatch(finishSignIn(true));
        };
    };
    return attempt(work);
};

/** Null stops waiting for a link. */
export const awaitLinkAt =
    (linkSentTo: string | null): AppThunk =>
    async dispatch => {
        await dispatch(storedLogin.update(login => ({ ...login, linkSentTo })));
        dispatch(cancelSignIn);
    };

export const sendLink = (email: string) =>
    attempt(async auth => {
        await auth.sendLink(email);
        return awaitLinkAt(email);
    });

export const signInWith = (provider: Provider) =>
    attempt(async auth => {
        const login = await auth.signInWith(provider);
        return login ? arriveWith(login) : cancelSignIn;
    });

export const signInWithLink = (email: string, link: string) =>
    attempt(async (auth, dispatch) => {
        try {
            return arriveWith(await auth.signInWithLink(email, link));
        } catch (error) {
            if (signInProblemOf(error) !== 'wrongEmail') {
                throw error;
            }
            return () => dispatch(signInMoved({ name: 'needsEmail', link, wrongEmail: email }));
        }
    });

/** The address never comes from the link, so a stranger's link cannot draw this phone's records into their account. */
export const openSignInLink =
    (link: string): AppThunk =>
    async (dispatch, getState, { i18n }) => {
        const state = getState();
        const email = selectLinkSentTo(state);
        if (email !== null) {
            await dispatch(signInWithLink(email, link));
        } else if (selectAccount(state) && !selectLoginLost(state)) {
            dispatch(flashed({ text: i18n.t('account:signIn.already'), tone: 'neutral' }));
        } else {
            dispatch(cancelSignIn);
            dispatch(signInMoved({ name: 'needsEmail', link, wrongEmail: null }));
        }
    };
