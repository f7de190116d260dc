/** What the user has allowed the extension in the browser's own settings. */
export interface Access {
    sites: boolean;
    privateWindows: boolean;
}

export const readAccess = async (): Promise<Access> => {
    const [sites, privateWindows] = await Promise.all([
        chrome.permissions.contains({ origins: ['*://*/*'] }),
        chrome.extension.isAllowedIncognitoAccess(),
    ]);
    return { sites, privateWindows };
};

/** The browser asks only while it is handling a click. */
export const requestSiteAccess = (): Promise<boolean> => chrome.permissions.request({ origins: ['<all_urls>'] });

export const onSiteAccessChange = (listener: () => void): (() => void) => {
    const events = [chrome.permissions.onAdded, chrome.permissions.onRemoved];
    events.forEach(event => event.addListener(listener));
    return () => events.forEach(event => event.removeListener(listener));
};
