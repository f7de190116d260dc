import { warn } from 'firebase-functions/logger';
import { SECOND } from '../../src/core/days/units';
import { ServerError } from '../../src/core/sync/failures';
import type { Verifier } from './verifier';

export const callStore = (url: string, request: RequestInit): Promise<Response> =>
    fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(10 * SECOND) });

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export const lifetimeClaims = (now: number) => {
    const iat = Math.floor(now / SECOND);
    return { iat, exp: iat + 5 * 60 };
};

export const successful = (response: Response): Response => {
    if (!response.ok) {
        throw new Error(`${new URL(response.url).host} answered ${response.status}.`);
    }
    return response;
};

/** Anything but a store's clear answer, missing credentials included, is logged and becomes `store-unavailable`. */
export const orUnavailable =
    (store: string, verify: Verifier): Verifier =>
    (...question) =>
        verify(...question).catch((cause: Error) => {
            if (cause instanceof ServerError) {
                throw cause;
            }
            warn(`Could not ask ${store}: ${cause.message}`);
            throw new ServerError('store-unavailable', { cause });
        });
