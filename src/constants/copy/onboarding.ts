export const onboarding = {
    step: 'Step {{number}} of {{total}}',
    skip: 'Skip',
    finish: 'Finish',
    start: {
        title: 'Your start',
        lead: 'Starting today is plenty. If you stopped a while ago, pick that day and it counts from there.',
    },
    styles: {
        title: 'Your styles',
        lead: 'An interruption gives an urge half a minute to pass. Choose what plays. You can change it any time.',
        blocked: 'When a site is blocked',
        panic: 'When you tap Panic',
    },
    protection: {
        title: 'Your protection',
        lead: 'Set up what you can now. The rest can wait in the Protection tab.',
    },
} as const;
