import { deleteApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, signInWithCustomToken, type Auth } from 'firebase/auth/web-extension';

/** Resolves with the session's refresh token, of which the SDK keeps no copy. */
export const signIn = async (
    options: FirebaseOptions,
    customToken: string,
    prepare?: (auth: Auth) => void,
): Promise<string> => {
    const app = initializeApp(options);
    try {
        const auth = initializeAuth(app, { persistence: inMemoryPersistence });
        prepare?.(auth);
        const { refreshToken } = (await signInWithCustomToken(auth, customToken)).user;
        await auth.signOut();
        return refreshToken;
    } finally {
        await deleteApp(app);
    }
};
