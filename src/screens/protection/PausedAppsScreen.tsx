import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useProtection } from '../../hooks/useProtection';
import { useSystemCall } from '../../hooks/useSystemCall';
import type { ScreenProps } from '../../navigation/routes';
import LauncherAppList from './LauncherAppList';
import LockedNotice from '../paywall/LockedNotice';

const PausedAppsScreen: FC<ScreenProps<'PausedApps'>> = ({ navigation }) => {
    const { t } = useTranslation('protection');
    const hasSystemPicker = useProtection().platform === 'ios';
    return (
        <Page title={t('apps.title')} onBack={navigation.goBack} scrolls={hasSystemPicker}>
            {hasSystemPicker ? <SystemPicker /> : <LauncherAppList />}
        </Page>
    );
};

const SystemPicker: FC = () => {
    const { t } = useTranslation(['protection', 'common']);
    const { protection } = useServices();
    const call = useSystemCall();
    const count = useProtection().status?.pausedAppCount ?? 0;
    const [permitted, setPermitted] = useState(true);
    return (
        <>
            <LockedNotice text={t('apps.locked')} />
            <EmptyState glyph={CirclePause} title={t('apps.paused', { count })} body={t('apps.lead')} />
            {!permitted && <Notice accent="coral" title={t('health.permissionNeeded')} text={t('apps.refused')} />}
            <Text variant="caption" textAlign="center">
                {t('apps.private')}
            </Text>
            <Button
                label={t(permitted ? 'apps.choose' : 'common:retry')}
                onPress={() => call(protection.presentAppPicker().then(setPermitted))}
            />
        </>
    );
};

export default PausedAppsScreen;
