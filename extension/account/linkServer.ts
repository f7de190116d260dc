import type { StoredDocument } from '../../src/core/storage/document';
import type { Server } from '../../src/core/sync/protocol';
import type { FirebaseSettings } from '../../src/services/firebaseSettings';
import { createFunctionsClient } from '../../src/services/functionsClient';
import { renewIdToken, type AuthService } from './auth';
import type { LinkState } from './linkState';

/** The server, called under whichever link the browser has at the time. */
export const createLinkServer = (
    { functionsUrl, app }: FirebaseSettings,
    { tokenUrl }: AuthService,
    linkState: StoredDocument<LinkState>,
): Server =>
    createFunctionsClient({
        functionsUrl,
        getToken: async forceRefresh => {
            const link = linkState.get();
            if (link.stage !== 'linked') {
                return null;
            }
            if (link.idToken && Date.now() < link.idToken.renewAt && !forceRefresh) {
                return link.idToken.value;
            }
            const tokens = await renewIdToken(tokenUrl, app.apiKey, link.refreshToken);
            await linkState.update(current => (current === link ? { ...link, ...tokens } : current));
            return tokens.idToken.value;
        },
    });
