export const settings = {
    title: 'Settings',
    journey: 'Your journey',
    quitDate: {
        title: 'Quit date',
        body: 'Your streak and calendar count from here.',
        future: 'That day hasn’t come yet. Pick today or earlier.',
    },
    timeZone: {
        title: 'Time zone',
        same: 'Your days are counted in {{account}} time, as on this phone. If you travel, Ebbline asks before it changes anything.',
        differs: 'This phone is on {{device}} time. Your days are still counted in {{account}} time.',
        use: 'Use {{device}}',
        keep: 'Keep {{account}}',
    },
    reason: {
        title: 'My reason',
        unset: 'Your own words for a weak moment',
        set: 'Shown as an interruption ends',
        body: 'What you’d want to hear at a weak moment. Both are optional.',
        text: 'Why I’m doing this',
        textPlaceholder: 'I want my evenings back',
        nextAction: 'What I’ll do instead',
        nextActionPlaceholder: 'Walk around the block',
        share: 'Show in browsers',
        shareDetail: 'Anyone who uses a linked browser could read it',
    },
    app: 'Preferences',
    notifications: {
        title: 'Milestone notifications',
        detail: 'Only a day count, and never at night',
        refused: 'Notifications are turned off for Ebbline in your phone’s settings.',
        openSettings: 'Open phone settings',
        leaveOff: 'Leave it off',
    },
    siteNames: {
        title: 'Record site names',
        on: 'New entries keep the site’s name, never the page',
        off: 'New entries keep only the outcome',
    },
    appearance: { title: 'Appearance', dark: 'Dark', light: 'Light', system: 'Automatic' },
    help: 'Help',
    support: {
        title: 'Contact support',
        noMailApp: 'No mail app opened. You can write to {{address}}.',
        notSetUp: 'This build has no support address',
    },
    about: {
        title: 'Privacy and credits',
        version: 'Version {{version}}',
        privacy: 'What Ebbline knows',
        credits: 'Credits',
        creditsBody:
            'Stoic passages are our own renderings of Marcus Aurelius, Epictetus and Seneca. Illustrations use Fluent Emoji by Microsoft (MIT). Icons are Lucide (ISC). The typefaces are Figtree and Newsreader (SIL Open Font License).',
        listCredits: 'The built-in list includes these public lists.',
        care: 'Ebbline is a self-help tool for adults. It’s not medical care and not a parental control.',
    },
    privacy: {
        matching: {
            title: 'Browsing stays on your device',
            body: 'Sites are checked here, against a list inside the app.',
        },
        kept: {
            title: 'Only the outcome and the site’s name',
            body: 'Each interruption keeps its time, how it ended and the name, such as example.com. With an account and Pro these sync to our server. Pages and searches never do.',
        },
        ads: { title: 'No ads, no trackers', body: 'Nothing is sold, and no other user can see your records.' },
    },
} as const;
