import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface StageProps {
    /** Takes only the height that it needs. */
    compact?: boolean;
    children: ReactNode;
}

/** Centres its content, and scrolls, by keyboard too, when large text outgrows it. */
const Stage: FC<StageProps> = ({ compact, children }) => (
    <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={compact && styles.compact}
        contentContainerStyle={styles.content}>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    compact: { flexGrow: 0 },
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
});

export default Stage;
