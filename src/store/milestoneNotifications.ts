import { milestoneReminders } from '../core/progress/milestones';
import { createInTurn } from '../core/storage/inTurn';
import { whenChanged, whenDispatched } from './listen';
import { selectProfile, selectStreakStart } from './selectors';
import { cameToForeground, flashed } from './sessionSlice';
import type { AppThunk, RootState } from './types';

const selectWanted = (state: RootState) => state.settings.milestoneNotifications;

const schedule: AppThunk = async (dispatch, getState, { services, i18n }) => {
    const state = getState();
    const t = i18n.getFixedT(null, 'progress');
    const zones = { account: selectProfile(state).timezone, device: state.session.deviceTimeZone };
    const reminders = selectWanted(state) ? milestoneReminders(selectStreakStart(state), zones, Date.now()) : [];
    try {
        await services.notifications.replaceScheduled(
            reminders.map(({ days, at }) => ({
                id: `milestone-${days}`,
                at,
                title: t('notification.title', { count: days }),
                body: t('notification.body'),
            })),
            t('milestones.title'),
        );
    } catch {
        dispatch(flashed({ text: t('notification.failed'), tone: 'problem' }));
    }
};

export const startMilestoneNotifications: AppThunk<void> = dispatch => {
    const inTurn = createInTurn();
    const reschedule = () => inTurn(() => dispatch(schedule));
    dispatch(whenChanged([selectWanted, selectStreakStart, selectProfile], reschedule));
    dispatch(whenDispatched(cameToForeground, reschedule));
    void reschedule();
};
