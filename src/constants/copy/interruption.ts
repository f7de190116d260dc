import { suggest } from './suggest';

export const interruption = {
    extensionDescription: 'Keeps the sites you want to leave behind from loading, and gives the urge a moment to pass.',
    closeTab: 'Close this tab',
    suggest,
    unlock: {
        title: 'Unlock blocking',
        body: 'This site is on your list, but blocking needs Ebbline Pro. Subscribe or renew in the phone app, then link this browser. Your settings are kept.',
        link: 'Link this browser',
        panic: 'Panic: take a free pause',
        continue: 'Continue to the site',
    },
    check: {
        title: 'Protection works',
        body: 'Ebbline stopped the test address in this browser. Nothing was added to your stats.',
    },
    openInApp: {
        title: 'Continue in Ebbline',
        body: 'Your filter layer would stop this page in Safari, so the app opens it for you, once.',
        open: 'Open in Ebbline',
    },
    over: {
        title: 'Nothing is waiting here',
        body: 'This pause is over. You can close the tab and carry on.',
    },
    failed: {
        title: 'Ebbline didn’t answer',
        body: 'The site wasn’t opened. Try again, and restart the browser if this keeps happening.',
    },
} as const;
