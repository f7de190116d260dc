import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmPopup from '../../components/ConfirmPopup';
import Field from '../../components/Field';
import type { Device } from '../../core/records/types';
import { LIMITS, textLength } from '../../core/records/vocabulary';
import { useAppDispatch } from '../../hooks/useAppStore';
import { changeDevice } from '../../store/account/devices';

interface RenamePopupProps {
    device: Device;
    onClose: () => void;
}

const RenamePopup: FC<RenamePopupProps> = ({ device, onClose }) => {
    const { t } = useTranslation(['devices', 'common']);
    const dispatch = useAppDispatch();
    const [label, setLabel] = useState(device.label);
    const isBlank = !/[^\s\p{Cf}]/u.test(label);
    return (
        <ConfirmPopup
            title={t('rename.title')}
            confirmLabel={t('common:save')}
            disabled={isBlank || textLength(label) > LIMITS.deviceLabel}
            hasDraft={!isBlank && label !== device.label}
            onConfirm={() => dispatch(changeDevice(device, { label: label.trim() }))}
            onClose={onClose}>
            <Field
                label={t('rename.label')}
                value={label}
                error={isBlank ? t('rename.blank') : null}
                limit={LIMITS.deviceLabel}
                onChangeText={setLabel}
                selectTextOnFocus
            />
        </ConfirmPopup>
    );
};

export default RenamePopup;
