import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEMO_PROJECT, EMULATOR_HOSTS } from '../../dev/emulators';

/** What points the Admin SDK at the emulators and keeps it from looking for a cloud machine. */
export const EMULATOR_ENVIRONMENT = {
    GCLOUD_PROJECT: DEMO_PROJECT,
    FIREBASE_AUTH_EMULATOR_HOST: EMULATOR_HOSTS.auth,
    FIRESTORE_EMULATOR_HOST: EMULATOR_HOSTS.firestore,
    METADATA_SERVER_DETECTION: 'none',
};

Object.assign(process.env, EMULATOR_ENVIRONMENT);
const app = initializeApp({ projectId: DEMO_PROJECT }, 'emulators');

export const auth = getAuth(app);
export const db = getFirestore(app);
