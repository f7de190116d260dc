import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import Flag from 'lucide-react-native/icons/flag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { milestonesOf, nextMilestone } from '../../core/progress/milestones';
import type { Run } from '../../core/progress/runs';
import type { Streak } from '../../core/progress/streak';
import { formatInstant } from '../../utils/formatTime';

interface MilestoneListProps {
    streak: Streak;
    earlierRuns: Run[];
    timeZone: string;
}

const MilestoneList: FC<MilestoneListProps> = ({ streak, earlierRuns, timeZone }) => {
    const { t } = useTranslation(['progress', 'common']);
    const next = nextMilestone(streak);
    return (
        <Section title={t('milestones.title')}>
            {milestonesOf(streak, earlierRuns, timeZone).map(({ days, reachedAt, timesReachedBefore }) => {
                const details = [
                    reachedAt === null
                        ? t('milestones.toGo', { count: days - streak.days })
                        : t('milestones.reached', { date: formatInstant(reachedAt, timeZone, 'date') }),
                    timesReachedBefore > 0 && t('milestones.before', { count: timesReachedBefore }),
                ];
                const waiting = days === next?.days ? looks.next : looks.later;
                return (
                    <RowCard
                        key={days}
                        title={t('common:days', { count: days })}
                        detail={details.filter(Boolean).join(' · ')}
                        {...(reachedAt === null ? waiting : looks.reached)}
                    />
                );
            })}
        </Section>
    );
};

const looks = {
    reached: { glyph: CircleCheck, glyphColor: 'green' },
    next: { glyph: Flag, glyphColor: 'blue' },
    later: { glyph: Circle, glyphColor: 'outline' },
} as const;

export default MilestoneList;
