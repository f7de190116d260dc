import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Flash {
    text: string;
    tone: 'neutral' | 'problem';
}

interface SessionState {
    launchedAt: number;
    deviceTimeZone: string;
    flash: Flash | null;
}

const currentTimeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const cameToForeground = createAction('session/cameToForeground', () => ({ payload: currentTimeZone() }));
/** Sent each time the app's window is created, with the link that opened it. */
export const launchedByLink = createAction<string>('session/launchedByLink');
export const wentToBackground = createAction('session/wentToBackground');

const slice = createSlice({
    name: 'session',
    initialState: (): SessionState => ({ launchedAt: Date.now(), deviceTimeZone: currentTimeZone(), flash: null }),
    reducers: {
        flashed: (state, { payload }: PayloadAction<Flash>) => {
            state.flash = payload;
        },
        flashDismissed: state => {
            state.flash = null;
        },
    },
    extraReducers: builder =>
        builder.addCase(cameToForeground, (state, { payload }) => {
            state.deviceTimeZone = payload;
        }),
});

export const { flashed, flashDismissed } = slice.actions;
export const sessionReducer = slice.reducer;
