import type { FirebaseSettings } from '../../src/services/firebaseSettings';
import type { AuthService } from '../account/auth';
import type { BrowserName } from '../blocking/engine';
import type { PassHook } from '../blocking/interruptions';
import type { Switchboard } from '../messaging/switchboard';
import type { Policy } from './policy';
import type { BackgroundState } from './state';

/** What an entry point hands in. */
export interface Services {
    /** Null when accounts are not set up. */
    firebase: FirebaseSettings | null;
    auth: AuthService;
}

/** The main background, as the parts that build on blocking see it. */
export interface Background {
    browser: BrowserName;
    state: Promise<BackgroundState>;
    switchboard: Switchboard;
    /** Resolves once the browser enforces all that has been stored so far. Enforcing needs no call. */
    enforced(): Promise<Policy>;
    beforePass(hook: PassHook): void;
}
