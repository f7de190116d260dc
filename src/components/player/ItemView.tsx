import { memo, type FC } from 'react';
import { View } from 'react-native';
import type { ContentItem } from '../../core/player/content';
import { useIosAnnouncement } from '../useAnnouncement';
import MediaCard from './MediaCard';
import TextCard from './TextCard';
import type { Look } from './looks';

interface ItemViewProps {
    item: ContentItem;
    look: Look;
    live: boolean;
    takenHeight: number;
    onFail: (itemId: string) => void;
}

const ItemView: FC<ItemViewProps> = ({ item, look, live, takenHeight, onFail }) => {
    useIosAnnouncement(item.body);
    return (
        <View testID={`item-${item.id}`}>
            {item.type === 'text' ? (
                <TextCard item={item} look={look} />
            ) : (
                <MediaCard
                    item={item}
                    look={look}
                    live={live}
                    takenHeight={takenHeight}
                    onError={() => onFail(item.id)}
                />
            )}
        </View>
    );
};

export default memo(ItemView);
