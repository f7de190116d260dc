import * as z from 'zod';
import { APP_ID } from '../../src/core/appId';
import type { ProStatus } from '../../src/core/records/vocabulary';
import { ServerError } from '../../src/core/sync/failures';
import { signJwt } from '../jwt';
import { bearer, callStore, lifetimeClaims, orUnavailable, successful } from './storeApi';
import type { Verifier } from './verifier';

// https://developers.google.com/android-publisher/api-ref/rest/v3/purchases.subscriptionsv2
export const PLAY_API = 'https://androidpublisher.googleapis.com';

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The fields used of a service account's key file. */
const credentialsSchema = z.object({
    client_email: z.string(),
    private_key_id: z.string(),
    private_key: z.string(),
    token_uri: z.url(),
});

const purchaseSchema = z.object({
    subscriptionState: z.string(),
    acknowledgementState: z.string().optional(),
    linkedPurchaseToken: z.string().optional(),
    lineItems: z.array(
        z.object({
            productId: z.string(),
            // An item that is not paid for yet has none.
            expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
            autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
        }),
    ),
});

const statusOf = (state: string, isPaidUp: boolean): ProStatus => {
    switch (state.replace('SUBSCRIPTION_STATE_', '')) {
        case 'ACTIVE':
            return 'active';
        case 'CANCELED':
            return isPaidUp ? 'active' : 'expired';
        case 'IN_GRACE_PERIOD':
            return 'grace';
        case 'ON_HOLD':
        case 'PAUSED':
        case 'EXPIRED':
            return 'expired';
        case 'PENDING':
            throw new ServerError('purchase-pending');
        case 'PENDING_PURCHASE_CANCELED':
            throw new ServerError('purchase-invalid');
        default:
            throw new Error(`The state ${state} is unknown.`);
    }
};

// https://developers.google.com/identity/protocols/oauth2/service-account#httprest
const fetchAccessToken = async (keyFile: unknown, now: number): Promise<string> => {
    const key = credentialsSchema.parse(keyFile);
    const scope = 'https://www.googleapis.com/auth/androidpublisher';
    const claims = { iss: key.client_email, aud: key.token_uri, scope, ...lifetimeClaims(now) };
    const assertion = signJwt({ alg: 'RS256', kid: key.private_key_id }, claims, key.private_key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const response = successful(await callStore(key.token_uri, { method: 'POST', body }));
    return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
};

export const createGoogleVerifier = (readCredentials: () => unknown, api: string): Verifier =>
    orUnavailable('Google Play', async (token, now) => {
        // The token becomes part of a path, which it must not be able to leave.
        if (!/^\w[\w.-]*$/.test(token)) {
            throw new ServerError('purchase-invalid');
        }
        const headers = bearer(await fetchAccessToken(readCredentials(), now));
        const purchases = `${api}/androidpublisher/v3/applications/${APP_ID}/purchases`;
        const response = await callStore(`${purchases}/subscriptionsv2/tokens/${token}`, { headers });
        if (NO_SUCH_PURCHASE.includes(response.status)) {
            throw new ServerError('purchase-invalid');
        }

        const { lineItems, ...purchase } = purchaseSchema.parse(await successful(response).json());
        const [longest] = lineItems.toSorted((a, b) => b.expiryTime - a.expiryTime);
        const expiry = longest?.expiryTime ?? 0;
        const proStatus = statusOf(purchase.subscriptionState, now < expiry);
        const acknowledge = async () => {
            const url = `${purchases}/subscriptions/${longest?.productId}/tokens/${token}:acknowledge`;
            successful(await callStore(url, { method: 'POST', headers }));
        };
        const isRunning = proStatus !== 'expired';
        return {
            id: token,
            replaces: purchase.linkedPurchaseToken,
            entitlement: {
                proStatus,
                // In grace, Google moves the expiry into the future, though the paid period is over.
                proExpiresAt: proStatus === 'active' ? expiry : Math.min(expiry, now),
                willRenew: isRunning && lineItems.some(item => item.autoRenewingPlan?.autoRenewEnabled),
            },
            ...(isRunning && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
        };
    });
