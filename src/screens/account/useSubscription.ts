import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { proEndsAt, proStatusAt } from '../../core/entitlement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { selectEntitlement } from '../../store/selectors';
import { flashed } from '../../store/sessionSlice';
import { formatInstant } from '../../utils/formatTime';

const STORE_PAGE = Platform.select({
    android: 'https://play.google.com/store/account/subscriptions',
    default: 'https://apps.apple.com/account/subscriptions',
});

export const useSubscription = () => {
    const { t } = useTranslation('account');
    const dispatch = useAppDispatch();
    const { links } = useServices();
    const entitlement = useAppSelector(selectEntitlement);
    const timeZone = useAppSelector(state => state.session.deviceTimeZone);
    const endsAt = proEndsAt(entitlement);
    const turnsAt = endsAt ?? entitlement.proExpiresAt;
    return {
        status: proStatusAt(entitlement, useNow()),
        renews: endsAt === null,
        /** The day it renews or ends, where that is known. */
        date: turnsAt ? formatInstant(turnsAt, timeZone, 'date') : null,
        manage: () =>
            links
                .open(STORE_PAGE)
                .catch(() => dispatch(flashed({ text: t('subscription.manageFailed'), tone: 'problem' }))),
    };
};
