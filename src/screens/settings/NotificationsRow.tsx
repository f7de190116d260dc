import Bell from 'lucide-react-native/icons/bell';
import { useCallback, useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useSave } from '../../hooks/useSave';
import { changeLocalSettings } from '../../store/localSettings';

const NotificationsRow: FC = () => {
    const { t } = useTranslation('settings');
    const { links, notifications } = useServices();
    const save = useSave();
    const wanted = useAppSelector(state => state.settings.milestoneNotifications);
    const [permitted, setPermitted] = useState(true);

    const recheck = useCallback(() => {
        void notifications.isPermitted().then(setPermitted);
    }, [notifications]);
    useEffect(recheck, [recheck]);
    useOnForeground(recheck);

    // The wish is kept through a refusal, so allowing it in the phone's settings is all that is left to do.
    const change = async (on: boolean) => {
        if (on) {
            setPermitted(await notifications.requestPermission());
        }
        await save(changeLocalSettings({ milestoneNotifications: on }));
    };

    return (
        <>
            <SwitchRow
                glyph={Bell}
                title={t('notifications.title')}
                detail={t('notifications.detail')}
                value={wanted && permitted}
                onChange={change}
            />
            {wanted && !permitted && (
                <Notice
                    text={t('notifications.refused')}
                    actions={[
                        { label: t('notifications.openSettings'), onPress: links.openAppSettings },
                        { label: t('notifications.leaveOff'), onPress: () => change(false) },
                    ]}
                />
            )}
        </>
    );
};

export default NotificationsRow;
