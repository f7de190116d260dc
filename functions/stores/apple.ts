import * as z from 'zod';
import { APP_ID } from '../../src/core/appId';
import type { ProStatus } from '../../src/core/records/vocabulary';
import { ServerError } from '../../src/core/sync/failures';
import { longestFirst } from '../decisions/subscription';
import { claimsOf, signJwt } from '../jwt';
import { bearer, callStore, lifetimeClaims, orUnavailable, successful } from './storeApi';
import type { Subscription, Verifier } from './verifier';

// https://developer.apple.com/documentation/appstoreserverapi/get-all-subscription-statuses
export const APP_STORE_API = {
    production: 'https://api.storekit.apple.com',
    sandbox: 'https://api.storekit-sandbox.apple.com',
};

/** Expired (2), in billing retry (3) and revoked by a refund (5) all mean no Pro. */
const RUNNING_STATUSES: Record<number, ProStatus> = { 1: 'active', 4: 'grace' };

/** Invalid transaction id, invalid original id, and account, original id or transaction id not found. */
const NO_SUCH_PURCHASE = [4000006, 4000008, 4040001, 4040005, 4040010];

const credentialsSchema = z.object({ issuerId: z.string(), keyId: z.string(), privateKey: z.string() });

// These come straight from Apple over TLS, so their signatures add nothing.
const signed = <Shape extends z.ZodRawShape>(shape: Shape) =>
    z.preprocess(token => claimsOf(String(token)), z.object(shape));

const latestSchema = z.object({
    status: z.int(),
    originalTransactionId: z.string(),
    signedTransactionInfo: signed({ expiresDate: z.int(), revocationDate: z.int().optional() }),
    signedRenewalInfo: signed({ autoRenewStatus: z.int() }),
});

const statusesSchema = z.object({
    bundleId: z.literal(APP_ID),
    data: z.array(z.object({ lastTransactions: z.array(latestSchema) })),
});

const subscriptionFrom = (latest: z.infer<typeof latestSchema>): Subscription => {
    const proStatus = RUNNING_STATUSES[latest.status] ?? 'expired';
    const { expiresDate, revocationDate = expiresDate } = latest.signedTransactionInfo;
    const willRenew = proStatus !== 'expired' && latest.signedRenewalInfo.autoRenewStatus === 1;
    return {
        id: latest.originalTransactionId,
        entitlement: { proStatus, proExpiresAt: Math.min(expiresDate, revocationDate), willRenew },
    };
};

const deniesPurchase = async (response: Response): Promise<boolean> =>
    [400, 404].includes(response.status) &&
    NO_SUCH_PURCHASE.includes(((await response.json()) as { errorCode: number }).errorCode);

export const createAppleVerifier = (readCredentials: () => unknown, api: typeof APP_STORE_API): Verifier => {
    const fetchStatuses = async (transactionId: string, now: number): Promise<Response> => {
        const { issuerId, keyId, privateKey } = credentialsSchema.parse(readCredentials());
        const claims = { iss: issuerId, aud: 'appstoreconnect-v1', bid: APP_ID, ...lifetimeClaims(now) };
        const headers = bearer(signJwt({ alg: 'ES256', kid: keyId }, claims, privateKey));
        const ask = (host: string) => callStore(`${host}/inApps/v1/subscriptions/${transactionId}`, { headers });

        // App Review buys in the sandbox, and production answers 401 until the app's first release.
        const production = await ask(api.production);
        const notInProduction = await deniesPurchase(production);
        if (!notInProduction && production.status !== 401) {
            return production;
        }
        const sandbox = await ask(api.sandbox);
        if (notInProduction && (await deniesPurchase(sandbox))) {
            throw new ServerError('purchase-invalid');
        }
        return sandbox;
    };

    return orUnavailable('the App Store', async (transactionId, now, isWanted = () => true) => {
        if (!/^\d{1,32}$/.test(transactionId)) {
            throw new ServerError('purchase-invalid');
        }
        const { data } = statusesSchema.parse(await successful(await fetchStatuses(transactionId, now)).json());
        const subscriptions = data.flatMap(group => group.lastTransactions).map(subscriptionFrom);
        const best = longestFirst(subscriptions, now).find(({ id }) => isWanted(id));
        if (!best) {
            throw new ServerError('purchase-invalid');
        }
        return best;
    });
};
