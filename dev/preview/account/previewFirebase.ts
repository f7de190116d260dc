import { browserLocalPersistence } from 'firebase/auth';
import type { AuthOptions } from '../../../src/services/account/authOptions';
import { openEmulatedAuth } from '../../account/openEmulatedAuth';

export const openPreviewFirebase = (options: AuthOptions) => openEmulatedAuth(options, browserLocalPersistence);
