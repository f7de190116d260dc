import { useCallback, useRef, type FC } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { FocusedFieldContext } from '../context/FocusedFieldContext';

type FormScrollViewProps = Pick<
    ScrollViewProps,
    'children' | 'contentContainerStyle' | 'onContentSizeChange' | 'onLayout'
>;

const FIELD_MARGIN = 10;

/** Keeps the focused `Field` visible when the keyboard shrinks the viewport. iOS does not for a multiline input. */
const FormScrollView: FC<FormScrollViewProps> = ({
    contentContainerStyle,
    onContentSizeChange,
    onLayout,
    children,
}) => {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const focusedFieldRef = useRef<View | null>(null);
    const scrollOffsetRef = useRef(0);

    const setFocusedField = useCallback((field: View | null) => {
        focusedFieldRef.current = field;
    }, []);

    const scrollToFocusedField = (viewportHeight: number) => {
        if (!focusedFieldRef.current || !contentRef.current) {
            return;
        }
        focusedFieldRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
            // A field taller than the viewport is aligned by its top edge.
            const minimumOffset = Math.min(top, top + height + FIELD_MARGIN - viewportHeight);
            if (scrollOffsetRef.current < minimumOffset) {
                scrollViewRef.current?.scrollTo({ y: minimumOffset, animated: false });
            }
        });
    };

    const handleLayout = (event: LayoutChangeEvent) => {
        onLayout?.(event);
        scrollToFocusedField(event.nativeEvent.layout.height);
    };

    return (
        <ScrollView
            ref={scrollViewRef}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={event => {
                scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
            }}
            onContentSizeChange={onContentSizeChange}
            onLayout={handleLayout}>
            <View ref={contentRef} style={[styles.grow, contentContainerStyle]}>
                <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
});

export default FormScrollView;
