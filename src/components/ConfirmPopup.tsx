import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Box from './Box';
import Button from './Button';
import type { ButtonVariant } from './buttonColors';
import DiscardChoices from './DiscardChoices';
import Popup from './Popup';
import Problem from './Problem';
import Text from './Text';

interface ConfirmPopupProps {
    title: string;
    body?: string;
    confirmLabel: string;
    variant?: ButtonVariant;
    disabled?: boolean;
    /** There is typed text, so cancelling asks before it is thrown away. */
    hasDraft?: boolean;
    /** The popup closes when this resolves. If it rejects, the popup says so and keeps what was entered. */
    onConfirm: () => unknown;
    onClose: () => void;
    children?: ReactNode;
}

const ConfirmPopup: FC<ConfirmPopupProps> = props => {
    const { title, body, confirmLabel, variant, disabled, hasDraft, onConfirm, onClose, children } = props;
    const { t } = useTranslation();
    const [step, setStep] = useState<'asking' | 'working' | 'failed' | 'discarding'>('asking');

    const working = step === 'working';
    const confirm = async () => {
        setStep('working');
        try {
            await onConfirm();
            onClose();
        } catch {
            setStep('failed');
        }
    };
    const cancel = () => (hasDraft ? setStep('discarding') : onClose());
    const resume = () => setStep('asking');

    return step === 'discarding' ? (
        <Popup title={t('discard.title')} onClose={resume}>
            <DiscardChoices onKeep={resume} onDiscard={onClose} />
        </Popup>
    ) : (
        <Popup title={title} onClose={() => working || cancel()}>
            {body !== undefined && <Text color="muted">{body}</Text>}
            {children}
            <Problem text={step === 'failed' && t('saveFailed')} />
            <Box gap="s">
                <Button label={confirmLabel} variant={variant} disabled={disabled} busy={working} onPress={confirm} />
                <Button label={t('cancel')} variant="outline" disabled={working} onPress={cancel} />
            </Box>
        </Popup>
    );
};

export default ConfirmPopup;
