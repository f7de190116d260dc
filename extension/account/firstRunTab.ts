import { MINUTE } from '../../src/core/days/units';
import { instantSchema } from '../../src/core/records/schemas';
import { openDocument } from '../../src/core/storage/document';
import { browserStorage } from '../background/browserStorage';
import { pageUrl } from '../files';
import { readAccess } from './access';

// Allowing private windows reloads the extension, which closes its pages. Set-up then goes on in a new tab.

const RESUME_WITHIN = 15 * MINUTE;

const openDeadline = () => openDocument(browserStorage, 'resumeFirstRunUntil', instantSchema, 0);

export const openFirstRun = (): Promise<unknown> => chrome.tabs.create({ url: pageUrl('firstRun') });

export const expectReload = async (): Promise<void> => {
    await (await openDeadline()).update(() => Date.now() + RESUME_WITHIN);
};

export const resumeFirstRun = async (): Promise<void> => {
    const deadline = await openDeadline();
    if (Date.now() < deadline.get() && (await readAccess()).privateWindows) {
        await deadline.clear();
        await openFirstRun();
    }
};
