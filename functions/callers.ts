import type { Auth } from 'firebase-admin/auth';
import { SECOND } from '../src/core/days/units';
import { ServerError } from '../src/core/sync/failures';
import { isLinkId } from '../src/core/sync/protocol';
import { deleteAuthUsers, isMissingUser } from './authUsers';
import { claimsOf } from './jwt';

export interface Caller {
    /** The account that the call is about. */
    userId: string;
    /** Null when the owner calls. */
    linkId: string | null;
    signedInAt: number;
}

const BAD_TOKEN_CODES = [
    'auth/argument-error',
    'auth/invalid-id-token',
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/user-disabled',
];

/** Callable functions accept the token of a deleted or revoked user for up to an hour, so it is checked again here. */
export const identifyCaller = async (auth: Auth, authorization: string | undefined): Promise<Caller> => {
    const token = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1];
    if (!token) {
        throw new ServerError('unauthenticated');
    }
    const checkRevoked = true;
    const claims = await auth.verifyIdToken(token, checkRevoked).catch((error: { code?: string }) => {
        if (isMissingUser(error)) {
            // The user is looked up only after the signature has passed.
            const { sub } = claimsOf(token) as { sub: string };
            throw new ServerError(isLinkId(sub) ? 'link-revoked' : 'account-deleted');
        }
        throw BAD_TOKEN_CODES.includes(error.code ?? '') ? new ServerError('unauthenticated') : error;
    });

    const signedInAt = claims.auth_time * SECOND;
    // The id decides, because a browser can shed its claim by adding another way to sign in.
    if (!isLinkId(claims.uid)) {
        return { userId: claims.uid, linkId: null, signedInAt };
    }
    if (typeof claims.owner !== 'string' || claims.firebase.sign_in_provider !== 'custom') {
        // Deleting the id also frees any email address that was attached to it.
        await deleteAuthUsers(auth, [claims.uid]);
        throw new ServerError('link-revoked');
    }
    return { userId: claims.owner, linkId: claims.uid, signedInAt };
};
