import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { keychain } from './keychain';

// Firebase's React Native build exports this, but its typings leave it out.
declare module 'firebase/auth' {
    export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const keychainPersistence = getReactNativePersistence(keychain);
