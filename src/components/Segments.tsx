import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Box from './Box';
import Card from './Card';
import Tappable from './Tappable';
import Text from './Text';

interface SegmentsProps<Value> {
    label: string;
    options: readonly Value[];
    value: Value;
    nameOf: (option: Value) => string;
    onChange: (value: Value) => void;
}

const Segments = <Value extends string | number>(props: SegmentsProps<Value>): ReactElement => (
    <Card role="radiogroup" aria-label={props.label} padding="none" paddingHorizontal="xs">
        {/* No padding or border here: Yoga resolves a percentage minWidth against the row's parent when it wraps. */}
        <Box flexDirection="row" flexWrap="wrap">
            {props.options.map(option => {
                const chosen = option === props.value;
                return (
                    <Tappable
                        key={option}
                        role="radio"
                        aria-checked={chosen}
                        onPress={() => props.onChange(option)}
                        style={[styles.segment, { minWidth: `${Math.floor(100 / props.options.length)}%` }]}>
                        <Box
                            // Android drops the borderRadius of a flattened view when its background becomes opaque.
                            collapsable={false}
                            backgroundColor={chosen ? 'blue' : 'transparent'}
                            borderRadius="s"
                            marginVertical="xs"
                            paddingHorizontal="s"
                            style={styles.face}>
                            <Text variant="strong" color={chosen ? 'onAccent' : 'muted'}>
                                {props.nameOf(option)}
                            </Text>
                        </Box>
                    </Tappable>
                );
            })}
        </Box>
    </Card>
);

const styles = StyleSheet.create({
    segment: { flexGrow: 1 },
    face: { minHeight: 36, alignItems: 'center', justifyContent: 'center' },
});

export default Segments;
