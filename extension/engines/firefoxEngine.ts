import type { AtGate, Engine } from '../blocking/engine';
import { pageUrl } from '../files';

// Firefox adds these to the API that @types/chrome describes, and lets a blocking listener answer with a promise.
type Request = chrome.webRequest.OnBeforeRequestDetails & { originUrl?: string };
type TabUpdate = chrome.tabs.UpdateProperties & { loadReplace: boolean };
type Answer = chrome.webRequest.BlockingResponse;

const EVERY_URL = ['<all_urls>'];

const interrupt: Engine['interrupt'] = (tabId, overSite) => {
    const update: TabUpdate = { url: pageUrl('interruption'), loadReplace: overSite };
    return chrome.tabs.update(tabId, update);
};

const watch = (atGate: AtGate) => {
    // A request keeps its id through server redirects.
    const latestRequests = new Map<number, string>();

    const answer = ({ type, tabId, url, requestId, originUrl }: Request): Promise<Answer> =>
        atGate(gate => {
            if (type !== 'main_frame' || tabId < 0) {
                return { cancel: gate.blocksEmbed(tabId, url, originUrl) };
            }
            const redirected = latestRequests.get(tabId) === requestId;
            latestRequests.set(tabId, requestId);
            if (redirected ? gate.redirect(tabId, url) : gate.depart(tabId, url)) {
                // A redirect to the page would leave the blocked address in the history.
                void interrupt(tabId, false);
                return { cancel: true };
            }
            const redirectUrl = gate.safeSearch(url);
            return redirectUrl ? { redirectUrl } : {};
        });

    chrome.webRequest.onBeforeRequest.addListener(request => answer(request) as Answer, { urls: EVERY_URL }, [
        'blocking',
    ]);
    chrome.webRequest.onErrorOccurred.addListener(
        ({ tabId, url, requestId }) => atGate(gate => latestRequests.get(tabId) === requestId && gate.fail(tabId, url)),
        { urls: EVERY_URL, types: ['main_frame'] },
    );
    chrome.tabs.onRemoved.addListener(tabId => latestRequests.delete(tabId));
};

/** Every request waits for the gate's answer, so there are no rules to install. */
export const firefoxEngine: Engine = {
    browser: 'firefox',
    watch,
    interrupt,
    enforce: async () => {},
    setPass: async () => {},
};
