import Globe from 'lucide-react-native/icons/globe';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { toWallTime } from '../../core/days/wallClock';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { changeProfile } from '../../store/edits';
import { changeLocalSettings } from '../../store/localSettings';
import { selectProfile } from '../../store/selectors';
import { formatZone } from '../../utils/formatTime';

interface TravelNoticeProps {
    now: number;
}

/** Asks once per zone, and only when the two clocks really differ. */
const TravelNotice: FC<TravelNoticeProps> = ({ now }) => {
    const { t } = useTranslation('settings');
    const save = useSave();
    const { timezone } = useAppSelector(selectProfile);
    const deviceZone = useAppSelector(state => state.session.deviceTimeZone);
    const declined = useAppSelector(state => state.settings.declinedTimeZone === deviceZone);
    if (declined || toWallTime(now, timezone) === toWallTime(now, deviceZone)) {
        return null;
    }
    const zones = { account: formatZone(timezone), device: formatZone(deviceZone) };
    return (
        <Notice
            glyph={Globe}
            text={t('timeZone.differs', zones)}
            actions={[
                { label: t('timeZone.use', zones), onPress: () => save(changeProfile({ timezone: deviceZone })) },
                {
                    label: t('timeZone.keep', zones),
                    onPress: () => save(changeLocalSettings({ declinedTimeZone: deviceZone })),
                },
            ]}
        />
    );
};

export default TravelNotice;
