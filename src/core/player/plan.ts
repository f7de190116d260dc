import type { Tuning } from '../records/types';
import { CONTENT_STYLES, type ContentStyle, type Style } from '../records/vocabulary';
import type { ContentItem, TextItem } from './content';

/** Gives a number from 0 up to, but not including, 1. */
type Random = () => number;

/** The ids of the items that this device has shown, longest ago first. */
export type Rotation = string[];

export interface PlayPlan {
    /** The style that plays, with surprise already decided. */
    style: ContentStyle;
    items: ContentItem[];
    /** Text to show in place of items whose media fails, in the order it is needed. */
    spares: TextItem[];
}

export const chooseStyle = (style: Style, random: Random): ContentStyle =>
    style === 'surprise' ? CONTENT_STYLES[Math.floor(random() * CONTENT_STYLES.length)]! : style;

/** Items never shown come first, in random order, and then those shown longest ago. */
export const planPlay = (
    tuning: Pick<Tuning, 'style' | 'itemCount'>,
    catalogue: readonly ContentItem[],
    rotation: Rotation,
    random: Random,
): PlayPlan => {
    const style = chooseStyle(tuning.style, random);
    const turns = new Map(rotation.map((id, turn) => [id, turn]));
    const queue = catalogue
        .filter(item => item.style === style)
        .map(item => ({ item, turn: turns.get(item.id) ?? random() - 1 }))
        .sort((a, b) => a.turn - b.turn)
        .map(({ item }) => item);

    return {
        style,
        items: queue.slice(0, tuning.itemCount),
        spares: queue
            .slice(tuning.itemCount)
            .filter(item => item.type === 'text')
            .slice(0, tuning.itemCount),
    };
};

/** Only an item that reached the screen uses up its turn: most plays end before their last item. */
export const markShown = (rotation: Rotation, itemId: string): Rotation => [
    ...rotation.filter(id => id !== itemId),
    itemId,
];
