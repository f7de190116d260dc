import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmPopup from '../../components/ConfirmPopup';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { signOut } from '../../store/account/leave';
import { selectAccount } from '../../store/account/selectors';
import { useExport } from '../transfer/useExport';
import LostLoginNotice from './LostLoginNotice';
import SyncRow from './SyncRow';
import UnsyncedWarning from './UnsyncedWarning';
import { useSubscription } from './useSubscription';

const AccountSection: FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const { auth } = useServices();
    const account = useAppSelector(selectAccount);
    const [signingOut, setSigningOut] = useState(false);

    return account ? (
        <Section title={t('section.title')}>
            <LostLoginNotice />
            <RowCard glyph={UserRound} title={t('section.signedIn')} detail={account.email ?? undefined} />
            <SubscriptionRow />
            <SyncRow />
            <RowCard glyph={LogOut} title={t('signOut.action')} onPress={() => setSigningOut(true)} />
            {signingOut && <SignOutPopup onClose={() => setSigningOut(false)} />}
        </Section>
    ) : (
        <Section title={t('section.title')} footnote={auth ? undefined : t('notSetUp')}>
            {auth && (
                <RowCard
                    glyph={LogIn}
                    glyphColor="blue"
                    title={t('signIn.title')}
                    detail={t('section.signedOut')}
                    onPress={() => navigation.navigate('SignIn')}
                />
            )}
            <SubscriptionRow />
        </Section>
    );
};

const SubscriptionRow: FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const { status, renews, date, manage } = useSubscription();
    const title = t(`subscription.${status}`);

    if (status === 'none' || status === 'expired') {
        const detail = t(status === 'none' ? 'subscription.seePlans' : 'subscription.blockingOff');
        return (
            <RowCard glyph={CreditCard} title={title} detail={detail} onPress={() => navigation.navigate('Paywall')} />
        );
    }
    return (
        <RowCard
            glyph={status === 'active' ? BadgeCheck : CreditCard}
            glyphColor={status === 'active' ? 'green' : 'coral'}
            title={title}
            detail={date ? t(renews ? 'subscription.renews' : 'subscription.ends', { date }) : t('subscription.on')}
            trailing={
                <Text variant="label" color="blue" maxFontSizeMultiplier={1.4}>
                    {t('subscription.manageShort')}
                </Text>
            }
            onPress={manage}
        />
    );
};

const SignOutPopup: FC<{ onClose: () => void }> = ({ onClose }) => {
    const { t } = useTranslation('account');
    const dispatch = useAppDispatch();
    const exporting = useExport();
    const { status } = useSubscription();
    return (
        <ConfirmPopup
            title={t('signOut.title')}
            body={t('signOut.body')}
            confirmLabel={t('signOut.action')}
            variant="danger"
            disabled={exporting.busy}
            onConfirm={() => dispatch(signOut)}
            onClose={onClose}>
            {status === 'expired' && <Text color="muted">{t('signOut.withoutPro')}</Text>}
            <UnsyncedWarning exporting={exporting} />
        </ConfirmPopup>
    );
};

export default AccountSection;
