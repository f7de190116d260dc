import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { flashed } from '../../store/sessionSlice';

const HelpSection: FC = () => {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const { device, links, supportAddress } = useServices();

    const writeTo = (address: string) =>
        links
            .open(`mailto:${address}`)
            .catch(() => dispatch(flashed({ text: t('support.noMailApp', { address }), tone: 'problem' })));

    return (
        <Section title={t('help')}>
            <RowCard
                glyph={Mail}
                title={t('support.title')}
                detail={supportAddress ?? t('support.notSetUp')}
                onPress={supportAddress === null ? undefined : () => writeTo(supportAddress)}
            />
            <RowCard
                glyph={Info}
                title={t('about.title')}
                detail={t('about.version', { version: device.appVersion })}
                onPress={() => navigation.navigate('About')}
            />
        </Section>
    );
};

export default HelpSection;
