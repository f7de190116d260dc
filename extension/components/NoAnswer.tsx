import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../src/components/Notice';

const NoAnswer: FC = () => {
    const { t } = useTranslation(['companion', 'common']);
    const retry = { label: t('common:retry'), onPress: () => location.reload() };
    return <Notice accent="coral" glyph={CircleAlert} text={t('noAnswer')} actions={[retry]} />;
};

export default NoAnswer;
