import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../src/components/Box';
import Card from '../../src/components/Card';
import Text from '../../src/components/Text';
import Tide from '../../src/components/Tide';
import { nextMilestone } from '../../src/core/progress/milestones';
import type { Status } from '../account/status';

interface PopupProgressProps {
    /** The card keeps its size while this is on its way, so that Panic does not move. */
    status: Status | undefined;
}

const PopupProgress: FC<PopupProgressProps> = ({ status }) => (
    <Card paddingVertical="none" paddingHorizontal="l" borderRadius="l" style={styles.card}>
        <Tide level={status?.streak ? (nextMilestone(status.streak)?.progress ?? 1) : 0} />
        {status && <Counts {...status} />}
    </Card>
);

const Counts: FC<Status> = ({ streak, urgesResisted }) => {
    const { t } = useTranslation(['companion', 'common']);
    return (
        <Box marginBottom="s">
            {streak ? (
                <>
                    <Text variant="display" style={styles.days}>
                        {streak.days}
                    </Text>
                    <Text variant="strong">
                        {streak.days === 0 ? t('popup.firstDay', { count: streak.hours }) : t('popup.streak')}
                    </Text>
                </>
            ) : (
                <>
                    <Text variant="title">{t('common:tagline')}</Text>
                    <Text color="muted">{t('popup.noStreak')}</Text>
                </>
            )}
            {(streak !== null || urgesResisted > 0) && (
                <Box style={styles.urges}>
                    <Text variant="title" color="green">
                        {urgesResisted.toLocaleString()}
                    </Text>
                    <Text variant="strong">{t('popup.resisted', { count: urgesResisted })}</Text>
                </Box>
            )}
        </Box>
    );
};

const styles = StyleSheet.create({
    card: { minHeight: 136, justifyContent: 'center', overflow: 'hidden' },
    // Puts both numbers on one baseline.
    days: { marginBottom: -7 },
    urges: { position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end' },
});

export default PopupProgress;
