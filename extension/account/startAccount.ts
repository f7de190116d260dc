import type { Background, Services } from '../background/background';
import { pageUrl } from '../files';

export const startAccount = (_background: Background, _services: Services): void => {
    chrome.runtime.onInstalled.addListener(
        ({ reason }) => reason === 'install' && chrome.tabs.create({ url: pageUrl('firstRun') }),
    );
};
