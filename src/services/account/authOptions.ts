import type { Provider } from '../../core/account/account';
import type { FirebaseSettings } from '../firebaseSettings';

export interface SecretStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
    clear(): Promise<void>;
}

export interface ProviderToken {
    idToken: string;
    rawNonce?: string;
    /** Apple's single-use code, with which its sign-in can be revoked. */
    authorizationCode?: string | null;
}

/** Shows the provider's own sheet. Resolves null if the person backs out. */
export type TokenProvider = () => Promise<ProviderToken | null>;

export interface AuthOptions {
    settings: FirebaseSettings;
    /** Goes before the host of Firebase Auth's REST API. */
    apiPrefix: string;
    secrets: SecretStore;
    tokenProviders: Partial<Record<Provider, TokenProvider>>;
}
