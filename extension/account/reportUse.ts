import { SECOND } from '../../src/core/days/units';
import { createChannel } from '../messaging/channel';
import type { Switchboard } from '../messaging/switchboard';

export const usageChannel = createChannel<{ used(): void }>('usage');

/** The navigation may be a blocked one, and its interruption comes first. */
const AFTER_FIRST_PAINT = 2 * SECOND;

/** Tells the main background that someone is at the browser, and nothing of where they went. */
export const reportUse = (switchboard: Switchboard): void => {
    const ask = switchboard.connect(usageChannel);
    let waiting = false;

    const report = () => {
        if (!waiting) {
            waiting = true;
            setTimeout(() => {
                waiting = false;
                void ask('used');
            }, AFTER_FIRST_PAINT);
        }
    };

    const onNavigation = (details: { frameId: number; transitionType?: string; transitionQualifiers?: string[] }) => {
        // A page that refreshes itself does so all night.
        const byItself =
            details.transitionType === 'reload' || details.transitionQualifiers?.includes('client_redirect');
        if (details.frameId === 0 && !byItself) {
            report();
        }
    };

    chrome.webNavigation.onCommitted.addListener(onNavigation);
    // Safari lacks this event.
    chrome.webNavigation.onHistoryStateUpdated?.addListener(onNavigation);
    chrome.tabs.onActivated.addListener(report);
    chrome.windows.onFocusChanged.addListener(windowId => windowId !== chrome.windows.WINDOW_ID_NONE && report());
};
