import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { APP_STORE_API, createAppleVerifier } from './stores/apple';
import { createGoogleVerifier, PLAY_API } from './stores/google';

const appStore = defineJsonSecret('APP_STORE_CREDENTIALS');
const play = defineJsonSecret('PLAY_CREDENTIALS');

export default createFunctions(
    {
        apple: createAppleVerifier(() => appStore.value(), APP_STORE_API),
        google: createGoogleVerifier(() => play.value(), PLAY_API),
    },
    [appStore, play],
);
