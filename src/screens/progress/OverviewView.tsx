import type { FC } from 'react';
import { useDayProgress } from '../../hooks/useDayProgress';
import MilestoneList from './MilestoneList';
import MonthCalendar from './MonthCalendar';
import RangeStats from './RangeStats';
import RunsSummary from './RunsSummary';

const OverviewView: FC = () => {
    const { now, timeZone, streak, ledger, earlierRuns } = useDayProgress();
    return (
        <>
            <MonthCalendar ledger={ledger} />
            <RangeStats timeZone={timeZone} now={now} />
            <RunsSummary streak={streak} ledger={ledger} earlierRuns={earlierRuns} timeZone={timeZone} />
            <MilestoneList streak={streak} earlierRuns={earlierRuns} timeZone={timeZone} />
        </>
    );
};

export default OverviewView;
