import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import type { Warning } from '../../core/protection/layers';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSystemCall } from '../../hooks/useSystemCall';
import { switchFilter } from '../../store/protection/layers';
import { handDownSnapshot } from '../../store/protection/snapshot';
import { overallLooks } from './overallLooks';

interface WarningNoticeProps {
    warning: Warning;
}

const WarningNotice: FC<WarningNoticeProps> = ({ warning }) => {
    const { t } = useTranslation('protection');
    const { protection } = useServices();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const call = useSystemCall();

    const openGuide = () => navigation.navigate('BrowserGuide');
    const openDevices = () => navigation.navigate('Devices');
    const startFilter = () => call(dispatch(switchFilter(true)));
    const fixes: Record<Warning, () => unknown> = {
        handoverFailed: () => dispatch(handDownSnapshot),
        browserPermission: openGuide,
        browserStopped: openGuide,
        browserSilent: () => navigation.navigate('ProtectionTest'),
        filterPermission: startFilter,
        filterStopped: startFilter,
        privateDns: () => call(protection.openSystemSettings('privateDns')),
        linkedSilent: openDevices,
        linkedOff: openDevices,
        privateWindows: openGuide,
    };
    const differsByPlatform = warning === 'browserStopped' || warning === 'filterPermission';
    const fix = { label: t(`warnings.${warning}.fix`), onPress: fixes[warning] };
    const leaveOff = { label: t('leaveOff'), onPress: () => call(dispatch(switchFilter(false))) };

    return (
        <Notice
            {...overallLooks.warning}
            title={t(`warnings.${warning}.title`, { browser: t(`layers.${protection.platform}.browser`) })}
            text={t(differsByPlatform ? `warnings.${warning}.${protection.platform}` : `warnings.${warning}.text`)}
            actions={warning === 'filterPermission' ? [fix, leaveOff] : [fix]}
        />
    );
};

export default WarningNotice;
