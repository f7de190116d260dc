import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../components/BarChart';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MeterRow from '../../components/MeterRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { dayOf } from '../../core/days/calendarDay';
import {
    PLAYS_FOR_A_RATE,
    URGES_FOR_A_PATTERN,
    busiestStretch,
    patternsOf,
    type Patterns,
} from '../../core/progress/patterns';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectEvents, selectProfile } from '../../store/selectors';
import { formatDay, formatHour, formatWeekday } from '../../utils/formatTime';

const PEAK_HOURS = 3;

const PatternsView: FC = () => {
    const { t } = useTranslation('progress');
    const events = useAppSelector(selectEvents);
    const { timezone } = useAppSelector(selectProfile);
    const today = dayOf(useNow(), timezone);
    const patterns = useMemo(() => patternsOf(events, timezone, today), [events, timezone, today]);

    if (patterns.urges < URGES_FOR_A_PATTERN) {
        const body = t('patterns.tooFewBody', { needed: URGES_FOR_A_PATTERN, count: patterns.urges });
        return <EmptyState glyph={ChartColumn} title={t('patterns.tooFew')} body={body} />;
    }
    return (
        <>
            <ByHour {...patterns} />
            <ByWeekday {...patterns} />
            <Trend {...patterns} />
            <ByStyle {...patterns} />
            <Text variant="caption">{t('patterns.private', { count: patterns.urges })}</Text>
        </>
    );
};

// Focusable, so that a keyboard can scroll through a view that has no controls.
const Finding: FC<{ title: string; summary?: string; children: ReactNode }> = ({ title, summary, children }) => (
    <Section title={title}>
        <Card gap="m" tabIndex={0}>
            {summary !== undefined && <Text>{summary}</Text>}
            {children}
        </Card>
    </Section>
);

const ByHour: FC<Patterns> = ({ byHour }) => {
    const { t } = useTranslation('progress');
    const peak = busiestStretch(byHour, PEAK_HOURS);
    const summary = t('patterns.busiestHours', { from: formatHour(peak), to: formatHour(peak + PEAK_HOURS) });
    const bars = byHour.map((value, hour) => ({
        name: formatHour(hour),
        value,
        stressed: (hour - peak + 24) % 24 < PEAK_HOURS,
    }));
    return (
        <Finding title={t('patterns.byHour')} summary={summary}>
            <BarChart bars={bars} axis={[0, 12, 24].map(formatHour)} />
        </Finding>
    );
};

const ByWeekday: FC<Patterns> = ({ byWeekday }) => {
    const { t } = useTranslation('progress');
    const most = Math.max(...byWeekday);
    const tied = byWeekday.indexOf(most) !== byWeekday.lastIndexOf(most);
    const bars = byWeekday.map((value, day) => ({
        name: formatWeekday(day, 'weekday'),
        value,
        stressed: value === most && !tied,
    }));
    const busiest = bars.find(bar => bar.stressed);
    const summary = busiest ? t('patterns.busiestDay', { day: busiest.name }) : t('patterns.noBusiestDay');
    return (
        <Finding title={t('patterns.byWeekday')} summary={summary}>
            <BarChart bars={bars} axis={byWeekday.map((_, day) => formatWeekday(day, 'weekdayLetter'))} />
        </Finding>
    );
};

const Trend: FC<Patterns> = ({ weeks }) => {
    const { t } = useTranslation('progress');
    const [first, previous, latest] = [weeks[0], weeks.at(-2), weeks.at(-1)];
    if (!first || !previous || !latest) {
        return (
            <Finding title={t('patterns.trend')}>
                <Text color="muted">{t('patterns.trendTooEarly')}</Text>
            </Finding>
        );
    }
    const nameOf = (week: typeof first) => formatDay(week.firstDay, 'dayAndMonth');
    const bars = weeks.map(week => ({ name: nameOf(week), value: week.urges, stressed: week === latest }));
    const summary = t('patterns.trendSummary', { latest: latest.urges, previous: previous.urges });
    return (
        <Finding title={t('patterns.trend')} summary={summary}>
            <BarChart bars={bars} axis={[first, latest].map(nameOf)} />
        </Finding>
    );
};

const ByStyle: FC<Patterns> = ({ styles }) => {
    const { t } = useTranslation(['progress', 'styles']);
    return (
        <Finding title={t('patterns.byStyle')}>
            {styles.map(({ style, plays, resisted }) => {
                const share = plays >= PLAYS_FOR_A_RATE ? resisted / plays : null;
                const detail =
                    share === null
                        ? t('patterns.styleTooFew')
                        : t('patterns.styleRate', { percent: Math.round(share * 100), resisted, plays });
                return <MeterRow key={style} title={t(`styles:names.${style}`)} detail={detail} share={share ?? 0} />;
            })}
        </Finding>
    );
};

export default PatternsView;
