/** Why the server turned down a whole call. Nothing was changed. */
export const CALL_REFUSALS = [
    'unauthenticated',
    'account-deleted',
    'link-revoked',
    'not-allowed',
    'update-required',
    'malformed',
    'too-large',
    'pro-required',
    'recent-sign-in-required',
    'code-invalid',
    'too-many-tries',
    'too-many-links',
    'purchase-invalid',
    'purchase-pending',
    'purchase-in-use',
    'store-unavailable',
] as const;

/** Why the server turned down one record of a push. The others were still taken. */
export const RECORD_REFUSALS = ['malformed', 'not-allowed', 'pro-required', 'too-many-rules', 'account-full'] as const;

type CallRefusal = (typeof CALL_REFUSALS)[number];
export type RecordRefusal = (typeof RECORD_REFUSALS)[number];

/** After `unreachable` or `server-error` the call may or may not have taken effect. */
export type Failure = CallRefusal | 'unreachable' | 'server-error';

export class ServerError extends Error {
    readonly reason: Failure;

    constructor(reason: Failure, options?: ErrorOptions) {
        super(reason, options);
        this.name = 'ServerError';
        this.reason = reason;
    }
}

export const failedWith = (error: unknown, reason: Failure): boolean =>
    error instanceof ServerError && error.reason === reason;
