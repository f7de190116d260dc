import { useTranslation } from 'react-i18next';
import { MINUTE } from '../core/days/units';
import type { PendingChange } from '../core/protection/coolingOff';
import { selectPreferences } from '../store/selectors';
import { formatMinutes } from '../utils/formatTime';
import { useAppSelector } from './useAppStore';
import { useNow } from './useNow';

export const useTimeLeft = (): ((pending: PendingChange) => string) => {
    const { t } = useTranslation();
    const now = useNow();
    return ({ dueAt }) => formatMinutes(Math.max(1, Math.round((dueAt - now) / MINUTE)), t);
};

/** What to say about a change that loosens protection. Empty while cooling-off is off. */
export const useWaitNote = (): string => {
    const { t } = useTranslation('coolingOff');
    const count = useAppSelector(selectPreferences).coolingOffHours;
    return count > 0 ? t('willWait', { count }) : '';
};
