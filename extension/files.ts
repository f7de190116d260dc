export type PageName = 'interruption' | 'panic' | 'firstRun' | 'popup';

export const pageFile = (page: PageName): string => `${page}.html`;

// Asked for a web-accessible file, Chromium gives the changing address instead of the one that the tab ends up at.
const ownUrl = (file: string): string => chrome.runtime.getURL('') + file;

export const pageUrl = (page: PageName): string => ownUrl(pageFile(page));

/** Safari writes the extension's host in capitals in some places and not in others. */
export const isOwnUrl = (url: string, file = ''): boolean => url.toLowerCase().startsWith(ownUrl(file).toLowerCase());

export const isPage = (url: string, page: PageName): boolean => isOwnUrl(url, pageFile(page));

export const FILES = {
    background: 'background.js',
    messageModule: 'pages/message.js',
    guard: 'guard.js',
    listIndex: 'list/index.bin',
    listRules: 'list/rules.json',
    requestRules: 'list/requests.json',
} as const;
