import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import Box from './Box';

interface CardListProps<Item> {
    items: readonly Item[];
    keyOf: (item: Item, index: number) => string;
    renderCard: (item: Item) => ReactNode;
    /** Scrolls with the list, above it. */
    children: ReactNode;
}

/** The content of a page that ends in a list of any length. */
const CardList = <Item,>({ items, keyOf, renderCard, children }: CardListProps<Item>): ReactElement => (
    <FlashList
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
            <Box paddingHorizontal="m" paddingVertical="s" gap="m">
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

export default CardList;
