import { PROVIDERS } from '../../core/account/account';
import { createInTurn } from '../../core/storage/inTurn';
import type { AuthService } from '../../types/account';
import { createFunctionsClient } from '../functionsClient';
import type { AuthOptions } from './authOptions';
import type { FirebaseAuth } from './firebaseAuth';

/** Loads Firebase's SDK at the first call that needs it, so a launch never pays for it. */
export const createAuthService = (
    options: AuthOptions,
    load: (options: AuthOptions) => Promise<FirebaseAuth>,
): AuthService => {
    const { settings, secrets, tokenProviders } = options;
    const inTurn = createInTurn();
    let loaded: FirebaseAuth | undefined;

    const firebase = () => inTurn(async () => (loaded ??= await load(options)));

    return {
        providers: PROVIDERS.filter(provider => tokenProviders[provider]),
        sendLink: async email => (await firebase()).sendLink(email),
        signInWithLink: async (email, link) => (await firebase()).signInWithLink(email, link),
        signInWith: async provider => {
            const token = await tokenProviders[provider]?.();
            return token ? (await firebase()).signInWithToken(provider, token) : null;
        },
        serverFor: accountId =>
            createFunctionsClient({
                functionsUrl: settings.functionsUrl,
                getToken: async forceRefresh => (await firebase()).getToken(accountId, forceRefresh),
            }),
        forget: () =>
            inTurn(async () => {
                await loaded?.signOut();
                await secrets.clear();
            }),
    };
};
