import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmPopup from '../../components/ConfirmPopup';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/selectors';
import { useQuitDateDraft } from './useQuitDateDraft';

interface QuitDatePopupProps {
    onClose: () => void;
}

const QuitDatePopup: FC<QuitDatePopupProps> = ({ onClose }) => {
    const { t } = useTranslation(['settings', 'common']);
    const dispatch = useAppDispatch();
    const { field, valid, edit } = useQuitDateDraft(useAppSelector(selectProfile).quitStartAt);
    return (
        <ConfirmPopup
            title={t('quitDate.title')}
            body={t('quitDate.body')}
            confirmLabel={t('common:save')}
            disabled={!valid}
            onConfirm={() => dispatch(edit)}
            onClose={onClose}>
            {field}
        </ConfirmPopup>
    );
};

export default QuitDatePopup;
