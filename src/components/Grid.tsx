import { Children, type FC, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Box from './Box';

interface GridProps {
    children: ReactNode;
}

/** Two equal columns. A cell whose text needs more than half the width takes a whole row. */
const Grid: FC<GridProps> = ({ children }) => (
    <Box flexDirection="row" flexWrap="wrap" style={styles.grid}>
        {Children.map(children, child => (
            <View style={styles.cell}>{child}</View>
        ))}
    </Box>
);

const HALF_GAP = 5;

const styles = StyleSheet.create({
    grid: { margin: -HALF_GAP },
    cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: HALF_GAP },
});

export default Grid;
