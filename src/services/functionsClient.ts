import * as z from 'zod';
import { SECOND } from '../core/days/units';
import { CALL_REFUSALS, failedWith, ServerError, type Failure } from '../core/sync/failures';
import { CALLS, PROTOCOL_VERSION, type CallName, type Server } from '../core/sync/protocol';

interface FunctionsClientOptions {
    functionsUrl: string;
    /**
     * The Firebase ID token, or null when signed out. A `ServerError` that it throws is passed on, which is how a
     * refresh refused for good becomes `account-deleted` or `link-revoked`. Any other counts as `unreachable`.
     */
    getToken(forceRefresh: boolean): Promise<string | null>;
    timeout?: number;
}

// The callable protocol: https://firebase.google.com/docs/functions/callable-reference
const refusalSchema = z.object({ details: z.object({ reason: z.enum(CALL_REFUSALS) }) });

const readReply = async (name: CallName, response: Response): Promise<unknown> => {
    const body = (await response.json().catch(() => null)) as { result?: unknown; error?: unknown } | null;
    const reply = CALLS[name].reply.safeParse(body?.result);
    if (response.ok && reply.success) {
        return reply.data;
    }
    const unnamed: Failure = response.status === 401 ? 'unauthenticated' : 'server-error';
    throw new ServerError(refusalSchema.safeParse(body?.error).data?.details.reason ?? unnamed);
};

/** Needs only `fetch`, so it runs on Hermes and in an extension's service worker alike. */
export const createFunctionsClient = ({
    functionsUrl,
    getToken,
    timeout = 45 * SECOND,
}: FunctionsClientOptions): Server => {
    const send = async (name: CallName, request: object, signal: AbortSignal, forceRefresh: boolean) => {
        const token = name === 'redeemLinkCode' ? null : await getToken(forceRefresh);
        const response = await fetch(`${functionsUrl}/${name}`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
            body: JSON.stringify({ data: { version: PROTOCOL_VERSION, ...request } }),
            credentials: 'omit',
            signal,
        });
        return readReply(name, response);
    };

    const call = async (name: CallName, request: object, cancelled?: AbortSignal) => {
        // React Native has neither AbortSignal.timeout nor AbortSignal.any.
        const attempt = new AbortController();
        const abort = () => attempt.abort();
        const aborted = new Promise((_, reject) => attempt.signal.addEventListener('abort', reject));
        const timer = setTimeout(abort, timeout);
        cancelled?.addEventListener('abort', abort);
        if (cancelled?.aborted) {
            abort();
        }
        try {
            const answered = send(name, request, attempt.signal, false).catch(error =>
                failedWith(error, 'unauthenticated')
                    ? send(name, request, attempt.signal, true)
                    : Promise.reject(error),
            );
            return await Promise.race([aborted, answered]);
        } catch (cause) {
            throw cause instanceof ServerError ? cause : new ServerError('unreachable', { cause });
        } finally {
            clearTimeout(timer);
            cancelled?.removeEventListener('abort', abort);
        }
    };

    const names = Object.keys(CALLS) as CallName[];
    return Object.fromEntries(names.map(name => [name, call.bind(null, name)])) as Server;
};
