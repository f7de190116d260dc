import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallName, ReplyOf, RequestOf } from '../src/core/sync/protocol';
import type { Caller } from './callers';
import type { Verifiers } from './stores/verifier';

export interface Backend {
    auth: Auth;
    db: Firestore;
    verifiers: Verifiers;
}

export interface AnonymousContext extends Backend {
    now: number;
    /** The caller's network address. */
    address: string;
}

export interface Context extends Backend {
    now: number;
    caller: Caller;
}

export type Handler<Name extends CallName, Given = Context> = (
    request: RequestOf<Name>,
    context: Given,
) => Promise<ReplyOf<Name>>;
