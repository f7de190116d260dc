import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type FC, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Box from './Box';

interface CardListProps<Item> {
    items: readonly Item[];
    keyOf: (item: Item, index: number) => string;
    renderCard: (item: Item) => ReactNode;
    /** The page has a switcher, which brings its own space. */
    underSwitcher?: boolean;
    /** Scrolls with the list, above it. */
    children: ReactNode;
}

/** The content of a page that ends in a list of any length. */
const CardList = <Item,>({ items, keyOf, renderCard, underSwitcher, children }: CardListProps<Item>): ReactElement => (
    <FlashList
        data={items}
        keyExtractor={keyOf}
        CellRendererComponent={Cell}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
            <Box paddingHorizontal="m" paddingTop={underSwitcher ? 'xs' : 'm'} paddingBottom="s" gap="s">
                {children}
            </Box>
        }
        renderItem={({ item }) => (
            <Box paddingHorizontal="m" paddingBottom="s">
                {renderCard(item)}
            </Box>
        )}
    />
);

/** Drops a measurement that arrives after its row has moved: FlashList throws if the list has since got shorter. */
const Cell: FC<ViewProps & { index: number }> = ({ index, onLayout, ...view }) => {
    const place = useRef<number | null>(index);
    useLayoutEffect(() => {
        place.current = index;
        return () => {
            place.current = null;
        };
    }, [index]);
    return <View {...view} onLayout={event => place.current === index && onLayout?.(event)} />;
};

export default CardList;
