import Flag from 'lucide-react-native/icons/flag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import Text from '../../components/Text';
import Tide from '../../components/Tide';
import { nextMilestone } from '../../core/progress/milestones';
import type { Streak } from '../../core/progress/streak';
import { formatInstant } from '../../utils/formatTime';

interface StreakCardProps {
    streak: Streak;
    timeZone: string;
    isCompact: boolean;
}

const StreakCard: FC<StreakCardProps> = ({ streak, timeZone, isCompact }) => {
    const { t } = useTranslation('home');
    const next = nextMilestone(streak);
    const unit = t('daysClean', { count: streak.days });
    return (
        <Card flexGrow={1} padding="none" borderRadius="l" overflow="hidden">
            <Box flexGrow={1} padding="s" paddingBottom={isCompact ? 's' : 'm'} justifyContent="center">
                <Tide level={next?.progress ?? 1} />
                <Box accessible role="group" aria-label={`${streak.days} ${unit}`} alignItems="center">
                    <Text variant="display" maxFontSizeMultiplier={1.2} style={isCompact && styles.compactDayCount}>
                        {streak.days.toLocaleString()}
                    </Text>
                    <Text variant="heading">{unit}</Text>
                </Box>
                <Text variant="caption" textAlign="center" marginTop="xs">
                    {streak.days === 0
                        ? t('firstHours', { count: streak.hours })
                        : t('since', { date: formatInstant(streak.startedAt, timeZone, 'date') })}
                </Text>
            </Box>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingHorizontal="m"
                paddingVertical="s"
                borderTopWidth={1}
                borderColor="border">
                <Glyph shape={Flag} color="blue" size={18} />
                <Box flex={1} flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between">
                    {next ? (
                        <NextMilestone streak={streak} days={next.days} />
                    ) : (
                        <Text variant="strong">{t('allMilestones')}</Text>
                    )}
                </Box>
            </Box>
        </Card>
    );
};

const NextMilestone: FC<{ streak: Streak; days: number }> = ({ streak, days }) => {
    const { t } = useTranslation(['home', 'common']);
    const daysLeft = days - streak.days;
    const time =
        daysLeft > 1
            ? t('common:days', { count: daysLeft })
            : t('common:hours', { count: Math.max(1, 24 - streak.hours) });
    return (
        <>
            <Text variant="strong" marginRight="s">
                {t('nextMilestone', { count: days })}
            </Text>
            <Text variant="caption">{t('toGo', { time })}</Text>
        </>
    );
};

const styles = StyleSheet.create({
    compactDayCount: { fontSize: 48, lineHeight: 52, letterSpacing: -1 },
});

export default StreakCard;
