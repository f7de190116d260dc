export type WaitingInterruption =
    { id: string; kind: 'site' | 'pass'; url: string } | { id: string; kind: 'app' | 'unlock' };

export interface ProtectionService {
    takeInterruption(): Promise<WaitingInterruption | null>;
    /** `domains` are those the in-app browser will load; none for a paused app. */
    beginPass(interruptionId: string, domains: string[]): Promise<void>;
    endPass(): Promise<void>;
    /** The status, the queue or the waiting interruption changed. */
    subscribe(listener: () => void): () => void;
}
