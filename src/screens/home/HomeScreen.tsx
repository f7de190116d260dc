import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Grid from '../../components/Grid';
import Page from '../../components/Page';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { cleanDays } from '../../core/progress/calendar';
import { bestRunDays } from '../../core/progress/runs';
import { MINUTES_PER_URGE } from '../../core/progress/stats';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDayProgress } from '../../hooks/useDayProgress';
import { selectUrgesResisted, selectUrgesResistedThisStreak } from '../../store/selectors';
import { formatMinutes } from '../../utils/formatTime';
import SubscriptionNotice from '../account/SubscriptionNotice';
import ProtectionStrip from '../protection/ProtectionStrip';
import PanicPill from './PanicPill';
import SlipSheet from './SlipSheet';
import StreakCard from './StreakCard';
import TravelNotice from './TravelNotice';

/** Below this window height the regular layout pushes the totals under the footer. */
const MIN_REGULAR_HEIGHT = 740;

const HomeScreen: FC = () => {
    const { t } = useTranslation(['home', 'common']);
    const navigation = useNavigation();
    const { now, timeZone, streak, ledger, earlierRuns } = useDayProgress();
    const [loggingSlip, setLoggingSlip] = useState(false);
    const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

    const slipButton = <Button variant="quiet" label={t('slipped')} onPress={() => setLoggingSlip(true)} />;
    const footer = (
        <>
            <PanicPill onPress={() => navigation.navigate('Player', { kind: 'panic', source: 'panic_app' })} />
            {!isCompact && slipButton}
        </>
    );

    return (
        <Page title={t('title')} headerAction={isCompact && slipButton} footer={footer}>
            <Box flexGrow={1} gap="s">
                <SubscriptionNotice />
                <TravelNotice now={now} />
                <StreakCard streak={streak} timeZone={timeZone} isCompact={isCompact} />
                <ProtectionStrip />
                <Totals />
                {earlierRuns.length > 0 && (
                    <Text variant="caption" textAlign="center">
                        {t('stillCounts', {
                            count: cleanDays(ledger).clean,
                            best: t('common:days', { count: bestRunDays(streak, earlierRuns) }),
                        })}
                    </Text>
                )}
            </Box>
            {loggingSlip && <SlipSheet onClose={() => setLoggingSlip(false)} />}
        </Page>
    );
};

const Totals: FC = () => {
    const { t } = useTranslation(['common', 'home']);
    const resisted = useAppSelector(selectUrgesResisted);
    const thisStreak = useAppSelector(selectUrgesResistedThisStreak);
    return (
        <Grid>
            <StatTile
                label={t('home:urgesResisted')}
                value={resisted.toLocaleString()}
                detail={t('home:thisStreak', { count: thisStreak })}
                color="green"
            />
            <StatTile
                label={t('home:timeSaved')}
                value={formatMinutes(resisted * MINUTES_PER_URGE, t)}
                detail={t('home:perUrge', { minutes: MINUTES_PER_URGE })}
                color="blue"
            />
        </Grid>
    );
};

export default HomeScreen;
