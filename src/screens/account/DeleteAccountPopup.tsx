import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Popup from '../../components/Popup';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppDispatch } from '../../hooks/useAppStore';
import { deleteAccount, type DeletionOutcome } from '../../store/account/leave';
import { useSubscription } from './useSubscription';

interface DeleteAccountPopupProps {
    onClose: () => void;
}

const DeleteAccountPopup: FC<DeleteAccountPopupProps> = ({ onClose }) => {
    const { t } = useTranslation(['account', 'common']);
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { manage } = useSubscription();
    const [step, setStep] = useState<'asking' | 'working' | DeletionOutcome>('asking');
    const working = step === 'working';
    const failed = step === 'unreachable' || step === 'failed' || step === 'otherAppleAccount';
    useAnnouncement(step === 'needsSignIn' && t('deletion.needsSignIn'));

    const confirm = async () => {
        setStep('working');
        setStep(await dispatch(deleteAccount));
    };
    const signInAgain = () => {
        setStep('asking');
        navigation.navigate('SignIn');
    };

    return (
        <Popup title={t('deletion.title')} onClose={() => working || onClose()}>
            <Text color="muted">{t(step === 'needsSignIn' ? 'deletion.needsSignIn' : 'deletion.body')}</Text>
            <Notice
                glyph={CreditCard}
                text={t('deletion.subscription')}
                actions={[{ label: t('subscription.manage'), onPress: manage }]}
            />
            <Problem text={failed && t(`deletion.${step}`)} />
            <Box gap="s">
                {step === 'needsSignIn' ? (
                    <Button label={t('section.lostAction')} onPress={signInAgain} />
                ) : (
                    <Button variant="danger" label={t('deletion.confirm')} busy={working} onPress={confirm} />
                )}
                <Button variant="outline" label={t('common:cancel')} disabled={working} onPress={onClose} />
            </Box>
        </Popup>
    );
};

export default DeleteAccountPopup;
