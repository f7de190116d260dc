import { initializeApp } from 'firebase/app';
import {
    getAdditionalUserInfo,
    initializeAuth,
    inMemoryPersistence,
    OAuthProvider,
    sendSignInLinkToEmail,
    signInWithCredential,
    signInWithEmailLink,
    signOut,
    updateCurrentUser,
    type Auth,
    type Persistence,
    type UserCredential,
} from 'firebase/auth';
import type { Provider } from '../../core/account/account';
import { SignInError, type SignInProblem } from '../../core/account/signIn';
import { APP_ID } from '../../core/appId';
import type { Login } from '../../types/account';
import { createFunctionsClient } from '../functionsClient';
import { createAuthApi } from './authApi';
import type { AuthOptions, ProviderToken } from './authOptions';
import { createSpareTokens } from './spareTokens';

const OFFLINE = 'auth/network-request-failed';

const PROBLEMS: Record<string, SignInProblem> = {
    [OFFLINE]: 'unreachable',
    'auth/expired-action-code': 'linkSpent',
    'auth/invalid-action-code': 'linkSpent',
    'auth/invalid-email': 'wrongEmail',
    'auth/too-many-requests': 'tooManyTries',
    'auth/quota-exceeded': 'tooManyTries',
    'auth/account-exists-with-different-credential': 'otherMethod',
};

const explain = (cause: { code?: string }): never => {
    throw new SignInError(PROBLEMS[cause.code ?? ''] ?? 'refused', { cause });
};

/** `lasting` must keep the login in `options.secrets`. */
export const openFirebaseAuth = (options: AuthOptions, lasting: Persistence, prepare?: (auth: Auth) => void) => {
    const { app, functionsUrl, emailLinkUrl } = options.settings;
    const api = createAuthApi(options);
    const spare = createSpareTokens(options.secrets, api);

    const open = (name: string, persistence: Persistence) => {
        const auth = initializeAuth(initializeApp(app, name), { persistence });
        prepare?.(auth);
        return auth;
    };
    // The SDK cannot cancel a sign-in, so each one lands in memory and is copied over only if it is still wanted.
    const trial = open('trial', inMemoryPersistence);
    const kept = open('kept', lasting);

    // A sign-in that was cancelled may still have made the account.
    const neverKept = new Set<string>();

    const loginOf = (result: UserCredential): Login => {
        const { user } = result;
        if (getAdditionalUserInfo(result)?.isNewUser) {
            neverKept.add(user.uid);
        }
        return {
            account: {
                id: user.uid,
                email: user.email,
                createdAt: Date.parse(user.metadata.creationTime ?? '') || null,
                usesApple: user.providerData.some(({ providerId }) => providerId === 'apple.com'),
            },
            isFirst: neverKept.has(user.uid),
            server: createFunctionsClient({ functionsUrl, getToken: forceRefresh => user.getIdToken(forceRefresh) }),
            keep: async () => {
                const idToken = await user.getIdToken();
                await updateCurrentUser(kept, user);
                await spare.keep({ accountId: user.uid, idToken, refreshToken: user.refreshToken });
                neverKept.delete(user.uid);
            },
        };
    };

    return {
        sendLink: (email: string) =>
            sendSignInLinkToEmail(trial, email, {
                url: emailLinkUrl,
                handleCodeInApp: true,
                iOS: { bundleId: APP_ID },
                android: { packageName: APP_ID },
            }).catch(explain),

        signInWithLink: (email: string, link: string) => signInWithEmailLink(trial, email, link).then(loginOf, explain),

        signInWithToken: async (provider: Provider, { authorizationCode, ...token }: ProviderToken): Promise<Login> => {
            const credential = new OAuthProvider(`${provider}.com`).credential(token);
            const result = await signInWithCredential(trial, credential).catch(explain);
            return {
                ...loginOf(result),
                ...(authorizationCode && {
                    revoke: async () => api.revokeApple(await result.user.getIdToken(), authorizationCode),
                }),
            };
        },

        getToken: async (accountId: string, forceRefresh: boolean): Promise<string> => {
            await kept.authStateReady();
            const fromSpare = () => spare.getToken(accountId, forceRefresh);
            return kept.currentUser?.uid === accountId
                ? kept.currentUser
                      .getIdToken(forceRefresh)
                      .catch(error => (error.code === OFFLINE ? Promise.reject(error) : fromSpare()))
                : fromSpare();
        },

        signOut: () => Promise.all([signOut(trial), signOut(kept)]),
    };
};

export type FirebaseAuth = ReturnType<typeof openFirebaseAuth>;
