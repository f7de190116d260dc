import type { ContentItem, TextItem } from '../../core/player/content';
import type { ContentStyle } from '../../core/records/vocabulary';
import ick from './ick.json';
import { MEDIA_ITEMS } from './mediaItems';
import memes from './memes.json';
import stoic from './stoic.json';

const textItems = (style: ContentStyle, entries: Omit<TextItem, 'style' | 'type'>[]): TextItem[] =>
    entries.map(entry => ({ ...entry, id: `${style}-${entry.id}`, style, type: 'text' }));

export const CATALOGUE: readonly ContentItem[] = [
    ...textItems('stoic', stoic),
    ...textItems('memes', memes),
    ...textItems('ick', ick),
    ...MEDIA_ITEMS,
];
