import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmPopup from '../../components/ConfirmPopup';
import Field from '../../components/Field';
import SwitchRow from '../../components/SwitchRow';
import { LIMITS, textLength } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { changeReason } from '../../store/edits';
import { selectReason } from '../../store/selectors';

interface ReasonPopupProps {
    onClose: () => void;
}

const ReasonPopup: FC<ReasonPopupProps> = ({ onClose }) => {
    const { t } = useTranslation(['settings', 'common']);
    const dispatch = useAppDispatch();
    const saved = useAppSelector(selectReason);
    const [text, setText] = useState(saved.text);
    const [nextAction, setNextAction] = useState(saved.nextAction);
    const [shareWithBrowsers, setShareWithBrowsers] = useState(saved.shareWithBrowsers);
    return (
        <ConfirmPopup
            title={t('reason.title')}
            body={t('reason.body')}
            confirmLabel={t('common:save')}
            disabled={textLength(text) > LIMITS.reason || textLength(nextAction) > LIMITS.nextAction}
            hasDraft={text !== saved.text || nextAction !== saved.nextAction}
            onConfirm={() =>
                dispatch(changeReason({ text: text.trim(), nextAction: nextAction.trim(), shareWithBrowsers }))
            }
            onClose={onClose}>
            <Field
                label={t('reason.text')}
                placeholder={t('reason.textPlaceholder')}
                value={text}
                onChangeText={setText}
                limit={LIMITS.reason}
                multiline
            />
            <Field
                label={t('reason.nextAction')}
                placeholder={t('reason.nextActionPlaceholder')}
                value={nextAction}
                onChangeText={setNextAction}
                limit={LIMITS.nextAction}
            />
            <SwitchRow
                title={t('reason.share')}
                detail={t('reason.shareDetail')}
                value={shareWithBrowsers}
                onChange={setShareWithBrowsers}
            />
        </ConfirmPopup>
    );
};

export default ReasonPopup;
