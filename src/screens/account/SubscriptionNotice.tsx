import CreditCard from 'lucide-react-native/icons/credit-card';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import LostLoginNotice from './LostLoginNotice';
import { useSubscription } from './useSubscription';

/** The one thing about the account that Home should say, if there is any. */
const SubscriptionNotice: FC = () => {
    const { t } = useTranslation('account');
    const { status, date, manage } = useSubscription();
    return status === 'grace' && date ? (
        <Notice
            accent="coral"
            glyph={CreditCard}
            title={t('subscription.graceTitle')}
            text={t('subscription.graceBody', { date })}
            actions={[{ label: t('subscription.graceAction'), onPress: manage }]}
        />
    ) : (
        <LostLoginNotice />
    );
};

export default SubscriptionNotice;
