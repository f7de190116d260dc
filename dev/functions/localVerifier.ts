import type { Verifier } from '../../functions/stores/verifier';
import { ServerError } from '../../src/core/sync/failures';
import { localEntitlement, readLocalToken } from '../localReceipt';

/** Believes whatever the local billing service's receipt says. */
export const localVerifier: Verifier = async token => {
    const purchase = readLocalToken(token);
    if (!purchase) {
        throw new ServerError('purchase-invalid');
    }
    return { id: purchase.id, entitlement: localEntitlement(purchase) };
};
