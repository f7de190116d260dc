import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import * as z from 'zod';
import { ServerError, type Failure } from '../src/core/sync/failures';
import { CALLS, PROTOCOL_VERSION, SYNC_LIMITS, type CallName, type RequestOf } from '../src/core/sync/protocol';

const STATUS_OF: Record<Failure, FunctionsErrorCode> = {
    unauthenticated: 'unauthenticated',
    'account-deleted': 'unauthenticated',
    'link-revoked': 'unauthenticated',
    'not-allowed': 'permission-denied',
    'pro-required': 'permission-denied',
    'update-required': 'failed-precondition',
    'recent-sign-in-required': 'failed-precondition',
    'purchase-pending': 'failed-precondition',
    malformed: 'invalid-argument',
    'too-large': 'invalid-argument',
    'code-invalid': 'invalid-argument',
    'purchase-invalid': 'invalid-argument',
    'too-many-tries': 'resource-exhausted',
    'too-many-links': 'resource-exhausted',
    'purchase-in-use': 'already-exists',
    'store-unavailable': 'unavailable',
    unreachable: 'unavailable',
    'server-error': 'internal',
};

export const asHttpsError = ({ reason }: ServerError): HttpsError =>
    new HttpsError(STATUS_OF[reason], reason, { reason });

const envelopeSchema = z.looseObject({ version: z.int() });

export const readRequest = <Name extends CallName>(name: Name, call: CallableRequest<unknown>): RequestOf<Name> => {
    if (call.rawRequest.rawBody.length > SYNC_LIMITS.requestBytes) {
        throw new ServerError('too-large');
    }
    const envelope = envelopeSchema.safeParse(call.data);
    if (!envelope.success) {
        throw new ServerError('malformed');
    }
    const { version, ...fields } = envelope.data;
    if (version !== PROTOCOL_VERSION) {
        throw new ServerError('update-required');
    }
    const request = CALLS[name].request.safeParse(fields);
    if (!request.success) {
        throw new ServerError(request.error.issues.some(({ code }) => code === 'too_big') ? 'too-large' : 'malformed');
    }
    return request.data as RequestOf<Name>;
};

/** Google's front end adds the address that it saw to the end of the header. The caller can forge all before it. */
export const addressOf = ({ rawRequest }: CallableRequest<unknown>): string =>
    rawRequest.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
