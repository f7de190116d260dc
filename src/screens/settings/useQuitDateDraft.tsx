import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import DateField from '../../components/DateField';
import Problem from '../../components/Problem';
import { dayOf } from '../../core/days/calendarDay';
import { quitStartFor } from '../../core/progress/streak';
import { useAppSelector } from '../../hooks/useAppStore';
import { changeProfile } from '../../store/edits';
import { selectProfile } from '../../store/selectors';
import type { AppThunk } from '../../store/types';

/** The quit date's field and its edit, for Onboarding and Settings. */
export const useQuitDateDraft = (initial: number): { field: ReactElement; valid: boolean; edit: AppThunk } => {
    const { t } = useTranslation('settings');
    const { quitStartAt, timezone } = useAppSelector(selectProfile);
    const [picked, setPicked] = useState(initial);
    const day = dayOf(picked, timezone);
    const valid = quitStartFor(day, timezone, Date.now()) !== null;

    const edit: AppThunk = async dispatch => {
        const start = quitStartFor(day, timezone, Date.now());
        // Confirming the same date must not move the time at which the streak ticks.
        if (start !== null && day !== dayOf(quitStartAt, timezone)) {
            await dispatch(changeProfile({ quitStartAt: start }));
        }
    };

    const field = (
        <Box gap="xs">
            <DateField
                mode="date"
                label={t('quitDate.title')}
                value={picked}
                timeZone={timezone}
                onChange={setPicked}
            />
            <Problem text={!valid && t('quitDate.future')} />
        </Box>
    );
    return { field, valid, edit };
};
