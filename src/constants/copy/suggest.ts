/** Part of both the phone's and the extension's namespace. */
export const suggest = {
    ask: 'Not an adult site?',
    noted: 'Noted. You can allow it later from the block list in the app.',
    failed: 'That wasn’t saved. Try again',
} as const;
