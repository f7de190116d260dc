import { suggest } from './suggest';

export const visit = {
    title: 'One visit',
    note: 'No history or cookies are kept',
    failed: 'The site didn’t load',
    failedBody: 'Check your connection. If the filter is on, it may still be holding this site back.',
    passFailed: 'That couldn’t be opened from here. Go back to it yourself.',
    appOpen: 'The app is open for five minutes. Switch back to it when you like.',
    suggest,
    unlock: {
        title: 'Unlock blocking',
        heading: 'Blocking is off',
        body: 'It needs Pro. Your list and styles are kept, and Panic is always free.',
        panic: 'Ride out the urge',
        goOn: 'Continue to the site',
    },
} as const;
