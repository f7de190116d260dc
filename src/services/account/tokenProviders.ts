import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { FirebaseSettings } from '../firebaseSettings';
import type { AuthOptions, TokenProvider } from './authOptions';

const askApple: TokenProvider = async () => {
    const answer = await appleAuth
        .performRequest({ requestedOperation: appleAuth.Operation.LOGIN, requestedScopes: [appleAuth.Scope.EMAIL] })
        .catch(error => (error.code === appleAuth.Error.CANCELED ? null : Promise.reject(error)));
    if (!answer) {
        return null;
    }
    if (!answer.identityToken) {
        throw new Error('Apple gave no identity token.');
    }
    return { idToken: answer.identityToken, rawNonce: answer.nonce, authorizationCode: answer.authorizationCode };
};

const askGoogle =
    (clientIds: NonNullable<FirebaseSettings['google']>): TokenProvider =>
    async () => {
        GoogleSignin.configure(clientIds);
        await GoogleSignin.hasPlayServices();
        const { data } = await GoogleSignin.signIn();
        if (!data) {
            return null;
        }
        // Only the token is needed. A Google session left behind would let the next person in without a question.
        await GoogleSignin.signOut();
        if (!data.idToken) {
            throw new Error('Google gave no ID token.');
        }
        return { idToken: data.idToken };
    };

export const phoneTokenProviders = ({ google }: FirebaseSettings): AuthOptions['tokenProviders'] => ({
    ...(appleAuth.isSupported && { apple: askApple }),
    ...(google && (Platform.OS !== 'ios' || google.iosClientId !== '') && { google: askGoogle(google) }),
});
