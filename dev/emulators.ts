import { emulators } from '../firebase.json';
import { FUNCTIONS_REGION } from '../src/core/sync/protocol';
import type { FirebaseSettings } from '../src/services/firebaseSettings';

/** A project whose id starts with "demo-" exists only in the emulators. */
export const DEMO_PROJECT = 'demo-ebbline';

/** An Android emulator reaches this address after `adb reverse` of the Auth and Functions ports. */
const HOST = '127.0.0.1';

export const EMULATOR_HOSTS = {
    auth: `${HOST}:${emulators.auth.port}`,
    firestore: `${HOST}:${emulators.firestore.port}`,
    functions: `${HOST}:${emulators.functions.port}`,
};

/** For `connectAuthEmulator`. */
export const AUTH_EMULATOR_URL = `http://${EMULATOR_HOSTS.auth}`;

export const emulatorSettings: FirebaseSettings = {
    app: { projectId: DEMO_PROJECT, apiKey: 'demo-key', appId: 'demo-app', authDomain: HOST },
    functionsUrl: `http://${EMULATOR_HOSTS.functions}/${DEMO_PROJECT}/${FUNCTIONS_REGION}`,
    emailLinkUrl: `http://${HOST}`,
    google: null,
};
