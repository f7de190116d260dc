import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmPopup from '../../components/ConfirmPopup';
import Popup from '../../components/Popup';
import Text from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { changeProfile } from '../../store/edits';
import { selectProfile } from '../../store/selectors';
import { formatZone } from '../../utils/formatTime';

interface TimeZonePopupProps {
    onClose: () => void;
}

const TimeZonePopup: FC<TimeZonePopupProps> = ({ onClose }) => {
    const { t } = useTranslation(['settings', 'common']);
    const dispatch = useAppDispatch();
    const [timezone] = useState(useAppSelector(selectProfile).timezone);
    const deviceZone = useAppSelector(state => state.session.deviceTimeZone);
    const zones = { account: formatZone(timezone), device: formatZone(deviceZone) };
    return timezone === deviceZone ? (
        <Popup title={t('timeZone.title')} onClose={onClose}>
            <Text color="muted">{t('timeZone.same', zones)}</Text>
            <Button variant="outline" label={t('common:close')} onPress={onClose} />
        </Popup>
    ) : (
        <ConfirmPopup
            title={t('timeZone.title')}
            body={t('timeZone.differs', zones)}
            confirmLabel={t('timeZone.use', zones)}
            onConfirm={() => dispatch(changeProfile({ timezone: deviceZone }))}
            onClose={onClose}
        />
    );
};

export default TimeZonePopup;
