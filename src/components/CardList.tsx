import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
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

export default CardList;
