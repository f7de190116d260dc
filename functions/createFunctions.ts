import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import { region } from 'firebase-functions/v1';
import { ServerError } from '../src/core/sync/failures';
import { FUNCTIONS_REGION, type CallName } from '../src/core/sync/protocol';
import { identifyCaller } from './callers';
import type { Backend, Handler } from './context';
import { deleteAccount, handleAuthUserDeletion } from './handlers/deletion';
import { createLinkCode, listLinks, redeemLinkCode, revokeLink, sendHeartbeat } from './handlers/links';
import { verifyPurchase } from './handlers/purchases';
import { exportData, pullChanges, pushChanges } from './handlers/sync';
import { addressOf, asHttpsError, readRequest } from './requests';
import type { Verifiers } from './stores/verifier';

type Call = CallableRequest<unknown>;

const DELETION_SECONDS = 540;

/** Every Cloud Function. An entry point hands in the purchase verifiers and the secrets that they read. */
export const createFunctions = (verifiers: Verifiers, secrets: CallableOptions['secrets'] = []) => {
    const app = initializeApp();
    const backend: Backend = { auth: getAuth(app), db: getFirestore(app), verifiers };

    const anyone = async (call: Call) => ({ ...backend, address: addressOf(call), now: Date.now() });
    const ownerOrBrowser = async (call: Call) => {
        const caller = await identifyCaller(backend.auth, call.rawRequest.get('Authorization'));
        return { ...backend, caller, now: Date.now() };
    };
    const owner = async (call: Call) => {
        const context = await ownerOrBrowser(call);
        if (context.caller.linkId !== null) {
            throw new ServerError('not-allowed');
        }
        return context;
    };

    const serve = <Name extends CallName, Given>(
        name: Name,
        admit: (call: Call) => Promise<Given>,
        handle: Handler<Name, NoInfer<Given>>,
        options: CallableOptions = { secrets },
    ) =>
        onCall({ region: FUNCTIONS_REGION, memory: '512MiB', ...options }, async (call: Call) => {
            try {
                return await handle(readRequest(name, call), await admit(call));
            } catch (error) {
                throw error instanceof ServerError ? asHttpsError(error) : error;
            }
        });

    return {
        pushChanges: serve('pushChanges', ownerOrBrowser, pushChanges),
        pullChanges: serve('pullChanges', ownerOrBrowser, pullChanges),
        exportData: serve('exportData', owner, exportData),
        deleteAccount: serve('deleteAccount', owner, deleteAccount, { timeoutSeconds: DELETION_SECONDS }),
        verifyPurchase: serve('verifyPurchase', owner, verifyPurchase),
        createLinkCode: serve('createLinkCode', owner, createLinkCode),
        redeemLinkCode: serve('redeemLinkCode', anyone, redeemLinkCode, {}),
        listLinks: serve('listLinks', owner, listLinks, {}),
        revokeLink: serve('revokeLink', ownerOrBrowser, revokeLink, {}),
        sendHeartbeat: serve('sendHeartbeat', ownerOrBrowser, sendHeartbeat),
        eraseDeletedUser: region(FUNCTIONS_REGION)
            .runWith({ failurePolicy: true, timeoutSeconds: DELETION_SECONDS })
            .auth.user()
            .onDelete(({ uid }) => handleAuthUserDeletion(backend, uid)),
    } satisfies Record<CallName | 'eraseDeletedUser', unknown>;
};
