import { FILES } from '../../extension/files';
import { compileBlockList } from '../../scripts/blocklist/compile';
import { safariListRules } from '../../scripts/extension/listRules';
import { createRuleSets } from './safariRules';

// Safari's extension API as Apple and MDN document it. It shows that our side follows those documents, not that
// Safari does.

const ORIGIN = 'safari-web-extension://0EBB11E0-0000-4000-8000-000000000001/';

const list = compileBlockList();
const staticRules = safariListRules(list.safari).rules;

const copy = value => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

const createEvent = () => {
    const listeners = new Set();
    return {
        addListener: listener => listeners.add(listener),
        removeListener: listener => listeners.delete(listener),
        fire: (...args) => Promise.all([...listeners].map(listener => listener(...args))),
    };
};

const events = (...names) => Object.fromEntries(names.map(name => [name, createEvent()]));

const createStorageArea = () => {
    const values = new Map();
    const onChanged = createEvent();
    return {
        onChanged,
        getKeys: async () => [...values.keys()],
        get: async keys =>
            copy(Object.fromEntries([...values].filter(([key]) => !keys || [keys].flat().includes(key)))),
        set: async entries => {
            const changes = Object.entries(copy(entries));
            changes.forEach(([key, value]) => values.set(key, value));
            onChanged.fire(Object.fromEntries(changes.map(([key, newValue]) => [key, { newValue }])));
        },
        remove: async keys => [keys].flat().forEach(key => values.delete(key)),
    };
};

/** Sets the `chrome` and `fetch` globals. Change what you need on `chrome`, then start the background. */
export const installSafari = () => {
    const rules = createRuleSets(staticRules);
    const tabs = new Map();
    const alarms = new Map();
    const requests = [];
    const redirects = new Map();
    const webNavigation = events('onBeforeNavigate', 'onCommitted', 'onErrorOccurred');

    // Rules are asked at once: Safari does not wait for the navigation's listeners.
    const navigate = async (tabId, typed) => {
        const tab = tabs.get(tabId);
        const turn = ++tab.navigations;
        const follow = url => {
            if (rules.actionFor(url, 'main_frame')?.type === 'block') {
                return { url, event: webNavigation.onErrorOccurred };
            }
            requests.push(...(url.startsWith('http') ? [url] : []));
            return redirects.has(url) ? follow(redirects.get(url)) : { url, event: webNavigation.onCommitted };
        };
        const { url, event } = follow(typed);
        await webNavigation.onBeforeNavigate.fire({ tabId, frameId: 0, url: typed });
        if (turn === tab.navigations) {
            tab.url = event === webNavigation.onCommitted ? url : tab.url;
            await event.fire({ tabId, frameId: 0, url });
        }
    };

    const chrome = {
        webNavigation,
        declarativeNetRequest: rules.api,
        storage: { local: createStorageArea(), session: createStorageArea() },
        extension: { inIncognitoContext: false, isAllowedIncognitoAccess: async () => false },
        permissions: { ...events('onAdded', 'onRemoved'), contains: async () => true },
        windows: { ...events('onFocusChanged'), WINDOW_ID_NONE: -1 },
        runtime: {
            ...events('onInstalled', 'onStartup', 'onMessage'),
            getURL: file => ORIGIN + file,
            getPlatformInfo: async () => ({ os: 'mac' }),
            sendNativeMessage: () => Promise.reject(new Error('No app answers.')),
        },
        alarms: {
            ...events('onAlarm'),
            create: async (name, timing) => alarms.set(name, { name, scheduledTime: timing.when, ...timing }),
            get: async name => alarms.get(name),
            clear: async name => alarms.delete(name),
        },
        tabs: {
            ...events('onRemoved', 'onActivated'),
            query: async () => [...tabs].map(([id, { url }]) => ({ id, url })),
            update: (tabId, { url }) => navigate(tabId, url),
            create: ({ url }) => openTab(url),
        },
    };

    const askFrom = async (sender, channel, message, input) => {
        const reply = await new Promise(respond =>
            chrome.runtime.onMessage.fire({ channel, message, input }, sender, respond),
        );
        return reply.error === undefined ? copy(reply.value) : Promise.reject(new Error(reply.error));
    };

    let lastTabId = 0;
    const openTab = async url => {
        const id = ++lastTabId;
        const tab = { url: '', navigations: 0 };
        tabs.set(id, tab);
        await navigate(id, url);
        return {
            url: () => tab.url,
            go: next => navigate(id, next),
            /** As the page in this tab would. */
            ask: (...asked) => askFrom({ tab: { id }, frameId: 0, url: tab.url }, ...asked),
            close: () => tabs.delete(id) && chrome.tabs.onRemoved.fire(id),
        };
    };

    const bundled = { [FILES.listIndex]: list.index, [FILES.listRules]: JSON.stringify(list.rules) };
    global.chrome = chrome;
    global.navigator ??= { userAgent: 'Safari' };
    global.fetch = async url => new Response(bundled[url.replace(ORIGIN, '')]);

    return {
        chrome,
        openTab,
        /** As the popup would. */
        ask: (...asked) => askFrom({ url: `${ORIGIN}popup.html` }, ...asked),
        /** The page requests that left the browser. */
        requests,
        /** Servers' redirects, from one address to the next. */
        redirects,
        actionFor: rules.actionFor,
    };
};
