import type { ContentStyle } from '../records/vocabulary';

/** What importing a media file gives: a registry number from Metro, an address from Vite. */
export type MediaAsset = number | string;

interface ItemBase {
    id: string;
    style: ContentStyle;
    /** The words shown, or for a picture or video, what a screen reader says in its place. */
    body: string;
    attribution?: string;
}

export interface TextItem extends ItemBase {
    type: 'text';
}

export interface MediaItem extends ItemBase {
    type: 'image' | 'video';
    mediaAsset: MediaAsset;
}

export type ContentItem = TextItem | MediaItem;
