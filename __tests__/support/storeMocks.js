import { Buffer } from 'node:buffer';
import { generateKeyPairSync, verify } from 'node:crypto';
import { createAppleVerifier } from '../../functions/stores/apple';
import { createGoogleVerifier } from '../../functions/stores/google';
import { startLoopbackServer } from './loopbackServer';

// The real verifiers, pointed at stand-ins written from the stores' API references and client libraries.

const pem = privateKey => privateKey.export({ type: 'pkcs8', format: 'pem' });
const bytes = part => Buffer.from(part, 'base64url');
const jws = claims => `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.c2ln`;

/** Whether the token is signed by this key, lasts an hour at most, and has these header fields and claims. */
const isValidJwt = (token, key, expected) => {
    const [header, claims, signature] = token.split('.');
    const fields = { ...JSON.parse(bytes(header)), ...JSON.parse(bytes(claims)) };
    return (
        verify('sha256', Buffer.from(`${header}.${claims}`), { key, dsaEncoding: 'ieee-p1363' }, bytes(signature)) &&
        fields.exp > fields.iat &&
        fields.exp - fields.iat <= 3600 &&
        Object.entries(expected).every(([name, value]) => fields[name] === value)
    );
};

export const startAppStore = async () => {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const expected = {
        alg: 'ES256',
        typ: 'JWT',
        kid: 'KEY',
        iss: 'ISSUER',
        aud: 'appstoreconnect-v1',
        bid: 'app.ebbline',
    };
    const store = { production: new Map(), sandbox: new Map(), faults: {} };

    const host = await startLoopbackServer(({ url, headers }) => {
        const [, environment, transactionId] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(url);
        if (!isValidJwt(headers.authorization.replace('Bearer ', ''), publicKey, expected)) {
            return [401, 'Unauthenticated'];
        }
        const sold = store[environment].get(transactionId);
        if (store.faults[environment] || !sold) {
            return (
                store.faults[environment] ?? [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }]
            );
        }
        const latestOf = ({ status = 1, originalTransactionId = transactionId, autoRenewStatus = 1, ...dates }) => ({
            status,
            originalTransactionId,
            signedTransactionInfo: jws({ transactionId, originalTransactionId, productId: 'monthly', ...dates }),
            signedRenewalInfo: jws({ originalTransactionId, autoRenewStatus }),
        });
        // Apple answers with all of the customer's subscriptions, whichever one is asked about.
        const { bundleId, others = [], ...asked } = sold;
        const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [asked, ...others].map(latestOf) }];
        return [200, { bundleId: bundleId ?? expected.bid, data }];
    });

    const credentials = { issuerId: 'ISSUER', keyId: 'KEY', privateKey: pem(privateKey) };
    const api = { production: `${host.url}/production`, sandbox: `${host.url}/sandbox` };
    return Object.assign(store, host, { credentials, verify: createAppleVerifier(() => store.credentials, api) });
};

export const startPlayStore = async () => {
    const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const store = { sold: new Map(), faults: {} };
    const failure = code => [code, { error: { code } }];

    const grantToken = form => {
        const scope = 'https://www.googleapis.com/auth/androidpublisher';
        const expected = { alg: 'RS256', kid: 'KEY', iss: 'play@ebbline.example', aud: `${store.url}/token`, scope };
        return form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
            isValidJwt(form.get('assertion'), publicKey, expected)
            ? [200, { access_token: 'granted', token_type: 'Bearer', expires_in: 3600 }]
            : [400, { error: 'invalid_grant' }];
    };

    const describePurchase = ({ state = 'ACTIVE', expiry, autoRenewEnabled, acknowledged, linkedPurchaseToken }) => ({
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken,
        lineItems: [
            { productId: 'pro', expiryTime: expiry && new Date(expiry), autoRenewingPlan: { autoRenewEnabled } },
        ],
    });

    const host = await startLoopbackServer(({ method, url, headers, body }) => {
        if (url === '/token') {
            return store.faults.token ?? grantToken(new URLSearchParams(body));
        }
        const route = `${method} ${url.replace('/androidpublisher/v3/applications/app.ebbline/purchases/', '')}`;
        const [, asked] = /^GET subscriptionsv2\/tokens\/(.+)$/.exec(route) ?? [];
        const [, acknowledged] = /^POST subscriptions\/pro\/tokens\/(.+):acknowledge$/.exec(route) ?? [];
        const sold = store.sold.get(asked ?? acknowledged);
        const fault = store.faults[asked ? 'get' : 'acknowledge'];
        if (headers.authorization !== 'Bearer granted') {
            return failure(401);
        }
        if (fault || !sold) {
            return fault ?? failure(400);
        }
        sold.acknowledged ||= !asked;
        return asked ? [200, describePurchase(sold)] : [204];
    });

    const credentials = {
        client_email: 'play@ebbline.example',
        private_key_id: 'KEY',
        private_key: pem(privateKey),
        token_uri: `${host.url}/token`,
    };
    return Object.assign(store, host, { credentials, verify: createGoogleVerifier(() => store.credentials, host.url) });
};
