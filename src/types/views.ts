import type { ComponentType } from 'react';
import type { Scheme } from '../theme';

export interface BlurProps {
    scheme: Scheme;
}

export interface DatePickerProps {
    mode: 'date' | 'time';
    label: string;
    value: number;
    /** `value` as the user reads it, for a platform whose picker draws nothing until it opens. */
    text: string;
    timeZone: string;
    scheme: Scheme;
    textStyle: { color: string; fontFamily: string; fontSize: number };
    onChange: (value: number) => void;
}

export interface SiteViewProps {
    url: string;
    /** Asked before each page or frame that the site goes on to. */
    mayLoad: (url: string, isPage: boolean) => boolean;
    onLoaded: () => void;
    onFailed: () => void;
}

/** Views that only a phone can draw. */
export interface PlatformViews {
    /** Fills its parent. */
    Blur: ComponentType<BlurProps>;
    DatePicker: ComponentType<DatePickerProps>;
    /** A web view that keeps no history, cache or cookies. */
    SiteView: ComponentType<SiteViewProps>;
}
