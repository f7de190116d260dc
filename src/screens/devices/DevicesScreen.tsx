import Link from 'lucide-react-native/icons/link';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import Waiting from '../../components/Waiting';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePro } from '../../hooks/usePro';
import type { ScreenProps } from '../../navigation/routes';
import { selectLinkedDevices } from '../../store/account/devices';
import { selectAccount } from '../../store/account/selectors';
import LostLoginNotice from '../account/LostLoginNotice';
import DeviceCard from './DeviceCard';
import LinkCodePopup from './LinkCodePopup';
import { useRemoteLinks } from './useRemoteLinks';

const DevicesScreen: FC<ScreenProps<'Devices'>> = ({ navigation }) => {
    const { t } = useTranslation(['devices', 'account', 'common']);
    const pro = usePro();
    const account = useAppSelector(selectAccount);
    const devices = useAppSelector(selectLinkedDevices);
    const remoteLinks = useRemoteLinks();
    const [linking, setLinking] = useState(false);

    const isEmpty = devices.length === 0 && remoteLinks.devices.length === 0 && remoteLinks.status === 'idle';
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
            {account && !isEmpty ? (
                <Box gap="s">
                    {devices.map(device => (
                        <DeviceCard key={device.id} device={device} />
                    ))}
                    {remoteLinks.devices.map(device => (
                        <DeviceCard key={device.id} device={device} canRename={false} />
                    ))}
                    {remoteLinks.status === 'loading' && <Waiting label={t('remote.loading')} />}
                    {remoteLinks.status === 'failed' && (
                        <Notice
                            text={t('remote.failed')}
                            actions={[{ label: t('common:retry'), onPress: remoteLinks.retryRequest }]}
                        />
                    )}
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
