import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentProps, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Box from '../../components/Box';
import Card from '../../components/Card';
import DayChip from '../../components/DayChip';
import GlyphButton from '../../components/GlyphButton';
import Text from '../../components/Text';
import { weekdayOf, type CalendarDay } from '../../core/days/calendarDay';
import { daysOfMonth, stateOfDay, type DayLedger } from '../../core/progress/calendar';
import { formatDay, formatWeekday } from '../../utils/formatTime';

interface MonthCalendarProps {
    ledger: DayLedger;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const MonthCalendar: FC<MonthCalendarProps> = ({ ledger }) => {
    const { t } = useTranslation('progress');
    const [offset, setOffset] = useState(0);
    const days = daysOfMonth(ledger.today, offset);
    const [first = ledger.today] = days;
    const earliest = Math.min(ledger.firstDay, ...ledger.slipped);

    return (
        <Card padding="s" borderRadius="l" gap="xs">
            <Box flexDirection="row" alignItems="center" paddingLeft="s">
                <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={1.4} style={styles.month}>
                    {formatDay(first, 'month')}
                </Text>
                <GlyphButton
                    repeats
                    glyph={ChevronLeft}
                    label={t('calendar.earlier')}
                    disabled={first <= earliest}
                    onPress={() => setOffset(offset - 1)}
                />
                <GlyphButton
                    repeats
                    glyph={ChevronRight}
                    label={t('calendar.later')}
                    disabled={offset === 0}
                    onPress={() => setOffset(offset + 1)}
                />
            </Box>
            <Box flexDirection="row" aria-hidden>
                {WEEKDAYS.map(weekday => (
                    <View key={weekday} style={styles.cell}>
                        <Text variant="caption">{formatWeekday(weekday, 'weekdayLetter')}</Text>
                    </View>
                ))}
            </Box>
            <Box flexDirection="row" flexWrap="wrap">
                {WEEKDAYS.slice(0, weekdayOf(first)).map(weekday => (
                    <View key={weekday} style={styles.cell} />
                ))}
                {days.map(day => (
                    <DayCell key={day} day={day} number={day - first + 1} ledger={ledger} />
                ))}
            </Box>
            <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="m" padding="xs" aria-hidden>
                <LegendKey state="clean" label={t('calendar.clean')} />
                <LegendKey state="slipped" label={t('calendar.slipped')} />
                <LegendKey state="open" today label={t('calendar.today')} />
            </Box>
        </Card>
    );
};

const DayCell: FC<{ day: CalendarDay; number: number; ledger: DayLedger }> = ({ day, number, ledger }) => {
    const { t } = useTranslation('progress');
    const state = stateOfDay(day, ledger);
    const today = day === ledger.today;
    const spoken = [
        formatDay(day, 'fullDate'),
        today && t('calendar.today'),
        (state === 'clean' || state === 'slipped') && t(`calendar.${state}`),
    ];
    return (
        <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')} style={styles.cell}>
            <DayChip state={state} today={today} number={number} />
        </View>
    );
};

const LegendKey: FC<ComponentProps<typeof DayChip> & { label: string }> = ({ label, ...chip }) => (
    <Box flexDirection="row" alignItems="center" gap="xs">
        <DayChip {...chip} />
        <Text variant="caption">{label}</Text>
    </Box>
);

const styles = StyleSheet.create({
    month: { flex: 1 },
    // A shade under a seventh, so that rounding never wraps Sunday onto the next row.
    cell: { width: '14.28%', alignItems: 'center' },
});

export default MonthCalendar;
