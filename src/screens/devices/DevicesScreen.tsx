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

    if (!account) {
        const signIn = <Button label={t('account:signIn.title')} onPress={() => navigation.navigate('SignIn')} />;
        return (
            <Page title={t('title')} onBack={navigation.goBack} footer={signIn}>
                <EmptyState glyph={MonitorSmartphone} title={t('signedOut.title')} body={t('signedOut.body')} />
            </Page>
        );
    }

    const link = pro && <Button glyph={Link} label={t('link.action')} onPress={() => setLinking(true)} />;
    return (
        <Page title={t('title')} onBack={navigation.goBack} footer={link}>
            <Box flexGrow={1} gap="s">
                <LostLoginNotice />
                {!pro && (
                    <Notice
                        text={t('needsPro')}
                        actions={[{ label: t('common:seePlans'), onPress: () => navigation.navigate('Paywall') }]}
                    />
                )}
                {devices.map(device => (
                    <DeviceCard key={device.id} device={device} />
                ))}
                {devices.length === 0 ? (
                    <EmptyState glyph={MonitorSmartphone} title={t('empty.title')} body={t('empty.body')} />
                ) : (
                    <Text variant="caption">{t('hint')}</Text>
                )}
            </Box>
            {linking && <LinkCodePopup onClose={() => setLinking(false)} />}
        </Page>
    );
};

export default DevicesScreen;
