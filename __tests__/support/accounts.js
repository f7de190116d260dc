import { randomUUID } from 'node:crypto';
import { emulatorSettings } from '../../dev/emulators';
import { grantPro, signedInAccount } from '../../scripts/emulators/accounts';
import { PROTOCOL_VERSION } from '../../src/core/sync/protocol';

export * from '../../scripts/emulators/accounts';

export const proAccount = async (email, functionsUrl) => {
    const account = await signedInAccount(email, functionsUrl);
    await grantPro(account);
    return account;
};

/**
 * Returns "accepted" or the refusal reason. Invalid codes are rate-limited by client address, so each request sends a
 * unique one and shares no counter with other Jest workers.
 */
export const redeemFromUniqueAddress = async code => {
    const response = await fetch(`${emulatorSettings.functionsUrl}/redeemLinkCode`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': randomUUID() },
        body: JSON.stringify({ data: { version: PROTOCOL_VERSION, code, label: 'Firefox' } }),
    });
    const { error } = await response.json();
    return response.ok ? 'accepted' : error.details.reason;
};
