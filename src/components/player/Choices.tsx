import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Outcome } from '../../core/records/vocabulary';
import { useAppTheme } from '../../theme';
import Box from '../Box';
import Tappable from '../Tappable';
import Text from '../Text';

interface ChoicesProps {
    secondsLocked: number;
    /** "I'm good" grows upward and "Open anyway" stays put, so a thumb on its way to one never lands on the other. */
    wholeScreen: boolean;
    decided: boolean;
    extraAction?: ReactNode;
    onChoose: (outcome: Outcome) => void;
}

const Choices: FC<ChoicesProps> = ({ secondsLocked, wholeScreen, decided, extraAction, onChoose }) => {
    const { t } = useTranslation('player');
    const { colors, borderRadii } = useAppTheme();
    const disabled = secondsLocked > 0 || decided;
    const shape = [styles.button, { borderRadius: borderRadii.m }];
    return (
        <Box flexGrow={wholeScreen ? 1 : 0} gap="s" paddingHorizontal="m" paddingTop="xs" paddingBottom="m">
            {!wholeScreen && (
                <Text role="timer" variant="caption" textAlign="center" style={styles.countdown}>
                    {secondsLocked > 0 ? t('locked', { count: secondsLocked }) : t('unlocked')}
                </Text>
            )}
            <Tappable
                disabled={disabled}
                onPress={() => onChoose('resisted')}
                style={[shape, styles.resist, { backgroundColor: colors.green }]}>
                <Text variant={wholeScreen ? 'title' : 'heading'} color="onAccent" textAlign="center">
                    {t('resist')}
                </Text>
            </Tappable>
            <Tappable
                disabled={disabled}
                onPress={() => onChoose('bypassed')}
                style={[shape, styles.bypass, { borderColor: colors.outline }]}>
                <Text variant="strong" textAlign="center">
                    {t('bypass')}
                </Text>
            </Tappable>
            {extraAction}
        </Box>
    );
};

const styles = StyleSheet.create({
    countdown: { fontVariant: ['tabular-nums'] },
    button: { paddingHorizontal: 16, paddingVertical: 4 },
    resist: { minHeight: 56, flexGrow: 1 },
    bypass: { minHeight: 48, borderWidth: 1 },
});

export default Choices;
