import type { SyncStatus } from '../../src/core/sync/types';
import type { PassHook } from '../blocking/interruptions';
import type { Ending } from './linkState';

export interface Unlinked {
    kind: 'unlinked';
    /** How the last link ended, if there was one. */
    ending: Ending | null;
    /** Interruptions played here since, which belong to no account. */
    ownEvents: number;
}

export interface Linked extends Pick<SyncStatus, 'lastSyncedAt' | 'waiting' | 'error'> {
    kind: 'linked';
    label: string;
    refused: number;
}

export type Standing =
    | { kind: 'noAccounts' }
    | Unlinked
    | Linked
    // Safari on iOS.
    | { kind: 'app'; hasSnapshot: boolean; answering: boolean };

export interface LinkRequest {
    code: string;
    keepOwnEvents: boolean;
}

export const LINK_REFUSALS = [
    'code-invalid',
    'too-many-tries',
    'too-many-links',
    'unreachable',
    'update-required',
] as const;

export type LinkProblem = (typeof LINK_REFUSALS)[number] | 'code-malformed' | 'failed';

/** Where this browser's rules come from and its events go. */
export interface Connection {
    standing(): Standing;
    /** A failure shows in the standing. */
    sync(): Promise<void>;
    /** Someone is at the browser. */
    used(): Promise<void>;
    link?(request: LinkRequest): Promise<LinkProblem | null>;
    unlink?(): Promise<void>;
    beforePass?: PassHook;
}

export const NO_ACCOUNTS: Connection = {
    standing: () => ({ kind: 'noAccounts' }),
    sync: async () => undefined,
    used: async () => undefined,
};
