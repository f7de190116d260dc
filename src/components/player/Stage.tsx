import type { FC, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface StageProps {
    children: ReactNode;
}

/** Centres its content, and scrolls, by keyboard too, when large text outgrows it. */
const Stage: FC<StageProps> = ({ children }) => (
    <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}

        contentContainerStyle={styles.content}>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
});

export default Stage;
