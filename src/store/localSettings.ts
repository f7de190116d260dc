import * as z from 'zod';
import { createStoredSlice } from './createStoredSlice';
import type { AppThunk } from './types';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

const schema = z.object({
    stage: z.enum(['welcome', 'onboarding', 'main']),
    appearance: z.enum(APPEARANCES),
    milestoneNotifications: z.boolean(),
    /** A device zone that the user chose not to move the account to. */
    declinedTimeZone: z.string().nullable(),
});

export type LocalSettings = z.infer<typeof schema>;

export const FIRST_SETTINGS: LocalSettings = {
    stage: 'welcome',
    appearance: 'dark',
    milestoneNotifications: false,
    declinedTimeZone: null,
};

export const localSettings = createStoredSlice('settings', schema, FIRST_SETTINGS);

export const changeLocalSettings = (changes: Partial<LocalSettings>): AppThunk =>
    localSettings.update(current => ({ ...current, ...changes }));
