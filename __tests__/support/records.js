import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES, DEFAULT_REASON, DEFAULT_STYLES, defaultProfile } from '../../src/core/records/defaults';

// Valid records, last edited at a fixed time in the past. Each takes the fields to change.

export const EARLIER = Date.UTC(2025, 5, 1);

const stamped = (record, changes) => ({ ...record, updatedAt: EARLIER, ...changes });

export const aProfile = changes => stamped(defaultProfile(EARLIER, 'Europe/Berlin'), changes);
export const somePreferences = changes => stamped(DEFAULT_PREFERENCES, changes);
export const aStyle = (slot, changes) => stamped(DEFAULT_STYLES[slot], changes);
export const aReason = changes => stamped({ ...DEFAULT_REASON, text: 'To sleep well', nextAction: 'Walk' }, changes);
export const aSuggestion = (id, changes) => stamped({ type: 'suggestion', id, deleted: false }, changes);

export const aRule = (domain, changes) =>
    stamped({ type: 'rule', id: domain, domain, kind: 'block', createdAt: EARLIER, deleted: false }, changes);

export const anEvent = changes =>
    stamped(
        {
            type: 'event',
            id: randomUUID(),
            source: 'browser_ext',
            triggerDomain: 'adult.example',
            style: 'stoic',
            outcome: 'resisted',
            startedAt: EARLIER - 30_000,
            endedAt: EARLIER,
            deviceId: 'phone',
            deleted: false,
        },
        changes,
    );

export const aSlip = changes =>
    stamped(
        {
            type: 'slip',
            id: randomUUID(),
            occurredAt: EARLIER,
            timezone: 'Europe/Berlin',
            note: 'Tired',
            deleted: false,
        },
        changes,
    );

export const aDevice = changes =>
    stamped(
        {
            type: 'device',
            id: 'phone',
            kind: 'phone',
            label: 'Phone',
            lastSeenAt: EARLIER,
            extensionEnabled: false,
            coversPrivateWindows: null,
            deleted: false,
        },
        changes,
    );
