import Check from 'lucide-react-native/icons/check';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../src/components/Box';
import Card from '../../src/components/Card';
import Glyph from '../../src/components/Glyph';
import Text from '../../src/components/Text';

/** `next` is the first step that is not done. */
export type StepState = 'done' | 'next' | 'later';

interface SetUpStepProps {
    number: number;
    title: string;
    state: StepState;
    children: ReactNode;
}

const CHIP_FILLS = { done: 'green', next: 'blue', later: 'raised' } as const;

const SetUpStep: FC<SetUpStepProps> = ({ number, title, state, children }) => {
    const { t } = useTranslation(['companion', 'common']);
    const done = state === 'done';
    return (
        <Card
            role="group"
            aria-label={`${title}: ${t(done ? 'common:done' : 'setUp.toDo')}`}
            flexDirection="row"
            gap="m"
            borderColor={state === 'next' ? 'blue' : 'border'}>
            <Box aria-hidden style={styles.chip} borderRadius="pill" backgroundColor={CHIP_FILLS[state]}>
                {done ? (
                    <Glyph shape={Check} color="onAccent" size={18} />
                ) : (
                    <Text variant="strong" color={state === 'next' ? 'onAccent' : 'text'}>
                        {number}
                    </Text>
                )}
            </Box>
            <Box flex={1} gap="xs">
                <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </Text>
                <Box gap="s">{children}</Box>
            </Box>
        </Card>
    );
};

const CHIP = 30;

const styles = StyleSheet.create({
    chip: { width: CHIP, height: CHIP, alignItems: 'center', justifyContent: 'center' },
    title: { lineHeight: CHIP },
});

export default SetUpStep;
