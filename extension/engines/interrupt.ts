import { pageUrl } from '../files';

export const interrupt = (tabId: number): Promise<unknown> =>
    chrome.tabs.update(tabId, { url: pageUrl('interruption') });
