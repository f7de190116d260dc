import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { usePro } from '../../hooks/usePro';

interface LockedNoticeProps {
    text: string;
}

/** Draws nothing with Pro. */
const LockedNotice: FC<LockedNoticeProps> = ({ text }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const seePlans = { label: t('seePlans'), onPress: () => navigation.navigate('Paywall') };
    return usePro() ? null : <Notice glyph={Lock} text={text} actions={[seePlans]} />;
};

export default LockedNotice;
