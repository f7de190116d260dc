import Link from 'lucide-react-native/icons/link';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePro } from '../../hooks/usePro';
import type { ScreenProps } from '../../navigation/routes';
import { selectLinkedDevices } from '../../store/account/devices';
import { selectAccount } from '../../store/account/selectors';
import LostLoginNotice from '../account/LostLoginNotice';
import DeviceCard from './DeviceCard';
import LinkCodePopup from './LinkCodePopup';

const DevicesScreen: FC<ScreenProps<'Devices'>> = ({ navigation }) => {
    const { t } = useTranslation(['devices', 'account', 'common']);
    const pro = usePro();
    const account = useAppSelector(selectAccount);
    const devices = useAppSelector(selectLinkedDevices);
    const [linking, setLinking] = useState(false);

    const plan = pro ? 'ready' : 'needsPro';
    const standing = account ? plan : 'signedOut';
    const nextSteps = {
        signedOut: { label: t('account:signIn.title'), onPress: () => navigation.navigate('SignIn') },
        needsPro: { label: t('common:seePlans'), onPress: () => navigation.navigate('Paywall') },
        ready: { glyph: Link, label: t('link.action'), onPress: () => setLinking(true) },
    };

    return (
        <Page title={t('title')} onBack={navigation.goBack} footer={<Button {...nextSteps[standing]} />}>
            <LostLoginNotice />
            {account && devices.length > 0 ? (
                <Box gap="s">
                    {devices.map(device => (
                        <DeviceCard key={device.id} device={device} />
                    ))}
                    <Text variant="caption">{t(`hints.${standing}`)}</Text>
                </Box>
            ) : (
                <EmptyState glyph={MonitorSmartphone} title={t('invitation')} body={t(`hints.${standing}`)} />
            )}
            {account && linking && <LinkCodePopup onClose={() => setLinking(false)} />}
        </Page>
    );
};

export default DevicesScreen;
