import { APP_ID } from '../../src/core/appId';
import type { QueueEntry } from '../../src/core/native/queue';
import type { QueueItem } from '../../src/types/protection';

// What Safari on iOS and the app's Swift handler say to each other. docs/linked-browsers.md says when.

interface AppMessages {
    snapshot(heartbeat: { siteAccess: boolean; privateWindows: boolean }): { snapshot?: string };
    enqueue(batch: { items: QueueItem[] }): object;
    /** `link` opens the app, and holds the one-time key that the handler encrypted `url` with. */
    pass(pass: { id: string; url: string }): { openInApp?: false } | { openInApp: true; link: string };
}

/** Only `storage` is worth another try. */
type AppError = 'unsupportedVersion' | 'badRequest' | 'storage';

export const ITEMS_PER_MESSAGE = 100;

export const queueItem = (entry: QueueEntry): QueueItem => ({
    id: entry.kind === 'event' ? entry.event.id : crypto.randomUUID(),
    json: JSON.stringify(entry),
});

export const askApp = <Type extends keyof AppMessages>(
    type: Type,
    fields: Parameters<AppMessages[Type]>[0],
): Promise<ReturnType<AppMessages[Type]> & { error?: AppError }> =>
    chrome.runtime.sendNativeMessage(APP_ID, { version: 1, type, ...fields });
