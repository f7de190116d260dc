import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Grid from '../../components/Grid';
import Section from '../../components/Section';
import Segments from '../../components/Segments';
import StatTile from '../../components/StatTile';
import { MINUTES_PER_URGE, STAT_RANGES, statsFor, type StatRange } from '../../core/progress/stats';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEvents, selectSlips } from '../../store/selectors';
import { formatMinutes } from '../../utils/formatTime';

interface RangeStatsProps {
    timeZone: string;
    now: number;
}

const RangeStats: FC<RangeStatsProps> = ({ timeZone, now }) => {
    const { t } = useTranslation(['common', 'progress']);
    const [range, setRange] = useState<StatRange>(7);
    const events = useAppSelector(selectEvents);
    const slips = useAppSelector(selectSlips);
    const stats = statsFor(range, { events, slips }, timeZone, now);
    return (
        <Section title={t('progress:stats.title')} footnote={t('progress:stats.note', { minutes: MINUTES_PER_URGE })}>
            <Segments
                label={t('progress:stats.range')}
                options={STAT_RANGES}
                value={range}
                nameOf={option => (option === 'all' ? t('progress:stats.all') : t('days', { count: option }))}
                onChange={setRange}
            />
            <Grid>
                <StatTile label={t('progress:stats.resisted')} value={stats.resisted.toLocaleString()} color="green" />
                <StatTile
                    label={t('progress:stats.timeSaved')}
                    value={formatMinutes(stats.minutesSaved, t)}
                    color="blue"
                />
                <StatTile label={t('progress:stats.bypassed')} value={stats.bypassed.toLocaleString()} />
                <StatTile label={t('progress:stats.slips')} value={stats.slips.toLocaleString()} />
            </Grid>
        </Section>
    );
};

export default RangeStats;
