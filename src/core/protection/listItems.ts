import type { ListEntry, ListProblem } from '../domains/listText';

export type SkipCause =
    ListProblem | 'linked-list' | 'set-disabled' | 'has-path' | 'repeat' | 'listed' | 'on-other-list';

export type SiteItem = Omit<ListEntry, 'line'>;

export interface SkippedItem {
    /** As it was written. */
    text: string;
    problem: SkipCause;
}

export type ListItem = SiteItem | SkippedItem;

export const isSite = (item: ListItem): item is SiteItem => !('problem' in item);
