import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Grid from '../../components/Grid';
import MeterRow from '../../components/MeterRow';
import Section from '../../components/Section';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { cleanDays, type DayLedger } from '../../core/progress/calendar';
import { bestRunDays, type Run } from '../../core/progress/runs';
import type { Streak } from '../../core/progress/streak';
import { formatInstant } from '../../utils/formatTime';

interface RunsSummaryProps {
    streak: Streak;
    ledger: DayLedger;
    earlierRuns: Run[];
    timeZone: string;
}

const RECENT_DAYS = 30;
const RUNS_AT_FIRST = 4;

const RunsSummary: FC<RunsSummaryProps> = ({ streak, ledger, earlierRuns, timeZone }) => {
    const { t } = useTranslation(['progress', 'common']);
    const [showAll, setShowAll] = useState(false);
    const best = bestRunDays(streak, earlierRuns);
    const recent = cleanDays(ledger, RECENT_DAYS);
    const shown = showAll ? earlierRuns : earlierRuns.slice(0, RUNS_AT_FIRST);
    return (
        <Section title={t('runs.title')}>
            <Grid>
                <StatTile
                    label={t('runs.cleanDays')}
                    value={cleanDays(ledger).clean.toLocaleString()}
                    detail={recent.of > 0 ? t('runs.recent', recent) : undefined}
                    color="green"
                />
                <StatTile
                    label={t('runs.best')}
                    value={t('common:days', { count: best })}
                    detail={best > 0 && best === streak.days ? t('runs.bestIsNow') : undefined}
                />
            </Grid>
            {shown.length > 0 && (
                <Card gap="s">
                    <Text variant="label">{t('runs.past')}</Text>
                    {shown.map(run => (
                        <MeterRow
                            key={run.endedAt}
                            title={t('common:days', { count: run.days })}
                            detail={t('runs.span', {
                                from: formatInstant(run.startedAt, timeZone, 'dayAndMonth'),
                                to: formatInstant(run.endedAt, timeZone, 'date'),
                            })}
                            share={run.days / best}
                        />
                    ))}
                    {shown.length < earlierRuns.length && (
                        <Button
                            variant="quiet"
                            label={t('runs.showAll', { count: earlierRuns.length })}
                            onPress={() => setShowAll(true)}
                        />
                    )}
                </Card>
            )}
        </Section>
    );
};

export default RunsSummary;
