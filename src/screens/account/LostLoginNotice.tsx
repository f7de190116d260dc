import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLoginLost } from '../../store/account/selectors';

const LostLoginNotice: FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    return (
        useAppSelector(selectLoginLost) && (
            <Notice
                title={t('section.lostTitle')}
                text={t('section.lostBody')}
                actions={[{ label: t('section.lostAction'), onPress: () => navigation.navigate('SignIn') }]}
            />
        )
    );
};

export default LostLoginNotice;
