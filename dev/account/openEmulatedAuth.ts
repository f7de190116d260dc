import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import type { AuthOptions } from '../../src/services/account/authOptions';
import { openFirebaseAuth, type FirebaseAuth } from '../../src/services/account/firebaseAuth';

export const openEmulatedAuth = (options: AuthOptions, persistence: Persistence): FirebaseAuth =>
    openFirebaseAuth(options, persistence, auth =>
        connectAuthEmulator(auth, options.apiPrefix, { disableWarnings: true }),
    );
