import type { Page } from 'puppeteer-core';
import type { SyncedRecord } from '../../src/core/records/types';
import { documentKey } from '../../src/core/storage/document';
import { writeMirrored } from '../../src/core/storage/mirror';
import { openRecordStore } from '../../src/core/storage/recordStore';
import { FIRST_SETTINGS, type LocalSettings } from '../../src/store/localSettings';
import { browserStorage } from './browserStorage';

export interface PhoneContents {
    /** By default the phone is past onboarding. */
    settings?: Partial<LocalSettings>;
    records?: SyncedRecord[];
    /** Other stored slices, by name. */
    documents?: Record<string, unknown>;
}

/** Fills the preview's storage before the app first starts. */
export const install = async (page: Page, origin: string, contents: PhoneContents): Promise<void> => {
    await page.goto(`${origin}/blank`);
    const storage = browserStorage(page);
    const documents = { settings: { ...FIRST_SETTINGS, stage: 'main', ...contents.settings }, ...contents.documents };
    await writeMirrored(
        storage,
        Object.entries(documents).map(([name, value]) => [documentKey(name), [value]]),
    );
    await (await openRecordStore(storage)).save(contents.records ?? []);
};
