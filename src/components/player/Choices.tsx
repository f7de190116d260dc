import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '../../core/records/vocabulary';
import { spacing } from '../../theme/tokens';
import PlayerButton from './PlayerButton';
import PlayerText from './PlayerText';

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
    const disabled = secondsLocked > 0 || decided;
    return (
        <View style={[styles.container, wholeScreen && styles.expanded]}>
            {!wholeScreen && (
                <PlayerText role="timer" variant="caption" textAlign="center" style={styles.countdown}>
                    {secondsLocked > 0 ? t('locked', { count: secondsLocked }) : t('unlocked')}
                </PlayerText>
            )}
            <PlayerButton
                label={t('resist')}
                variant="positive"
                textVariant={wholeScreen ? 'title' : 'heading'}
                disabled={disabled}
                style={styles.resistButton}
                onPress={() => onChoose('resisted')}
            />
            <PlayerButton
                label={t('bypass')}
                variant="outline"
                disabled={disabled}
                onPress={() => onChoose('bypassed')}
            />
            {extraAction}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: spacing.s, paddingHorizontal: spacing.m, paddingTop: spacing.xs, paddingBottom: spacing.m },
    expanded: { flexGrow: 1 },
    countdown: { fontVariant: ['tabular-nums'] },
    resistButton: { minHeight: 56, flexGrow: 1 },
});

export default Choices;
