import file from '../../firebase.settings.json';
import { FUNCTIONS_REGION } from '../core/sync/protocol';

/** The project's public settings. docs/firebase.md says where each comes from. */
export interface FirebaseSettings {
    /** For `initializeApp`. */
    app: { projectId: string; apiKey: string; appId: string; authDomain: string };
    functionsUrl: string;
    /** The `url` of an email link's action code settings. */
    emailLinkUrl: string;
    /** Null when Google sign-in is not set up. */
    google: { webClientId: string; iosClientId: string } | null;
}

const { projectId, apiKey, appId, googleWebClientId, googleIosClientId } = file;
const authDomain = `${projectId}.firebaseapp.com`;

/** Null when accounts are not set up. */
export const firebaseSettings: FirebaseSettings | null =
    projectId && apiKey
        ? {
              app: { projectId, apiKey, appId, authDomain },
              functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
              emailLinkUrl: `https://${authDomain}`,
              google: googleWebClientId ? { webClientId: googleWebClientId, iosClientId: googleIosClientId } : null,
          }
        : null;

export const supportEmail: string | null = file.supportEmail || null;

export const legalUrls = { termsUrl: file.termsUrl || null, privacyPolicyUrl: file.privacyPolicyUrl || null };
